import { probeAudio } from '../apps/server/test/support/audio';
import {
  bandWithSession,
  downloadBy,
  listenTo,
  miniPlayer,
  openPlayer,
  scrubTo,
  SESSION,
} from './support/listening';
import { button, expect, field, sheet, tab, test, text } from './support/test';

test('acceptance 7: a take plays on with the app hidden, and Play all plays the session in order', async ({
  world,
  open,
}) => {
  const { vera, band, takes } = await bandWithSession(world, {
    'Slow Tide': 1,
    'Harbor Lights': 1,
    'Paper Maps': 120,
  });
  const page = await open('/', { as: vera, in: band });
  const sound = await listenTo(page);

  await button(page, 'Play all').click();
  await expect.poll(sound.heard).toEqual(takes.map((take) => take.streamUrl));
  await tab(page, 'Gigs').click();
  await expect(miniPlayer(page)).toContainText('Paper Maps');
  await scrubTo(page, 0.5);
  await sound.between(59, 70);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await sound.between((await sound.now()).atSec + 0.5, 120);
  expect(await sound.lockScreenTitle()).toBe('Paper Maps · Take 1');
  await sound.pressOnLockScreen('pause');
  await expect(button(miniPlayer(page), 'Play')).toBeVisible();
  await sound.pressOnLockScreen('previoustrack');
  await expect.poll(sound.lockScreenTitle).toBe('Harbor Lights · Take 1');

  await button(page, 'Close player').click();
  await expect(miniPlayer(page)).toBeHidden();
});

test('practising: jump, slow down, loop, read the chart and leave a note that the band can tap', async ({
  world,
  open,
}) => {
  const { vera, band } = await bandWithSession(world, { 'Harbor Lights': 200, 'Slow Tide': 60 });
  const page = await open('/', { as: vera, in: band });
  const sound = await listenTo(page);
  await button(page, /^Play Harbor Lights/).click();
  await openPlayer(page);
  await button(page, 'Speed, 1×').click();
  await tab(sheet(page), '1.5×').click();
  await button(page, 'Decrease speed').click();
  await expect(text(page, '174 BPM')).toBeVisible();
  await button(sheet(page), 'Close').click();
  expect(await sound.now()).toMatchObject({ playbackRate: 1.45, preservesPitch: true });

  await button(page, 'Pause').click();
  await scrubTo(page, 0.503);
  await button(page, 'Back 10 seconds').click();
  await button(page, 'Add at 1:30').click();
  await button(page, 'Save note').click();
  await expect(text(page, 'Write the note')).toBeVisible();
  await field(page, 'Note').fill('Keep this harmony');
  await button(page, 'Save note').click();

  await button(page, 'Loop from here').click();
  await button(page, 'Forward 10 seconds').click();
  await button(page, 'End the loop here').click();
  await expect(text(page, 'Loop 1:30–1:40')).toBeVisible();
  await scrubTo(page, 0.497);
  await button(page, 'Play').click();
  await sound.between(90, 97);

  await button(page, /^Queue/).click();
  await sheet(page).getByRole('radio', { name: 'Slow Tide' }).click();
  await expect(text(page, `${SESSION.title} · 2 of 2`)).toBeVisible();
  await expect(button(page, 'Loop from here')).toBeVisible();
  await button(page, 'Chart').click();
  await expect(sheet(page)).toContainText('water');

  const bens = await open('/', { as: await world.join(await world.person('Ben Okafor'), band), in: band });
  const bensSound = await listenTo(bens);
  await button(bens, /^Play Harbor Lights.*1 note/).click();
  await openPlayer(bens);
  await button(bens, 'Play from 1:30 · Keep this harmony · Vera Lind').click();
  await bensSound.between(90, 100);
  await expect(button(bens, /^Edit the note/)).toBeHidden();
});

test('tidying: star, rename, download, move, filter, and delete with Undo', async ({ world, open }) => {
  const { vera, band, takes } = await bandWithSession(world, { 'Harbor Lights': 7, 'Slow Tide': 3 });
  const page = await open('/', { as: vera, in: band });
  const chip = (name) => page.getByRole('checkbox', { name, exact: true });
  async function choose(take, action) {
    await button(page, `More for ${take}`).click();
    await button(sheet(page), action).click();
  }

  await choose('Harbor Lights · Take 1', 'Star as a keeper');
  await choose('Harbor Lights · Take 1', 'Rename');
  await field(page, 'Name').fill('New bridge');
  await button(page, 'Save name').click();
  await button(page, 'More for Harbor Lights · New bridge').click();
  const mp3 = await downloadBy(page, 'Download MP3');
  expect(mp3.name).toBe('2024-03-05 Harbor Lights - New bridge.mp3');
  expect(await probeAudio(mp3.bytes)).toMatchObject({ codec: 'mp3', seconds: expect.closeTo(7, 0.5) });

  await button(page, `More for ${SESSION.title}`).click();
  const zip = await downloadBy(page, /^Download ZIP/);
  expect(zip.name).toBe('2024-03-05 The Late Ferries.zip');
  expect(zip.bytes.toString('latin1')).toMatch(/^PK.*New bridge\.mp3.*Slow Tide - Take 1\.mp3/s);

  await chip('Starred').click();
  await expect(button(page, /^Play .* · /)).toHaveText([/New bridge/]);
  await chip('All').click();
  await chip('By song').click();
  await sheet(page).getByRole('radio', { name: 'Harbor Lights' }).click();
  await choose('Harbor Lights · New bridge', 'Move to another song');
  await sheet(page).getByRole('radio', { name: 'Slow Tide' }).click();
  await button(page, 'Show all takes').click();
  await choose('Slow Tide · New bridge', 'Move to another date');
  await sheet(page).locator('input[type=date]').fill('2024-03-12');
  await button(page, 'Move take').click();
  const newSession = page.getByRole('heading', { name: 'Tue, Mar 12, 2024' });
  await expect(newSession).toBeVisible();

  await choose('Slow Tide · New bridge', 'Delete');
  await expect(newSession).toBeHidden();
  await button(page, 'Undo').click();
  await expect(newSession).toBeVisible();

  await page.goto(`/songs/song/${takes[1].songId}`);
  await tab(page, 'Recordings').click();
  await expect(button(page, /^Play .* · /)).toHaveText([/Mar 12.*New bridge/, /Mar 5.*Take 1/]);
});

test('a failed take says why, and Retry makes it playable', async ({ world, open }) => {
  const { vera, band } = await bandWithSession(world, { 'Harbor Lights': 2 });
  await world.sql(
    `UPDATE recordings SET status = 'failed', failure = 'The server ran out of space.', duration_sec = NULL, mp3 = NULL WHERE band_id = $1`,
    [band.id],
  );
  const page = await open('/', { as: vera, in: band });
  await expect(text(page, 'The server ran out of space.')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(button(page, 'Play Harbor Lights · Take 1 · 0:02')).toBeVisible();
});
