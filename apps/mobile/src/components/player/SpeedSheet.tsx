import { View } from 'react-native';
import { Segments, Sheet, Stepper, Text } from '@/components/common';
import type { SheetControl } from '@/hooks/useSheet';
import { setRate } from '@/services/listening/playback';
import { usePlayerStore } from '@/stores/playerStore';

export const formatRate = (rate: number) => `${rate}×`;

const PRESETS = [0.5, 0.75, 1, 1.25, 1.5].map((rate) => ({ value: String(rate), label: formatRate(rate) }));

export function SpeedSheet({ bpm, ...sheet }: { bpm: number | null | undefined } & SheetControl['props']) {
  const rate = usePlayerStore((player) => player.rate);
  return (
    <Sheet {...sheet} title="Speed" caption="The pitch stays the same">
      <View className="flex-row items-center justify-between">
        <Text variant="title" color="primary" tabular>
          {bpm ? `${Math.round(bpm * rate)} BPM` : `${Math.round(rate * 100)}%`}
        </Text>
        <Stepper
          label="speed"
          value={Math.round(rate * 100)}
          min={50}
          max={150}
          step={5}
          format={(percent) => formatRate(percent / 100)}
          onChange={(percent) => setRate(percent / 100)}
        />
      </View>
      <Segments inset options={PRESETS} value={String(rate)} onChange={(preset) => setRate(Number(preset))} />
    </Sheet>
  );
}
