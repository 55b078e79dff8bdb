import { z } from 'zod';
import { addDays, dayIn, wallClock, type Day, type Moment } from '../common/dates';

export const gigStatusSchema = z.enum(['hold', 'confirmed', 'cancelled', 'played']);
export type GigStatus = z.infer<typeof gigStatusSchema>;

export const GIG_STATUS_LABELS: Record<GigStatus, string> = {
  hold: 'Hold',
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
  played: 'Played',
};

interface DatedGig {
  date: Day;
  timeZone: string;
  status: GigStatus;
}

/** The date of the show night in progress, which lasts until 06:00 the next morning. */
export function showNightOf(now: Moment, timeZone: string): Day {
  const { day, time } = wallClock(now, timeZone);
  return time < '06:00' ? addDays(day, -1) : day;
}

/** A confirmed gig is played once its night is over, and no gig is played before its day. */
export function settledGigStatus({ date, timeZone, status }: DatedGig, now: Moment): GigStatus {
  if (status === 'confirmed' && date < showNightOf(now, timeZone)) return 'played';
  if (status === 'played' && date > dayIn(now, timeZone)) return 'confirmed';
  return status;
}

/** The other statuses that a gig can be given now, and would keep. */
export function gigStatusChoices(gig: DatedGig, now: Moment): GigStatus[] {
  const isOver = gig.date < showNightOf(now, gig.timeZone);
  return (['played', 'confirmed', 'hold', 'cancelled'] as const).filter(
    (status) =>
      status !== gig.status &&
      !(status === 'hold' && isOver) &&
      settledGigStatus({ ...gig, status }, now) === status,
  );
}
