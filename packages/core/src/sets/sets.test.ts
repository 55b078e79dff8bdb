import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addToSet,
  formatKeyInSet,
  itemsOfSetRows,
  MAYBE_LINE,
  placeInSet,
  removeFromSet,
  rowsOfSet,
} from './arranging';
import { chartHtml } from './paper/chart-html';
import { setPaperHtml } from './paper/set-paper';
import { describeSetTotals, totalsOfSet } from './totals';

const anItem = fc.record({
  songId: fc.uuid(),
  section: fc.constantFrom('main', 'maybe'),
  transposeSteps: fc.integer({ min: -11, max: 11 }),
  durationSec: fc.option(fc.integer({ min: 1, max: 900 })),
});
const aSet = fc
  .uniqueArray(anItem, { selector: (item) => item.songId, minLength: 1 })
  .map((items) => itemsOfSetRows(rowsOfSet(items)));
const keysBySong = (items) => new Map(items.map((item) => [item.songId, item.transposeSteps]));

test('any drag keeps each song once with its key, and the total is that of the songs above Maybe', () => {
  fc.assert(
    fc.property(aSet, fc.nat(), fc.nat(), (items, from, to) => {
      const rows = rowsOfSet(items);
      rows.splice(to % rows.length, 0, ...rows.splice(from % rows.length, 1));
      const dragged = itemsOfSetRows(rows);
      const above = rows.slice(0, rows.indexOf(MAYBE_LINE));

      expect(dragged).toHaveLength(items.length);
      expect(keysBySong(dragged)).toEqual(keysBySong(items));
      expect(totalsOfSet(dragged).durationSec).toBe(above.reduce((sum, row) => sum + row.durationSec, 0));
    }),
  );
});

test('undoing a removal restores the set, and adding a song twice changes nothing', () => {
  fc.assert(
    fc.property(aSet, fc.nat(), (items, pick) => {
      const index = pick % items.length;
      const item = items[index];
      expect(placeInSet(removeFromSet(items, item.songId), item, index)).toEqual(items);
      expect(addToSet(items, [{ id: item.songId }])).toEqual(items);
    }),
  );
});

test('totals and keys read as people say them', () => {
  const totals = { mainCount: 4, maybeCount: 1, durationSec: 1062, untimedCount: 1 };
  expect(describeSetTotals(totals)).toBe('4 songs · 17:42 · 1 with no length');
  const keys = [0, 2, -4].map((transposeSteps) => formatKeyInSet({ songKey: 'G', transposeSteps }));
  expect(keys).toEqual(['G', 'A (+2)', 'Eb (−4)']);
});

test('on paper, any lyrics come out letter for letter', () => {
  const aWord = fc.string({ unit: fc.constantFrom(...'ab<>&"\'/é海ש'), minLength: 1 });
  fc.assert(
    fc.property(fc.array(fc.tuple(aWord, aWord), { minLength: 1 }), (words) => {
      const body = words.map(([start, end]) => `${start}[G]${end}`).join(' ');
      const lyrics = chartHtml({ body, songKey: 'G', transposeSteps: 2 })
        .markup.replace(/<b .*?<\/b>|<.*?>/g, '')
        .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
      expect(lyrics).toBe(body.replaceAll('[G]', ''));
    }),
  );
});

test('on paper, names stay text', () => {
  const tag = '<i>';
  const item = {
    title: tag,
    section: 'main',
    songKey: null,
    transposeSteps: 0,
    bpm: null,
    durationSec: null,
  };
  const paper = setPaperHtml(tag, { name: tag, items: [item] }, [
    { ...item, artist: tag, body: `[Verse ${tag}]` },
  ]);
  expect(paper).toContain('&#60;i&#62;');
  expect(paper).not.toContain(tag);
});
