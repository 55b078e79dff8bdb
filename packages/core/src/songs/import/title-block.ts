import { foldText } from '../../common/text';
import { chordsOfLine } from './chord-lines';
import { readDetail, type SongDetails } from './details';

const isMusic = (line: string) => line.includes('[') || Boolean(chordsOfLine(line));
const isUnderline = (line: string) => /^ *[-=_*~]{3,}$/.test(line);

/** Reads a line such as "Key: G   Tempo: 112"; undefined unless all of it is details. */
function detailsOfLine(line: string): SongDetails | undefined {
  const details: SongDetails = {};
  for (const part of line.trim().split(/[,;|]? (?=(?:key|tempo|bpm) ?:)/i)) {
    const [, name = '', value = ''] = /^(\w+) ?[:=](.+)$/.exec(part) ?? [];
    const detail = readDetail(name, value.trim());
    if (!detail) return undefined;
    Object.assign(details, detail);
  }
  return details;
}

/** Takes what stands above the music, a title, an artist and lines such as "Key: G", as the song's details. */
export function readTitleBlock(
  lines: string[],
  known: SongDetails,
): { details: SongDetails; lines: string[] } {
  const musicAt = Math.max(0, lines.findIndex(isMusic));
  const details = { ...known };
  const above = lines.slice(0, musicAt).filter((line) => {
    const found = detailsOfLine(line);
    Object.assign(details, found);
    return !found && !isUnderline(line);
  });

  // More than two lines of words up there are lyrics.
  const [first, second, third] = above.filter(
    (line) => line && !/^ *(capo|tuning|time)\b.*[:\d]/i.test(line),
  );
  const isTitle = first && !third && foldText(first).includes(foldText(details.title ?? ''));
  const taken = isTitle ? [first, !details.artist && second] : [];
  if (isTitle) details.title ||= first.trim();
  if (isTitle && second) details.artist ||= second.trim().replace(/^by:? /i, '');

  return { details, lines: [...above.filter((line) => !taken.includes(line)), ...lines.slice(musicAt)] };
}
