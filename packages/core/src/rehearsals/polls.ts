import { z } from 'zod';
import { addDays, addSeconds, dayIn, momentAt, type Moment } from '../common/dates';
import { idSchema, momentSchema } from '../common/fields';
import { memberAvailabilitySchema } from './availability';
import { rehearsalPlaceSchema, rehearsalTitleSchema } from './rehearsals';
import { hasPassed, timeSlotSchema, type TimeSlot } from './time-slots';

export const MAX_POLL_SLOTS = 20;
export const TOO_MANY_POLL_SLOTS = `A poll holds at most ${MAX_POLL_SLOTS} slots`;

const allDiffer = (slots: TimeSlot[]) =>
  new Set(slots.map((slot) => `${Date.parse(slot.startsAt)} ${Date.parse(slot.endsAt)}`)).size ===
  slots.length;

export const newPollSchema = z
  .object({
    title: rehearsalTitleSchema,
    place: rehearsalPlaceSchema,
    slots: z
      .array(timeSlotSchema)
      .min(2, 'Pick at least 2 slots')
      .max(MAX_POLL_SLOTS, TOO_MANY_POLL_SLOTS)
      .refine(allDiffer, 'Two of the slots are the same'),
    deadline: momentSchema,
  })
  .refine(
    ({ slots, deadline }) => !slots.length || slots.some((slot) => hasPassed(deadline, slot.startsAt)),
    {
      path: ['deadline'],
      error: 'Voting must close before the last slot starts',
    },
  );
export type NewPoll = z.infer<typeof newPollSchema>;

/** 6 pm on the eve of the first slot, or that slot's start if the band would have under a day to answer. */
export function suggestPollDeadline(firstSlot: TimeSlot, now: Moment, timeZone: string): string {
  const eve = momentAt(addDays(dayIn(firstSlot.startsAt, timeZone), -1), '18:00', timeZone);
  return hasPassed(eve, addSeconds(now, 24 * 3600)) ? firstSlot.startsAt : eve.toISOString();
}

export const voteSchema = z.enum(['yes', 'maybe', 'no']);
export type Vote = z.infer<typeof voteSchema>;

/** Slots that it leaves out keep their votes. */
export const ballotSchema = z.object({
  votes: z
    .array(z.object({ slotId: idSchema, value: voteSchema }))
    .min(1, 'Vote on at least one slot')
    .max(MAX_POLL_SLOTS, TOO_MANY_POLL_SLOTS)
    .refine(
      (votes) => new Set(votes.map(({ slotId }) => slotId)).size === votes.length,
      'Vote once for each slot',
    ),
});
export type Ballot = z.infer<typeof ballotSchema>;

export const slotChoiceSchema = z.object({ slotId: idSchema });
export type SlotChoice = z.infer<typeof slotChoiceSchema>;

export const pollSummarySchema = z
  .object({
    id: z.string(),
    bandId: z.string(),
    title: z.string(),
    place: z.string(),
    deadline: z.iso.datetime(),
    status: z.enum(['open', 'closed', 'confirmed']),
    createdBy: z.string().nullable(),
    slotCount: z.number(),
    memberCount: z.number(),
    /** Who has voted on at least one slot. */
    voterIds: z.array(z.string()),
    /** This and the two below are null until a slot is confirmed. */
    confirmedSlotId: z.string().nullable(),
    confirmedStartsAt: z.iso.datetime().nullable(),
    rehearsalId: z.string().nullable(),
  })
  .meta({ id: 'PollSummary' });
export type PollSummary = z.infer<typeof pollSummarySchema>;

const pollSlotSchema = z.object({
  id: z.string(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  /** By member id. */
  votes: z.record(z.string(), voteSchema),
});
export type PollSlot = z.infer<typeof pollSlotSchema>;

export const pollSchema = pollSummarySchema
  .extend({ slots: z.array(pollSlotSchema), members: z.array(memberAvailabilitySchema) })
  .meta({ id: 'Poll' });
export type Poll = z.infer<typeof pollSchema>;

/** An open poll that the caller has not voted in. */
export const waitingPollSchema = z.object({ id: z.string(), bandId: z.string() });
export type WaitingPoll = z.infer<typeof waitingPollSchema>;
