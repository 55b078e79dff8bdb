import { beforeAll, expect, test } from 'vitest';
import { takeForm } from '../support/audio';
import { useServer } from '../support/test-server';
import { household } from './household';
import { ACCOUNT_ROUTES, INNER_IDS, PUBLIC_ROUTES, REQUESTS_WITH_IDS } from './stated';

const server = useServer();
let ours, theirs, routes;

beforeAll(async () => {
  [ours, theirs] = await Promise.all([household(server), household(server)]);
  const { paths, components } = await server.visitor.get('/openapi.json');
  const inline = (_key, value) => (value?.$ref ? components.schemas[value.$ref.split('/').at(-1)] : value);
  routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, { requestBody, parameters, 'x-access': access }]) => ({
      name: `${verb.toUpperCase()} ${path}`,
      method: verb.toUpperCase(),
      path,
      ...access,
      takesIds: JSON.stringify(
        [requestBody, parameters.filter((each) => each.in === 'query')],
        inline,
      ).includes('"uuid"'),
    })),
  );
});

const namesOf = (test) =>
  routes
    .filter(test)
    .map((route) => route.name)
    .sort();
const memberRoutes = () => routes.filter(({ who }) => who === 'member');

/** Calls a route with its first id from one household and any second id from another. */
function call(client, { method, path, of }, outer, { inner = outer, body = undefined } = {}) {
  const address = path
    .replace(/\{\w+\}/, outer.ids[of ?? 'invite'])
    .replace(/\{(date|day)\}/, '2027-01-05')
    .replace(/(\w+)\/\{\w+\}/, (_, word) => `${word}/${inner.ids[INNER_IDS[word]]}`);
  expect(address).not.toContain('undefined');
  return method === 'GET'
    ? client.send(method, `${address}?${new URLSearchParams(body)}`)
    : client.send(method, address, body);
}

async function everythingStored() {
  const tables = await server.sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_windows'`,
  );
  return server.sql(
    `${tables.map(({ tablename }) => `SELECT t::text FROM ${tablename} t`).join(' UNION ')} ORDER BY 1`,
  );
}

test('every route states who may call it', () => {
  expect(namesOf(({ who }) => !who)).toEqual([]);
  expect(namesOf(({ who }) => who === 'anyone')).toEqual(Object.values(PUBLIC_ROUTES).flat().sort());
  expect(namesOf(({ who }) => who === 'signed-in')).toEqual(ACCOUNT_ROUTES.toSorted());
  expect(namesOf(({ takesIds }) => takesIds)).toEqual(Object.keys(REQUESTS_WITH_IDS).sort());
});

test('without a token, every route but the public ones answers 401', async () => {
  for (const route of routes.filter(({ who }) => who !== 'anyone')) {
    expect.soft((await call(server.visitor, route, theirs)).status, route.name).toBe(401);
  }
});

test('another band’s admin and another venue’s owner get 403 from every record', async () => {
  const [musician, owner] = [await server.person(), await server.person()];
  await Promise.all([server.band(musician), server.venue(owner)]);
  const atTheirVenue = { ids: { ...theirs.ids, workspace: theirs.ids.venue } };
  for (const route of memberRoutes()) {
    for (const answer of await Promise.all([
      call(musician, route, theirs),
      call(owner, route, atTheirVenue),
    ])) {
      expect.soft([answer.status, answer.body], route.name).toEqual([403, { message: 'Not allowed' }]);
    }
  }
});

test('a real id without its signature opens nothing', async () => {
  const { take, user, picture, gig, openMic, signup } = theirs.ids;
  const signed = [
    `/streams/${take}/${user}/0-3000.mp3`,
    `/media/${picture}/full`,
    `/gigs/${gig}/advance`,
    `/open-mic/${openMic}/signups/${signup}/cancel`,
  ];
  for (const path of signed)
    expect.soft((await server.visitor.send('GET', path)).status, path).toBeOneOf([403, 404]);
});

test('their ids, further along the path of our own records, change nothing', async () => {
  const before = await everythingStored();
  const body = { role: 'member', title: 'Taken', name: 'Taken', items: [], setMinutes: 5 };
  for (const route of memberRoutes().filter(({ path }) => /\}.*\{(?!date|day)/.test(path))) {
    const { status } = await call(ours.person, route, ours, { inner: theirs, body });
    // Removing what is not there may pass, as removing twice does.
    expect.soft(status, route.name).toBeOneOf(route.method === 'DELETE' ? [200, 204, 403, 404] : [403, 404]);
  }
  for (const route of routes.filter(({ path }) => path.startsWith('/me/invites/'))) {
    expect.soft((await call(ours.person, route, theirs)).status, route.name).toBeOneOf([403, 404]);
  }
  const resent = await ours.person.send(
    'POST',
    '/takes',
    takeForm(ours.audio, { bandId: ours.ids.band, id: theirs.ids.take }),
  );
  expect(resent.status).toBe(403);
  expect(await everythingStored()).toEqual(before);
});

test('each id in a body is refused when it is theirs, and accepted when it is ours', async () => {
  async function send(name, foreignPlace) {
    let places = 0;
    const id = (kind, foreignKind = kind) =>
      places++ === foreignPlace ? theirs.ids[foreignKind] : ours.ids[kind];
    const body = await REQUESTS_WITH_IDS[name](id, ours.audio);
    const route = routes.find((each) => each.name === name);
    // Only a venue that is not listed yet can claim a listing.
    const outer = name.endsWith('/claim') ? { ids: { venue: ours.ids.unlistedVenue } } : ours;
    return foreignPlace < places && call(ours.person, route, outer, { body });
  }

  const before = await everythingStored();
  for (const name of Object.keys(REQUESTS_WITH_IDS)) {
    for (let place = 0, answer; (answer = await send(name, place)); place++) {
      expect.soft(answer.status, `${name}, id ${place + 1}`).toBeOneOf([400, 403, 404, 409]);
    }
  }
  expect(await everythingStored()).toEqual(before);

  for (const name of Object.keys(REQUESTS_WITH_IDS)) {
    const { status, body } = await send(name, -1);
    expect.soft(status, `${name}: ${body?.message}`).toBeLessThan(300);
  }
});
