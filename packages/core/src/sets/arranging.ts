import { transposeKey } from '../songs/keys';
import { songKey, type SongSummary } from '../songs/song';
import type { SetItem, SetSection } from './set-list';
import { inSection } from './totals';

const mainFirst = (items: SetItem[]) => [...inSection(items, 'main'), ...inSection(items, 'maybe')];

/** What a set shows of a song. */
export const setDetailsOf = (song: SongSummary) => ({
  songId: song.id,
  title: song.title,
  songKey: songKey(song),
  bpm: song.bpm,
  durationSec: song.durationSec,
});

/** Adds songs to the end of Main. One that is in the set already stays where it is. */
export function addToSet(items: SetItem[], songs: SongSummary[]): SetItem[] {
  const bySong = new Map(items.map((item) => [item.songId, item]));
  for (const song of songs)
    if (!bySong.has(song.id))
      bySong.set(song.id, { ...setDetailsOf(song), section: 'main', transposeSteps: 0 });
  return mainFirst([...bySong.values()]);
}

export const removeFromSet = (items: SetItem[], songId: string) =>
  items.filter((item) => item.songId !== songId);

/** Puts an item at an index, or as near to it as its section allows. */
export function placeInSet(items: SetItem[], item: SetItem, index: number): SetItem[] {
  const others = removeFromSet(items, item.songId);
  return mainFirst([...others.slice(0, index), item, ...others.slice(index)]);
}

/** Stands between Main and Maybe when a set is laid out as one list. */
export const MAYBE_LINE = 'maybe-line';
export type SetRow = SetItem | typeof MAYBE_LINE;

export const rowsOfSet = (items: SetItem[]): SetRow[] => [
  ...inSection(items, 'main'),
  MAYBE_LINE,
  ...inSection(items, 'maybe'),
];

/** The items of rearranged rows, each in the section where it now stands. */
export function itemsOfSetRows(rows: SetRow[]): SetItem[] {
  const line = rows.indexOf(MAYBE_LINE);
  const sectionAt = (index: number): SetSection => (index < line ? 'main' : 'maybe');
  return rows.flatMap((row, index) => (row === MAYBE_LINE ? [] : { ...row, section: sectionAt(index) }));
}

/** The key that a song is played in, in this set. */
export const keyInSet = (item: Pick<SetItem, 'songKey' | 'transposeSteps'>) =>
  item.songKey && transposeKey(item.songKey, item.transposeSteps);

/** "G", or "A (+2)" where the set moves the song. */
export function formatKeyInSet(item: Pick<SetItem, 'songKey' | 'transposeSteps'>): string | null {
  const key = keyInSet(item);
  const steps = item.transposeSteps;
  return key && steps ? `${key} (${steps > 0 ? '+' : '−'}${Math.abs(steps)})` : key;
}
