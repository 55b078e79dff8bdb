import { formatClock, type Take } from '@roomtone/core';
import { View } from 'react-native';
import { Card, Text } from '@/components/common';
import { useNotes } from '@/hooks/useNotes';
import { isTake, usePlayerStore, usePositionStore, useShownTime, type Track } from '@/stores/playerStore';
import { contour } from '@/utils/contour';
import { LoopRange } from './LoopRange';
import { Scrubber } from './Scrubber';
import { useWaitingWords } from './useWaitingWords';
import { Waveform } from './Waveform';

const HEIGHT = 104;

/** Turns a moment into a distance along the waveform. */
function usePercentAt() {
  const durationSec = usePositionStore((position) => position.durationSec);
  return (seconds: number) => `${Math.min(100, (100 * seconds) / (durationSec || 1))}%` as const;
}

function NoteDots({ take }: { take: Take }) {
  const percentAt = usePercentAt();
  return useNotes(take).data?.map(({ id, atSec }) => (
    <View
      key={id}
      className="absolute -ml-1 h-2 w-2 rounded-full bg-marker"
      style={{ left: percentAt(atSec) }}
    />
  ));
}

function LoopShade() {
  const loop = usePlayerStore((player) => player.loop);
  const endSec = usePositionStore(({ positionSec }) => loop && (loop.endSec ?? positionSec));
  const percentAt = usePercentAt();
  if (!loop || endSec === undefined) return null;
  return (
    <View
      className={`absolute inset-y-0 border-l-2 border-primary bg-tint ${loop.endSec ? 'border-r-2' : ''}`}
      style={{ left: percentAt(loop.startSec), width: percentAt(Math.max(0, endSec - loop.startSec)) }}
    />
  );
}

function Clock({ remaining }: { remaining?: boolean }) {
  const { shownSec, durationSec } = useShownTime();
  return (
    <Text variant="caption" color="muted" tabular className={`flex-1 ${remaining ? 'text-right' : ''}`}>
      {remaining ? `−${formatClock(Math.floor(durationSec) - Math.floor(shownSec))}` : formatClock(shownSec)}
    </Text>
  );
}

export function WaveformCard({ track }: { track: Track }) {
  const waiting = useWaitingWords();
  const take = isTake(track) ? track : undefined;
  const levels = contour(take?.waveform ?? []);
  return (
    <Card className="px-4 pt-2.5">
      <View className="h-3">{take && <NoteDots take={take} />}</View>
      <Scrubber track={track} height={HEIGHT}>
        {(width, played) => (
          <>
            <LoopShade />
            <View>
              <Waveform levels={levels} width={width} height={HEIGHT - 12} played={played} />
            </View>
          </>
        )}
      </Scrubber>
      <View className="min-h-11 flex-row items-center gap-1">
        <Clock />
        {waiting ? (
          <Text role="status" variant="captionMedium" color="waiting">
            {waiting}
          </Text>
        ) : (
          <LoopRange />
        )}
        <Clock remaining />
      </View>
    </Card>
  );
}
