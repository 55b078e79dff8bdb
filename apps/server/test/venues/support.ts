import type { Workspace } from '@roomtone/core';
import type { Person } from '../support/client';
import type { World } from '../support/world';

/** Puts a venue in the directory, without the review round trip. It books from today to two years on, unless told. */
export async function listVenue(
  world: World,
  owner: Person,
  venue: Workspace,
  fields = {},
): Promise<Workspace> {
  const rules = { minLeadDays: 0, maxLeadDays: 730, targetPerWeek: 3, closedWeekdays: [] };
  await owner.put(`/venues/${venue.id}/listing`, {
    ...venue,
    city: 'Providence',
    address: '41 Wharf Street',
    ...fields,
  });
  await owner.put(`/venues/${venue.id}/date-rules`, { ...rules, ...fields });
  await world.sql(`UPDATE venues SET directory_status = 'live' WHERE id = $1`, [venue.id]);
  return venue;
}

/** A listing that nobody runs, as `npm run admin` adds them. */
export async function addUnclaimedListing(world: World, fields: object): Promise<Workspace> {
  const founder = await world.person();
  const listing = await listVenue(world, founder, await world.venue(founder, fields), fields);
  await world.sql('DELETE FROM users WHERE id = $1', [founder.user.id]);
  return listing;
}
