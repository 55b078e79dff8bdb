import { countOf, type DoorCount } from '@roomtone/core';
import { View } from 'react-native';
import { Hero, Text } from '@/components/common';
import { outOf } from '../saleStates';

export function DoorCountHero({ count: { arrived, ticketHolders, guests } }: { count: DoorCount }) {
  const expected = ticketHolders + guests;
  if (!expected) return null;
  return (
    <Hero>
      <Text variant="title" color="white" tabular aria-live="polite">{`${outOf(arrived, expected)} in`}</Text>
      <Text color="whiteMuted">{`${countOf(ticketHolders, 'ticket')} · ${countOf(guests, 'guest')}`}</Text>
      <View className="mt-3 h-2 overflow-hidden rounded-full bg-glass">
        <View className="h-full rounded-full bg-white" style={{ width: `${(100 * arrived) / expected}%` }} />
      </View>
    </Hero>
  );
}
