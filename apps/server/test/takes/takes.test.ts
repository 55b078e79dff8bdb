import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { addTake, makeAudio, probeAudio, takeForm, tone } from '../support/audio';
import { useServer } from '../support/test-server';

const server = useServer();
let file, vera, band, bandId;

beforeAll(async () => {
  file = await makeAudio('a.wav', tone(4));
});

beforeEach(async () => {
  vera = await server.person();
  band = await server.band(vera, { name: 'Ólöf & "The" Ferries' });
  bandId = band.id;
});

const upload = (fields) => vera.post('/takes', takeForm(file, { bandId, ...fields }));
const addSong = (title) => vera.post(`/bands/${bandId}/songs`, { title });
const sessions = (query = '') => vera.get(`/bands/${bandId}/sessions?${query}`);
const originals = () => readdir(server.mediaStore.pathOf('originals'));

test('the same id, sent at once or after a delete, makes one take and keeps one file', async () => {
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => upload({ id })));
  expect(answers.map((take) => take.id)).toEqual([id, id, id]);
  expect((await sessions()).items[0].takes).toHaveLength(1);
  expect(await originals()).toHaveLength(1);

  await vera.delete(`/takes/${id}`);
  await upload({ id });
  expect((await sessions()).items).toEqual([]);
  expect((await vera.post(`/takes/${id}/restore`)).number).toBe(1);
});

test('sessions run newest first, each whole and in recorded order, and filter by song and star', async () => {
  const [harbor, tide] = [await addSong('Harbor Lights'), await addSong('Slow Tide')];
  const late = await upload({ songId: harbor.id, recordedAt: '2027-01-06T01:30:00-05:00' });
  await upload({ songId: tide.id, recordedAt: '2027-01-05T21:00:00-05:00' });
  await upload({ songId: harbor.id, recordedAt: '2027-01-05T20:00:00-05:00' });
  await upload({ songId: harbor.id, sessionDate: '2026-12-01' });
  await vera.patch(`/takes/${late.id}`, { starred: true });

  const outline = ({ items }) =>
    items.map(({ date, takes }) => [date, ...takes.map((take) => `${take.song.title} ${take.number}`)]);
  const first = await sessions('limit=2');
  expect(outline(first)).toEqual([['2027-01-05', 'Harbor Lights 1', 'Slow Tide 1', 'Harbor Lights 2']]);
  const second = await sessions(`limit=2&cursor=${first.nextCursor}`);
  expect([outline(second), second.nextCursor]).toEqual([[['2026-12-01', 'Harbor Lights 1']], null]);
  expect(outline(await sessions('starred=true'))).toEqual([['2027-01-05', 'Harbor Lights 2']]);
  expect(outline(await sessions(`songId=${tide.id}`))).toEqual([['2027-01-05', 'Slow Tide 1']]);
});

test('a take recorded during a rehearsal attaches to it and takes its date', async () => {
  const [{ id }] = await server.sql(
    `INSERT INTO rehearsals (band_id, starts_at, ends_at, place)
     VALUES ($1, '2027-01-05 23:00-05', '2027-01-06 06:00-05', 'The Garage') RETURNING id`,
    [bandId],
  );
  expect(await upload({ recordedAt: '2027-01-06T05:40:00-05:00' })).toMatchObject({
    rehearsalId: id,
    sessionDate: '2027-01-05',
  });
  expect(await upload({ recordedAt: '2027-01-06T09:00:00-05:00' })).toMatchObject({
    rehearsalId: null,
    sessionDate: '2027-01-06',
  });
  expect((await sessions()).items.map((session) => session.place)).toEqual([null, 'The Garage']);
});

test('a take outlives its song, deleted before or after the upload', async () => {
  const song = await addSong('Harbor Lights');
  const before = await upload({ songId: song.id });
  await server.sql('DELETE FROM songs WHERE id = $1', [song.id]);
  expect([(await vera.get(`/takes/${before.id}`)).song, (await upload({ songId: song.id })).song]).toEqual([
    null,
    null,
  ]);
});

test('a download has a readable name and tags that follow edits, and serves ranges across its tag', async () => {
  const take = await addTake(vera, file, { bandId });
  await vera.patch(`/takes/${take.id}`, {
    songId: (await addSong('Día / Noche 夜')).id,
    sessionDate: '2027-01-05',
  });
  const path = `/takes/${take.id}/mp3`;
  const { body, headers } = await vera.send('GET', path);
  expect(headers.get('content-type')).toBe('audio/mpeg');
  expect(decodeURIComponent(headers.get('content-disposition'))).toContain(
    '2027-01-05 Día Noche 夜 - Take 1.mp3',
  );
  expect((await probeAudio(body)).tags).toEqual({
    title: 'Día / Noche 夜 (Take 1)',
    artist: band.name,
    album: 'Rehearsal 2027-01-05',
    date: '2027-01-05',
  });

  for (const [range, bytes] of [
    ['0-9', body.subarray(0, 10)],
    ['50-4999', body.subarray(50, 5000)],
    ['-70', body.subarray(-70)],
  ]) {
    const part = await vera.send('GET', path, undefined, { range: `bytes=${range}` });
    expect([part.status, part.body.equals(bytes)]).toEqual([206, true]);
  }
  expect((await vera.send('GET', path, undefined, { range: 'bytes=9999999-' })).status).toBe(416);
  await vera.patch(`/takes/${take.id}`, { name: 'Slower' });
  expect(
    (await vera.send('GET', path, undefined, { range: 'bytes=50-', 'if-range': headers.get('etag') })).status,
  ).toBe(200);
});

test('a session downloads as one ZIP of its takes, in order', async () => {
  const marks = [{ kind: 'song', atSec: 2, songId: (await addSong('Slow Tide')).id }];
  await addTake(vera, file, { bandId, sessionDate: '2027-01-05', marks });
  const { body, headers } = await vera.send('GET', `/bands/${bandId}/sessions/2027-01-05/zip`);
  expect(Number(headers.get('content-length'))).toBe(body.length);
  expect([...new Set(body.toString('latin1').match(/0\d 2027-[\w -]+\.mp3/g))]).toEqual([
    '01 2027-01-05 Untitled take - Take 1.mp3',
    '02 2027-01-05 Slow Tide - Take 1.mp3',
  ]);
  for (const take of (await sessions()).items[0].takes)
    expect(body.includes(await vera.get(take.streamUrl))).toBe(true);
});

test('a stream address needs no token, but expires, cannot be altered, and ends with the membership', async () => {
  const ben = await server.join(await server.person('Ben'), band);
  const { streamUrl } = await ben.get(`/takes/${(await addTake(vera, file, { bandId })).id}`);
  const statusOf = async (url) => (await server.visitor.send('GET', url)).status;
  expect(await statusOf(streamUrl)).toBe(200);
  expect(await statusOf(streamUrl.replace(ben.user.id, vera.user.id))).toBe(403);
  server.clock.advance({ days: 1 });
  expect(await statusOf(streamUrl)).toBe(403);
  server.clock.reset();
  await server.sql('DELETE FROM memberships WHERE user_id = $1', [ben.user.id]);
  expect(await statusOf(streamUrl)).toBe(403);
});

test('the band sees a note; its author or an admin rewords or removes it, and a mark is anyone’s', async () => {
  const [ben, dani] = [
    await server.join(await server.person('Ben'), band),
    await server.join(await server.person('Dani'), band),
  ];
  const take = await upload({ marks: [{ atSec: 3 }] });
  await ben.post(`/takes/${take.id}/notes`, { atSec: 1, text: 'Early' });
  const [note, mark] = await dani.get(`/takes/${take.id}/notes`);
  expect((await dani.send('PATCH', `/notes/${note.id}`, { text: 'Late' })).status).toBe(403);
  expect((await dani.send('DELETE', `/notes/${note.id}`)).status).toBe(403);
  await dani.patch(`/notes/${mark.id}`, { text: 'That fill' });
  await vera.patch(`/notes/${note.id}`, { text: 'On time' });
  expect((await ben.get(`/takes/${take.id}/notes`))[0]).toMatchObject({
    text: 'On time',
    author: { id: vera.user.id },
  });
  await vera.delete(`/notes/${note.id}`);
  expect(await ben.get(`/takes/${take.id}/notes`)).toMatchObject([
    { atSec: 3, text: 'That fill', author: { displayName: 'Dani' } },
  ]);
});

test('a deleted take can come back for 30 days, and then its files go and no others', async () => {
  const [kept, gone] = [await addTake(vera, file, { bandId }), await addTake(vera, file, { bandId })];
  const before = (await originals()).length;
  for (const take of [kept, gone]) await vera.delete(`/takes/${take.id}`);
  expect((await vera.send('GET', `/takes/${kept.id}/mp3`)).status).toBe(404);

  server.clock.advance({ days: 29 });
  await server.runChore('clean-up-audio');
  await vera.post(`/takes/${kept.id}/restore`);
  server.clock.advance({ days: 2 });
  await server.runChore('clean-up-audio');

  expect((await vera.send('GET', `/takes/${kept.id}/mp3`)).status).toBe(200);
  expect((await vera.send('POST', `/takes/${gone.id}/restore`)).status).toBe(404);
  expect(await originals()).toHaveLength(before - 1);
});
