import { fingeringOf, songKey, type Song } from '@roomtone/core';
import { Notice } from '@/components/common';
import type { ChartControls } from '@/hooks/useChartSettings';
import { Chart } from '../Chart';

/** A song's chart in this person's key and size, under what their capo makes of it. */
export function PersonalChart({ song, settings, change }: ChartControls & { song: Song }) {
  const { steps, showShapes, fontSize } = settings;
  const written = songKey(song);
  const { key, capo = 0, shapes } = written ? fingeringOf(written, settings) : {};
  return (
    <>
      {capo > 0 && (
        <Notice
          tone="primary"
          icon="hand-left-outline"
          message={
            showShapes
              ? `${shapes} shapes at capo ${capo}, sounding in ${key}`
              : `With capo ${capo}, play ${shapes} shapes`
          }
          action={{
            label: showShapes ? `Show in ${key}` : 'Show shapes',
            onPress: () => change({ showShapes: !showShapes }),
          }}
        />
      )}
      <Chart
        body={song.body}
        songKey={written}
        steps={showShapes ? steps - capo : steps}
        fontSize={fontSize}
      />
    </>
  );
}
