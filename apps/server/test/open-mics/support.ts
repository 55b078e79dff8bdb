import { addSeconds, type HostedOpenMic, type OpenMicInput } from '@roomtone/core';
import type { World } from '../support/world';

export const inHours = (hours: number) => addSeconds(new Date(), hours * 3600).toISOString();

/** A venue of its own with a night in two days, whose list closes an hour before. */
export async function plannedNight(world: World, fields: Partial<OpenMicInput> = {}) {
  const host = await world.person('Sam Whitlock');
  const venue = await world.venue(host);
  const input = {
    title: 'Open Stage',
    startsAt: inHours(48),
    lockAt: inHours(47),
    slotCount: 10,
    slotMinutes: 10,
    ...fields,
  };
  const night = await host.post<HostedOpenMic>(`/venues/${venue.id}/open-mics`, input);
  const path = `/open-mics/${night.id}`;
  const names = async () =>
    (await host.get<HostedOpenMic>(path)).signups.map((signup) => signup.performerName);
  return { host, venue, input, night, path, names };
}

export const addressOf = (name: string) => `${name.toLowerCase().replace(/\W+/g, '')}@example.com`;

/** Sends the public form as a browser would, and gives the page that follows. */
export function signUp(
  world: World,
  night: { id: string },
  performerName: string,
  fields: Record<string, string | string[]> = {},
) {
  const typed = { performerName, email: addressOf(performerName), songs: 'Shenandoah', ...fields };
  const form = new URLSearchParams();
  for (const [name, values] of Object.entries(typed))
    for (const value of [values].flat()) form.append(name, value);
  return world.visitor.send<string>('POST', `/open-mic/${night.id}`, form, { accept: 'text/html' });
}
