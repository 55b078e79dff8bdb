import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addSeconds, momentAt } from '../common/dates';
import { gigStatusChoices, settledGigStatus } from './status';

const anyNight = fc.record({
  date: fc.nat(1500).map((days) => addDays('2026-01-01', days)),
  timeZone: fc.constantFrom(
    'America/New_York',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kathmandu',
    'Europe/London',
  ),
});

test('a confirmed gig is played from 06:00 next day on its own clock, and no other is', () => {
  fc.assert(
    fc.property(anyNight, (night) => {
      const morning = momentAt(addDays(night.date, 1), '06:00', night.timeZone);
      const at = (status, seconds) => settledGigStatus({ ...night, status }, addSeconds(morning, seconds));
      expect([at('confirmed', -1), at('confirmed', 0)]).toEqual(['confirmed', 'played']);
      expect([at('hold', 0), at('cancelled', 0)]).toEqual(['hold', 'cancelled']);
    }),
  );
});

test.each([
  ['confirmed', '2027-02-11T12:00Z', ['hold', 'cancelled']],
  ['confirmed', '2027-02-12T23:00Z', ['played', 'hold', 'cancelled']],
  ['played', '2027-02-12T23:00Z', ['confirmed', 'hold', 'cancelled']],
  ['played', '2027-02-13T06:00Z', ['cancelled']],
  ['cancelled', '2027-02-13T06:00Z', ['played']],
])('a %s gig of Feb 12 can at %s be made %j', (status, now, choices) => {
  expect(gigStatusChoices({ date: '2027-02-12', timeZone: 'UTC', status }, now)).toEqual(choices);
});
