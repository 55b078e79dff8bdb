import { inHours, plannedNight } from '../../apps/server/test/open-mics/support';
import { button, expect, shoot, test, text } from '../support/shots';

test('the host’s list', async ({ open, cast }) => {
  const page = await open('/venue?section=open-mics', { as: cast.sam, in: cast.lantern });
  await expect(button(page, /^Sunday Blues Jam/)).toBeVisible();
  await shoot(page, 'open-mics');
  await button(page, /^Sunday Blues Jam/).click();
  await shoot(page, 'open-mic');
  for (const [name, opener] of Object.entries({
    qr: 'Show QR code',
    'walk-in': 'Walk-in',
    performer: /pm Marcus Bell/,
  })) {
    await button(page, opener).click();
    await shoot(page, `open-mic-${name}`);
    await button(page, 'Close').click();
  }
  await button(page, 'More').click();
  await button(page, /^Edit/).click();
  await shoot(page, 'open-mic-editor');
});

test('the house band and the performer', async ({ open, cast, mailTo }) => {
  const page = await open('/gigs', { as: cast.vera, in: cast.ferries });
  await button(page, /Sunday Blues Jam/).click();
  await shoot(page, 'open-mic-house-band');

  const mail = await mailTo('marcusbell@example.com');
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await shoot(page, 'open-mic-mail');
  await page.goto(mail.link);
  await shoot(page, 'open-mic-slot', { fullPage: true });
  await page.goto(mail.link.split('/signups/')[0]);
  await shoot(page, 'open-mic-form', { fullPage: true });
});

test('a night with nobody on it', async ({ open, world }) => {
  const title = 'Songs, Stories and Whatever Else You Bring '.repeat(3).slice(0, 120);
  const { host, venue, night, path } = await plannedNight(world, { title, lockAt: inHours(-1) });
  const page = await open(`/venue/open-mic/${night.id}`, { as: host, in: venue });
  await expect(text(page, 'Nobody on the list')).toBeVisible();
  await shoot(page, 'open-mic-empty');
  await page.goto(night.formUrl);
  await shoot(page, 'open-mic-closed');
  await host.delete(path);
  await page.goto('/venue?section=open-mics');
  await expect(text(page, 'Open the stage')).toBeVisible();
  await shoot(page, 'open-mics-empty');
});
