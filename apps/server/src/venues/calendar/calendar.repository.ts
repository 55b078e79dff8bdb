import { Injectable } from '@nestjs/common';
import { addDays, dayIn, momentAt, type CalendarNight, type CalendarShow, type Day } from '@roomtone/core';
import { Database, sql } from '../../database/database';

interface Span {
  first: Day;
  last: Day;
}

/** From the earliest to the latest of some days, of which there is at least one. */
export const spanOf = (days: Day[]): Span => ({
  first: days.reduce((one, other) => (one < other ? one : other)),
  last: days.reduce((one, other) => (one > other ? one : other)),
});

@Injectable()
export class CalendarRepository {
  constructor(private readonly db: Database) {}

  async closedByDay(venueId: string, { first, last }: Span): Promise<Record<Day, boolean>> {
    const nights = await this.db.many<{ day: Day; closed: boolean }>(sql`
      SELECT day, closed FROM venue_nights WHERE venue_id = ${venueId} AND day BETWEEN ${first} AND ${last}`);
    return Object.fromEntries(nights.map(({ day, closed }) => [day, closed]));
  }

  saveNight(venueId: string, day: Day, closed: boolean) {
    return this.db.run(sql`
      INSERT INTO venue_nights (venue_id, day, closed) VALUES (${venueId}, ${day}, ${closed})
      ON CONFLICT (venue_id, day) DO UPDATE SET closed = excluded.closed`);
  }

  removeNight(venueId: string, day: Day) {
    return this.db.run(sql`DELETE FROM venue_nights WHERE venue_id = ${venueId} AND day = ${day}`);
  }

  shows(venueId: string, { first, last }: Span) {
    return this.db.many<CalendarShow>(sql`
      SELECT id, date AS day, status, doors_at, ARRAY(
        SELECT json_build_object('name', name) FROM gig_acts WHERE gig_id = gigs.id ORDER BY position
      ) AS bill
      FROM gigs
      WHERE venue_id = ${venueId} AND date BETWEEN ${first} AND ${last} AND status <> 'cancelled'`);
  }

  async openMics({ id, timeZone }: { id: string; timeZone: string }, { first, last }: Span) {
    const openMics = await this.db.many<CalendarNight['openMics'][number]>(sql`
      SELECT id, title, starts_at FROM open_mics
      WHERE venue_id = ${id} AND starts_at >= ${momentAt(first, '00:00', timeZone)}
        AND starts_at < ${momentAt(addDays(last, 1), '00:00', timeZone)}
      ORDER BY starts_at`);
    return openMics.map((openMic) => ({ ...openMic, day: dayIn(openMic.startsAt, timeZone) }));
  }

  pendingRequests(venueId: string, { first, last }: Span) {
    return this.db.many<{ id: string; actName: string; day: Day }>(sql`
      SELECT request.id, coalesce(bands.name, guest_name) AS act_name, day
      FROM booking_requests AS request
      JOIN requested_dates ON request_id = request.id
      LEFT JOIN bands ON bands.id = band_id
      WHERE venue_id = ${venueId} AND status = 'pending' AND day BETWEEN ${first} AND ${last}
      ORDER BY request.created_at`);
  }
}
