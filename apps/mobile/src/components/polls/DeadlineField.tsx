import { momentAt, wallClock, type Day, type TimeOfDay } from '@roomtone/core';
import { View } from 'react-native';
import { DateTimeField } from '@/components/common';
import { foreignZone } from '@/components/rehearsals/wording';
import { useBand } from '@/hooks/useWorkspaces';

interface DeadlineFieldProps {
  value: string;
  onChange: (moment: string) => void;
  error?: string;
}

export function DeadlineField({ value, onChange, error }: DeadlineFieldProps) {
  const band = useBand();
  const { day, time } = wallClock(value, band.timeZone);
  const set = (on: Day, at: TimeOfDay) => onChange(momentAt(on, at, band.timeZone).toISOString());
  return (
    <View className="flex-row flex-wrap gap-2">
      <DateTimeField
        mode="date"
        label="Voting closes"
        value={day}
        onChange={(on) => set(on, time)}
        error={error}
        hint={foreignZone(band)}
        className="grow basis-48"
      />
      <DateTimeField
        mode="time"
        label="At"
        value={time}
        onChange={(at) => set(day, at)}
        className="grow basis-32"
      />
    </View>
  );
}
