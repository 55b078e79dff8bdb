import { useNavigation } from '@react-navigation/native';
import { formatClock } from '@roomtone/core';
import { View } from 'react-native';
import { IconButton, SongTile, Text, Touchable } from '@/components/common';
import { closePlayer, next, togglePlay } from '@/services/listening/playback';
import { trackLabel, trackName, trackTitle } from '@/services/listening/tracks';
import { useCurrentTrack, useIsPaused, useNextTrack, useShownTime, type Track } from '@/stores/playerStore';
import { shadows } from '@/theme/tokens';
import { Scrubber } from './Scrubber';
import { useWaitingWords } from './useWaitingWords';

function Caption({ track }: { track: Track }) {
  const { shownSec, durationSec } = useShownTime();
  const waiting = useWaitingWords();
  const clock = formatClock(shownSec) + (durationSec ? ` / ${formatClock(durationSec)}` : '');
  return (
    <View className="flex-row gap-1">
      <Text variant="caption" color="whiteMuted" numberOfLines={1} className="shrink">
        {waiting ?? trackLabel(track)}
      </Text>
      {!waiting && (
        <Text variant="caption" color="whiteMuted" tabular className="shrink-0">
          · {clock}
        </Text>
      )}
    </View>
  );
}

function Bar({ width, played }: { width: number; played: number }) {
  return (
    <View className="mb-3 h-1 justify-center rounded-full bg-glass">
      <View className="h-1 rounded-full bg-white" style={{ width: played * width }} />
      <View className="absolute h-3 w-3 rounded-full bg-white" style={{ left: played * (width - 12) }} />
    </View>
  );
}

/** Docks above the tab bar while there is a queue. Paused, it offers Close in place of Next. */
export function MiniPlayer() {
  const navigation = useNavigation();
  const track = useCurrentTrack();
  const upcoming = useNextTrack();
  const paused = useIsPaused();
  const onBrand = { ground: 'none', color: 'white' } as const;
  if (!track) return null;

  return (
    <View
      role="group"
      aria-label="Mini-player"
      className="rounded-card bg-brandTo px-3 pt-2"
      style={shadows.floating}
    >
      <View className="-mr-2 flex-row items-center">
        <Touchable
          aria-label={`Open player, ${trackName(track)}`}
          onPress={() => navigation.navigate('Player')}
          className="min-h-11 flex-1 flex-row items-center gap-3"
        >
          <SongTile song={track.song} size={38} />
          <View className="flex-1">
            <Text variant="strong" color="white" numberOfLines={1}>
              {trackTitle(track)}
            </Text>
            <Caption track={track} />
          </View>
        </Touchable>
        <IconButton
          {...onBrand}
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Play' : 'Pause'}
          iconSize={24}
          onPress={togglePlay}
        />
        {paused ? (
          <IconButton {...onBrand} icon="close" label="Close player" onPress={closePlayer} />
        ) : (
          <IconButton
            {...onBrand}
            icon="play-skip-forward"
            label="Next take"
            iconSize={20}
            disabled={!upcoming}
            onPress={next}
          />
        )}
      </View>
      {/* To be as tall as a thumb, it reaches into the gap above the tab bar. */}
      <View className="-mb-2">
        <Scrubber track={track} height={44}>
          {(width, played) => <Bar width={width} played={played} />}
        </Scrubber>
      </View>
    </View>
  );
}
