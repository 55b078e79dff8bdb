import { button, expect, field, shoot, test } from '../support/shots';

test('a new account', async ({ open, world }) => {
  const page = await open('/', { as: await world.person('Kit Moreau', 'kit@example.com') });
  await expect(button(page, 'Create band')).toBeVisible();
  await shoot(page, 'workspaces-empty');
  await button(page, 'Create venue').click();
  await field(page, 'Venue name').fill('The Boathouse');
  await shoot(page, 'workspaces-new-venue');
});

test('the drawer', async ({ open, cast }) => {
  const page = await open('/', { as: cast.dani, in: cast.ferries });
  await button(page, /open menu/).click();
  await shoot(page, 'workspaces-drawer');
  await button(page, 'Bands and venues').click();
  await shoot(page, 'workspaces');
});
