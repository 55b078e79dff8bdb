import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../support/test-server';
import { expectOpenTo, inboxOf, MANAGERS, MEMBERS, peopled, statusesOf } from './support';

const server = useServer();

test.each(['band', 'venue'])('only those in charge of a %s manage its people', async (kind) => {
  const people = await peopled(server, kind);
  const { path, invite, member, workspace } = people;
  const spare = await people.manager.post(`${path}/invites`, { email: 'spare@example.com' });
  const third = `${path}/members/${(await server.join(await server.person(), workspace)).user.id}`;
  await server.join(await server.person(), workspace, workspace.role);

  await expectOpenTo(MEMBERS, people, 'GET', `${path}/members`);
  await expectOpenTo(MANAGERS, people, 'POST', `${path}/invites`, { email: 'new@example.com' });
  await expectOpenTo(MANAGERS, people, 'POST', `/invites/${invite.id}/resend`);
  await expectOpenTo([], people, 'POST', `/me/invites/${spare.id}/accept`);
  await expectOpenTo([], people, 'POST', `/me/invites/${spare.id}/decline`);
  await expectOpenTo(MANAGERS, people, 'DELETE', `/invites/${spare.id}`);
  await expectOpenTo(MANAGERS, people, 'PATCH', third, { role: workspace.role });
  await expectOpenTo(MANAGERS, people, 'DELETE', third);
  await expectOpenTo(MEMBERS, people, 'POST', `${path}/leave`);
  expect(await member.get('/workspaces')).toEqual([]);
});

test('an invite waits for an address with no account, and accepting it twice joins once', async () => {
  const { manager, path, workspace } = await peopled(server);
  const email = `${randomUUID()}@example.com`;
  const { id } = await manager.post(`${path}/invites`, { email: ` ${email.toUpperCase()} ` });
  expect((await server.mailer.latest(email)).text).toMatch(/Vera Lind .* invited you to join as a member/);

  const kit = await server.person('Kit', email);
  expect(await kit.get('/workspaces')).toEqual([]);
  expect(await kit.get('/me/invites')).toEqual([
    {
      id,
      role: 'member',
      inviterName: 'Vera Lind',
      workspace: { id: workspace.id, kind: 'band', name: workspace.name },
    },
  ]);
  const accept = () => kit.send('POST', `/me/invites/${id}/accept`);
  expect(await statusesOf(accept(), accept())).toEqual([200, expect.toBeOneOf([200, 404])]);
  expect(await kit.get('/workspaces')).toEqual([{ ...workspace, role: 'member' }]);
  expect(await kit.get('/me/invites')).toEqual([]);
});

test('a declined or revoked invite cannot be accepted', async () => {
  const { manager, invited, invite, path } = await peopled(server, 'venue');
  await invited.post(`/me/invites/${invite.id}/decline`);
  const again = await manager.post(`${path}/invites`, { email: invited.user.email });
  await manager.delete(`/invites/${again.id}`);
  for (const { id } of [invite, again])
    await expect(invited.post(`/me/invites/${id}/accept`)).rejects.toThrow('That invite is no longer open');
  expect((await manager.get(`${path}/members`)).invites).toEqual([]);
});

test('an invite that cannot be sent says why', async () => {
  const { manager, member, invited, invite, path, workspace } = await peopled(server);
  const send = (fields) => manager.post(`${path}/invites`, { email: 'kit@example.com', ...fields });
  await expect(send({ email: member.user.email })).rejects.toThrow('already joined');
  await expect(send({ email: invited.user.email })).rejects.toThrow('already invited');
  await expect(send({ role: 'owner' })).rejects.toThrow('A band’s roles are member and admin');

  const resend = () => manager.send('POST', `/invites/${invite.id}/resend`);
  expect(await statusesOf(resend(), resend(), resend(), resend())).toEqual([200, 200, 200, 429]);
  expect(await inboxOf(server, invited)).toHaveLength(4);

  await server.sql(
    `INSERT INTO invites (band_id, email, role, sent_at)
     SELECT $1, n || '@example.com', 'member', now() FROM generate_series(1, 97) AS n`,
    [workspace.id],
  );
  await expect(send({})).rejects.toThrow('at most 100 people');
});

test('with notices off, an invite waits in the app and sends no mail', async () => {
  const { manager, outsider, path } = await peopled(server);
  await outsider.put('/me/preferences', { wantsNotices: false });
  await manager.post(`${path}/invites`, { email: outsider.user.email });
  expect(await outsider.get('/me/invites')).toHaveLength(1);
  expect(await inboxOf(server, outsider)).toEqual([]);
});

test('the last admin must hand over first, even when two go at once', async () => {
  const { manager, member, path } = await peopled(server);
  const self = `${path}/members/${manager.user.id}`;
  const handOver = 'Make someone else an admin of The Late Ferries first.';
  await expect(manager.post(`${path}/leave`)).rejects.toThrow(handOver);
  await expect(manager.delete(self)).rejects.toThrow(handOver);
  await expect(manager.patch(self, { role: 'member' })).rejects.toThrow(handOver);

  await manager.patch(`${path}/members/${member.user.id}`, { role: 'admin' });
  const leave = (person) => person.send('POST', `${path}/leave`);
  expect(await statusesOf(leave(manager), leave(member))).toEqual([204, 409]);
});

test('an admin renames the band, changes its zone, and deletes it by typing its name', async () => {
  const people = await peopled(server);
  const { manager, member, invited, workspace } = people;
  const band = `/bands/${workspace.id}`;
  expect(await manager.get('/time-zones')).toContainEqual({
    id: 'Asia/Kolkata',
    name: 'India Standard Time',
  });
  await expectOpenTo(MANAGERS, people, 'PATCH', band, { name: 'Zoë’s  Ferries', timeZone: 'Asia/Kolkata' });
  expect(await member.get('/workspaces')).toMatchObject([
    { name: 'Zoë’s Ferries', timeZone: 'Asia/Kolkata' },
  ]);

  await expect(manager.delete(band, { name: 'The Late Ferries' })).rejects.toThrow('not the band’s name');
  await expectOpenTo(MANAGERS, people, 'DELETE', band, { name: "zoe's ferries " });
  expect(await member.get('/workspaces')).toEqual([]);
  expect(await invited.get('/me/invites')).toEqual([]);
});
