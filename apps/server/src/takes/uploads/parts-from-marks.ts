import { SHORTEST_PART_SEC, type RecordingMark } from '@roomtone/core';

interface Part {
  startSec: number;
  /** Null for the last part. */
  endSec: number | null;
  songId: string | null;
}

/** The takes that "Next song" cut a recording into. Two taps in a row make one cut, for the later tap's song. */
export function partsFromMarks(firstSongId: string | undefined, marks: RecordingMark[]): Part[] {
  let current: Part = { startSec: 0, endSec: null, songId: firstSongId ?? null };
  const parts = [current];
  for (const { atSec, songId } of marks
    .filter((mark) => mark.kind === 'song')
    .sort((a, b) => a.atSec - b.atSec)) {
    if (atSec - current.startSec >= SHORTEST_PART_SEC) {
      current.endSec = atSec;
      current = { startSec: atSec, endSec: null, songId: null };
      parts.push(current);
    }
    current.songId = songId ?? current.songId;
  }
  return parts;
}
