import { newBandSchema, type Workspace } from '@roomtone/core';
import { Controller } from 'react-hook-form';
import { Button, FormField, IconButton, Notice, Sheet, useSheetGuard } from '@/components/common';
import { TimeZoneField } from '@/components/common/TimeZoneField';
import { useChangeBand } from '@/hooks/useMembers';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSheet } from '@/hooks/useSheet';

function BandForm({ band: { id, name, timeZone }, onDone }: { band: Workspace; onDone: () => void }) {
  const save = useChangeBand(id);
  const form = useSchemaForm(newBandSchema, { name, timeZone }, (changes) => save(changes).then(onDone));
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField control={form.control} name="name" label="Band name" autoCapitalize="words" />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            label="Time zone"
            hint="Planned rehearsals don’t move. They are shown in this zone."
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Notice message={form.problem} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

export function EditBandButton({ band }: { band: Workspace }) {
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="create-outline" label="Edit band" onPress={sheet.show} />
      <Sheet {...sheet.props} title="Name and time zone">
        <BandForm band={band} onDone={sheet.close} />
      </Sheet>
    </>
  );
}
