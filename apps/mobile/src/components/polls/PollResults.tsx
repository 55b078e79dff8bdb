import { useNavigation } from '@react-navigation/native';
import {
  bestPollSlot,
  dayIn,
  formatDay,
  formatTimeSlot,
  isManagerOf,
  joinDetails,
  type Poll,
} from '@roomtone/core';
import { Button, Notice, Sheet, Text } from '@/components/common';
import { foreignZone } from '@/components/rehearsals/wording';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';
import { PollGrid } from './PollGrid';
import { SlotAnswers } from './SlotAnswers';

export function PollResults({ poll }: { poll: Poll }) {
  const navigation = useNavigation();
  const band = useBand();
  const sheet = useSheet<string>();
  const { slots, members, voterIds, rehearsalId } = poll;
  const opened = slots.find(({ id }) => id === sheet.subject);
  const leader = slots.find(({ id }) => id === poll.confirmedSlotId) ?? bestPollSlot(slots, new Date());
  const silent = members.filter(({ id }) => !voterIds.includes(id)).map(({ displayName }) => displayName);

  return (
    <>
      {rehearsalId ? (
        <Button
          icon="calendar-outline"
          label="See the rehearsal"
          onPress={() => navigation.navigate('Rehearsal', { rehearsalId })}
        />
      ) : (
        leader &&
        isManagerOf(band) && (
          <Button
            icon="star"
            label={`Confirm ${formatDay(dayIn(leader.startsAt, band.timeZone))}`}
            onPress={() => sheet.show(leader.id)}
          />
        )
      )}
      {silent.length > 0 && (
        <Notice tone="waiting" icon="hourglass-outline" message={`No answer from ${silent.join(', ')}`} />
      )}
      <PollGrid poll={poll} leader={leader} onSlotPress={sheet.show} />
      {isManagerOf(band) && !rehearsalId && (
        <Text variant="caption" color="muted" className="text-center">
          You can confirm any slot: tap it.
        </Text>
      )}
      {opened && (
        <Sheet
          {...sheet.props}
          title={formatTimeSlot(opened, band.timeZone)}
          caption={joinDetails(poll.place, foreignZone(band))}
        >
          <SlotAnswers poll={poll} slot={opened} onDone={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
