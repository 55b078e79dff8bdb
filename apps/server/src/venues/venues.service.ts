import { Injectable } from '@nestjs/common';
import type { DateRules, Venue } from '@roomtone/core';
import { Database } from '../database/database';
import { GigsService } from '../gigs/gigs.service';
import { OpenMicsService } from '../open-mics/open-mics.service';
import { Settings } from '../settings';
import { TicketSales } from '../tickets/ticket-sales';
import { ClaimsRepository } from './claims/claims.repository';
import { ListingPhotos } from './listings/listing-photos';
import { InboxService } from './requests/inbox.service';
import { RequestsRepository } from './requests/requests.repository';
import { VenuesRepository } from './venues.repository';

@Injectable()
export class VenuesService {
  constructor(
    private readonly venues: VenuesRepository,
    private readonly claims: ClaimsRepository,
    private readonly requests: RequestsRepository,
    private readonly photos: ListingPhotos,
    private readonly gigs: GigsService,
    private readonly openMics: OpenMicsService,
    private readonly inbox: InboxService,
    private readonly sales: TicketSales,
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  async read(id: string): Promise<Venue> {
    const embeds = `${this.settings.publicUrl}/embed/${id}`;
    return {
      ...this.photos.attach(await this.venues.find(id)),
      claim: (await this.claims.findOf(id)) ?? null,
      pendingRequests: await this.requests.countPending(id),
      embedUrls: { booking: `${embeds}/booking`, calendar: `${embeds}/calendar` },
    };
  }

  async saveRules(id: string, rules: DateRules): Promise<void> {
    await this.venues.saveRules(id, rules);
  }

  /** Everyone who is waiting on the venue hears of it. */
  remove(id: string, ownerId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.sales.requireNoComingSales(id);
      await this.gigs.cancelComing(id);
      await this.openMics.callOffComing(ownerId, id);
      await this.inbox.tellWaitingActs(id);
      await this.venues.remove(id);
    });
  }
}
