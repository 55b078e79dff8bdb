import { addDays, weekdayOf, type Day } from '../common/dates';
import { countOf, formatDay } from '../common/format';

const sundayOf = (day: Day) => addDays(day, -weekdayOf(day));

/** Sunday to Saturday. */
export const weekAround = (day: Day): Day[] =>
  Array.from({ length: 7 }, (_, weekday) => addDays(sundayOf(day), weekday));

/** A sentence for each week that `adding` takes past the venue's target of show nights. */
export function weeklyTargetWarnings(target: number, booked: Day[], adding: Day[]): string[] {
  const nights = [...new Set([...booked, ...adding])];
  const weeks = new Set(adding.filter((day) => !booked.includes(day)).map(sundayOf));
  return [...weeks].sort().flatMap((sunday) => {
    const count = nights.filter((night) => sundayOf(night) === sunday).length;
    const week = `the week of ${formatDay(sunday, 'brief')}`;
    return count > target
      ? `That makes ${countOf(count, 'night')} in ${week}; your target is ${target}.`
      : [];
  });
}
