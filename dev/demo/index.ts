import type { World } from '../../apps/server/test/support/world';
import { assembleCast } from './cast';
import { seedGigs } from './gigs';
import { seedMembers } from './members';
import { seedOpenMics } from './open-mics';
import { seedRehearsals } from './rehearsals';
import { seedSets } from './sets';
import { seedSongs } from './songs';
import { seedTakes } from './takes';
import { seedTickets } from './tickets';
import { seedVenues } from './venues';

/** Fills an empty server with the demo, through its API. Each step may build on those before it. */
export async function seedDemo(world: World): Promise<void> {
  const cast = await assembleCast(world);
  const steps = [
    seedMembers,
    seedSongs,
    seedSets,
    seedRehearsals,
    seedTakes,
    seedVenues,
    seedGigs,
    seedTickets,
    seedOpenMics,
  ];
  for (const step of steps) await step(cast);
}
