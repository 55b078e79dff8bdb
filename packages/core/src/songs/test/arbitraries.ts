import fc from 'fast-check';
import { SONG_KEYS } from '../keys';

const note = fc.stringMatching(/^[A-G][#b]?$/);
const suffix = fc.constantFrom('', 'm', '7', 'maj7', 'm7b5', 'sus4', '6/9', 'm(add9)', '+', 'dim7');

export const anyKey = fc.constantFrom(...SONG_KEYS);
export const anySteps = fc.integer({ min: -11, max: 11 });
export const anyChord = fc
  .tuple(note, suffix, fc.option(note))
  .map(([root, rest, bass]) => root + rest + (bass ? `/${bass}` : ''));

const lyrics = fc.oneof(
  fc.constantFrom('A ', 'Am I ', 'B', ' ', '\n'),
  fc.string({ unit: 'grapheme', maxLength: 8 }).map((text) => text.replace(/[[\]:]/g, '')),
);

export const anyChart = fc
  .array(
    fc.oneof(
      lyrics,
      anyChord.map((chord) => `[${chord}]`),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((parts) => parts.join(''));
