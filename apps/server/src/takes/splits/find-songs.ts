import type { TimeRange } from '@roomtone/core';
import { LEVELS_PER_SEC, levelToDb, quantile, type Levels } from '../audio/levels';

const SILENT_DB = -75;
/** How far below the band's usual level a moment stops counting for a song and starts counting against one. */
const PLAYING_RANGE_DB = 11;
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

/** Where the band is playing. Between songs a room is not silent but much quieter, with talk and tuning. */
export function findSongs(levels: Levels): TimeRange[] {
  const db = smoothedDb(levels);
  const line = dividingLine(db);
  const evidence = db.map((each) => Math.max(-1, Math.min(1, (each - line) / STRONGEST_EVIDENCE_DB)));

  const songs: TimeRange[] = [];
  for (const { start, end } of bestStretches(evidence, 2 * CUT_COST_SEC * LEVELS_PER_SEC)) {
    const [startSec, endSec, previous] = [start / LEVELS_PER_SEC, end / LEVELS_PER_SEC, songs.at(-1)];
    if (previous && startSec - previous.endSec <= LONGEST_STOP_SEC) previous.endSec = endSec;
    else songs.push({ startSec, endSec });
  }
  return songs
    .filter(({ startSec, endSec }) => endSec - startSec >= SHORTEST_SONG_SEC)
    .map(({ startSec, endSec }) => ({
      startSec: Math.max(0, startSec - LEAD_IN_SEC),
      endSec: Math.min(levels.length / LEVELS_PER_SEC, endSec + RING_OUT_SEC),
    }));
}
