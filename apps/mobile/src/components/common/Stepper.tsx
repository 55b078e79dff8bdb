import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, for the buttons' spoken labels: "Increase set length". */
  label: string;
  value: number;
  onChange: (value: number) => unknown;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({ label, value, onChange, min, max, step = 1, format = String }: StepperProps) {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        ground="soft"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="strong" tabular aria-live="polite" className="min-w-12 text-center">
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        ground="soft"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
