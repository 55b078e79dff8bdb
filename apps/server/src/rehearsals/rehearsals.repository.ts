import { Injectable } from '@nestjs/common';
import type { Day, Rehearsal, RehearsalPlan, ScheduleQuery } from '@roomtone/core';
import { Database, sql } from '../database/database';
import { isOnAt } from './is-on-at';
import { awayFromNow, timelinePage } from './timeline';

export interface StoredRehearsal extends Rehearsal {
  revision: number;
}

@Injectable()
export class RehearsalsRepository {
  constructor(private readonly db: Database) {}

  async page(bandId: string, query: ScheduleQuery, now: Date) {
    const rows = await this.db.many<StoredRehearsal>(
      sql`SELECT * FROM rehearsals WHERE band_id = ${bandId} AND ${awayFromNow(query, now)}`,
    );
    return timelinePage(rows, query);
  }

  get(id: string) {
    return this.db.one<StoredRehearsal>(sql`SELECT * FROM rehearsals WHERE id = ${id}`);
  }

  lock(id: string) {
    return this.db.one<StoredRehearsal>(sql`SELECT * FROM rehearsals WHERE id = ${id} FOR NO KEY UPDATE`);
  }

  async add(bandId: string, { title, place, startsAt, endsAt }: RehearsalPlan): Promise<string> {
    const { id } = await this.db.one<{ id: string }>(sql`
      INSERT INTO rehearsals (band_id, title, place, starts_at, ends_at)
      VALUES (${bandId}, ${title}, ${place}, ${startsAt}, ${endsAt}) RETURNING id`);
    return id;
  }

  /** Returns whether the plan differed. */
  async change(id: string, { title, place, startsAt, endsAt }: RehearsalPlan): Promise<boolean> {
    const plan = sql`(${title}, ${place}, ${startsAt}::timestamptz, ${endsAt}::timestamptz)`;
    const changed = await this.db.run(sql`
      UPDATE rehearsals SET (title, place, starts_at, ends_at) = ${plan}, revision = revision + 1
      WHERE id = ${id} AND (title, place, starts_at, ends_at) <> ${plan}`);
    return changed > 0;
  }

  cancel(id: string, now: Date) {
    return this.db.run(
      sql`UPDATE rehearsals SET cancelled_at = ${now}, revision = revision + 1 WHERE id = ${id}`,
    );
  }

  /** Gives a rehearsal the loose takes recorded during it, and frees those of a night that it has left. */
  async gatherTakes(id: string, night: Day): Promise<void> {
    await this.db.run(sql`
      UPDATE takes SET rehearsal_id = NULL FROM rehearsals
      WHERE rehearsals.id = ${id} AND rehearsal_id = rehearsals.id
        AND (cancelled_at IS NOT NULL OR session_date <> ${night})`);
    await this.db.run(sql`
      UPDATE takes SET rehearsal_id = rehearsals.id FROM rehearsals
      WHERE rehearsals.id = ${id} AND takes.band_id = rehearsals.band_id AND session_date = ${night}
        AND rehearsal_id IS NULL AND deleted_at IS NULL AND ${isOnAt(sql`recorded_at`)}`);
  }
}
