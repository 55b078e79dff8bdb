import { rehearsalPlanSchema, type RehearsalPlan } from '@roomtone/core';
import { useController } from 'react-hook-form';
import { Button, FormField, Notice, useSheetGuard } from '@/components/common';
import { useSaveRehearsal } from '@/hooks/useRehearsals';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useBand } from '@/hooks/useWorkspaces';
import { showToast } from '@/stores/toastStore';
import { SlotFields } from './SlotFields';

interface RehearsalFormProps {
  plan: RehearsalPlan;
  /** The rehearsal to change; without one, the form adds one. */
  id?: string;
  onDone: () => void;
}

export function RehearsalForm({ plan, id, onDone }: RehearsalFormProps) {
  const save = useSaveRehearsal(useBand().id, id);
  const form = useSchemaForm(rehearsalPlanSchema, plan, async (changed) => {
    await save(changed);
    onDone();
    showToast(id ? 'Rehearsal saved' : 'Rehearsal added');
  });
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
      <Button label={id ? 'Save changes' : 'Add to schedule'} onPress={form.submit} />
    </>
  );
}
