import { expect, test } from 'vitest';
import { bookedGig, inDays, putOnBill, uploadPicture, writeAdvance, sendAdvance } from '../gigs/support';
import { useServer } from '../support/test-server';
import { showOnSale, troublePayments } from './scene';
import { publishPage, startOnboarding, tier } from './support';

const server = useServer();
const save = ({ owner, gig }, draft) =>
  owner.send('PUT', `/gigs/${gig.id}/ticket-page`, {
    feeMode: 'pass',
    published: true,
    tiers: [tier()],
    ...draft,
  });

test('only the owner connects payouts, and a page says what it still needs', async () => {
  const booked = await bookedGig(server, { status: 'hold' });
  const { owner, venue, gig } = booked;
  const staff = await server.join(await server.person(), venue);
  const payouts = async () => (await staff.get(`/venues/${venue.id}/payouts`)).status;
  const refusal = async (draft) => (await save(booked, draft)).body.message;

  expect(await payouts()).toBe('none');
  expect((await staff.send('POST', `/venues/${venue.id}/payouts/onboarding`)).status).toBe(403);
  const { accountId } = await startOnboarding(owner, venue);
  expect((await startOnboarding(owner, venue)).accountId).toBe(accountId);
  expect(await payouts()).toBe('incomplete');
  expect(await refusal({ published: false })).toBe(
    'A ticket page needs a connected payout account and a sent advance',
  );

  await server.payments.setAccountStatus(accountId, 'active');
  expect(await refusal({ published: false })).toBe('A ticket page needs a sent advance');
  await sendAdvance(booked.musician, booked.actId);
  expect(await refusal({})).toBe('A ticket page needs a confirmed gig');

  const draft = await publishPage(staff, gig.id, { published: false });
  expect((await server.visitor.send('GET', draft.url)).status).toBe(404);
  expect((await booked.musician.get(`/gigs/${gig.id}/tickets`)).page).toBeNull();
  await staff.patch(`/gigs/${gig.id}`, { status: 'confirmed' });
  expect(await publishPage(staff, gig.id)).toMatchObject({ state: 'on_sale', url: draft.url });

  troublePayments(server);
  expect(await payouts()).toBe('active');
});

test('the page shows the bill, bios, photos and set times, as text, and nothing private', async () => {
  const show = await showOnSale(server, {
    tiers: [tier(10, 1000, '<u>Floor</u>'), tier(5, 2500, 'Balcony')],
  });
  const [photo, plot] = [
    await uploadPicture(show.musician, show.band),
    await uploadPicture(show.musician, show.band),
  ];
  await sendAdvance(show.musician, show.actId, {
    bio: 'Loud <script>alert(1)</script>',
    runOfShow:
      '5:00 pm – The Late Ferries load in\n9:15 pm – The Late Ferries, 60 min\nDoor code is swordfish',
    photoIds: [photo.id],
    stagePlotId: plot.id,
    guests: [{ name: 'Secret Guest' }],
  });
  const opener = await server.person();
  await writeAdvance(
    opener,
    await putOnBill(server, show.gig.id, await server.band(opener, { name: '"><u>Orchard' })),
    { bio: 'Unsent words' },
  );

  const html = await server.visitor.get(show.page.url);
  for (const shown of [
    'From $10.87, fees included',
    'Doors 7:30 pm',
    '9:15 pm',
    'Loud &lt;script&gt;',
    '&lt;u&gt;Orchard',
  ])
    expect(html).toContain(shown);
  for (const hidden of ['<u>', '<script>alert', '5:00', 'swordfish', 'Secret Guest', plot.id, 'Unsent words'])
    expect(html).not.toContain(hidden);

  const order = await show.buy({ name: '<u>Ada</u>' });
  const printable = await show.owner.get(`/gigs/${show.gig.id}/door/printable`);
  for (const output of [
    order.html,
    await order.view(),
    (await server.mailer.latest(order.email)).html,
    printable,
  ]) {
    expect(output).toContain('&lt;u&gt;Floor');
    expect(output).not.toContain('<u>');
  }

  server.clock.advance({ days: 20 });
  const preview = await fetch(/og:image" content="([^"]+)/.exec(html)[1]);
  expect(preview.headers.get('content-type')).toBe('image/jpeg');
});

test('a tier keeps room for its buyers, and their orders keep their price', async () => {
  const show = await showOnSale(server, { tiers: [tier(10), tier(5, 2500, 'Balcony')] });
  const [floor, balcony] = show.page.tiers;
  await show.buy({ quantity: 3 });
  const held = await show.hold();

  expect((await save(show, { tiers: [{ ...floor, quantity: 4 }] })).body.fields).toEqual({
    'tiers.0.quantity': 'Can’t go below the 3 sold and 2 at checkout',
  });
  expect((await save(show, { tiers: [balcony] })).body.message).toMatch(/has buyers/);
  expect((await save(show, { tiers: [{ ...floor, priceCents: 99 }] })).body.fields).toEqual({
    'tiers.0.priceCents': 'Charge $1 or more',
  });
  expect((await save(await showOnSale(server), { tiers: [floor] })).status).toBe(400);

  const saved = await save(show, { feeMode: 'absorb', tiers: [{ ...floor, quantity: 5, priceCents: 3000 }] });
  expect(saved.body.page).toMatchObject({ quantity: 5, tiers: [{ id: floor.id }] });
  expect((await show.hold({ tierId: balcony.id })).status).toBe(422);
  await held.settle('succeeded');
  expect(await held.view()).toContain('$21.42');
  expect(await server.visitor.get(show.page.url)).toContain('Sold out');
});

test('a band sees the link and the count, but no buyers or takings', async () => {
  const { musician, gig, page, buy } = await showOnSale(server);
  const order = await buy();
  expect(await musician.get(`/gigs/${gig.id}/tickets`)).toEqual({
    canManage: false,
    upcoming: true,
    page: { url: page.url, state: 'on_sale', sold: 2, quantity: 150 },
  });
  for (const part of ['ticket-page', 'sales', 'orders', 'door', 'door/printable'])
    expect((await musician.send('GET', `/gigs/${gig.id}/${part}`)).status).toBe(403);
  expect((await musician.send('POST', `/orders/${order.id}/refund`)).status).toBe(403);
});

test('sales stop when the account is disconnected, and after the night of the show', async () => {
  const { owner, venue, accountId, hold } = await showOnSale(server);
  await server.payments.deliver({ kind: 'disconnected', accountId });
  expect(await hold()).toMatchObject({ status: 422, html: expect.stringContaining('Sales are paused') });

  const fresh = await startOnboarding(owner, venue);
  await server.payments.setAccountStatus(fresh.accountId, 'active');
  await owner.get(`/venues/${venue.id}/payouts`);
  expect((await hold()).payment().accountId).not.toBe(accountId);

  server.clock.advance({ days: 32 });
  expect((await hold()).html).toContain('This show is over');
});

test('buyers hear of a new date, and their venue cannot be deleted until the show is over', async () => {
  const { owner, venue, gig, buy } = await showOnSale(server);
  const order = await buy();
  await owner.patch(`/gigs/${gig.id}`, { date: inDays(3) });
  expect((await server.mailer.latest(order.email, /^New date/)).text).toContain(order.orderUrl);

  expect(await owner.send('DELETE', `/venues/${venue.id}`)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('ticket sales for a coming show') },
  });
  server.clock.advance({ days: 5 });
  await owner.delete(`/venues/${venue.id}`);
  expect(await order.view()).toContain('Total paid');
  expect(order.payment().refundedCents).toBe(0);
});

test('the door list holds buyers and guests, and two phones cannot both let one party in', async () => {
  const { owner, gig, buy, hold } = await showOnSale(
    server,
    {},
    { guests: [{ name: 'Émile Roy', plusOnes: 2 }] },
  );
  const door = `/gigs/${gig.id}/door`;
  const find = async (q) =>
    (await owner.get(`${door}?q=${encodeURIComponent(q)}`)).items.map((entry) => entry.name);
  const zoe = await buy({ name: 'Zoë O’Neill', email: 'ZO@example.com ' });
  const dev = await buy({ name: 'dev Malhotra' });
  await hold({ name: 'Never Paid' });

  const first = await owner.get(`${door}?limit=2`);
  const rest = await owner.get(`${door}?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toMatchObject([
    { name: 'dev Malhotra' },
    { name: 'Émile Roy', people: 3, admission: 'Guest of The Late Ferries' },
    { id: zoe.id },
  ]);
  for (const typed of [" o'neill,  ZOE ", 'zo@example', rest.items[0].code.toLowerCase()])
    expect(await find(typed)).toEqual(['Zoë O’Neill']);
  expect([await find('emile'), await find('%')]).toEqual([['Émile Roy'], []]);

  const taps = await Promise.all([1, 2].map(() => owner.post(`${door}/${zoe.id}/check-in`)));
  expect(taps.map((entry) => entry.uses).sort()).toEqual([1, 2]);
  await owner.post(`/orders/${dev.id}/refund`);
  expect(await owner.post(`${door}/${dev.id}/check-in`)).toMatchObject({ refunded: true, uses: 0 });
  expect(await owner.get(`${door}/count`)).toEqual({ arrived: 2, ticketHolders: 2, guests: 3 });
  await owner.delete(`${door}/${zoe.id}/check-in`);
  expect((await owner.get(`${door}/count`)).arrived).toBe(0);

  const elsewhere = await (await showOnSale(server)).buy();
  expect((await owner.send('POST', `${door}/${elsewhere.id}/check-in`)).status).toBe(404);
});
