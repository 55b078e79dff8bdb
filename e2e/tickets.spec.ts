import { randomUUID } from 'node:crypto';
import { bookedGig, sendAdvance } from '../apps/server/test/gigs/support';
import { tier } from '../apps/server/test/tickets/support';
import { buyTickets } from '../dev/demo/pretend-stripe';
import { button, expect, field, sheet, test, text } from './support/test';
import { orderTickets, showOnSale } from './support/tickets';

const newAddress = () => `${randomUUID()}@example.com`;

async function tabOpenedBy(control) {
  const [opened] = await Promise.all([control.page().context().waitForEvent('page'), control.click()]);
  return opened;
}

test('acceptance 11: two pass-fee $10 tickets add the 50¢ platform fee, and paying raises sold by 2', async ({
  world,
  open,
  mailTo,
}) => {
  const { owner, venue, musician, gig, actId } = await bookedGig(world, { doorsAt: null });
  await world.sql('UPDATE venues SET capacity = 120 WHERE id = $1', [venue.id]);
  const app = await open(`/gigs/gig/${gig.id}`, { as: owner, in: venue });
  await button(app, /^Create ticket page/).click();
  await expect(text(app, /needs a connected Stripe account and a sent advance/)).toBeVisible();

  const onboarding = await tabOpenedBy(button(app, 'Connect Stripe'));
  await button(onboarding, 'Finish').click();
  await expect(onboarding.getByRole('link', { name: 'Open Roomtone' })).toBeVisible();
  await onboarding.close();
  await app.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(text(app, 'This ticket page still needs a sent advance.')).toBeVisible();

  await sendAdvance(musician, actId);
  await button(app, 'Back').click();
  await button(app, /^Create ticket page/).click();
  await expect(text(app, /^Buyers will see no doors time/)).toBeVisible();
  await field(app, 'Price ($)').fill('0.50');
  await field(app, 'Quantity').fill('150');
  await expect(text(app, 'That is 150 tickets for a room that holds 120.')).toBeVisible();
  await button(app, 'Publish').click();
  await expect(text(app, 'Charge $1 or more')).toBeVisible();
  await field(app, 'Price ($)').fill('$10');
  await expect(app.getByRole('radio', { name: /Pass fees.*\$10\.87.*\$10\.00/ })).toBeChecked();
  await expect(app.getByRole('radio', { name: /Absorb fees.*\$10\.00.*\$9\.16/ })).toBeVisible();
  await button(app, 'Publish').click();
  await expect(text(app, '0 of 150 sold')).toBeVisible();

  await button(app, 'Share ticket page').click();
  const buyer = await tabOpenedBy(button(app, 'Open the page'));
  await expect(text(buyer, '$10.87, fees included')).toBeVisible();
  const email = newAddress();
  await orderTickets(buyer, 2, email);
  await expect(buyer.locator('.receipt')).toHaveText(
    '2 × General admission $20.00 Platform fee $0.50 Card processing $0.92 Total $21.42',
  );
  expect((await owner.get(`/gigs/${gig.id}/tickets`)).page.sold).toBe(0);
  await button(buyer, 'Pay $21.42').click();
  await expect(text(buyer, 'Admit 2 · General admission')).toBeVisible();
  const receipt = await mailTo(email);
  expect(receipt.link).toBe(buyer.url());
  expect(receipt.text).toContain(await buyer.locator('.code').innerText());
  await buyer.close();

  await button(app, /^Ticket sales/).click();
  await expect(text(app, '2 of 150 sold')).toBeVisible();
  await expect(text(app, '$20.00')).toHaveCount(2);
});

test('a buyer goes back for the last seats, is declined, and then waits for a slow bank', async ({
  world,
  open,
}) => {
  const { tickets } = await showOnSale(world, { feeMode: 'absorb', tiers: [tier(3)] });
  const buyer = await open(tickets.url);
  await orderTickets(buyer, 3, newAddress());
  await expect(button(buyer, 'Pay $30.00')).toBeVisible();

  await buyer.goBack();
  await expect(text(buyer, 'We’re holding 3 tickets for you')).toBeVisible();
  await orderTickets(buyer, 2, newAddress());
  await button(buyer, 'Decline the card').click();
  await expect(buyer.getByRole('alert')).toContainText('Your card was declined.');

  await button(buyer, 'Pay slowly').click();
  await expect(text(buyer, 'Payment pending')).toBeVisible();
  await expect(text(buyer, 'Admit 2 · General admission')).toBeVisible();
  await expect(buyer.locator('.receipt')).toHaveText('2 × General admission $20.00 Total paid $20.00');
});

test('staff refund one order, work the door, and then cancel the show', async ({ world, open, mailTo }) => {
  const { gig, tickets, asOwner } = await showOnSale(world);
  const zoe = await buyTickets(tickets, { name: 'Zoë Calloway' });
  await buyTickets(tickets, { name: 'Eli Brandt', quantity: 1 });
  const app = await open(`/gigs/gig/${gig.id}`, asOwner);

  await button(app, /^Ticket sales/).click();
  await button(app, /^Orders/).click();
  await button(app, /^Eli Brandt/).click();
  await button(app, 'Refund order').click();
  await button(sheet(app), 'Refund').click();
  await expect(button(app, /^Eli Brandt.*Refunded/)).toBeVisible();
  await button(app, 'Back').click();

  await button(app, 'Door list').click();
  await expect(text(app, '0 of 4 in')).toBeVisible();
  await button(app, /^Märta Lind.*Guest of The Late Ferries/).click();
  await expect(text(app, '2 of 4 in')).toBeVisible();
  await button(app, /^Märta Lind.*2 in/).click();
  await button(app, 'Undo check-in').click();
  await expect(text(app, '0 of 4 in')).toBeVisible();
  await button(app, /^Eli Brandt/).click();
  await expect(text(app, 'This order was refunded')).toBeVisible();
  await button(app, 'Back to the list').click();
  const printout = await tabOpenedBy(button(app, 'Print door list'));
  await expect(printout.getByRole('rowheader')).toHaveText([/Eli.*do not admit/, /Märta/, /Zoë/]);
  await printout.close();

  await field(app, 'Name, e-mail or code').fill('calloway ZOE');
  await expect(button(app, /^Eli Brandt/)).toBeHidden();
  await button(app, /^Zoë.*Admit 2/).click();
  await button(app, /^Zoë.*2 in/).click();
  await expect(text(app, 'Already checked in')).toBeVisible();

  await app.goto(`/gigs/gig/${gig.id}`);
  await button(app, 'Gig options').click();
  await button(app, /^Cancel gig/).click();
  await expect(text(app, /\$21\.42 is refunded for 2 tickets in 1 order/)).toBeVisible();
  await button(sheet(app), 'Cancel gig').click();
  await expect(text(app, '2 of 2 orders refunded')).toBeVisible();
  expect((await mailTo(zoe.email, /^Show cancelled/)).text).toContain('$21.42');
});
