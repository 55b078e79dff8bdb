import { fingeringOf, formatKey, songKey, type Song } from '@roomtone/core';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, Text, Touchable } from '@/components/common';
import type { ChartControls } from '@/hooks/useChartSettings';
import { useSheet } from '@/hooks/useSheet';
import { shadows } from '@/theme/tokens';
import { ChartSettingsSheet, SpeedStepper } from './ChartSettingsSheet';

/** Below this width, the speed is left to the sheet. */
const NARROW = 360;

function Transposer({
  written,
  settings,
  change,
  onCapo,
}: ChartControls & { written: string; onCapo: () => void }) {
  const { key, capo } = fingeringOf(written, settings);
  const readout = capo ? `Capo ${capo}` : 'No capo';
  const move = (by: number) => change({ steps: (settings.steps + by) % 12, capo: null });
  return (
    <>
      <IconButton icon="remove" label="Transpose down" ground="soft" onPress={() => move(-1)} />
      <Touchable
        aria-label={`${formatKey(key)}, ${readout}`}
        aria-live="polite"
        onPress={onCapo}
        className="min-h-11 min-w-[52px] items-center justify-center"
      >
        <Text variant="subheading" maxFontSizeMultiplier={1.1}>
          {key}
        </Text>
        <Text variant="tiny" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {readout}
        </Text>
      </Touchable>
      <IconButton icon="add" label="Transpose up" ground="soft" onPress={() => move(1)} />
    </>
  );
}

interface ChartBarProps extends ChartControls {
  song: Song;
  scrolling: boolean;
  onScrolling: (scrolling: boolean) => void;
}

/** The chart's controls, under the thumb. While the chart scrolls, its speed takes the place of its key. */
export function ChartBar({ song, scrolling, onScrolling, ...controls }: ChartBarProps) {
  const sheet = useSheet();
  const written = songKey(song);
  const { width } = useWindowDimensions();
  return (
    <View
      className="min-h-16 flex-row items-center justify-between rounded-full bg-card px-2.5"
      style={shadows.floating}
    >
      {scrolling ? (
        <SpeedStepper {...controls} format={(speed) => `  Speed ${speed}  `} />
      ) : (
        written !== null && <Transposer written={written} {...controls} onCapo={sheet.show} />
      )}
      <IconButton icon="text" label="Text size" ground="soft" iconSize={20} onPress={sheet.show} />
      {!scrolling && width >= NARROW && (
        <Touchable onPress={sheet.show} className="min-h-11 min-w-11 items-center justify-center">
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.1}
          >{`Speed ${controls.settings.speed}`}</Text>
        </Touchable>
      )}
      <IconButton
        icon={scrolling ? 'pause' : 'play'}
        label={scrolling ? 'Pause auto-scroll' : 'Start auto-scroll'}
        ground="solid"
        iconSize={20}
        onPress={() => onScrolling(!scrolling)}
      />
      <ChartSettingsSheet sheet={sheet} written={written} {...controls} />
    </View>
  );
}
