import { tallyVotes, type Day, type MemberAvailability, type PollSlot, type Vote } from '@roomtone/core';
import type { IconName, Tone } from '@/components/common';

/** A member's vote on a slot or, until there is one, what else is known. */
export type Answer = Vote | 'away' | 'none';

export const VOTES: Vote[] = ['yes', 'maybe', 'no'];

export const ANSWERS: Record<Answer, { label: string; icon: IconName; tone: Tone }> = {
  yes: { label: 'Yes', icon: 'checkmark-circle', tone: 'good' },
  maybe: { label: 'If needed', icon: 'contrast', tone: 'waiting' },
  no: { label: 'No', icon: 'close-circle', tone: 'bad' },
  away: { label: 'Away', icon: 'airplane', tone: 'neutral' },
  none: { label: 'No answer', icon: 'ellipse-outline', tone: 'neutral' },
};

export const ALL_ANSWERS = Object.keys(ANSWERS) as Answer[];

export const answerOf = (member: MemberAvailability, slot: PollSlot, day: Day): Answer =>
  slot.votes[member.id] ?? (member.daysAway.includes(day) ? 'away' : 'none');

/** "3 yes, 1 if needed" */
export function tallyInWords(slot: PollSlot): string {
  const tally = tallyVotes(slot);
  const counts = VOTES.filter((vote) => tally[vote]).map(
    (vote) => `${tally[vote]} ${ANSWERS[vote].label.toLowerCase()}`,
  );
  return counts.join(', ') || 'No votes';
}
