import { button, expect, field, sheet, shoot, test } from '../support/shots';

async function shootSheet(page, opener, name) {
  await button(page, opener).click();
  await shoot(page, name);
  await button(sheet(page), 'Close').click();
}

test('a new account', async ({ open, world }) => {
  const page = await open('/', { as: await world.person('Kit Moreau', 'kit@example.com') });
  await expect(button(page, 'Create band')).toBeVisible();
  await shoot(page, 'workspaces-empty');
  await button(page, 'Create venue').click();
  await field(page, 'Venue name').fill('The Boathouse');
  await shoot(page, 'workspaces-new-venue');
});

test('the drawer, feedback and an invite', async ({ open, cast, mailTo }) => {
  const page = await open('/', { as: cast.dani, in: cast.ferries });
  await shootSheet(page, 'Request a feature', 'feedback');
  await button(page, /open menu/).click();
  await shoot(page, 'workspaces-drawer');

  const invited = await open('/workspaces', { as: cast.ben, in: cast.ferries });
  await expect(button(invited, 'Accept')).toBeVisible();
  await shoot(invited, 'workspaces');
  await invited.goto('about:blank');
  await invited.setContent((await mailTo(cast.ben.user.email, /invited/)).html);
  await shoot(invited, 'invite-mail');
});

test('members', async ({ open, cast }) => {
  const page = await open(`/members/${cast.ferries.id}`, { as: cast.vera, in: cast.ferries });
  await expect(button(page, 'Leave band')).toBeVisible();
  await shoot(page, 'members');
  await shootSheet(page, 'Invite', 'members-invite');
  await shootSheet(page, /Ben Okafor/, 'members-role');
  await shootSheet(page, 'Delete band', 'members-delete-band');
  await button(page, 'Edit band').click();
  await shoot(page, 'members-edit-band');
  await shootSheet(page, /^Time zone/, 'members-time-zone');
});

test('a venue of one, with the longest names', async ({ open, world }) => {
  const owner = await world.person('Maximiliana Featherstonehaugh-Cholmondeley of Narragansett');
  const venue = await world.venue(owner, { name: 'The Old Harbor Ballroom '.repeat(5) });
  const page = await open(`/members/${venue.id}`, { as: owner, in: venue });
  await expect(button(page, 'Leave venue')).toBeVisible();
  await shoot(page, 'members-alone');
  await page.goto('/account');
  await shootSheet(page, 'Delete account', 'account-delete-refused');
});

test('account', async ({ open, cast }) => {
  const page = await open('/account', { as: cast.dani, in: cast.ferries });
  await expect(page.getByRole('switch')).toBeVisible();
  await shoot(page, 'account');
  await shootSheet(page, 'Delete account', 'account-delete');
  await button(page, /^Offline storage/).click();
  await shoot(page, 'account-storage');
});
