import { addSeconds, formatLength, formatTime, momentAt, openMicEnd, wallClock } from '@roomtone/core';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DateTimeField, NumberField, SectionHeading } from '@/components/common';
import { useVenue } from '@/hooks/useWorkspaces';
import type { NightForm } from './useNightForm';

interface MomentFieldsProps {
  labels: [day: string, time: string];
  value: string;
  onChange: (moment: string) => void;
  error?: string;
}

function MomentFields({ labels, value, onChange, error }: MomentFieldsProps) {
  const { timeZone } = useVenue();
  const { day, time } = wallClock(value, timeZone);
  const set = (newDay: string, newTime: string) =>
    onChange(momentAt(newDay, newTime, timeZone).toISOString());
  return (
    <View className="flex-row flex-wrap gap-3">
      <DateTimeField
        mode="date"
        label={labels[0]}
        value={day}
        onChange={(picked) => set(picked, time)}
        error={error}
        className="min-w-48 flex-[3]"
      />
      <DateTimeField
        mode="time"
        label={labels[1]}
        value={time}
        onChange={(picked) => set(day, picked)}
        className="min-w-32 flex-[2]"
      />
    </View>
  );
}

const lockWindow = (seconds: number) =>
  seconds
    ? `${formatLength(Math.abs(seconds))} ${seconds > 0 ? 'before' : 'after'} the start`
    : 'At the start';

/** When the night starts, its slots, and when its list closes. Moving the start moves the closing time along. */
export function TimeFields({ control }: Pick<NightForm, 'control'>) {
  const { timeZone } = useVenue();
  const start = useController({ control, name: 'startsAt' });
  const lock = useController({ control, name: 'lockAt' });
  const [startsAt, lockAt, slotCount, slotMinutes] = useWatch({
    control,
    name: ['startsAt', 'lockAt', 'slotCount', 'slotMinutes'],
  });
  const windowSec = (Date.parse(startsAt) - Date.parse(lockAt)) / 1000;
  const end = openMicEnd({ startsAt, slotCount, slotMinutes });

  function moveStart(moment: string) {
    start.field.onChange(moment);
    lock.field.onChange(addSeconds(moment, -windowSec).toISOString());
  }

  return (
    <>
      <MomentFields
        labels={['Date', 'Start']}
        value={startsAt}
        onChange={moveStart}
        error={start.fieldState.error?.message}
      />
      <View className="flex-row gap-3">
        <NumberField
          control={control}
          name="slotCount"
          label="Slots"
          className="flex-1"
          hint={end > new Date(startsAt) ? `Ends at ${formatTime(end, timeZone)}` : undefined}
        />
        <NumberField control={control} name="slotMinutes" label="Minutes each" className="flex-1" />
      </View>
      <SectionHeading title="Sign-ups close" caption={lockWindow(windowSec)} />
      <MomentFields
        labels={['Closing date', 'Closing time']}
        value={lockAt}
        onChange={(moment) => lock.field.onChange(moment)}
        error={lock.fieldState.error?.message}
      />
    </>
  );
}
