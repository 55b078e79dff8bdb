import { bookedGig, inDays, sendAdvance, writeAdvance } from '../../apps/server/test/gigs/support';
import { headlineGig } from '../../dev/demo/gigs';
import { drawHarbor } from '../../dev/demo/pictures';
import { button, expect, field, shoot, tab, test } from '../support/shots';

const LONG =
  'The Extraordinarily Long-Winded Memorial Ballroom and Supper Club of the Lower Narragansett Bay Ferry Workers’ Union Hall'.slice(
    0,
    120,
  );

test('a band’s gigs', async ({ open, cast }) => {
  const page = await open('/gigs', { as: cast.vera, in: cast.ferries });
  const headline = button(page, /^The Lantern Room.*Night Orchard/);
  await expect(headline).toBeVisible();
  await shoot(page, 'gigs');
  await headline.click();
  await shoot(page, 'gig');
  for (const [control, name] of [
    ['Edit run of show', 'run-of-show'],
    [/^Bio/, 'bio'],
    [/^Photos/, 'photos'],
    [/^Stage plot/, 'stage-plot'],
    [/^Guest list/, 'guests'],
  ]) {
    await button(page, control).click();
    await shoot(page, `advance-${name}`);
    await button(page, 'Back').click();
  }
  await tab(page, 'Bill').click();
  await shoot(page, 'gig-bill');
  await tab(page, 'Comments').click();
  await shoot(page, 'gig-comments');
  await button(page, 'Back').click();
  await tab(page, 'Past').click();
  await shoot(page, 'gigs-past');
});

test('a venue’s gigs', async ({ open, cast, mailTo }) => {
  const page = await open('/gigs', { as: cast.sam, in: cast.lantern });
  const headline = button(page, /^The Late Ferries \+ Night Orchard/);
  await expect(headline).toBeVisible();
  await shoot(page, 'gigs-venue');
  await headline.click();
  await shoot(page, 'gig-venue');
  await button(page, /^Night Orchard/).click();
  await shoot(page, 'advance-received');
  await button(page, 'Back').click();
  await tab(page, 'Bill').click();
  await shoot(page, 'gig-venue-bill');
  await button(page, 'Gig options').click();
  await shoot(page, 'gig-menu');

  const { printUrl } = await cast.sam.get(`/gigs/${(await headlineGig(cast)).id}`);
  const printable = await open(printUrl);
  await shoot(printable, 'advance-page', { fullPage: true });
  await printable.emulateMedia({ media: 'print' });
  await printable.setViewportSize({ width: 720, height: 960 });
  await printable.screenshot({ path: 'screenshots/advance-page.print.png', fullPage: true });
  const mail = await open('about:blank');
  await mail.setContent((await mailTo(cast.sam.user.email, /^The Late Ferries sent/)).html);
  await shoot(mail, 'advance-mail');
});

test('a first gig', async ({ open, world }) => {
  const musician = await world.person();
  const page = await open('/gigs', { as: musician, in: await world.band(musician) });
  await expect(button(page, 'Add a gig')).toBeVisible();
  await shoot(page, 'gigs-empty');
  await button(page, 'New gig').click();
  await shoot(page, 'gig-new');
  await field(page, 'Venue').fill(LONG);
  await button(page, 'Add gig').click();
  await expect(button(page, 'Send advance')).toBeVisible();
  await shoot(page, 'gig-empty');

  await button(page, /^Guest list/).click();
  await button(page, 'Add guest').click();
  await field(page, 'Name').fill('Astrid Lind');
  await shoot(page, 'advance-new-guest');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Send advance').click();
  await shoot(page, 'advance-send-link');
  await button(page, 'Just get the link').click();
  await button(page, 'Revoke').evaluate((control) => control.scrollIntoView());
  await shoot(page, 'advance-private-link');

  await button(page, /^Photos/).click();
  await page.route('**/media', (route) => route.abort());
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles({ name: 'harbor.jpg', mimeType: 'image/jpeg', buffer: await drawHarbor() });
  await expect(button(page, 'Discard picture')).toBeVisible();
  await shoot(page, 'advance-upload-failed');
});

test('a changed advance beside a long name', async ({ open, world }) => {
  const { owner, venue, musician, gig, actId } = await bookedGig(world, {
    date: inDays(3),
    actName: LONG,
    status: 'hold',
  });
  await sendAdvance(musician, actId);
  await writeAdvance(musician, actId, { runOfShow: '5 pm Load in', guests: [{ name: 'June Park' }] });
  const page = await open(`/gigs/gig/${gig.id}`, { as: owner, in: venue });
  await expect(button(page, /^The Late Ferries/)).toBeVisible();
  await shoot(page, 'gig-venue-changed');
});
