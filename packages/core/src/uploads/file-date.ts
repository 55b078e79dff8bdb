import { calendarDay, dayIn, momentAt, type Day, type TimeOfDay } from '../common/dates';
import { sessionDateOf } from '../takes/sessions';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;
const YEAR = '((?:19|20)\\d\\d)';
const ORDINAL = '(\\d\\d?)(?:st|nd|rd|th)?';
const GAP = '[-_., ]*';

/** How recorders and people write a date, with the order of its parts. "05-01-2027" could be either of two. */
const DATE_STYLES = [
  ['ymd', `${YEAR}[-_. ]?(\\d\\d)[-_. ]?(\\d\\d)(?=\\D|$|\\d{4})`],
  ['ymd', '(\\d\\d)(\\d\\d)(\\d\\d)(?=[-_]\\d{3})'],
  ['dmy', `${ORDINAL}${GAP}${MONTH}${GAP}${YEAR}`],
  ['mdy', `${MONTH}${GAP}${ORDINAL}[-_., ]+${YEAR}`],
].map(([order = '', pattern]) => ({ order, pattern: new RegExp(`(?:^|\\D)${pattern}(.*)`, 'i') }));

/** Four bare digits after a date are as often a counter as a time, so they are left alone. */
const TIME =
  /^(?:[-_T ]*|,? at )([01]?\d|2[0-3])(?:[-_.:h ]|(?=\d{4}))([0-5]\d)(?:[-_.:m ]?[0-5]\d)?(?!\d)\s*([ap]m\b)?/i;

/** Earlier than this, a file's date comes from a clock that nobody set. */
const EARLIEST = Date.UTC(2001, 0, 2);

function timeAtStart(text: string): TimeOfDay | undefined {
  const [, hour, minute, half] = TIME.exec(text) ?? [];
  if (!hour) return undefined;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

function dateInName(name: string, today: Day): { day: Day; time?: TimeOfDay } | undefined {
  for (const { order, pattern } of DATE_STYLES) {
    const [, ...parts] = pattern.exec(name) ?? [];
    const [year = '', month = '', date = ''] = [...'ymd'].map((part) => parts[order.indexOf(part)]);
    const monthNumber = String(MONTHS.indexOf(month.toLowerCase()) + 1 || month);
    const day = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${date.padStart(2, '0')}`;
    if (day <= today && calendarDay(day).format('YYYY-MM-DD') === day)
      return { day, time: timeAtStart(parts[3] ?? '') };
  }
  return undefined;
}

/** When a file was most likely recorded: by its name, else by the first believable of its own dates, else now. */
export function whenFileWasRecorded(
  { name, dates }: { name: string; dates: (number | undefined)[] },
  timeZone: string,
  now: Date,
): { recordedAt: Date; sessionDate: Day } {
  const at = (recordedAt: Date) => ({ recordedAt, sessionDate: sessionDateOf(recordedAt, timeZone) });
  const stamped = at(new Date(dates.find((date = 0) => date >= EARLIEST && date <= now.getTime()) ?? now));
  const named = dateInName(name, dayIn(now, timeZone));
  if (!named || (!named.time && named.day === stamped.sessionDate)) return stamped;
  return at(momentAt(named.day, named.time ?? '12:00', timeZone));
}
