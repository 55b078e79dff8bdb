import { takeChangesSchema, type Take, type TakeChanges } from '@roomtone/core';
import { Controller } from 'react-hook-form';
import { Button, DateTimeField, FormField, Notice, useSheetGuard } from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useChangeTake } from '@/hooks/useTakes';

interface TakeFormProps {
  take: Take;
  onDone: () => void;
}

function useTakeForm({ take, onDone }: TakeFormProps, values: TakeChanges) {
  const change = useChangeTake(take);
  const form = useSchemaForm(takeChangesSchema, values, (changes) => change(changes).then(onDone));
  useSheetGuard(form.unsaved);
  return form;
}

export function RenameForm(props: TakeFormProps) {
  const { name, song, number } = props.take;
  const { control, submit, problem, formState } = useTakeForm(props, { name });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder={song ? 'Slower, with the new bridge' : 'Jam in E'}
        hint={song ? `Leave it empty to call it Take ${number}.` : undefined}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Notice message={problem} />
      <Button label="Save name" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}

export function SessionDateForm(props: TakeFormProps) {
  const { sessionDate } = props.take;
  const { control, submit, problem } = useTakeForm(props, { sessionDate });
  return (
    <>
      <Controller
        control={control}
        name="sessionDate"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label="Session date"
            value={field.value ?? sessionDate}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Notice message={problem} />
      <Button label="Move take" onPress={submit} />
    </>
  );
}
