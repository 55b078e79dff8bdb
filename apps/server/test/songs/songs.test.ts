import { expect, test } from 'vitest';
import { addTake, makeAudio, tone } from '../support/audio';
import { useServer } from '../support/test-server';

const server = useServer();

async function newBand() {
  const vera = await server.person();
  const band = await server.band(vera);
  return { vera, band, songs: `/bands/${band.id}/songs` };
}

test('a song needs only a title, and its key comes from its chords', async () => {
  const { vera, songs } = await newBand();
  expect(await vera.post(songs, { title: ' Idea ', artist: '' })).toMatchObject({
    title: 'Idea',
    artist: null,
    body: '',
    detectedKey: null,
  });

  const song = await vera.post(songs, { title: 'Four', body: '[G]a [C]b\r\n[D]c [Em]d [H7]e', bpm: 96 });
  expect(song).toMatchObject({ detectedKey: 'G', body: '[G]a [C]b\n[D]c [Em]d [H7]e', bpm: 96 });
  expect(await vera.get(`/songs/${song.id}`)).toEqual(song);
});

test.each([
  [{ title: '  ' }, { title: 'Enter a title' }],
  [{ title: 'a'.repeat(121) }, { title: 'Use at most 120 characters' }],
  [{ title: 'a', body: 'a'.repeat(20_001) }, { body: 'Use at most 20,000 characters' }],
  [{ title: 'a', bpm: 0 }, { bpm: 'Use a whole number from 20 to 400' }],
  [{ title: 'a', keyOverride: 'H' }, { keyOverride: 'Write the key like G, Bb or F#m' }],
])('a refusal names the field (%#)', async (song, fields) => {
  const { vera, songs } = await newBand();
  expect(await vera.send('POST', songs, song)).toMatchObject({ status: 400, body: { fields } });
});

test('the list is paged by title, whatever its case or accents, and holds no charts', async () => {
  const { vera, songs } = await newBand();
  const titles = ['apple', 'Échelle', 'Echo', 'Echo', 'Zebra', '한'.repeat(120), '힘'];
  for (const title of titles.toReversed()) await vera.post(songs, { title, body: '[G]la' });

  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await vera.get(`${songs}?limit=3&cursor=${cursor}`);
    listed.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(listed.map((song) => song.title)).toEqual(titles);
  expect(listed[0]).not.toHaveProperty('body');
});

test('an edit detects the key anew and leaves the band’s own choice alone', async () => {
  const { vera, songs } = await newBand();
  const song = await vera.post(songs, { title: 'Turn', body: '[G]a [C]b [G]c', keyOverride: 'B♭' });
  const { saved } = await vera.put(`${songs}/${song.id}`, { ...song, body: '[F#m]a [C#7]b [F#m]c' });
  expect(saved).toMatchObject({ id: song.id, detectedKey: 'F#m', keyOverride: 'Bb' });
});

test('deleting a song keeps its recordings', async () => {
  const { vera, band, songs } = await newBand();
  const song = await vera.post(songs, { title: 'Gone' });
  const take = await addTake(vera, await makeAudio('a.m4a', tone(1)), { bandId: band.id, songId: song.id });
  expect(take.songId).toBe(song.id);
  await vera.delete(`/songs/${song.id}`);
  expect((await vera.send('GET', `/songs/${song.id}`)).status).toBe(404);
  expect(await vera.get(`/takes/${take.id}`)).toMatchObject({ songId: null, status: 'ready' });
});
