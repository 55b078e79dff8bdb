import {
  formatCents,
  MAX_TICKETS_PER_ORDER,
  priceOrder,
  type CardRate,
  type SaleState,
} from '@roomtone/core';
import type { Order } from '../orders/order';
import { freeSeats, type Show } from '../shows/show';

const FEW_LEFT = 20;

export const CLOSED_NOTES: Partial<Record<SaleState, { heading: string; text: string }>> = {
  sold_out: { heading: 'Sold out', text: 'Any tickets that come back go on sale here again.' },
  paused: {
    heading: 'Sales are paused',
    text: 'Check back soon. Tickets that you already have are still good.',
  },
  ended: { heading: 'This show is over', text: 'Thanks to everyone who came.' },
  cancelled: { heading: 'This show is cancelled', text: 'Every order is refunded in full, fees included.' },
};

export type Offer = ReturnType<typeof offersOf>[number];

/** The tiers as a buyer sees them: at their all-in price, and counting the seats of holds that would give way. */
export function offersOf(show: Show, rate: CardRate, yielding: Order[]) {
  return show.tiers.map((tier) => {
    const left = yielding.reduce(
      (seats, order) => seats + (order.tierId === tier.id ? order.quantity : 0),
      freeSeats(tier),
    );
    const costOf = (count: number) => priceOrder(tier.priceCents, count, show.feeMode, rate).amountCents;
    const fees = costOf(1) - tier.priceCents;
    const whenGone =
      tier.sold === tier.quantity ? 'Sold out' : 'The last ones are at checkout. Try again in a few minutes.';
    return {
      id: tier.id,
      name: tier.name,
      left,
      cents: costOf(1),
      price: formatCents(costOf(1)),
      fees: fees ? `${formatCents(tier.priceCents)} + ${formatCents(fees)} fees` : 'No added fees',
      scarcity: left > FEW_LEFT ? undefined : left ? `Only ${left} left` : whenGone,
      totals: Array.from({ length: Math.min(left, MAX_TICKETS_PER_ORDER) }, (_, index) =>
        formatCents(costOf(index + 1)),
      ),
    };
  });
}

/** "From $10.87" */
export function leadPriceOf(offers: Offer[]): string | undefined {
  const prices = new Set(offers.filter((offer) => offer.left).map((offer) => offer.cents));
  return prices.size ? `${prices.size > 1 ? 'From ' : ''}${formatCents(Math.min(...prices))}` : undefined;
}
