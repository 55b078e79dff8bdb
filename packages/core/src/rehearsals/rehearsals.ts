import { z } from 'zod';
import { optionalLine, requiredLine } from '../common/fields';
import { pageQuerySchema } from '../common/paging';
import { timeSlotSchema } from './time-slots';

export const rehearsalTitleSchema = requiredLine(120, 'Enter a title');
export const rehearsalPlaceSchema = optionalLine(120).default('');

export const rehearsalPlanSchema = timeSlotSchema.safeExtend({
  title: rehearsalTitleSchema.default('Rehearsal'),
  place: rehearsalPlaceSchema,
});
export type RehearsalPlan = z.infer<typeof rehearsalPlanSchema>;

export const rehearsalSchema = z
  .object({
    id: z.string(),
    bandId: z.string(),
    title: z.string(),
    place: z.string(),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    cancelledAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Rehearsal' });
export type Rehearsal = z.infer<typeof rehearsalSchema>;

/** Upcoming rehearsals and polls come soonest first, past ones latest first. */
export const scheduleQuerySchema = pageQuerySchema.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;
