import { joinDetails } from '../../common/format';
import { keyInSet } from '../arranging';
import type { SetItem, SetList } from '../set-list';
import { describeSetItem, describeSetTotals, inSection, totalsOfSet } from '../totals';
import { CHART_CSS, chartHtml, type SetChart } from './chart-html';
import { Html, markup } from './html';
import { PAPER_CSS } from './paper-css';

/** In points. The room is what both Letter and A4 leave below the heading. */
const ROOM = { width: 500, height: 590 };
const TYPE = { smallest: 18, largest: 52 };
/** In ems: a row's height, a bold letter's width, and what the number and the key take. */
const ROW = { height: 1.42, letter: 0.6, sides: 3 };
const MAYBE_SCALE = 0.6;

/** The largest type in which the set fits one page. A very long one runs on to more. */
function typeSizeFor(items: SetItem[]): number {
  const { mainCount, maybeCount } = totalsOfSet(items);
  const fitting = ROOM.height / ROW.height / (mainCount + maybeCount * MAYBE_SCALE);
  return Math.floor(Math.min(TYPE.largest, Math.max(TYPE.smallest, fitting)));
}

/** A long title shrinks to stay on its line, down to the size at which two lines fill the row. */
function titleScale(title: string, size: number): string {
  const fitting = (ROOM.width / size - ROW.sides) / (title.length * ROW.letter);
  return Math.min(1, Math.max(0.55, fitting)).toFixed(2);
}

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

function chartPageHtml(chart: SetChart, index: number) {
  const place = chart.section === 'main' ? `${index + 1}.` : 'Maybe:';
  return markup`<article>
    <header>
      <div><h2>${place} ${chart.title}</h2><p class="note">${joinDetails(chart.artist, describeSetItem(chart))}</p></div>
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
      <div><p class="note">${bandName}</p><h1>${set.name}</h1></div>
      <p class="note">${describeSetTotals(totalsOfSet(set.items))}</p>
    </header>
    ${listHtml(inSection(set.items, 'main'), size)}
    ${maybe.length > 0 && markup`<h3>Maybe</h3>${listHtml(maybe, Math.round(size * MAYBE_SCALE))}`}
    ${charts.map((chart, index) => chart.body && chartPageHtml(chart, index))}
  </body>
</html>`.markup;
}
