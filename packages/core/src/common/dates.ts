import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date with no zone: "2027-02-12". */
export type Day = string;
/** A wall-clock time with no zone: "19:30". */
export type TimeOfDay = string;
/** An instant, as a Date or an ISO 8601 string. */
export type Moment = Date | string;

const DAY_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;

// dayjs's timezone plugin parses `toLocaleString`, which Hermes cannot, so zones go through Intl's parts.
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const clock =
    clocks.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  clocks.set(key, clock);
  return clock;
}

/** Named zones only: PostgreSQL reads a bare offset with the opposite sign. */
export function isTimeZone(name: string): boolean {
  try {
    return /^[A-Za-z]/.test(name) && Boolean(clockOf(name));
  } catch {
    return false;
  }
}

export function localTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** What the calendar and the clock on the wall show in a zone at a moment. */
export function wallClock(moment: Moment, timeZone: string): { day: Day; time: TimeOfDay } {
  const parts = clockOf(timeZone).formatToParts(new Date(moment));
  const part = (type: Intl.DateTimeFormatPartTypes) => parts.find((each) => each.type === type)?.value ?? '';
  return {
    day: `${part('year')}-${part('month')}-${part('day')}`,
    // Hermes on Android calls the hour after midnight 24.
    time: `${part('hour').replace('24', '00')}:${part('minute')}`,
  };
}

export function dayIn(moment: Moment, timeZone: string): Day {
  return wallClock(moment, timeZone).day;
}

/** The moment a zone's clocks show a time. A repeated hour gives its first pass; a skipped one moves forward. */
export function momentAt(day: Day, time: TimeOfDay, timeZone: string): Date {
  const wanted = Date.parse(`${day}T${time}:00Z`);
  const shownAt = (instant: number) => {
    const wall = wallClock(new Date(instant), timeZone);
    return Date.parse(`${wall.day}T${wall.time}:00Z`);
  };
  const usingOffsetAt = (instant: number) => wanted - (shownAt(instant) - instant);
  const before = usingOffsetAt(wanted - DAY_MS);
  const after = usingOffsetAt(wanted + DAY_MS);
  return new Date(shownAt(before) !== wanted && shownAt(after) === wanted ? after : before);
}

export function addSeconds(moment: Moment, seconds: number): Date {
  return new Date(new Date(moment).getTime() + seconds * 1000);
}

/** A day, for calendar arithmetic and formatting that no time zone disturbs. */
export function calendarDay(day: Day): dayjs.Dayjs {
  return dayjs.utc(day);
}

export function addDays(day: Day, days: number): Day {
  return calendarDay(day).add(days, 'day').format(DAY_FORMAT);
}

export function daysBetween(from: Day, to: Day): number {
  return calendarDay(to).diff(calendarDay(from), 'day');
}

/** Sunday is 0. */
export function weekdayOf(day: Day): number {
  return calendarDay(day).day();
}
