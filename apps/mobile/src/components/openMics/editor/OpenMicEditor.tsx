import { OPEN_MIC_KIND_LABELS, type OpenMic, type OpenMicKind } from '@roomtone/core';
import { useController } from 'react-hook-form';
import { Button, FormField, Notice, Segments } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { HouseBandField } from './HouseBandField';
import { TimeFields } from './TimeFields';
import { useNightForm } from './useNightForm';

const KINDS = (['mic', 'jam'] as const).map((value) => ({ value, label: OPEN_MIC_KIND_LABELS[value] }));

export function OpenMicEditor({ night }: { night?: OpenMic }) {
  const { control, getValues, setValue, submit, problem } = useNightForm(night);
  const { value: kind = 'mic', onChange: setKind } = useController({ control, name: 'kind' }).field;

  function changeKind(next: OpenMicKind) {
    if (getValues('title') === OPEN_MIC_KIND_LABELS[kind]) setValue('title', OPEN_MIC_KIND_LABELS[next]);
    setKind(next);
  }

  return (
    <Screen
      header={<BackHeader title={night ? 'Edit night' : 'Plan a night'} />}
      footer={
        <>
          <Notice message={problem} />
          <Button label={night ? 'Save night' : 'Open sign-ups'} onPress={submit} />
        </>
      }
    >
      <Segments options={KINDS} value={kind} onChange={changeKind} />
      <FormField
        control={control}
        name="title"
        label="Title"
        hint={kind === 'jam' ? 'A jam also asks each performer what they play.' : undefined}
      />
      <TimeFields control={control} />
      <HouseBandField control={control} />
    </Screen>
  );
}
