import { Injectable } from '@nestjs/common';
import type { ClaimInput, ListingClaim } from '@roomtone/core';
import { Database, sql, type Sql } from '../../database/database';

export interface ClaimRow extends ListingClaim {
  id: string;
  venueId: string;
  venueName: string;
  listingWebsite: string;
  note: string;
}

const claimsWhere = (condition: Sql) => sql`
  SELECT claim.*, venue.name AS venue_name, listing.name AS listing_name, listing.website AS listing_website
  FROM listing_claims AS claim
  JOIN venues AS venue ON venue.id = venue_id
  JOIN venues AS listing ON listing.id = listing_id
  WHERE ${condition} ORDER BY claim.created_at`;

@Injectable()
export class ClaimsRepository {
  constructor(private readonly db: Database) {}

  /** A venue has one claim at a time. A new one gets a new id, so that no review of the old one can grant it. */
  async replace(venueId: string, claim: ClaimInput & { tokenHash: string | null; createdAt: Date }) {
    await this.db.run(sql`
      INSERT INTO listing_claims (venue_id, listing_id, email, note, status, token_hash, created_at)
      VALUES (${venueId}, ${claim.listingId}, ${claim.email}, ${claim.note},
        ${claim.tokenHash ? 'mailed' : 'in_review'}, ${claim.tokenHash}, ${claim.createdAt})
      ON CONFLICT (venue_id) DO UPDATE
      SET id = excluded.id, listing_id = excluded.listing_id, email = excluded.email, note = excluded.note,
        status = excluded.status, token_hash = excluded.token_hash, rejection = '', created_at = excluded.created_at`);
    return this.db.one<ClaimRow>(claimsWhere(sql`venue_id = ${venueId}`));
  }

  findOf(venueId: string) {
    return this.db.maybe<ClaimRow>(claimsWhere(sql`venue_id = ${venueId}`));
  }

  findMailed(tokenHash: string, since: Date) {
    return this.db.maybe<ClaimRow>(
      claimsWhere(sql`token_hash = ${tokenHash} AND claim.created_at > ${since}`),
    );
  }

  findInReview(id: string) {
    return this.db.maybe<ClaimRow>(claimsWhere(sql`claim.id = ${id} AND status = 'in_review'`));
  }

  listInReview() {
    return this.db.many<ClaimRow>(claimsWhere(sql`status = 'in_review'`));
  }

  reject(id: string, rejection: string) {
    return this.db.run(
      sql`UPDATE listing_claims SET status = 'rejected', rejection = ${rejection} WHERE id = ${id}`,
    );
  }

  removeOf(venueId: string) {
    return this.db.run(sql`DELETE FROM listing_claims WHERE venue_id = ${venueId}`);
  }
}
