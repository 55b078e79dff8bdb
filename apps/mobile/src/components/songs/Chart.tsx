import { transposeChart } from '@roomtone/core';
import { View } from 'react-native';
import { USUAL_CHART_SETTINGS } from '@/stores/chartSettingsStore';
import { ChartLineView } from './ChartLineView';

interface ChartProps {
  body: string;
  /** The key that the body is written in. */
  songKey?: string | null;
  steps?: number;
  fontSize?: number;
}

/** Lyrics with each chord above its syllable. It does not scroll by itself. */
export function Chart({
  body,
  songKey = null,
  steps = 0,
  fontSize = USUAL_CHART_SETTINGS.fontSize,
}: ChartProps) {
  const lines = transposeChart(body, songKey, steps).split('\n');
  return (
    <View role="group" aria-label="Chords and lyrics">
      {lines.map((typed, at) => (
        <ChartLineView key={at} typed={typed} fontSize={fontSize} />
      ))}
    </View>
  );
}
