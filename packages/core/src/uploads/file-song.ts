import { foldText } from '../common/text';
import { fileStem } from './audio-file';

/** "03-HarborLights_take2" gives 03, harbor, lights, take, 2. */
const wordsOf = (text: string) =>
  foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replaceAll('&', ' and ')).match(/\p{L}+|\p{N}+/gu) ??
  [];

/** A title run together: in full, then without what people leave out of a file's name. */
function spellingsOf(title: string): string[] {
  const short = title.replace(/\(.*?\)/g, '');
  return [title, short, short.replace(/^\s*(the|an?)\s/i, '')].map((text) => wordsOf(text).join(''));
}

/** Every run of neighbouring words, run together, so that spaces matter only at a title's ends. */
function runsOf(words: string[]): Set<string> {
  return new Set(
    words.flatMap((_first, from) =>
      words.slice(from).map((_last, more) => words.slice(from, from + more + 1).join('')),
    ),
  );
}

/** The song with the longest title that a file's name holds as whole words. A tie suggests none. */
export function songInFileName<Song extends { title: string }>(
  fileName: string,
  songs: Song[],
): Song | undefined {
  const runs = runsOf(wordsOf(fileStem(fileName)));
  const scoreOf = (title: string) =>
    Math.max(
      ...spellingsOf(title).map((spelling, cuts) => (runs.has(spelling) ? spelling.length - cuts / 4 : 0)),
    );
  const [best, next] = songs
    .map((song) => ({ song, score: scoreOf(song.title) }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score);
  return best?.score === next?.score ? undefined : best?.song;
}
