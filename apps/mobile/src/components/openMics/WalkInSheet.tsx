import { SIGNUP_LIMITS, walkInSchema, type OpenMic } from '@roomtone/core';
import { useController } from 'react-hook-form';
import { Button, FormField, Notice, Sheet, SwitchRow, useSheetGuard } from '@/components/common';
import { useAddWalkIn } from '@/hooks/useOpenMics';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { SheetControl } from '@/hooks/useSheet';

const BLANK = {
  performerName: '',
  instrument: '',
  songs: Array<string>(SIGNUP_LIMITS.songs).fill(''),
  withHouseBand: false,
};

function WalkInForm({ night, onDone }: { night: OpenMic; onDone: () => void }) {
  const addWalkIn = useAddWalkIn(night);
  const { control, submit, problem, unsaved } = useSchemaForm(walkInSchema, BLANK, (walkIn) =>
    addWalkIn(walkIn).then(onDone),
  );
  const backing = useController({ control, name: 'withHouseBand' }).field;
  useSheetGuard(unsaved);
  return (
    <>
      <FormField control={control} name="performerName" label="Name" autoCapitalize="words" />
      {night.kind === 'jam' && <FormField control={control} name="instrument" label="Instrument" />}
      {BLANK.songs.map((_, at) => (
        <FormField
          key={at}
          control={control}
          name={`songs.${at}`}
          label={`Song ${at + 1}`}
          autoCapitalize="words"
        />
      ))}
      {night.houseBandName !== '' && (
        <SwitchRow
          icon="people-outline"
          title="With the house band"
          on={Boolean(backing.value)}
          onChange={backing.onChange}
        />
      )}
      <Notice message={problem} />
      <Button label="Add to the list" onPress={submit} />
    </>
  );
}

export function WalkInSheet({ sheet, night }: { sheet: SheetControl; night: OpenMic }) {
  return (
    <Sheet {...sheet.props} title="Add a walk-in" caption="A name is enough. They get the next free slot.">
      <WalkInForm night={night} onDone={sheet.close} />
    </Sheet>
  );
}
