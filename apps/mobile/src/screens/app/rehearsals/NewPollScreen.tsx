import {
  addDays,
  countOf,
  dayIn,
  formatMoment,
  momentAt,
  newPollSchema,
  suggestPollDeadline,
  toWallSlot,
  type Poll,
  type RehearsalPlan,
  type TimeSlot,
} from '@roomtone/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button, FormField, Notice, SectionHeading, Text } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { DeadlineField } from '@/components/polls/DeadlineField';
import { SlotsField } from '@/components/polls/SlotsField';
import { useUsualPlan } from '@/components/rehearsals/useUsualPlan';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useCreatePoll } from '@/hooks/usePolls';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

function PollForm({ usual, onCreated }: { usual: RehearsalPlan; onCreated: (poll: Poll) => void }) {
  const band = useBand();
  const { timeZone } = band;
  const create = useCreatePoll(band.id);
  const inTwoDays = momentAt(addDays(dayIn(new Date(), timeZone), 2), '18:00', timeZone).toISOString();
  const form = useSchemaForm(
    newPollSchema,
    { title: usual.title, place: usual.place, slots: [], deadline: inTwoDays },
    (draft) => create(draft).then(onCreated),
  );
  const { field: slots } = useController({ control: form.control, name: 'slots' });
  const { field: deadline } = useController({ control: form.control, name: 'deadline' });
  const [deadlinePicked, setDeadlinePicked] = useState(false);
  const { errors } = form.formState;
  useLeaveGuard(form.unsaved);

  function changeSlots(next: TimeSlot[]) {
    slots.onChange(next);
    if (next[0] && !deadlinePicked) deadline.onChange(suggestPollDeadline(next[0], new Date(), timeZone));
  }

  function pickDeadline(moment: string) {
    setDeadlinePicked(true);
    deadline.onChange(moment);
  }

  // The form is longer than the screen, so its deadline and whatever stops it also show by the button.
  const slotProblem = errors.slots?.message ?? errors.slots?.find?.(Boolean)?.endsAt?.message;
  const footer = (
    <>
      <Notice
        message={form.problem ?? slotProblem ?? (errors.title ?? errors.place ?? errors.deadline)?.message}
      />
      {slots.value.length > 0 && (
        <Text variant="caption" color="muted" className="-my-1 text-center">
          Voting closes {formatMoment(deadline.value, timeZone)}
        </Text>
      )}
      <Button
        label={slots.value.length > 1 ? `Send poll with ${countOf(slots.value.length, 'slot')}` : 'Send poll'}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title="New poll" />} footer={footer}>
      <SectionHeading large title="When could you play?" caption="Set the hours, then tap the days." />
      <SlotsField slots={slots.value} usualHours={toWallSlot(usual, timeZone)} onChange={changeSlots} />
      <FormField control={form.control} name="title" label="Title" selectTextOnFocus />
      <FormField control={form.control} name="place" label="Place" icon="location-outline" />
      <DeadlineField value={deadline.value} onChange={pickDeadline} error={errors.deadline?.message} />
    </Screen>
  );
}

export function NewPollScreen({ navigation }: ScreenProps<'NewPoll'>) {
  function open({ id }: Poll) {
    const params = { screen: 'Poll', params: { pollId: id }, initial: false } as const;
    navigation.popTo('Home', { screen: 'Tabs', params: { screen: 'RehearseTab', params } });
  }

  return (
    <LoadedScreen query={useUsualPlan()}>
      {(usual) => <PollForm usual={usual} onCreated={open} />}
    </LoadedScreen>
  );
}
