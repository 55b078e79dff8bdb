import { BRACKETED, headingOf, kindOfMark, type MarkKind } from './marks';

export interface ChartMark {
  kind: MarkKind;
  text: string;
}

/** Lyrics, with what stands above their first letter. Either may be missing. */
export interface ChartPiece {
  mark: ChartMark | null;
  text: string;
}

/** Pieces that stay together: a line wraps only between words. Spaces are part of the text. */
export type ChartWord = ChartPiece[];

export type ChartLine =
  | { kind: 'heading'; text: string }
  /** A line with nothing above it; empty between stanzas. */
  | { kind: 'plain'; text: string }
  | { kind: 'chorded'; words: ChartWord[]; hasLyrics: boolean };

/** Chinese and Japanese have no spaces, and may wrap after any character. */
const UNSPACED = '\\u2e80-\\u9fff';
const UP_TO_A_BREAK = new RegExp(`[^ ${UNSPACED}]+ *|[${UNSPACED}] *| +`, 'g');
const ENDS_AT_A_BREAK = new RegExp(`(^|[ ${UNSPACED}])$`);

const toMark = (token: string): ChartMark => ({
  kind: kindOfMark(token),
  text: token.trim().replace(/^\*(?=.)/, ''),
});

/** A long chord takes the short words after it along, so that it hangs over them and leaves no hole. */
function piecesUnder(mark: ChartMark | null, lyrics: string): ChartPiece[] {
  const words: string[] = lyrics.match(UP_TO_A_BREAK) ?? [];
  let text = '';
  while (mark && words.length && text.length <= mark.text.length * 1.5) text += words.shift();
  return [...(mark ? [{ mark, text }] : []), ...words.map((word) => ({ mark: null, text: word }))];
}

function intoWords(pieces: ChartPiece[]): ChartWord[] {
  const words: ChartWord[] = [];
  let lastText = '';
  for (const piece of pieces) {
    if (ENDS_AT_A_BREAK.test(lastText)) words.push([]);
    words.at(-1)?.push(piece);
    lastText = piece.text || lastText;
  }
  return words;
}

export function layOutChartLine(line: string): ChartLine {
  const heading = headingOf(line);
  if (heading) return { kind: 'heading', text: heading };
  const [lead = '', ...rest] = line.replace(/\s/g, ' ').trimEnd().split(BRACKETED);
  if (!rest.length) return { kind: 'plain', text: lead };
  const marked = rest.flatMap((token, at) => (at % 2 ? [] : piecesUnder(toMark(token), rest[at + 1] ?? '')));
  const pieces = [...piecesUnder(null, lead), ...marked];
  return { kind: 'chorded', words: intoWords(pieces), hasLyrics: pieces.some(({ text }) => text.trim()) };
}

/** A chart's text as the app, the share page and the PDF draw it. */
export const layOutChart = (body: string): ChartLine[] => body.split('\n').map(layOutChartLine);

/** What a chart holds in brackets that is neither a chord nor a label, each once. */
export function invalidChords(body: string): string[] {
  const lines = body.split('\n').filter((line) => !headingOf(line));
  const tokens = Array.from(lines.join('\n').matchAll(BRACKETED), ([, token = '']) => token.trim());
  return [...new Set(tokens)].filter((token) => token && kindOfMark(token) === 'invalid');
}
