import { inDays } from '../../apps/server/test/gigs/support';
import { button, expect, field, sheet, shoot, tab, test, text } from '../support/shots';
import { dayOnCalendar, venueAndBand } from '../support/venues';

const IN_PROVIDENCE = { permissions: ['geolocation'], geolocation: { latitude: 41.82, longitude: -71.41 } };
const LONG_NAME =
  'The Grand Old Harborside Lantern, Rope and Sailmakers’ Benevolent Society Concert Room and Late Supper Club of Fox Point';

async function shootAndClose(page, name) {
  await shoot(page, name);
  await button(sheet(page), 'Close').click();
}

test('the Venue tab', async ({ open, cast }) => {
  const { items } = await cast.sam.get(`/venues/${cast.lantern.id}/booking-requests`);
  const page = await open('/', { as: cast.dani, in: cast.lantern });
  const night = await dayOnCalendar(page, items[0].dates[0]);
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
  await shoot(page, 'venue-calendar');
  await night.click();
  await shootAndClose(page, 'venue-night');
  await tab(page, 'Requests').click();
  await shoot(page, 'venue-requests');
  await text(page, 'Night Orchard').click();
  await page.getByRole('checkbox').first().click();
  await shoot(page, 'venue-request-band');
  await button(page, 'Decline').click();
  await shootAndClose(page, 'venue-decline');
  await button(page, 'Back').click();
  await text(page, 'Moth Choir').click();
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
  await shoot(page, 'venue-request-guest');
  await button(page, 'Approve 2 dates').click();
  await shoot(page, 'venue-approve');
});

test('venue settings', async ({ open, cast }) => {
  const page = await open('/venue/settings', { as: cast.olive, in: cast.lantern });
  await expect(text(page, 'Date rules')).toBeVisible();
  await shoot(page, 'venue-settings');
  for (const [row, name] of Object.entries({
    'Date rules': 'venue-date-rules',
    'Embed codes': 'venue-embed-codes',
  })) {
    await text(page, row).click();
    await shoot(page, name);
    await button(page, 'Back').click();
  }
  await text(page, 'Directory listing').click();
  await shoot(page, 'venue-listing');
  await button(page, 'Edit listing').click();
  await shoot(page, 'venue-listing-editor');
  await field(page, 'Latitude').fill('141');
  await button(page, 'Save').click();
  await button(page, 'Use my location').scrollIntoViewIfNeeded();
  await shoot(page, 'venue-listing-place');
});

test('a new venue', async ({ open, world, mailTo }) => {
  const owner = await world.person('Kit Moreau', 'kit.moreau@example.com');
  const page = await open('/', {
    as: owner,
    in: await world.venue(owner, { name: 'Anchor & Owl', city: 'Bristol' }),
  });
  await expect(button(page, 'Set up your listing')).toBeVisible();
  await shoot(page, 'venue-calendar-empty');
  await tab(page, 'Requests').click();
  await shoot(page, 'venue-requests-empty');
  await tab(page, 'Calendar').click();
  await button(page, 'Set up your listing').click();
  await shoot(page, 'venue-listing-draft');
  await button(page, 'Claim an existing listing').click();
  await text(page, 'The Anchor & Owl').click();
  await shoot(page, 'directory-unclaimed');
  await button(page, 'Claim this listing').click();
  await shoot(page, 'directory-claim');
  await field(page, 'Your e-mail at the venue').fill('kit@anchorowl.example');
  await button(page, 'Send link').click();

  const mail = await mailTo('kit@anchorowl.example');
  await expect(text(page, /^To claim/)).toBeVisible();
  await page.goto(mail.link);
  await shoot(page, 'claim-page');
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await shoot(page, 'claim-mail');
});

test('the directory', async ({ open, cast }) => {
  const page = await open('/gigs?section=requests', { as: cast.vera, in: cast.ferries, ...IN_PROVIDENCE });
  await expect(text(page, 'Partly approved')).toBeVisible();
  await shoot(page, 'band-requests');
  await button(page, 'Find a venue').click();
  await expect(text(page, 'Nearest first')).toBeVisible();
  await shoot(page, 'directory');
  await field(page, 'Search by name or city').fill('Atlantis');
  await expect(text(page, 'No venue matches')).toBeVisible();
  await shoot(page, 'directory-empty');
  await button(page, 'Clear search').click();
  await button(page, 'Show map').click();
  await button(page, 'Pin of The Lantern Room').dispatchEvent('click');
  await shoot(page, 'directory-map');
  await text(page, 'The Lantern Room').click();
  await shoot(page, 'directory-venue');
  await button(page, 'Request date').click();
  await dayOnCalendar(page, inDays(60));
  for (const name of [/^Friday/, /^Saturday/, /^Monday/]) await button(page, name).nth(1).click();
  await shoot(page, 'directory-request');
});

test('long names', async ({ open, world }) => {
  const { olive, venue } = await venueAndBand(world, { name: LONG_NAME });
  const band = await world.band(olive, { name: LONG_NAME });
  await olive.post(`/bands/${band.id}/booking-requests`, {
    venueId: venue.id,
    dates: [1, 2, 3, 4, 5].map(inDays),
  });
  const page = await open('/venue?section=requests', { as: olive, in: venue });
  await expect(text(page, 'Pending')).toBeVisible();
  await shoot(page, 'venue-requests-long');
  await page.goto(`/gigs/directory/${venue.id}`);
  await expect(text(page, 'Pending')).toBeVisible();
  await shoot(page, 'directory-venue-long');
  await page.goto(`${world.url}/embed/${venue.id}/booking`);
  await page.getByRole('checkbox').last().check();
  await field(page, 'Act name').fill('Tin Sparrow');
  await field(page, 'E-mail').fill('sparrow@example.com');
  await button(page, 'Send request').click();
  await expect(text(page, 'Request sent')).toBeVisible();
  await shoot(page, 'embed-booking-sent');
  await olive.delete(`/venues/${venue.id}`);
});

test('embeds and mail', async ({ open, cast, mailTo }) => {
  const { embedUrls } = await cast.sam.get(`/venues/${cast.lantern.id}`);
  const page = await open(`${embedUrls.calendar}?month=${inDays(14).slice(0, 7)}`);
  await shoot(page, 'embed-calendar', { fullPage: true });
  await page.goto(`${embedUrls.calendar}?month=${inDays(400).slice(0, 7)}`);
  await shoot(page, 'embed-calendar-empty');

  await page.goto(embedUrls.booking);
  await button(page, 'Next month').click();
  for (const index of [3, 4]) await page.getByRole('checkbox').nth(index).check();
  await shoot(page, 'embed-booking', { fullPage: true });
  await page.setViewportSize({ width: 900, height: 720 });
  await page.screenshot({ path: 'screenshots/embed-booking.light-900.png' });
  await field(page, 'Act name').fill('Tin Sparrow');
  await field(page, 'E-mail').fill('sparrow@example.com');
  await page.getByLabel('Links').fill('our first album');
  await button(page, 'Send request').click();
  await expect(text(page, /^Your request was not sent/)).toBeVisible();
  await shoot(page, 'embed-booking-refused', { fullPage: true });

  const letters = {
    'request-mail': [cast.sam, /^Moth Choir asks/],
    'request-approved-mail': [cast.vera, /approved 1 date/],
  };
  for (const [name, [person, subject]] of Object.entries(letters)) {
    await page.goto('about:blank');
    await page.setContent((await mailTo(person.user.email, subject)).html);
    await shoot(page, name);
  }
});
