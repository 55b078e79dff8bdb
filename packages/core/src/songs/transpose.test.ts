import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fingeringOf } from './capo';
import { parseChord } from './chords';
import { chordsOfKey } from './keys';
import { BRACKETED } from './marks';
import { pitchOf, toPitch } from './notes';
import { anyChart, anyKey, anySteps } from './test/arbitraries';
import { transposeChart } from './transpose';

const chordsOf = (body) => [...body.matchAll(BRACKETED)].map(([, token]) => parseChord(token));

test.each([
  ['[G]Hello [D/F#]there', 'G', 2, '[A]Hello [E/G#]there'],
  ['[G]Hello [D/F#]there [C]', 'G', 1, '[Ab]Hello [Eb/G]there [Db]'],
  ['[Am] [F] [C/G] [Dm/F]', 'Am', -2, '[Gm] [Eb] [Bb/F] [Cm/Eb]'],
  ['[Am] [E/G#] [F]', 'Am', 5, '[Dm] [A/C#] [Bb]'],
  ['[Am] [G#dim] [F]', 'Am', -2, '[Gm] [F#dim] [Eb]'],
  ['[C6/9] [Em(add9)] [Eb+] [F#m7b5]', 'C', 2, '[D6/9] [F#m(add9)] [F+] [G#m7b5]'],
  ['[(D)] [D*] [C#/E#] [G(Hold)] [B♭7♯9]', 'D', 2, '[(E)] [E*] [D#/G] [A(Hold)] [C7♯9]'],
  ['[C#/E#] [Cb]', 'F#', 0, '[C#/E#] [Cb]'],
])('%s in %s, moved by %i', (body, key, steps, moved) => {
  expect(transposeChart(body, key, steps)).toBe(moved);
});

test('labels and invalid chords are never transposed', () => {
  const labels =
    '[Chorus] [Bridge] [N.C.] [x2] [Fade Out] [Add] [Bass] [Do] [End] [Coda] [A part] [H7] [Gxyz]';
  fc.assert(fc.property(anyKey, anySteps, (key, steps) => transposeChart(labels, key, steps) === labels));
});

test('transposing moves each root and bass by n and nothing else, and going back keeps every pitch', () => {
  fc.assert(
    fc.property(anyChart, anyKey, anySteps, (body, key, steps) => {
      const moved = transposeChart(body, key, steps);
      const up = (pitch) => (pitch === null ? null : toPitch(pitch + steps));
      expect(chordsOf(moved)).toEqual(
        chordsOf(body).map((chord) => ({ ...chord, root: up(chord.root), bass: up(chord.bass) })),
      );
      expect(chordsOf(transposeChart(moved, key, -steps))).toEqual(chordsOf(body));
    }),
  );
});

test('lyrics never change', () => {
  fc.assert(
    fc.property(anyChart, anyKey, anySteps, (body, key, steps) => {
      expect(transposeChart(body, key, steps).replace(BRACKETED, '[]')).toBe(body.replace(BRACKETED, '[]'));
    }),
  );
});

test('the capo keeps the written shapes where it can, or finds open ones', () => {
  expect(fingeringOf('G', { steps: 2, capo: null })).toEqual({ key: 'A', capo: 2, shapes: 'G' });
  expect(fingeringOf('G', { steps: -2, capo: null })).toEqual({ key: 'F', capo: 1, shapes: 'E' });
  expect(fingeringOf('Bb', { steps: 0, capo: 3 })).toEqual({ key: 'Bb', capo: 3, shapes: 'G' });
  fc.assert(
    fc.property(anyKey, anySteps, (written, steps) => {
      const { key, capo, shapes } = fingeringOf(written, { steps, capo: null });
      return capo <= 7 && toPitch(pitchOf(shapes) + capo) === pitchOf(key);
    }),
  );
});

test('a key offers its own chords', () => {
  expect(chordsOfKey('F').join(' ')).toBe('F Bb C Dm Gm Am C7');
  expect(chordsOfKey('Bm').join(' ')).toBe('Bm Em F#m D G A F#7');
});
