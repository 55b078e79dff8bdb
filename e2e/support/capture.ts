import type { Page } from '@playwright/test';
import { button, expect, sheet } from './test';

/** What the recorder's clock shows, in seconds. */
export async function clockOf(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

export const recordUntil = (page: Page, seconds: number) =>
  expect.poll(() => clockOf(page), { intervals: [100] }).toBeGreaterThanOrEqual(seconds);

export const pickSong = (page: Page, title: string) =>
  sheet(page).getByRole('radio', { name: title }).click();

export async function pickFiles(page: Page, files: File[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Upload audio').click();
  const contents = files.map(async (file) => ({
    name: file.name,
    mimeType: 'audio/*',
    buffer: Buffer.from(await file.arrayBuffer()),
  }));
  await (await chooser).setFiles(await Promise.all(contents));
}
