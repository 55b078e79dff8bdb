import { afterEach, expect, test, vi } from 'vitest';
import { signUp } from '../open-mics/support';
import { useServer } from '../support/test-server';
import { setScene } from './scene';

const server = useServer();
const [THU, FRI, SAT] = ['2027-02-18', '2027-02-19', '2027-02-20'];
const answer = (person, request, verb, body = {}) =>
  person.send('POST', `/booking-requests/${request.id}/${verb}`, body);

afterEach(() => vi.unstubAllEnvs());

test('approving some dates makes a gig for each, and both sides get mail', async () => {
  const { staff, admin, ask, night, inbox } = await setScene(server);
  const request = await ask([SAT, THU, FRI], { message: 'We draw about 80.' });
  expect((await server.mailer.latest(staff.user.email)).text).toContain('We draw about 80.');
  expect((await night(THU)).requests).toEqual([{ id: request.id, actName: 'The Late Ferries' }]);

  const { body } = await answer(staff, request, 'approve', { dates: [THU, FRI], as: 'hold' });
  expect(body).toMatchObject({
    status: 'partly_approved',
    approved: [{ day: THU }, { day: FRI }],
    warnings: [],
  });
  expect(await night(FRI)).toMatchObject({
    show: { id: body.approved[1].gigId, status: 'hold', bill: [{ name: 'The Late Ferries' }] },
  });
  expect(await night(SAT)).toMatchObject({ show: null, requests: [] });
  expect(await inbox('only=pending')).toEqual([]);
  expect(await inbox('only=answered')).toMatchObject([{ reviewerName: 'Sam' }]);
  expect((await server.mailer.latest(admin.user.email)).text).toMatch(
    /Feb 19: On hold.*\n.*Feb 20: Not this/,
  );
});

test('only dates that were asked for, and have not passed, can be approved', async () => {
  const { staff, ask } = await setScene(server);
  const request = await ask([THU, FRI]);
  server.clock.set('2027-02-19T17:00:00Z');
  expect((await answer(staff, request, 'approve', { dates: [SAT] })).body.message).toMatch(
    'does not ask for Feb 20',
  );
  expect((await answer(staff, request, 'approve', { dates: [THU, FRI] })).body.message).toBe(
    'Feb 18 has passed',
  );
  expect((await answer(staff, request, 'approve', { dates: [FRI] })).status).toBe(200);
});

test('two staff approving at once make no duplicates', async () => {
  const { owner, staff, ask, venue } = await setScene(server);
  const request = await ask([THU, FRI]);
  const approval = { dates: [THU, FRI], joinBillOn: [THU, FRI] };
  const answers = await Promise.all(
    [owner, staff, owner, staff].map((who) => answer(who, request, 'approve', approval)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(
    await server.sql('SELECT FROM gigs JOIN gig_acts ON gig_id = gigs.id WHERE venue_id = $1', [venue.id]),
  ).toHaveLength(2);
});

test('a night that was just booked takes a second act only when the reviewer says so', async () => {
  const { staff, admin, ask, night } = await setScene(server);
  const requests = [
    await ask([FRI]),
    await ask([FRI], {}, await server.band(admin, { name: 'Night Orchard' })),
  ];
  const answers = await Promise.all(
    requests.map((request) => answer(staff, request, 'approve', { dates: [FRI] })),
  );
  const late = answers.findIndex(({ status }) => status === 409);
  expect(answers[late].body.message).toMatch('Feb 19 has a gig already');

  await answer(staff, requests[late], 'approve', { dates: [FRI], joinBillOn: [FRI] });
  expect((await night(FRI)).show.bill).toEqual([
    { name: requests[1 - late].actName },
    { name: requests[late].actName },
  ]);
});

test('an act on hold does not join a confirmed bill', async () => {
  const { staff, venue, ask, night, inbox } = await setScene(server);
  await staff.post(`/venues/${venue.id}/gigs`, { date: FRI });
  const holding = { dates: [THU, FRI], joinBillOn: [FRI], as: 'hold' };
  const { body } = await answer(staff, await ask([THU, FRI]), 'approve', holding);
  expect(body.message).toMatch('The gig on Feb 19 is confirmed');
  expect([(await night(THU)).show, (await night(FRI)).show.bill]).toEqual([null, []]);
  expect(await inbox('only=pending')).toHaveLength(1);
});

test('deleting a venue tells the acts and performers who wait on it', async () => {
  const { owner, admin, venue, ask } = await setScene(server);
  await ask([FRI]);
  const guest = { name: 'Moth Choir', email: 'moth@example.com', dates: SAT };
  await server.visitor.post(`/embed/${venue.id}/booking`, new URLSearchParams(guest));
  const startsAt = `${THU}T23:00:00Z`;
  const plan = { title: 'Open Stage', startsAt, lockAt: startsAt, slotCount: 5, slotMinutes: 10 };
  await signUp(server, await owner.post(`/venues/${venue.id}/open-mics`, plan), 'Flo');

  await owner.delete(`/venues/${venue.id}`);
  for (const address of [admin.user.email, guest.email])
    expect((await server.mailer.latest(address, /left Roomtone/)).text).toContain('Your request is closed');
  await server.mailer.latest('flo@example.com', /called off/);
});

test('the weekly target warns and does not block', async () => {
  const { staff, ask } = await setScene(server, { targetPerWeek: 2 });
  await answer(staff, await ask([THU]), 'approve', { dates: [THU] });
  expect((await answer(staff, await ask([FRI, SAT]), 'approve', { dates: [FRI, SAT] })).body).toMatchObject({
    status: 'approved',
    warnings: ['That makes 3 nights in the week of Feb 14; your target is 2.'],
  });
});

test('a band follows its requests, withdraws one, and reads why another was declined', async () => {
  const { staff, admin, band, ask } = await setScene(server);
  const [first, second] = [await ask([THU]), await ask([FRI])];
  expect(await ask([FRI, SAT])).toMatchObject({
    fields: { dates: 'Your band has asked for Feb 19 already' },
  });
  await answer(admin, first, 'withdraw');
  await answer(staff, second, 'decline', { note: 'Try us in spring.' });
  expect((await answer(staff, first, 'approve', { dates: [THU] })).body.message).toBe(
    'That request was withdrawn already',
  );
  expect((await answer(admin, second, 'withdraw')).status).toBe(409);

  const newest = await admin.get(`/bands/${band.id}/booking-requests?limit=1`);
  expect(newest.items).toMatchObject([{ status: 'declined', note: 'Try us in spring.' }]);
  expect(await admin.get(`/bands/${band.id}/booking-requests?cursor=${newest.nextCursor}`)).toMatchObject({
    items: [{ status: 'withdrawn' }],
    nextCursor: null,
  });
  expect((await server.mailer.latest(admin.user.email)).text).toContain('Try us in spring.');
});

test('a venue sees only the titles and length of a set, and a band nothing of the venue’s holds', async () => {
  const { staff, admin, band, ask, tryAsking, inbox } = await setScene(server);
  const addSong = (title) =>
    admin.post(`/bands/${band.id}/songs`, { title, body: '[G]Secret', durationSec: 200 });
  const items = [
    { songId: (await addSong('Slow Tide')).id },
    { songId: (await addSong('Secret')).id, section: 'maybe' },
  ];
  const { id: setListId } = await admin.post(`/bands/${band.id}/sets`, { name: 'Secret', items });
  const rivals = await server.band(admin, { name: 'Rivals' });
  await answer(staff, await ask([THU], {}, rivals), 'approve', { dates: [THU], as: 'hold' });
  expect((await tryAsking([FRI], { setListId }, rivals)).status).toBe(403);

  await ask([THU], { setListId });
  const [request] = await inbox('only=pending');
  expect(request).toMatchObject({
    set: { titles: ['Slow Tide'], durationSec: 200 },
    nearbyShows: [{ day: THU }],
  });
  expect(JSON.stringify(request)).not.toMatch(new RegExp(`Secret|${setListId}`));
  expect(JSON.stringify(await admin.get(`/bands/${band.id}/booking-requests`))).not.toContain('Rivals');
});

test.each([
  ['Pacific/Auckland', 'America/Los_Angeles', '2027-02-01T10:58:00Z', '2027-02-15', '2027-05-02'],
  ['Pacific/Auckland', 'America/Los_Angeles', '2027-02-01T11:00:00Z', '2027-02-16', '2027-05-03'],
  ['Pacific/Honolulu', 'Asia/Tokyo', '2027-02-02T09:58:00Z', '2027-02-15', '2027-05-02'],
  ['Europe/Berlin', 'Pacific/Honolulu', '2027-03-28T22:00:00Z', '2027-04-12', '2027-06-27'],
])(
  'a venue in %s, on a server in %s, at %s takes %s to %s',
  async (timeZone, serverZone, now, first, last) => {
    vi.stubEnv('TZ', serverZone);
    const { ask } = await setScene(server, { timeZone, closedWeekdays: [] }, { timeZone: 'Asia/Kolkata' });
    server.clock.set(now);
    const beside = (day, step) => new Date(Date.parse(day) + step * 86_400_000).toISOString().slice(0, 10);
    expect((await ask([beside(first, -1)])).message).toMatch('is too soon: ask at least 14 days ahead');
    expect((await ask([beside(last, 1)])).message).toMatch('is too far off: ask at most 90 days ahead');
    expect(await ask([first, last])).toMatchObject({ status: 'pending', dates: [first, last] });
  },
);

test('staff close a night, or open one that is closed each week', async () => {
  const { staff, venue, ask, night } = await setScene(server);
  const MON = '2027-02-22';
  const setClosed = (day, closed) => staff.put(`/venues/${venue.id}/calendar/${day}`, { closed });
  expect((await ask([MON])).message).toBe('The venue is closed on Feb 22');
  await Promise.all([setClosed(MON, false), setClosed(THU, true)]);
  expect([(await night(MON)).closed, (await night(THU)).closed]).toEqual([false, true]);
  expect((await ask([THU])).message).toBe('The venue is closed on Feb 18');
  await setClosed(THU, false);
  expect((await ask([THU, MON])).status).toBe('pending');
});

test('each role can do its own part and no more', async () => {
  const { owner, staff, admin, venue, band, ask } = await setScene(server);
  const people = {
    owner,
    staff,
    admin,
    member: await server.join(await server.person(), band),
    stranger: await server.person(),
  };
  const at = `/venues/${venue.id}`;
  const settings = await owner.get(at);
  const [first, second, third] = (await Promise.all([THU, FRI, SAT].map((day) => ask([day])))).map(
    ({ id }) => `/booking-requests/${id}`,
  );
  const calls = [
    ['staff owner', 'GET', at],
    ['staff owner', 'GET', `${at}/calendar?month=2027-02`],
    ['staff owner', 'PUT', `${at}/calendar/2027-03-03`, { closed: true }],
    ['staff owner', 'GET', `${at}/booking-requests`],
    ['staff owner', 'GET', first],
    ['staff owner', 'POST', `${first}/approve`, { dates: [THU] }],
    ['staff owner', 'POST', `${second}/decline`, {}],
    ['member admin', 'POST', `${third}/withdraw`],
    ['member admin', 'GET', `/bands/${band.id}/booking-requests`],
    ['member admin', 'POST', `/bands/${band.id}/booking-requests`, { venueId: venue.id, dates: [SAT] }],
    ['owner', 'PUT', `${at}/date-rules`, settings],
    ['owner', 'PUT', `${at}/listing`, settings],
    ['owner', 'POST', `${at}/listing/withdraw`],
    ['owner', 'POST', `${at}/listing/submit`],
    ['owner', 'DELETE', `${at}/claim`],
    ['owner', 'DELETE', at],
  ];
  for (const [roles, ...call] of calls) {
    const allowed = roles.split(' ');
    for (const role of Object.keys(people).filter((each) => !allowed.includes(each)))
      expect((await people[role].send(...call)).status, `${role}: ${call}`).toBe(403);
    expect((await server.visitor.send(...call)).status).toBe(401);
    expect((await people[allowed[0]].send(...call)).status, `${roles}: ${call}`).toBeLessThan(300);
  }
  expect(await owner.get('/workspaces')).toEqual([]);
});
