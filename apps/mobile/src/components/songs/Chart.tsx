import { layOutChart, transposeChart } from '@roomtone/core';
import { memo } from 'react';
import { View } from 'react-native';
import { ChartLineView } from './ChartLineView';

export const CHART_FONT_SIZE = 18;

interface ChartProps {
  body: string;
  /** The key that the body is written in. */
  songKey?: string | null;
  steps?: number;
  fontSize?: number;
}

/** Lyrics with each chord above its syllable. It does not scroll by itself. */
export const Chart = memo(function Chart({
  body,
  songKey = null,
  steps = 0,
  fontSize = CHART_FONT_SIZE,
}: ChartProps) {
  return (
    <View role="group" aria-label="Chords and lyrics">
      {layOutChart(transposeChart(body, songKey, steps)).map((line, at) => (
        <ChartLineView key={at} line={line} fontSize={fontSize} />
      ))}
    </View>
  );
});
