import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, calendarDay, wallClock } from '../common/dates';
import { whenFileWasRecorded } from './file-date';
import { mp4CreationTime } from './mp4-date';

const ZONE = 'America/New_York';
const NOW = new Date('2027-03-01T17:00:00Z');
const SAVED = Date.parse('2027-02-11T01:15:00Z');

function when(name, dates = [SAVED]) {
  const { recordedAt, sessionDate } = whenFileWasRecorded({ name, dates }, ZONE, NOW);
  return `${sessionDate} ${wallClock(recordedAt, ZONE).time}`;
}

test.each([
  ['2027-01-05 Harbor Lights.wav', '2027-01-05 12:00'],
  ['Recording_20270105_213045.m4a', '2027-01-05 21:30'],
  ['20270105213045.m4a', '2027-01-05 21:30'],
  ['Voice 270105_213045.m4a', '2027-01-05 21:30'],
  ['270105_0012.wav', '2027-01-05 12:00'],
  ['Audio 2027-01-05 at 9.30.12 PM.m4a', '2027-01-05 21:30'],
  ['2027-01-06 01.30.00.m4a', '2027-01-05 01:30'],
  ['jam January 5th, 2027.mp3', '2027-01-05 12:00'],
  ['2027-02-10 jam.mp3', '2027-02-10 20:15'],
])('%s was recorded in the session of %s', (name, expected) => expect(when(name)).toBe(expected));

test.each(['New Recording 12.m4a', '05-01-2027.wav', '2027-02-30.wav', '2028-01-05.wav', 'ZOOM0012.WAV'])(
  '%s goes by the file’s own date',
  (name) => expect(when(name)).toBe('2027-02-10 20:15'),
);

test('dates from a clock that was never set, or from the future, are passed over', () => {
  expect(when('a.wav', [undefined, Date.UTC(1904, 0), SAVED])).toBe('2027-02-10 20:15');
  expect(when('a.wav', [0, Date.UTC(2030, 0)])).toBe('2027-03-01 12:00');
});

test('any past day is found, however it is written', () => {
  const formats = fc.constantFrom('YYYY-MM-DD', 'YYYYMMDD', 'YYYY_MM_DD', 'D MMM YYYY', 'MMMM D, YYYY');
  fc.assert(
    fc.property(fc.nat(9000), formats, (daysAgo, format) => {
      const day = addDays('2027-03-01', -daysAgo);
      expect(when(`Slow Tide ${calendarDay(day).format(format)} take 2.m4a`)).toContain(day);
    }),
  );
});

function box(type, ...contents) {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...contents]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}
const creationTimeOf = (bytes) =>
  mp4CreationTime(async (offset, length) => bytes.subarray(offset, offset + length));

test('an m4a’s own date is found behind its sound, and a torn file has none', async () => {
  const header = Buffer.alloc(100);
  header.writeUInt32BE((SAVED - Date.UTC(1904, 0)) / 1000, 4);
  const file = Buffer.concat([
    box('ftyp', Buffer.alloc(20)),
    box('mdat', Buffer.alloc(5000)),
    box('moov', box('mvhd', header)),
  ]);
  expect(await creationTimeOf(file)).toBe(SAVED);
  expect(await creationTimeOf(file.subarray(0, 3000))).toBeUndefined();
  expect(await creationTimeOf(Buffer.alloc(64))).toBeUndefined();
});
