import type { Recording, TimeRange } from '@roomtone/core';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Waveform } from '@/components/player/Waveform';
import type { Audition } from './useAudition';

export interface Scale {
  xOf: (atSec: number) => number;
  secPerPoint: number;
}

function Playhead({ audition, xOf, width }: { audition: Audition; width: number } & Pick<Scale, 'xOf'>) {
  const left = xOf(useStore(audition.playhead, (playhead) => playhead.atSec));
  return (
    left > 0 &&
    left <= width && (
      <View className="absolute inset-y-0 w-0.5 rounded-full bg-ink" style={{ left: left - 1 }} />
    )
  );
}

interface TimelineProps {
  recording: Recording;
  /** The stretch of the recording that fills the width. */
  shown: TimeRange;
  parts: TimeRange[];
  chosen: TimeRange;
  height: number;
  audition: Audition;
  onTap: (atSec: number) => void;
  /** Controls to lay over it. */
  children?: (scale: Scale) => ReactNode;
}

/** A stretch of the waveform with its parts lit, its notes and the playhead. */
export function Timeline({
  recording,
  shown,
  parts,
  chosen,
  height,
  audition,
  onTap,
  children,
}: TimelineProps) {
  const [width, setWidth] = useState(0);
  const { waveform, durationSec, noteTimes } = recording;
  const { startSec, endSec } = shown;
  const secPerPoint = (endSec - startSec) / width;
  const xOf = (atSec: number) => (atSec - startSec) / secPerPoint;
  const levels = useMemo(
    () =>
      waveform.slice(
        Math.floor((startSec / durationSec) * waveform.length),
        Math.ceil((endSec / durationSec) * waveform.length),
      ),
    [waveform, durationSec, startSec, endSec],
  );
  const box = (part: TimeRange) => ({
    left: xOf(part.startSec),
    width: xOf(part.endSec) - xOf(part.startSec),
  });
  const bars = { levels, width, height: height - 12, barWidth: 2, gap: 2 };

  return (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View
        className="flex-1"
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) =>
          onTap(Math.max(0, startSec + event.nativeEvent.locationX * secPerPoint))
        }
      >
        <View className="pointer-events-none flex-1 justify-center overflow-hidden">
          {parts.map((part, index) => (
            <View key={index} className="absolute inset-y-0 rounded-md bg-tint" style={box(part)} />
          ))}
          <View>
            <Waveform {...bars} />
          </View>
          <View className="absolute inset-y-0 justify-center overflow-hidden" style={box(chosen)}>
            <View style={{ width, left: -xOf(chosen.startSec) }}>
              <Waveform {...bars} played={1} />
            </View>
          </View>
          {noteTimes.map((atSec, index) => (
            <View
              key={index}
              className="absolute top-0 h-1.5 w-1.5 rounded-full bg-marker"
              style={{ left: xOf(atSec) - 3 }}
            />
          ))}
          <Playhead audition={audition} xOf={xOf} width={width} />
        </View>
      </View>
      {width > 0 && children?.({ xOf, secPerPoint })}
    </View>
  );
}
