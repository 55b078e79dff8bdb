import type { TicketOrder } from '@roomtone/core';
import type { Charged, PaymentRef } from '../payments/payments';

export type RefundReason = 'cancelled' | 'no_seats' | 'requested';

export interface Order extends TicketOrder {
  gigId: string;
  tierId: string;
  token: string;
  priceCents: number;
  /** Which of its tier's counts the order is in. */
  seats: 'held' | 'sold' | 'none';
  heldUntil: string;
  accountId: string;
  paymentId: string | null;
  paymentSecret: string | null;
  /** The buyer has paid and the bank has yet to answer. */
  processing: boolean;
  decline: string | null;
  refundReason: RefundReason | null;
  refundAttempt: number;
  refundAnnounced: boolean;
}

export const orderPathOf = ({ token }: Pick<Order, 'token'>) => `/orders/${token}`;
export const payPathOf = (order: Pick<Order, 'token'>) => `${orderPathOf(order)}/pay`;

/** Null until the buyer has been shown the card form. */
export const paymentOf = ({ accountId, paymentId }: Order): PaymentRef | null =>
  paymentId ? { accountId, paymentId } : null;

/** A venue can change a payment on its own account, so what the processor reports must be what we asked for. */
export const chargeMatches = (order: Order, { amountCents, currency }: Charged) =>
  amountCents === order.amountCents && currency === 'usd';

export const awaitsCard = (order: Order, now: Date) =>
  order.seats === 'held' && !order.processing && new Date(order.heldUntil) > now;
