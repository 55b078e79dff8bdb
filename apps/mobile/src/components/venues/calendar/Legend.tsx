import type { NightState } from '@roomtone/core';
import { View } from 'react-native';
import { Text, type DayMarks } from '@/components/common';

export const NIGHT_STATES: Record<NightState, { label: string; look: DayMarks['look'] }> = {
  open: { label: 'Open', look: 'plain' },
  closed: { label: 'Closed', look: 'struck' },
  held: { label: 'Hold', look: 'outlined' },
  booked: { label: 'Booked', look: 'filled' },
};

const DOTS = { Booked: 'bg-primary', Hold: 'border border-primary', Request: 'bg-marker' };

export function Legend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 pt-1.5">
      {Object.entries(DOTS).map(([label, look]) => (
        <View key={label} className="flex-row items-center gap-1">
          <View className={`h-2.5 w-2.5 rounded-full ${look}`} />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="muted" className="line-through">
        Closed
      </Text>
    </View>
  );
}
