import { bandWithSet, orderOf } from '../apps/server/test/sets/band-with-set';
import { button, cutSignal, expect, field, sheet, tab, test, text } from './support/test';

test('acceptance 6: an opened set list reads after a relaunch without signal', async ({ open, world }) => {
  const { vera, band } = await bandWithSet(world);
  const page = await open('/sets', { as: vera, in: band });
  await button(page, /Friday headline/).click();
  await expect(text(page, 'Offline')).toBeVisible();

  await cutSignal(page);
  await page.close();
  const relaunched = await page.context().newPage();
  await relaunched.goto('/');
  await tab(relaunched, 'Sets').click();
  await button(relaunched, /Friday headline/).click();
  await expect(text(relaunched, /^No connection/).last()).toBeVisible();
  await expect(text(relaunched, 'Offline')).toBeVisible();
  await expect(text(relaunched, '13:05')).toBeVisible();

  await button(relaunched, /^3 Slow Tide/).click();
  await button(relaunched, 'Perform from here').click();
  await expect(text(relaunched, 'B7')).toBeInViewport();
});

async function rewrite(page, song, body) {
  await page.goto(`/songs/song/${song.id}`);
  await button(page, 'Edit song').click();
  await field(page, 'Lyrics and chords').fill(body);
  await button(page, 'Save song').click();
  await expect(text(page, 'Not sent yet')).toBeVisible();
}

test('edits made offline outlive a restart, arrive in order, and lose nobody’s words', async ({
  open,
  world,
}) => {
  const { vera, ben, band, songs, set } = await bandWithSet(world);
  const [harbor, paper] = songs;
  const bodyOf = async (song) => (await ben.send('GET', `/songs/${song.id}`)).body.body;
  const page = await open(`/sets/set/${set.id}`, { as: vera, in: band });
  await expect(text(page, 'Offline')).toBeVisible();

  const restoreSignal = await cutSignal(page);
  await rewrite(page, paper, 'Words for a deleted song');
  await rewrite(page, harbor, 'Vera’s words');
  await page.goto(`/sets/set/${set.id}`);
  await button(page, 'Add songs').click();
  await field(page, 'Find or add a song').fill('Van Song');
  await button(page, /^Add “Van Song”/).click();
  await button(page, 'Add 1 song').click();
  await expect(text(page, '1 song has no length')).toBeVisible();

  await ben.delete(`/songs/${paper.id}`);
  await ben.put(`/bands/${band.id}/songs/${harbor.id}`, { ...harbor, body: 'Ben’s words' });
  await restoreSignal();
  await page.goto(`/songs/song/${harbor.id}`);

  await test.step('the refused edit holds nothing up, and the last write wins', async () => {
    await expect(text(page, 'Your edit replaced other changes to “Harbor Lights”')).toBeVisible();
    expect(await bodyOf(harbor)).toBe('Vera’s words');
    await button(page, 'Restore').click();
    await expect.poll(() => bodyOf(harbor)).toBe('Ben’s words');
    await expect
      .poll(async () => orderOf(await ben.get(`/sets/${set.id}`)))
      .toEqual(['Harbor Lights', 'Slow Tide', 'Van Song']);
  });

  await test.step('restoring keeps the version that it replaces', async () => {
    await expect(text(page, 'Ben’s words')).toBeVisible();
    await page.reload();
    await button(page, 'Review').click();
    await expect(sheet(page)).toContainText('Vera’s words');
  });

  await test.step('the refused edit is still its author’s to save', async () => {
    await page.goto(`/songs/song/${paper.id}`);
    await expect(page.getByRole('alert')).toContainText('This song has been deleted');
    await button(page, 'Review').click();
    await button(page, 'Save again').click();
    await expect.poll(() => bodyOf(paper)).toBe('Words for a deleted song');
  });
});
