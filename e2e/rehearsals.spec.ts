import { formatDay } from '@roomtone/core';
import { evening, startPoll } from '../apps/server/test/rehearsals/support';
import { nextMonth, tapDays } from './support/next-month';
import { button, cutSignal, expect, field, sheet, tab, test, text } from './support/test';

const choice = (page, slot, name) => page.getByRole('radiogroup').nth(slot).getByRole('radio', { name });

async function answer(page, ...answers) {
  for (const [slot, name] of answers.entries()) await choice(page, slot, name).click();
}

test('acceptance 8: a poll with 3 slots gets two votes, an admin confirms, and all see the rehearsal', async ({
  open,
  world,
  mailTo,
}) => {
  const vera = await world.person();
  const band = await world.band(vera);
  const ben = await world.join(await world.person('Ben Okafor'), band);
  const dani = await world.join(await world.person('Dani Ruiz'), band);
  const chosenDay = formatDay(nextMonth(11));

  const admin = await open('/', { as: vera, in: band });
  await tab(admin, 'Polls').click();
  await button(admin, 'New poll').click();
  await button(admin, 'Next month').click();
  await tapDays(admin, 10);
  await button(admin, 'Send poll').click();
  await expect(text(admin, 'Pick at least 2 slots')).toBeVisible();
  await tapDays(admin, 11, 12);
  await field(admin, 'From').fill('18:30');
  await field(admin, 'Title').fill('Before the tour');
  await field(admin, 'Place').fill('The Garage');
  await button(admin, 'Send poll with 3 slots').click();
  await expect(admin.getByRole('radiogroup')).toHaveCount(3);

  const bass = await open('/', { as: ben, in: band });
  await expect(tab(bass, 'Rehearse, 1 waiting')).toBeVisible();
  await tab(bass, 'Polls').click();
  await button(bass, /^Before the tour/).click();
  await answer(bass, 'No', 'Yes', 'Yes');
  await expect(tab(bass, 'Rehearse')).toHaveAccessibleName('Rehearse');

  const drums = await open((await mailTo(dani.user.email, /^New poll/)).link, {
    as: dani,
    timezoneId: 'Asia/Tokyo',
  });
  await drums.getByRole('link', { name: 'Open Roomtone' }).click();
  await answer(drums, 'Yes', 'Yes', 'If needed');
  await expect(text(drums, 'New York time')).toBeVisible();
  await expect.poll(() => world.sql('SELECT FROM votes WHERE band_id = $1', [band.id])).toHaveLength(6);

  await admin.reload();
  await tab(admin, 'Everyone').click();
  await expect(text(admin, 'No answer from Vera Lind')).toBeVisible();
  await expect(button(admin, `${chosenDay}, 6:30 – 10 pm: 2 yes. Best`)).toBeVisible();
  await button(admin, `Confirm ${chosenDay}`).click();
  await button(admin, 'Confirm slot').click();
  await expect(button(admin, 'See the rehearsal')).toBeVisible();

  for (const page of [admin, bass, drums]) {
    await button(page, 'Back').click();
    await tab(page, 'Schedule').click();
    await expect(button(page, `Before the tour · ${chosenDay}, 6:30 – 10 pm · The Garage`)).toBeVisible();
  }
});

test('days away show while a rehearsal is added, and it can be moved and cancelled', async ({
  open,
  world,
  mailTo,
}) => {
  const vera = await world.person();
  const page = await open('/rehearse?section=schedule', { as: vera, in: await world.band(vera) });
  await button(page, /^Days away/).click();
  await button(page, 'Add a trip').click();
  await field(page, 'First day').fill(nextMonth(10));
  await field(page, 'Last day').fill(nextMonth(12));
  await button(page, 'Mark as away').click();
  await button(page, 'Next month').click();
  await tapDays(page, 10, 13);
  await expect(
    text(page, `${formatDay(nextMonth(11), 'brief')} – ${formatDay(nextMonth(13), 'brief')}`),
  ).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Add rehearsal').click();
  await field(page, 'Day').fill(nextMonth(13));
  await expect(text(page, 'Vera away')).toBeVisible();
  await field(page, 'To').fill('18:00');
  await button(page, 'Add to schedule').click();
  await expect(text(page, 'That is over 18 hours. Check the end time.')).toBeVisible();
  await field(page, 'To').fill('00:30');
  await button(page, 'Add to schedule').click();
  await button(page, `Rehearsal · ${formatDay(nextMonth(13))}, 7 pm – 12:30 am`).click();
  await expect(text(page, 'Away')).toBeVisible();

  await button(page, 'Move or edit').click();
  await field(sheet(page), 'Day').fill(nextMonth(14));
  await button(page, 'Save changes').click();
  await page.goto((await mailTo(vera.user.email, /^Rehearsal moved/)).link);
  await page.getByRole('link', { name: 'Open Roomtone' }).click();
  await expect(text(page, `${formatDay(nextMonth(14), 'long')} · 7 pm – 12:30 am`)).toBeVisible();

  await button(page, 'Cancel rehearsal').click();
  await button(sheet(page), 'Cancel rehearsal').click();
  await expect(text(page, 'Cancelled')).toBeVisible();
});

test('a member offers two times on one day at the usual place, then deletes the poll', async ({
  open,
  world,
}) => {
  const vera = await world.person();
  const band = await world.band(vera);
  await vera.post(`/bands/${band.id}/rehearsals`, { ...evening(nextMonth(1)), place: 'The Garage' });
  const page = await open('/new-poll', { as: await world.join(await world.person('Ben'), band), in: band });
  const day = formatDay(nextMonth(10));

  await expect(field(page, 'Place')).toHaveValue('The Garage');
  await button(page, 'Next month').click();
  await tapDays(page, 10);
  await button(page, `Change ${day}, 7 – 10 pm`).click();
  await field(sheet(page), 'From').fill('10:00');
  await field(sheet(page), 'To').fill('13:00');
  await button(page, 'Add as another slot').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Voting closes').fill(nextMonth(5));
  await button(page, 'Send poll with 2 slots').click();
  await expect(page.getByRole('radiogroup').first()).toHaveAccessibleName(`${day}, 10 am – 1 pm`);
  await expect(text(page, `Vote by ${formatDay(nextMonth(5))}, 6:00 pm`)).toBeVisible();

  await button(page, 'Delete poll').click();
  await button(page, 'Delete').click();
  await tab(page, 'Polls').click();
  await expect(text(page, 'Find a time that works')).toBeVisible();
});

test('a vote that cannot be sent is taken back, with the reason', async ({ open, world }) => {
  const vera = await world.person();
  const band = await world.band(vera);
  const page = await open(`/rehearse/poll/${(await startPoll(vera, band)).id}`, { as: vera, in: band });
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    answer(page, 'Yes'),
  ]);
  await cutSignal(page);
  await answer(page, 'No');
  await expect(text(page, "Can't reach server")).toBeVisible();
  await expect(choice(page, 0, 'Yes')).toBeChecked();
});
