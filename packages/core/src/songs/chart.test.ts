import fc from 'fast-check';
import { expect, test } from 'vitest';
import { invalidChords, layOutChart } from './chart';
import { anyChart } from './test/arbitraries';

const typed = (word) => word.map(({ mark, text }) => (mark ? `[${mark.text}]` : '') + text).join('');
const wordsOf = (line) => layOutChart(line)[0].words.map(typed);

test('a line can wrap between words, but not at a chord inside one', () => {
  expect(wordsOf('lean a[C]gainst the [G][D]wall')).toEqual([
    'lean ',
    'a[C]gainst ',
    'the ',
    '[G]',
    '[D]wall',
  ]);
  expect(wordsOf('be[C][G]fore')).toEqual(['be[C][G]fore']);
  expect(wordsOf('[C]さくらさくら')).toEqual(['[C]さく', 'ら', 'さ', 'く', 'ら']);
});

test('a long chord hangs over the short words after it', () => {
  expect(wordsOf('[Cmaj7]I am on my way')).toEqual(['[Cmaj7]I am on ', 'my ', 'way']);
});

test('words alone in brackets are a heading, in any language', () => {
  expect(
    layOutChart('[Bridge:]\n[Sloka 2]\n[*softly]\n[Am]\n').map(({ kind, text }) => text || kind),
  ).toEqual(['Bridge', 'Sloka 2', 'softly', 'chorded', 'plain']);
});

test('only what is neither chord nor label is invalid', () => {
  expect(invalidChords('[Chorus]\n[H7]a [Gxyz]b [N.C.]c [C6/9]d [G/X] [x2] [H7] [stop]')).toEqual([
    'H7',
    'Gxyz',
    'G/X',
  ]);
});

test('laying out loses nothing and moves no chord', () => {
  fc.assert(
    fc.property(anyChart, (body) => {
      const lines = layOutChart(body).map((line) => line.text ?? line.words.map(typed).join(''));
      expect(lines).toEqual(body.split('\n').map((line) => line.replace(/\s/g, ' ').trimEnd()));
    }),
  );
});
