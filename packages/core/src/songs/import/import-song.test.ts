import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyChord } from '../test/arbitraries';
import { importSong, needsImporting } from './import-song';

const SHEET = `Café Window
by The Late Ferries
Key: G   Tempo: 112 BPM
Capo 2

Intro: G  D/F# | Bb  (x2)

Verse 1:
G       D/F#    Em
Steam upon the café window
        Bb      C       D
A bridge over the bay

CHORUS
Am I late`;

const SONG = {
  title: 'Café Window',
  artist: 'The Late Ferries',
  keyOverride: null,
  bpm: 112,
  body: `Capo 2

[Intro]
[G] [D/F#] [|] [Bb] [(x2)]

[Verse 1]
[G]Steam up[D/F#]on the c[Em]afé window
A bridge[Bb] over th[C]e bay [D]

[CHORUS]
Am I late`,
};

test.each([
  ['clean', SHEET],
  ['Windows line ends and a byte order mark', `\ufeff${SHEET.replaceAll('\n', '\r\n')}`],
  ['old Mac line ends', SHEET.replaceAll('\n', '\r')],
  ['double spacing', SHEET.replaceAll('\n', '\n\n')],
  ['tabs', SHEET.replace(/ {4,8}/g, '\t')],
  ['non-breaking spaces', SHEET.replaceAll(' ', '\u00a0')],
  ['sharp and flat signs', SHEET.replaceAll('#', '♯').replaceAll('Bb', 'B♭')],
  ['loose accents', SHEET.normalize('NFD')],
  ['spaces at line ends and empty lines around', `\n\n${SHEET.replaceAll('\n', '  \n')}\n\n`],
])('chords above lyrics: %s', (_, text) => {
  expect(importSong(text)).toEqual(SONG);
});

test('ChordPro gives its details, comments and sections', () => {
  const text = `# from the binder
{Title: Slow Tide}
{st: The Late Ferries}
{key: b minor}
{tempo: 84}
{duration: 5:21}
{define: Em base-fret 1 frets 0 2 2 0 0 0}
{c: Gently}
[Em]Mud on the [C]mooring {ci: hold}

{soc}
[C]Slow [Em]tide
{eoc}
{key: A}
{chorus}`;
  expect(importSong(text)).toEqual({
    title: 'Slow Tide',
    artist: 'The Late Ferries',
    keyOverride: 'Bm',
    bpm: 84,
    durationSec: 321,
    body: '[Gently]\n[Em]Mud on the [C]mooring [*hold]\n\n[Chorus]\n[C]Slow [Em]tide\n[Key A]\n[Chorus]',
  });
});

test('a first line that is not the known title stays in the chart', () => {
  expect(importSong('Oh the\nG\nwater', 'Wide')).toEqual({ title: 'Wide', body: 'Oh the\n[G]water' });
  expect(importSong('WIDE\nG\nwater', 'Wide')).toEqual({ title: 'Wide', body: '[G]water' });
});

test('a spread line is chords even in lower case or with a slip', () => {
  expect(importSong('g     em    H7\nRound about here').body).toBe('[G]Round [Em]about [H7]here');
});

test('a finished chart needs no importing', () => {
  expect([SHEET, '{t: A}', SONG.body, 'A day in {the} life'].map(needsImporting)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test.each([
  [' \n', /no words or chords/],
  ['%PDF-1.7', /document/],
  ['G\nCaf\ufffd', /UTF-8/],
  ['{title: A}\n[G]a\n{new_song}\n{title: B}\n[G]b', /holds 2 songs/],
  ['la '.repeat(7000), /20,000 characters/],
])('what cannot be a chart is refused by cause (%#)', (text, cause) => {
  expect(() => importSong(text)).toThrow(cause);
});

test('each chord lands before the letter that it stood over', () => {
  const syllables = fc.array(fc.tuple(anyChord, fc.stringMatching(/^[h-z]{4} [h-z]{10}$/)), { minLength: 1 });
  fc.assert(
    fc.property(syllables, (parts) => {
      const above = parts.map(([chord, words]) => chord.padEnd(words.length)).join('');
      const below = parts.map(([, words]) => words).join('');
      expect(importSong(`${above}\n${below}`).body).toBe(
        parts.map(([chord, words]) => `[${chord}]${words}`).join(''),
      );
    }),
  );
});
