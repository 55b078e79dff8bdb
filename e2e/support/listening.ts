import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addTake, convertAudio, makeAudio, tone } from '../../apps/server/test/support/audio';
import type { World } from '../../apps/server/test/support/world';
import { button, expect } from './test';

export const SESSION = { date: '2024-03-05', title: 'Tue, Mar 5, 2024' };

/** A constant-bitrate MP3, which the server need not encode. A long one is a short one repeated. */
async function mp3Of(seconds: number) {
  const piece = await makeAudio('piece.mp3', `${tone(Math.min(seconds, 20))} -b:a 320k`);
  const bytes = Buffer.from(await piece.arrayBuffer());
  return seconds <= 20 ? piece : convertAudio(bytes, '-stream_loop -1', 'take.mp3', `-c copy -t ${seconds}`);
}

/** A band with one session: a take of each song, so many seconds long, in this order. */
export async function bandWithSession(world: World, lengths: Record<string, number>) {
  const vera = await world.person();
  const band = await world.band(vera);
  const takes = await Promise.all(
    Object.entries(lengths).map(async ([title, seconds], place) => {
      const song = await vera.post(`/bands/${band.id}/songs`, {
        title,
        body: '[G]Down by the [D]water',
        bpm: 120,
      });
      const recordedAt = `${SESSION.date}T23:${10 + place}:00Z`;
      return addTake(vera, await mp3Of(seconds), { bandId: band.id, songId: song.id, recordedAt });
    }),
  );
  return { vera, band, takes };
}

export const miniPlayer = (page: Page) => page.getByRole('group', { name: 'Mini-player' });
export const openPlayer = (page: Page) => button(miniPlayer(page), /^Open player/).click();

/** Watches the page's audio elements, which are not in its document, and its lock-screen controls. */
export async function listenTo(page: Page) {
  function watch() {
    const { play } = HTMLMediaElement.prototype;
    window.heard = [];
    HTMLMediaElement.prototype.play = function () {
      window.sounding = this;
      this.addEventListener('playing', () => window.heard.push(this.src), { once: true });
      return play.call(this);
    };
    window.lockScreen = {};
    navigator.mediaSession.setActionHandler = (action, handler) => (window.lockScreen[action] = handler);
  }
  await page.addInitScript(watch);
  await page.evaluate(watch);

  const now = () =>
    page.evaluate(() => {
      const {
        src,
        currentTime,
        paused = true,
        readyState,
        playbackRate,
        preservesPitch,
      } = window.sounding ?? {};
      return { src, atSec: currentTime, audible: !paused && readyState > 2, playbackRate, preservesPitch };
    });
  return {
    now,
    heard: () => page.evaluate(() => [...new Set(window.heard)]),
    lockScreenTitle: () => page.evaluate(() => navigator.mediaSession.metadata?.title),
    pressOnLockScreen: (action: string) => page.evaluate((name) => window.lockScreen[name](), action),
    /** Waits for sound between two moments of a take. */
    between: (fromSec: number, toSec: number) =>
      expect
        .poll(() => now().then(({ audible, atSec }) => audible && atSec > fromSec && atSec < toSec), {
          intervals: [50],
          timeout: 30_000,
        })
        .toBe(true),
  };
}

/** Drags the scrub bar that shows to a fraction of its width. */
export async function scrubTo(page: Page, fraction: number) {
  const { x, y, width, height } = await page.getByRole('slider', { name: 'Position' }).boundingBox();
  await page.mouse.move(x + 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

export async function downloadBy(page: Page, label: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
