import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, momentAt } from '../common/dates';
import { movePartEdge, partsForSongs, startPartAt } from './cutting';
import { sessionDateOf } from './sessions';

const whole = { id: 'whole', songId: 'harbor', startSec: 0, endSec: 600 };
const seconds = fc.double({ min: -50, max: 650, noNaN: true });

test('an evening and its small hours are one session, on any day in any zone', () => {
  fc.assert(
    fc.property(
      fc.nat(800),
      fc.constantFrom('America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'),
      (offset, zone) => {
        const [evening, morning] = [addDays('2026-01-01', offset), addDays('2026-01-01', offset + 1)];
        const moments = [
          momentAt(evening, '19:00', zone),
          momentAt(morning, '04:59', zone),
          momentAt(morning, '05:00', zone),
        ];
        expect(moments.map((moment) => sessionDateOf(moment, zone))).toEqual([evening, evening, morning]);
      },
    ),
  );
});

test('however its edges are dragged, a part stays inside the recording and a second long', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom('startSec', 'endSec'), seconds)), (drags) => {
      const part = drags.reduce((moved, [edge, toSec]) => movePartEdge(moved, edge, toSec, 600), whole);
      expect(part.startSec).toBeGreaterThanOrEqual(0);
      expect(part.endSec).toBeLessThanOrEqual(600);
      expect(part.endSec - part.startSec).toBeGreaterThan(0.999);
    }),
  );
});

test('cutting loses no moment and repeats none', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0, max: 600, noNaN: true })), (cuts) => {
      const parts = cuts.reduce(
        (cut, atSec, index) => startPartAt(cut, atSec, `${index}`, 600) ?? cut,
        [whole],
      );
      expect([...parts.map((part) => part.startSec), 600]).toEqual([0, ...parts.map((part) => part.endSec)]);
    }),
  );
});

test('a take lives on as the longest song heard in it', () => {
  const heard = [
    { startSec: 10, endSec: 40 },
    { startSec: 90, endSec: 400 },
  ];
  expect(partsForSongs(heard, [whole], () => 'new')).toEqual([
    { id: 'new', songId: null, ...heard[0] },
    { id: 'whole', songId: 'harbor', ...heard[1] },
  ]);
});
