import { addTake, makeAudio, tone } from '../apps/server/test/support/audio';
import { button, cutSignal, expect, field, sheet, tab, test, text } from './support/test';

const chart = (scope) => scope.getByRole('group', { name: 'Chords and lyrics' });

async function bandWith(world, ...songs) {
  const vera = await world.person();
  const band = await world.band(vera);
  const [song] = await Promise.all(songs.map((each) => vera.post(`/bands/${band.id}/songs`, each)));
  return { vera, band, song, phone: { as: vera, in: band } };
}

async function expectAbove(page, chord, syllable) {
  const [over, under] = await Promise.all(
    [chord, syllable].map((words) => text(chart(page), words).boundingBox()),
  );
  expect(over.x).toBeCloseTo(under.x, 0);
  expect(over.y + over.height).toBeCloseTo(under.y, 0);
}

test('acceptance 2: chords stand above their words, and two steps up they read A and E/G#', async ({
  open,
  world,
}) => {
  const page = await open('/songs', (await bandWith(world)).phone);
  await expect(text(page, 'Add your first song')).toBeVisible();
  await button(page, 'Add song').click();
  await field(page, 'Lyrics and chords').fill('[G]Hello [D/F#]there');
  await button(page, 'Save song').click();
  await expect(text(page, 'Enter a title')).toBeVisible();
  await field(page, 'Title').fill('Hello');
  await button(page, 'Save song').click();

  await expect(button(page, 'Transpose up')).toBeVisible();
  await expectAbove(page, 'G', 'Hello');
  await expectAbove(page, 'D/F#', 'there');
  await button(page, 'Transpose up').dblclick();
  await expectAbove(page, 'A', 'Hello');
  await expectAbove(page, 'E/G#', 'there');
  await expect(text(page, 'With capo 2, play G shapes')).toBeVisible();

  await page.reload();
  await expect(button(page, 'A major, Capo 2')).toBeVisible();
  await button(page, 'Show shapes').click();
  await expectAbove(page, 'D/F#', 'there');
});

test('acceptance 3: G, C, D and Em are detected as G major', async ({ open, world }) => {
  const page = await open('/songs/song-editor', (await bandWith(world)).phone);
  const lyrics = field(page, 'Lyrics and chords');
  await field(page, 'Title').fill('Four Chords');
  await lyrics.fill('[G]one [C]two [D]three four');
  await lyrics.press('Control+ArrowLeft');
  await button(page, 'Insert Em').click();
  await page.keyboard.type('and [H7]');
  await expect(lyrics).toHaveValue('[G]one [C]two [D]three [Em]and [H7]four');
  await expect(text(page, /^H7 is not a chord/)).toBeVisible();
  await expect(button(page, 'Key, G major')).toContainText('Detected');
  await button(page, 'Save song').click();
  await expect(button(page, 'G major, No capo')).toBeVisible();

  await button(page, 'Edit song').click();
  await button(page, 'Key, G major').click();
  await sheet(page).getByRole('radio', { name: 'E minor' }).click();
  await button(page, 'Save song').click();
  await expect(button(page, 'E minor, No capo')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Four Chords · E minor')).toBeVisible();
});

test('a pasted chart and a ChordPro file are converted, after a preview', async ({ open, world }) => {
  const page = await open('/songs/song-editor', (await bandWith(world)).phone);
  const lyrics = field(page, 'Lyrics and chords');
  await lyrics.fill('Shenandoah\r\n\r\n\tD/F♯\r\nOh Shenandoah');
  await expect(text(chart(sheet(page)), 'D/F#')).toBeVisible();
  await button(page, 'Use this chart').click();
  await expect(field(page, 'Title')).toHaveValue('Shenandoah');
  await expect(lyrics).toHaveValue('Oh Shena[D/F#]ndoah');

  async function choose(name, contents) {
    const choosing = page.waitForEvent('filechooser');
    await button(page, /^Choose a file/).click();
    await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(contents) });
  }
  await button(page, 'Import').click();
  await choose('chart.pdf', '%PDF-1.7');
  await expect(text(page, /a document, not plain text/)).toBeVisible();
  await choose('tide.cho', '{title: Slow Tide}\n{tempo: 84}\n{soc}\n[Em]Slow tide\n{eoc}');
  await button(page, 'Replace the chart').click();
  await expect(field(page, 'BPM')).toHaveValue('84');
  await expect(lyrics).toHaveValue('[Chorus]\n[Em]Slow tide');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Slow Tide');
});

test('large type wraps between words, and auto-scroll yields to a finger', async ({ open, world }) => {
  const body = `And so we lean a[Cmaj7]gainst the harbor wall\n${'[G]La la la\n'.repeat(40)}`;
  const { song, phone } = await bandWith(world, { title: 'Long', body });
  const page = await open(`/songs/song/${song.id}`, { ...phone, hasTouch: true });
  await button(page, 'Text size').click();
  await button(page, 'Increase text size').click({ clickCount: 9 });
  await button(page, 'Increase scroll speed').click({ clickCount: 6 });
  await button(page, 'Close').click();
  await expectAbove(page, 'Cmaj7', /^gainst/);
  const top = async (words = 'And') => (await text(chart(page), words).boundingBox()).y;
  expect(await top('a')).toBe(await top(/^gainst/));
  expect(await top('a')).toBeGreaterThan(await top());

  const atRest = await top();
  await button(page, 'Start auto-scroll').click();
  await expect.poll(top).toBeLessThan(atRest - 30);

  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 380, y: 400 }] });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const held = await top();
  for (let frame = 0; frame < 5; frame++) await page.evaluate(() => new Promise(requestAnimationFrame));
  expect(await top()).toBe(held);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(top).toBeLessThan(held - 30);

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 10_000);
  await expect(button(page, 'Start auto-scroll')).toBeVisible();
});

test('the list is searched and filtered by key, without signal too', async ({ open, world }) => {
  const { phone } = await bandWith(
    world,
    { title: 'Café Window', body: '[G]a', bpm: 112 },
    { title: 'Shenandoah', artist: 'Traditional', body: '[D]a' },
    { title: 'Wide Water', artist: 'Traditional', body: '[G]a' },
  );
  const page = await open('/songs', phone);
  const rows = button(page, / · . major/);
  await expect(rows).toHaveText([/GCafé Window112 BPM/, /Shenandoah/, /Wide Water/]);
  await cutSignal(page);
  await page.reload();

  await field(page, 'Search title or artist').fill('window CAFE');
  await expect(rows).toHaveText([/Café Window/]);
  await field(page, 'Search title or artist').fill('trad');
  await page.getByRole('checkbox', { name: 'G major' }).click();
  await expect(rows).toHaveText([/Wide Water/]);
  await field(page, 'Search title or artist').fill('zzz');
  await button(page, 'Show all songs').click();
  await expect(rows).toHaveCount(3);
});

test('a take lends the song its length, and outlives the song', async ({ open, world }) => {
  const { vera, band, song, phone } = await bandWith(world, { title: 'Brief' });
  await addTake(vera, await makeAudio('brief.wav', tone(3.5)), { bandId: band.id, songId: song.id });
  const page = await open(`/songs/song/${song.id}`, phone);
  await tab(page, 'Recordings').click();
  await expect(button(page, /^Play .*0:03/)).toBeVisible();

  await button(page, 'Edit song').click();
  await page.getByRole('checkbox', { name: '0:03' }).click();
  await expect(field(page, 'Length')).toHaveValue('0:03');
  await button(page, 'Delete song').click();
  await button(sheet(page), 'Delete song').click();
  await expect(text(page, 'Add your first song')).toBeVisible();
  await tab(page, 'Rehearse').click();
  await expect(button(page, /^Play .*0:03/)).toBeVisible();
});
