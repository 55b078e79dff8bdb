import { countOf, formatClock, totalsOfSet, type SetItem } from '@roomtone/core';
import { View } from 'react-native';
import { StatCard } from '@/components/common';

export function SetStats({ items }: { items: SetItem[] }) {
  const { mainCount, maybeCount, durationSec, untimedCount } = totalsOfSet(items);
  return (
    <View className="flex-row gap-3">
      <StatCard
        icon="time"
        value={formatClock(durationSec)}
        label={untimedCount ? `${countOf(untimedCount, 'song has', 'songs have')} no length` : 'Running time'}
      />
      <StatCard
        icon="musical-notes"
        value={countOf(mainCount, 'song')}
        label={maybeCount ? `and ${maybeCount} maybe` : 'in the set'}
      />
    </View>
  );
}
