import { Injectable } from '@nestjs/common';
import type { ActChanges } from '@roomtone/core';
import { assignments } from '../../database/assignments';
import { Database, sql } from '../../database/database';

/** A band on Roomtone by its id, or any other act by its name. */
export interface NewAct {
  bandId?: string | null;
  name?: string;
  contactEmail?: string | null;
  setMinutes?: number | null;
}

@Injectable()
export class BillRepository {
  constructor(private readonly db: Database) {}

  get(actId: string) {
    return this.db.one<{ id: string; gigId: string; bandId: string | null; name: string }>(
      sql`SELECT id, gig_id, band_id, name FROM gig_acts WHERE id = ${actId}`,
    );
  }

  add(gigId: string, { bandId, name, contactEmail, setMinutes }: NewAct) {
    return this.db.run(sql`
      INSERT INTO gig_acts (gig_id, gig_date, band_id, name, contact_email, set_minutes, position)
      SELECT id, date, ${bandId}, coalesce((SELECT name FROM bands WHERE id = ${bandId}), ${name}),
        ${contactEmail}, ${setMinutes}, (SELECT coalesce(max(position), 0) + 1 FROM gig_acts WHERE gig_id = gigs.id)
      FROM gigs WHERE id = ${gigId}`);
  }

  update(actId: string, { name, setMinutes }: ActChanges) {
    return this.db.run(sql`
      UPDATE gig_acts SET ${assignments({ name, set_minutes: setMinutes })} WHERE id = ${actId}`);
  }

  /** Acts that `actIds` leaves out, such as one that a colleague just added, follow in their old order. */
  reorder(gigId: string, actIds: string[]) {
    return this.db.run(sql`
      UPDATE gig_acts SET position = placed.position
      FROM (
        SELECT id, row_number() OVER (ORDER BY array_position(${actIds}::uuid[], id), position) AS position
        FROM gig_acts WHERE gig_id = ${gigId}
      ) AS placed
      WHERE placed.id = gig_acts.id`);
  }

  remove(actId: string) {
    return this.db.run(sql`DELETE FROM gig_acts WHERE id = ${actId}`);
  }
}
