import type Stripe from 'stripe';
import type { PaymentNews, PaymentReport } from './payments';

const SETTLED_STATES: Record<string, PaymentReport['state']> = {
  succeeded: 'succeeded',
  processing: 'processing',
  canceled: 'cancelled',
};

export function reportOf({
  status,
  amount,
  currency,
  last_payment_error: error,
}: Stripe.PaymentIntent): PaymentReport {
  return {
    amountCents: amount,
    currency,
    state: SETTLED_STATES[status] ?? (error ? 'declined' : 'open'),
    // Only a card error is worded for the buyer.
    decline: error?.type === 'card_error' ? error.message : undefined,
  };
}

export const problemOf = (refund: Stripe.Refund) =>
  `Stripe could not return the money (${(refund.failure_reason ?? 'no reason given').replaceAll('_', ' ')}).`;

/** What an event from a connected account means to us, if anything. */
export function newsOf(event: Stripe.Event, accountId: string): PaymentNews | null {
  switch (event.type) {
    case 'payment_intent.succeeded':
    case 'payment_intent.payment_failed':
    case 'payment_intent.canceled':
      return { kind: 'payment', accountId, paymentId: event.data.object.id, ...reportOf(event.data.object) };
    case 'charge.refunded': {
      const {
        payment_intent: paymentId,
        amount,
        currency,
        amount_refunded: refundedCents,
      } = event.data.object;
      if (typeof paymentId !== 'string') return null;
      return { kind: 'refund', accountId, paymentId, amountCents: amount, currency, refundedCents };
    }
    case 'refund.failed': {
      const { payment_intent: paymentId, amount: failedCents } = event.data.object;
      if (typeof paymentId !== 'string') return null;
      return {
        kind: 'refund-failed',
        accountId,
        paymentId,
        failedCents,
        problem: problemOf(event.data.object),
      };
    }
    case 'account.application.deauthorized':
      return { kind: 'disconnected', accountId };
    default:
      return null;
  }
}
