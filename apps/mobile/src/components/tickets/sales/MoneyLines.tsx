import { formatCents } from '@roomtone/core';
import { View } from 'react-native';
import { Hairline, Text } from '@/components/common';

/** Amounts that add up to a total. Lines of nothing are left out. */
export function MoneyLines({ lines, totalLabel }: { lines: Record<string, number>; totalLabel: string }) {
  const shown = Object.entries(lines).filter(([, cents]) => cents);
  return (
    <View className="gap-2.5">
      {shown.map(([label, cents]) => (
        <View key={label} accessible className="flex-row gap-3">
          <Text color="muted" className="flex-1">
            {label}
          </Text>
          <Text variant="bodyMedium" tabular>
            {formatCents(cents)}
          </Text>
        </View>
      ))}
      <Hairline />
      <View accessible className="flex-row items-center gap-3">
        <Text variant="strong" className="flex-1">
          {totalLabel}
        </Text>
        <Text variant="subheading" tabular>
          {formatCents(shown.reduce((sum, [, cents]) => sum + cents, 0))}
        </Text>
      </View>
    </View>
  );
}
