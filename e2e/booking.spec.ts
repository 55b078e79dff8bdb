import { addDays, dayIn, formatDay, weekAround } from '@roomtone/core';
import { inDays } from '../apps/server/test/gigs/support';
import { button, expect, field, sheet, tab, test, text } from './support/test';
import { dayOnCalendar, venueAndBand } from './support/venues';

const brief = (day) => formatDay(day, 'brief');
const tap = async (page, day) => (await dayOnCalendar(page, day)).click();
const tick = (page, day) => page.getByRole('checkbox', { name: brief(day), exact: true }).click();

test('acceptance 9: with 14 lead days, a date 5 days out is rejected in the form', async ({
  world,
  open,
}) => {
  // The phone is 25 hours behind the venue, so the two never agree on what day it is.
  const timeZone = 'Pacific/Kiritimati';
  // All tests share one directory.
  const number = crypto.randomUUID().slice(0, 8);
  const { vera, band, venue } = await venueAndBand(world, {
    name: `Café Atoll ${number}`,
    timeZone,
    minLeadDays: 14,
  });
  const daysOut = (days) => addDays(dayIn(new Date(), timeZone), days);
  const page = await open('/gigs', { as: vera, in: band, timezoneId: 'Pacific/Pago_Pago' });
  await button(page, 'Find a venue').click();
  await field(page, 'Search by name or city').fill(`cafe atoll ${number}`);
  await text(page, `Café Atoll ${number}`).click();
  await button(page, 'Request date').click();

  for (const day of [daysOut(5), daysOut(13)]) {
    await tap(page, day);
    await expect(text(page, `${brief(day)} is too soon: ask at least 14 days ahead`)).toBeVisible();
  }
  await button(page, 'Send request').click();
  await expect(text(page, 'Pick at least one date')).toBeVisible();

  await tap(page, daysOut(14));
  await button(page, 'Send request').click();
  await button(page, 'Withdraw request').click();
  await button(sheet(page), 'Withdraw').click();
  await expect(text(page, 'Pending')).toHaveCount(0);
  expect((await vera.get(`/bands/${band.id}/booking-requests`)).items).toMatchObject([
    { venueId: venue.id, dates: [daysOut(14)], status: 'withdrawn' },
  ]);
});

test('acceptance 10: staff approve 2 of 3 requested dates, which makes 2 gigs', async ({
  world,
  open,
  mailTo,
}) => {
  const { vera, sam, band, venue } = await venueAndBand(world, { targetPerWeek: 1 });
  const dates = weekAround(inDays(30)).slice(4);
  const song = await vera.post(`/bands/${band.id}/songs`, { title: 'Slow Tide', body: '', durationSec: 300 });
  await vera.post(`/bands/${band.id}/sets`, { name: 'Friday headline', items: [{ songId: song.id }] });

  const phone = await open(`/gigs/directory/${venue.id}`, { as: vera, in: band });
  await button(phone, 'Request date').click();
  for (const day of dates) await tap(phone, day);
  await field(phone, 'Message from The Late Ferries').fill('We draw <b>about 80</b>.');
  await text(phone, 'Link a set list').click();
  await text(sheet(phone), 'Friday headline').click();
  await button(phone, 'Send request').click();
  await expect(text(phone, 'Request sent')).toBeVisible();

  const desk = await open('/', { as: sam, in: venue });
  await tab(desk, 'Requests, 1 waiting').click();
  await expect(text(desk, 'Asks for 3 dates · 5 min set')).toBeVisible();
  await expect(text(desk, 'We draw <b>about 80</b>.')).toBeVisible();
  for (const day of dates.slice(0, 2)) await tick(desk, day);
  await button(desk, 'Approve 2 dates').click();
  await expect(text(sheet(desk), /^That makes 2 nights .* your target is 1/)).toBeVisible();
  await button(sheet(desk), 'Confirm 2 dates').click();
  await expect(text(desk, 'No requests waiting')).toBeVisible();
  await tab(desk, 'Calendar').click();
  await expect(await dayOnCalendar(desk, dates[0])).toHaveAccessibleName(/Booked$/);
  await expect(await dayOnCalendar(desk, dates[2])).toHaveAccessibleName(/Open$/);

  await phone.goto((await mailTo(vera.user.email, /approved 2 dates/)).link);
  await phone.getByRole('link', { name: 'Open Roomtone' }).click();
  await expect(text(phone, 'Partly approved')).toBeVisible();
  await expect(button(phone, /^Open the gig on/)).toHaveCount(2);
  expect((await sam.get(`/workspaces/${venue.id}/gigs`)).items).toMatchObject(
    dates.slice(0, 2).map((date) => ({ date, status: 'confirmed', bill: [{ bandId: band.id }] })),
  );
});

test('a booker closes a night, declines one band, and adds another to a bill made meanwhile', async ({
  world,
  open,
  mailTo,
}) => {
  const { vera, olive, sam, band, venue } = await venueAndBand(world);
  const night = inDays(3);
  const orchard = await world.band(vera, { name: 'Night Orchard' });
  for (const { id } of [band, orchard])
    await vera.post(`/bands/${id}/booking-requests`, { venueId: venue.id, dates: [night] });

  const desk = await open('/', { as: sam, in: venue });
  await expect(await dayOnCalendar(desk, night)).toHaveAccessibleName(/Open, requested$/);
  await tap(desk, night);
  await sheet(desk).getByRole('switch').click();
  await expect(text(sheet(desk), 'Closed')).toBeVisible();
  await text(sheet(desk), 'Night Orchard').click();
  await button(desk, 'Decline').click();
  await field(sheet(desk), 'Note (optional)').fill('Try us in spring.');
  await button(sheet(desk), 'Decline').click();
  expect((await mailTo(vera.user.email, /declined/)).text).toContain('Try us in spring.');
  await button(desk, 'Back').click();

  await button(desk, 'Approve 1 date').click();
  await expect(text(sheet(desk), 'Makes a new gig')).toBeVisible();
  await desk.route(
    '**/approve',
    async (route) => {
      await olive.post(`/venues/${venue.id}/gigs`, { date: night, actName: 'Glass Harbor' });
      await route.continue();
    },
    { times: 1 },
  );
  await button(sheet(desk), 'Confirm 1 date').click();
  await expect(sheet(desk).getByRole('alert')).toContainText('has a gig already');
  await expect(text(sheet(desk), `Add to the bill on ${formatDay(night)}`)).toBeVisible();
  await button(sheet(desk), 'Confirm 1 date').click();
  await expect(text(desk, 'Approved 1 date for The Late Ferries')).toBeVisible();
  await tap(desk, night);
  await text(sheet(desk), 'Glass Harbor + The Late Ferries').click();
  await expect(tab(desk, 'Bill')).toBeVisible();
});
