import { formatTimeZone, localTimeZone, newBandSchema, newVenueSchema, type Workspace } from '@roomtone/core';
import { Button, FormField, Notice, useSheetGuard } from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCreateBand, useCreateVenue } from '@/hooks/useWorkspaces';

interface FormProps {
  onCreated: (workspace: Workspace) => void;
}

const zoneHint = () => `Dates and times will be in ${formatTimeZone(localTimeZone())}.`;

export function CreateBandForm({ onCreated }: FormProps) {
  const create = useCreateBand();
  const form = useSchemaForm(newBandSchema, { name: '', timeZone: localTimeZone() }, (band) =>
    create(band).then(onCreated),
  );
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Band name"
        autoCapitalize="words"
        hint={zoneHint()}
      />
      <Notice message={form.problem} />
      <Button label="Create" onPress={form.submit} />
    </>
  );
}

export function CreateVenueForm({ onCreated }: FormProps) {
  const create = useCreateVenue();
  const blank = { name: '', city: '', timeZone: localTimeZone() };
  const form = useSchemaForm(newVenueSchema, blank, (venue) => create(venue).then(onCreated));
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField control={form.control} name="name" label="Venue name" autoCapitalize="words" />
      <FormField control={form.control} name="city" label="City" autoCapitalize="words" hint={zoneHint()} />
      <Notice message={form.problem} />
      <Button label="Create" onPress={form.submit} />
    </>
  );
}
