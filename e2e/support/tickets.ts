import type { Page } from '@playwright/test';
import { advancedGig } from '../../apps/server/test/gigs/support';
import { publishPage } from '../../apps/server/test/tickets/support';
import { connectPayouts } from '../../dev/demo/pretend-stripe';
import { button, field } from './test';

/** A new venue's show with $10 tickets on sale, and one guest on the band's list. */
export async function showOnSale(world, draft = {}) {
  const show = await advancedGig(world, {
    bio: 'Harbor-town folk rock.',
    guests: [{ name: 'Märta Lind', plusOnes: 1 }],
  });
  await connectPayouts(show.owner, show.venue);
  return {
    ...show,
    tickets: await publishPage(show.owner, show.gig.id, draft),
    asOwner: { as: show.owner, in: show.venue },
  };
}

export async function orderTickets(page: Page, quantity: number, email: string) {
  await page.getByLabel('How many').selectOption(String(quantity));
  await field(page, 'Name for the door list').fill('Ada Quill');
  await field(page, 'E-mail for your tickets').fill(email);
  await button(page, 'Continue to payment').click();
}
