import type { Resource } from '../access/resources';
import { sql } from '../database/database';

/** Held by its venue and by every band on its bill. */
export const GIG: Resource = {
  name: 'gig',
  holders: (id) => sql`
    SELECT venue_id FROM gigs WHERE id = ${id} UNION ALL SELECT band_id FROM gig_acts WHERE gig_id = ${id}`,
};

/** A gig, held only by who runs it: its venue, or the band whose own gig it is. */
export const HOSTED_GIG: Resource = {
  name: 'hostedGig',
  holders: (id) => sql`SELECT coalesce(venue_id, own_band_id) FROM gigs WHERE id = ${id}`,
};

/** A place on a bill, held by its band or, for an outside act, by who runs the gig. */
export const ACT: Resource = {
  name: 'act',
  holders: (id) => sql`
    SELECT coalesce(band_id, venue_id, own_band_id)
    FROM gig_acts JOIN gigs ON gigs.id = gig_id WHERE gig_acts.id = ${id}`,
};

/** A place on a bill, held only by who runs the gig. */
export const HOSTED_ACT: Resource = {
  name: 'hostedAct',
  holders: (id) => sql`
    SELECT coalesce(venue_id, own_band_id) FROM gig_acts JOIN gigs ON gigs.id = gig_id WHERE gig_acts.id = ${id}`,
};
