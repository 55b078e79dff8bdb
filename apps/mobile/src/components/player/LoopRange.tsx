import { formatClock } from '@roomtone/core';
import { View } from 'react-native';
import { Icon, Row, Sheet, Stepper, Text, Touchable } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import { setLoop, SHORTEST_LOOP_SEC } from '@/services/listening/loop';
import { usePlayerStore, usePositionStore, type Loop } from '@/stores/playerStore';

const NUDGE = {
  step: 0.5,
  format: (seconds: number) => `${formatClock(seconds)}.${Math.floor(seconds * 10) % 10}`,
};

function LoopEdges({ startSec, endSec }: Required<Loop>) {
  const durationSec = usePositionStore((position) => position.durationSec);
  const start = { value: startSec, min: 0, max: Math.max(0, endSec - SHORTEST_LOOP_SEC) };
  const end = { value: endSec, min: startSec + SHORTEST_LOOP_SEC, max: durationSec };
  return (
    <View>
      <Row
        title="Start"
        action={
          <Stepper
            label="loop start"
            {...NUDGE}
            {...start}
            onChange={(moved) => setLoop({ startSec: moved, endSec })}
          />
        }
      />
      <Row
        title="End"
        action={
          <Stepper
            label="loop end"
            {...NUDGE}
            {...end}
            onChange={(moved) => setLoop({ startSec, endSec: moved })}
          />
        }
      />
    </View>
  );
}

/** The loop's two ends. A tap lets the person nudge them. */
export function LoopRange() {
  const loop = usePlayerStore((player) => player.loop);
  const sheet = useSheet();
  if (!loop) return null;
  const { startSec, endSec } = loop;
  if (endSec === undefined)
    return (
      <Text role="status" variant="captionMedium" color="primary">
        Loop from {formatClock(startSec)}…
      </Text>
    );
  return (
    <>
      <Touchable onPress={sheet.show} className="min-h-11 flex-row items-center gap-1">
        <Text variant="captionMedium" color="primary" tabular>
          Loop {formatClock(startSec)}–{formatClock(endSec)}
        </Text>
        <Icon name="options-outline" size={14} />
      </Touchable>
      <Sheet {...sheet.props} title="Adjust the loop" caption="Half a second at a time">
        <LoopEdges startSec={startSec} endSec={endSec} />
      </Sheet>
    </>
  );
}
