import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../database/database';
import { Jobs, type Queue } from '../../jobs/jobs';
import { MediaStore } from '../../storage/media-store';
import { Transcoder, UnusableAudio } from '../audio/transcoder';
import { SplitsService } from '../splits/splits.service';
import { mp3Key, originalKey } from './files';
import { RecordingsRepository } from './recordings.repository';

const CONVERT: Queue<{ id: string }> = {
  name: 'convert-recording',
  expireInSeconds: 3600,
  retryLimit: 0,
  workers: availableParallelism(),
};
const CHECK: Queue<{ id: string }> = { name: 'check-conversion', expireInSeconds: 15, retryLimit: 20 };

const CLAIM_SEC = 15;
const CHECK_EVERY_SEC = 8;
const MOST_ATTEMPTS = 40;

/**
 * Makes each recording's MP3. A conversion may take a second or ten minutes, so no job timeout can tell a slow
 * one from a dead one. Instead its process keeps renewing a short claim, and a check starts it again if that lapses.
 */
@Injectable()
export class Conversions implements OnModuleInit {
  constructor(
    private readonly recordings: RecordingsRepository,
    private readonly splits: SplitsService,
    private readonly transcoder: Transcoder,
    private readonly store: MediaStore,
    private readonly jobs: Jobs,
    private readonly db: Database,
  ) {}

  onModuleInit() {
    this.jobs.handle(CONVERT, ({ id }) => this.convert(id));
    this.jobs.handle(CHECK, ({ id }) => this.ensure(id));
  }

  /** Sees to it that a recording gets converted, as part of the surrounding transaction. */
  async ensure(id: string): Promise<void> {
    const waiting = await this.recordings.unconverted(id);
    if (!waiting) return;
    if (!waiting.claimed) await this.jobs.send(CONVERT, { id });
    await this.jobs.send(CHECK, { id }, CHECK_EVERY_SEC);
  }

  retry(id: string): Promise<void> {
    return this.db.transaction(async () => {
      if (await this.recordings.reopen(id)) await this.ensure(id);
    });
  }

  private async convert(id: string): Promise<void> {
    const claimed = await this.recordings.claim(id, CLAIM_SEC);
    if (!claimed) return;
    if (claimed.attempts > MOST_ATTEMPTS) {
      await this.recordings.markFailed(
        id,
        'The server kept being interrupted. The original is safe: try again.',
      );
      return;
    }

    const renew = () =>
      this.recordings
        .extendClaim(id, CLAIM_SEC)
        .catch((error: unknown) => Logger.warn(String(error), 'Conversions'));
    const renewing = setInterval(() => void renew(), (CLAIM_SEC / 3) * 1000);
    const scratch = this.store.scratchPath();
    try {
      const converted = await this.transcoder.convert(
        this.store.pathOf(originalKey(claimed.storageName)),
        claimed.source,
        scratch,
      );
      await this.store.keep(scratch, mp3Key(claimed.storageName));
      await this.db.transaction(async () => {
        if (await this.recordings.markReady(id, converted)) await this.splits.fitToRecording(id, converted);
      });
    } catch (error) {
      if (!(error instanceof UnusableAudio)) throw error;
      await this.recordings.markFailed(id, error.message);
    } finally {
      clearInterval(renewing);
      await rm(scratch, { force: true });
    }
  }
}
