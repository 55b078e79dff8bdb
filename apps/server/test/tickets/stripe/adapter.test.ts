import { expect, test } from 'vitest';
import { paymentsFromEnvironment } from '../../../src/tickets/payments/stripe-settings';
import { adapterAt } from './adapter';
import { ACCOUNT, signedEvent, stripeOnLoopback } from './loopback';

const ORDER = {
  orderId: 'o1',
  accountId: ACCOUNT,
  amountCents: 2142,
  platformFeeCents: 50,
  description: '2 tickets',
};

async function connected() {
  const stripe = await stripeOnLoopback();
  const payments = adapterAt(stripe.port);
  async function payment(fields = {}) {
    const { paymentId } = await payments.startPayment(ORDER);
    Object.assign(stripe.intents[paymentId], fields);
    return { accountId: ACCOUNT, paymentId };
  }
  return { stripe, payments, payment };
}

test('a venue gets an account of its own that bears its fees and losses', async () => {
  const { stripe, payments } = await connected();
  const accountId = await payments.createAccount({
    key: 'v1',
    name: 'The Lantern Room',
    email: 'olive@example.com',
  });
  expect(await payments.onboardingUrl(accountId, 'https://roomtone.example/back')).toContain(ACCOUNT);
  expect(stripe.requests.map((request) => request.body)).toEqual([
    {
      display_name: 'The Lantern Room',
      contact_email: 'olive@example.com',
      dashboard: 'full',
      identity: { country: 'us' },
      defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
      configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
    },
    {
      account: ACCOUNT,
      use_case: {
        type: 'account_onboarding',
        account_onboarding: {
          return_url: 'https://roomtone.example/back',
          refresh_url: 'https://roomtone.example/back',
        },
      },
    },
  ]);

  for (const [theirs, ours] of Object.entries({
    active: 'active',
    restricted: 'incomplete',
    pending: 'pending',
    unsupported: 'rejected',
  })) {
    stripe.cardPayments = theirs;
    expect(await payments.accountStatus(ACCOUNT)).toBe(ours);
  }
  stripe.failWith = [[403, 'forbidden']];
  expect(await payments.accountStatus(ACCOUNT)).toBe('disconnected');
});

test('a payment is a direct card charge with our fee, retried under one key', async () => {
  const { stripe, payment } = await connected();
  stripe.failWith = [[500, 'hiccup']];
  await payment();
  expect(stripe.requests.map(({ headers }) => headers['idempotency-key'])).toEqual([
    'payment-o1',
    'payment-o1',
  ]);
  expect(stripe.requests[1].body).toEqual({
    amount: '2142',
    currency: 'usd',
    application_fee_amount: '50',
    allowed_payment_method_types: ['card'],
    description: '2 tickets',
    metadata: { orderId: 'o1' },
  });
});

test('cancelling reports a payment that got there first', async () => {
  const { payments, payment } = await connected();
  const declined = await payment({
    last_payment_error: { type: 'card_error', message: 'Your card has expired.' },
  });
  expect(await payments.lookUp(declined)).toEqual({
    state: 'declined',
    decline: 'Your card has expired.',
    amountCents: 2142,
    currency: 'usd',
  });
  expect((await payments.cancel(declined)).state).toBe('cancelled');
  for (const status of ['succeeded', 'processing'])
    expect((await payments.cancel(await payment({ status }))).state).toBe(status);
});

test('a refund returns our fee, and a refusal is told from an outage', async () => {
  const { stripe, payments, payment } = await connected();
  const paid = await payment({ status: 'succeeded' });
  await payments.refund(paid, 'o1-1');
  expect(stripe.requests.at(-1).body).toEqual({
    payment_intent: paid.paymentId,
    refund_application_fee: 'true',
  });
  expect(await payments.refundedCents(paid)).toBe(2142);
  stripe.refunds[0].status = 'failed';
  expect(await payments.refundedCents(paid)).toBe(0);

  stripe.failWith = [
    [400, 'charge_already_refunded'],
    [400, 'charge_disputed'],
    [429, 'rate_limit'],
  ];
  await expect(payments.refund(paid, 'o1-2')).resolves.toBeUndefined();
  await expect(payments.refund(paid, 'o1-3')).rejects.toMatchObject({
    refused: true,
    message: 'Stripe refused: charge_disputed',
  });
  await expect(payments.refund(paid, 'o1-4')).rejects.toMatchObject({ refused: false });
});

test('webhooks are read only with a fresh, true signature, from a connected account in our own mode', async () => {
  const { payments } = await connected();
  const read = ({ payload, signature }) => payments.readEvent(Buffer.from(payload), signature);
  const charged = { amount: 2142, currency: 'usd' };
  const paid = (fields?) =>
    signedEvent('payment_intent.succeeded', { id: 'pi_1', status: 'succeeded', ...charged }, fields);

  expect(
    [
      paid(),
      signedEvent('payment_intent.canceled', { id: 'pi_1', status: 'canceled', ...charged }),
      signedEvent('charge.refunded', { payment_intent: 'pi_1', amount_refunded: 500, ...charged }),
      signedEvent('refund.failed', {
        payment_intent: 'pi_1',
        amount: 500,
        failure_reason: 'lost_or_stolen_card',
      }),
      signedEvent('account.application.deauthorized', {}),
    ].map(read),
  ).toMatchObject([
    { kind: 'payment', state: 'succeeded', accountId: ACCOUNT, paymentId: 'pi_1', amountCents: 2142 },
    { kind: 'payment', state: 'cancelled' },
    { kind: 'refund', paymentId: 'pi_1', refundedCents: 500 },
    { kind: 'refund-failed', failedCents: 500, problem: expect.stringContaining('lost or stolen card') },
    { kind: 'disconnected', accountId: ACCOUNT },
  ]);
  expect(
    [paid({ livemode: true }), paid({ account: undefined }), signedEvent('customer.created', {})].map(read),
  ).toEqual([null, null, null]);
  for (const forged of [
    paid({ secret: 'whsec_other' }),
    paid({ timestamp: 1_700_000_000 }),
    { ...paid(), payload: paid().payload },
  ])
    expect(() => read(forged)).toThrow('not an event signed by Stripe');
});

test('Stripe’s keys come all together or not at all', () => {
  const env = {
    STRIPE_SECRET_KEY: 'sk_test_a',
    STRIPE_PUBLISHABLE_KEY: 'pk_test_a',
    STRIPE_WEBHOOK_SECRET: 'whsec_a',
  };
  expect(paymentsFromEnvironment({ STRIPE_SECRET_KEY: '' })).toBeNull();
  expect(paymentsFromEnvironment({ ...env, STRIPE_FEE_PERCENT: '2.2' }).cardRate).toEqual({
    basisPoints: 220,
    fixedCents: 30,
  });
  expect(() => paymentsFromEnvironment({ ...env, STRIPE_WEBHOOK_SECRET: '' })).toThrow(
    'STRIPE_WEBHOOK_SECRET is missing',
  );
  expect(() => paymentsFromEnvironment({ ...env, STRIPE_PUBLISHABLE_KEY: 'pk_live_a' })).toThrow(
    'both be live keys',
  );
});
