import { formatClock } from '@roomtone/core';
import { useRef } from 'react';
import { View } from 'react-native';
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
  const grabbed = useRef({ atSec: 0, pageX: 0 });
  return (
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
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grabbed.current = { atSec, pageX: nativeEvent.pageX };
        onDragging(true);
        // Keeps Android's scroll view from taking the drag over.
        return true;
      }}
      onResponderMove={({ nativeEvent }) =>
        onMove(grabbed.current.atSec + (nativeEvent.pageX - grabbed.current.pageX) * scale.secPerPoint)
      }
      onResponderRelease={() => onDragging(false)}
      onResponderTerminate={() => onDragging(false)}
      className="absolute inset-y-0 w-11 items-center justify-center web:cursor-ew-resize web:touch-none web:select-none"
      style={{ left: scale.xOf(atSec) - 22 }}
    >
      <View className="absolute inset-y-0 w-0.5 bg-primary" />
      <View className="h-10 w-4 items-center justify-center rounded-full border-2 border-card bg-primary">
        <View className="h-4 w-0.5 rounded-full bg-onPrimary" />
      </View>
    </View>
  );
}
