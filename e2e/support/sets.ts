import type { Locator, Page } from '@playwright/test';
import { button, expect, sheet } from './test';

/** Picks a song up by its handle and carries it to the far edge of `target`. Resolves with what drops it. */
export async function carry(page: Page, title: string, target: Locator) {
  const handle = button(page, `Reorder ${title}`);
  await handle.hover();
  const [from, to] = [await handle.boundingBox(), await target.boundingBox()];
  const x = from.x + from.width / 2;
  const y = to.y > from.y ? to.y + to.height + 12 : to.y - 8;

  await page.mouse.down();
  // A row grows a little once it is held.
  await expect.poll(async () => (await handle.boundingBox()).width).toBeGreaterThan(from.width + 1);
  await page.mouse.move(x, y, { steps: 20 });
  await expect.poll(async () => Math.abs((await target.boundingBox()).y - to.y)).toBeGreaterThan(20);
  return () => page.mouse.up();
}

export const drag = async (page: Page, title: string, target: Locator) =>
  (await carry(page, title, target))();

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Picks an export in the open share sheet, and returns the page that the app hands to the printer. */
export async function exported(page: Page, kind: RegExp) {
  const [printing] = await Promise.all([page.waitForEvent('popup'), button(sheet(page), kind).click()]);
  await printing.waitForURL(/^blob:/, { waitUntil: 'commit' });
  // That tab is busy with its print dialog.
  const paper = await page.context().newPage();
  await paper.goto(printing.url());
  await printing.close();
  return paper;
}
