import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/common';
import { useRecorderPhase } from '@/hooks/useRecorder';
import { heightOf, verdictOn } from '@/services/capture/levels';
import { useMeterStore } from '@/stores/recorderStore';

const VERDICTS = {
  off: { word: 'Off', bar: 'level', ink: 'muted' },
  quiet: { word: 'Quiet', bar: 'level', ink: 'muted' },
  good: { word: 'Good', bar: 'level', ink: 'muted' },
  loud: { word: 'Too loud', bar: 'live', ink: 'bad' },
} as const;

/** The bar shows the highest of so many readings, so that it falls smoothly. */
const HELD_READINGS = 3;

export function LevelMeter() {
  const running = useRecorderPhase() === 'recording';
  const levels = useMeterStore((meter) => meter.levels);
  const { word, bar, ink } = VERDICTS[running ? verdictOn(levels) : 'off'];
  const fraction = running ? Math.max(0, ...levels.slice(-HELD_READINGS).map(heightOf)) : 0;
  return (
    <View className="flex-row items-center">
      <Text variant="caption" color="muted" className="mr-3">
        Level
      </Text>
      <ProgressBar label="Level" fraction={fraction} color={bar} className="flex-1" />
      <Text variant="caption" color={ink} className="min-w-16 pl-2 text-right">
        {word}
      </Text>
    </View>
  );
}
