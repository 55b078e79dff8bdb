import { fingeringOf, formatKey, HIGHEST_CAPO } from '@roomtone/core';
import { View } from 'react-native';
import { Button, Row, Sheet, Stepper } from '@/components/common';
import type { ChartControls } from '@/hooks/useChartSettings';
import type { SheetControl } from '@/hooks/useSheet';

export function SpeedStepper({
  settings,
  change,
  format,
}: ChartControls & { format?: (speed: number) => string }) {
  return (
    <Stepper
      label="scroll speed"
      min={1}
      max={10}
      value={settings.speed}
      format={format}
      onChange={(speed) => change({ speed })}
    />
  );
}

function CapoRow({ written, settings, change }: ChartControls & { written: string }) {
  const { capo, shapes } = fingeringOf(written, settings);
  const stepper = (
    <Stepper
      label="capo"
      min={0}
      max={HIGHEST_CAPO}
      value={capo}
      format={(fret) => String(fret || 'None')}
      onChange={(fret) => change({ capo: fret, showShapes: fret > 0 })}
    />
  );
  return <Row title="Capo" caption={`Play ${shapes} shapes`} action={stepper} />;
}

interface ChartSettingsSheetProps extends ChartControls {
  sheet: SheetControl;
  /** The key that the chart is written in. */
  written: string | null;
}

export function ChartSettingsSheet({ sheet, written, ...controls }: ChartSettingsSheetProps) {
  const { settings, change } = controls;
  const size = (
    <Stepper
      label="text size"
      min={12}
      max={36}
      step={2}
      value={settings.fontSize}
      onChange={(fontSize) => change({ fontSize })}
    />
  );
  return (
    <Sheet {...sheet.props} title="Your view" caption="Kept for this song. The band’s chart stays as it is.">
      <View className="-my-2">
        <Row title="Text size" action={size} />
        <Row title="Scroll speed" action={<SpeedStepper {...controls} />} />
        {written !== null && <CapoRow written={written} {...controls} />}
      </View>
      {written !== null && settings.steps !== 0 && (
        <Button
          kind="soft"
          icon="arrow-undo-outline"
          label={`Back to ${formatKey(written)}`}
          onPress={() => change({ steps: 0, capo: null, showShapes: false })}
        />
      )}
    </Sheet>
  );
}
