import { chordQuality, parseChord, type ChordQuality } from './chords';
import { isMinorKey, SONG_KEYS } from './keys';
import { BRACKETED } from './marks';
import { pitchOf, toPitch, withPlainSigns, type Pitch } from './notes';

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

/** What opening and closing on the tonic chord add, where each other part of the score is worth up to `PART`. */
const PART = 10;
const OPENS = 2;
const CLOSES = 1;

/** Keys that charts also write under another name. */
const OTHER_NAMES: Record<string, string> = { 'F#': 'Gb', Db: 'C#', Ebm: 'D#m', 'G#m': 'Abm', Bbm: 'A#m' };

interface Played {
  root: Pitch;
  quality: ChordQuality;
}

function scoreOf(key: string, chords: Played[]): number {
  const tonic = pitchOf(key);
  const scale = isMinorKey(key) ? MINOR : MAJOR;
  const atHome = ({ root }: Played) => scale[toPitch(root - tonic)] ?? [];
  const rootFits = (chord: Played) => atHome(chord).length > 0;
  const qualityFits = (chord: Played) =>
    chord.quality === 'open' ? rootFits(chord) : atHome(chord).includes(chord.quality);
  const isTonic = (chord: Played) => chord.root === tonic && qualityFits(chord);

  const [first, last] = [chords.slice(0, 1), chords.slice(-1)];
  const counted = [...first, ...chords, ...last];
  const fit = [rootFits, qualityFits, isTonic].reduce((sum, holds) => sum + counted.filter(holds).length, 0);
  const ends = OPENS * Number(first.some(isTonic)) + CLOSES * Number(last.some(isTonic));
  return PART * fit + ends * counted.length;
}

/** The likeliest of the 24 keys; null for a chart without chords. A tie goes to the major key. */
export function detectKey(body: string): string | null {
  const chords = Array.from(body.matchAll(BRACKETED))
    .flatMap(([, token = '']) => parseChord(token) ?? [])
    .map((chord) => ({ root: chord.root, quality: chordQuality(chord) }));
  if (!chords.length) return null;
  const scores = SONG_KEYS.map((key) => scoreOf(key, chords));
  const key = SONG_KEYS[scores.indexOf(Math.max(...scores))] ?? '';
  const otherName = OTHER_NAMES[key];
  return otherName && withPlainSigns(body).includes(`[${otherName}`) ? otherName : key;
}
