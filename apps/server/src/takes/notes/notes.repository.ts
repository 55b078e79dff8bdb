import { Injectable } from '@nestjs/common';
import type { NewNote, TakeNote } from '@roomtone/core';
import { Database, sql } from '../../database/database';
import { END_MARGIN_SEC, noteIsWithin } from './note-times';

const NOTE_FIELDS = sql`id, at_sec, text,
  (SELECT json_build_object('id', id, 'displayName', display_name) FROM users WHERE id = author_id) AS author`;

/** Times here are from the start of the recording. */
@Injectable()
export class NotesRepository {
  constructor(private readonly db: Database) {}

  between(recordingId: string, startSec: number, endSec: number | null) {
    return this.db.many<TakeNote>(sql`
      SELECT ${NOTE_FIELDS} FROM notes
      WHERE recording_id = ${recordingId} AND ${noteIsWithin(sql`${startSec}`, sql`${endSec}`)}
      ORDER BY at_sec, created_at`);
  }

  find(id: string) {
    return this.db.one<TakeNote>(sql`SELECT ${NOTE_FIELDS} FROM notes WHERE id = ${id}`);
  }

  add(recordingId: string, authorId: string, { atSec, text }: NewNote) {
    return this.db.one<TakeNote>(sql`
      INSERT INTO notes (recording_id, author_id, at_sec, text) VALUES (${recordingId}, ${authorId}, ${atSec}, ${text})
      RETURNING ${NOTE_FIELDS}`);
  }

  reword(id: string, authorId: string, text: string) {
    return this.db.run(sql`UPDATE notes SET text = ${text}, author_id = ${authorId} WHERE id = ${id}`);
  }

  keepWithin(recordingId: string, durationSec: number) {
    const lastSec = Math.max(0, durationSec - END_MARGIN_SEC);
    return this.db.run(
      sql`UPDATE notes SET at_sec = ${lastSec} WHERE recording_id = ${recordingId} AND at_sec > ${lastSec}`,
    );
  }

  remove(id: string) {
    return this.db.run(sql`DELETE FROM notes WHERE id = ${id}`);
  }
}
