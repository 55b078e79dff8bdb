import { z } from 'zod';
import { addDays, wallClock, type Day, type Moment } from '../common/dates';
import { daySchema, idSchema } from '../common/fields';
import { pageQuerySchema } from '../common/paging';
import { takeSchema } from './take';

/** The band's day ends at 05:00, so that one night is one session. */
export function sessionDateOf(moment: Moment, timeZone: string): Day {
  const { day, time } = wallClock(moment, timeZone);
  return time < '05:00' ? addDays(day, -1) : day;
}

/** One date's takes, in recorded order. */
export const takeSessionSchema = z
  .object({ date: z.iso.date(), place: z.string().nullable(), takes: z.array(takeSchema) })
  .meta({ id: 'TakeSession' });
export type TakeSession = z.infer<typeof takeSessionSchema>;

/** `limit` counts takes, but a page always ends with a whole session. */
export const sessionQuerySchema = pageQuerySchema.extend({
  songId: idSchema.optional(),
  starred: z.stringbool().optional(),
  date: daySchema.optional(),
});
export type SessionQuery = z.infer<typeof sessionQuerySchema>;
