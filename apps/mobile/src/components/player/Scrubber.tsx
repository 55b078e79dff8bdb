import { formatClock } from '@roomtone/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { JUMP_SEC, seekBy, seekTo } from '@/services/listening/playback';
import { canSeek, useShownTime, usePositionStore, type Track } from '@/stores/playerStore';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  track: Track;
  height: number;
  /** Draws it, given its width and how much is played, from 0 to 1. */
  children: (width: number, played: number) => ReactNode;
}

/** A strip that moves the sound on a tap, or at the end of a drag. */
export function Scrubber({ track, height, children }: ScrubberProps) {
  const [width, setWidth] = useState(0);
  const { shownSec, durationSec } = useShownTime();
  const enabled = canSeek(track) && durationSec > 0;
  const secondsAt = (x: number) => Math.min(1, Math.max(0, x / width)) * durationSec;

  const drag = usePanGesture({
    enabled,
    runOnJS: true,
    activeOffsetX: [-4, 4],
    onUpdate: ({ x }) => usePositionStore.setState({ draggedSec: secondsAt(x) }),
    onDeactivate: ({ x, canceled }) => !canceled && seekTo(secondsAt(x)),
    onFinalize: () => usePositionStore.setState({ draggedSec: undefined }),
  });
  const tap = useTapGesture({ enabled, runOnJS: true, onActivate: ({ x }) => seekTo(secondsAt(x)) });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Position"
        aria-disabled={!enabled}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={`${formatClock(shownSec)} of ${formatClock(durationSec)}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekBy(nativeEvent.actionName === 'increment' ? JUMP_SEC : -JUMP_SEC)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="justify-center"
        style={{ height }}
      >
        {children(width, durationSec ? Math.min(1, shownSec / durationSec) : 0)}
      </View>
    </GestureDetector>
  );
}
