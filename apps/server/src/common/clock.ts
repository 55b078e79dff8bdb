/** The time that rules go by. SQL takes it as a parameter wherever a rule depends on it. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
