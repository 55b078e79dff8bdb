import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectKey } from './key-detection';
import { transposeKey } from './keys';
import { anySteps } from './test/arbitraries';
import { transposeChart } from './transpose';

const chart = (chords) => chords.replace(/\S+/g, '[$&]la');

const SONGS = [
  ['G C D Em', 'G'],
  ['C D G Em C D G', 'G'],
  ['Am F C G Am', 'Am'],
  ['F#m Bm C#7 F#m', 'F#m'],
  ['Cm7 F7 Bbmaj7', 'Bb'],
  ['A7 D7 A7 E7 D7 A7', 'A'],
  ['Gb Cb Db Gb', 'Gb'],
];

test.each(SONGS)('%s is in %s', (chords, key) => {
  expect(detectKey(chart(chords))).toBe(key);
});

test('a tie picks major, and labels alone give no key', () => {
  expect(detectKey('[E5]la')).toBe('E');
  expect(detectKey('[Chorus]\n[N.C.]A capella')).toBeNull();
});

test('the detected key moves with the chords', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SONGS), anySteps, ([chords, key], steps) => {
      expect(detectKey(transposeChart(chart(chords), key, steps))).toBe(transposeKey(key, steps));
    }),
  );
});
