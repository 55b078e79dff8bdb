import { parseChord } from '../chords';
import { isSign, SECTION_NAME } from '../marks';
import { capitalized } from './chordpro';

interface Placed {
  column: number;
  token: string;
}

const TOKEN = /\([a-z][^()]*\)|[^ |]+|\|/g;
/** "Verse 2", "(Chorus)" or "CHORUS x2", alone or before a colon or chords. */
const SECTION_LEAD = new RegExp(
  `^ *[[(]?(${SECTION_NAME}(?: ?\\d+)?(?: x ?\\d+)?)[\\])]?(?::|(?= |$))(.*)$`,
  'i',
);

const isRemark = (token: string) => /^\([a-z]/.test(token);

/** The chords of a line that holds no lyrics, with their columns; undefined for any other line. */
export function chordsOfLine(line: string): Placed[] | undefined {
  if (line.includes('[')) return undefined;
  // Wide gaps mark a chord line even when a chord is mistyped or in lower case.
  const spread = /\S {3}/.test(line);
  const placed = Array.from(line.matchAll(TOKEN), ({ 0: typed, index }) => ({
    column: index,
    token: spread && parseChord(capitalized(typed)) ? capitalized(typed) : typed,
  }));
  const named = placed.filter(({ token }) => !isSign(token) && !isRemark(token));
  const chords = named.filter(({ token }) => parseChord(token)).length;
  if (!named.length) return /n\.?c/i.test(line) && !isRemark(line.trim()) ? placed : undefined;
  return chords === named.length || (spread && chords > named.length / 2) ? placed : undefined;
}

/** Puts a section's name in brackets, on a line of its own. */
export function liftSectionName(line: string): string[] {
  const [, name, rest = ''] = SECTION_LEAD.exec(line) ?? [];
  if (name && !rest) return [`[${name}]`];
  const chords = name ? chordsOfLine(rest) : undefined;
  return chords ? [`[${name}]`, weave(chords, '')] : [line];
}

function weave(chords: Placed[], lyrics: string): string {
  const letters = [...lyrics];
  const pieces = chords.map(({ column, token }, at) => {
    const mark = isRemark(token) && !isSign(token) ? `[*${token}]` : `[${token}]`;
    return column < letters.length
      ? mark + letters.slice(column, chords[at + 1]?.column).join('')
      : ` ${mark}`;
  });
  return [...letters.slice(0, chords[0]?.column), ...pieces].join('');
}

const isLyrics = (line: string) => /\p{L}/u.test(line) && !/\[|\|-|--\|/.test(line) && !chordsOfLine(line);

/** Moves each line of chords into the lyrics below it, every chord before the letter that it stood over. */
export function weaveChordLines(lines: string[]): string[] {
  return lines.flatMap((line, at) => {
    const chords = chordsOfLine(line);
    const below = lines[at + 1] ?? '';
    if (chords) return weave(chords, isLyrics(below) ? below : '');
    return isLyrics(line) && chordsOfLine(lines[at - 1] ?? '') ? [] : line;
  });
}
