import { Injectable } from '@nestjs/common';
import { totalsOfSet, type AttachedSet } from '@roomtone/core';
import { Database, sql } from '../../database/database';

interface SetRow {
  actId: string;
  id: string;
  name: string;
  items: Parameters<typeof totalsOfSet>[0];
}

@Injectable()
export class GigSetsRepository {
  constructor(private readonly db: Database) {}

  async ofGig(gigId: string): Promise<(AttachedSet & { actId: string })[]> {
    const rows = await this.db.many<SetRow>(sql`
      SELECT act_id, set_lists.id, set_lists.name, ARRAY(
        SELECT json_build_object('section', section, 'durationSec', duration_sec)
        FROM set_items JOIN songs ON songs.id = song_id WHERE set_items.set_list_id = set_lists.id
      ) AS items
      FROM gig_acts JOIN gig_set_lists ON act_id = gig_acts.id JOIN set_lists ON set_lists.id = set_list_id
      WHERE gig_acts.gig_id = ${gigId} ORDER BY attached_at`);
    return rows.map(({ items, ...set }) => ({ ...set, ...totalsOfSet(items) }));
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
