import { z } from 'zod';
import { addDays, daysBetween, type Day } from '../common/dates';
import { daySchema } from '../common/fields';

export const DAYS_AWAY_HORIZON = 730;

export const memberAvailabilitySchema = z
  .object({ id: z.string(), displayName: z.string(), daysAway: z.array(z.iso.date()) })
  .meta({ id: 'MemberAvailability' });
export type MemberAvailability = z.infer<typeof memberAvailabilitySchema>;

/** Marks or clears the days from one to another, both included. */
export const daysAwayChangeSchema = z
  .object({ from: daySchema, to: daySchema, away: z.boolean() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot come before the first' })
  .refine(({ from, to }) => daysBetween(from, to) <= DAYS_AWAY_HORIZON, {
    path: ['to'],
    error: 'Mark at most two years at once',
  });
export type DaysAwayChange = z.infer<typeof daysAwayChangeSchema>;

export const membersAwayOn = (members: MemberAvailability[], day: Day) =>
  members.filter(({ daysAway }) => daysAway.includes(day));

export function changeDaysAway(days: Day[], { from, to, away }: DaysAwayChange): Day[] {
  const others = days.filter((day) => day < from || day > to);
  const marked = Array.from({ length: away ? daysBetween(from, to) + 1 : 0 }, (_, index) =>
    addDays(from, index),
  );
  return [...others, ...marked].sort();
}

/** Sorted days as unbroken stretches. */
export function stretchesOfDays(days: Day[]): { from: Day; to: Day }[] {
  const stretches: { from: Day; to: Day }[] = [];
  for (const day of days) {
    const last = stretches.at(-1);
    if (last && addDays(last.to, 1) === day) last.to = day;
    else stretches.push({ from: day, to: day });
  }
  return stretches;
}
