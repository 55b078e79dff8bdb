import type { SetList, Song } from '@roomtone/core';
import type { World } from '../support/world';

const SONGS = [
  { title: 'Harbor Lights', durationSec: 248, bpm: 112, body: '[G]Leave the [C]lamp on [D/F#]for [G]me' },
  { title: 'Paper Maps', durationSec: 216, body: '[D]Folded at the [G]coast[A]line [D]' },
  { title: 'Slow Tide', durationSec: 321, body: '[Em]Nothing [Am]here is [B7]hurry[Em]ing' },
];

/** Vera and Ben's band, with three songs and "Friday headline", which holds them all. */
export async function bandWithSet(world: World) {
  const vera = await world.person();
  const band = await world.band(vera);
  const ben = await world.join(await world.person('Ben Okafor'), band);
  const songs = await Promise.all(SONGS.map((song) => vera.post<Song>(`/bands/${band.id}/songs`, song)));
  const items = songs.map((song) => ({ songId: song.id }));
  const set = await vera.post<SetList>(`/bands/${band.id}/sets`, { name: 'Friday headline', items });
  return { vera, ben, band, songs, set };
}

/** A set's order at a glance: ["Harbor Lights", "Slow Tide?"], where "?" marks Maybe. */
export const orderOf = (set: SetList) =>
  set.items.map((item) => (item.section === 'main' ? item.title : `${item.title}?`));
