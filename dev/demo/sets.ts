import type { Page, SetInput, SetList, SetSummary, Workspace } from '@roomtone/core';
import type { Person } from '../../apps/server/test/support/client';
import type { Cast } from './cast';
import { songsOf } from './songs';

type Entry = string | [title: string, details: Partial<SetInput['items'][number]>];

async function addSet(member: Person, band: Workspace, name: string, entries: Entry[]) {
  const song = await songsOf(member, band);
  const items = entries.map((entry) => {
    const [title, details] = typeof entry === 'string' ? [entry] : entry;
    return { songId: song(title).id, ...details };
  });
  return member.post<SetList>(`/bands/${band.id}/sets`, { name, items });
}

export async function seedSets({ vera, noor, ferries, orchard }: Cast): Promise<void> {
  await addSet(noor, orchard, 'Opening set', ['Frost Warning', 'Windfall', 'Ladder to the Moon']);
  await addSet(vera, ferries, 'Short support slot', ['Paper Maps', 'Night Bus', 'Harbor Lights']);
  await addSet(vera, ferries, 'Sunday acoustic', [
    'Wayfaring Stranger',
    ['Slow Tide', { transposeSteps: -2 }],
    'Borrowed Coat',
    'The Water Is Wide',
  ]);
  const headline = await addSet(vera, ferries, 'Friday headline', [
    'Harbor Lights',
    'Paper Maps',
    'Slow Tide',
    ['The Water Is Wide', { transposeSteps: 2 }],
    ['Night Bus', { section: 'maybe' }],
  ]);
  await vera.put(`/sets/${headline.id}/share`);
}

export async function setCalled(member: Person, band: Workspace, name: string): Promise<SetList> {
  const { items } = await member.get<Page<SetSummary>>(`/bands/${band.id}/sets`);
  const set = items.find((each) => each.name === name);
  if (!set) throw new Error(`${band.name} have no set list called ${name}`);
  return member.get(`/sets/${set.id}`);
}
