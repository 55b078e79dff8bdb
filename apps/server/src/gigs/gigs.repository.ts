import { Injectable } from '@nestjs/common';
import {
  daySchema,
  idSchema,
  type BilledAct,
  type Day,
  type GigChanges,
  type GigQuery,
  type GigSummary,
  type NewBandGig,
  type NewVenueGig,
  type Workspace,
} from '@roomtone/core';
import { z } from 'zod';
import { assignments } from '../database/assignments';
import { Database, empty, raw, sql } from '../database/database';
import { readCursor, toPage } from '../database/paging';

/** A gig with what only its hosts may see. */
export interface GigRecord extends GigSummary {
  shareToken: string | null;
  bill: (BilledAct & { contactEmail: string | null })[];
}

export const gigCursorSchema = z.tuple([daySchema, idSchema]);

const GIG_WITH_BILL = sql`
  gigs.*,
  ARRAY(
    SELECT json_build_object(
      'id', act.id, 'bandId', act.band_id, 'name', name, 'setMinutes', set_minutes, 'contactEmail', contact_email,
      'advanceState', CASE WHEN sent_at IS NULL THEN 'unsent' WHEN changed_parts = '{}' THEN 'sent' ELSE 'changed' END
    )
    FROM gig_acts AS act LEFT JOIN advances ON act_id = act.id
    WHERE act.gig_id = gigs.id ORDER BY position
  ) AS bill`;

const isComing = (now: Date) =>
  sql`status IN ('hold', 'confirmed') AND date >= (${now}::timestamptz AT TIME ZONE time_zone)::date`;

@Injectable()
export class GigsRepository {
  constructor(private readonly db: Database) {}

  get(id: string) {
    return this.db.one<GigRecord>(sql`SELECT ${GIG_WITH_BILL} FROM gigs WHERE id = ${id}`);
  }

  /** Reads a gig once no other transaction is changing it, and keeps it so until this one ends. */
  async lock(id: string) {
    await this.db.run(sql`SELECT FROM gigs WHERE id = ${id} FOR UPDATE`);
    return this.get(id);
  }

  findShared(shareToken: string) {
    return this.db.maybe<{ id: string }>(sql`SELECT id FROM gigs WHERE share_token = ${shareToken}`);
  }

  /** Coming gigs from `tonight` on, or past ones from the latest back. */
  async listOf({ id, kind }: Workspace, tonight: Day, { when, cursor, limit }: GigQuery) {
    const last = readCursor(cursor, gigCursorSchema);
    const [side, beyond, order] =
      when === 'upcoming' ? ['>=', '>', 'date, id'] : ['<', '<', 'date DESC, id DESC'];
    const own =
      kind === 'venue'
        ? sql`SELECT id, date FROM gigs WHERE venue_id = ${id}`
        : sql`SELECT gig_id AS id, gig_date AS date FROM gig_acts WHERE band_id = ${id}`;
    const rows = await this.db.many<GigRecord>(sql`
      SELECT ${GIG_WITH_BILL} FROM gigs
      WHERE id = ANY(ARRAY(
        SELECT id FROM (${own}) AS own
        WHERE date ${raw(side)} ${tonight} ${last ? sql`AND (date, id) ${raw(beyond)} (${last[0]}, ${last[1]})` : empty}
        ORDER BY ${raw(order)} LIMIT ${limit + 1}
      ))
      ORDER BY ${raw(order)}`);
    return toPage(rows, limit, (gig) => [gig.date, gig.id]);
  }

  confirmedUpTo(day: Day) {
    return this.db.many<Pick<GigRecord, 'id' | 'date' | 'timeZone' | 'status'>>(
      sql`SELECT id, date, time_zone, status FROM gigs WHERE status = 'confirmed' AND date <= ${day}`,
    );
  }

  comingAt(venueId: string, now: Date) {
    return this.db.many<{ id: string }>(
      sql`SELECT id FROM gigs WHERE venue_id = ${venueId} AND ${isComing(now)}`,
    );
  }

  comingWith(bandId: string, now: Date) {
    return this.db.many<GigRecord>(sql`
      SELECT ${GIG_WITH_BILL} FROM gigs
      WHERE id IN (SELECT gig_id FROM gig_acts WHERE band_id = ${bandId}) AND ${isComing(now)}`);
  }

  /** Adds nothing where the venue has a gig that night. */
  addAtVenue(venueId: string, { date, doorsAt, status }: NewVenueGig) {
    return this.db.maybe<{ id: string }>(sql`
      INSERT INTO gigs (venue_id, venue_name, address, time_zone, date, doors_at, status)
      SELECT id, name, full_address(venues), time_zone, ${date}, ${doorsAt}, ${status} FROM venues WHERE id = ${venueId}
      ON CONFLICT DO NOTHING RETURNING id`);
  }

  addOwn(band: Workspace, { venueName, address = '', date, doorsAt, status }: NewBandGig) {
    return this.db.one<{ id: string }>(sql`
      INSERT INTO gigs (own_band_id, venue_name, address, time_zone, date, doors_at, status)
      VALUES (${band.id}, ${venueName}, ${address}, ${band.timeZone}, ${date}, ${doorsAt}, ${status}) RETURNING id`);
  }

  update(id: string, { venueName, address, date, doorsAt, status }: GigChanges) {
    const columns = assignments({ venue_name: venueName, address, date, doors_at: doorsAt, status });
    return this.db.run(sql`UPDATE gigs SET ${columns} WHERE id = ${id}`);
  }

  setShareToken(id: string, shareToken: string | null) {
    return this.db.run(sql`UPDATE gigs SET share_token = ${shareToken} WHERE id = ${id}`);
  }

  removeOwn(id: string) {
    return this.db.run(sql`DELETE FROM gigs WHERE id = ${id} AND own_band_id IS NOT NULL`);
  }
}
