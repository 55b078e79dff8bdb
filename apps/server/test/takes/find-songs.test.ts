import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dbToLevel } from '../../src/takes/audio/levels';
import { findSongs } from '../../src/takes/splits/find-songs';

const shaped = (seconds, db, pattern) =>
  Array.from({ length: seconds * 10 }, (_, at) => db + pattern[at % pattern.length]);
const playing = (seconds, db) => shaped(seconds, db, [3, 0, -2, -3, -4]);
const talk = (seconds, db) => shaped(seconds, db, [4, 1, -6, 3, -2, -15, 2, 0, -9, -20, -20]);
const songsIn = (...stretches) => findSongs(Uint8Array.from(stretches.flat(), dbToLevel));
const near = (startSec, endSec) => ({
  startSec: expect.closeTo(startSec, -0.9),
  endSec: expect.closeTo(endSec, -0.9),
});

test('every song of an evening is found, however loud the room and whatever its stops', () => {
  const between = (min, max) => fc.integer({ min, max });
  const song = fc.record({
    gap: between(12, 200),
    half: between(20, 150),
    stop: between(0, 7),
    louder: between(-2, 2),
  });
  fc.assert(
    fc.property(
      between(-45, -8),
      between(15, 25),
      fc.array(song, { minLength: 1, maxLength: 6 }),
      (band, talkBelow, songs) => {
        const [evening, expected] = [[], []];
        for (const { gap, half, stop, louder } of songs) {
          const startSec = evening.length / 10 + gap;
          evening.push(
            ...talk(gap, band - talkBelow),
            ...playing(half, band + louder),
            ...playing(stop, band - 40),
            ...playing(half, band + louder),
          );
          expected.push(near(startSec, evening.length / 10));
        }
        expect(songsIn(evening)).toEqual(expected);
      },
    ),
    { seed: 440, numRuns: 40 },
  );
});

test('a soft opening belongs to its song, and a burst of tuning is no song', () => {
  expect(songsIn(talk(30, -38), playing(6, -24), talk(30, -38), playing(15, -33), playing(90, -20))).toEqual([
    near(66, 171),
  ]);
});

test('silence and a moment of sound hold no songs', () => {
  expect([songsIn(playing(60, -95)), songsIn(playing(1, -20)), songsIn()]).toEqual([[], [], []]);
});
