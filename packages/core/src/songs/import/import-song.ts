import { countOf } from '../../common/format';
import { detectKey } from '../key-detection';
import { withPlainSigns } from '../notes';
import { SONG_LIMITS } from '../song';
import { chordsOfLine, liftSectionName, weaveChordLines } from './chord-lines';
import { hasDirectives, readChordPro } from './chordpro';
import type { SongDetails } from './details';
import { readTitleBlock } from './title-block';

export type ImportedSong = SongDetails & { body: string };

/** Chords above lyrics are mostly spaces, so a file may be far longer than the chart that it makes. */
export const SONG_FILE_MAX_BYTES = 200 * 1024;
export const CHART_TOO_LONG = `That is too long for one song. A chart holds at most ${countOf(SONG_LIMITS.body, 'character')}.`;

const TAB_STOP = 8;

const withoutTabs = (line: string) =>
  line.split('\t').reduce((left, right) => left + ' '.repeat(TAB_STOP - (left.length % TAB_STOP)) + right);

/** Lines in which every character takes one column, however the text was saved or copied. */
const tidyLines = (text: string) =>
  withPlainSigns(text.normalize())
    .replace(/[\ufeff\u200b\u00ad]|\[\/?(ch|tab)\]/g, '')
    .split(/\r\r\n|\r\n?|[\n\v\f\u2028\u2029]/)
    .map((line) =>
      withoutTabs(line)
        .replace(/[\s\p{Cc}]/gu, ' ')
        .trimEnd(),
    );

/** Text copied from a web page can have an empty line after every line. */
function singleSpaced(lines: string[]): string[] {
  const doubled = !lines.some((line, at) => line && lines[at + 1]);
  return doubled ? lines.filter((line, at) => line || !lines[at - 1]) : lines;
}

/** Whether text is ChordPro or has chords above its lyrics, and so is not yet a chart. */
export const needsImporting = (text: string) => hasDirectives(text) || tidyLines(text).some(chordsOfLine);

function refuseWhatIsNoChart(text: string): void {
  if (/^(%PDF|PK\p{Cc}|\{\\rtf)/u.test(text))
    throw new Error('That is a document, not plain text. Copy the chart out of it and paste it here.');
  if (/[\0\ufffd]/.test(text))
    throw new Error('That is not UTF-8 text. Save it again as UTF-8, or copy the chart and paste it here.');
  if (text.length > SONG_FILE_MAX_BYTES) throw new Error(CHART_TOO_LONG);
  const titles = text.match(/\{ ?(title|t)[: ]/gi)?.length ?? 0;
  if (titles > 1) throw new Error(`That holds ${titles} songs. Bring them in one at a time.`);
}

/**
 * Converts ChordPro or chords above lyrics into a chart and the details that it states. Given the song's title,
 * it takes no other first line for one. It throws a message fit to show.
 */
export function importSong(text: string, knownTitle?: string): ImportedSong {
  refuseWhatIsNoChart(text);
  const source = singleSpaced(tidyLines(text));
  const chordPro = hasDirectives(source.join('\n')) ? readChordPro(source) : { details: {}, lines: source };
  const known = { ...(knownTitle ? { title: knownTitle } : {}), ...chordPro.details };
  const { details, lines } = readTitleBlock(chordPro.lines.flatMap(liftSectionName), known);

  const body = weaveChordLines(lines)
    .map((line) => line.replace(/ +/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  if (!body) throw new Error('There are no words or chords in that.');
  if (body.length > SONG_LIMITS.body) throw new Error(CHART_TOO_LONG);
  // A stated key that the chords bear out needs no override, and can then follow later edits.
  if (details.keyOverride === detectKey(body)) details.keyOverride = null;
  return { ...details, body };
}
