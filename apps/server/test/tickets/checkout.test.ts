import { expect, test } from 'vitest';
import { useServer } from '../support/test-server';
import { lettersTo, showOnSale, troublePayments } from './scene';
import { tier } from './support';

const server = useServer();

test.each([
  ['pass', 2142, 2000],
  ['absorb', 2000, 1862],
])(
  'two ten-dollar tickets in %s mode charge %i cents and leave the venue %i',
  async (feeMode, amountCents, netCents) => {
    const show = await showOnSale(server, { feeMode });
    const order = await show.hold({ amountCents: 1, priceCents: 1 });
    expect(order.payment()).toMatchObject({ amountCents, platformFeeCents: 50, accountId: show.accountId });
    expect(await show.tier()).toMatchObject({ sold: 0, held: 2 });

    await order.settle('succeeded');
    expect(await show.tier()).toMatchObject({ sold: 2, held: 0 });
    const sales = await show.sales();
    expect(sales).toMatchObject({ orders: 1, grossCents: amountCents, platformFeeCents: 50, netCents });
    expect(sales.days.filter((day) => day.tickets)).toMatchObject([{ tickets: 2 }]);
  },
);

test('200 buyers at once for 50 seats get exactly 50', async () => {
  const show = await showOnSale(server, { tiers: [tier(50)] });
  const buyers = await Promise.all(
    Array.from({ length: 200 }, async () => {
      const order = await show.hold({ quantity: 1 });
      if (order.paymentId) await order.settle('succeeded');
      return order.status;
    }),
  );
  expect([200, 422].map((status) => buyers.filter((each) => each === status).length)).toEqual([50, 150]);
  expect(await show.tier()).toMatchObject({ sold: 50, held: 0 });
  expect(await show.sales()).toMatchObject({ orders: 50, netCents: 50_000 });
});

test('a refused form says why and keeps what was typed', async () => {
  const { hold } = await showOnSale(server, { tiers: [tier(3)] });
  const { status, html } = await hold({ name: 'Inês', email: 'ines@' });
  expect(status).toBe(422);
  expect(html).toMatch(/value="Inês".*value="ines@".*does not look like an e-mail/s);
  expect((await hold({ quantity: 4 })).html).toContain('role="alert">Only 3 left');
  for (const quantity of [0, -1, 1.5, 11])
    expect((await hold({ quantity })).html).toContain('Choose 1 to 10 tickets');
});

test('buyers who start again take over their own hold, and nobody else’s', async () => {
  const show = await showOnSale(server, { tiers: [tier(2)] });
  const first = await show.hold();
  expect((await show.hold()).html).toContain('The last ones are at checkout');

  const corrected = await show.hold({}, { cookie: `order=${first.orderUrl.split('/').at(-1)}` });
  const withoutCookies = await show.hold({ email: corrected.email.toUpperCase() });
  expect([first, corrected, withoutCookies].map((order) => order.payment().state)).toEqual([
    'cancelled',
    'cancelled',
    'open',
  ]);
  expect(await first.view()).toContain('This hold has ended');

  expect((await show.hold({ email: corrected.email, quantity: 3 })).status).toBe(422);
  expect(await withoutCookies.view()).toContain('Pay $21.42');
});

test('a decline is shown, keeps the seats and can be retried', async () => {
  const show = await showOnSale(server);
  const order = await show.hold();
  await order.settle('declined');
  expect(await order.view()).toContain('Your card was declined.');
  expect([(await order.row()).status, await show.tier()]).toMatchObject(['failed', { sold: 0, held: 2 }]);
  await order.settle('succeeded');
  expect(await order.view()).toContain((await order.row()).code);
});

test('a hold lasts ten minutes, and its seats are sold again only once it cannot be paid', async () => {
  const show = await showOnSale(server, { tiers: [tier(2)] });
  const dawdler = await show.hold();
  server.clock.advance({ minutes: 9 });
  expect((await show.hold()).status).toBe(422);

  server.clock.advance({ minutes: 1 });
  const mend = troublePayments(server);
  expect((await show.hold()).status).toBe(422);
  mend();
  expect((await show.hold()).status).toBe(200);
  expect(dawdler.payment().state).toBe('cancelled');
});

test('a slow payment stays pending past its hold, and is found even if its webhook is lost', async () => {
  const show = await showOnSale(server, { tiers: [tier(2)] });
  const order = await show.hold();
  await order.settle('processing');
  server.clock.advance({ minutes: 30 });
  await server.runChore('release-seat-holds');
  expect(await order.view()).toContain('Payment pending');
  expect((await show.hold()).status).toBe(422);

  order.payment().state = 'succeeded';
  await server.runChore('release-seat-holds');
  expect(await show.tier()).toMatchObject({ sold: 2, held: 0 });
});

test('while the processor is silent, the order stays pending with its seats', async () => {
  const show = await showOnSale(server);
  const mend = troublePayments(server);
  const order = await show.hold();
  expect(order.html).toContain('Your seats are held');
  mend();
  expect(await order.view()).toContain('Pay $21.42');
  expect((await show.tier()).held).toBe(2);
});

test('a payment that lands after its hold gets seats if any are left, and otherwise a refund', async () => {
  const show = await showOnSale(server, { tiers: [tier(4)] });
  const [lucky, unlucky] = [await show.hold(), await show.hold()];
  server.clock.advance({ minutes: 11 });
  await server.runChore('release-seat-holds');
  await show.buy();

  for (const late of [lucky, unlucky]) {
    late.payment().state = 'succeeded';
    await late.report({});
  }
  await expect.poll(unlucky.row).toMatchObject({ status: 'refunded' });
  expect([lucky, unlucky].map((order) => order.payment().refundedCents)).toEqual([0, 2142]);
  expect(await show.tier()).toMatchObject({ sold: 4, held: 0 });
  expect(await lettersTo(server, unlucky.email)).toEqual(['Sold out: The Late Ferries']);
});

test('an event counts only if it is signed and matches the account, amount and currency', async () => {
  const show = await showOnSale(server);
  const order = await show.hold();
  const paid = { kind: 'payment', ...order.payment(), state: 'succeeded' };
  expect((await server.visitor.send('POST', '/webhooks/stripe', { ...paid, id: 'evt' })).status).toBe(400);
  for (const wrong of [
    { accountId: 'acct_other' },
    { amountCents: 50 },
    { currency: 'jpy' },
    { paymentId: 'pi_beer' },
  ])
    await order.report({ ...paid, ...wrong });
  expect(await order.row()).toMatchObject({ status: 'pending', seats: 'held' });
});

test('every ordering and repeat of succeeded, failed and refunded ends right', async () => {
  const show = await showOnSale(server);
  const events = {
    S: { state: 'succeeded' },
    F: { state: 'declined' },
    R: { kind: 'refund', refundedCents: 2142 },
  };
  const extend = (stories) => stories.flatMap((story) => Object.keys(events).map((event) => story + event));
  const statusAfter = (story) => (story.includes('R') ? 'refunded' : story.includes('S') ? 'paid' : 'failed');

  for (const story of extend(extend(extend([''])))) {
    const order = await show.hold();
    const deliveries = [...story].map(
      (event, step) => () => order.report(events[event], `${order.id} ${step}`),
    );
    for (const deliver of [...deliveries, ...deliveries.toReversed()]) await deliver();
    const seats = { refunded: 'none', paid: 'sold', failed: 'held' }[statusAfter(story)];
    expect(await order.row(), story).toMatchObject({ status: statusAfter(story), seats });
    const letters = [
      /^F*S/.test(story) && 'Your tickets for The Late Ferries',
      story.includes('R') && 'Order refunded: The Late Ferries',
    ];
    expect(await lettersTo(server, order.email), story).toEqual(letters.filter(Boolean));
  }
  expect(await show.tier()).toMatchObject({ sold: 7 * 2, held: 2 });
  expect(await show.sales()).toMatchObject({ grossCents: 26 * 2142, refundedCents: 19 * 2142 });
});
