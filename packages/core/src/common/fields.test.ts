import { expect, test } from 'vitest';
import { daySchema, longText, momentSchema, requiredLine } from './fields';

test('text as people paste it comes out clean', () => {
  expect(requiredLine(20, 'Enter it').parse(' Cafe\u0301\u00a0\tBlue\0\r\n')).toBe('Café Blue');
  expect(longText(20).parse('one\r\ntwo\rthree\n\n')).toBe('one\ntwo\nthree');
});

test('dates that the database cannot hold are refused by name', () => {
  expect(() => daySchema.parse('0000-01-01')).toThrow('between 1900 and 2199');
  expect(() => momentSchema.parse('2027-01-05T19:00:00-23:59')).toThrow('No time zone has that offset');
  expect(momentSchema.parse('2027-01-05T19:00:00+14:00')).toBe('2027-01-05T19:00:00+14:00');
});
