import { expect, test } from 'vitest';
import { useServer } from '../support/test-server';
import { lettersTo, showOnSale, troublePayments } from './scene';

const server = useServer();
const refundsOf = (show) => async () => (await show.sales()).refunds;

test('one order is refunded alone, once, and its seats go on sale again', async () => {
  const show = await showOnSale(server);
  const [kept, returned, unpaid] = [await show.buy(), await show.buy(), await show.hold()];
  await Promise.all([1, 2].map(() => show.owner.post(`/orders/${returned.id}/refund`)));
  expect((await show.owner.send('POST', `/orders/${unpaid.id}/refund`)).status).toBe(409);

  await expect.poll(refundsOf(show)).toEqual({ done: 1, queued: 0, failed: 0 });
  expect([kept, returned].map((order) => order.payment().refundedCents)).toEqual([0, 2142]);
  expect((await show.tier()).sold).toBe(2);
  expect(await show.sales()).toMatchObject({
    grossCents: 4284,
    refundedCents: 2142,
    cardFeeCents: 184,
    platformFeeCents: 50,
    netCents: 2000 - 92,
  });
  expect(await returned.view()).toContain('$21.42 has gone back');

  const first = await show.owner.get(`/gigs/${show.gig.id}/orders?limit=1`);
  const rest = await show.owner.get(`/gigs/${show.gig.id}/orders?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map((order) => order.status)).toEqual(['refunded', 'paid']);
  expect(first.items[0]).not.toHaveProperty('token');
});

test('cancelling stops sales and refunds everyone, also a payment that lands afterwards', async () => {
  const show = await showOnSale(server);
  const [paid, partly, slow, browsing] = [
    await show.buy(),
    await show.buy(),
    await show.hold(),
    await show.hold(),
  ];
  await slow.settle('processing');
  for (const refundedCents of [500, 200]) await partly.report({ kind: 'refund', refundedCents });
  expect((await show.sales()).refundable).toEqual({
    orders: 2,
    tickets: 4,
    cents: 4284 - 500,
    cardFeeCents: 184,
  });

  await show.cancel();
  expect(await show.hold()).toMatchObject({
    status: 422,
    html: expect.stringContaining('This show is cancelled'),
  });
  await slow.settle('succeeded');

  await expect.poll(refundsOf(show)).toEqual({ done: 3, queued: 0, failed: 0 });
  await expect.poll(show.tier).toMatchObject({ sold: 0, held: 0 });
  expect(browsing.payment().state).toBe('cancelled');
  expect(await show.sales()).toMatchObject({
    refundedCents: 3 * 2142,
    platformFeeCents: 0,
    netCents: -3 * 92,
  });
  expect(await lettersTo(server, paid.email)).toEqual([
    'Your tickets for The Late Ferries',
    'Show cancelled: The Late Ferries',
  ]);
  expect(await lettersTo(server, slow.email)).toEqual(['Show cancelled: The Late Ferries']);

  await show.owner.patch(`/gigs/${show.gig.id}`, { status: 'confirmed' });
  expect((await show.hold()).status).toBe(404);
});

test('refunds wait out an outage, and buyers hear of the cancellation meanwhile', async () => {
  const show = await showOnSale(server);
  const order = await show.buy();
  const mend = troublePayments(server);
  await show.cancel();
  await expect.poll(order.row).toMatchObject({ refund_state: 'queued', refund_problem: 'No answer.' });
  await server.mailer.latest(order.email, /^Show cancelled/);

  mend();
  await server.sql(`UPDATE pgboss.job SET start_after = now() WHERE name = 'refund-order'`);
  await expect.poll(refundsOf(show)).toEqual({ done: 1, queued: 0, failed: 0 });
  expect(await lettersTo(server, order.email)).toHaveLength(2);
});

test('refused refunds are listed with their reason, mailed to the venue once, and can be tried again', async () => {
  const show = await showOnSale(server);
  const [order] = [await show.buy(), await show.buy()];
  const mend = troublePayments(server, 'The balance is too low.');
  await show.cancel();
  await expect.poll(refundsOf(show)).toEqual({ done: 0, queued: 0, failed: 2 });
  const { items } = await show.owner.get(`/gigs/${show.gig.id}/orders?owed=true`);
  expect(items.map((each) => each.refundProblem)).toEqual(Array(2).fill('The balance is too low.'));
  expect(
    (await lettersTo(server, show.owner.user.email)).filter((subject) => /refund failed/.test(subject)),
  ).toHaveLength(1);
  expect(await order.view()).toContain('Your refund is held up');

  mend();
  await show.owner.post(`/gigs/${show.gig.id}/refunds/retry`);
  await expect.poll(refundsOf(show)).toEqual({ done: 2, queued: 0, failed: 0 });
});

test('a refund that bounces leaves the buyer owed, whichever event comes first', async () => {
  const show = await showOnSale(server);
  const events = [
    { kind: 'refund', refundedCents: 2142 },
    { kind: 'refund-failed', failedCents: 2142, problem: 'The card has expired.' },
  ];
  for (const story of [events, events.toReversed()]) {
    const order = await show.buy();
    for (const event of story) await order.report(event);
  }
  expect(await show.sales()).toMatchObject({ refundedCents: 0, refunds: { done: 0, failed: 2 } });

  await show.owner.post(`/gigs/${show.gig.id}/refunds/retry`);
  await expect.poll(show.sales).toMatchObject({ refundedCents: 4284, refunds: { done: 2, failed: 0 } });
});
