import { addSeconds } from '@roomtone/core';
import { expect, test } from 'vitest';
import { inDays } from '../gigs/support';
import { addShortTake } from '../members/short-take';
import { expectOpenTo, inboxOf, MANAGERS, MEMBERS, peopled } from '../members/support';
import { useServer } from '../support/test-server';
import { evening } from './support';

const server = useServer();
const plan = (days, fields = {}) => ({ ...evening(inDays(days)), place: 'The Garage', ...fields });
const add = (admin, band, days, fields?) => admin.post(`/bands/${band.id}/rehearsals`, plan(days, fields));

test('members read the schedule and mark days away; only admins change rehearsals', async () => {
  const people = await peopled(server);
  const band = `/bands/${people.workspace.id}`;
  const rehearsal = `/rehearsals/${(await add(people.manager, people.workspace, 2)).id}`;
  const day = inDays(1);

  await expectOpenTo(MEMBERS, people, 'GET', `${band}/rehearsals`);
  await expectOpenTo(MEMBERS, people, 'GET', rehearsal);
  await expectOpenTo(MEMBERS, people, 'GET', `${band}/availability`);
  await expectOpenTo(MEMBERS, people, 'PATCH', `${band}/availability`, { from: day, to: day, away: true });
  await expectOpenTo(MANAGERS, people, 'POST', `${band}/rehearsals`, plan(3));
  await expectOpenTo(MANAGERS, people, 'PUT', rehearsal, plan(4));
  await expectOpenTo(MANAGERS, people, 'POST', `${rehearsal}/cancel`);
});

test('adding, moving and cancelling update one calendar event, and repeats send nothing', async () => {
  const { workspace: band, manager, member } = await peopled(server);
  const place = '<b>Bob’s</b>; back,\r\nSTATUS:TENTATIVE';
  const { id } = await add(manager, band, 2);
  await manager.put(`/rehearsals/${id}`, plan(2));
  await manager.put(`/rehearsals/${id}`, plan(3, { place }));
  await manager.post(`/rehearsals/${id}/cancel`);
  await manager.post(`/rehearsals/${id}/cancel`);
  await expect(manager.put(`/rehearsals/${id}`, plan(4))).rejects.toThrow('That rehearsal is cancelled');

  const gist = ({ subject, calendar }) =>
    [subject.split(':')[0], ...calendar.content.match(/^(METHOD|UID|SEQUENCE|STATUS):.*/gm)].join(' ');
  expect((await inboxOf(server, member)).map(gist).sort()).toEqual([
    `Rehearsal cancelled METHOD:CANCEL UID:${id} SEQUENCE:2 STATUS:CANCELLED`,
    `Rehearsal confirmed METHOD:REQUEST UID:${id} SEQUENCE:0 STATUS:CONFIRMED`,
    `Rehearsal moved METHOD:REQUEST UID:${id} SEQUENCE:1 STATUS:CONFIRMED`,
  ]);
  const moved = await server.mailer.latest(manager.user.email, /moved/);
  expect(moved.calendar.content).toMatch(/^ORGANIZER.*mailto:hello@roomtone.example/m);
  expect(moved.html).toContain('&lt;b&gt;Bob’s');
  expect(moved.calendar.content).toContain('LOCATION:<b>Bob’s</b>\\; back\\, STATUS:TENTATIVE');
});

test('a mail outage fails nothing, and notices can be turned off', async () => {
  const { workspace: band, manager, member } = await peopled(server);
  await member.put('/me/preferences', { wantsNotices: false });
  server.mailer.down = true;
  const { id } = await add(manager, band, 2);
  const retrying = () =>
    server.sql(`SELECT id FROM pgboss.job WHERE data->>'to' = $1 AND output IS NOT NULL`, [
      manager.user.email,
    ]);
  await expect.poll(retrying).toHaveLength(1);
  expect(await member.get(`/rehearsals/${id}`)).toMatchObject(plan(2));

  server.mailer.down = false;
  expect(await inboxOf(server, manager)).toHaveLength(1);
  expect(await inboxOf(server, member)).toEqual([]);
});

test('the schedule pages away from now, and the past is entered without mail', async () => {
  const vera = await server.person();
  const band = await server.band(vera);
  for (const days of [-9, 4, -2, 2, -16, 9]) await add(vera, band, days, { title: `${days}` });
  async function titles(when) {
    const path = `/bands/${band.id}/rehearsals?when=${when}&limit=2`;
    const first = await vera.get(path);
    const second = await vera.get(`${path}&cursor=${first.nextCursor}`);
    return [...first.items, ...second.items].map(({ title }) => title);
  }
  expect(await titles('upcoming')).toEqual(['2', '4', '9']);
  expect(await titles('past')).toEqual(['-2', '-9', '-16']);
  expect(await inboxOf(server, vera)).toHaveLength(3);
});

test('takes attach to the rehearsal they were recorded in, whichever came first', async () => {
  const vera = await server.person();
  const band = await server.band(vera);
  const takeAt = (hours) =>
    addShortTake(vera, band, { recordedAt: addSeconds(plan(-2).startsAt, hours * 3600).toISOString() });
  const takes = [await takeAt(-5), await takeAt(1)];
  const { id } = await add(vera, band, -2);
  takes.push(await takeAt(2));
  const attached = () =>
    Promise.all(takes.map(async (take) => (await vera.get(`/takes/${take.id}`)).rehearsalId));

  expect(await attached()).toEqual([null, id, id]);
  await vera.put(`/rehearsals/${id}`, plan(-3));
  expect(await attached()).toEqual([null, null, null]);
});

test('days away are kept per band, from today on', async () => {
  const vera = await server.person();
  const [path, otherPath] = [await server.band(vera), await server.band(vera)].map(
    ({ id }) => `/bands/${id}/availability`,
  );
  const mark = (from, to, away = true) => vera.patch(path, { from: inDays(from), to: inDays(to), away });

  await mark(-2, 3);
  await mark(3, 4);
  expect(await mark(1, 2, false)).toMatchObject([{ daysAway: [0, 3, 4].map(inDays) }]);
  expect(await vera.get(otherPath)).toMatchObject([{ daysAway: [] }]);
  await expect(mark(5, 4)).rejects.toThrow('cannot come before the first');
  await expect(mark(-3, -1)).rejects.toThrow('already passed');
  await expect(mark(700, 740)).rejects.toThrow('within the next two years');
});
