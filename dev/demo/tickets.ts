import { foldText } from '@roomtone/core';
import { publishPage, tier } from '../../apps/server/test/tickets/support';
import type { Cast } from './cast';
import { headlineGig } from './gigs';
import { buyTickets, connectPayouts } from './pretend-stripe';

/** Who bought how many, a line for each day up to today. The first two days took all the early birds. */
const DAYS: Record<string, number>[] = [
  { 'Amara Osei': 2, 'Jonas Berg': 4, 'Priya Raman': 2 },
  { 'Theo Marchetti': 6, 'Zoë Calloway': 2, 'Miles Okonkwo': 4 },
  { 'Hana Sato': 2, 'Luis Ferreira': 4 },
  { 'Greta Nyström': 3 },
  {},
  { 'Callum Reid': 2 },
  { 'Inês Tavares': 5 },
  { 'Dev Malhotra': 4, 'Ruth Abelson': 2 },
  { 'Owen Pryce': 8, 'Bea Lindqvist': 1 },
  { 'Farah Nasser': 4, 'Wes Thibodeau': 6 },
  { 'Carmen Ibarra': 6, 'Eli Brandt': 2, 'Yuki Mori': 4 },
  { 'Anton Weiss': 3, 'Nell Harrigan': 8, 'Sofia Duarte': 2 },
];

export async function seedTickets(cast: Cast): Promise<void> {
  const { id: gigId } = await headlineGig(cast);
  await connectPayouts(cast.olive, cast.lantern);
  const page = await publishPage(cast.sam, gigId, { tiers: [tier(20, 1000, 'Early bird'), tier(130, 1500)] });

  for (const [day, buyers] of DAYS.entries()) {
    const tierId = page.tiers[day < 2 ? 0 : 1]?.id;
    for (const [name, quantity] of Object.entries(buyers))
      await buyTickets(page, {
        tierId,
        name,
        quantity,
        email: `${foldText(name).replace(' ', '.')}@example.com`,
      });
    await cast.world.sql(
      `UPDATE orders SET paid_at = paid_at - make_interval(days => $1) WHERE gig_id = $2 AND buyer_name = ANY ($3)`,
      [DAYS.length - 1 - day, gigId, Object.keys(buyers)],
    );
  }
}
