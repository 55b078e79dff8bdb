import { z } from 'zod';
import { addDays, dayIn, daysBetween, weekdayOf, type Day, type Moment } from '../common/dates';
import { countOf, formatDay } from '../common/format';

export const MOST_LEAD_DAYS = 730;

const leadDays = z.int(`Enter a whole number from 0 to ${MOST_LEAD_DAYS}`).min(0).max(MOST_LEAD_DAYS);

export const dateRulesSchema = z.object({
  minLeadDays: leadDays,
  maxLeadDays: leadDays,
  targetPerWeek: z.int('Pick from 1 to 7 nights').min(1).max(7),
  /** Sunday is 0. */
  closedWeekdays: z
    .array(z.int('Not a day of the week').min(0).max(6))
    .overwrite((weekdays) => [...new Set(weekdays)].sort()),
});
export type DateRules = z.infer<typeof dateRulesSchema>;

export const dateRulesInputSchema = dateRulesSchema.refine(
  (rules) => rules.maxLeadDays >= rules.minLeadDays,
  {
    path: ['maxLeadDays'],
    error: 'This cannot be less than the shortest notice',
  },
);

/** All that decides whether an act may ask for a date. */
export const bookingRulesSchema = dateRulesSchema.extend({
  timeZone: z.string(),
  /** Whether single dates are closed, whatever their weekday says. */
  closedByDay: z.record(z.string(), z.boolean()),
});
export type BookingRules = z.infer<typeof bookingRulesSchema>;

export const isClosedOn = (day: Day, rules: Pick<BookingRules, 'closedByDay' | 'closedWeekdays'>) =>
  rules.closedByDay[day] ?? rules.closedWeekdays.includes(weekdayOf(day));

/** Why a date cannot be asked for, or undefined if it can. Days count from today at the venue. */
export function whyNotBookable(day: Day, rules: BookingRules, now: Moment): string | undefined {
  const lead = daysBetween(dayIn(now, rules.timeZone), day);
  const date = formatDay(day, 'brief');
  if (lead < 0) return `${date} has passed`;
  if (lead < rules.minLeadDays)
    return `${date} is too soon: ask at least ${countOf(rules.minLeadDays, 'day')} ahead`;
  if (lead > rules.maxLeadDays)
    return `${date} is too far off: ask at most ${countOf(rules.maxLeadDays, 'day')} ahead`;
  return isClosedOn(day, rules) ? `The venue is closed on ${date}` : undefined;
}

/** The first and last date that the lead days allow. */
export function bookingWindow(
  rules: Pick<BookingRules, 'minLeadDays' | 'maxLeadDays' | 'timeZone'>,
  now: Moment,
): { first: Day; last: Day } {
  const today = dayIn(now, rules.timeZone);
  return { first: addDays(today, rules.minLeadDays), last: addDays(today, rules.maxLeadDays) };
}

export const NIGHT_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** "14 to 180 days ahead" */
export const formatLeadDays = ({ minLeadDays, maxLeadDays }: DateRules) =>
  `${minLeadDays} to ${countOf(maxLeadDays, 'day')} ahead`;

/** "Closed Sun, Mon" */
export const formatClosedNights = ({ closedWeekdays }: DateRules) =>
  closedWeekdays.length
    ? `Closed ${closedWeekdays.map((weekday) => NIGHT_NAMES[weekday]).join(', ')}`
    : 'Open every night';
