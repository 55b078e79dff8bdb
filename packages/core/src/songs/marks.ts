import { parseChord } from './chords';

/** Something in square brackets; the group is what they hold. */
export const BRACKETED = /\[([^[\]\n]+)\]/g;

export const SECTION_NAME =
  '(?:\\d\\w* |final |last )?(?:(?:pre|post)[- ]?)?' +
  '(?:verse|chorus|refrain|bridge|intro|outro|interlude|instrumental|solo|coda|ending|tag|hook|riff|vamp|turnaround|break(?:down)?|middle (?:8|eight))';
const SECTION = new RegExp(`^\\(?${SECTION_NAME}(?![a-z])`, 'i');
const CUE =
  /\b(stop|hold|tacet|fade|repeat|pause|rest|end|solo|riff|chorus|verse|capo|ring|mute|strum|rit|slow(ly)?|build|spoken)\b/i;
/** "N.C.", "x2", "3x", bar lines and strokes, or anything after an asterisk. */
const SIGN = /^\(?(n\.?c\.?|[x×] ?\d*|\d+ ?[x×])\)?$|^[-|/:.%() ]+$|^\*/i;

export const isSign = (text: string) => SIGN.test(text);

/** A label tells the player something and is never transposed. What is neither chord nor label is `invalid`. */
export type MarkKind = 'chord' | 'label' | 'invalid';

export function kindOfMark(token: string): MarkKind {
  if (parseChord(token)) return 'chord';
  const text = token.trim();
  return SECTION.test(text) || isSign(text) || CUE.test(text) ? 'label' : 'invalid';
}

/** The heading that a line is, if it is one: a label, or words in any language, alone in brackets. */
export function headingOf(line: string): string | undefined {
  const text = /^\s*\[([^[\]]+)\]:?\s*$/.exec(line)?.[1]?.trim();
  if (!text || parseChord(text) || !/^\*|^[\d(. ]*(\p{L}{3}|\p{Lo})/u.test(text)) return undefined;
  return text.replace(/^\*\s*|:$/g, '');
}
