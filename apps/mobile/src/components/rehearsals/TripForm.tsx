import { addDays, dayIn, daysAwayChangeSchema } from '@roomtone/core';
import { useController } from 'react-hook-form';
import { Button, DateTimeField, Notice, useSheetGuard } from '@/components/common';
import { useSaveDaysAway } from '@/hooks/useRehearsals';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useBand } from '@/hooks/useWorkspaces';

export function TripForm({ onDone }: { onDone: () => void }) {
  const band = useBand();
  const today = dayIn(new Date(), band.timeZone);
  const save = useSaveDaysAway(band.id);
  const nextWeek = { from: addDays(today, 1), to: addDays(today, 7), away: true };
  const form = useSchemaForm(daysAwayChangeSchema, nextWeek, (trip) => save(trip).then(onDone));
  const first = useController({ control: form.control, name: 'from' });
  const last = useController({ control: form.control, name: 'to' });
  useSheetGuard(form.unsaved);

  function startOn(day: string) {
    first.field.onChange(day);
    if (day > last.field.value) last.field.onChange(day);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label="First day"
        value={first.field.value}
        onChange={startOn}
        error={first.fieldState.error?.message}
      />
      <DateTimeField
        mode="date"
        label="Last day"
        value={last.field.value}
        onChange={last.field.onChange}
        error={last.fieldState.error?.message}
      />
      <Notice message={form.problem} />
      <Button label="Mark as away" onPress={form.submit} />
    </>
  );
}
