import { join } from 'node:path';
import { expect, test } from 'vitest';
import { advancedGig } from '../../gigs/support';
import { Client } from '../../support/client';
import { deploy } from '../../support/deployment';
import { lettersTo } from '../scene';
import { checkOut, publishPage, startOnboarding } from '../support';
import { ACCOUNT, signedEvent, stripeOnLoopback } from './loopback';

const deployed = () => deploy('stripe', join(import.meta.dirname, 'main.ts'));

test('without Stripe’s keys, ticket sales say that they are not set up', async () => {
  const { owner, venue, gig } = await advancedGig(await (await deployed()).start());
  expect(await owner.get(`/venues/${venue.id}/payouts`)).toEqual({ status: 'unavailable' });
  expect((await owner.get(`/gigs/${gig.id}/ticket-page`)).payouts).toBe('unavailable');
  await expect(startOnboarding(owner, venue)).rejects.toThrow('Ticket sales are not set up');
  await expect(publishPage(owner, gig.id)).rejects.toThrow('Ticket sales are not set up');
});

test('sold through the real adapter, and killed during refunds, each order is refunded exactly once', async () => {
  const [stripe, deployment] = await Promise.all([stripeOnLoopback(), deployed()]);
  Object.assign(deployment.env, { LOOPBACK_STRIPE_PORT: stripe.port });
  const doomed = await deployment.start();
  const { owner, venue, gig } = await advancedGig(doomed);
  await startOnboarding(owner, venue);
  const page = await publishPage(owner, gig.id);

  async function webhook(type, intent) {
    const { payload, signature } = signedEvent(type, intent);
    const headers = { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature };
    expect((await doomed.visitor.send('POST', '/webhooks/stripe', payload, headers)).status).toBe(204);
  }

  const orders = await Promise.all(Array.from({ length: 12 }, () => checkOut(page)));
  for (const { html, paymentId } of orders) {
    expect(html).toContain(`data-account="${ACCOUNT}" data-secret="${paymentId}_secret"`);
    const intent = stripe.intents[paymentId];
    await webhook('payment_intent.payment_failed', {
      ...intent,
      last_payment_error: { type: 'card_error', message: 'Declined.' },
    });
    await webhook('payment_intent.succeeded', Object.assign(intent, { status: 'succeeded' }));
  }
  expect(await owner.get(`/gigs/${gig.id}/sales`)).toMatchObject({ orders: 12, netCents: 24_000 });

  // From the fifth on, the money moves but the answer never comes.
  stripe.beforeAnsweringRefund = async () => stripe.refunds.length > 4 && new Promise(() => {});
  await owner.patch(`/gigs/${gig.id}`, { status: 'cancelled' });
  await expect.poll(() => stripe.refunds.length).toBeGreaterThan(4);
  await doomed.stop('SIGKILL');
  expect(stripe.refunds.length).toBeLessThan(12);

  stripe.beforeAnsweringRefund = async () => {};
  await doomed.sql(
    `UPDATE pgboss.job SET started_on = started_on - expire_in, retry_delay = 0 WHERE state = 'active'`,
  );
  const revived = await deployment.start();
  const sales = () => new Client(revived.url, owner.token).get(`/gigs/${gig.id}/sales`);
  await expect
    .poll(sales, { timeout: 45_000 })
    .toMatchObject({ refunds: { done: 12, queued: 0, failed: 0 } });

  expect(stripe.refunds.map((refund) => refund.payment_intent).sort()).toEqual(
    orders.map((order) => order.paymentId).sort(),
  );
  for (const { email } of orders)
    expect(await lettersTo(revived, email)).toEqual([
      'Your tickets for The Late Ferries',
      'Show cancelled: The Late Ferries',
    ]);
}, 120_000);
