import { calendarDay, daysOfMonth, formatDay, weekdayOf, type Day } from '@roomtone/core';

export const monthsOn = (month: string, count: number) =>
  calendarDay(`${month}-01`).add(count, 'month').format('YYYY-MM');

/** A month as both embeds draw it, with whatever `describe` adds to each day. */
export function monthGrid<Details>(month: string, describe: (day: Day) => Details) {
  const first = `${month}-01`;
  return {
    title: formatDay(first, 'month'),
    blanks: weekdayOf(first),
    days: daysOfMonth(month).map((day, index) => ({
      day,
      number: index + 1,
      label: formatDay(day, 'long'),
      ...describe(day),
    })),
  };
}
