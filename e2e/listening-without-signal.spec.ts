import { bandWithSession, listenTo, miniPlayer, openPlayer, scrubTo, SESSION } from './support/listening';
import { button, cutSignal, expect, test, text } from './support/test';

const exactly = (address: string) => (url: URL) => url.href === address;

test('after a relaunch with no signal and an address that has expired, it carries on from the same spot', async ({
  world,
  open,
}) => {
  const { vera, band, takes } = await bandWithSession(world, { 'Harbor Lights': 200, 'Slow Tide': 60 });
  const page = await open('/', { as: vera, in: band });
  const sound = await listenTo(page);
  await button(page, /^Play Harbor Lights/).click();
  await scrubTo(page, 0.5);
  await sound.between(99, 120);
  await button(page, /^Play Slow Tide/).click();
  await sound.between(0, 20);
  await button(page, /^Play Harbor Lights/).click();
  await sound.between(99, 120);
  await button(page, 'Pause').click();

  const restoreSignal = await cutSignal(page);
  await page.evaluate(() => {
    for (const [key, stored] of Object.entries(localStorage))
      localStorage.setItem(key, stored.replaceAll(/expires=\d+/g, 'expires=1'));
  });
  await page.reload();
  await button(miniPlayer(page), 'Play').click();
  await expect(miniPlayer(page)).toContainText('Waiting for signal…');

  await restoreSignal();
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  await sound.between(99, 130);
  expect((await sound.now()).src).toBe(takes[0].streamUrl);
});

test('a connection that goes dead mid-take is replaced', async ({ world, open }) => {
  const { vera, band, takes } = await bandWithSession(world, { 'Harbor Lights': 900 });
  const page = await open('/', { as: vera, in: band });
  const sound = await listenTo(page);
  let dead = false;
  await page.route(exactly(takes[0].streamUrl), (route) => dead || route.continue());
  await button(page, /^Play Harbor Lights/).click();
  await sound.between(0, 30);

  dead = true;
  await scrubTo(page, 0.9);
  await page.route(`**/takes/${takes[0].id}`, (route) => {
    dead = false;
    return route.continue();
  });
  await sound.between(805, 840);
  expect(dead).toBe(false);
});

test('Play all skips a deleted take and a damaged one, and says so', async ({ world, open }) => {
  const { vera, band, takes } = await bandWithSession(world, {
    'Harbor Lights': 2,
    'Slow Tide': 2,
    'Paper Maps': 60,
  });
  const page = await open('/', { as: vera, in: band });
  const sound = await listenTo(page);
  await expect(button(page, 'Play all')).toBeVisible();
  await vera.delete(`/takes/${takes[0].id}`);
  await page.route(exactly(takes[0].streamUrl), (route) => route.fulfill({ status: 404 }));
  await page.route(exactly(takes[1].streamUrl), (route) =>
    route.fulfill({ contentType: 'audio/mpeg', body: 'static' }),
  );

  await button(page, 'Play all').click();
  await expect(text(page, 'Skipped “Harbor Lights · Take 1”: it was deleted')).toBeVisible();
  await expect(text(page, 'Skipped “Slow Tide · Take 1”: it wouldn’t play')).toBeVisible();
  await expect.poll(sound.heard).toEqual([takes[2].streamUrl]);
});

test('a kept session shows its size, plays with later notes after a relaunch with no signal, and can be removed', async ({
  world,
  open,
}) => {
  const { vera, band, takes } = await bandWithSession(world, { 'Harbor Lights': 1, 'Slow Tide': 120 });
  const page = await open('/', { as: vera, in: band });
  const sound = await listenTo(page);
  await button(page, `More for ${SESSION.title}`).click();
  await button(page, /^Keep offline/).click();
  await expect(text(page, 'Kept offline · 2 takes · 4.6 MB')).toBeVisible();
  await vera.post(`/takes/${takes[1].id}/notes`, { atSec: 70, text: 'We rush the chorus' });
  await page.reload();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('We rush the chorus'));

  await cutSignal(page);
  await page.reload();
  await button(page, 'Play all').click();
  await openPlayer(page);
  await button(page, /We rush the chorus/).click();
  await sound.between(70, 90);
  await button(page, 'Back').click();

  await button(page, `More for ${SESSION.title}`).click();
  await button(page, /^Remove from this phone/).click();
  await expect(text(page, /^Kept offline/)).toBeHidden();
  await button(page, /^Play Harbor Lights/).click();
  await expect(miniPlayer(page)).toContainText('Waiting for signal…');
});
