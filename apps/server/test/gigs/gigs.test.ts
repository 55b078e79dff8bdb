import { addSeconds, momentAt } from '@roomtone/core';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/test-server';
import { advancedGig, bookedGig, inDays, putOnBill } from './support';

const server = useServer();

const statusOf = async (person, ...call) => (await person.send(...call)).status;
const namesOn = async (person, gig) => (await person.get(`/gigs/${gig.id}`)).bill.map((act) => act.name);

describe('a gig', () => {
  test('is run by the venue’s people, read by its bands, and closed to everyone else', async () => {
    const { owner, venue, musician, gig, actId } = await bookedGig(server);
    const staff = await server.join(await server.person(), venue);
    const people = [owner, staff, musician, await server.person(), server.visitor];
    const answers = (...call) => Promise.all(people.map((person) => statusOf(person, ...call)));
    const path = `/gigs/${gig.id}`;

    expect(await answers('GET', path)).toEqual([200, 200, 200, 403, 401]);
    expect(await answers('POST', `${path}/comments`, { text: 'Hi' })).toEqual([201, 201, 201, 403, 401]);
    expect(await answers('PATCH', `/acts/${actId}/advance`, { bio: 'Us' })).toEqual([
      403, 403, 204, 403, 401,
    ]);
    for (const call of [
      ['PATCH', path, { doorsAt: '20:00' }],
      ['POST', `${path}/bill`, { name: 'Salt & Wire' }],
      ['PUT', `${path}/bill`, { actIds: [actId] }],
      ['PATCH', `${path}/bill/${actId}`, { setMinutes: 60 }],
    ])
      expect(await answers(...call)).toEqual([204, 204, 403, 403, 401]);
    expect(await answers('DELETE', path)).toEqual([409, 409, 403, 403, 401]);
  });

  test('has its night to itself until it is cancelled', async () => {
    const { owner, venue, gig } = await bookedGig(server);
    const add = (date) => owner.send('POST', `/venues/${venue.id}/gigs`, { date });
    const atOnce = await Promise.all([add(inDays(3)), add(inDays(3))]);
    expect(atOnce.map(({ status }) => status).sort()).toEqual([201, 409]);

    const moved = await owner.send('PATCH', `/gigs/${gig.id}`, { date: inDays(3) });
    expect(moved).toMatchObject({
      status: 409,
      body: { fields: { date: expect.stringContaining('already a gig') } },
    });
    await owner.patch(`/gigs/${gig.id}`, { status: 'cancelled' });
    expect((await add(gig.date)).status).toBe(201);
    expect(await statusOf(owner, 'PATCH', `/gigs/${gig.id}`, { status: 'confirmed' })).toBe(409);
  });

  test('mails its bands when it is confirmed, moved or cancelled', async () => {
    const { owner, musician, gig } = await bookedGig(server, { status: 'hold' });
    for (const [changes, subject] of [
      [{ status: 'confirmed' }, /^Gig confirmed/],
      [{ date: inDays(31) }, /^Gig moved/],
      [{ doorsAt: '20:00' }, /^New doors time/],
      [{ status: 'cancelled' }, /^Gig cancelled/],
    ]) {
      await owner.patch(`/gigs/${gig.id}`, changes);
      expect((await server.mailer.latest(musician.user.email, subject)).text).toContain(gig.id);
    }
  });

  test('has a bill to reorder, and a band taken off it loses the page', async () => {
    const [{ owner, musician, gig, actId }, elsewhere] = await Promise.all([
      bookedGig(server),
      bookedGig(server),
    ]);
    const bill = `/gigs/${gig.id}/bill`;
    for (const name of ['Salt & Wire', 'Juniper Hall']) await owner.post(bill, { name });
    const last = (await owner.get(`/gigs/${gig.id}`)).bill[2];
    await owner.put(bill, { actIds: [last.id, actId] });
    expect(await namesOn(musician, gig)).toEqual(['Juniper Hall', 'The Late Ferries', 'Salt & Wire']);

    expect(await statusOf(owner, 'PATCH', `${bill}/${actId}`, { name: 'Renamed' })).toBe(400);
    expect(await statusOf(owner, 'PATCH', `${bill}/${elsewhere.actId}`, { setMinutes: 5 })).toBe(404);
    expect(await statusOf(owner, 'DELETE', `${bill}/${elsewhere.actId}`)).toBe(404);
    expect(await statusOf(owner, 'PUT', bill, { actIds: [elsewhere.actId] })).toBe(403);
    await owner.delete(`${bill}/${actId}`);
    await server.mailer.latest(musician.user.email, /^Off the bill/);
    expect(await statusOf(musician, 'GET', `/gigs/${gig.id}`)).toBe(403);
  });

  test('keeps a comment log, newest first, that only authors prune', async () => {
    const { owner, venue, musician, band, gig } = await bookedGig(server);
    const both = await server.join(await server.join(await server.person('Dani Ruiz'), venue), band);
    const log = `/gigs/${gig.id}/comments`;
    const first = await owner.post(log, { text: 'Side door' });
    await both.post(log, { text: 'Got it', workspaceId: band.id });
    expect(await statusOf(musician, 'POST', log, { text: 'Free bar', workspaceId: venue.id })).toBe(403);
    expect(await statusOf(musician, 'POST', log, { text: ' \n ' })).toBe(400);
    expect((await server.mailer.latest(musician.user.email, /^A comment/)).text).toContain('Side door');

    const page = await musician.get(`${log}?limit=1`);
    expect(page.items).toMatchObject([
      { text: 'Got it', side: band.name, author: { displayName: 'Dani Ruiz' } },
    ]);
    expect(await musician.get(`${log}?cursor=${page.nextCursor}`)).toEqual({
      items: [first],
      nextCursor: null,
    });
    expect(await statusOf(musician, 'DELETE', `${log}/${first.id}`)).toBe(403);
    await owner.delete(`${log}/${first.id}`);
    expect((await musician.get(log)).items).toHaveLength(1);
  });

  test.for(['band', 'account'])('mails its venue when a booked act deletes its %s', async (what) => {
    const { owner, musician, band, gig } = await bookedGig(server);
    const proof = { name: band.name, email: musician.user.email };
    await musician.send('DELETE', what === 'band' ? `/bands/${band.id}` : '/me', proof);
    expect((await server.mailer.latest(owner.user.email, /left Roomtone/)).text).toContain(gig.id);
    expect(await namesOn(owner, gig)).toEqual([band.name]);
  });

  test('follows changes of name, and outlives a deleted band or venue', async () => {
    const { owner, venue, band, gig } = await advancedGig(server, undefined, { date: inDays(-9) });
    const noor = await server.person();
    await putOnBill(server, gig.id, await server.band(noor, { name: 'Night Orchard' }));
    await server.sql(`UPDATE bands SET name = 'The Early Boats' WHERE id = $1`, [band.id]);
    await server.sql(`UPDATE venues SET name = 'The Lamp' WHERE id = $1`, [venue.id]);

    await server.sql('DELETE FROM bands WHERE id = $1', [band.id]);
    const { bill } = await owner.get(`/gigs/${gig.id}`);
    expect(bill[0]).toMatchObject({ name: 'The Early Boats', bandId: null, advance: { bio: '' } });
    await server.sql('DELETE FROM venues WHERE id = $1', [venue.id]);
    expect(await noor.get(`/gigs/${gig.id}`)).toMatchObject({
      venueName: 'The Lamp',
      status: 'played',
      isHost: false,
    });
  });
});

test('lists run away from tonight, page by page', async () => {
  const musician = await server.person();
  const band = await server.band(musician);
  for (const days of [9, -2, 0, -30, 9, 4])
    await musician.post(`/bands/${band.id}/gigs`, { venueName: `${days}`, date: inDays(days) });

  async function all(when, cursor = '') {
    const page = await musician.get(`/workspaces/${band.id}/gigs?when=${when}&limit=1&cursor=${cursor}`);
    return [page.items[0].venueName, ...(page.nextCursor ? await all(when, page.nextCursor) : [])];
  }
  expect(await all('upcoming')).toEqual(['0', '4', '9', '9']);
  expect(await all('past')).toEqual(['-2', '-30']);
});

describe('play history', () => {
  async function gigWithSongs(fields) {
    const booked = await bookedGig(server, fields);
    const { musician, band, actId } = booked;
    const songs = [];
    for (const title of ['Harbor Lights', 'Paper Maps', 'Night Bus'])
      songs.push(await musician.post(`/bands/${band.id}/songs`, { title, body: '' }));

    async function attach(...sections) {
      const items = sections.map((section, index) => ({ songId: songs[index].id, section }));
      const set = await musician.post(`/bands/${band.id}/sets`, { name: 'Set', items });
      await musician.put(`/acts/${actId}/sets/${set.id}`);
      return set;
    }
    const counts = () =>
      Promise.all(songs.map(async ({ id }) => (await musician.get(`/songs/${id}/play-stats`)).playCount));
    return { ...booked, songs, attach, counts };
  }

  test('at 06:00 the Main songs count once, and later edits to the sets change nothing', async () => {
    const { owner, musician, gig, songs, attach, counts } = await gigWithSongs({ date: inDays(1) });
    const [first, second] = [await attach('main', 'main', 'maybe'), await attach('main')];
    const morning = momentAt(inDays(2), '06:00', gig.timeZone);

    server.clock.set(addSeconds(morning, -60));
    await server.runChore('mark-gigs-played');
    expect(await counts()).toEqual([0, 0, 0]);
    server.clock.set(morning);
    await Promise.all([server.runChore('mark-gigs-played'), server.runChore('mark-gigs-played')]);
    expect(await counts()).toEqual([1, 1, 0]);

    await server.sql(`UPDATE set_items SET song_id = $1 WHERE set_list_id = $2`, [songs[2].id, second.id]);
    await server.sql('DELETE FROM set_lists WHERE id = $1', [first.id]);
    await owner.patch(`/gigs/${gig.id}`, { status: 'cancelled' });
    expect(await counts()).toEqual([0, 0, 0]);
    await owner.patch(`/gigs/${gig.id}`, { status: 'played' });
    expect(await counts()).toEqual([1, 1, 0]);
    expect((await musician.get(`/songs/${songs[0].id}/performances`)).items).toEqual([
      { gigId: gig.id, date: gig.date, venueName: 'The Lantern Room' },
    ]);
  });

  test('is corrected by attaching and detaching sets, or by moving a postponed gig', async () => {
    const { owner, musician, gig, actId, attach, counts } = await gigWithSongs({ date: inDays(-3) });
    const wrong = await attach('main', 'main', 'main');
    await attach('main');
    expect(await counts()).toEqual([1, 1, 1]);
    await musician.delete(`/acts/${actId}/sets/${wrong.id}`);
    expect(await counts()).toEqual([1, 0, 0]);
    expect(await statusOf(owner, 'DELETE', `/gigs/${gig.id}/bill/${actId}`)).toBe(409);

    await owner.patch(`/gigs/${gig.id}`, { date: inDays(20) });
    expect((await musician.get(`/gigs/${gig.id}`)).status).toBe('confirmed');
    expect(await counts()).toEqual([0, 0, 0]);
    expect(await statusOf(owner, 'PATCH', `/gigs/${gig.id}`, { status: 'played' })).toBe(400);
  });

  test('takes only the band’s own set lists, and shows them to nobody else', async () => {
    const [ours, theirs] = await Promise.all([gigWithSongs(), bookedGig(server)]);
    const set = await ours.attach('main', 'maybe');
    const setsSeenBy = async (person) => (await person.get(`/gigs/${ours.gig.id}`)).bill[0].setLists;
    expect(await setsSeenBy(ours.musician)).toMatchObject([{ id: set.id, mainCount: 1 }]);
    expect(await setsSeenBy(ours.owner)).toEqual([]);
    expect(await statusOf(theirs.musician, 'PUT', `/acts/${theirs.actId}/sets/${set.id}`)).toBe(403);
  });
});
