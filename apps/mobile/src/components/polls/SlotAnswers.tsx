import { dayIn, hasPassed, isManagerOf, type Poll, type PollSlot } from '@roomtone/core';
import { View } from 'react-native';
import { Button, Icon, Notice, Text, TONES } from '@/components/common';
import { whoIsAway } from '@/components/rehearsals/wording';
import { useConfirmSlot } from '@/hooks/usePolls';
import { useBand } from '@/hooks/useWorkspaces';
import { showToast } from '@/stores/toastStore';
import { ALL_ANSWERS, answerOf, ANSWERS } from './answers';

interface SlotAnswersProps {
  poll: Poll;
  slot: PollSlot;
  onDone: () => void;
}

function Confirmation({ poll, slot, onDone }: SlotAnswersProps) {
  const band = useBand();
  const confirmSlot = useConfirmSlot(poll);

  async function confirm() {
    await confirmSlot(slot.id);
    onDone();
    showToast('Confirmed. It’s on everyone’s schedule.');
  }

  if (hasPassed(slot.endsAt, new Date())) return <Notice tone="primary" message="This slot has passed." />;
  if (!isManagerOf(band)) return <Notice tone="primary" message="An admin confirms the slot." />;
  return (
    <>
      <Notice
        tone="waiting"
        icon="airplane-outline"
        message={whoIsAway(poll.members, dayIn(slot.startsAt, band.timeZone))}
      />
      <Text variant="caption" color="muted">
        Confirming ends the poll and e-mails the band a calendar file.
      </Text>
      <Button label="Confirm slot" onPress={confirm} />
    </>
  );
}

/** Who said what about one slot, by name. */
export function SlotAnswers(props: SlotAnswersProps) {
  const { poll, slot } = props;
  const day = dayIn(slot.startsAt, useBand().timeZone);
  const groups = ALL_ANSWERS.map((answer) => ({
    ...ANSWERS[answer],
    members: poll.members.filter((member) => answerOf(member, slot, day) === answer),
  })).filter(({ members }) => members.length);

  return (
    <>
      {groups.map(({ label, icon, tone, members }) => (
        <View key={label} className="flex-row gap-3">
          <View className={`h-10 w-10 items-center justify-center rounded-button ${TONES[tone].ground}`}>
            <Icon name={icon} size={20} color={TONES[tone].color} />
          </View>
          <View className="flex-1">
            <Text variant="strong">{label}</Text>
            <Text variant="caption" color="muted">
              {members.map(({ displayName }) => displayName).join(', ')}
            </Text>
          </View>
        </View>
      ))}
      {poll.status !== 'confirmed' && <Confirmation {...props} />}
    </>
  );
}
