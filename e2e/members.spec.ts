import { randomUUID } from 'node:crypto';
import { addShortTake } from '../apps/server/test/members/short-take';
import { button, cutSignal, expect, field, sheet, tab, test, text } from './support/test';

async function fromDrawer(page, entry) {
  await button(page, /open menu/).click();
  await button(page, entry).click();
}

/** All that a phone holds, as text: its records, and its files with their names. */
const storedOn = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = (await resultOf(indexedDB.open('keyval-store')))
      .transaction('keyval')
      .objectStore('keyval');
    const [names, blobs] = await Promise.all([files.getAllKeys(), files.getAll()].map(resultOf));
    return JSON.stringify([{ ...localStorage }, names, await Promise.all(blobs.map((blob) => blob.text()))]);
  });

test('an admin invites, hands over and leaves; the new admin renames and deletes the band', async ({
  open,
  world,
  mailTo,
}) => {
  const [vera, ben] = [await world.person(), await world.person('Ben Okafor')];
  const admin = await open('/', { as: vera, in: await world.band(vera) });
  const typo = `${randomUUID().slice(0, 8)}@example.com`;
  await fromDrawer(admin, 'Members');
  for (const email of [typo, ben.user.email]) {
    await button(admin, 'Invite').click();
    await field(sheet(admin), 'E-mail').fill(email);
    await button(admin, 'Send invite').click();
    await expect(button(admin, new RegExp(email))).toBeVisible();
  }
  await button(admin, new RegExp(typo)).click();
  await button(admin, 'Revoke invite').click();
  await button(admin, 'Revoke').click();
  await expect(button(admin, new RegExp(typo))).toHaveCount(0);

  const invited = await open((await mailTo(ben.user.email, /invited/)).link, { as: ben });
  await invited.getByRole('link', { name: 'Open Roomtone' }).click();
  await button(invited, 'Accept').click();
  await expect(tab(invited, 'Rehearse')).toBeVisible();

  await admin.reload();
  await button(admin, 'Leave band').click();
  await button(admin, 'Leave').click();
  await expect(text(admin, 'Make someone else an admin of The Late Ferries first.')).toBeVisible();
  await button(admin, /Ben Okafor/).click();
  await admin.getByRole('radio', { name: 'Admin' }).click();
  await button(admin, 'Leave band').click();
  await button(admin, 'Leave').click();
  await expect(button(admin, 'Create band')).toBeVisible();

  await invited.reload();
  await fromDrawer(invited, 'Members');
  await button(invited, 'Edit band').click();
  await field(invited, 'Band name').fill('Early Boats');
  await button(invited, /^Time zone/).click();
  await field(invited, 'Search by city or zone').fill('são paulo');
  await invited.getByRole('radio', { name: 'Sao Paulo time' }).click();
  await button(invited, 'Save').click();
  await expect(text(invited, 'You’re an admin · Sao Paulo time')).toBeVisible();

  await button(invited, 'Delete band').click();
  await field(invited, 'Type the band’s name to confirm').fill('Early');
  await button(invited, 'Delete for everyone').click();
  await expect(text(invited, 'That is not the band’s name')).toBeVisible();
  await field(invited, 'Type the band’s name to confirm').fill('early boats');
  await button(invited, 'Delete for everyone').click();
  await expect(button(invited, 'Create band')).toBeVisible();
});

test('a removed member’s phone forgets the band at its next contact', async ({ open, world }) => {
  const [vera, ben] = [await world.person(), await world.person('Ben Okafor')];
  const band = await world.band(vera);
  await world.join(ben, band);
  const song = await vera.post(`/bands/${band.id}/songs`, { title: 'Slow Tide', body: '[Em]Unreleased' });
  await addShortTake(vera, band, { songId: song.id });

  const member = await open(`/songs/song/${song.id}`, { as: ben, in: band });
  await expect.poll(() => storedOn(member)).toContain('Unreleased');
  await member.goto('/rehearse');
  await button(member, /^More for/)
    .first()
    .click();
  await button(member, /^Keep offline/).click();
  await expect(text(member, /^Kept offline/)).toBeVisible();
  expect(await storedOn(member)).toContain('.mp3');

  const admin = await open(`/members/${band.id}`, { as: vera, in: band });
  await button(admin, /Ben Okafor/).click();
  await button(admin, 'Remove from band').click();
  await button(admin, 'Remove').click();
  await expect(button(admin, /Ben Okafor/)).toHaveCount(0);

  await member.reload();
  await expect(button(member, 'Create band')).toBeVisible();
  await expect.poll(() => storedOn(member)).not.toMatch(/Unreleased|Slow Tide|Late Ferries|\.mp3/);
});

test('a person declines an invite, sends an idea, sets up their account and deletes it', async ({
  open,
  world,
}) => {
  const [olive, kit] = [await world.person('Olive Marsh'), await world.person('Kit')];
  await olive.post(`/workspaces/${(await world.venue(olive)).id}/invites`, { email: kit.user.email });
  const page = await open('/', { as: kit, in: await world.band(kit, { name: 'Kit Alone' }) });

  await button(page, 'Request a feature').click();
  await field(page, 'Your idea').fill('A tuner');
  const restoreSignal = await cutSignal(page);
  await button(page, 'Send idea').click();
  await expect(text(sheet(page), "Can't reach server")).toBeVisible();
  await restoreSignal();
  await button(page, 'Send idea').click();
  await expect
    .poll(() => world.sql('SELECT text FROM feedback WHERE user_id = $1', [kit.user.id]))
    .toEqual([{ text: 'A tuner' }]);

  await button(page, 'Kit Alone, open menu, 1 waiting').click();
  await button(page, 'Invites, 1 waiting').click();
  await button(page, 'Decline').click();
  await button(page, 'Decline invite').click();
  await expect(button(page, 'Accept')).toHaveCount(0);
  await button(page, 'Back').click();

  await fromDrawer(page, 'Account');
  await button(page, 'Change name').click();
  await field(page, 'Your name').fill('Kit Moreau');
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Kit Moreau' })).toBeVisible();
  await expect(text(page, 'Theme')).toHaveCSS('color', 'rgb(255, 255, 255)');
  expect(await kit.get('/me/preferences')).toEqual({ wantsNotices: false });

  await button(page, 'Delete account').click();
  await expect(text(page, /^Nobody else is in Kit Alone, so it goes too/)).toBeVisible();
  await field(page, 'Type your e-mail to confirm').fill(kit.user.email);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Send link')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toContain(kit.user.id);
});

test('with no band or venue, Account still opens and signs out everywhere', async ({ open, world }) => {
  const kit = await world.person('Kit');
  const otherPhone = await world.person('Kit', kit.user.email);
  const page = await open('/', { as: kit });
  await button(page, 'Account').click();
  await button(page, /^Offline storage/).click();
  await expect(text(page, 'Kept sessions')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign out everywhere').click();
  await button(sheet(page), 'Sign out').click();
  await expect(button(page, 'Send link')).toBeVisible();
  expect((await otherPhone.send('GET', '/me')).status).toBe(401);
});
