import { addTake } from '../apps/server/test/support/audio';
import { recordingOf } from '../dev/demo/recordings';
import { pause, play } from '../dev/demo/synth';
import { bandWithSession, listenTo, scrubTo } from './support/listening';
import { button, expect, field, test, text } from './support/test';

test('a long recording opens split into its songs, and is saved with a new song, a dragged edge and its note', async ({
  open,
  world,
}) => {
  const vera = await world.person();
  const band = await world.band(vera);
  const tune = play({ bpm: 120, chords: 'D A Bm G' }, 30, 1);
  const take = await addTake(vera, await recordingOf([pause(15, 1), tune, pause(20, 2), tune]), {
    bandId: band.id,
  });
  await vera.post(`/takes/${take.id}/notes`, { atSec: 80, text: 'Keep this' });

  const page = await open(`/split/${take.id}`, { as: vera, in: band });
  await expect(text(page, 'Heard 2 songs in this take.')).toBeVisible();
  await button(page, 'Next part').click();
  await button(page, 'Pick this part’s song').click();
  // The new song's first save is lost, so it is still only on the phone when the split is saved.
  await page.route(`**/bands/${band.id}/songs/*`, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await field(page, 'Find or add a song').fill('Paper Maps');
  await button(page, /^Add “Paper Maps”/).click();

  await button(page, 'Hear the start').click();
  await button(page, 'Pause').click();
  const start = page.getByRole('slider', { name: 'Start' });
  const suggested = Number(await start.getAttribute('aria-valuenow'));
  expect(Math.abs(suggested - 65)).toBeLessThan(5);
  const { x, y } = await start.boundingBox();
  await page.mouse.move(x + 22, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 62, y + 40, { steps: 4 });
  await page.mouse.up();
  const dragged = Number(await start.getAttribute('aria-valuenow'));
  expect(dragged).toBeGreaterThan(suggested + 2);

  await button(page, 'Save 2 takes').click();
  await expect(text(page, /1 note/)).toBeVisible();
  const [, second] = (await vera.get(`/takes/${take.id}/recording`)).takes;
  expect([second.song.title, Math.round(second.startSec)]).toEqual(['Paper Maps', dragged]);
  expect(await vera.get(`/takes/${second.id}/notes`)).toMatchObject([
    { atSec: expect.closeTo(80 - second.startSec) },
  ]);
});

test('a take that is trimmed while it plays carries on from the same moment', async ({ open, world }) => {
  const { vera, band } = await bandWithSession(world, { 'Harbor Lights': 200 });
  const page = await open('/', { as: vera, in: band });
  const sound = await listenTo(page);
  await button(page, 'Play all').click();
  await scrubTo(page, 0.5);
  await button(page, 'More for Harbor Lights · Take 1').click();
  await button(page, 'Trim').click();
  await button(page, /^Increase start/i).click();
  await button(page, 'Save 1 take').click();

  await expect.poll(async () => (await sound.now()).src).toContain('/1000-');
  await sound.between(98, 160);
});
