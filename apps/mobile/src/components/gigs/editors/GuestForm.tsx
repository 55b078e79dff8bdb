import { guestFieldsSchema, MAX_PLUS_ONES, type Guest } from '@roomtone/core';
import { useController } from 'react-hook-form';
import { Button, FormField, Notice, Row, Stepper, useSheetGuard } from '@/components/common';
import { useGuestChanges } from '@/hooks/useAdvance';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/stores/toastStore';

export function GuestForm({ actId, guest, onDone }: { actId: string; guest?: Guest; onDone: () => void }) {
  const guests = useGuestChanges(actId);
  const form = useSchemaForm(guestFieldsSchema, guest ?? { name: '', plusOnes: 0 }, (fields) =>
    (guest ? guests.change({ ...fields, id: guest.id }) : guests.add(fields)).then(onDone),
  );
  const { field: plusOnes } = useController({ control: form.control, name: 'plusOnes' });
  useSheetGuard(form.unsaved);

  async function remove(leaving: Guest) {
    await guests.remove(leaving.id);
    showToast('Guest removed', { action: { label: 'Undo', onPress: () => guests.add(leaving) } });
    onDone();
  }

  return (
    <>
      <FormField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <Row
        title="Plus-ones"
        action={
          <Stepper
            label="plus-ones"
            value={plusOnes.value ?? 0}
            onChange={plusOnes.onChange}
            min={0}
            max={MAX_PLUS_ONES}
          />
        }
      />
      <Notice message={form.problem} />
      <Button label="Save" onPress={form.submit} />
      {guest && <Button kind="danger" label="Remove guest" onPress={() => remove(guest)} />}
    </>
  );
}
