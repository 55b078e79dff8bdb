import { chordQuality, parseChord, type Chord, type ChordQuality } from './chords';
import { isMinorKey, SONG_KEYS } from './keys';
import { BRACKETED } from './marks';
import { pitchOf, toPitch } from './notes';

type Scale = Record<number, ChordQuality[]>;

/** The chords at home in a key, by their semitones above its tonic. */
const MAJOR: Scale = {
  0: ['major'],
  2: ['minor'],
  4: ['minor'],
  5: ['major'],
  7: ['major'],
  9: ['minor'],
  11: ['diminished'],
};
const MINOR: Scale = {
  0: ['minor'],
  2: ['diminished'],
  3: ['major'],
  5: ['minor'],
  7: ['minor', 'major'],
  8: ['major'],
  10: ['major'],
};

function scoreOf(key: string, chords: Chord[]): number {
  const scale = isMinorKey(key) ? MINOR : MAJOR;
  return chords.reduce((score, chord, at) => {
    const degree = toPitch(chord.root - pitchOf(key));
    const quality = chordQuality(chord);
    const atHome = scale[degree];
    if (!atHome) return score;
    const fits = quality === 'open' || atHome.includes(quality);
    const weight = at === 0 || at === chords.length - 1 ? 2 : 1;
    return score + weight * (1 + Number(fits) + Number(fits && degree === 0));
  }, 0);
}

/** The likeliest of the 24 keys; null for a chart without chords. A tie goes to the major key. */
export function detectKey(body: string): string | null {
  const chords = [...body.matchAll(BRACKETED)].flatMap(([, token = '']) => parseChord(token) ?? []);
  if (!chords.length) return null;
  const scores = SONG_KEYS.map((key) => scoreOf(key, chords));
  return SONG_KEYS[scores.indexOf(Math.max(...scores))] ?? null;
}
