import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { makeAudio, tone } from '../../apps/server/test/support/audio';
import { FERRIES_SONGS } from '../../dev/demo/charts';
import { chromiumOptions } from '../../dev/tools/chromium';
import { pickFiles, pickSong, recordUntil } from '../support/capture';
import { button, expect, sheet, shoot, test, text } from '../support/shots';

const MICROPHONE = resolve('test-results/microphone.wav');
const LONG_TITLE =
  'The Ballad of the Last Ferry Out of Providence on a Night When Nobody Remembered to Bring the Spare Strings or the Map';

test.use({ launchOptions: chromiumOptions([`--use-file-for-fake-audio-capture=${MICROPHONE}`]) });
test.beforeAll(async () => {
  const swells = 'aevalsrc=0.1*sin(1400*t+90*sin(9*t))*(1.1+sin(5*t))*(1.3+sin(23*t))/2:d=20';
  await writeFile(MICROPHONE, (await makeAudio('microphone.wav', `-f lavfi -i ${swells}`)).stream());
});

async function openBand({ world, open }) {
  const kit = await world.person('Kit Moreau');
  const band = await world.band(kit);
  for (const song of [...FERRIES_SONGS, { title: LONG_TITLE, body: '[Am]La' }])
    await kit.post(`/bands/${band.id}/songs`, song);
  return open('/', { as: kit, in: band });
}

test('the recorder', async ({ world, open }) => {
  const page = await openBand({ world, open });
  await button(page, /^Record a take/).click();
  await shoot(page, 'recorder-ready');
  await button(page, 'Song').click();
  await pickSong(page, 'Slow Tide');
  await button(page, 'Record').click();
  await recordUntil(page, 9);
  await button(page, 'Mark').click();
  await shoot(page, 'recorder');
  await button(page, 'Chart').click();
  await shoot(page, 'recorder-chart');
  await button(page, 'Hide chart').click();
  await button(page, 'Next song').click();
  await sheet(page).locator('input').fill('ballad');
  await pickSong(page, LONG_TITLE);
  await button(page, 'Pause').click();
  await shoot(page, 'recorder-paused');
  await button(page, 'Recording options').click();
  await shoot(page, 'recorder-options');
  await button(sheet(page), 'Close').click();
  await button(page, 'Resume').click();
  await button(page, 'Back').click();
  await shoot(page, 'recorder-bar');
  await page.reload();
  await expect(text(page, 'Recording recovered')).toBeVisible();
  await shoot(page, 'recorder-recovered');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await button(page, 'Record').click();
  await shoot(page, 'recorder-denied');
});

test('uploads', async ({ world, open }) => {
  const page = await openBand({ world, open });
  await page.goto('/upload');
  await expect(button(page, 'Choose files')).toBeVisible();
  await shoot(page, 'upload-empty');
  await button(page, 'Back').click();

  const sound = await makeAudio('take.m4a', tone(20));
  const names = ['night-bus.m4a', 'Paper Maps take 2.m4a', 'Voice memo 14.m4a', `${LONG_TITLE}.m4a`];
  await pickFiles(page, [
    ...names.map((name) => new File([sound], name)),
    new File(['fLaC\0'], 'Master.flac'),
  ]);
  await expect(button(page, 'Upload 4 takes')).toBeVisible();
  await shoot(page, 'upload-files');

  let tries = 0;
  await page.route('**/takes', (route) => tries++ === 0 && route.abort());
  await button(page, 'Upload 4 takes').click();
  await expect(button(page, 'Retry Night Bus')).toBeVisible();
  await shoot(page, 'upload-rows');
  await button(page, 'Upload options for Night Bus').click();
  await shoot(page, 'upload-menu');
});
