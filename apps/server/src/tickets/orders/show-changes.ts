import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../database/database';
import { GigsService, type GigChange } from '../../gigs/gigs.service';
import { Jobs, type Queue } from '../../jobs/jobs';
import { ShowsRepository } from '../shows/shows.repository';
import { Holds } from './holds';
import { OrderMail } from './order-mail';
import { OrdersRepository } from './orders.repository';
import { Refunds } from './refunds';

const ANNOUNCE_MOVE: Queue<{ gigId: string }> = {
  name: 'announce-moved-show',
  expireInSeconds: 300,
  retryLimit: 15,
};

/** What a cancelled or moved gig means for its buyers. */
@Injectable()
export class ShowChanges implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly gigs: GigsService,
    private readonly shows: ShowsRepository,
    private readonly orders: OrdersRepository,
    private readonly holds: Holds,
    private readonly refunds: Refunds,
    private readonly mail: OrderMail,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    this.gigs.onChange((change) => this.follow(change));
    this.jobs.handle(ANNOUNCE_MOVE, ({ gigId }) => this.db.transaction(() => this.announceMove(gigId)));
  }

  private async follow({ before, after }: GigChange): Promise<void> {
    const gigId = after.id;
    if (after.status === 'cancelled' && before.status !== 'cancelled') {
      await this.refunds.startAll(gigId);
      await this.holds.endAll(gigId);
    } else if (before.status === 'cancelled') {
      // A revived show goes back on sale only when the venue says so.
      if (after.status !== 'cancelled') await this.shows.unpublish(gigId);
    } else if (after.date !== before.date && after.status !== 'played' && (await this.shows.find(gigId))) {
      await this.jobs.send(ANNOUNCE_MOVE, { gigId });
    }
  }

  private async announceMove(gigId: string): Promise<void> {
    const show = await this.shows.byGig(gigId);
    for (const order of await this.orders.standing(gigId)) await this.mail.moved(show, order);
  }
}
