import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatClock, formatLength, formatMoment } from './format';
import { foldText, initialsOf, safeFileName } from './text';

test('searches ignore case, accents, apostrophes and spacing', () => {
  expect(foldText('  Café  Ørsted’s ')).toBe(foldText('CAFE orsteds'));
});

test('initials skip "The" and punctuation', () => {
  expect(['The Late Ferries', 'Salt & Wire', 'vera'].map(initialsOf)).toEqual(['LF', 'SW', 'V']);
});

test('any text makes a short file name that stays in its folder', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const name = safeFileName(`../${text}`);
      expect(name).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
    }),
  );
});

test('times read as people say them', () => {
  expect([248.9, 3765].map(formatClock)).toEqual(['4:08', '1:02:45']);
  expect([45, 1860, 7200].map(formatLength)).toEqual(['45 sec', '31 min', '2 h']);
  expect(formatMoment('2027-02-13T00:30:00Z', 'America/New_York')).toBe('Fri, Feb 12, 7:30 pm');
});
