import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween, isTimeZone, momentAt, wallClock } from './dates';

const zones = fc.constantFrom(
  'America/New_York',
  'Europe/Berlin',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
const days = fc.integer({ min: 0, max: 3000 }).map((offset) => addDays('2024-01-01', offset));

test('an evening time reads back the same in its zone', () => {
  fc.assert(
    fc.property(days, zones, (day, zone) => {
      expect(wallClock(momentAt(day, '19:30', zone), zone)).toEqual({ day, time: '19:30' });
    }),
  );
});

test('a skipped hour moves forward and a repeated one takes its first pass', () => {
  expect(momentAt('2027-03-14', '02:30', 'America/New_York').toISOString()).toBe('2027-03-14T07:30:00.000Z');
  expect(momentAt('2027-11-07', '01:30', 'America/New_York').toISOString()).toBe('2027-11-07T05:30:00.000Z');
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -800, max: 800 }), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
    }),
  );
});

test('only named zones are zones', () => {
  expect(['Europe/Oslo', 'UTC', '+02:00', 'Mars/Olympus'].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
