import { hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { ByteRange } from '../audio/mp3-frames';

/** An MP3 that exists only as it is sent: a tag written just now, then frames from the recording's file. */
export interface Mp3File {
  tag: Buffer;
  path: string;
  frames: ByteRange;
}

export const sizeOf = ({ tag, frames }: Mp3File) => tag.length + frames.end - frames.start;

export async function* bytesOf(
  file: Mp3File,
  { start, end }: ByteRange = { start: 0, end: sizeOf(file) },
): AsyncGenerator<Buffer> {
  const { tag, path, frames } = file;
  if (start < tag.length) yield tag.subarray(start, end);
  if (end <= tag.length) return;
  const shift = frames.start - tag.length;
  yield* createReadStream(path, {
    start: Math.max(start, tag.length) + shift,
    end: end + shift - 1,
    highWaterMark: 2 ** 19,
  });
}

/** Players hang up whenever they seek, which is no failure. */
export async function sendBody(response: Response, body: AsyncIterable<Buffer> | Readable): Promise<void> {
  await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

/** Answers with the whole file, or with the one range that was asked for. */
export async function sendMp3(response: Response, file: Mp3File): Promise<void> {
  const { req: request } = response;
  const size = sizeOf(file);
  const etag = `"${hash('sha1', JSON.stringify([file.tag.toString('hex'), file.frames]), 'base64url')}"`;
  const ranges =
    (request.get('If-Range') ?? etag) === etag ? request.range(size, { combine: true }) : undefined;
  response.set({ 'Content-Type': 'audio/mpeg', 'Accept-Ranges': 'bytes', ETag: etag });
  if (request.fresh) return void response.status(304).end();
  if (ranges === -1) return void response.status(416).set('Content-Range', `bytes */${size}`).end();

  const asked = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const range = asked ? { start: asked.start, end: asked.end + 1 } : { start: 0, end: size };
  if (asked) response.status(206).set('Content-Range', `bytes ${asked.start}-${asked.end}/${size}`);
  response.set('Content-Length', String(range.end - range.start));
  if (request.method === 'HEAD') response.end();
  else await sendBody(response, bytesOf(file, range));
}
