import { useNavigation } from '@react-navigation/native';
import { countOf, formatClock, joinDetails, takeLabel, takeTitle, type Take } from '@roomtone/core';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, IconButton, SongTile, Text, Touchable } from '@/components/common';
import { useIsCramped } from '@/hooks/useIsCramped';
import { mp3DownloadName } from '@/services/listening/downloads';
import { play, playTakes } from '@/services/listening/playback';
import { isReady, trackName } from '@/services/listening/tracks';
import { useDownloadStore } from '@/stores/downloadStore';
import { currentTrack, isTake, usePlayerStore } from '@/stores/playerStore';
import { useColors } from '@/theme/ThemeScope';
import { TakeAdvice } from './TakeAdvice';
import { TakeProgress } from './TakeProgress';

interface TakeRowProps {
  take: Take;
  /** What it is queued with. */
  among: Take[];
  onMenu: (take: Take) => void;
  title?: string;
  leading?: ReactNode;
}

const captionOf = (take: Take) =>
  joinDetails(
    takeLabel(take),
    { ready: formatClock(take.durationSec ?? 0), processing: 'Making the MP3…', failed: 'Failed' }[
      take.status
    ],
    take.noteCount && countOf(take.noteCount, 'note'),
  );

/** A tap plays the take, and a tap on the one that is playing opens the player. */
export function TakeRow({ take, among, onMenu, title = takeTitle(take), leading }: TakeRowProps) {
  const navigation = useNavigation();
  const { primary } = useColors();
  const cramped = useIsCramped();
  const current = usePlayerStore((player) => {
    const track = currentTrack(player);
    return track?.id === take.id && isTake(track);
  });
  const ready = isReady(take);
  const percent = useDownloadStore((downloads) => downloads[mp3DownloadName(take.id)]);
  const caption = percent === undefined ? captionOf(take) : `Downloading · ${percent}%`;
  const verb = current ? 'Open ' : 'Play ';

  function open() {
    if (!ready) return onMenu(take);
    if (!current) return playTakes(among, take.id);
    play();
    navigation.navigate('Player');
  }

  return (
    <View>
      <View className="flex-row items-center">
        <Touchable
          aria-label={`${ready ? verb : ''}${joinDetails(title, caption, take.starred && 'starred')}`}
          onPress={open}
          onLongPress={() => onMenu(take)}
          className="flex-1 flex-row items-center gap-3 py-2.5"
        >
          {leading ?? <SongTile song={take.song} />}
          <View className="flex-1">
            <Text variant="strong" color={current ? 'primary' : 'ink'} numberOfLines={2}>
              {title}
            </Text>
            <View className="flex-row items-center gap-1">
              <Text variant="caption" color="muted" numberOfLines={2} className="shrink">
                {caption}
              </Text>
              {take.starred && <Icon name="star" size={13} color="star" />}
            </View>
          </View>
          {ready && !cramped && <TakeProgress take={take} />}
          {take.status === 'processing' && <ActivityIndicator color={primary} aria-hidden />}
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          label={`More for ${trackName(take)}`}
          ground="none"
          color="muted"
          iconSize={18}
          className="-ml-2 -mr-3"
          onPress={() => onMenu(take)}
        />
      </View>
      <TakeAdvice take={take} />
    </View>
  );
}
