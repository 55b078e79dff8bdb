import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../support/test-server';
import { bandWithSet, orderOf } from './band-with-set';

const server = useServer();

const pathOf = (set) => `/bands/${set.bandId}/sets/${set.id}`;
const edit = (set, changes) => ({ ...set, ...changes, baseUpdatedAt: set.updatedAt });

test('order, sections and keys are saved as one change, and the total counts Main only', async () => {
  const { vera, band, songs, set } = await bandWithSet(server);
  const untimed = await vera.post(`/bands/${band.id}/songs`, { title: 'New One' });
  const items = [
    { songId: songs[0].id, section: 'maybe' },
    { songId: songs[2].id, transposeSteps: -2 },
    { songId: untimed.id },
    { songId: songs[1].id },
  ];
  const { saved, overwrote } = await vera.put(pathOf(set), edit(set, { items }));

  expect(overwrote).toBe(false);
  expect(orderOf(saved)).toEqual(['Slow Tide', 'New One', 'Paper Maps', 'Harbor Lights?']);
  expect(saved.items[0]).toMatchObject({ songKey: 'Em', transposeSteps: -2 });
  expect(await vera.get(`/sets/${set.id}`)).toEqual(saved);
  expect((await vera.get(`/bands/${band.id}/sets`)).items).toMatchObject([
    { mainCount: 3, maybeCount: 1, durationSec: 321 + 216, untimedCount: 1 },
  ]);
  expect(await vera.get(`/sets/${set.id}/songs`)).toEqual(expect.arrayContaining([...songs, untimed]));
});

test('a refused save names its cause and changes nothing', async () => {
  const { vera, set } = await bandWithSet(server);
  const other = await bandWithSet(server);
  const [first] = set.items;
  const refusals = [
    [{ name: '  ' }, 400, 'Name the set list'],
    [{ items: [first, { ...first, section: 'maybe' }] }, 400, 'only once'],
    [{ items: [{ ...first, transposeSteps: 12 }] }, 400, '-11 to 11'],
    [{ items: Array.from({ length: 201 }, () => ({ songId: randomUUID() })) }, 400, 'at most 200 songs'],
    [{ name: 'Borrowed', items: other.set.items }, 403, 'Not allowed'],
  ];
  for (const [changes, status, cause] of refusals) {
    const answer = await vera.send('PUT', pathOf(set), edit(set, changes));
    expect(answer).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
  }
  expect((await vera.send('PUT', pathOf({ ...set, id: other.set.id }), { name: 'Ours' })).status).toBe(403);
  expect(await vera.get(`/sets/${set.id}`)).toEqual(set);
  expect(await other.vera.get(`/sets/${other.set.id}`)).toEqual(other.set);
});

test('a song deleted while the set was being arranged is left out', async () => {
  const { vera, ben, songs, set } = await bandWithSet(server);
  await ben.delete(`/songs/${songs[1].id}`);
  const { saved } = await vera.put(pathOf(set), edit(set, { items: set.items.toReversed() }));
  expect(orderOf(saved)).toEqual(['Slow Tide', 'Harbor Lights']);
});

test('the list pages through every set, the last changed first', async () => {
  const { vera, band, set } = await bandWithSet(server);
  for (const name of ['Second', 'Third']) await vera.post(`/bands/${band.id}/sets`, { name });
  await vera.put(pathOf(set), edit(set, { name: 'Changed' }));

  const first = await vera.get(`/bands/${band.id}/sets?limit=2`);
  const second = await vera.get(`/bands/${band.id}/sets?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['Changed', 'Third', 'Second']);
  expect(second.nextCursor).toBeNull();
});

test('the last write wins, and the version that it replaced unseen is kept for the band', async () => {
  const { vera, ben, set } = await bandWithSet(server);
  const bens = await ben.put(pathOf(set), edit(set, { name: 'Ben’s order' }));
  const veras = await vera.put(pathOf(set), edit(set, { name: 'Vera’s order' }));
  expect([bens.overwrote, veras.overwrote]).toEqual([false, true]);

  const sentAgain = await vera.put(pathOf(set), edit(set, { name: 'Vera’s order' }));
  expect(sentAgain).toEqual({ saved: veras.saved, overwrote: false });

  const versions = await ben.get(`/sets/${set.id}/overwritten`);
  expect(versions).toMatchObject([{ record: bens.saved, overwrittenBy: 'Vera Lind' }]);
  await ben.delete(`/overwritten/${versions[0].id}`);
  expect(await vera.get(`/sets/${set.id}/overwritten`)).toEqual([]);
});

test('of saves that arrive together, none is lost', async () => {
  const { vera, set } = await bandWithSet(server);
  const names = ['A', 'B', 'C', 'D', 'E'];
  await Promise.all(names.map((name) => vera.put(pathOf(set), edit(set, { name }))));

  const losers = (await vera.get(`/sets/${set.id}/overwritten`)).map(({ record }) => record);
  const winner = await vera.get(`/sets/${set.id}`);
  expect([winner, ...losers].map(({ name }) => name).sort()).toEqual(names);
});

test('an edit does not bring a deleted set back, unless it is sent as a new one', async () => {
  const { vera, ben, set } = await bandWithSet(server);
  await ben.delete(`/sets/${set.id}`);
  expect(await vera.send('PUT', pathOf(set), edit(set, { name: 'Too late' }))).toMatchObject({
    status: 410,
    body: { message: 'This set list has been deleted' },
  });
  const { saved } = await vera.put(pathOf(set), { ...set, baseUpdatedAt: null });
  expect(saved.items).toEqual(set.items);
});

test('a share link shows the charts in the set’s keys, as text, and once off stays off', async () => {
  const { vera, band, set } = await bandWithSet(server);
  const odd = await vera.post(`/bands/${band.id}/songs`, {
    title: '<i>Title</i>',
    body: '[<i>]<i>words</i>',
  });
  const items = [
    { ...set.items[0], transposeSteps: 2 },
    { songId: odd.id, section: 'maybe' },
  ];
  await vera.put(pathOf(set), edit(set, { name: '<i>Name</i>', items }));
  const { shareUrl } = await vera.put(`/sets/${set.id}/share`);
  expect((await vera.put(`/sets/${set.id}/share`)).shareUrl).toBe(shareUrl);

  const page = await server.visitor.send('GET', shareUrl);
  expect(page.headers.get('x-robots-tag')).toContain('noindex');
  expect(page.body).toContain('E/G#');
  expect(page.body).toContain('&lt;i&gt;Title');
  expect(page.body).not.toContain('<i>');

  await vera.delete(`/sets/${set.id}/share`);
  const again = await vera.put(`/sets/${set.id}/share`);
  expect((await server.visitor.send('GET', again.shareUrl)).status).toBe(200);
  expect(await server.visitor.send('GET', shareUrl)).toMatchObject({
    status: 410,
    body: expect.stringContaining('No longer shared'),
  });
});
