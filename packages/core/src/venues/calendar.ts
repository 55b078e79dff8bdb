import { z } from 'zod';
import { addDays, calendarDay, type Day } from '../common/dates';
import { idSchema } from '../common/fields';
import { gigStatusSchema } from '../gigs/status';

/** A month of a year: "2027-02". */
export const calendarMonthSchema = z
  .string('Name a month, as in 2027-02')
  .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/);

export const calendarMonthOf = (day: Day) => day.slice(0, 7);

export function daysOfMonth(month: string): Day[] {
  const first = `${month}-01`;
  return Array.from({ length: calendarDay(first).daysInMonth() }, (_, index) => addDays(first, index));
}

/** A gig that takes up a night at a venue. */
export const calendarShowSchema = z.object({
  id: idSchema,
  day: z.string(),
  status: gigStatusSchema.exclude(['cancelled']),
  doorsAt: z.string().nullable(),
  bill: z.array(z.object({ name: z.string() })),
});
export type CalendarShow = z.infer<typeof calendarShowSchema>;

export const calendarNightSchema = z
  .object({
    day: z.string(),
    closed: z.boolean(),
    show: calendarShowSchema.nullable(),
    openMics: z.array(z.object({ id: idSchema, title: z.string(), startsAt: z.string() })),
    /** The pending requests that ask for this night. */
    requests: z.array(z.object({ id: idSchema, actName: z.string() })),
  })
  .meta({ id: 'CalendarNight' });
export type CalendarNight = z.infer<typeof calendarNightSchema>;

export type NightState = 'open' | 'closed' | 'held' | 'booked';

export function stateOfNight({ show, openMics, closed }: CalendarNight): NightState {
  if (show?.status === 'hold') return 'held';
  if (show || openMics.length) return 'booked';
  return closed ? 'closed' : 'open';
}

export const nightClosingSchema = z.object({ closed: z.boolean('Say whether the night is closed') });
export type NightClosing = z.infer<typeof nightClosingSchema>;
