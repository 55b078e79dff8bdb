import { addDays, dayIn, fromWallSlot, rehearsalPlanSchema, type Rehearsal } from '@roomtone/core';
import { useController } from 'react-hook-form';
import { Button, FormField, Notice, useSheetGuard } from '@/components/common';
import { useSaveRehearsal } from '@/hooks/useRehearsals';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useBand } from '@/hooks/useWorkspaces';
import { showToast } from '@/stores/toastStore';
import { SlotFields } from './SlotFields';
import { useUsualPlan } from './useUsualPlan';

/** Moves a rehearsal or, given none, adds one. */
export function RehearsalForm({ rehearsal, onDone }: { rehearsal?: Rehearsal; onDone: () => void }) {
  const band = useBand();
  const { place, hours } = useUsualPlan(band);
  const save = useSaveRehearsal(band.id, rehearsal?.id);
  const tomorrow = fromWallSlot(
    { day: addDays(dayIn(new Date(), band.timeZone), 1), ...hours },
    band.timeZone,
  );
  const form = useSchemaForm(
    rehearsalPlanSchema,
    rehearsal ?? { title: 'Rehearsal', place, ...tomorrow },
    async (plan) => {
      await save(plan);
      onDone();
      showToast(rehearsal ? 'Rehearsal saved' : 'Rehearsal added');
    },
  );
  const start = useController({ control: form.control, name: 'startsAt' });
  const end = useController({ control: form.control, name: 'endsAt' });
  useSheetGuard(form.unsaved);

  return (
    <>
      <SlotFields
        value={{ startsAt: start.field.value, endsAt: end.field.value }}
        onChange={({ startsAt, endsAt }) => {
          start.field.onChange(startsAt);
          end.field.onChange(endsAt);
        }}
        error={(start.fieldState.error ?? end.fieldState.error)?.message}
      />
      <FormField control={form.control} name="place" label="Place" icon="location-outline" />
      <FormField control={form.control} name="title" label="Title" selectTextOnFocus />
      <Notice message={form.problem} />
      <Button label={rehearsal ? 'Save changes' : 'Add to schedule'} onPress={form.submit} />
    </>
  );
}
