import { ConflictException } from '@nestjs/common';
import type { TicketPageDraft, TicketSetup, TicketTier, TierDraft } from '@roomtone/core';
import { invalidField } from '../../http/errors';

/** Refuses to make or publish a page too soon, and names what it waits for. */
export function requireReady(setup: TicketSetup, draft: TicketPageDraft): void {
  const missing = [
    setup.payouts !== 'active' && 'a connected payout account',
    !setup.advanceSent && 'a sent advance',
    draft.published && !setup.confirmed && 'a confirmed gig',
  ].filter((need) => need !== false);
  if (missing.length)
    throw new ConflictException(`A ticket page needs ${new Intl.ListFormat('en').format(missing)}`);
}

/** Refuses a change of tiers that would take a seat from someone. */
export function requireSeatsKept(tiers: TicketTier[], drafts: TierDraft[]): void {
  const remaining = new Map(tiers.map((tier) => [tier.id, tier]));
  for (const [index, { id, quantity }] of drafts.entries()) {
    if (!id) continue;
    const tier = remaining.get(id);
    if (!tier) throw invalidField(`tiers.${index}.name`, 'This tier has been removed');
    remaining.delete(id);
    if (quantity >= tier.sold + tier.held) continue;
    const atCheckout = tier.held ? ` and ${tier.held} at checkout` : '';
    throw invalidField(`tiers.${index}.quantity`, `Can’t go below the ${tier.sold} sold${atCheckout}`);
  }
  const inUse = [...remaining.values()].find(({ sold, held }) => sold + held > 0);
  if (inUse) throw new ConflictException(`“${inUse.name}” has buyers, so it cannot be removed`);
}
