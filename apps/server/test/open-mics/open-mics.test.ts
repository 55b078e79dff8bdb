import { expect, test } from 'vitest';
import { bookedGig } from '../gigs/support';
import { useServer } from '../support/test-server';
import { addressOf, inHours, plannedNight, signUp } from './support';

const server = useServer();
const saying = (words) => expect.stringContaining(words);

test('50 sign-ups at once for 10 slots get exactly 10, each a place of its own', async () => {
  const { night, names } = await plannedNight(server);
  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, at) => signUp(server, night, `Crowd ${at}`)),
  );

  const places = answers.flatMap(({ body }) => /Number (\d+),/.exec(body)?.[1] ?? []).map(Number);
  expect(places.toSorted((a, b) => a - b)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  expect(answers.filter(({ status, body }) => status === 409 && body.includes('List full'))).toHaveLength(40);
  expect(await names()).toHaveLength(10);
});

test('the list closes at its time or by the host, who can unlock it and still add walk-ins', async () => {
  const { host, night, path, names } = await plannedNight(server, { slotCount: 2 });
  const closed = { status: 409, body: saying('Sign-ups closed') };
  await host.put(`${path}/lock`, { locked: true });
  expect(await signUp(server, night, 'Early')).toMatchObject(closed);
  await host.put(`${path}/lock`, { locked: false });
  server.clock.set(night.lockAt);
  expect(await signUp(server, night, 'Late')).toMatchObject(closed);

  await host.post(`${path}/signups`, { performerName: 'Walk-in' });
  await host.put(`${path}/lock`, { locked: false });
  await signUp(server, night, 'Late');
  expect(await names()).toEqual(['Walk-in', 'Late']);
  expect(await host.send('POST', `${path}/signups`, { performerName: 'More' })).toMatchObject({
    status: 409,
    body: { message: 'List full' },
  });
});

test('a refused form says why and keeps what was typed, as text', async () => {
  const { night, names } = await plannedNight(server, { kind: 'jam' });
  const { status, body } = await signUp(server, night, '"><b>Kit', { email: 'kit@', songs: ['', ' '] });
  expect(status).toBe(400);
  for (const words of [
    'Say what you play',
    'Name at least one song',
    'look like an e-mail',
    '&quot;&gt;&lt;b&gt;Kit',
  ])
    expect(body).toContain(words);
  expect((await signUp(server, night, 'Kit', { instrument: 'Sax', songs: [...'abcd'] })).body).toContain(
    'Name at most 3 songs',
  );
  expect(await names()).toEqual([]);
});

test('a form sent twice takes one slot, and no page shows an address', async () => {
  const { night, names } = await plannedNight(server);
  await signUp(server, night, 'Zoë Park', { email: 'zoe@example.com' });
  const again = await signUp(server, night, 'zoe  park', { email: ' ZOE@example.com' });
  expect(await names()).toEqual(['Zoë Park']);
  expect(again.body).toContain('Number 1,');
  expect(again.body).not.toMatch(/@|key=/);
  const form = await server.visitor.get(night.formUrl);
  expect(form).toContain('9 slots left');
  expect(form).not.toMatch(/@|Park/);
});

test('only confirming the e-mailed link cancels, and frees the slot', async () => {
  const { night, names } = await plannedNight(server, { slotCount: 2 });
  for (const name of ['Una', 'Vic']) await signUp(server, night, name);
  const [link] = /http\S+/.exec((await server.mailer.latest(addressOf('Una'))).text);

  expect(await server.visitor.get(link)).toContain('Cancel my slot');
  expect((await server.visitor.send('POST', link.split('?')[0])).status).toBe(403);
  expect(await names()).toEqual(['Una', 'Vic']);
  expect(await server.visitor.post(link)).toContain('Your slot is cancelled');
  expect((await signUp(server, night, 'Wes')).body).toContain('Number 2,');
});

test('a new order keeps whoever signed up during the drag', async () => {
  const { host, night, path, names } = await plannedNight(server);
  for (const name of ['Ann', 'Bo']) await signUp(server, night, name);
  const signupIds = (await host.get(path)).signups.map(({ id }) => id).reverse();
  await signUp(server, night, 'Cy');
  await host.put(`${path}/order`, { signupIds });
  expect(await names()).toEqual(['Bo', 'Ann', 'Cy']);
});

test('performers hear when the night moves, when they are taken off and when it is called off', async () => {
  const { host, input, night, path } = await plannedNight(server);
  for (const name of ['Dee', 'Eli']) await signUp(server, night, name);
  const refusal = async (changes) => (await host.send('PUT', path, { ...input, ...changes })).body.fields;
  expect(await refusal({ slotCount: 1 })).toEqual({ slotCount: 'The list already holds 2 performers' });
  expect(await refusal({ lockAt: inHours(60) })).toEqual({ lockAt: 'Close sign-ups before the night ends' });

  const { signups } = await host.put(path, { ...input, startsAt: inHours(72) });
  await host.delete(`${path}/signups/${signups[0].id}`);
  await host.delete(path);
  expect((await server.mailer.latest(addressOf('Eli'), /has moved/)).text).toContain('Number 2');
  await server.mailer.latest(addressOf('Dee'), /off the list/);
  await server.mailer.latest(addressOf('Eli'), /called off/);
  expect((await server.visitor.send('GET', night.formUrl)).status).toBe(404);
});

test('a copy for next week has an empty list, and is made once', async () => {
  const { host, venue, night, path } = await plannedNight(server, { houseBandName: 'The Regulars' });
  await signUp(server, night, 'Flo');
  await host.put(`${path}/lock`, { locked: true });
  const [copy, twin] = await Promise.all([1, 2].map(() => host.post(`${path}/next-week`)));
  expect(copy).toMatchObject({
    id: twin.id,
    title: 'Open Stage',
    houseBandName: 'The Regulars',
    state: 'open',
    signups: [],
  });

  server.clock.advance({ days: 3 });
  const listed = async (when) =>
    (await host.get(`/venues/${venue.id}/open-mics?when=${when}`)).items.map(({ id }) => id);
  expect([await listed('past'), await listed('coming')]).toEqual([[night.id], [copy.id]]);
});

test('only a band that the venue knows can be house band, and it sees just the songs to back', async () => {
  const { host, venue, input, night, path } = await plannedNight(server);
  const vera = await server.person();
  const band = await server.band(vera);
  const withBand = { ...input, houseBandId: band.id };
  expect(await host.get(`/venues/${venue.id}/house-bands`)).toEqual([]);
  expect((await host.send('PUT', path, withBand)).status).toBe(403);

  await server.join(host, band);
  await host.put(path, withBand);
  await server.mailer.latest(vera.user.email, /house band/);
  await signUp(server, night, 'Solo');
  await signUp(server, night, 'Gus', { songs: ['One', '', 'Two'], withHouseBand: 'on' });
  const { items } = await vera.get(`/bands/${band.id}/open-mics`);
  expect(items).toMatchObject([{ signups: [{ performerName: 'Gus', place: 2, songs: ['One', 'Two'] }] }]);
  expect(JSON.stringify(items)).not.toContain('@');
  expect((await vera.send('GET', path)).status).toBe(403);
});

test('a venue knows the bands of its bills', async () => {
  const { owner, venue, band } = await bookedGig(server);
  expect(await owner.get(`/venues/${venue.id}/house-bands`)).toEqual([{ id: band.id, name: band.name }]);
});

test('a replaced house band is told, and so is the venue of a deleted one', async () => {
  const { host, input, path } = await plannedNight(server);
  const [first, second] = [await server.band(host), await server.band(host, { name: 'Night Orchard' })];
  const vera = await server.join(await server.person(), first);
  for (const { id } of [first, second]) await host.put(path, { ...input, houseBandId: id });
  await server.mailer.latest(vera.user.email, /no longer backing/);
  await host.send('DELETE', `/bands/${second.id}`, { name: second.name });
  expect((await server.mailer.latest(host.user.email, /lost its house band/)).text).toContain(second.name);
});

test('public forms refuse fields that are not text', async () => {
  const { night, venue } = await plannedNight(server);
  for (const path of [`/open-mic/${night.id}`, `/embed/${venue.id}/booking`])
    await expect(server.visitor.post(path, { email: { toString: 1 } })).rejects.toThrow('email: Send text');
});
