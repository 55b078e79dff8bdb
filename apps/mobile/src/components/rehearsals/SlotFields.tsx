import { fromWallSlot, joinDetails, toWallSlot, type TimeSlot, type WallSlot } from '@roomtone/core';
import { View } from 'react-native';
import { DateTimeField, Notice, Text } from '@/components/common';
import { useAvailability } from '@/hooks/useRehearsals';
import { useBand } from '@/hooks/useWorkspaces';
import { foreignZone, whoIsAway } from './wording';

export type Hours = Pick<WallSlot, 'from' | 'to'>;

interface FieldsProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export function HoursFields({ value: { from, to }, onChange, error }: FieldsProps<Hours>) {
  const hint = joinDetails(foreignZone(useBand()), to < from && 'Ends the next day');
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <DateTimeField
          mode="time"
          label="From"
          value={from}
          onChange={(time) => onChange({ from: time, to })}
          className="flex-1"
        />
        <DateTimeField
          mode="time"
          label="To"
          value={to}
          onChange={(time) => onChange({ from, to: time })}
          className="flex-1"
        />
      </View>
      {error || hint ? (
        <Text variant="caption" color={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A day and its hours, on the band's clocks. */
export function SlotFields({ value, onChange, error }: FieldsProps<TimeSlot>) {
  const { id, timeZone } = useBand();
  const { data: members } = useAvailability(id);
  const wall = toWallSlot(value, timeZone);
  const change = (part: Partial<WallSlot>) => onChange(fromWallSlot({ ...wall, ...part }, timeZone));
  return (
    <>
      <DateTimeField mode="date" label="Day" value={wall.day} onChange={(day) => change({ day })} />
      <Notice tone="waiting" icon="airplane-outline" message={whoIsAway(members, wall.day)} />
      <HoursFields value={wall} onChange={change} error={error} />
    </>
  );
}
