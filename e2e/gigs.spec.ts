import { randomUUID } from 'node:crypto';
import { advancedGig, inDays, plainPicture } from '../apps/server/test/gigs/support';
import { drag } from './support/sets';
import { button, cutSignal, expect, field, sheet, tab, test, text } from './support/test';
import { dayOnCalendar, venueAndBand } from './support/venues';

async function pickPictures(page, control, count = 1) {
  const buffer = await plainPicture().jpeg().toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, control).click()]);
  await chooser.setFiles(
    Array.from({ length: count }, (_, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

async function opened(page, control) {
  const [popup] = await Promise.all([page.context().waitForEvent('page'), control.click()]);
  return popup;
}

async function fromMenu(page, item) {
  await button(page, 'Gig options').click();
  await button(sheet(page), item).click();
}

test('a request becomes a gig, its advance reaches the venue, and its songs count as played', async ({
  open,
  world,
  mailTo,
}) => {
  const { vera: musician, olive: owner, band, venue } = await venueAndBand(world);
  const song = await musician.post(`/bands/${band.id}/songs`, { title: 'Harbor Lights', body: '[G]Hello' });
  await musician.post(`/bands/${band.id}/sets`, { name: 'Friday headline', items: [{ songId: song.id }] });

  const phone = await open(`/gigs/directory/${venue.id}`, { as: musician, in: band });
  await button(phone, 'Request date').click();
  await (await dayOnCalendar(phone, inDays(9))).click();
  await button(phone, 'Send request').click();
  await expect(text(phone, 'Request sent')).toBeVisible();
  const desk = await open('/', { as: owner, in: venue });
  await tab(desk, 'Requests').click();
  await button(desk, /^Approve/).click();
  await button(sheet(desk), /^Confirm/).click();
  await expect(text(desk, 'No requests waiting')).toBeVisible();

  await phone.goto('/gigs');
  await button(phone, /^The Lantern Room.*Confirmed/).click();
  await button(phone, 'Edit run of show').click();
  await button(phone, 'Load in').click();
  await field(phone, 'Time').fill('16:45');
  await button(phone, 'Save').click();
  await button(phone, /^Bio/).click();
  await field(phone, 'Bio').fill('Folk rock, <b>loud</b>.');
  await button(phone, 'Save').click();

  await button(phone, /^Photos/).click();
  await phone.route('**/media', (route) => route.abort(), { times: 1 });
  await pickPictures(phone, 'Add photos', 2);
  await button(phone, 'Retry').click();
  await expect(button(phone, 'Photo 2')).toBeVisible();
  await expect(phone.getByRole('progressbar', { name: 'Picture upload' })).toHaveCount(0);
  await button(phone, 'Back').click();
  await button(phone, 'Send advance').click();
  await mailTo(owner.user.email, /sent their advance/);

  await button(phone, /^Guest list/).click();
  await button(phone, 'Add guest').click();
  await field(phone, 'Name').fill('Astrid Lind');
  await button(phone, 'Increase plus-ones').click();
  await button(phone, 'Save').click();
  await button(phone, 'Back').click();
  await expect(text(phone, 'Changed since you sent it: guest list.')).toBeVisible();
  await tab(phone, 'Bill').click();
  await button(phone, 'Attach a set list').click();
  await phone.getByRole('radio', { name: /^Friday headline/ }).click();
  await expect(button(phone, 'Detach Friday headline')).toBeVisible();

  await tab(desk, 'Gigs').click();
  await button(desk, /^The Late Ferries.*Advance changed/).click();
  const printable = await opened(desk, desk.getByRole('link', { name: /^Printable advance/ }));
  await expect(printable.locator('main')).toContainText(
    /4:45 pm\s+Load in.*Changed since sent.*Astrid Lind\+1.*<b>loud<\/b>/s,
  );
  await expect(printable.getByAltText(/^Photo 2/)).toHaveJSProperty('naturalWidth', 60);
  await printable.close();

  await fromMenu(desk, 'Change date or doors');
  await field(desk, 'Date').fill(inDays(-2));
  await button(desk, 'Save').click();
  await expect(text(desk, 'Played')).toBeVisible();

  await tab(phone, 'Songs').click();
  await button(phone, /Harbor Lights/).click();
  await tab(phone, 'History').click();
  await expect(text(phone, '1 time')).toBeVisible();
  await expect(button(phone, /^The Lantern Room/)).toBeVisible();
});

test('a band adds its own gig, and sends the advance as a link that it can revoke', async ({
  open,
  world,
  mailTo,
}) => {
  const musician = await world.person();
  const phone = await open('/gigs', { as: musician, in: await world.band(musician) });
  await button(phone, 'New gig').click();
  await button(phone, 'Add gig').click();
  await expect(text(phone, 'Enter the venue’s name')).toBeVisible();
  await field(phone, 'Venue').fill('Grange Hall');
  await field(phone, 'Date').fill(inDays(12));
  await button(phone, 'Add gig').click();

  await button(phone, /^Stage plot/).click();
  await pickPictures(phone, 'Add stage plot');
  await expect(button(phone, 'Replace stage plot')).toBeVisible();
  await button(phone, 'Back').click();
  const booker = `${randomUUID()}@example.com`;
  await button(phone, 'Send advance').click();
  await field(phone, 'Venue’s e-mail').fill(booker);
  await button(phone, 'Send by e-mail').click();
  const browser = await open((await mailTo(booker)).link);
  await expect(browser.getByAltText('Stage plot of The Late Ferries')).toBeVisible();

  await button(phone, 'Revoke').click();
  await button(phone, 'Revoke link').click();
  await expect(text(phone, 'Private link')).toHaveCount(0);
  await browser.reload();
  await expect(text(browser, 'No longer shared')).toBeVisible();

  await fromMenu(phone, 'Delete gig');
  await button(phone, 'Delete').click();
  await expect(text(phone, 'No gigs coming up')).toBeVisible();
});

test('staff build the bill, fill in an outside act’s advance, comment and cancel', async ({
  open,
  world,
  mailTo,
}) => {
  const { venue, musician, gig } = await advancedGig(world);
  const staff = await world.join(await world.person('Sam Whitlock'), venue);
  const desk = await open(`/gigs/gig/${gig.id}`, { as: staff, in: venue });
  const billSeenByBand = async () => (await musician.get(`/gigs/${gig.id}`)).bill;

  await tab(desk, 'Comments').click();
  await field(desk, 'New comment').fill('Load in by the <side> door');
  await tab(desk, 'Bill').click();
  await button(desk, 'Add act').click();
  await field(desk, 'Act name').fill('Salt & Wire');
  await field(desk, 'Set length in minutes').fill('70');
  await button(desk, 'Save').click();
  await expect(desk.locator('[role=dialog]')).toHaveCount(0);
  await drag(desk, 'Salt & Wire', button(desk, 'Reorder The Late Ferries'));
  await expect.poll(billSeenByBand).toMatchObject([{ name: 'Salt & Wire', setMinutes: 70 }, {}]);

  await tab(desk, 'Advance').click();
  await button(desk, /^Salt & Wire/).click();
  await button(desk, /^Bio/).click();
  await field(desk, 'Bio').fill('A fiddle duo.');
  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await button(desk, 'Save').click();
  await expect(button(desk, /^Bio.*Added/)).toBeVisible();
  expect((await billSeenByBand())[0].advance.bio).toBe('A fiddle duo.');
  await button(desk, 'Back').click();

  await tab(desk, 'Comments').click();
  await button(desk, 'Post comment').click();
  await expect(field(desk, 'New comment')).toHaveValue('');
  await expect(text(desk, 'Load in by the <side> door')).toBeVisible();

  await fromMenu(desk, 'Cancel gig');
  await button(desk.getByRole('dialog', { name: 'Cancel this gig?' }), 'Cancel gig').click();
  await expect(text(desk, 'Cancelled')).toBeVisible();
  await mailTo(musician.user.email, /^Gig cancelled/);
  await fromMenu(desk, 'Mark as confirmed');
  await button(desk, 'Bring it back').click();
  await expect(text(desk, 'Confirmed')).toBeVisible();
});

test('an opened gig reads without signal, until the band is taken off its bill', async ({ open, world }) => {
  const { owner, musician, band, gig, actId } = await advancedGig(world, { runOfShow: '5:00 pm Load in' });
  const phone = await open('/gigs', { as: musician, in: band });
  await button(phone, /^The Lantern Room/).click();
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain('Load in');

  const restoreSignal = await cutSignal(phone);
  await phone.goto('/gigs');
  await button(phone, /^The Lantern Room/).click();
  await expect(text(phone, 'Load in')).toBeVisible();

  await owner.delete(`/gigs/${gig.id}/bill/${actId}`);
  await restoreSignal();
  await phone.reload();
  await expect(text(phone, 'Not allowed')).toBeVisible();
});

test('the Venue tab shows the venue’s side of a gig to a booker who is also on its bill', async ({
  open,
  world,
}) => {
  const { venue, musician, band, gig } = await advancedGig(world);
  await world.join(musician, venue);
  const phone = await open(`/venue/gig/${gig.id}`, { as: musician, in: band });
  await expect(text(phone, 'Printable advance')).toBeVisible();
  await tab(phone, 'Gigs').click();
  await button(phone, /^The Lantern Room.*Confirmed/).click();
  await expect(button(phone, 'Edit run of show')).toBeVisible();
});
