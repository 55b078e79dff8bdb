import { randomUUID } from 'node:crypto';
import { button, cutSignal, expect, field, tab, test, text } from './support/test';

async function askForLink(page) {
  const email = `${randomUUID()}@example.com`;
  await field(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await button(page, 'Send link').click();
  return email;
}

test('acceptance 1: a new person opens the e-mailed link and can only create a band or a venue', async ({
  open,
  mailTo,
}) => {
  const page = await open('/');
  const { link } = await mailTo(await askForLink(page));
  await page.goto(link);
  await page.getByRole('link', { name: 'Open Roomtone' }).click();
  await field(page, 'Your name').fill('Kit Moreau');
  await button(page, 'Continue').click();

  await expect(page.getByRole('button').filter({ hasText: /\w/ })).toHaveText([
    /Create band/,
    /Create venue/,
  ]);
  await expect(page.getByRole('tab')).toHaveCount(0);

  await button(page, 'Create band').click();
  await field(page, 'Band name').fill('Paper Tigers');
  await button(page, 'Create').click();
  await expect(tab(page, 'Rehearse')).toHaveAttribute('aria-selected', 'true');
  await page.goto('/');
  await expect(tab(page, 'Rehearse')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, /^Paper Tigers, open menu/)).toBeVisible();
});

test('the code signs in where the link was not opened, and then the link is spent', async ({
  open,
  mailTo,
}) => {
  const page = await open('/');
  const mail = await mailTo(await askForLink(page));
  await field(page, 'Code').fill('22222222');
  await button(page, 'Sign in').click();
  await expect(text(page, 'That code is not right. 4 tries left.')).toBeVisible();
  await field(page, 'Code').fill(/: (\w{8})$/m.exec(mail.text)[1].toLowerCase());
  await button(page, 'Sign in').click();
  await expect(field(page, 'Your name')).toBeVisible();

  const other = await open(`/sign-in${new URL(mail.link).search}`);
  await expect(text(other, 'Link expired, send another')).toBeVisible();
});

test('an unreachable server is named, and Retry keeps the address', async ({ open }) => {
  const page = await open('/');
  const restoreSignal = await cutSignal(page);
  const email = await askForLink(page);
  await expect(text(page, "Can't reach server")).toBeVisible();
  await restoreSignal();
  await button(page, 'Retry').click();
  await expect(text(page, new RegExp(email))).toBeVisible();
});

test('a silent server times out, with Retry', async ({ open }) => {
  const page = await open('/');
  await page.route('**/auth/link', () => {});
  await askForLink(page);
  await expect(button(page, 'Send link')).toHaveAttribute('aria-busy', 'true');
  await expect(text(page, 'The server took too long to answer')).toBeVisible({ timeout: 30_000 });
  await expect(button(page, 'Retry')).toBeEnabled();
});

test('a revoked sign-in returns to the sign-in screen', async ({ open, world }) => {
  const vera = await world.person();
  const page = await open('/', { as: vera, in: await world.band(vera) });
  await expect(tab(page, 'Rehearse')).toBeVisible();
  await vera.post('/auth/sign-out-everywhere');
  await page.reload();
  await expect(button(page, 'Send link')).toBeVisible();
});

test('a link opens its screen in the workspace that it names', async ({ open, world }) => {
  const vera = await world.person();
  const [ferries, orchard] = [await world.band(vera), await world.band(vera, { name: 'Night Orchard' })];
  const page = await open(`/gigs?workspace=${orchard.id}`, { as: vera, in: ferries });
  await expect(tab(page, 'Gigs')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, /^Night Orchard, open menu/)).toBeVisible();
});
