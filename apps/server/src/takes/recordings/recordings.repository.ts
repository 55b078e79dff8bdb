import { ConflictException, Injectable } from '@nestjs/common';
import type { Take } from '@roomtone/core';
import { Database, sql } from '../../database/database';
import type { Levels } from '../audio/levels';
import type { AudioSource, Converted } from '../audio/transcoder';

interface NewRecording {
  id: string;
  bandId: string;
  storageName: string;
  source: AudioSource;
  recordedAt: Date;
  createdBy: string;
}

export interface ReadyRecording extends Omit<Converted, 'levels'> {
  id: string;
  storageName: string;
  recordedAt: string;
}

@Injectable()
export class RecordingsRepository {
  constructor(private readonly db: Database) {}

  /** False if that id is taken. */
  async add({ id, bandId, storageName, source, recordedAt, createdBy }: NewRecording): Promise<boolean> {
    const added = await this.db.run(sql`
      INSERT INTO recordings (id, band_id, storage_name, source, recorded_at, created_by)
      VALUES (${id}, ${bandId}, ${storageName}, ${JSON.stringify(source)}, ${recordedAt}, ${createdBy})
      ON CONFLICT DO NOTHING`);
    return added > 0;
  }

  /** 409 until it has been converted. */
  async ready(id: string): Promise<ReadyRecording> {
    const recording = await this.db.one<ReadyRecording & Pick<Take, 'status' | 'failure'>>(sql`
      SELECT id, storage_name, recorded_at, duration_sec, mp3, status, failure FROM recordings WHERE id = ${id}`);
    if (recording.status !== 'ready')
      throw new ConflictException(recording.failure ?? 'This take is still being converted');
    return recording;
  }

  /** Makes other transactions that cut this recording wait for the surrounding one. */
  lock(id: string) {
    return this.db.run(sql`SELECT FROM recordings WHERE id = ${id} FOR UPDATE`);
  }

  async levels(id: string): Promise<Levels> {
    return (await this.db.one<{ levels: Buffer }>(sql`SELECT levels FROM recordings WHERE id = ${id}`))
      .levels;
  }

  /** Undefined once it needs no more converting. */
  unconverted(id: string) {
    return this.db.maybe<{ claimed: boolean }>(sql`
      SELECT claimed_until > now() AS claimed FROM recordings WHERE id = ${id} AND status = 'processing'`);
  }

  /** Takes on its conversion, unless another process has. Claims go by the database's clock, which all share. */
  claim(id: string, seconds: number) {
    return this.db.maybe<{ storageName: string; source: AudioSource; attempts: number }>(sql`
      UPDATE recordings SET claimed_until = now() + make_interval(secs => ${seconds}), attempts = attempts + 1
      WHERE id = ${id} AND status = 'processing' AND claimed_until <= now()
      RETURNING storage_name, source, attempts`);
  }

  extendClaim(id: string, seconds: number) {
    return this.db.run(
      sql`UPDATE recordings SET claimed_until = now() + make_interval(secs => ${seconds}) WHERE id = ${id}`,
    );
  }

  /** False if it is gone, or another process finished first. */
  async markReady(id: string, { durationSec, mp3, levels }: Converted): Promise<boolean> {
    const marked = await this.db.run(sql`
      UPDATE recordings SET status = 'ready', duration_sec = ${durationSec}, mp3 = ${JSON.stringify(mp3)}, levels = ${levels}
      WHERE id = ${id} AND status = 'processing'`);
    return marked > 0;
  }

  markFailed(id: string, failure: string) {
    return this.db.run(
      sql`UPDATE recordings SET status = 'failed', failure = ${failure} WHERE id = ${id} AND status = 'processing'`,
    );
  }

  /** False unless it had failed. */
  async reopen(id: string): Promise<boolean> {
    const reopened = await this.db.run(sql`
      UPDATE recordings SET status = 'processing', failure = NULL, attempts = 0, claimed_until = DEFAULT
      WHERE id = ${id} AND status = 'failed'`);
    return reopened > 0;
  }

  removeUnused() {
    return this.db.run(
      sql`DELETE FROM recordings WHERE NOT EXISTS (SELECT FROM takes WHERE recording_id = recordings.id)`,
    );
  }

  async storageNames(): Promise<Set<string>> {
    const rows = await this.db.many<{ storageName: string }>(sql`SELECT storage_name FROM recordings`);
    return new Set(rows.map((row) => row.storageName));
  }
}
