import { Inject, Injectable } from '@nestjs/common';
import {
  billTitle,
  settledGigStatus,
  STANDARD_CARD_RATE,
  type GigTicketing,
  type TicketPage,
  type TicketPageDraft,
  type TicketSetup,
  type Workspace,
} from '@roomtone/core';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { GigsService } from '../../gigs/gigs.service';
import { Settings } from '../../settings';
import { Payments, required } from '../payments/payments';
import { PayoutsService } from '../payouts/payouts.service';
import { requireReady, requireSeatsKept } from './page-rules';
import { pagePathOf, saleStateOf } from './show';
import { ShowsRepository } from './shows.repository';

/** A ticket page as the venue and its bands see it in the app. */
@Injectable()
export class TicketPagesService {
  constructor(
    @Inject(Payments) private readonly payments: Payments | null,
    private readonly db: Database,
    private readonly shows: ShowsRepository,
    private readonly gigs: GigsService,
    private readonly payouts: PayoutsService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async glance(gigId: string, mine: Workspace[]): Promise<GigTicketing> {
    const [gig, page] = await Promise.all([this.gigs.withSentAdvances(gigId), this.pageOf(gigId)]);
    const canManage = mine.some(({ id }) => id === gig.venueId);
    return {
      canManage,
      upcoming: ['hold', 'confirmed'].includes(settledGigStatus(gig, this.clock.now())),
      page: canManage || page?.published ? page : null,
    };
  }

  async setupOf(gigId: string): Promise<TicketSetup> {
    const room = await this.shows.roomOf(gigId);
    const [gig, page] = await Promise.all([this.gigs.withSentAdvances(gigId), this.pageOf(gigId)]);
    return {
      ...room,
      title: billTitle(gig.bill),
      date: gig.date,
      doorsAt: gig.doorsAt,
      confirmed: gig.status === 'confirmed',
      advanceSent: gig.bill.some((act) => act.advance),
      payouts: await this.payouts.lastKnown(room.venueId),
      cardRate: this.payments?.cardRate ?? STANDARD_CARD_RATE,
      page,
    };
  }

  async save(gigId: string, venueId: string, draft: TicketPageDraft): Promise<TicketSetup> {
    required(this.payments);
    const before = await this.shows.find(gigId);
    if (!before || (draft.published && !before.published)) {
      await this.payouts.check(venueId);
      requireReady(await this.setupOf(gigId), draft);
    }
    await this.db.transaction(async () => {
      // Writing the page's row takes the show's lock, also for a page that is only now being made.
      await this.shows.savePage(gigId, draft);
      requireSeatsKept((await this.shows.byGig(gigId)).tiers, draft.tiers);
      await this.shows.saveTiers(gigId, draft);
    });
    return this.setupOf(gigId);
  }

  private async pageOf(gigId: string): Promise<TicketPage | null> {
    const show = await this.shows.find(gigId);
    if (!show) return null;
    const total = (count: 'sold' | 'quantity') => show.tiers.reduce((sum, tier) => sum + tier[count], 0);
    return {
      ...show,
      url: this.settings.publicUrl + pagePathOf(show),
      state: saleStateOf(show, this.clock.now()),
      sold: total('sold'),
      quantity: total('quantity'),
    };
  }
}
