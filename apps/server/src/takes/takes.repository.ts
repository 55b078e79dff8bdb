import { Injectable } from '@nestjs/common';
import type { Take, TakeChanges, TimeRange } from '@roomtone/core';
import { assignments } from '../database/assignments';
import { Database, sql, type Sql } from '../database/database';
import { selectTakes, type TakeRow } from './take-rows';

interface NewTake extends Pick<
  TakeRow,
  'id' | 'bandId' | 'recordingId' | 'songId' | 'rehearsalId' | 'sessionDate' | 'startSec' | 'endSec'
> {
  name?: string;
  recordedAt: Date;
}

interface Changes extends TakeChanges, Partial<TimeRange & Pick<Take, 'waveform' | 'rehearsalId'>> {
  recordedAt?: Date;
  deletedAt?: Date | null;
}

/** The takes that match, with the undeleted ones that share a session with them. */
const withNeighbours = (match: Sql) => sql`id = ANY (ARRAY(
  SELECT id FROM takes WHERE ${match}
  UNION
  SELECT id FROM takes
  WHERE deleted_at IS NULL AND (band_id, session_date) IN (SELECT band_id, session_date FROM takes WHERE ${match})))`;

@Injectable()
export class TakesRepository {
  constructor(private readonly db: Database) {}

  find(id: string, { evenDeleted = false } = {}) {
    return this.db.one<TakeRow>(
      selectTakes(
        withNeighbours(sql`id = ${id}`),
        sql`take.id = ${id} AND (${evenDeleted} OR deleted_at IS NULL)`,
      ),
    );
  }

  ofRecording(recordingId: string, { evenDeleted = false } = {}) {
    const match = sql`recording_id = ${recordingId} AND (${evenDeleted} OR deleted_at IS NULL)`;
    return this.db.many<TakeRow>(selectTakes(withNeighbours(match), match));
  }

  add(take: NewTake) {
    return this.db.run(sql`
      INSERT INTO takes (id, band_id, recording_id, song_id, rehearsal_id, name, session_date, recorded_at, start_sec, end_sec)
      VALUES (${take.id}, ${take.bandId}, ${take.recordingId}, ${take.songId}, ${take.rehearsalId}, ${take.name ?? ''},
        ${take.sessionDate}, ${take.recordedAt}, ${take.startSec}, ${take.endSec})`);
  }

  update(id: string, changes: Changes) {
    const columns = assignments({
      name: changes.name,
      song_id: changes.songId,
      rehearsal_id: changes.rehearsalId,
      session_date: changes.sessionDate,
      starred: changes.starred,
      start_sec: changes.startSec,
      end_sec: changes.endSec,
      recorded_at: changes.recordedAt,
      waveform: changes.waveform && Buffer.from(changes.waveform),
      deleted_at: changes.deletedAt,
    });
    return this.db.run(sql`UPDATE takes SET ${columns} WHERE id = ${id}`);
  }

  purge(id: string) {
    return this.db.run(sql`DELETE FROM takes WHERE id = ${id}`);
  }

  purgeDeletedBefore(moment: Date) {
    return this.db.run(sql`DELETE FROM takes WHERE deleted_at < ${moment}`);
  }
}
