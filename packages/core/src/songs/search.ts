import { foldText } from '../common/text';
import { songKey, type SongSummary } from './song';

const searchTexts = new WeakMap<SongSummary, string>();

function searchTextOf(song: SongSummary): string {
  const text = searchTexts.get(song) ?? foldText(`${song.title} ${song.artist ?? ''}`);
  searchTexts.set(song, text);
  return text;
}

/** A list sorted by title, with newer versions of some songs each put in its place. */
export function withSongs(sorted: SongSummary[], newer: SongSummary[]): SongSummary[] {
  if (!newer.length) return sorted;
  const byId = new Map([...sorted, ...newer].map((song) => [song.id, { song, title: foldText(song.title) }]));
  return [...byId.values()]
    .sort((a, b) => Number(a.title > b.title) - Number(a.title < b.title))
    .map(({ song }) => song);
}

/** The keys that some songs are in, from A to G. */
export const keysOfSongs = (songs: readonly SongSummary[]) =>
  [...new Set(songs.flatMap((song) => songKey(song) ?? []))].sort();

/** The songs whose title or artist holds every word of a search, in one key if given. */
export function searchSongs(songs: readonly SongSummary[], search: string, key?: string): SongSummary[] {
  const words = foldText(search).split(' ').filter(Boolean);
  return songs.filter(
    (song) => (!key || songKey(song) === key) && words.every((word) => searchTextOf(song).includes(word)),
  );
}
