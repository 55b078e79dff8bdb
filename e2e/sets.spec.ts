import { bandWithSet, orderOf } from '../apps/server/test/sets/band-with-set';
import { drag, exported, heading } from './support/sets';
import { button, expect, field, sheet, test, text } from './support/test';

test('acceptance 4: a song dragged to Maybe leaves the total', async ({ open, world }) => {
  const { vera, band, set } = await bandWithSet(world);
  const savedOrder = async () => orderOf(await vera.get(`/sets/${set.id}`));
  const page = await open(`/sets/set/${set.id}`, { as: vera, in: band });
  let saves = 0;
  page.on('request', (request) => (saves += Number(request.method() === 'PUT')));
  await expect(text(page, '13:05')).toBeVisible();

  await drag(page, 'Paper Maps', heading(page, 'Maybe'));
  await expect(text(page, '9:29')).toBeVisible();
  await expect(text(page, 'and 1 maybe')).toBeVisible();
  await expect.poll(savedOrder).toEqual(['Harbor Lights', 'Slow Tide', 'Paper Maps?']);

  await drag(page, 'Paper Maps', button(page, 'Reorder Harbor Lights'));
  await expect(text(page, '13:05')).toBeVisible();
  await expect.poll(savedOrder).toEqual(['Paper Maps', 'Harbor Lights', 'Slow Tide']);
  expect(saves).toBe(2);
  expect(await vera.get(`/sets/${set.id}/overwritten`)).toEqual([]);
});

test('acceptance 5: a share link reads without an account until it is turned off', async ({
  open,
  world,
}) => {
  const { vera, band, set } = await bandWithSet(world);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(`/sets/set/${set.id}`, { as: vera, in: band, permissions });
  const shareSwitch = page.getByRole('switch', { name: /^Share link/ });
  await button(page, 'Share or export').click();
  await shareSwitch.click();
  await button(page, 'Copy link').click();
  await expect(text(page, 'Link copied')).toBeVisible();

  const guest = await open(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(guest.getByRole('listitem')).toHaveText([/Harbor Lights/, /Paper Maps/, /Slow Tide/]);
  await expect(guest.locator('button, input, audio')).toHaveCount(0);
  await guest.getByRole('link', { name: 'Slow Tide' }).click();
  await expect(text(guest, 'B7')).toBeInViewport();

  await shareSwitch.click();
  await button(page, 'Turn off').click();
  await expect(shareSwitch).not.toBeChecked();
  await guest.reload();
  await expect(heading(guest, 'No longer shared')).toBeVisible();
});

test('a set is built, given its keys, performed, printed, copied and deleted', async ({ open, world }) => {
  const { vera, band } = await bandWithSet(world);
  const page = await open('/sets', { as: vera, in: band });
  await button(page, 'New set').click();
  await field(page, 'Name').fill('Saturday');
  await button(page, 'Create').click();
  await button(page, 'Add songs').click();
  for (const name of [/^Harbor Lights/, /^Slow Tide/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Add 2 songs').click();

  await button(page, /^1 Harbor Lights/).click();
  await page.getByRole('radio', { name: 'A major', exact: true }).click();
  await button(page, 'Remove from set').click();
  await expect(text(page, '1 song')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^1 Harbor Lights/)).toContainText('A (+2)');

  await button(page, 'Perform').click();
  await expect(text(page, 'E/G#')).toBeInViewport();
  await expect(button(page, 'Next: Slow Tide')).toBeVisible();
  await text(page, 'E/G#').hover();
  await page.mouse.wheel(390, 0);
  await expect(heading(page, '2 of 2')).toBeVisible();
  await expect(text(page, 'B7')).toBeInViewport();
  await button(page, 'Previous song').click();
  await expect(text(page, 'E/G#')).toBeInViewport();
  await button(page, 'Back').click();

  await button(page, 'Share or export').click();
  const paper = await exported(page, /^With charts/);
  await expect(paper.getByRole('listitem')).toHaveText([/1\s+Harbor Lights\s+A/, /2\s+Slow Tide\s+Em/]);
  await expect(text(paper, 'E/G#')).toBeVisible();
  expect((await paper.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  await paper.close();
  await button(sheet(page), 'Close').click();

  await button(page, 'Set list options').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Make a copy').click();
  await expect(heading(page, 'Saturday copy')).toBeVisible();
  await expect(text(page, 'A (+2)')).toBeVisible();
  await button(page, 'Set list options').click();
  await button(page, 'Delete set list').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Latest set Saturday 2 songs/)).toBeVisible();
  expect((await vera.get(`/bands/${band.id}/sets`)).items).toHaveLength(2);
});
