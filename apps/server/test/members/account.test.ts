import { expect, test } from 'vitest';
import { AdminCommands } from '../../src/common/admin-commands';
import { startPoll, vote } from '../rehearsals/support';
import { useServer } from '../support/test-server';
import { addShortTake } from './short-take';
import { peopled } from './support';

const server = useServer();
const deleteAccount = (person) => person.delete('/me', { email: person.user.email });

test('a deleted account leaves its songs and takes with the band, without its name', async () => {
  const { manager, member, workspace: band } = await peopled(server);
  const song = await member.post(`/bands/${band.id}/songs`, { title: 'Slow Tide', body: '[Em]Low' });
  const take = await addShortTake(member, band, { songId: song.id });
  const poll = await startPoll(member, band);
  await vote(member, poll, 'yes');

  await expect(member.delete('/me', { email: manager.user.email })).rejects.toThrow(
    'not this account’s address',
  );
  await deleteAccount(member);
  expect((await member.send('GET', '/me')).status).toBe(401);
  expect(await manager.get(`/songs/${song.id}`)).toMatchObject({ title: 'Slow Tide' });
  expect(await manager.get(`/takes/${take.id}`)).toMatchObject({ status: 'ready', createdBy: null });
  expect(await manager.get(`/polls/${poll.id}`)).toMatchObject({ createdBy: null, voterIds: [] });
  expect(await (await server.person('Ben', member.user.email)).get('/workspaces')).toEqual([]);
});

test('deleting an account orphans nothing, and takes along only a band of one', async () => {
  const { manager, member, path, workspace } = await peopled(server);
  const solo = await server.band(manager, { name: 'Vera Alone' });
  const venue = await server.venue(manager);
  await addShortTake(manager, solo);
  const poll = await startPoll(manager, solo);
  await manager.post(`/polls/${poll.id}/confirm`, { slotId: poll.slots[0].id });

  expect(await manager.get('/me/deletion')).toEqual({
    obstacles: [
      'Make someone else an admin of The Late Ferries first.',
      'Nobody else is in The Lantern Room. Hand it over or delete it first.',
    ],
    soloBands: [{ id: solo.id, name: 'Vera Alone' }],
  });
  await manager.patch(`${path}/members/${member.user.id}`, { role: 'admin' });
  await expect(deleteAccount(manager)).rejects.toThrow(/409.*The Lantern Room/);
  expect(await manager.get('/workspaces')).toHaveLength(3);

  await server.join(member, venue, 'owner');
  await deleteAccount(manager);
  expect(await member.get('/workspaces')).toEqual([workspace, venue]);
  expect(await server.sql('SELECT id FROM bands WHERE id = $1', [solo.id])).toEqual([]);
});

test('the operator reads feature requests, newest first and as plain text', async () => {
  const admin = (...args) => server.app.get(AdminCommands).run(['feedback', ...args]);
  expect(await admin()).toBe('No feature requests yet.');
  const [gone, kit] = [await server.person(), await server.person('Kit Moreau', 'kit@example.com')];
  await expect(kit.post('/feedback', { text: ' \n ' })).rejects.toThrow('Tell us your idea first');
  await gone.post('/feedback', { text: 'A tuner' });
  await deleteAccount(gone);
  await kit.post('/feedback', { text: 'A metronome\r\nthat \u001bflashes' });

  expect(await admin()).toMatch(
    /UTC · Kit Moreau <kit@example.com>\n {2}A metronome\n {2}that flashes\n\n.* · Deleted account\n {2}A tuner$/,
  );
  expect(await admin('1')).not.toContain('A tuner');
  await expect(admin('lots')).rejects.toThrow('The count must be a whole number');
});
