import { converted, makeAudio, probeAudio, tone } from '../apps/server/test/support/audio';
import { eventually } from '../apps/server/test/support/eventually';
import { clockOf, pickFiles, pickSong, recordUntil } from './support/capture';
import { button, cutSignal, expect, field, sheet, tab, test, text } from './support/test';

async function rehearsal({ world, open }) {
  const vera = await world.person();
  const band = await world.band(vera);
  for (const title of ['Harbor Lights', 'Slow Tide'])
    await vera.post(`/bands/${band.id}/songs`, { title, body: '[G]Lanterns on the [C]water' });
  const takes = async (member = vera) =>
    (await member.get(`/bands/${band.id}/sessions`)).items.flatMap((session) => session.takes);

  /** Waits until nothing is left to upload, and gives the band's takes once they are converted. */
  async function uploaded(member = vera) {
    await eventually('a take', async () => (await takes(member)).length);
    await expect(button(page, /^Upload options/)).toHaveCount(0);
    return Promise.all((await takes(member)).map(({ id }) => converted(member, id)));
  }

  const page = await open('/', { as: vera, in: band });
  return { vera, band, page, takes, uploaded };
}

const wholeTake = (title, seconds) => ({
  status: 'ready',
  song: { title },
  durationSec: { asymmetricMatch: (length) => length > seconds - 0.8 && length < seconds + 3 },
});

test('one recording becomes a take for each song, with its marks', async ({ world, open }) => {
  const { page, uploaded, vera } = await rehearsal({ world, open });
  await button(page, /^Record a take/).click();
  await button(page, 'Song').click();
  await pickSong(page, 'Harbor Lights');
  await button(page, 'Record').click();
  await button(page, 'Chart').click();
  await expect(page.getByRole('group', { name: 'Chords and lyrics' })).toContainText('Lanterns');

  await button(page, 'Back').click();
  await tab(page, 'Gigs').click();
  await button(page, 'Recording · Harbor Lights, open the recorder').click();
  await recordUntil(page, 2);
  await button(page, 'Pause').click();
  const first = await clockOf(page);

  await button(page, 'Next song').click();
  await pickSong(page, 'Slow Tide');
  await recordUntil(page, 1);
  await button(page, 'Mark').click();
  await recordUntil(page, (await clockOf(page)) + 2);
  await button(page, 'Pause').click();
  const second = await clockOf(page);
  await button(page, 'Save').click();
  await expect(text(page, '2 takes saved')).toBeVisible();

  const takes = await uploaded();
  expect(takes).toMatchObject([
    { ...wholeTake('Harbor Lights', first), noteCount: 0 },
    { ...wholeTake('Slow Tide', second), noteCount: 1 },
  ]);
  const { seconds } = await probeAudio(await vera.get(`/takes/${takes[1].id}/mp3`));
  expect(seconds).toBeCloseTo(takes[1].durationSec, 0);
});

test('a reload mid-recording offers what was captured, as one whole take', async ({ world, open }) => {
  const { page, uploaded } = await rehearsal({ world, open });
  await button(page, 'Record').click();
  await button(page, 'Pick a song').click();
  await pickSong(page, 'Slow Tide');
  await recordUntil(page, 3);
  await page.reload();

  await expect(text(page, 'Recording recovered')).toBeVisible();
  await button(page, 'Keep it').click();
  const takes = await uploaded();
  expect(takes).toMatchObject([{ status: 'ready', song: { title: 'Slow Tide' } }]);
  expect(takes[0].durationSec).toBeGreaterThan(2);
});

test('a reload mid-upload makes one whole take, also when the server already had it', async ({
  world,
  open,
}) => {
  const { page, takes, uploaded } = await rehearsal({ world, open });
  const network = await page.context().newCDPSession(page);
  const held = [];
  network.on('Fetch.requestPaused', ({ requestId, request }) =>
    request.method === 'POST' ? held.push(requestId) : network.send('Fetch.continueRequest', { requestId }),
  );
  const holdUploadAt = (requestStage) =>
    network.send('Fetch.enable', { patterns: [{ urlPattern: `${world.url}/takes`, requestStage }] });

  await holdUploadAt('Response');
  await button(page, 'Record').click();
  await button(page, 'Pick a song').click();
  await pickSong(page, 'Slow Tide');
  await recordUntil(page, 2);
  await button(page, 'Pause').click();
  const seconds = await clockOf(page);
  await button(page, 'Save').click();
  await expect.poll(() => held).toHaveLength(1);
  await expect(
    page.getByRole('progressbar', { name: 'Uploading Slow Tide' }).or(text(page, /^Take 1/)),
  ).toBeVisible();
  expect(await takes()).toHaveLength(1);

  await page.reload();
  await expect.poll(() => held).toHaveLength(2);
  await network.send('Fetch.disable');
  expect(await uploaded()).toMatchObject([wholeTake('Slow Tide', seconds)]);
});

test('with no signal a take plays from the phone, outlasts a reload, and then uploads by itself', async ({
  world,
  open,
}) => {
  const { page, takes, uploaded } = await rehearsal({ world, open });
  await button(page, 'Record').click();
  await button(page, 'Pick a song').click();
  await expect(sheet(page).getByRole('radio', { name: 'Slow Tide' })).toBeVisible();
  const restoreSignal = await cutSignal(page);
  await sheet(page).getByRole('searchbox').or(sheet(page).getByRole('textbox')).fill('Basement Riff');
  await button(sheet(page), /Basement Riff/).click();
  await recordUntil(page, 3);
  await button(page, 'Pause').click();
  const seconds = await clockOf(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Retry Basement Riff')).toBeVisible();

  await page.reload();
  await text(page, 'Saved on this phone').click();
  await expect(text(page, /0:0[1-9] \//)).toBeVisible();
  expect(await takes()).toEqual([]);

  await restoreSignal();
  expect(await uploaded()).toMatchObject([wholeTake('Basement Riff', seconds)]);
});

test('an unsent take outlasts an expired sign-in, and belongs to its account', async ({
  world,
  open,
  mailTo,
}) => {
  const { page, vera, band, takes, uploaded } = await rehearsal({ world, open });
  const ben = await world.join(await world.person('Ben Okafor'), band);
  async function signIn({ user }) {
    await field(page, 'E-mail').fill(user.email);
    await button(page, 'Send link').click();
    await page.goto(`/sign-in?${/token=[\w-]+/.exec((await mailTo(user.email)).link)}`);
    await button(page, /The Late Ferries/)
      .first()
      .click();
  }

  await page.route('**/takes', (route) => route.abort());
  await pickFiles(page, [await makeAudio('Slow Tide.mp3', tone(2))]);
  await button(page, 'Upload 1 take').click();
  await expect(button(page, 'Retry Slow Tide')).toBeVisible();
  await page.goto('/account');
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('Not sent yet: 1 take.');

  const expire = ({ user }) =>
    world.sql('DELETE FROM sessions WHERE user_id = $1', [user.id]).then(() => page.goto('/'));
  await expire(vera);
  await page.unroute('**/takes');
  await signIn(ben);
  await expect(button(page, 'Record')).toBeVisible();
  await expect(text(page, 'Slow Tide')).toHaveCount(0);
  expect(await takes(ben)).toEqual([]);

  await expire(ben);
  await signIn(vera);
  expect(await uploaded(await world.person('Vera Lind', vera.user.email))).toMatchObject([
    { ...wholeTake('Slow Tide', 2), createdBy: { id: vera.user.id } },
  ]);
});

test('a denied microphone is explained; then a false start is discarded, and a take named after saving', async ({
  world,
  open,
}) => {
  const { page, takes } = await rehearsal({ world, open });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await button(page, 'Record').click();
  await expect(text(page, 'Roomtone can’t hear you')).toBeVisible();
  await expect(button(page, 'Open Settings')).toBeVisible();

  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await button(page, 'Try again').click();
  await button(page, 'Recording options').click();
  await button(page, 'Discard recording').click();
  await button(page, 'Discard').click();
  await expect(tab(page, 'Rehearse')).toBeVisible();

  await button(page, 'Record').click();
  await recordUntil(page, 1);
  await button(page, 'Save').click();
  await pickSong(page, 'Harbor Lights');
  await expect.poll(takes).toMatchObject([{ song: { title: 'Harbor Lights' } }]);
});

test('many picked files get their songs and dates, and bad ones are refused before sending', async ({
  world,
  open,
}) => {
  const { page, takes, uploaded } = await rehearsal({ world, open });
  await pickFiles(page, [
    await makeAudio('2024-03-09 harbor_lights take 2.WAV', tone(2)),
    await makeAudio('New Recording 12.m4a', `${tone(3)} -metadata creation_time=2024-02-02T06:30:00Z`),
    await makeAudio('Idea.mp3', tone(1)),
    new File(['#EXTM3U\nSlow Tide.mp3\n'], 'Slow Tide.mp3'),
    new File([], 'Nothing.m4a'),
  ]);
  const card = (name) => page.getByRole('group', { name });
  await expect(page.getByRole('alert')).toContainText([
    'That file is empty',
    'not audio that Roomtone can read',
  ]);
  await expect(card('harbor_lights')).toContainText(/Harbor Lights.*Sat, Mar 9, 2024/);
  await expect(card('New Recording 12')).toContainText('Thu, Feb 1, 2024');

  await button(card('New Recording 12'), 'Pick a song').click();
  await pickSong(page, 'Slow Tide');
  await card('Idea').getByLabel('Session date').fill('2024-01-15');
  await button(page, 'Upload 3 takes').click();

  await expect.poll(takes).toHaveLength(3);
  expect(await uploaded()).toMatchObject([
    { ...wholeTake('Harbor Lights', 2), sessionDate: '2024-03-09' },
    { ...wholeTake('Slow Tide', 3), sessionDate: '2024-02-01' },
    { status: 'ready', song: null, name: 'Idea', sessionDate: '2024-01-15' },
  ]);
  await expect(text(page, 'Idea')).toBeVisible();
});
