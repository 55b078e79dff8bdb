import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme/ThemeScope';

interface WaveformProps {
  /** Heights from 0 to 100, any number of them: they are fitted to the width. */
  levels: number[];
  width: number;
  height: number;
  /** From 0 to 1. */
  played?: number;
  barWidth?: number;
  gap?: number;
}

/** One stroke for each bar that fits, as tall as the mean of the levels that it stands for. */
function strokesOf(levels: number[], width: number, height: number, barWidth: number, gap: number): string[] {
  const count = Math.max(0, Math.floor((width + gap) / (barWidth + gap)));
  const pitch = (width - barWidth) / Math.max(1, count - 1);
  const edge = (bar: number) => Math.floor((bar * levels.length) / count);
  return Array.from({ length: count }, (_, bar) => {
    const covered = levels.slice(edge(bar), Math.max(edge(bar + 1), edge(bar) + 1));
    const level = covered.reduce((sum, each) => sum + each / covered.length, 0);
    const length = Math.max(0.5, (level / 100) * (height - barWidth));
    return `M${(barWidth / 2 + bar * pitch).toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
}

export function Waveform({ levels, width, height, played = 0, barWidth = 3, gap = 2 }: WaveformProps) {
  const { primary, wave } = useColors();
  const strokes = useMemo(
    () => strokesOf(levels, width, height, barWidth, gap),
    [levels, width, height, barWidth, gap],
  );
  const heard = Math.round(played * strokes.length);
  return (
    <Svg width={width} height={height} strokeWidth={barWidth} strokeLinecap="round" aria-hidden>
      <Path d={strokes.slice(heard).join('')} stroke={wave} />
      <Path d={strokes.slice(0, heard).join('')} stroke={primary} />
    </Svg>
  );
}
