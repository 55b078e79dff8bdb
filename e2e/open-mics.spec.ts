import { randomUUID } from 'node:crypto';
import { inHours, plannedNight, signUp } from '../apps/server/test/open-mics/support';
import { drag } from './support/sets';
import { button, expect, field, sheet, test, text } from './support/test';

async function fillIn(form, fields) {
  for (const [label, value] of Object.entries(fields)) await field(form, label).fill(value);
}

test('acceptance 12: past its lock time, the public form says "Sign-ups closed"', async ({ open, world }) => {
  const { host, input, night, path, names } = await plannedNight(world);
  const form = await open(night.formUrl);
  await fillIn(form, { Name: 'Too Late', 'E-mail': 'late@example.com', 'Song 1': 'Shenandoah' });
  await host.put(path, { ...input, lockAt: inHours(-1) });
  await button(form, 'Sign up').click();
  await expect(text(form, 'Sign-ups closed')).toBeVisible();

  await form.goto(night.formUrl);
  await expect(text(form, 'Sign-ups closed')).toBeVisible();
  await expect(form.getByRole('textbox')).toHaveCount(0);
  expect(await names()).toEqual([]);
});

test('a host plans a jam, a performer signs up, the house band sees the songs, and the performer cancels', async ({
  open,
  world,
  mailTo,
}) => {
  const dani = await world.person('Dani Ruiz');
  const [venue, band] = [await world.venue(dani), await world.band(dani)];
  const page = await open('/venue?section=open-mics', { as: dani, in: venue });
  await button(page, 'Plan a night').click();
  await page.getByRole('tab', { name: 'Open jam' }).click();
  await fillIn(page, { Start: '20:30', Slots: '1' });
  await page.getByRole('checkbox', { name: band.name }).click();
  await button(page, 'Open sign-ups').click();
  await button(page, 'Show QR code').click();
  await expect(page.getByRole('img', { name: 'QR code for the sign-up form' })).toBeVisible();

  const opening = page.context().waitForEvent('page');
  await button(page, 'Open form').click();
  const form = await opening;
  const email = `${randomUUID()}@example.com`;
  await expect(text(form, '1 slot left')).toBeVisible();
  const formUrl = form.url();
  await fillIn(form, { Name: 'Marcus', 'E-mail': email, Instrument: 'Harp', 'Song 1': 'See See Rider' });
  await field(form, 'With the house band').check();
  await button(form, 'Sign up').click();
  await expect(text(form, 'Number 1, at about 8:30 pm')).toBeVisible();
  await form.goto(formUrl);
  await expect(text(form, 'List full')).toBeVisible();

  await page.goto(`/gigs?workspace=${band.id}`);
  await button(page, /Open jam/).click();
  await expect(text(sheet(page), 'See See Rider')).toBeVisible();

  await form.goto((await mailTo(email)).link);
  await button(form, 'Cancel my slot').click();
  await form.getByRole('link', { name: 'Sign up again' }).click();
  await expect(text(form, '1 slot left')).toBeVisible();
});

test('the host locks the list, adds a walk-in, drags the order and copies the night', async ({
  open,
  world,
}) => {
  const { host, venue, night, names } = await plannedNight(world);
  for (const name of ['Priya', 'Tom'])
    await signUp(world, night, name, { email: `${randomUUID()}@example.com` });
  const page = await open(`/venue/open-mic/${night.id}`, { as: host, in: venue });
  const lock = page.getByRole('switch', { name: 'Lock sign-ups' });

  await drag(page, 'Tom', button(page, 'Reorder Priya'));
  await expect.poll(names).toEqual(['Tom', 'Priya']);
  await lock.click();
  await expect(text(page, 'Sign-ups closed')).toBeVisible();
  await button(page, 'Walk-in').click();
  await field(page, 'Name').fill('June');
  await button(page, 'Add to the list').click();
  await text(page, 'Priya').click();
  await button(page, 'Take off the list').click();
  await button(page, 'Take off').click();
  await expect.poll(names).toEqual(['Tom', 'June']);
  await lock.click();
  await expect(text(page, 'Sign-ups open')).toBeVisible();

  await button(page, 'More').click();
  await button(page, /^Copy to next week/).click();
  await expect(text(page, 'Nobody on the list')).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete night').click();
  await page.getByRole('tab', { name: 'Open mics' }).click();
  await expect(button(page, /^Open Stage · /)).toHaveText([/2 of 10/]);
});
