import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../common/dates';
import { changeDaysAway, stretchesOfDays } from './availability';
import { newPollSchema, suggestPollDeadline } from './polls';
import { bestPollSlot, tallyVotes } from './tally';
import { formatTimeSlot, fromWallSlot, hasPassed, timeSlotSchema, toWallSlot } from './time-slots';

const NOW = '2027-01-01T12:00:00Z';
const zones = fc.constantFrom('America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe', 'Pacific/Auckland');
const daysWithin = (max) => fc.integer({ min: 0, max }).map((offset) => addDays('2027-01-02', offset));
const evening = (day, zone = 'UTC') => fromWallSlot({ day, from: '19:00', to: '22:00' }, zone);
const slotsVoted = (...rows) =>
  rows.map((votes, index) => ({ id: index, ...evening(addDays('2027-02-01', index)), votes: { ...votes } }));

test('a slot reads back as it was picked, past midnight and over clock changes', () => {
  const picks = fc.record({
    day: daysWithin(730),
    from: fc.constantFrom('14:15', '19:00', '21:30'),
    to: fc.constantFrom('22:00', '00:00', '01:00', '04:00'),
  });
  fc.assert(
    fc.property(picks, zones, (pick, zone) => {
      expect(toWallSlot(timeSlotSchema.parse(fromWallSlot(pick, zone)), zone)).toEqual(pick);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['19:00', '22:00', 'Fri, Feb 12, 7 – 10 pm'],
  ['11:30', '14:00', 'Fri, Feb 12, 11:30 am – 2 pm'],
  ['22:00', '00:30', 'Fri, Feb 12, 10 pm – 12:30 am'],
])('%s to %s reads "%s"', (from, to, words) => {
  expect(formatTimeSlot(fromWallSlot({ day: '2027-02-12', from, to }, 'Asia/Tokyo'), 'Asia/Tokyo')).toBe(
    words,
  );
});

test('no slot suits more people than the best, whatever their order', () => {
  const votes = fc.array(fc.constantFrom('yes', 'maybe', 'no'), { maxLength: 8 });
  const able = (slot) => (slot ? tallyVotes(slot).yes + tallyVotes(slot).maybe : 0);
  fc.assert(
    fc.property(fc.array(votes, { minLength: 2, maxLength: 20 }), (rows) => {
      const slots = slotsVoted(...rows);
      expect(able(bestPollSlot(slots, NOW))).toBe(Math.max(...slots.map(able)));
      expect(bestPollSlot(slots.toReversed(), NOW)).toBe(bestPollSlot(slots, NOW));
    }),
  );
});

test('ties go to more Yes, then fewer No, then the earlier slot, and never to one that has passed', () => {
  const best = (slots, now = NOW) => bestPollSlot(slots, now)?.id;
  expect(best(slotsVoted(['maybe', 'yes'], ['yes', 'yes']))).toBe(1);
  expect(best(slotsVoted(['yes', 'no'], ['yes']))).toBe(1);
  expect(best(slotsVoted(['yes'], ['yes']))).toBe(0);
  expect(best(slotsVoted(['yes', 'yes'], ['maybe']), '2027-02-02T00:00:00Z')).toBe(1);
  expect(best(slotsVoted(['no'], []))).toBeUndefined();
});

test('the suggested deadline is always one that a poll accepts', () => {
  fc.assert(
    fc.property(daysWithin(5), zones, (day, zone) => {
      const slots = [evening(day, zone), evening(addDays(day, 1), zone)];
      const deadline = suggestPollDeadline(slots[0], NOW, zone);
      expect(hasPassed(deadline, NOW)).toBe(false);
      expect(newPollSchema.safeParse({ title: 'Rehearsal', slots, deadline }).error).toBeUndefined();
    }),
  );
});

test('days away and their stretches hold the same days', () => {
  const changes = fc
    .tuple(daysWithin(40), fc.nat(9), fc.boolean())
    .map(([from, more, away]) => ({ from, to: addDays(from, more), away }));
  fc.assert(
    fc.property(fc.array(changes), (all) => {
      const days = all.reduce(changeDaysAway, []);
      const stretches = stretchesOfDays(days);
      expect(stretches.flatMap((stretch) => changeDaysAway([], { ...stretch, away: true }))).toEqual(days);
      for (const { to } of stretches) expect(days).not.toContain(addDays(to, 1));
    }),
  );
});
