import { Inject, Injectable } from '@nestjs/common';
import type { PayoutOnboarding, Payouts, PayoutStatus, User, Workspace } from '@roomtone/core';
import { Mail } from '../../mail/mail';
import { Payments, required, unanswered } from '../payments/payments';
import { PayoutsRepository } from './payouts.repository';

/** A venue's own account at the card processor. */
@Injectable()
export class PayoutsService {
  constructor(
    @Inject(Payments) private readonly payments: Payments | null,
    private readonly accounts: PayoutsRepository,
    private readonly mail: Mail,
  ) {}

  async lastKnown(venueId: string): Promise<PayoutStatus> {
    return this.payments ? ((await this.accounts.accountOf(venueId))?.status ?? 'none') : 'unavailable';
  }

  /** Asks the processor afresh. Without an answer, its last one stands. */
  async check(venueId: string): Promise<Payouts> {
    const account = await this.accounts.accountOf(venueId);
    const status = account && (await this.payments?.accountStatus(account.accountId).catch(unanswered));
    if (account && status) await this.accounts.setStatus(account.accountId, status);
    return { status: await this.lastKnown(venueId) };
  }

  async startOnboarding(venue: Workspace, owner: User): Promise<PayoutOnboarding> {
    const returnUrl = this.mail.linkToApp(`venue/settings?workspace=${venue.id}`);
    return {
      url: await required(this.payments).onboardingUrl(await this.accountFor(venue, owner), returnUrl),
    };
  }

  private async accountFor({ id, name }: Workspace, { email }: User): Promise<string> {
    const known = await this.accounts.accountOf(id);
    if (known && known.status !== 'disconnected') return known.accountId;
    const accountId = await required(this.payments).createAccount({
      key: known?.accountId ?? id,
      name,
      email,
    });
    await this.accounts.attach(id, accountId);
    return accountId;
  }
}
