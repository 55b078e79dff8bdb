import { Injectable } from '@nestjs/common';
import { foldText, type DirectoryStatus, type ListingInput, type NewVenue } from '@roomtone/core';
import { Database, sql } from '../../database/database';
import { searchTextOf } from '../directory/search-text';

interface StatusMove {
  from: DirectoryStatus[];
  to: DirectoryStatus;
  rejection?: string;
}

@Injectable()
export class ListingsRepository {
  constructor(private readonly db: Database) {}

  addLive({ name, city, timeZone }: NewVenue) {
    return this.db.one<{ id: string }>(sql`
      INSERT INTO venues (name, city, time_zone, directory_status)
      VALUES (${name}, ${city}, ${timeZone}, 'live') RETURNING id`);
  }

  save(id: string, listing: ListingInput) {
    const { name, city } = listing;
    return this.db.run(sql`
      UPDATE venues
      SET name = ${name}, city = ${city}, address = ${listing.address}, website = ${listing.website},
        description = ${listing.description}, photo_id = ${listing.photoId}, capacity = ${listing.capacity},
        time_zone = ${listing.timeZone}, lat = ${listing.lat}, lng = ${listing.lng},
        sort_name = ${foldText(name).replace(/^the /, '')}, search_text = ${searchTextOf(name, city)}
      WHERE id = ${id}`);
  }

  /** Gives the venue if its listing was in one of the `from` states. */
  move(id: string, { from, to, rejection = '' }: StatusMove) {
    return this.db.maybe<{ name: string }>(sql`
      UPDATE venues SET directory_status = ${to}, rejection = ${rejection}
      WHERE id = ${id} AND directory_status = ANY(${from}) RETURNING name`);
  }

  listSubmitted() {
    return this.db.many<ListingInput & { id: string; owners: string[] }>(sql`
      SELECT *, ARRAY(
        SELECT email FROM memberships JOIN users ON users.id = user_id
        WHERE workspace_id = venues.id AND role = 'owner'
      ) AS owners
      FROM venues WHERE directory_status = 'submitted' ORDER BY created_at`);
  }
}
