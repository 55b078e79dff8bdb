import { actFieldsSchema, type Act, type Gig } from '@roomtone/core';
import { Button, FormField, Notice, NumberField, useSheetGuard } from '@/components/common';
import { useBillChanges } from '@/hooks/useGigs';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirm } from '@/stores/confirmStore';

const confirmRemoving = ({ name, bandId }: Act) =>
  confirm({
    title: `Take ${name} off the bill?`,
    message: bandId
      ? 'They get an e-mail and lose this gig page. Their advance for it is deleted.'
      : 'Their advance for this gig is deleted.',
    action: 'Take off',
    destructive: true,
  });

/** Adds an act by name, or changes one that is on the bill. */
export function ActForm({ gig, act, onDone }: { gig: Gig; act?: Act; onDone: () => void }) {
  const bill = useBillChanges(gig.id);
  const { name, setMinutes } = act ?? { name: '', setMinutes: 45 };
  const form = useSchemaForm(actFieldsSchema, { name, setMinutes }, (fields) =>
    (act ? bill.change({ ...fields, id: act.id }) : bill.add(fields)).then(onDone),
  );
  const mustStay = Boolean(act?.bandId) && (gig.ownBandId !== null || gig.status === 'played');
  useSheetGuard(form.unsaved);

  async function remove(leaving: Act) {
    if (await confirmRemoving(leaving)) await bill.remove(leaving.id).then(onDone);
  }

  return (
    <>
      {!act?.bandId && (
        <FormField control={form.control} name="name" label="Act name" autoCapitalize="words" />
      )}
      <NumberField control={form.control} name="setMinutes" label="Set length in minutes" />
      <Notice message={form.problem} />
      <Button label="Save" onPress={form.submit} />
      {act && !mustStay && <Button kind="danger" label="Take off the bill" onPress={() => remove(act)} />}
    </>
  );
}
