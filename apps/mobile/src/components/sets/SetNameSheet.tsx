import { setNameSchema } from '@roomtone/core';
import { Button, FormField, Notice, Sheet, useSheetGuard } from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface SetNameProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** The label of the button. */
  action: string;
  name?: string;
  onSave: (name: string) => Promise<unknown>;
}

function NameForm({ action, name = '', onSave, onClose }: SetNameProps) {
  const form = useSchemaForm(setNameSchema, { name }, (values) => onSave(values.name).then(onClose));
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Saturday, first set"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <Notice message={form.problem} />
      <Button label={action} onPress={form.submit} />
    </>
  );
}

export function SetNameSheet(props: SetNameProps) {
  return (
    <Sheet open={props.open} onClose={props.onClose} title={props.title}>
      <NameForm {...props} />
    </Sheet>
  );
}
