import { addSeconds } from '@roomtone/core';
import { expect, test } from 'vitest';
import { inDays } from '../gigs/support';
import { expectOpenTo, inboxOf, MANAGERS, MEMBERS, peopled, statusesOf } from '../members/support';
import { useServer } from '../support/test-server';
import { evening, evenings, startPoll, vote } from './support';

const server = useServer();
const confirm = (admin, poll, index) =>
  admin.send('POST', `/polls/${poll.id}/confirm`, { slotId: poll.slots[index].id });

test('members start polls and vote; only an admin confirms, or deletes another’s poll', async () => {
  const people = await peopled(server);
  const { workspace: band, manager, member, outsider } = people;
  const poll = await startPoll(manager, band);
  const path = `/polls/${poll.id}`;
  const foreign = await startPoll(outsider, (await outsider.get('/workspaces'))[0]);
  const ballot = ({ slots }) => ({ votes: [{ slotId: slots[0].id, value: 'yes' }] });

  await expectOpenTo(MEMBERS, people, 'POST', `/bands/${band.id}/polls`, poll);
  await expectOpenTo(MEMBERS, people, 'GET', `/bands/${band.id}/polls`);
  await expectOpenTo(MEMBERS, people, 'GET', path);
  await expectOpenTo(MEMBERS, people, 'PUT', `${path}/votes`, ballot(poll));
  await expectOpenTo([], people, 'PUT', `${path}/votes`, ballot(foreign));
  await expectOpenTo([], people, 'POST', `${path}/confirm`, { slotId: foreign.slots[0].id });
  await expectOpenTo(MANAGERS, people, 'POST', `${path}/confirm`, { slotId: poll.slots[0].id });
  await expectOpenTo(MANAGERS, people, 'DELETE', path);
  await member.delete(`/polls/${(await startPoll(member, band)).id}`);
  expect((await member.get(`/bands/${band.id}/rehearsals`)).items).toHaveLength(1);
  expect(await people.invited.get('/me/waiting-polls')).toEqual([]);
});

test('a poll that cannot work is refused with the reason', async () => {
  const vera = await server.person();
  const band = await server.band(vera);
  const [first, second] = evenings(2);
  const refusals = [
    [{ slots: evenings(1) }, 'at least 2 slots'],
    [{ slots: evenings(21) }, 'at most 20 slots'],
    [{ slots: [first, { ...first, endsAt: first.endsAt.replace('.000Z', '+00:00') }] }, 'are the same'],
    [{ slots: [first, { ...second, endsAt: second.startsAt }] }, 'must come after the start'],
    [{ slots: [first, { ...first, endsAt: second.endsAt }] }, 'over 18 hours'],
    [{ slots: [first, evening(inDays(-1))] }, 'already started'],
    [{ deadline: new Date().toISOString() }, 'already passed'],
    [{ deadline: evening(inDays(9)).startsAt }, 'before the last slot'],
    [{ title: ' ' }, 'Enter a title'],
  ];
  for (const [fields, reason] of refusals)
    await expect(startPoll(vera, band, fields)).rejects.toThrow(reason);
  expect((await startPoll(vera, band, { slots: evenings(20).reverse() })).slots).toMatchObject(evenings(20));
});

test('votes change until the deadline, and a slot can be confirmed after it', async () => {
  const { workspace: band, manager, member } = await peopled(server);
  const poll = await startPoll(manager, band);
  expect(await member.get('/me/waiting-polls')).toEqual([{ id: poll.id, bandId: band.id }]);
  await vote(member, poll, 'yes', 'maybe');
  expect(await member.get('/me/waiting-polls')).toEqual([]);

  server.clock.set(addSeconds(poll.deadline, -60));
  const { slots, voterIds } = await vote(member, poll, 'no');
  expect(slots.map(({ votes }) => votes[member.user.id])).toEqual(['no', 'maybe', undefined]);
  expect(voterIds).toEqual([member.user.id]);

  server.clock.set(poll.deadline);
  await expect(vote(member, poll, 'yes')).rejects.toThrow('Voting has closed');
  expect(await manager.get('/me/waiting-polls')).toEqual([]);
  expect((await member.get(`/bands/${band.id}/polls`)).items).toMatchObject([{ status: 'closed' }]);

  server.clock.set(slots[0].endsAt);
  expect((await confirm(manager, poll, 0)).body.message).toBe('That slot has already passed');
  const { body: rehearsal } = await confirm(manager, poll, 1);
  expect((await member.get(`/bands/${band.id}/polls?when=past`)).items).toMatchObject([
    { status: 'confirmed', confirmedSlotId: slots[1].id, rehearsalId: rehearsal.id },
  ]);
});

test('two simultaneous confirmations make one rehearsal and one mail, and end the voting', async () => {
  const { workspace: band, manager, member } = await peopled(server);
  const second = await server.join(await server.person(), band, 'admin');
  const poll = await startPoll(member, band);

  expect(await statusesOf(confirm(manager, poll, 0), confirm(second, poll, 1))).toEqual([201, 409]);
  expect((await member.get(`/bands/${band.id}/rehearsals`)).items).toMatchObject([
    { title: 'Next week', place: 'The Garage' },
  ]);
  expect(await inboxOf(server, member)).toMatchObject([
    { subject: expect.stringMatching(/^Rehearsal confirmed/) },
  ]);
  await expect(vote(member, poll, 'yes')).rejects.toThrow('Voting has closed');
  expect(await member.get('/me/waiting-polls')).toEqual([]);
});

test('a poll across a clock change keeps its times, with the server in another zone', async () => {
  const { workspace: band, manager, member } = await peopled(server);
  expect(new Date('2031-03-09').getTimezoneOffset()).toBe(-345);
  server.clock.set('2031-03-01T12:00:00Z');
  const slots = [evening('2031-03-08'), evening('2031-03-09')];
  const poll = await startPoll(manager, band, { slots, deadline: '2031-03-07T18:00:00-05:00' });

  expect(poll.slots.map(({ startsAt }) => startsAt)).toEqual([
    '2031-03-09T00:00:00.000Z',
    '2031-03-09T23:00:00.000Z',
  ]);
  const asked = await server.mailer.latest(member.user.email, /^New poll/);
  expect(asked.text).toContain('Sat, Mar 8, 7 – 10 pm\nSun, Mar 9, 7 – 10 pm');
  expect(asked.text).toContain('Vote by: Fri, Mar 7, 6:00 pm');

  await confirm(manager, poll, 1);
  const { text, calendar } = await server.mailer.latest(member.user.email, /^Rehearsal confirmed/);
  expect(text).toContain('Sun, Mar 9, 7 – 10 pm\nNew York time');
  expect(calendar.content).toContain('DTSTART:20310309T230000Z\r\nDTEND:20310310T020000Z');
});

test('the grid shows days away, and forgets a member who is removed', async () => {
  const { workspace: band, manager, member, path } = await peopled(server);
  const poll = await startPoll(manager, band);
  await member.patch(`/bands/${band.id}/availability`, { from: inDays(5), to: inDays(9), away: true });
  expect((await vote(member, poll, 'yes')).members).toMatchObject([
    { displayName: 'Ben Okafor', daysAway: [inDays(5)] },
    { displayName: 'Vera Lind', daysAway: [] },
  ]);

  await manager.delete(`${path}/members/${member.user.id}`);
  expect(JSON.stringify(await manager.get(`/polls/${poll.id}`))).not.toContain(member.user.id);
});
