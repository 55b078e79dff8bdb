import { beforeEach, expect, test } from 'vitest';
import { AdminCommands } from '../../src/common/admin-commands';
import { claimDomainOf } from '../../src/venues/claims/claim-domain';
import { uploadPicture } from '../gigs/support';
import { useServer } from '../support/test-server';

const server = useServer();
const admin = (...words) => server.app.get(AdminCommands).run(words);
const addListing = (name, city, ...fields) =>
  admin('add-listing', `name=${name}`, `city=${city}`, 'timeZone=America/New_York', ...fields);

/** Every page, two rows at a time. */
async function search(query = {}) {
  const page = await server.visitor.get(`/directory?${new URLSearchParams({ ...query, limit: 2 })}`);
  return page.nextCursor
    ? [...page.items, ...(await search({ ...query, cursor: page.nextCursor }))]
    : page.items;
}
const names = async (query) => (await search(query)).map(({ name }) => name);

async function operator() {
  const owner = await server.person();
  const venue = await server.venue(owner, { name: 'My room' });
  const at = `/venues/${venue.id}`;
  return {
    owner,
    venue,
    at,
    claim: (listingId, email, note) => owner.send('PUT', `${at}/claim`, { listingId, email, note }),
  };
}

beforeEach(() => server.sql('DELETE FROM venues'));

test('search takes name or city, whatever the case, accents and order', async () => {
  await addListing('Café Zéphyr', 'Montréal');
  await addListing('The Anchor', 'St. Louis');
  await addListing('O’Malley’s 100%', 'Tromsø');
  expect(await names()).toEqual(['The Anchor', 'Café Zéphyr', 'O’Malley’s 100%']);
  for (const typed of ['CAFE', ' montreal,  zeph ', 'Cafe\u0301'])
    expect(await names({ search: typed })).toEqual(['Café Zéphyr']);
  for (const typed of ["o'malley", 'tromso', '%'])
    expect(await names({ search: typed })).toEqual(['O’Malley’s 100%']);
  expect(await names({ search: 'st louis' })).toEqual(['The Anchor']);
  expect(await names({ search: 'ca' })).toEqual(['Café Zéphyr']);
  expect(await names({ search: '_' })).toEqual([]);
});

test('the nearest come first, across the date line too, and rooms with no pin come last', async () => {
  await addListing('No pin', 'Suva');
  await addListing('Also no pin', 'Suva');
  await addListing('Far', 'Suva', 'lat=-17', 'lng=177');
  for (const name of ['Near C', 'Near A', 'Near B'])
    await addListing(name, 'Taveuni', 'lat=-17', 'lng=-179.5');
  expect(
    (await search({ lat: -17, lng: 179.5 })).map(({ name, distanceKm }) => [
      name,
      distanceKm && Math.round(distanceKm),
    ]),
  ).toEqual([
    ['Near A', 106],
    ['Near B', 106],
    ['Near C', 106],
    ['Far', 266],
    ['Also no pin', null],
    ['No pin', null],
  ]);
});

test('a listing is public only between its approval and its withdrawal', async () => {
  const { owner, venue, at } = await operator();
  const band = await server.band(owner);
  expect((await owner.send('POST', `${at}/listing/submit`)).body.fields).toHaveProperty('address');
  await owner.put(`${at}/listing`, {
    ...venue,
    city: 'Salem',
    address: '2 Elm St',
    website: ' Room.example ',
  });
  await owner.post(`${at}/listing/submit`);
  expect(await admin('listings')).toContain('My room, 2 Elm St, Salem');
  await admin('reject-listing', venue.id, 'Add', 'a photo');
  expect(await owner.get(at)).toMatchObject({ directoryStatus: 'draft', rejection: 'Add a photo' });
  expect((await server.mailer.latest(owner.user.email)).text).toContain('Add a photo');

  await owner.post(`${at}/listing/submit`);
  expect(await names()).toEqual([]);
  expect((await owner.send('GET', `/directory/${venue.id}`)).status).toBe(404);
  const request = { venueId: venue.id, dates: ['2199-01-01'] };
  expect((await owner.send('POST', `/bands/${band.id}/booking-requests`, request)).status).toBe(404);

  await admin('approve-listing', venue.id);
  expect(await owner.get(`/directory/${venue.id}`)).toMatchObject({
    website: 'https://Room.example',
    takesRequests: true,
  });
  await owner.post(`${at}/listing/withdraw`);
  expect(await names()).toEqual([]);
});

test('a listing’s photo is one of the venue’s own pictures', async () => {
  const [{ owner, venue, at }, other] = [await operator(), await operator()];
  const saveWith = ({ id }) => owner.send('PUT', `${at}/listing`, { ...venue, city: 'Salem', photoId: id });
  expect((await saveWith(await uploadPicture(other.owner, other.venue))).status).toBe(403);
  await saveWith(await uploadPicture(owner, venue));
  expect((await server.visitor.send('GET', (await owner.get(at)).photo.thumbnailUrl)).status).toBe(200);
});

test('the admin command names what is wrong with its input', async () => {
  await expect(addListing('Room', 'Salem', 'seats=3')).rejects.toThrow('"seats=3" is not field=value');
  await expect(addListing('Room', 'Salem', 'lat=91', 'lng=0')).rejects.toThrow(
    'Enter a number from -90 to 90',
  );
  await expect(addListing('Room', 'Salem', 'lat=41')).rejects.toThrow('Enter the longitude too');
  await expect(addListing('Room', 'Salem', 'website=javascript:alert(1)')).rejects.toThrow('web address');
});

test('a link mailed to the listing’s domain proves a claim, once and for a day', async () => {
  const listingId = await addListing('The Anchor', 'Salem', 'website=www.anchor.example', 'capacity=90');
  const [{ owner, venue, at, claim }, rival] = [await operator(), await operator()];
  const staff = await server.join(await server.person(), venue);
  const mailedLink = async () => {
    expect((await claim(listingId, 'Kit@Anchor.example')).body.status).toBe('mailed');
    return /http\S+/.exec((await server.mailer.latest('kit@anchor.example')).text)[0];
  };
  expect((await staff.send('PUT', `${at}/claim`, { listingId, email: 'kit@anchor.example' })).status).toBe(
    403,
  );
  await rival.claim(listingId, 'me@example.com');

  const stale = await mailedLink();
  server.clock.advance({ days: 1 });
  expect((await server.visitor.send('POST', stale)).status).toBe(410);
  const link = await mailedLink();
  await server.visitor.get(link);
  expect((await owner.get(at)).directoryStatus).toBe('draft');
  await server.visitor.post(link);

  expect(await owner.get(at)).toMatchObject({
    directoryStatus: 'claimed',
    name: 'The Anchor',
    capacity: 90,
    claim: null,
  });
  expect(await search()).toMatchObject([{ id: venue.id, takesRequests: true }]);
  expect((await server.visitor.send('POST', link)).status).toBe(410);
  expect(await admin('claims')).toBe('Nothing is waiting for review.');
  expect((await rival.claim(venue.id, 'rival@anchor.example')).status).toBe(409);
});

test('any other address goes to manual review', async () => {
  const listingId = await addListing('The Anchor', 'Salem', 'website=anchor.example');
  const { owner, at, claim } = await operator();
  const waitingClaim = async () => (await admin('claims')).split('\n')[0];
  for (const email of ['kit@notanchor.example', 'kit@anchor.example.com'])
    expect((await claim(listingId, email)).body.status).toBe('in_review');
  await admin('reject-claim', await waitingClaim(), 'Send the lease');
  expect((await owner.get(at)).claim).toMatchObject({ status: 'rejected', rejection: 'Send the lease' });

  await claim(listingId, 'kit@example.com', 'Call the bar and ask for Kit');
  expect(await admin('claims')).toContain('Call the bar');
  await admin('approve-claim', await waitingClaim());
  expect((await owner.get(at)).directoryStatus).toBe('claimed');
});

test.each([
  ['https://WWW.Anchor.co.uk/booking', 'anchor.co.uk'],
  ['https://hall.college.edu', 'hall.college.edu'],
  ['https://college.edu/clubs/hall', null],
  ['https://gmail.com', null],
  ['https://yahoo.co.uk', null],
  ['https://www.facebook.com/anchor', null],
  ['https://anchor.bandcamp.com', null],
  ['https://anchor.github.io', null],
  ['https://192.0.2.1', null],
  ['', null],
])('the website "%s" lets a claim be proved at %s', (website, domain) => {
  expect(claimDomainOf(website)).toBe(domain);
});
