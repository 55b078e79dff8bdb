import { addDays, dayIn, type Workspace } from '@roomtone/core';
import type { Person } from '../../apps/server/test/support/client';
import { HOME_ZONE, type World } from '../../apps/server/test/support/world';
import { TEST_LOGINS } from './logins';

/** The demo's people, signed in, with their bands and their venue. Whatever is missing is made. */
export async function assembleCast(world: World) {
  const signedIn = Object.entries(TEST_LOGINS).map(async ([who, { name, email }]) => [
    who,
    await world.person(name, email),
  ]);
  const people = Object.fromEntries(await Promise.all(signedIn)) as Record<keyof typeof TEST_LOGINS, Person>;

  async function workspace(kind: Workspace['kind'], name: string, founder: Person, others: Person[]) {
    const existing = (await founder.get<Workspace[]>('/workspaces')).find((each) => each.name === name);
    if (existing) return existing;
    const created = await world[kind](founder, { name });
    for (const person of others) await world.join(person, created);
    return created;
  }

  return {
    world,
    ...people,
    ferries: await workspace('band', 'The Late Ferries', people.vera, [people.ben, people.dani]),
    orchard: await workspace('band', 'Night Orchard', people.noor, [people.dani]),
    lantern: await workspace('venue', 'The Lantern Room', people.olive, [people.sam, people.dani]),
    /** The day so many days from today, where they all live. */
    day: (daysFromToday: number) => addDays(dayIn(new Date(), HOME_ZONE), daysFromToday),
  };
}

export type Cast = Awaited<ReturnType<typeof assembleCast>>;
