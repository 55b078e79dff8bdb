import { evenings, startPoll, vote } from '../../apps/server/test/rehearsals/support';
import { tapDays } from '../support/next-month';
import { button, expect, field, sheet, shoot, tab, test, text } from '../support/shots';

test('the schedule', async ({ open, cast }) => {
  const page = await open('/', { as: cast.vera, in: cast.ferries });
  await tab(page, 'Schedule').click();
  await shoot(page, 'schedule');
  await button(page, 'Add rehearsal').click();
  await shoot(page, 'schedule-add');
  await button(sheet(page), 'Close').click();
  for (const [row, name] of [
    [/^Demo session/, 'rehearsal'],
    [/^Endings/, 'rehearsal-past'],
    [/^Days away/, 'days-away'],
  ]) {
    await button(page, row).click();
    await shoot(page, name);
    await button(page, 'Back').click();
  }
});

test('polls', async ({ open, cast }) => {
  const page = await open('/', { as: cast.vera, in: cast.ferries });
  await tab(page, 'Polls').click();
  await shoot(page, 'polls');
  await button(page, /^One more/).click();
  await shoot(page, 'poll-vote');
  await tab(page, 'Everyone').click();
  await shoot(page, 'poll-grid');
  await button(page, /^Confirm/).click();
  await shoot(page, 'poll-confirm');
  await button(sheet(page), 'Close').click();
  await button(page, 'Back').click();

  await button(page, 'New poll').click();
  await button(page, 'Next month').click();
  await tapDays(page, 9, 11, 16, 18);
  await shoot(page, 'poll-new');
  await field(page, 'At').scrollIntoViewIfNeeded();
  await shoot(page, 'poll-new-details');
  await button(page, /^Change /)
    .last()
    .click();
  await field(sheet(page), 'From').fill('18:00');
  await shoot(page, 'poll-new-slot');
});

test('a new band, then its poll of 8 members and 20 slots', async ({ open, world, cast }) => {
  const names = [
    'Ada Stone',
    'Bo Chen',
    'Cal Irwin',
    'Dee Marsh',
    'Eli Novak',
    'Fay Wong',
    'Max Webb',
    'Uma Rao',
  ];
  const [admin, ...others] = await Promise.all(names.map((name) => world.person(name)));
  const band = await world.band(admin, { name: 'Harbor Brass' });
  const page = await open('/', { as: admin, in: band, timezoneId: 'Europe/Berlin' });
  await tab(page, 'Schedule').click();
  await shoot(page, 'schedule-empty');
  await tab(page, 'Polls').click();
  await shoot(page, 'polls-empty');

  for (const person of others) await world.join(person, band);
  const poll = await startPoll(admin, band, {
    title: 'All the horns all night '.repeat(5),
    slots: evenings(20),
  });
  const answers = ['yes', 'maybe', 'yes', 'no', 'yes', 'yes', 'maybe'];
  for (const [seat, person] of [admin, ...others.slice(2)].entries())
    await vote(person, poll, ...poll.slots.map((_, row) => answers[(row * (seat + 1) + seat * seat) % 7]));
  await others[0].patch(`/bands/${band.id}/availability`, { from: cast.day(4), to: cast.day(6), away: true });
  await page.goto(`/rehearse/poll/${poll.id}`);
  await tab(page, 'Your vote').click();
  await shoot(page, 'poll-long-title');
  await tab(page, 'Everyone').click();
  await expect(text(page, 'Best')).toBeVisible();
  await text(page, /^No answer from/).evaluate((notice) => notice.scrollIntoView());
  await shoot(page, 'poll-grid-large');
});

test('their e-mails', async ({ open, cast, mailTo }) => {
  const page = await open('about:blank');
  for (const [subject, name] of [
    [/^New poll/, 'poll-mail'],
    [/^Rehearsal confirmed/, 'rehearsal-mail'],
  ]) {
    await page.setContent((await mailTo(cast.vera.user.email, subject)).html);
    await shoot(page, name);
  }
});
