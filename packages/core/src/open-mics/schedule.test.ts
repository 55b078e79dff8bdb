import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, momentAt, wallClock } from '../common/dates';
import { signupStateOf, timesNextWeek } from './schedule';

const NIGHT = {
  startsAt: '2027-03-08T19:00:00Z',
  lockAt: '2027-03-08T18:00:00Z',
  slotCount: 6,
  slotMinutes: 10,
};

test.each([
  ['17:59', 5, null, 'open'],
  ['17:59', 6, null, 'full'],
  ['17:59', 0, true, 'closed'],
  ['18:00', 6, null, 'closed'],
  ['19:59', 0, false, 'open'],
  ['20:00', 0, false, 'closed'],
])('at %s with %i taken and the host’s lock %s, the list is %s', (time, taken, lockedByHost, state) => {
  expect(signupStateOf({ ...NIGHT, taken, lockedByHost }, new Date(`2027-03-08T${time}Z`))).toBe(state);
});

test('next week keeps the time on the venue’s clock, also when the clocks change', () => {
  const zones = fc.constantFrom('America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe');
  fc.assert(
    fc.property(fc.nat(365), zones, (days, zone) => {
      const day = addDays('2027-01-01', days);
      const [startsAt, lockAt] = ['19:30', '18:00'].map((time) => momentAt(day, time, zone).toISOString());
      const next = timesNextWeek({ startsAt, lockAt }, zone, new Date(startsAt));
      expect(wallClock(next.startsAt, zone)).toEqual({ day: addDays(day, 7), time: '19:30' });
      expect(wallClock(next.lockAt, zone)).toEqual({ day: addDays(day, 7), time: '18:00' });
    }),
  );
});

test('an old night is copied into the first week still to come', () => {
  expect(timesNextWeek(NIGHT, 'UTC', new Date('2027-04-01')).startsAt).toBe('2027-04-05T19:00:00.000Z');
});
