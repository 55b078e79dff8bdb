import { ConflictException, Injectable } from '@nestjs/common';
import {
  idSchema,
  momentSchema,
  type Day,
  type InboxRequest,
  type RequestsQuery,
  type RequestStatus,
} from '@roomtone/core';
import { z } from 'zod';
import { Database, empty, sql, type Sql } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';

export type RequestRow = Omit<InboxRequest, 'nearbyShows'>;

/** From a band, or from a guest: an act without an account. */
export interface NewRequest {
  venueId: string;
  dates: Day[];
  message: string;
  band?: { id: string; setListId: string | null };
  guest?: { name: string; email: string; links: string[] };
}

const REQUESTS = sql`
  SELECT request.*, venues.name AS venue_name, coalesce(bands.name, guest_name) AS act_name,
    guest_email AS act_email, users.display_name AS reviewer_name,
    ARRAY(SELECT day FROM requested_dates WHERE request_id = request.id ORDER BY day) AS dates,
    ARRAY(
      SELECT json_build_object('day', day, 'gigId', gig_id) FROM requested_dates
      WHERE request_id = request.id AND approved ORDER BY day
    ) AS approved,
    (
      SELECT json_build_object('titles', json_agg(title ORDER BY position), 'durationSec', coalesce(sum(duration_sec), 0))
      FROM set_items JOIN songs ON songs.id = song_id
      WHERE set_list_id = request.set_list_id AND section = 'main' HAVING count(*) > 0
    ) AS set
  FROM booking_requests AS request
  JOIN venues ON venues.id = venue_id
  LEFT JOIN bands ON bands.id = band_id
  LEFT JOIN users ON users.id = reviewed_by`;

const ONLY = { pending: sql`AND status = 'pending'`, answered: sql`AND status <> 'pending'` };
const newestKeySchema = z.tuple([momentSchema, idSchema]);

@Injectable()
export class RequestsRepository {
  constructor(private readonly db: Database) {}

  async add({ venueId, dates, message, band, guest }: NewRequest) {
    const { id } = await this.db.one<{ id: string }>(sql`
      INSERT INTO booking_requests (venue_id, message, band_id, set_list_id, guest_name, guest_email, links)
      VALUES (${venueId}, ${message}, ${band?.id}, ${band?.setListId}, ${guest?.name}, ${guest?.email}, ${guest?.links ?? []})
      RETURNING id`);
    await this.db.run(
      sql`INSERT INTO requested_dates (request_id, day) SELECT ${id}, unnest(${dates}::date[])`,
    );
    return this.find(id);
  }

  find(id: string) {
    return this.db.one<RequestRow>(sql`${REQUESTS} WHERE request.id = ${id}`);
  }

  listOfBand(bandId: string, query: RequestsQuery) {
    return this.list(sql`band_id = ${bandId}`, query);
  }

  listOfVenue(venueId: string, query: RequestsQuery) {
    return this.list(sql`venue_id = ${venueId}`, query);
  }

  pendingAt(venueId: string) {
    return this.db.many<RequestRow>(sql`${REQUESTS} WHERE venue_id = ${venueId} AND status = 'pending'`);
  }

  /** What the same act has asked of the same venue and is still waiting on. */
  pendingLike({ venueId, band, guest }: NewRequest) {
    return this.db.many<RequestRow>(sql`
      ${REQUESTS}
      WHERE venue_id = ${venueId} AND status = 'pending' AND (band_id = ${band?.id} OR guest_email = ${guest?.email})`);
  }

  async countPending(venueId: string): Promise<number> {
    const { count } = await this.db.one<{ count: number }>(
      sql`SELECT count(*) FROM booking_requests WHERE venue_id = ${venueId} AND status = 'pending'`,
    );
    return count;
  }

  /** Ends a request's wait. Of two people who try at once, the second is refused. */
  async settle(id: string, status: RequestStatus, review?: { userId: string; note: string }) {
    const changed = await this.db.run(sql`
      UPDATE booking_requests SET status = ${status}, reviewed_by = ${review?.userId}, note = ${review?.note ?? ''}
      WHERE id = ${id} AND status = 'pending'`);
    const request = await this.find(id);
    if (changed) return request;
    throw new ConflictException(
      `That request was ${request.status === 'withdrawn' ? 'withdrawn' : 'answered'} already`,
    );
  }

  approveDate(id: string, day: Day, gigId: string) {
    return this.db.run(
      sql`UPDATE requested_dates SET approved = true, gig_id = ${gigId} WHERE request_id = ${id} AND day = ${day}`,
    );
  }

  private async list(whose: Sql, { only, cursor, limit }: RequestsQuery) {
    const before = readCursor(cursor, newestKeySchema);
    const rows = await this.db.many<RequestRow>(sql`
      ${REQUESTS}
      WHERE ${whose} ${only ? ONLY[only] : empty}
        ${before ? sql`AND (request.created_at, request.id) < (${before[0]}, ${before[1]})` : empty}
      ORDER BY request.created_at DESC, request.id DESC LIMIT ${limit + 1}`);
    return toPage(rows, limit, (row) => [row.createdAt, row.id]);
  }
}
