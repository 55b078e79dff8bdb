import { formatCents, formatDay } from '@roomtone/core';
import type { Show } from '../shows/show';
import type { Order } from './order';

export const REFUND_WAIT = 'Banks usually take 5 to 10 business days to show it.';

/** What a buyer's total is made of. Fees that the venue absorbs are no part of it. */
export function receiptLines(order: Order): [label: string, amount: string][] {
  const subtotal = order.priceCents * order.quantity;
  const tickets: [string, string] = [`${order.quantity} × ${order.tierName}`, formatCents(subtotal)];
  if (order.amountCents === subtotal) return [tickets];
  return [
    tickets,
    ['Platform fee', formatCents(order.platformFeeCents)],
    ['Card processing', formatCents(order.cardFeeCents)],
  ];
}

/** Why a buyer gets their money back. */
export function explainRefund(show: Show, { refundReason }: Order): { heading: string; text: string } {
  const night = `${show.title} at ${show.venueName} on ${formatDay(show.date, 'long')}`;
  switch (refundReason) {
    case 'cancelled':
      return { heading: 'Show cancelled', text: `We’re sorry: ${night} is not going ahead.` };
    case 'no_seats':
      return {
        heading: 'Sold out',
        text: `Your payment arrived after your hold had ended, and by then the tickets for ${night} were gone.`,
      };
    default:
      return { heading: 'Order refunded', text: `Your tickets for ${night} are no longer valid.` };
  }
}
