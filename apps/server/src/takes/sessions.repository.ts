import { Injectable } from '@nestjs/common';
import type { Day, SessionQuery } from '@roomtone/core';
import { Database, join, sql } from '../database/database';
import { isOnAt } from '../rehearsals/is-on-at';
import { selectTakes, type TakeRow } from './take-rows';

type Filter = Pick<SessionQuery, 'songId' | 'starred' | 'date'>;

interface Rehearsal {
  id: string;
  startsAt: string;
}

function matching({ songId, starred, date }: Filter) {
  const conditions = [sql`deleted_at IS NULL`];
  if (songId) conditions.push(sql`song_id = ${songId}`);
  if (starred) conditions.push(sql`starred`);
  if (date) conditions.push(sql`session_date = ${date}`);
  return join(conditions, ' AND ');
}

@Injectable()
export class SessionsRepository {
  constructor(private readonly db: Database) {}

  /** The dates, newest first, that the next `limit` matching takes before a day fall on. */
  async datesBefore(bandId: string, filter: Filter, before: Day | undefined, limit: number): Promise<Day[]> {
    const takes = await this.db.many<{ sessionDate: Day }>(sql`
      SELECT session_date FROM takes
      WHERE band_id = ${bandId} AND ${matching(filter)} AND session_date < ${before ?? 'infinity'}
      ORDER BY session_date DESC LIMIT ${limit}`);
    return [...new Set(takes.map((take) => take.sessionDate))];
  }

  takesOn(bandId: string, dates: Day[], filter: Filter = {}) {
    return this.db.many<TakeRow>(
      selectTakes(
        sql`band_id = ${bandId} AND session_date = ANY (${dates}) AND deleted_at IS NULL`,
        matching(filter),
      ),
    );
  }

  rehearsal(id: string) {
    return this.db.maybe<Rehearsal>(sql`SELECT id, starts_at FROM rehearsals WHERE id = ${id}`);
  }

  rehearsalAt(bandId: string, moment: Date) {
    return this.db.maybe<Rehearsal>(sql`
      SELECT id, starts_at FROM rehearsals, CAST(${moment} AS timestamptz) AS moment
      WHERE band_id = ${bandId} AND ${isOnAt(sql`moment`)}
      ORDER BY moment BETWEEN starts_at AND ends_at DESC, starts_at DESC LIMIT 1`);
  }
}
