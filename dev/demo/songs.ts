import type { Page, SongSummary, Workspace } from '@roomtone/core';
import type { Person } from '../../apps/server/test/support/client';
import type { Cast } from './cast';
import { FERRIES_SONGS, ORCHARD_SONGS } from './charts';

export async function seedSongs({ vera, noor, ferries, orchard }: Cast): Promise<void> {
  await Promise.all([
    ...FERRIES_SONGS.map((song) => vera.post(`/bands/${ferries.id}/songs`, song)),
    ...ORCHARD_SONGS.map((song) => noor.post(`/bands/${orchard.id}/songs`, song)),
  ]);
}

/** Looks up a band's songs by title. */
export async function songsOf(member: Person, band: Workspace): Promise<(title: string) => SongSummary> {
  const { items } = await member.get<Page<SongSummary>>(`/bands/${band.id}/songs`);
  return (title) => {
    const song = items.find((each) => each.title === title);
    if (!song) throw new Error(`${band.name} have no song called ${title}`);
    return song;
  };
}
