import { calendarDay, wallClock, type Day, type Moment, type TimeOfDay } from './dates';

const DAY_STYLES = {
  brief: 'MMM D',
  short: 'ddd, MMM D',
  long: 'dddd, MMM D',
  dated: 'ddd, MMM D, YYYY',
  full: 'dddd, MMMM D, YYYY',
  month: 'MMMM YYYY',
};

/** "Fri, Feb 12" */
export function formatDay(day: Day, style: keyof typeof DAY_STYLES = 'short'): string {
  return calendarDay(day).format(DAY_STYLES[style]);
}

/** "7:30 pm" */
export function formatTimeOfDay(time: TimeOfDay): string {
  return calendarDay(`2000-01-01T${time}`).format('h:mm a');
}

/** "7:30 pm" */
export function formatTime(moment: Moment, timeZone: string): string {
  return formatTimeOfDay(wallClock(moment, timeZone).time);
}

/** "Fri, Feb 12, 7:30 pm" */
export function formatMoment(moment: Moment, timeZone: string): string {
  const { day, time } = wallClock(moment, timeZone);
  return `${formatDay(day)}, ${formatTimeOfDay(time)}`;
}

/** "New York time" */
export function formatTimeZone(timeZone: string): string {
  return `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}

/** "4:08", "1:02:45" */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const two = (value: number) => String(value).padStart(2, '0');
  return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(whole % 60)}`;
}

/** "45 sec", "31 min", "2 h 5 min" */
export function formatLength(seconds: number): string {
  if (seconds < 60) return `${Math.floor(seconds)} sec`;
  const minutes = Math.round(seconds / 60);
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return parts.filter(Boolean).join(' ');
}

/** "840 KB", "12.5 MB" */
export function formatBytes(bytes: number): string {
  const megabytes = bytes / 2 ** 20;
  if (megabytes < 1) return `${Math.ceil(bytes / 1024)} KB`;
  return megabytes < 1024 ? `${+megabytes.toFixed(1)} MB` : `${+(megabytes / 1024).toFixed(1)} GB`;
}

/** "1 take", "7 takes" */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`;
}

/** The details that are present, as a caption: "Take 2 · 4:08". */
export function joinDetails(...details: (string | false | 0 | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
