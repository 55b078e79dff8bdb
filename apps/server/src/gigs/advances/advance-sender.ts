import { ConflictException, Injectable } from '@nestjs/common';
import { filledAdvanceParts, type AdvanceDelivery, type User } from '@roomtone/core';
import { Clock } from '../../common/clock';
import { RateLimits, type RateLimit } from '../../common/rate-limits';
import { Database } from '../../database/database';
import { Mail } from '../../mail/mail';
import { BillRepository } from '../bill/bill.repository';
import { GigNotices } from '../gig-notices';
import { advanceLetter } from '../gig.letters';
import { GigsRepository } from '../gigs.repository';
import { AdvanceLinks } from './advance-links';
import { AdvancesRepository } from './advances.repository';

const SENDS: RateLimit = { counts: 'advances sent', max: 60, perMinutes: 60 };

@Injectable()
export class AdvanceSender {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly mail: Mail,
    private readonly notices: GigNotices,
    private readonly links: AdvanceLinks,
    private readonly gigs: GigsRepository,
    private readonly bill: BillRepository,
    private readonly advances: AdvancesRepository,
  ) {}

  /** A venue on Roomtone gets a notice. Any other gets a private link, by mail if there is an address. */
  async send(actId: string, sender: User, { email }: AdvanceDelivery): Promise<void> {
    await this.limits.spend(SENDS, sender.id);
    await this.db.transaction(async () => {
      const act = await this.bill.get(actId);
      const gig = await this.gigs.lock(act.gigId);
      const advance = await this.advances.lock(actId);
      if (gig.status === 'cancelled') throw new ConflictException('This gig is cancelled');
      if (!gig.venueId && !gig.ownBandId) throw new ConflictException('This venue has left Roomtone');
      if (!advance.sentAt && !filledAdvanceParts(advance).length)
        throw new ConflictException('The advance is empty. Fill in a part of it first.');

      await this.advances.markSent(actId, this.clock.now());
      const letter = advanceLetter(gig, act.name, advance);
      if (gig.venueId) return this.notices.tell(gig.venueId, gig, letter, sender.id);
      const action = { label: 'Read the advance', url: await this.links.share(gig) };
      if (email) await this.mail.queue(email, { ...letter, action, replyTo: sender.email });
    });
  }
}
