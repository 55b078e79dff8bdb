import { STANDARD_CARD_RATE } from '@roomtone/core';
import { StripePayments } from '../../../src/tickets/payments/stripe-payments';

export const KEYS = {
  secretKey: 'sk_test_loopback',
  publishableKey: 'pk_test_loopback',
  webhookSecret: 'whsec_loopback',
};

/** The real adapter, with the SDK pointed at a port on this machine. */
export const adapterAt = (port) =>
  new StripePayments(
    { ...KEYS, cardRate: STANDARD_CARD_RATE },
    { protocol: 'http', host: '127.0.0.1', port },
  );
