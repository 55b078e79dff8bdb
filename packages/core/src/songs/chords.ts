import { pitchOf, type Pitch } from './notes';

export type ChordQuality = 'major' | 'minor' | 'diminished' | 'open';

/** A chord as typed is `opening`, its root, `suffix`, a slash and its bass if any, then `closing`. */
export interface Chord {
  opening: string;
  root: Pitch;
  suffix: string;
  bass: Pitch | null;
  closing: string;
}

const LONGEST_CHORD = 32;

const NOTE = '[A-G][#b♯♭]?';
const DEGREE = '[#b♯♭]?(?:11|13|[2-79])';
const QUALITY = '[Mm](?:aj|AJ|in|a|i)?|[Dd]im|[Aa]ug|[Ss]us|[Aa]dd|alt|dom|no|omit|o(?=7)|[-+°ºøØΔ∆△^]';
const SUFFIX = `(?:${QUALITY}|/?${DEGREE}|\\((?:${QUALITY}|${DEGREE}|[, /])+\\))*`;
/** What players add to a chord: "D*", "G(hold)", "C-stop", "Am///". */
const REMARK = '\\*+|!|/+|\\([A-Za-z][a-z ]+\\)|-(?:[Hh]old|[Ss]top)';
const CHORD = new RegExp(`^(\\(?)(${NOTE})(${SUFFIX})(?:/(${NOTE}))?((?:${REMARK})?\\)?)$`);

/** Reads what stands between a chart's brackets; null if that is no chord. */
export function parseChord(token: string): Chord | null {
  const typed = token.trim();
  const match = typed.length <= LONGEST_CHORD ? CHORD.exec(typed) : null;
  if (!match) return null;
  const [, opening = '', root = '', suffix = '', bass, closing = ''] = match;
  return { opening, root: pitchOf(root), suffix, bass: bass ? pitchOf(bass) : null, closing };
}

/** An `open` chord has no third, and so belongs to major and minor alike. */
export function chordQuality({ suffix }: Chord): ChordQuality {
  if (/^([Dd]im|[o°ºøØ]|m7\(?[b♭-]5)/.test(suffix)) return 'diminished';
  if (/^(m(?!a(?!dd))|Min|-)/.test(suffix)) return 'minor';
  return /sus|^[45]$/i.test(suffix) ? 'open' : 'major';
}
