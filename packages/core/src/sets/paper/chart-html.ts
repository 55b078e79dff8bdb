import { layOutChart, type ChartLine, type ChartPiece, type ChartWord } from '../../songs/chart';
import type { Song } from '../../songs/song';
import { transposeChart } from '../../songs/transpose';
import { setDetailsOf } from '../arranging';
import type { SetItem } from '../set-list';
import { markup, type Html } from './html';

/** A song of a set, with its chart. */
export type SetChart = SetItem & Pick<Song, 'artist' | 'body'>;

export const setChartOf = (item: SetItem, song: Song): SetChart => ({
  ...item,
  ...setDetailsOf(song),
  artist: song.artist,
  body: song.body,
});

/**
 * A chord and its syllable are one inline block, which neither a line end nor a page break can divide.
 * The page around it sets `--primary`, `--muted` and `--heading`.
 */
export const CHART_CSS = `
.chart p { margin: 0; min-height: 1rem; line-height: 1.375rem; white-space: pre-wrap; overflow-wrap: anywhere; break-inside: avoid; }
.chart span { display: inline-block; max-width: 100%; }
.chart b { display: block; padding-top: 0.25rem; padding-inline-end: 0.45em; color: var(--primary); font: 700 0.94em/1.25rem var(--heading); unicode-bidi: isolate; }
.chart b.label, .chart b.invalid { color: var(--muted); }
.chart .part { color: var(--muted); font: 700 0.72em/1.25rem var(--heading); letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
.chart .bare { break-after: avoid; }
`;

/** Holds the lyric line open under a chord that has no syllable. */
const NO_LYRIC = '\u200b';

function pieceHtml({ mark, text }: ChartPiece, hasLyrics: boolean) {
  const lyric = hasLyrics && (text || NO_LYRIC);
  return mark ? markup`<span><b class="${mark.kind}"><bdi>${mark.text}</bdi></b>${lyric}</span>` : lyric;
}

function wordHtml(word: ChartWord, hasLyrics: boolean) {
  const pieces = word.map((piece) => pieceHtml(piece, hasLyrics));
  return word.length > 1 ? markup`<span>${pieces}</span>` : pieces;
}

function lineHtml(line: ChartLine): Html {
  if (line.kind === 'heading') return markup`<p class="part" dir="auto">${line.text}</p>`;
  if (line.kind === 'plain') return markup`<p dir="auto">${line.text}</p>`;
  const words = line.words.map((word) => wordHtml(word, line.hasLyrics));
  return line.hasLyrics ? markup`<p dir="auto">${words}</p>` : markup`<p class="bare">${words}</p>`;
}

/** A chart in its set's key, for paper and for the share page. It needs `CHART_CSS`. */
export function chartHtml({ body, songKey, transposeSteps }: SetChart): Html {
  const lines = layOutChart(transposeChart(body, songKey, transposeSteps));
  return markup`<div class="chart">${lines.map(lineHtml)}</div>`;
}
