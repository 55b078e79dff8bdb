import { Injectable } from '@nestjs/common';
import type { Signup } from '@roomtone/core';
import type { Resource } from '../access/resources';
import { Database, sql } from '../database/database';

export const SIGNUP: Resource = {
  name: 'signup',
  holders: (id) => sql`
    SELECT venue_id FROM open_mic_signups AS signup JOIN open_mics ON open_mics.id = open_mic_id
    WHERE signup.id = ${id}`,
};

export type NewSignup = Omit<Signup, 'id' | 'place'>;

@Injectable()
export class SignupsRepository {
  constructor(private readonly db: Database) {}

  /** The running order of each of some nights. */
  listOf(...openMicIds: string[]) {
    return this.db.many<Signup & { openMicId: string }>(sql`
      SELECT id, open_mic_id, performer_name, email, instrument, songs, with_house_band,
        row_number() OVER (PARTITION BY open_mic_id ORDER BY position) AS place
      FROM open_mic_signups
      WHERE open_mic_id = ANY(${openMicIds}) AND status = 'active'
      ORDER BY position`);
  }

  addLast(openMicId: string, { performerName, email, instrument, songs, withHouseBand }: NewSignup) {
    return this.db.one<{ id: string }>(sql`
      INSERT INTO open_mic_signups (open_mic_id, performer_name, email, instrument, songs, with_house_band, position)
      VALUES (
        ${openMicId}, ${performerName}, ${email}, ${instrument}, ${songs}, ${withHouseBand},
        (SELECT coalesce(max(position), 0) + 1 FROM open_mic_signups WHERE open_mic_id = ${openMicId})
      )
      RETURNING id`);
  }

  /** Anyone missing from `ids`, as when they signed up during the drag, follows those in it. */
  async reorder(openMicId: string, ids: string[]) {
    await this.db.run(sql`
      UPDATE open_mic_signups AS signup SET position = ordered.place
      FROM (
        SELECT id, row_number() OVER (ORDER BY array_position(${ids}::uuid[], id) NULLS LAST, position) AS place
        FROM open_mic_signups WHERE open_mic_id = ${openMicId}
      ) AS ordered
      WHERE signup.id = ordered.id`);
  }

  async cancel(id: string) {
    await this.db.run(sql`UPDATE open_mic_signups SET status = 'cancelled', email = NULL WHERE id = ${id}`);
  }
}
