import { expect, test } from 'vitest';
import { guestRequestSchema } from './requests';

const post = (fields) =>
  guestRequestSchema.safeParse({
    name: 'Moth Choir',
    email: 'moth@example.com',
    dates: '2027-02-18',
    ...fields,
  });

test('links are read as people paste them', () => {
  expect(post({ links: ' moth.example/live,\r\n\r\nHttps://tube.example/@moth ; ' }).data?.links).toEqual([
    'https://moth.example/live',
    'https://tube.example/@moth',
  ]);
});

test.each(['javascript:alert(1)', 'ftp://moth.example', 'moth@example.com', 'our first album'])(
  '"%s" is not a link',
  (links) => {
    expect(post({ links }).error?.issues[0]?.message).toBe('Enter web addresses only, one on each line');
  },
);

test('a request has one to five different dates, in order', () => {
  const days = (...numbers) => numbers.map((number) => `2027-03-0${number}`);
  expect(post({ dates: days(3, 1, 3) }).data?.dates).toEqual(days(1, 3));
  expect(post({ dates: [] }).error?.issues[0]?.message).toBe('Pick at least one date');
  expect(post({ dates: undefined }).error?.issues[0]?.message).toBe('Pick at least one date');
  expect(post({ dates: days(1, 2, 3, 4, 5, 6) }).error?.issues[0]?.message).toBe('Pick at most 5 dates');
});
