import {
  dayIn,
  formatTimeSlot,
  initialsOf,
  type MemberAvailability,
  type Poll,
  type PollSlot,
} from '@roomtone/core';
import { View } from 'react-native';
import { Card, Icon, Pill, Text, TONES, Touchable } from '@/components/common';
import { firstName } from '@/components/rehearsals/wording';
import { useBand } from '@/hooks/useWorkspaces';
import { ALL_ANSWERS, answerOf, ANSWERS, tallyInWords } from './answers';
import { SlotHeading } from './SlotHeading';

const MOST_COLUMNS = 8;
const MOST_COLUMNS_WITH_NAMES = 5;

/** Each cell names its member, so that the twentieth row reads without a header in sight. */
function Cells({ slot, members }: { slot: PollSlot; members: MemberAvailability[] }) {
  const day = dayIn(slot.startsAt, useBand().timeZone);
  const columns = Math.ceil(members.length / Math.ceil(members.length / MOST_COLUMNS));
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {members.map((member) => {
        const { icon, tone } = ANSWERS[answerOf(member, slot, day)];
        const { ground, color } = TONES[tone];
        return (
          <View key={member.id} className="p-0.5" style={{ width: `${99.9 / columns}%` }}>
            <View className={`items-center rounded-lg pb-1 pt-1.5 ${ground}`}>
              <Icon name={icon} size={16} color={color} />
              <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {columns > MOST_COLUMNS_WITH_NAMES ? initialsOf(member.displayName) : firstName(member)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const Legend = () => (
  <View className="flex-row flex-wrap justify-center gap-x-3 px-2 pb-1 pt-2.5">
    {ALL_ANSWERS.map((answer) => ANSWERS[answer]).map(({ label, icon, tone }) => (
      <View key={label} className="flex-row items-center gap-1">
        <Icon name={icon} size={13} color={TONES[tone].color} />
        <Text variant="tiny" color="muted">
          {label}
        </Text>
      </View>
    ))}
  </View>
);

interface PollGridProps {
  poll: Poll;
  /** The confirmed slot or, until there is one, the best. */
  leader: PollSlot | undefined;
  onSlotPress: (slotId: string) => void;
}

export function PollGrid({ poll: { slots, members, status }, leader, onSlotPress }: PollGridProps) {
  const { timeZone } = useBand();
  const mark = status === 'confirmed' ? 'Chosen' : 'Best';
  return (
    <Card className="p-1.5">
      <Legend />
      {slots.map((slot) => {
        const leads = slot.id === leader?.id;
        return (
          <Touchable
            key={slot.id}
            aria-label={`${formatTimeSlot(slot, timeZone)}: ${tallyInWords(slot)}${leads ? `. ${mark}` : ''}`}
            onPress={() => onSlotPress(slot.id)}
            className={`gap-2 rounded-button border-2 p-2 ${leads ? 'my-1 border-primary' : 'border-transparent'}`}
          >
            <SlotHeading slot={slot} members={members}>
              {leads && <Pill icon="star" label={mark} />}
            </SlotHeading>
            <Cells slot={slot} members={members} />
          </Touchable>
        );
      })}
    </Card>
  );
}
