import { Injectable } from '@nestjs/common';
import type { PageQuery, PlayStats, SongPerformance } from '@roomtone/core';
import { Database, empty, sql } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { gigCursorSchema } from '../gigs.repository';

const playedGigsOf = (songId: string) => sql`
  performances JOIN gig_acts ON gig_acts.id = act_id JOIN gigs ON gigs.id = gig_id
  WHERE song_id = ${songId} AND status = 'played'`;

const actsOf = (gigId: string) => sql`SELECT id FROM gig_acts WHERE gig_id = ${gigId}`;

@Injectable()
export class PerformancesRepository {
  constructor(private readonly db: Database) {}

  statsOf(songId: string) {
    return this.db.one<PlayStats>(
      sql`SELECT count(*) AS play_count, max(date) AS last_played_on FROM ${playedGigsOf(songId)}`,
    );
  }

  async listOf(songId: string, { cursor, limit }: PageQuery) {
    const last = readCursor(cursor, gigCursorSchema);
    const rows = await this.db.many<SongPerformance>(sql`
      SELECT gig_id, date, venue_name FROM ${playedGigsOf(songId)}
      ${last ? sql`AND (date, gig_id) < (${last[0]}, ${last[1]})` : empty}
      ORDER BY date DESC, gig_id DESC LIMIT ${limit + 1}`);
    return toPage(rows, limit, (row) => [row.date, row.gigId]);
  }

  /** Records the Main songs of those of a gig's set lists that are not recorded yet. */
  record(gigId: string) {
    return this.db.run(sql`
      WITH fresh AS (
        UPDATE gig_set_lists SET recorded = true WHERE NOT recorded AND act_id IN (${actsOf(gigId)})
        RETURNING act_id, set_list_id
      )
      INSERT INTO performances (song_id, act_id, set_list_ids)
      SELECT song_id, act_id, array_agg(set_list_id) FROM fresh JOIN set_items USING (set_list_id)
      WHERE section = 'main' GROUP BY song_id, act_id
      ON CONFLICT (song_id, act_id) DO UPDATE SET set_list_ids = performances.set_list_ids || excluded.set_list_ids`);
  }

  /** For a gig that turns out to be still ahead. */
  forgetGig(gigId: string) {
    return this.db.run(sql`
      WITH reopened AS (UPDATE gig_set_lists SET recorded = false WHERE act_id IN (${actsOf(gigId)}))
      DELETE FROM performances WHERE act_id IN (${actsOf(gigId)})`);
  }

  /** Songs that another of the night's sets held stay recorded. */
  async forgetSet(actId: string, setListId: string) {
    await this.db.run(
      sql`UPDATE performances SET set_list_ids = array_remove(set_list_ids, ${setListId}) WHERE act_id = ${actId}`,
    );
    await this.db.run(sql`DELETE FROM performances WHERE act_id = ${actId} AND set_list_ids = '{}'`);
  }
}
