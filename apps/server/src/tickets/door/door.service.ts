import { Injectable } from '@nestjs/common';
import { billTitle, type BuyerQuery, type DoorEntry } from '@roomtone/core';
import { Clock } from '../../common/clock';
import { GigsService } from '../../gigs/gigs.service';
import { render } from '../../http/views';
import { whenOf } from '../shows/show';
import { DoorRepository } from './door.repository';

/** Who may come in: buyers, and the guests on sent advances. */
@Injectable()
export class DoorService {
  constructor(
    private readonly door: DoorRepository,
    private readonly gigs: GigsService,
    private readonly clock: Clock,
  ) {}

  async list(gigId: string, query: BuyerQuery) {
    return this.door.page(await this.gigs.withSentAdvances(gigId), query);
  }

  async count(gigId: string) {
    return this.door.count(await this.gigs.withSentAdvances(gigId));
  }

  /** A refunded order is not checked in. The answer shows that, and a second use, even to a phone that is behind. */
  async checkIn(gigId: string, entryId: string): Promise<DoorEntry> {
    const entry = await this.door.one(await this.gigs.withSentAdvances(gigId), entryId);
    return entry.refunded ? entry : { ...entry, ...(await this.door.use(gigId, entryId, this.clock.now())) };
  }

  undoCheckIn(gigId: string, entryId: string) {
    return this.door.forget(gigId, entryId);
  }

  async printable(gigId: string): Promise<string> {
    const gig = await this.gigs.withSentAdvances(gigId);
    const [entries, count] = await Promise.all([this.door.all(gig), this.door.count(gig)]);
    return render('tickets/door-list', {
      title: billTitle(gig.bill),
      venueName: gig.venueName,
      when: whenOf(gig),
      entries,
      count,
    });
  }
}
