import { open } from 'node:fs/promises';
import type { TimeRange } from '@roomtone/core';

export const SAMPLES_PER_FRAME = 1152;

/** A file of nothing but MP3 frames, all of one size give or take a padding byte. */
export interface Mp3Layout {
  bytes: number;
  frames: number;
  frameSec: number;
}

/** From `start` up to, not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

const PADDING_BIT = 0b10;
/** The sync word, version, layer, bitrate and sample rate in a frame's first three bytes. */
const CONSTANT_BITS = 0xfffefc;

/** Up to `count` frames from the `first` on. */
export function sliceFrames(mp3: Buffer, unpaddedSize: number, first: number, count: number) {
  const offsets = [0];
  for (let at = 0; at < mp3.length && offsets.length <= first + count; offsets.push(at)) {
    at += unpaddedSize + (mp3.readUInt8(at + 2) & PADDING_BIT ? 1 : 0);
  }
  const kept = offsets.slice(first);
  return { bytes: mp3.subarray(kept[0] ?? 0, kept.at(-1) ?? 0), frames: Math.max(0, kept.length - 1) };
}

/** Where a time range lies in the file. Whole frames are an MP3 of their own, so a take needs no file but this. */
export async function byteRangeOf(
  path: string,
  mp3: Mp3Layout,
  durationSec: number,
  range: TimeRange,
): Promise<ByteRange> {
  return {
    start: range.startSec > 0 ? await frameOffset(path, mp3, Math.floor(range.startSec / mp3.frameSec)) : 0,
    end:
      range.endSec < durationSec
        ? await frameOffset(path, mp3, Math.ceil(range.endSec / mp3.frameSec))
        : mp3.bytes,
  };
}

/** Arithmetic lands within a few padding bytes of a frame; the nearest header settles it. */
async function frameOffset(path: string, { bytes, frames }: Mp3Layout, frame: number): Promise<number> {
  if (frame >= frames) return bytes;
  const estimate = Math.round((frame * bytes) / frames);
  const reach = Math.ceil(bytes / frames);
  const from = Math.max(0, estimate - reach);
  const [header, nearby] = [Buffer.alloc(3), Buffer.alloc(2 * reach + 3)];
  const file = await open(path);
  await Promise.all([file.read(header, 0, 3, 0), file.read(nearby, 0, nearby.length, from)]).finally(() =>
    file.close(),
  );

  const startsFrame = (offset: number) =>
    offset >= from && !((nearby.readUIntBE(offset - from, 3) ^ header.readUIntBE(0, 3)) & CONSTANT_BITS);
  for (let distance = 0; distance <= reach; distance++) {
    const offset = [estimate - distance, estimate + distance].find(startsFrame);
    if (offset !== undefined) return offset;
  }
  throw new Error(`No MP3 frame starts near byte ${estimate} of ${path}`);
}
