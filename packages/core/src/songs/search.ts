import { foldText } from '../common/text';
import { songKey, type SongSummary } from './song';

const searchTexts = new WeakMap<SongSummary, string>();

function searchTextOf(song: SongSummary): string {
  const text = searchTexts.get(song) ?? foldText(`${song.title} ${song.artist ?? ''}`);
  searchTexts.set(song, text);
  return text;
}

/** The songs whose title or artist holds every word of a search, in one key if given. */
export function searchSongs(songs: readonly SongSummary[], search: string, key?: string): SongSummary[] {
  const words = foldText(search).split(' ').filter(Boolean);
  return songs.filter(
    (song) => (!key || songKey(song) === key) && words.every((word) => searchTextOf(song).includes(word)),
  );
}
