import { heldBy, type Resource } from '../access/resources';
import { sql } from '../database/database';

/** A gig, held by its venue alone: its bands see neither buyers nor takings. */
export const VENUE_GIG = heldBy('venueGig', 'gigs', 'venue_id');

export const ORDER: Resource = {
  name: 'order',
  holders: (id) => sql`SELECT venue_id FROM orders JOIN gigs ON gigs.id = gig_id WHERE orders.id = ${id}`,
};
