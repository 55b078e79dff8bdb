import { calendarDay, MAX_CUES, readRunOfShow, runOfShowSchema, writeRunOfShow } from '@roomtone/core';
import { Controller, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Card, Chip, DateTimeField, FormField, IconButton, Text } from '@/components/common';
import { useChangeAdvance, type OpenAdvance } from '@/hooks/useAdvance';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { EditorProps } from './editorProps';
import { EditorScreen } from './EditorScreen';

/** What most nights hold, timed from the doors. The last is a blank one. */
function usualCues({ gig, act }: OpenAdvance) {
  const doors = calendarDay(`${gig.date}T${gig.doorsAt ?? '19:30'}`);
  const cue = (label: string, minutes: number, what = label) => ({
    label,
    what,
    time: doors.add(minutes, 'minute').format('HH:mm'),
  });
  const set = act.setMinutes ? `${act.name}, ${act.setMinutes} min` : act.name;
  return [cue('Load in', -150), cue('Soundcheck', -90), cue('Set', 90, set), cue('Other', 0, '')];
}

export function RunOfShowEditor({ header, ...open }: EditorProps) {
  const change = useChangeAdvance(open.act.id);
  const form = useSchemaForm(runOfShowSchema, readRunOfShow(open.advance.runOfShow), (runOfShow) =>
    change({ runOfShow: writeRunOfShow(runOfShow) }),
  );
  const { control, formState } = form;
  // Times pasted into the notes come back as lines, and can be too many.
  const tooMany = formState.errors.cues?.root?.message;
  const { fields: cues, append, remove } = useFieldArray({ control, name: 'cues' });
  const offers = usualCues(open).filter(({ what }) => !what || !cues.some((cue) => cue.what === what));

  return (
    <EditorScreen header={header} form={{ ...form, problem: form.problem ?? tooMany }}>
      {cues.length === 0 && <Text color="muted">Tell the venue when you arrive, soundcheck and play.</Text>}
      {cues.map(({ id }, index) => (
        <Card key={id} className="flex-row flex-wrap gap-2.5 p-3.5">
          <Controller
            control={control}
            name={`cues.${index}.time`}
            render={({ field }) => (
              <DateTimeField
                mode="time"
                label="Time"
                className="w-32"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormField
            control={control}
            name={`cues.${index}.what`}
            label="What happens"
            className="min-w-36 flex-1"
          />
          <IconButton
            icon="close"
            label={`Remove line ${index + 1}`}
            ground="none"
            color="muted"
            iconSize={18}
            className="absolute right-0 top-0"
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {cues.length < MAX_CUES && (
        <View className="flex-row flex-wrap gap-x-2">
          {offers.map(({ label, ...cue }) => (
            <Chip key={label} icon="add" label={label} onPress={() => append(cue, { shouldFocus: false })} />
          ))}
        </View>
      )}
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Parking, shared gear, a phone number for the day"
        multiline
      />
    </EditorScreen>
  );
}
