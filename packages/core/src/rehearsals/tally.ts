import type { Moment } from '../common/dates';
import type { Ballot, Poll, PollSlot, Vote } from './polls';
import { hasPassed } from './time-slots';

export function tallyVotes({ votes }: PollSlot): Record<Vote, number> {
  const tally = { yes: 0, maybe: 0, no: 0 };
  for (const vote of Object.values(votes)) tally[vote]++;
  return tally;
}

/** The coming slot that most can make. Ties go to more Yes, then to fewer No, then to the earlier slot. */
export function bestPollSlot(slots: PollSlot[], now: Moment): PollSlot | undefined {
  return slots
    .map((slot) => ({ slot, ...tallyVotes(slot) }))
    .filter(({ slot, yes, maybe }) => yes + maybe > 0 && !hasPassed(slot.endsAt, now))
    .sort(
      (a, b) =>
        b.yes + b.maybe - (a.yes + a.maybe) ||
        b.yes - a.yes ||
        a.no - b.no ||
        Date.parse(a.slot.startsAt) - Date.parse(b.slot.startsAt),
    )[0]?.slot;
}

/** The poll as it will be once a member's ballot is counted. */
export function withBallot(poll: Poll, memberId: string, { votes }: Ballot): Poll {
  const counted = (slot: PollSlot) => {
    const vote = votes.find(({ slotId }) => slotId === slot.id);
    return vote ? { ...slot, votes: { ...slot.votes, [memberId]: vote.value } } : slot;
  };
  return { ...poll, voterIds: [...new Set([...poll.voterIds, memberId])], slots: poll.slots.map(counted) };
}
