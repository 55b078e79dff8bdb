import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLiveTake, useRecorderPhase } from '@/hooks/useRecorder';
import { heightOf } from '@/services/capture/levels';
import { useMeterStore } from '@/stores/recorderStore';
import { useColors } from '@/theme/ThemeScope';

const BAR = 3;
const STEP = 5;
const MARK = 8;
/** How far across the newest bar stands. */
const NOW = 0.86;

/** The last seconds of sound, moving left, with the marks and cuts that fall in them. */
export function LiveWaveform({ className }: { className: string }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const levels = useMeterStore((meter) => meter.levels);
  const running = useRecorderPhase() === 'recording';
  const { parts = [], markTimes = [] } = useLiveTake() ?? {};
  const colors = useColors();

  const slots = Array.from({ length: Math.floor(width / STEP) }, (_, slot) => slot);
  const nowSlot = Math.floor(slots.length * NOW);
  const shown = levels.slice(Math.max(0, levels.length - nowSlot));
  const firstSlot = nowSlot - shown.length;

  const xOf = (slot: number) => slot * STEP + BAR / 2;
  const bar = (slot: number, length: number) => `M${xOf(slot)} ${(height - length) / 2}v${length + 0.1}`;
  const slotsAt = (times: number[]) =>
    times
      .map((time) => shown.findIndex(({ atSec }) => atSec >= time))
      .flatMap((index) => (index > 0 ? firstSlot + index : []));

  const strokes = [
    {
      color: colors.wave,
      size: BAR,
      path: slots.filter((slot) => slot < firstSlot || slot > nowSlot).map((slot) => bar(slot, 0)),
    },
    {
      color: running ? colors.live : colors.outline,
      size: BAR,
      path: shown.map((level, index) => bar(firstSlot + index, heightOf(level) * (height - 3 * MARK))),
    },
    {
      color: colors.primary,
      size: BAR,
      path: slotsAt(parts.map((part) => part.startSec)).map((slot) => bar(slot, height - BAR)),
    },
    {
      color: colors.marker,
      size: MARK,
      path: slotsAt(markTimes).map((slot) => `M${xOf(slot)} ${MARK / 2}v0.1`),
    },
    { color: colors.ink, size: 2, path: [bar(nowSlot, height - 2)] },
  ];

  return (
    <View aria-hidden className={className} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {strokes.map(({ color, size, path }, layer) => (
          <Path key={layer} d={path.join('')} stroke={color} strokeWidth={size} strokeLinecap="round" />
        ))}
      </Svg>
    </View>
  );
}
