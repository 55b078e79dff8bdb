import type { Take } from '@roomtone/core';
import { sql, type Sql } from '../database/database';
import { noteIsWithin } from './notes/note-times';

export interface TakeRow extends Omit<
  Take,
  'durationSec' | 'sizeBytes' | 'waveform' | 'audioVersion' | 'streamUrl'
> {
  endSec: number | null;
  waveform: Buffer;
  bytesPerSec: number | null;
  place: string | null;
}

/**
 * Selects `TakeRow`s, newest session first and in recorded order within one. A take's number depends on its
 * neighbours, so `among` must cover whole sessions; `wanted` then picks from those, as `take`.
 */
export const selectTakes = (among: Sql, wanted: Sql) => sql`
  SELECT take.*, recording.status, recording.failure, nullif(rehearsal.place, '') AS place,
    (recording.mp3 -> 'bytes')::float8 / recording.duration_sec AS bytes_per_sec,
    (SELECT json_build_object('id', id, 'title', title, 'key', coalesce(key_override, detected_key), 'bpm', bpm)
      FROM songs WHERE id = take.song_id) AS song,
    (SELECT json_build_object('id', id, 'displayName', display_name)
      FROM users WHERE id = recording.created_by) AS created_by,
    (SELECT count(*) FROM notes
      WHERE recording_id = take.recording_id
        AND ${noteIsWithin(sql`take.start_sec`, sql`take.end_sec`)}) AS note_count
  FROM (
    SELECT *, row_number() OVER (PARTITION BY session_date, song_id ORDER BY recorded_at, id) AS number
    FROM takes WHERE ${among}
  ) AS take
  CROSS JOIN LATERAL (SELECT * FROM recordings WHERE id = take.recording_id LIMIT 1) AS recording
  LEFT JOIN LATERAL (SELECT place FROM rehearsals WHERE id = take.rehearsal_id LIMIT 1) AS rehearsal ON true
  WHERE ${wanted}
  ORDER BY take.session_date DESC, take.recorded_at, take.id`;
