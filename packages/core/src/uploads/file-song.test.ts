import fc from 'fast-check';
import { expect, test } from 'vitest';
import { songInFileName } from './file-song';

const TITLES = [
  'Harbor Lights',
  'Harbor',
  'Café Noël',
  "Don't Wait",
  'Salt & Smoke',
  'The Crossing',
  'Route 9',
  'Ночь',
  'Night Bus',
  'Night Bus (acoustic)',
  'Slow Tide',
  'Paper Maps (2019 version)',
];
const songs = TITLES.map((title) => ({ title }));
const titleIn = (name) => songInFileName(name, songs)?.title;

test.each([
  ['03-HarborLights_take2.WAV', 'Harbor Lights'],
  ['harbor idea.m4a', 'Harbor'],
  ['cafe noel.mp3', 'Café Noël'],
  ['DONT WAIT (live).mp3', "Don't Wait"],
  ['salt and smoke.m4a', 'Salt & Smoke'],
  ['crossing v2.wav', 'The Crossing'],
  ['night bus.m4a', 'Night Bus'],
  ['night bus acoustic.m4a', 'Night Bus (acoustic)'],
  ['papermaps.m4a', 'Paper Maps (2019 version)'],
  ['harborside.m4a', undefined],
  ['route 95.m4a', undefined],
  ['slow tide into night bus.m4a', undefined],
  ['New Recording 12.m4a', undefined],
])('%s suggests %s', (name, title) => expect(titleIn(name)).toBe(title));

test('case, accents, separators and what stands around a title do not matter', () => {
  const styles = fc.constantFrom(
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
    (text) => text.normalize('NFD'),
  );
  const gaps = fc.constantFrom('', ' ', '_', '-', '.', '  ');
  const prefixes = fc.constantFrom('', '07 ', '2027-01-05 ', 'demo_');
  fc.assert(
    fc.property(fc.constantFrom(...TITLES), styles, gaps, prefixes, (title, style, gap, prefix) => {
      expect(titleIn(`${prefix}${style(title).replaceAll(' ', gap)} take 2.m4a`)).toBe(title);
    }),
  );
});
