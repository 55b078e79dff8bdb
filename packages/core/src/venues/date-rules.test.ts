import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, weekdayOf } from '../common/dates';
import { bookingWindow, dateRulesInputSchema, whyNotBookable } from './date-rules';
import { weeklyTargetWarnings } from './weekly-target';

const RULES = {
  minLeadDays: 14,
  maxLeadDays: 90,
  targetPerWeek: 3,
  closedWeekdays: [1],
  closedByDay: {},
  timeZone: 'America/New_York',
};

test('a date can be asked for exactly when it is inside the window and not closed', () => {
  const anyRules = fc.record({
    minLeadDays: fc.integer({ min: 0, max: 20 }),
    maxLeadDays: fc.integer({ min: 20, max: 40 }),
    closedWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    timeZone: fc.constantFrom('Pacific/Kiritimati', 'Europe/Berlin', 'Pacific/Pago_Pago'),
  });
  const moments = fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(anyRules, moments, fc.integer({ min: -3, max: 45 }), (some, now, offset) => {
      const rules = { ...RULES, ...some };
      const day = addDays(now.toISOString().slice(0, 10), offset);
      const { first, last } = bookingWindow(rules, now);
      const open = day >= first && day <= last && !rules.closedWeekdays.includes(weekdayOf(day));
      expect(whyNotBookable(day, rules, now) === undefined).toBe(open);
    }),
  );
});

test.each([
  ['2027-01-30', 'Jan 30 has passed'],
  ['2027-02-13', 'Feb 13 is too soon: ask at least 14 days ahead'],
  ['2027-02-14', undefined],
  ['2027-02-15', 'The venue is closed on Feb 15'],
  ['2027-02-22', undefined],
  ['2027-02-23', 'The venue is closed on Feb 23'],
  ['2027-05-01', undefined],
  ['2027-05-02', 'May 2 is too far off: ask at most 90 days ahead'],
])('late on January 31 in New York, %s gives: %s', (day, reason) => {
  const rules = { ...RULES, closedByDay: { '2027-02-22': false, '2027-02-23': true } };
  expect(whyNotBookable(day, rules, '2027-02-01T04:59:00Z')).toBe(reason);
});

test('the longest notice is never shorter than the shortest', () => {
  expect(dateRulesInputSchema.safeParse({ ...RULES, maxLeadDays: 13 }).error?.issues).toMatchObject([
    { path: ['maxLeadDays'] },
  ]);
});

test('the weekly target counts nights from Sunday to Saturday, and a shared night once', () => {
  const booked = ['2027-02-13', '2027-02-19', '2027-02-20', '2027-02-20'];
  expect(weeklyTargetWarnings(2, booked, ['2027-02-20', '2027-02-21'])).toEqual([]);
  expect(weeklyTargetWarnings(2, booked, ['2027-02-14', '2027-02-21'])).toEqual([
    'That makes 3 nights in the week of Feb 14; your target is 2.',
  ]);
});
