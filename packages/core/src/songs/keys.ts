import { FLATS, pitchOf, SHARPS, spell, toPitch, type Spelling } from './notes';

const MAJOR_KEYS = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');
const MINOR_KEYS = 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'.split(' ');

/** The 24 keys under their usual names, majors first. */
export const SONG_KEYS = [...MAJOR_KEYS, ...MINOR_KEYS];

/** C and A minor have neither sharps nor flats, so each black key takes its commonest name. */
const NO_SIGNATURE: Spelling = 'C C# D Eb E F F# G G# A Bb B'.split(' ');

export const isMinorKey = (key: string) => key.endsWith('m');

/** "G major", "F# minor" */
export const formatKey = (key: string) => (isMinorKey(key) ? `${key.slice(0, -1)} minor` : `${key} major`);

export function transposeKey(key: string, steps: number): string {
  return toPitch(steps) === 0 ? key : spell(pitchOf(key) + steps, isMinorKey(key) ? MINOR_KEYS : MAJOR_KEYS);
}

/** Sharps for sharp keys, flats for flat keys. A minor key's leading note is a raised one: C# in D minor. */
export function spellingOfKey(key: string): Spelling {
  if (key === 'C' || key === 'Am') return NO_SIGNATURE;
  if (!/^(.b|F$|[CDFG]m)/.test(key)) return SHARPS;
  const leadingNote = isMinorKey(key) ? toPitch(pitchOf(key) - 1) : undefined;
  return FLATS.map((flat, pitch) => (pitch === leadingNote ? spell(pitch, SHARPS) : flat));
}

/** The chords most played in a key, the tonic first. */
export function chordsOfKey(key: string): string[] {
  const [model, chords] = isMinorKey(key) ? ['A', 'Am Dm Em C F G E7'] : ['C', 'C F G Am Dm Em G7'];
  const steps = pitchOf(key) - pitchOf(model);
  return chords.split(' ').map((chord) => spell(pitchOf(chord) + steps, spellingOfKey(key)) + chord.slice(1));
}
