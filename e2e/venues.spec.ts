import { once } from 'node:events';
import { createServer } from 'node:http';
import { formatDay } from '@roomtone/core';
import { inDays } from '../apps/server/test/gigs/support';
import { addUnclaimedListing } from '../apps/server/test/venues/support';
import { button, expect, field, sheet, tab, test, text } from './support/test';
import { dayOnCalendar, venueAndBand } from './support/venues';

const IN_TROMSO = { permissions: ['geolocation'], geolocation: { latitude: 69.6492, longitude: 18.9553 } };

test('an owner claims a listing, updates it, sets date rules and deletes the venue', async ({
  world,
  open,
  mailTo,
}) => {
  await addUnclaimedListing(world, { name: 'Aurora Hall', city: 'Tromsø', lat: 69.9, lng: 19.2 });
  await addUnclaimedListing(world, {
    name: 'Polar Bar',
    city: 'Tromsø',
    lat: 69.65,
    lng: 18.96,
    website: 'polar.example',
  });
  const kit = await world.person('Kit Moreau');
  const venue = await world.venue(kit, { name: 'My room', city: 'tromso' });
  const page = await open('/', { as: kit, in: venue, ...IN_TROMSO });
  await button(page, 'Set up your listing').click();
  await button(page, 'Claim an existing listing').click();
  await expect(text(page, '18 mi')).toBeVisible();
  const topOf = async (name) => (await text(page, name).boundingBox()).y;
  await expect.poll(async () => (await topOf('Polar Bar')) < (await topOf('Aurora Hall'))).toBe(true);
  await button(page, 'Show map').click();
  await button(page, 'Pin of Polar Bar').click();
  await text(page, 'Polar Bar').click();
  await button(page, 'Claim this listing').click();
  await field(page, 'Your e-mail at the venue').fill('Kit@Polar.example');
  await button(page, 'Send link').click();
  await expect(text(page, /^To claim Polar Bar, open the link/)).toBeVisible();

  await page.goto((await mailTo('kit@polar.example')).link);
  await button(page, 'Confirm the claim').click();
  await expect(text(page, 'Claim confirmed')).toBeVisible();
  await page.goto('/venue/settings');
  await text(page, 'Claimed').click();
  await button(page, 'Edit listing').click();
  await field(page, 'Capacity').fill('1,200');
  await button(page, 'Use my location').click();
  await expect(field(page, 'Latitude')).toHaveValue('69.6492');
  await tab(page, 'Preview').click();
  await expect(text(page, 'Holds 1,200 people')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'In the directory')).toBeVisible();
  await button(page, 'Back').click();

  await text(page, 'Date rules').click();
  await field(page, 'At least').fill('200');
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'This cannot be less than the shortest notice')).toBeVisible();
  await field(page, 'At least').fill('21');
  await button(page, 'Save').click();
  await expect(text(page, /^21 to 180 days ahead.*Closed Mon$/s)).toBeVisible();
  expect(await kit.get(`/directory/${venue.id}`)).toMatchObject({
    name: 'Polar Bar',
    capacity: 1200,
    lng: 18.9553,
  });

  await text(page, 'Delete venue').click();
  await button(sheet(page), 'Delete venue').click();
  await expect(button(page, 'Create band')).toBeVisible();
});

test('both embeds work inside a page from another origin', async ({ world, open }) => {
  const { sam, venue } = await venueAndBand(world);
  const [day, nextDay] = ['10', '11'].map((date) => `${inDays(45).slice(0, 8)}${date}`);
  await sam.put(`/venues/${venue.id}/calendar/${nextDay}`, { closed: true });
  await sam.post(`/venues/${venue.id}/gigs`, { date: day, doorsAt: '19:30', actName: 'Salt & <i>Wire</i>' });
  await sam.post(`/venues/${venue.id}/gigs`, { date: nextDay, status: 'hold', actName: 'Secret Guests' });

  const desk = await open('/venue/embeds', {
    as: sam,
    in: venue,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const codes = [];
  for (const title of ['Booking form', 'Event calendar']) {
    const copied = () => desk.evaluate(() => navigator.clipboard.readText());
    await button(desk, `Copy code: ${title}`).click();
    await expect.poll(copied).toContain(title);
    codes.push(await copied());
  }
  const site = createServer((_request, response) =>
    response
      .setHeader('Content-Type', 'text/html')
      .end(`<!doctype html><title>Our site</title>${codes.join('')}`),
  );
  await once(site.listen(0, '127.0.0.1').unref(), 'listening');
  const page = await open(`http://127.0.0.1:${site.address().port}`, {
    viewport: { width: 280, height: 640 },
  });
  const [form, calendar] = [0, 1].map((index) => page.frameLocator('iframe').nth(index).locator('html'));

  await expect(form.getByRole('button', { name: 'Next month' })).toBeVisible();
  await (await dayOnCalendar(form, day, 'checkbox')).check();
  await button(form, `The venue is closed on ${formatDay(nextDay, 'brief')}`).click();
  await expect(form.getByRole('alert')).toContainText('The venue is closed');
  expect(await form.evaluate((root) => root.scrollWidth - root.clientWidth)).toBe(0);
  await form.getByLabel('Act name').fill('Moth Choir');
  await form.getByLabel('E-mail').fill('moth@example.com');
  await form.getByLabel('Links').fill('moth.example/live');
  await button(form, 'Send request').click();
  await expect(text(form, 'Request sent')).toBeInViewport();

  await expect(async () => {
    if (await text(calendar, 'Nothing announced').isVisible())
      await calendar.getByLabel('Next month').click();
    await expect(text(calendar, 'Salt & <i>Wire</i>')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(text(calendar, 'Doors 7:30 pm')).toBeVisible();
  await expect(calendar).not.toContainText('Secret Guests');
  expect(await calendar.evaluate((root) => root.scrollWidth - root.clientWidth)).toBe(0);
  site.close();

  await desk.goto('/venue?section=requests');
  await text(desk, 'Moth Choir').click();
  await expect(desk.getByRole('link', { name: 'moth.example/live' })).toBeVisible();
});
