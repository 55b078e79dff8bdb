import { calendarDay, formatDay } from '@roomtone/core';
import { inDays } from '../../apps/server/test/gigs/support';
import { button } from './test';

/** A day of next month, all of which lies ahead whenever a test runs. */
export const nextMonth = (date) => calendarDay(inDays(0)).add(1, 'month').date(date).format('YYYY-MM-DD');

export async function tapDays(page, ...dates) {
  for (const date of dates)
    await button(page, new RegExp(`^${formatDay(nextMonth(date), 'long')}(,|$)`)).click();
}
