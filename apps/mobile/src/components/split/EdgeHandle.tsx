import { formatClock } from '@roomtone/core';
import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Scale } from './Timeline';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

interface EdgeHandleProps {
  label: string;
  atSec: number;
  durationSec: number;
  scale: Scale;
  onMove: (toSec: number) => void;
  onDragging: (dragging: boolean) => void;
}

export function EdgeHandle({ label, atSec, durationSec, scale, onMove, onDragging }: EdgeHandleProps) {
  const grabbed = useRef({ atSec: 0, x: 0 });
  // A native gesture, since on iOS the scroll view around it takes a wavering finger from a JS responder.
  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin({ absoluteX }) {
      grabbed.current = { atSec, x: absoluteX };
      onDragging(true);
    },
    onUpdate: ({ absoluteX }) =>
      onMove(grabbed.current.atSec + (absoluteX - grabbed.current.x) * scale.secPerPoint),
    onFinalize: () => onDragging(false),
  });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(atSec)}
        aria-valuetext={formatClock(atSec)}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(atSec + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        className="absolute inset-y-0 w-11 items-center justify-center web:cursor-ew-resize"
        style={{ left: scale.xOf(atSec) - 22 }}
      >
        <View className="absolute inset-y-0 w-0.5 bg-primary" />
        <View className="h-10 w-4 items-center justify-center rounded-full border-2 border-card bg-primary">
          <View className="h-4 w-0.5 rounded-full bg-onPrimary" />
        </View>
      </View>
    </GestureDetector>
  );
}
