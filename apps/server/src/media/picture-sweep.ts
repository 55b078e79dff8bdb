import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addSeconds, idSchema } from '@roomtone/core';
import { Clock } from '../common/clock';
import { Jobs } from '../jobs/jobs';
import { MediaStore } from '../storage/media-store';
import { MediaRepository } from './media.repository';
import { PICTURES_FOLDER } from './media.service';

/** A picture is uploaded before the form that uses it is saved. */
const GRACE_SEC = 2 * 24 * 60 * 60;

/** Clears away pictures that nothing shows, and the files of deleted bands and venues. */
@Injectable()
export class PictureSweep implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly store: MediaStore,
    private readonly media: MediaRepository,
  ) {}

  onModuleInit() {
    this.jobs.every('sweep-pictures', '40 4 * * *', () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const cutoff = addSeconds(this.clock.now(), -GRACE_SEC);
    await this.media.removeUnusedBefore(cutoff);
    for await (const name of this.store.namesOlderThan(PICTURES_FOLDER, cutoff)) {
      const id = idSchema.safeParse(name.split('.')[0]).data;
      if (id && !(await this.media.exists(id))) await this.store.remove(`${PICTURES_FOLDER}/${name}`);
    }
  }
}
