import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addSeconds, DELETED_TAKE_DAYS } from '@roomtone/core';
import { Clock } from '../../common/clock';
import { Jobs } from '../../jobs/jobs';
import { MediaStore, SCRATCH } from '../../storage/media-store';
import { TakesRepository } from '../takes.repository';
import { AUDIO_FOLDERS } from './files';
import { RecordingsRepository } from './recordings.repository';

/** Each night, removes takes deleted long ago, and then the recordings and files that nothing uses. */
@Injectable()
export class CleanUp implements OnModuleInit {
  constructor(
    private readonly takes: TakesRepository,
    private readonly recordings: RecordingsRepository,
    private readonly store: MediaStore,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit() {
    this.jobs.every('clean-up-audio', '20 9 * * *', () => this.run());
  }

  private async run(): Promise<void> {
    const daysAgo = (days: number) => addSeconds(this.clock.now(), -days * 24 * 3600);
    await this.takes.purgeDeletedBefore(daysAgo(DELETED_TAKE_DAYS));
    await this.recordings.removeUnused();

    const inUse = await this.recordings.storageNames();
    for (const folder of [...AUDIO_FOLDERS, SCRATCH]) {
      // A newer file may belong to an upload or a conversion that is still under way.
      for await (const name of this.store.namesOlderThan(folder, daysAgo(1))) {
        if (!inUse.has(name)) await this.store.remove(`${folder}/${name}`);
      }
    }
  }
}
