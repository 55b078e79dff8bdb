import { Injectable } from '@nestjs/common';
import type { AttachedSet } from '@roomtone/core';
import { Database, sql } from '../../database/database';

@Injectable()
export class GigSetsRepository {
  constructor(private readonly db: Database) {}

  ofGig(gigId: string) {
    return this.db.many<AttachedSet & { actId: string }>(sql`
      SELECT act_id, set_lists.id, set_lists.name, song_count, duration_sec
      FROM gig_acts
      JOIN gig_set_lists ON act_id = gig_acts.id
      JOIN set_lists ON set_lists.id = set_list_id,
      LATERAL (
        SELECT count(*) AS song_count, coalesce(sum(songs.duration_sec), 0) AS duration_sec
        FROM set_items JOIN songs ON songs.id = song_id
        WHERE set_items.set_list_id = set_lists.id AND section = 'main'
      ) AS main
      WHERE gig_acts.gig_id = ${gigId} ORDER BY attached_at`);
  }

  attach(actId: string, setListId: string) {
    return this.db.run(
      sql`INSERT INTO gig_set_lists (act_id, set_list_id) VALUES (${actId}, ${setListId}) ON CONFLICT DO NOTHING`,
    );
  }

  detach(actId: string, setListId: string) {
    return this.db.run(sql`DELETE FROM gig_set_lists WHERE act_id = ${actId} AND set_list_id = ${setListId}`);
  }
}
