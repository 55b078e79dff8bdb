import type { Clock } from '../../src/common/clock';

/** Runs like the real clock, from wherever a test puts it. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(moment: Date | string): void {
    this.offsetMs = new Date(moment).getTime() - Date.now();
  }

  advance({ minutes = 0, days = 0 }): void {
    this.offsetMs += (minutes + days * 24 * 60) * 60_000;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
