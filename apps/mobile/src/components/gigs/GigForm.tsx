import {
  newBandGigSchema,
  newVenueGigSchema,
  type GigSummary,
  type NewBandGig,
  type NewVenueGig,
} from '@roomtone/core';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import { Button, DateTimeField, FormField, Notice, SwitchRow, useSheetGuard } from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export type GigFormValues = NewBandGig | NewVenueGig;
type Typed = z.input<typeof newVenueGigSchema> & Partial<z.input<typeof newBandGigSchema>>;

interface GigFormProps {
  initial: Pick<GigSummary, 'date' | 'doorsAt' | 'venueName' | 'address'>;
  /** Whether the venue is one that a band types in. */
  typedVenue: boolean;
  isNew?: boolean;
  onSave: (values: GigFormValues) => Promise<unknown>;
}

export function GigForm({ initial, typedVenue, isNew, onSave }: GigFormProps) {
  const schema: z.ZodType<GigFormValues, Typed> = typedVenue ? newBandGigSchema : newVenueGigSchema;
  const { control, ...form } = useSchemaForm(
    schema,
    { ...initial, actName: '', status: 'confirmed' },
    onSave,
  );
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: doors } = useController({ control, name: 'doorsAt' });
  const { field: status } = useController({ control, name: 'status' });
  useSheetGuard(form.unsaved);

  return (
    <>
      {typedVenue && (
        <>
          <FormField control={control} name="venueName" label="Venue" autoCapitalize="words" />
          <FormField control={control} name="address" label="Address (optional)" autoCapitalize="words" />
        </>
      )}
      {isNew && !typedVenue && (
        <FormField control={control} name="actName" label="Headline act (optional)" autoCapitalize="words" />
      )}
      <DateTimeField
        mode="date"
        label="Date"
        value={date.value}
        onChange={date.onChange}
        error={dateState.error?.message}
      />
      {doors.value ? (
        <DateTimeField mode="time" label="Doors" value={doors.value} onChange={doors.onChange} />
      ) : (
        <Button
          kind="soft"
          icon="time-outline"
          label="Set doors time"
          onPress={() => doors.onChange('19:30')}
        />
      )}
      {isNew && (
        <SwitchRow
          title="Hold the date"
          caption="Pencil it in and confirm later"
          on={status.value === 'hold'}
          onChange={(on) => status.onChange(on ? 'hold' : 'confirmed')}
        />
      )}
      <Notice message={form.problem} />
      <Button label={isNew ? 'Add gig' : 'Save'} onPress={form.submit} />
    </>
  );
}
