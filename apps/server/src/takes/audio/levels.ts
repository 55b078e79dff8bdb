import type { TimeRange } from '@roomtone/core';

/** How loud a recording is, ten times a second: a byte each, from -100 dB (0) to full scale (250). */
export type Levels = Uint8Array;

export const LEVELS_PER_SEC = 10;

export const levelToDb = (level: number) => level / 2.5 - 100;
export const dbToLevel = (db: number) => Math.max(0, Math.round((db + 100) * 2.5));

export interface PcmFormat {
  sampleRate: number;
  channels: number;
}

const FULL_SCALE = 2 ** 15;

function scan(values: Int16Array) {
  let energy = 0;
  let highest = 0;
  for (let index = 0; index < values.length; index++) {
    const square = (values[index] ?? 0) * (values[index] ?? 0);
    energy += square;
    if (square > highest) highest = square;
  }
  return { energy, peak: Math.sqrt(highest) / FULL_SCALE };
}

/** Reads 16-bit audio once for its length, its levels and its highest sample (from 0 to 1). */
export async function measure(pcm: AsyncIterable<Buffer>, { sampleRate, channels }: PcmFormat) {
  const perLevel = (sampleRate / LEVELS_PER_SEC) * channels;
  const energies: number[] = [];
  let [read, peak] = [0, 0];
  for await (const chunk of pcm) {
    let values = new Int16Array(chunk.buffer, chunk.byteOffset, chunk.length >> 1);
    while (values.length) {
      const level = Math.floor(read / perLevel);
      const part = values.subarray(0, (level + 1) * perLevel - read);
      const scanned = scan(part);
      energies[level] = (energies[level] ?? 0) + scanned.energy;
      peak = Math.max(peak, scanned.peak);
      read += part.length;
      values = values.subarray(part.length);
    }
  }
  const levels: Levels = Uint8Array.from(energies, (energy) =>
    dbToLevel(10 * Math.log10(energy / perLevel / FULL_SCALE ** 2)),
  );
  return { samples: read / channels, levels, peak };
}

/** The value that this share of the others lie below. */
export const quantile = (values: Levels | Float64Array, share: number) =>
  values.toSorted()[Math.floor(share * (values.length - 1))] ?? 0;

const LOUD_ENOUGH_DB = -16;
const HIGHEST_PEAK_DB = -1;
const GAIN_DB = { least: 2, most: 30 };

/** One fixed gain that brings a quiet recording's playing up, as far as its highest peak allows. Never a cut. */
export function gainFor(levels: Levels, peak: number): number {
  const wanted = LOUD_ENOUGH_DB - levelToDb(quantile(levels, 0.95));
  const gain = Math.floor(Math.min(wanted, HIGHEST_PEAK_DB - 20 * Math.log10(peak), GAIN_DB.most));
  return gain < GAIN_DB.least ? 0 : gain;
}

export const levelsWithin = (levels: Levels, { startSec, endSec }: TimeRange): Levels =>
  levels.subarray(Math.floor(startSec * LEVELS_PER_SEC), Math.ceil(endSec * LEVELS_PER_SEC));

/** Bar heights from 0 to 100, the loudest bar at 100. */
export function waveformOf(levels: Levels, bars: number): number[] {
  const heights = Array.from({ length: bars }, (_, bar) => {
    const covered = levels.subarray(
      Math.floor((bar * levels.length) / bars),
      Math.ceil(((bar + 1) * levels.length) / bars),
    );
    return (
      covered.reduce((sum, level) => sum + (level && 10 ** (levelToDb(level) / 20)), 0) /
      (covered.length || 1)
    );
  });
  const tallest = Math.max(...heights) || 1;
  return heights.map((height) => Math.round((100 * height) / tallest));
}
