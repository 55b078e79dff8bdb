import { Injectable } from '@nestjs/common';
import type { SetInput, SetItem, SetList, Song } from '@roomtone/core';
import { Database, empty, sql } from '../database/database';

type SetRow = Omit<SetList, 'shareUrl'> & { shareToken: string | null };
type ListRow = Omit<SetList, 'shareUrl' | 'items'> & { items: Pick<SetItem, 'section' | 'durationSec'>[] };

@Injectable()
export class SetsRepository {
  constructor(private readonly db: Database) {}

  list(bandId: string, after: [updatedAt: string, id: string] | undefined, limit: number) {
    return this.db.many<ListRow>(sql`
      SELECT id, band_id, name, updated_at, (
        SELECT coalesce(json_agg(json_build_object('section', section, 'durationSec', duration_sec)), '[]')
        FROM set_items JOIN songs ON songs.id = song_id WHERE set_list_id = set_lists.id
      ) AS items
      FROM set_lists
      WHERE band_id = ${bandId} ${after ? sql`AND (updated_at, id) < (${after[0]}, ${after[1]})` : empty}
      ORDER BY updated_at DESC, id DESC
      LIMIT ${limit}`);
  }

  get(id: string) {
    return this.db.one<SetRow>(sql`
      SELECT id, band_id, name, updated_at, share_token, (
        SELECT coalesce(json_agg(json_build_object(
          'songId', song_id, 'section', section, 'transposeSteps', transpose_steps, 'title', title,
          'songKey', coalesce(key_override, detected_key), 'bpm', bpm, 'durationSec', duration_sec
        ) ORDER BY section = 'maybe', position), '[]')
        FROM set_items JOIN songs ON songs.id = song_id WHERE set_list_id = set_lists.id
      ) AS items
      FROM set_lists WHERE id = ${id}`);
  }

  songsOf(id: string) {
    return this.db.many<Song>(sql`
      SELECT songs.* FROM set_items JOIN songs ON songs.id = song_id WHERE set_list_id = ${id} ORDER BY position`);
  }

  findShared(token: string) {
    return this.db.maybe<{ id: string; bandName: string }>(sql`
      SELECT set_lists.id, bands.name AS band_name
      FROM set_lists JOIN bands ON bands.id = band_id WHERE share_token = ${token}`);
  }

  async anyOfAnotherBand(bandId: string, songIds: string[]) {
    const other = await this.db.maybe(
      sql`SELECT id FROM songs WHERE id = ANY(${songIds}) AND band_id <> ${bandId} LIMIT 1`,
    );
    return other !== undefined;
  }

  upsert(bandId: string, id: string, name: string) {
    return this.db.run(sql`
      INSERT INTO set_lists (id, band_id, name) VALUES (${id}, ${bandId}, ${name})
      ON CONFLICT (id) DO UPDATE SET name = excluded.name`);
  }

  /** A song that has been deleted since the set was arranged is left out. */
  async replaceItems(bandId: string, id: string, items: SetInput['items']) {
    const rows = JSON.stringify(items.map((item, position) => ({ ...item, position })));
    await this.db.run(sql`DELETE FROM set_items WHERE set_list_id = ${id}`);
    await this.db.run(sql`
      INSERT INTO set_items (set_list_id, song_id, section, position, transpose_steps)
      SELECT ${id}, songs.id, section, position, "transposeSteps"
      FROM json_to_recordset(${rows}) AS item ("songId" uuid, section text, position int, "transposeSteps" int)
      JOIN songs ON songs.id = "songId" AND band_id = ${bandId}
      FOR KEY SHARE OF songs`);
  }

  remove(id: string) {
    return this.db.run(sql`DELETE FROM set_lists WHERE id = ${id}`);
  }

  /** A set that is shared already keeps its token. */
  share(id: string, token: string) {
    return this.db.run(
      sql`UPDATE set_lists SET share_token = coalesce(share_token, ${token}) WHERE id = ${id}`,
    );
  }

  stopSharing(id: string) {
    return this.db.run(sql`UPDATE set_lists SET share_token = NULL WHERE id = ${id}`);
  }
}
