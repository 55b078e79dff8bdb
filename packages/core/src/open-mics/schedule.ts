import { addDays, addSeconds, momentAt, wallClock } from '../common/dates';

export const SIGNUP_STATES = ['open', 'full', 'closed'] as const;
export type SignupState = (typeof SIGNUP_STATES)[number];

export const SIGNUP_STATE_LABELS: Record<SignupState, string> = {
  open: 'Sign-ups open',
  full: 'List full',
  closed: 'Sign-ups closed',
};

interface Slots {
  startsAt: string;
  slotCount: number;
  slotMinutes: number;
}

interface Times {
  startsAt: string;
  lockAt: string;
}

/** When the performer in a place, counted from 1, goes on. */
export const slotStart = ({ startsAt, slotMinutes }: Omit<Slots, 'slotCount'>, place: number) =>
  addSeconds(startsAt, (place - 1) * slotMinutes * 60);

export const openMicEnd = (slots: Slots) => slotStart(slots, slots.slotCount + 1);

/** The host's own lock or unlock outranks `lockAt`, until the night is over. */
export function signupStateOf(
  openMic: Slots & Times & { taken: number; lockedByHost: boolean | null },
  now: Date,
): SignupState {
  const locked = openMic.lockedByHost ?? now >= new Date(openMic.lockAt);
  if (locked || now >= openMicEnd(openMic)) return 'closed';
  return openMic.taken < openMic.slotCount ? 'open' : 'full';
}

/** The same weekday and clock times a week on; for an old night, in the first week that is still to come. */
export function timesNextWeek({ startsAt, lockAt }: Times, timeZone: string, now: Date): Times {
  function weeksOn(moment: string, weeks: number): Date {
    const { day, time } = wallClock(moment, timeZone);
    return momentAt(addDays(day, 7 * weeks), time, timeZone);
  }

  let weeks = 1;
  while (weeksOn(startsAt, weeks) <= now) weeks++;
  return { startsAt: weeksOn(startsAt, weeks).toISOString(), lockAt: weeksOn(lockAt, weeks).toISOString() };
}
