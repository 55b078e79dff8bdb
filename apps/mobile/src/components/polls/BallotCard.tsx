import { formatTimeSlot, type Ballot, type Poll, type Vote } from '@roomtone/core';
import { View } from 'react-native';
import { Icon, RowCard, Text, TONES, Touchable } from '@/components/common';
import { useMe } from '@/hooks/useSession';
import { useBand } from '@/hooks/useWorkspaces';
import { ANSWERS, VOTES } from './answers';
import { SlotHeading } from './SlotHeading';

const OUTLINES: Record<Vote, string> = { yes: 'border-good', maybe: 'border-waiting', no: 'border-bad' };

function VoteButton({ vote, chosen, onPress }: { vote: Vote; chosen: boolean; onPress: () => void }) {
  const { label, icon, tone } = ANSWERS[vote];
  const { ground, color } = TONES[tone];
  const look = chosen ? `${OUTLINES[vote]} ${ground}` : 'border-hairline';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 flex-row items-center justify-center gap-1 rounded-button border ${look}`}
      style={{ flex: vote === 'maybe' ? 5 : 3 }}
    >
      {chosen && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={chosen ? color : 'muted'} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The person's own answer to each slot. A tap saves it. */
export function BallotCard({ poll, onVote }: { poll: Poll; onVote: (ballot: Ballot) => void }) {
  const me = useMe();
  const { timeZone } = useBand();
  return (
    <RowCard>
      {poll.slots.map((slot) => (
        <View key={slot.id} className="gap-2 py-3.5">
          <SlotHeading slot={slot} members={poll.members} />
          <View role="radiogroup" aria-label={formatTimeSlot(slot, timeZone)} className="flex-row gap-1.5">
            {VOTES.map((value) => (
              <VoteButton
                key={value}
                vote={value}
                chosen={slot.votes[me.id] === value}
                onPress={() => onVote({ votes: [{ slotId: slot.id, value }] })}
              />
            ))}
          </View>
        </View>
      ))}
    </RowCard>
  );
}
