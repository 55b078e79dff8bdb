import { joinDetails, type Take } from '@roomtone/core';
import { View } from 'react-native';
import { IconButton, SongTile, Text } from '@/components/common';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useChangeTake } from '@/hooks/useTakes';
import { trackLabel, trackTitle } from '@/services/listening/tracks';
import { isTake, type Track } from '@/stores/playerStore';

function Star({ take }: { take: Take }) {
  const change = useChangeTake(take);
  return (
    <IconButton
      role="checkbox"
      aria-checked={take.starred}
      label="Keeper"
      icon={take.starred ? 'star' : 'star-outline'}
      color={take.starred ? 'star' : 'muted'}
      ground="none"
      iconSize={26}
      className="-ml-2 -mr-2"
      onPress={() => change({ starred: !take.starred })}
    />
  );
}

export function TrackHeading({ track }: { track: Track }) {
  const cramped = useIsCramped();
  return (
    <View className="flex-row items-center gap-3.5">
      <SongTile song={track.song} size={cramped ? 52 : 64} />
      <View className="flex-1">
        <Text role="heading" variant={cramped ? 'heading' : 'title'} numberOfLines={2}>
          {trackTitle(track)}
        </Text>
        <Text color="muted" numberOfLines={2}>
          {joinDetails(trackLabel(track), track.song?.bpm && `${track.song.bpm} BPM`)}
        </Text>
      </View>
      {isTake(track) && <Star take={track} />}
    </View>
  );
}
