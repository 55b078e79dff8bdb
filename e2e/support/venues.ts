import type { Locator, Page } from '@playwright/test';
import { formatDay, type Day } from '@roomtone/core';
import type { World } from '../../apps/server/test/support/world';
import { listVenue } from '../../apps/server/test/venues/support';

/** A listed venue with its owner and a booker, and a band that would like to play it. */
export async function venueAndBand(world: World, venueFields = {}) {
  const [olive, sam, vera] = await Promise.all(
    ['Olive Marsh', 'Sam Whitlock', 'Vera Lind'].map((name) => world.person(name)),
  );
  const venue = await listVenue(world, olive, await world.venue(olive, venueFields), venueFields);
  await world.join(sam, venue);
  return { olive, sam, vera, venue, band: await world.band(vera) };
}

/** Turns a calendar, in the app or in an embed, to a day's month, and gives that day's control. */
export async function dayOnCalendar(scope: Page | Locator, day: Day, role: 'button' | 'checkbox' = 'button') {
  const title = scope.getByRole('heading', { name: /^[A-Z][a-z]+ \d{4}$/ });
  for (let shown; (shown = await title.textContent()) !== formatDay(day, 'month');) {
    const isLater = new Date(`15 ${shown}`) < new Date(day);
    await scope.getByRole('button', { name: isLater ? 'Next month' : 'Previous month' }).click();
  }
  return scope.getByRole(role, { name: new RegExp(`^${formatDay(day, 'long')}(,|$)`) });
}
