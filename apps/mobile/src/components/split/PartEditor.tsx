import { formatClock, type PartEdge, type Recording, type SplitPart, type TimeRange } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton, Stepper, Text } from '@/components/common';
import { EdgeHandle } from './EdgeHandle';
import { Timeline } from './Timeline';
import type { Audition } from './useAudition';

const HEAR_SEC = 5;

const EDGES = [
  {
    edge: 'startSec',
    label: 'Start',
    around: ({ startSec }: TimeRange) => ({ startSec, endSec: startSec + HEAR_SEC }),
  },
  {
    edge: 'endSec',
    label: 'End',
    around: ({ startSec, endSec }: TimeRange) => ({
      startSec: Math.max(startSec, endSec - HEAR_SEC),
      endSec,
    }),
  },
] as const;

/** The part, with some of what lies on each side to drag its edges into. */
function withMargin({ startSec, endSec }: TimeRange, durationSec: number): TimeRange {
  const margin = Math.max(4, (endSec - startSec) / 5);
  return { startSec: Math.max(0, startSec - margin), endSec: Math.min(durationSec, endSec + margin) };
}

interface PartEditorProps {
  recording: Recording;
  part: SplitPart;
  audition: Audition;
  onMoveEdge: (edge: PartEdge, toSec: number) => void;
  onCut: (atSec: number) => void;
}

/** One part close up: its edges to drag or nudge, and ways to hear them. */
export function PartEditor({ recording, part, audition, onMoveEdge, onCut }: PartEditorProps) {
  // The view holds still during a drag, and fits the part again after it.
  const [held, setHeld] = useState<TimeRange>();
  const shown = held ?? withMargin(part, recording.durationSec);
  const playing = useStore(audition.playhead, (playhead) => playhead.playing);

  function listen() {
    const { atSec } = audition.playhead.getState();
    return audition.play({
      startSec: atSec > shown.startSec && atSec < part.endSec - 0.5 ? atSec : part.startSec,
      endSec: part.endSec,
    });
  }

  return (
    <View className="gap-2">
      <View className="mb-1 px-2">
        <Timeline
          recording={recording}
          shown={shown}
          parts={[part]}
          chosen={part}
          height={96}
          audition={audition}
          onTap={audition.moveTo}
        >
          {(scale) =>
            EDGES.map(({ edge, label }) => (
              <EdgeHandle
                key={edge}
                label={label}
                atSec={part[edge]}
                durationSec={recording.durationSec}
                scale={scale}
                onMove={(toSec) => onMoveEdge(edge, toSec)}
                onDragging={(dragging) => setHeld(dragging ? shown : undefined)}
              />
            ))
          }
        </Timeline>
      </View>
      {EDGES.map(({ edge, label, around }) => (
        <View key={edge} className="flex-row items-center">
          <IconButton
            icon="play-circle-outline"
            iconSize={26}
            label={`Hear the ${label.toLowerCase()}`}
            ground="none"
            className="-ml-2"
            onPress={() => audition.play(around(part))}
          />
          <Text variant="strong" className="flex-1">
            {label}
          </Text>
          <Stepper
            label={label.toLowerCase()}
            value={part[edge]}
            min={0}
            max={recording.durationSec}
            format={formatClock}
            onChange={(toSec) => onMoveEdge(edge, toSec)}
          />
        </View>
      ))}
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          small
          kind="soft"
          className="grow"
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Listen'}
          onPress={playing ? audition.stop : listen}
        />
        <Button
          small
          kind="soft"
          className="grow"
          icon="cut-outline"
          label="Cut here"
          onPress={() => onCut(audition.playhead.getState().atSec)}
        />
      </View>
    </View>
  );
}
