import { Injectable } from '@nestjs/common';
import {
  detectKey,
  foldText,
  idSchema,
  type PageQuery,
  type Song,
  type SongInput,
  type SongSummary,
} from '@roomtone/core';
import { z } from 'zod';
import { Database, empty, sql } from '../database/database';
import { readCursor, toPage } from '../database/paging';

const SUMMARY = sql`id, band_id, title, artist, detected_key, key_override, bpm, duration_sec, updated_at`;
const cursorSchema = z.tuple([z.string(), idSchema]);
/** Enough to sort by, and short enough for a cursor in any script. */
const SORTED_LETTERS = 100;

@Injectable()
export class SongsRepository {
  constructor(private readonly db: Database) {}

  async list(bandId: string, { cursor, limit }: PageQuery) {
    const after = readCursor(cursor, cursorSchema);
    const rows = await this.db.many<SongSummary & { sortTitle: string }>(sql`
      SELECT ${SUMMARY}, sort_title FROM songs
      WHERE band_id = ${bandId} ${after ? sql`AND (sort_title, id) > (${after[0]}, ${after[1]})` : empty}
      ORDER BY sort_title, id
      LIMIT ${limit + 1}`);
    return toPage(rows, limit, (song) => [song.sortTitle, song.id]);
  }

  find(id: string) {
    return this.db.maybe<Song>(sql`SELECT ${SUMMARY}, body FROM songs WHERE id = ${id}`);
  }

  put(bandId: string, id: string, { title, artist, body, keyOverride, bpm, durationSec }: SongInput) {
    const columns = sql`title, sort_title, artist, body, detected_key, key_override, bpm, duration_sec`;
    const values = sql`
      ${title}, left(${foldText(title)}, ${SORTED_LETTERS}), ${artist}, ${body},
      ${detectKey(body)}, ${keyOverride}, ${bpm}, ${durationSec}`;
    return this.db.one<Song>(sql`
      INSERT INTO songs (id, band_id, ${columns}) VALUES (${id}, ${bandId}, ${values})
      ON CONFLICT (band_id, id) DO UPDATE SET (${columns}) = (${values})
      RETURNING ${SUMMARY}, body`);
  }

  async remove(id: string) {
    await this.db.run(sql`DELETE FROM songs WHERE id = ${id}`);
  }
}
