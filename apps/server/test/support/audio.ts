import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Take } from '@roomtone/core';
import type { Client } from './client';
import { eventually } from './eventually';

const run = async (program: string, line: string, path: string, after: string[] = []) =>
  (
    await promisify(execFile)(program, ['-v', 'error', ...line.split(' '), path, ...after], {
      encoding: 'buffer',
      maxBuffer: 2 ** 30,
    })
  ).stdout;

async function withFile<Result>(name: string, use: (path: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'roomtone-'));
  return use(join(folder, name)).finally(() => rm(folder, { recursive: true }));
}

/** An ffmpeg input: a steady tone. */
export const tone = (seconds: number, hertz = 440) => `-f lavfi -i sine=f=${hertz}:d=${seconds}`;

/** Has ffmpeg write a file, in the format that its name implies: `makeAudio('a.m4a', tone(3))`. */
export const makeAudio = (name: string, ffmpegOptions: string): Promise<File> =>
  withFile(name, async (path) => {
    await run('ffmpeg', ffmpegOptions, path);
    return new File([await readFile(path)], name);
  });

/** Has ffmpeg read some bytes with `input` options and write them under `name` with `output` options. */
export const convertAudio = (
  bytes: NodeJS.ArrayBufferView,
  input: string,
  name: string,
  output: string,
): Promise<File> =>
  withFile('input', async (path) => {
    await writeFile(path, bytes);
    await run('ffmpeg', `${input} -i`, path, [...output.split(' '), `${path}-${name}`]);
    return new File([await readFile(`${path}-${name}`)], name);
  });

/** What ffprobe makes of a download. */
export const probeAudio = (bytes: Buffer) =>
  withFile('download', async (path) => {
    await writeFile(path, bytes);
    const { format, streams } = JSON.parse(
      String(await run('ffprobe', '-show_format -show_streams -of json', path)),
    ) as {
      format: { duration: string; tags?: Record<string, string> };
      streams: [{ codec_name: string; bit_rate: string; channels: number }];
    };
    const [{ codec_name: codec, bit_rate: bitrate, channels }] = streams;
    return { codec, channels, bitrate: Number(bitrate), seconds: Number(format.duration), tags: format.tags };
  });

/** The sound itself, as one channel at 44.1 kHz. */
export async function decodeAudio(bytes: Buffer): Promise<Float32Array> {
  return new Float32Array(
    await (await convertAudio(bytes, '-nostdin', 'raw', '-f f32le -ac 1 -ar 44100')).arrayBuffer(),
  );
}

/** The body of `POST /takes`. */
export function takeForm(file: Blob, fields: Record<string, string | object | undefined>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.set('file', file);
  return form;
}

/** Waits until a take is ready or has failed. */
export const converted = (client: Client, id: string): Promise<Take> =>
  eventually(
    'a take to be converted',
    async () => {
      const take = await client.get<Take>(`/takes/${id}`);
      return take.status !== 'processing' && take;
    },
    { timeoutMs: 600_000, everyMs: 50 },
  );

/** Uploads a file and waits for its conversion. */
export async function addTake(
  client: Client,
  file: Blob,
  fields: { bandId: string } & Parameters<typeof takeForm>[1],
): Promise<Take> {
  return converted(client, (await client.post<Take>('/takes', takeForm(file, fields))).id);
}
