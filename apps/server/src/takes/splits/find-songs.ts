import type { TimeRange } from '@roomtone/core';
import { LEVELS_PER_SEC, levelToDb, quantile, type Levels } from '../audio/levels';

const SILENT_DB = -75;
/** How far below the band's usual level a moment stops counting for a song and starts counting against one. */
const PLAYING_RANGE_DB = 10;
/** How much quieter still a song's opening or ending may be. */
const SOFT_PLAYING_DB = 5.5;
/** No one moment, a cymbal or a dead stop, counts for more than this. */
const STRONGEST_EVIDENCE_DB = 4;
/** A start or an end must be borne out by this many seconds of the strongest evidence. */
const CUT_COST_SEC = 2.5;
/** Two bars at 60 beats a minute. */
const LONGEST_STOP_SEC = 8;
const SHORTEST_SONG_SEC = 18;
const LEAD_IN_SEC = 1;
const RING_OUT_SEC = 2;

/** Loudness over a second around each moment, which bridges the gaps between beats and between syllables. */
function smoothedDb(levels: Levels): Float64Array {
  const power = Float64Array.from(levels, (level) => 10 ** (levelToDb(level) / 10));
  return power.map((_, at) => {
    const around = power.subarray(Math.max(0, at - LEVELS_PER_SEC / 2), at + LEVELS_PER_SEC / 2);
    return 10 * Math.log10(around.reduce((sum, each) => sum + each) / around.length);
  });
}

/** The level that parts playing from talk. It starts among the loudest moments and settles as more count as playing. */
function dividingLine(db: Float64Array): number {
  let line = quantile(db, 0.97) - PLAYING_RANGE_DB;
  for (let round = 0; round < 3; round++)
    line =
      quantile(
        db.filter((each) => each > line),
        0.5,
      ) - PLAYING_RANGE_DB;
  return Math.max(line, SILENT_DB);
}

/** From 1 for a moment well above the line to -1 for one well below. */
const evidenceOver = (db: Float64Array, line: number) =>
  db.map((each) => Math.max(-1, Math.min(1, (each - line) / STRONGEST_EVIDENCE_DB)));

interface Stretch {
  start: number;
  end: number;
  earlier?: Stretch;
}

/** The stretches that hold the most evidence in all, when each one has a price: Viterbi's method with two states. */
function bestStretches(evidence: Float64Array, price: number): Stretch[] {
  let resting: { score: number; last?: Stretch } = { score: 0 };
  let playing = { score: -Infinity, start: 0, earlier: resting.last };
  for (const [at, weight] of evidence.entries()) {
    if (resting.score - price > playing.score)
      playing = { score: resting.score - price, start: at, earlier: resting.last };
    playing.score += weight;
    if (playing.score > resting.score)
      resting = {
        score: playing.score,
        last: { start: playing.start, end: at + 1, earlier: playing.earlier },
      };
  }
  const stretches = [];
  for (let stretch = resting.last; stretch; stretch = stretch.earlier) stretches.push(stretch);
  return stretches.reverse();
}

/** How many of the first moments belong together: as many as make their evidence add up highest. */
function reachInto(evidence: Float64Array): number {
  let [sum, best, reach] = [0, 0, 0];
  for (const [at, weight] of evidence.entries()) {
    sum += weight;
    if (sum > best) [best, reach] = [sum, at + 1];
    if (sum < best - CUT_COST_SEC * LEVELS_PER_SEC) break;
  }
  return reach;
}

/** Where the band is playing. Between songs a room is not silent but much quieter, with talk and tuning. */
export function findSongs(levels: Levels): TimeRange[] {
  const smoothed = smoothedDb(levels);
  const line = dividingLine(smoothed);

  const played: Stretch[] = [];
  for (const { start, end } of bestStretches(
    evidenceOver(smoothed, line),
    2 * CUT_COST_SEC * LEVELS_PER_SEC,
  )) {
    const previous = played.at(-1);
    if (previous && start - previous.end <= LONGEST_STOP_SEC * LEVELS_PER_SEC) previous.end = end;
    else played.push({ start, end });
  }
  const songs = played.filter(({ start, end }) => end - start >= SHORTEST_SONG_SEC * LEVELS_PER_SEC);

  // A soft opening or ending is hardly louder than talk, but it is steady where talk keeps dropping away.
  const steady = evidenceOver(Float64Array.from(levels, levelToDb), line - SOFT_PLAYING_DB);
  return songs.map(({ start, end }, index) => {
    const [before, after] = [songs[index - 1], songs[index + 1]];
    const earliest = before ? Math.floor((before.end + start) / 2) : 0;
    const latest = after ? Math.floor((end + after.start) / 2) : levels.length;
    const opening = reachInto(steady.slice(earliest, start).reverse()) + LEAD_IN_SEC * LEVELS_PER_SEC;
    const ending = reachInto(steady.subarray(end, latest)) + RING_OUT_SEC * LEVELS_PER_SEC;
    return {
      startSec: Math.max(earliest, start - opening) / LEVELS_PER_SEC,
      endSec: Math.min(latest, end + ending) / LEVELS_PER_SEC,
    };
  });
}
