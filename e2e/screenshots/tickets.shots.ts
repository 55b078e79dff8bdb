import { advancedGig, bookedGig } from '../../apps/server/test/gigs/support';
import { checkOut, publishPage, tier } from '../../apps/server/test/tickets/support';
import { headlineGig } from '../../dev/demo/gigs';
import { buyTickets, connectPayouts } from '../../dev/demo/pretend-stripe';
import { button, expect, field, shoot, test, text } from '../support/shots';
import { orderTickets, showOnSale } from '../support/tickets';

const LONG_NAME =
  'The Extraordinarily Long-Winded Harbor Lights Revival and Travelling Medicine Show Orchestra of Greater Narragansett Bay';

async function shootOnce(page, words, name, options?) {
  await text(page, words).last().scrollIntoViewIfNeeded();
  await shoot(page, name, options);
}

test('a show that is selling', async ({ open, cast }) => {
  const { id } = await headlineGig(cast);
  const app = await open(`/gigs/tickets/${id}`, { as: cast.olive, in: cast.lantern });
  await shootOnce(app, 'On sale', 'tickets-sales');
  await app.mouse.move(190, 400);
  await app.mouse.wheel(0, 2000);
  await shootOnce(app, 'You get', 'tickets-money');
  await button(app, /^Orders/).click();
  await shootOnce(app, 'Sofia Duarte', 'tickets-orders');
  await button(app, /^Sofia Duarte/).click();
  await shootOnce(app, 'Buyer paid', 'tickets-order');

  await app.goto(`/gigs/door/${id}`);
  await shootOnce(app, 'Amara Osei', 'tickets-door');
  await app.goto(`/ticket-page/${id}`);
  await shootOnce(app, 'Tier 1', 'tickets-editor');
  await shootOnce(app, 'Published', 'tickets-fees');

  await app.goto(`/gigs/gig/${id}`);
  await shootOnce(app, 'Door list', 'tickets-on-gig');
  await app.goto('/venue/settings');
  await shootOnce(app, /can take charges/, 'tickets-payouts');

  await app.goto('about:blank');
  await app.setContent(await cast.olive.get(`/gigs/${id}/door/printable`));
  await shoot(app, 'tickets-door-print');
  await app.goto((await cast.olive.get(`/gigs/${id}/tickets`)).page.url);
  await shoot(app, 'tickets-page', { fullPage: true });
});

test('a venue’s first ticket page', async ({ open, world }) => {
  const early = await bookedGig(world);
  const waiting = await open(`/ticket-page/${early.gig.id}`, { as: early.owner, in: early.venue });
  await shootOnce(waiting, 'Connect Stripe', 'tickets-missing');
  await waiting.goto(`/gigs/door/${early.gig.id}`);
  await shootOnce(waiting, 'Nobody on the list yet', 'tickets-door-empty');

  const { owner, venue, gig, band } = await advancedGig(world);
  await world.sql('UPDATE bands SET name = $1 WHERE id = $2', [LONG_NAME, band.id]);
  await connectPayouts(owner, venue);
  const app = await open(`/ticket-page/${gig.id}`, { as: owner, in: venue });
  await field(app, 'Price ($)').fill('10');
  await button(app, 'Publish').click();
  await shootOnce(app, 'Enter a whole number', 'tickets-editor-new');
  const { url } = await publishPage(owner, gig.id, {
    tiers: [tier(12, 120_000, LONG_NAME.slice(0, 60)), tier()],
  });
  await app.goto(`/gigs/tickets/${gig.id}`);
  await shootOnce(app, 'On sale', 'tickets-sales-empty');
  await button(app, 'Share the link').click();
  await shootOnce(app, 'Copy link', 'tickets-share');
  await app.goto(url);
  await shoot(app, 'tickets-page-long', { fullPage: true });
});

test('buying, the door and a cancellation', async ({ open, world, mailTo }) => {
  const { owner, gig, tickets, asOwner } = await showOnSale(world);
  const buyer = await open(tickets.url);
  const replaced = await checkOut(tickets, { email: 'ada@example.com' });
  await orderTickets(buyer, 2, 'ada@example.com');
  await button(buyer, 'Decline the card').click();
  await shootOnce(buyer, /Your card was declined/, 'tickets-pay', { fullPage: true });
  // Keeps the waiting page from moving on while its pictures are taken.
  await buyer.route('**/order-watch.js', (route) => route.abort());
  await button(buyer, 'Pay slowly').click();
  await shootOnce(buyer, 'Payment pending', 'tickets-pending');
  const receipt = await mailTo('ada@example.com', /^Your tickets/);
  await buyer.reload();
  await shoot(buyer, 'tickets-ticket', { fullPage: true });

  for (const name of ['Eli Brandt', 'Hana Sato', LONG_NAME])
    await buyTickets(tickets, { name, email: `${name.split(' ')[0]}@example.com` });
  const [eli] = (await owner.get(`/gigs/${gig.id}/orders?q=brandt`)).items;
  await owner.post(`/orders/${eli.id}/refund`);
  for (const { id } of (await owner.get(`/gigs/${gig.id}/door?limit=3`)).items)
    await owner.post(`/gigs/${gig.id}/door/${id}/check-in`);
  const app = await open(`/gigs/door/${gig.id}`, asOwner);
  await button(app, /^Hana Sato/).click();
  await shootOnce(app, 'Already checked in', 'tickets-second-use');
  await button(app, 'Back to the list').click();
  await shootOnce(app, 'Used twice', 'tickets-door-flags');

  await owner.patch(`/gigs/${gig.id}`, { status: 'cancelled' });
  await expect.poll(async () => (await owner.get(`/gigs/${gig.id}/sales`)).refunds.done).toBe(4);
  await world.sql(
    `UPDATE orders SET status = 'paid', refunded_cents = 0, refund_state = 'failed', refund_problem = $1 WHERE id = $2`,
    ['Stripe could not return the money (expired or canceled card).', eli.id],
  );
  await app.goto(`/gigs/tickets/${gig.id}`);
  await shootOnce(app, 'Try again', 'tickets-refunds');
  await button(app, 'See who').click();
  await button(app, /^Eli Brandt/).click();
  await shootOnce(app, 'Buyer paid', 'tickets-owed');

  await buyer.reload();
  await shoot(buyer, 'tickets-refunded', { fullPage: true });
  await buyer.goto(replaced.orderUrl);
  await shoot(buyer, 'tickets-hold-ended');
  await buyer.goto(tickets.url);
  await shoot(buyer, 'tickets-page-cancelled');
  await buyer.goto('about:blank');
  await buyer.setContent(receipt.html);
  await shoot(buyer, 'tickets-receipt-mail', { fullPage: true });
  await buyer.setContent((await mailTo('ada@example.com', /^Show cancelled/)).html);
  await shoot(buyer, 'tickets-refund-mail');
});
