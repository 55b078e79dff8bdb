import { countOf, guestHeadCount, type Guest } from '@roomtone/core';
import { View } from 'react-native';
import { Avatar, Pill, Row, RowCard, StatCard } from '@/components/common';

export function GuestRows({ guests, onPress }: { guests: Guest[]; onPress?: (guest: Guest) => void }) {
  return (
    <>
      <View className="flex-row gap-3">
        <StatCard value={countOf(guests.length, 'name')} label="On the list" icon="list" />
        <StatCard value={countOf(guestHeadCount(guests), 'guest')} label="In all" icon="people" />
      </View>
      <RowCard>
        {guests.map((guest) => (
          <Row
            key={guest.id}
            leading={<Avatar id={guest.id} name={guest.name} size={36} />}
            title={guest.name}
            trailing={guest.plusOnes > 0 && <Pill label={`+${guest.plusOnes}`} />}
            chevron={Boolean(onPress)}
            onPress={onPress && (() => onPress(guest))}
          />
        ))}
      </RowCard>
    </>
  );
}
