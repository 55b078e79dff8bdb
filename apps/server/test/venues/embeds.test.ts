import { expect, test } from 'vitest';
import { plannedNight } from '../open-mics/support';
import { useServer } from '../support/test-server';
import { showOnSale } from '../tickets/scene';
import { setScene } from './scene';
import { addUnclaimedListing } from './support';

const server = useServer();
const [THU, FRI, SAT] = ['2027-02-18', '2027-02-19', '2027-02-20'];

function postForm(venue, dates, fields = {}) {
  const form = new URLSearchParams({
    name: 'Moth Choir',
    email: 'Moth@example.com',
    links: 'moth.example',
    ...fields,
  });
  for (const day of dates) form.append('dates', day);
  return server.visitor.send('POST', `/embed/${venue.id}/booking`, form);
}

test('an act without an account reaches the same inbox, once, and hears back by mail', async () => {
  const { venue, staff, inbox, night } = await setScene(server);
  const posts = await Promise.all([postForm(venue, [THU, FRI]), postForm(venue, [THU, FRI])]);
  for (const { body } of posts) expect(body).toContain('Request sent');
  const requests = await inbox();
  expect(requests).toMatchObject([{ actName: 'Moth Choir', bandId: null, links: ['https://moth.example'] }]);

  await staff.post(`/booking-requests/${requests[0].id}/approve`, { dates: [FRI] });
  expect((await night(FRI)).show).toMatchObject({ status: 'confirmed', bill: [{ name: 'Moth Choir' }] });
  expect(await server.mailer.latest('moth@example.com')).toMatchObject({
    subject: 'The Lantern Room approved 1 date',
    replyTo: staff.user.email,
  });
});

test('the form obeys the date rules and its rate limit, and keeps what was typed', async () => {
  const { venue, inbox } = await setScene(server);
  const refused = await postForm(venue, ['2027-02-06', FRI], { message: 'A long pitch' });
  expect(refused.status).toBe(400);
  expect(refused.body).toContain('role="alert">Feb 6 is too soon');
  expect(refused.body).toMatch(new RegExp(`value="${FRI}"[^>]* checked>[^]*A long pitch`));

  for (const message of 'abcd') await postForm(venue, [THU], { message });
  const limited = await postForm(venue, [THU], { message: 'One too many' });
  expect(limited.status).toBe(429);
  expect(limited.body).toMatch(/Too many requests from this e-mail address[^]*One too many/);
  expect(await inbox()).toHaveLength(4);
});

test('a listing that nobody runs takes no requests', async () => {
  const { tryAsking } = await setScene(server);
  const listing = await addUnclaimedListing(server, { name: 'The Anchor' });
  expect((await postForm(listing, [THU])).status).toBe(409);
  expect((await tryAsking([THU], { venueId: listing.id })).body.message).toMatch('does not take requests');
});

test('the calendar shows confirmed shows, and no hold, request or cancelled gig', async () => {
  const { venue, staff, inbox } = await setScene(server);
  const book = async (name, day, as) => {
    await postForm(venue, [day], { name, message: 'Private pitch' });
    return staff.post(`/booking-requests/${(await inbox())[0].id}/approve`, { dates: [day], as });
  };
  await book('Moth Choir', THU, 'confirmed');
  await book('Private hold', FRI, 'hold');
  const { approved } = await book('Private cancellation', SAT, 'confirmed');
  await server.sql(`UPDATE gigs SET status = 'cancelled' WHERE id = $1`, [approved[0].gigId]);
  await postForm(venue, ['2027-02-25'], { name: 'Private request' });

  const { body, headers } = await server.visitor.send('GET', `/embed/${venue.id}/calendar`);
  expect(body).toContain('Moth Choir');
  expect(body.match(/day booked/g)).toHaveLength(1);
  expect(body).not.toMatch(/Private|example\.com/);
  expect(headers.get('content-security-policy')).toContain('frame-ancestors *');
  expect(await server.visitor.get(`/embed/${venue.id}/calendar?month=2027-03`)).toContain(
    'Nothing announced',
  );
});

test('the calendar links to a show’s tickets and to an open mic’s sign-up', async () => {
  const { venue, gig, page } = await showOnSale(server);
  expect(await server.visitor.get(`/embed/${venue.id}/calendar?month=${gig.date.slice(0, 7)}`)).toContain(
    page.url,
  );

  // Late on the last night of a month in New York, which is the next month in UTC.
  const times = { startsAt: '2099-04-01T02:00:00Z', lockAt: '2099-04-01T01:00:00Z' };
  const { host, venue: club, night } = await plannedNight(server, times);
  expect(await host.get(`/embed/${club.id}/calendar?month=2099-03`)).toContain(
    `href="/open-mic/${night.id}"`,
  );
  expect((await host.get(`/venues/${club.id}/calendar?month=2099-03`)).at(-1).openMics).toMatchObject([
    { id: night.id },
  ]);
});

test('markup typed into any field stays text on every page and in every mail', async () => {
  const MARKUP = '"></textarea><b onclick=x>';
  const { venue, staff, inbox } = await setScene(server, { name: MARKUP });
  const typed = { name: MARKUP, message: MARKUP, email: 'markup@example.com', links: 'x.example/"><b>' };
  const pages = [
    (await postForm(venue, [MARKUP], { ...typed, email: MARKUP })).body,
    (await postForm(venue, [THU], typed)).body,
    (await server.mailer.latest(staff.user.email)).html,
  ];
  await postForm(venue, [FRI], typed);
  const [second, first] = await inbox();
  await staff.post(`/booking-requests/${first.id}/approve`, { dates: [THU], note: MARKUP });
  await staff.post(`/booking-requests/${second.id}/decline`, { note: MARKUP });
  for (const subject of [/approved/, /declined/])
    pages.push((await server.mailer.latest(typed.email, subject)).html);
  pages.push(await server.visitor.get(`/embed/${venue.id}/calendar`));

  const listing = await addUnclaimedListing(server, { name: MARKUP, website: 'room.example' });
  await staff.put(`/venues/${(await server.venue(staff)).id}/claim`, {
    listingId: listing.id,
    email: 'me@room.example',
  });
  const claimMail = await server.mailer.latest('me@room.example');
  pages.push(claimMail.html, await server.visitor.get(/http\S+/.exec(claimMail.text)[0]));

  for (const page of pages) {
    expect(page).toContain('&lt;b onclick=x&gt;');
    expect(page).not.toMatch(/<b[ >]/);
  }
});
