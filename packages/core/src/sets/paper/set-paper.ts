import { joinDetails } from '../../common/format';
import { BRACKETED } from '../../songs/marks';
import { keyInSet } from '../arranging';
import type { SetItem, SetList } from '../set-list';
import { describeSetItem, describeSetTotals, inSection, totalsOfSet } from '../totals';
import { CHART_CSS, chartHtml, type SetChart } from './chart-html';
import { Html, markup } from './html';
import { PAPER_CSS } from './paper-css';

/** In points. The room is what both Letter and A4 leave below the heading. */
const ROOM = { width: 500, height: 590 };
const TYPE = { smallest: 18, largest: 52, heading: 24 };
/** In ems: a row's height, a bold letter's width, and what the number and the key take. */
const ROW = { height: 1.42, letter: 0.56, sides: 2.8 };
const MAYBE_SCALE = 0.6;
/** Titles up to this many letters are all set in one size. */
const USUAL_TITLE = 22;
const COLUMN_LETTERS = 40;

const sizeOnOneLine = (letters: number) => ROOM.width / (letters * ROW.letter + ROW.sides);

/** The largest type in which the set fits one page. A very long one runs on to more. */
function typeSizeFor(items: SetItem[]): number {
  const { mainCount, maybeCount } = totalsOfSet(items);
  const fitting = ROOM.height / ROW.height / (mainCount + maybeCount * MAYBE_SCALE);
  const longest = Math.min(USUAL_TITLE, Math.max(0, ...items.map((item) => item.title.length)));
  return Math.floor(Math.min(TYPE.largest, sizeOnOneLine(longest), Math.max(TYPE.smallest, fitting)));
}

/** A longer title shrinks to stay on its line, down to the size at which two lines fill the row. */
function titleScale(title: string, size: number): string {
  const fitting = (ROOM.width / size - ROW.sides) / (title.length * ROW.letter);
  return Math.min(1, Math.max(0.55, fitting)).toFixed(2);
}

const headingHtml = (title: string, note: string) => markup`<div style="font-size: ${TYPE.heading}pt">
  <h1 style="font-size: ${titleScale(title, TYPE.heading)}em">${title}</h1>
  <p class="note">${note}</p>
</div>`;

function listHtml(items: SetItem[], size: number) {
  const rows = items.map(
    (item, index) => markup`<li>
      <span class="number">${item.section === 'main' && index + 1}</span>
      <span class="title" style="font-size: ${titleScale(item.title, size)}em">${item.title}</span>
      <span class="key">${keyInSet(item)}</span>
    </li>`,
  );
  return markup`<ol style="font-size: ${size}pt">${rows}</ol>`;
}

const fitsHalfAPage = (body: string) =>
  body.split('\n').every((line) => line.replace(BRACKETED, '').length <= COLUMN_LETTERS);

function chartPageHtml(chart: SetChart, index: number) {
  const place = chart.section === 'main' ? `${index + 1}.` : 'Maybe:';
  return markup`<article class="${fitsHalfAPage(chart.body) && 'narrow'}">
    <header>
      ${headingHtml(`${place} ${chart.title}`, joinDetails(chart.artist, describeSetItem(chart)))}
      <span class="key">${keyInSet(chart)}</span>
    </header>
    ${chartHtml(chart)}
  </article>`;
}

/** A set to print: a large-type sheet for the floor, then each of `charts` that has any text, on a new page. */
export function setPaperHtml(
  bandName: string,
  set: Pick<SetList, 'name' | 'items'>,
  charts: SetChart[] = [],
) {
  const size = typeSizeFor(set.items);
  const maybe = inSection(set.items, 'maybe');
  return markup`<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${set.name}</title>
    <style>${new Html(PAPER_CSS + CHART_CSS)}</style>
  </head>
  <body>
    <header>
      ${headingHtml(set.name, joinDetails(bandName, describeSetTotals(totalsOfSet(set.items))))}
    </header>
    ${listHtml(inSection(set.items, 'main'), size)}
    ${maybe.length > 0 && markup`<h2>Maybe</h2>${listHtml(maybe, Math.round(size * MAYBE_SCALE))}`}
    ${charts.map((chart, index) => chart.body && chartPageHtml(chart, index))}
  </body>
</html>`.markup;
}
