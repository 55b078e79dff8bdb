import { z } from 'zod';
import { addDays, dayIn, momentAt, wallClock, type Day, type Moment, type TimeOfDay } from '../common/dates';
import { momentSchema } from '../common/fields';
import { formatDay, formatTime } from '../common/format';

const LONGEST_HOURS = 18;

export interface TimeSlot {
  startsAt: string;
  endsAt: string;
}

/** A slot as the band's clocks show it. */
export interface WallSlot {
  day: Day;
  from: TimeOfDay;
  to: TimeOfDay;
}

const hoursIn = ({ startsAt, endsAt }: TimeSlot) => (Date.parse(endsAt) - Date.parse(startsAt)) / 3_600_000;

export const timeSlotSchema = z
  .object({ startsAt: momentSchema, endsAt: momentSchema })
  .refine((slot) => hoursIn(slot) > 0, { path: ['endsAt'], error: 'The end must come after the start' })
  .refine((slot) => hoursIn(slot) <= LONGEST_HOURS, {
    path: ['endsAt'],
    error: `That is over ${LONGEST_HOURS} hours. Check the end time.`,
  });

export const hasPassed = (moment: Moment, now: Moment) => new Date(moment) <= new Date(now);

/** An end that is earlier on the clock than the start falls after midnight. */
export function fromWallSlot({ day, from, to }: WallSlot, timeZone: string): TimeSlot {
  return {
    startsAt: momentAt(day, from, timeZone).toISOString(),
    endsAt: momentAt(to < from ? addDays(day, 1) : day, to, timeZone).toISOString(),
  };
}

export function toWallSlot({ startsAt, endsAt }: TimeSlot, timeZone: string): WallSlot {
  const { day, time } = wallClock(startsAt, timeZone);
  return { day, from: time, to: wallClock(endsAt, timeZone).time };
}

/** "7 – 10 pm", "11:30 am – 2 pm" */
export function formatSlotHours({ startsAt, endsAt }: TimeSlot, timeZone: string): string {
  const brief = (moment: Moment) => formatTime(moment, timeZone).replace(':00', '');
  const [from, to] = [brief(startsAt), brief(endsAt)];
  return `${from.slice(-2) === to.slice(-2) ? from.slice(0, -3) : from} – ${to}`;
}

/** "Fri, Feb 12, 7 – 10 pm" */
export function formatTimeSlot(slot: TimeSlot, timeZone: string): string {
  return `${formatDay(dayIn(slot.startsAt, timeZone))}, ${formatSlotHours(slot, timeZone)}`;
}
