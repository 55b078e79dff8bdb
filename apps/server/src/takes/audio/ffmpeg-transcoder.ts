import { createReadStream, createWriteStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_AUDIO_HOURS } from '@roomtone/core';
import { SetupError } from '../../settings';
import { ffmpeg, ffprobe, MIME_BY_FORMAT, options, upload } from './ffmpeg';
import { gainFor, measure, type PcmFormat } from './levels';
import { SAMPLES_PER_FRAME, sliceFrames, type Mp3Layout } from './mp3-frames';
import { UnusableAudio, type AudioSource, type Converted, type Transcoder } from './transcoder';

const BITRATE = 192_000;
const BARE_FRAMES = options('-map_metadata -1 -write_xing 0 -id3v2_version 0 -f mp3');

/** A piece is long enough to be worth starting a process for, and short enough to hold in memory. */
const PIECE_FRAMES = { fewest: 600, most: 6000 };
/** Encoded on both sides of a piece and thrown away, so that the encoder is in its stride at each join. */
const OVERLAP_FRAMES = 8;

interface Probe {
  format: { format_name: string };
  streams: {
    codec_type: string;
    codec_name?: string;
    channels?: number;
    sample_rate?: string;
    disposition: { attached_pic: number };
  }[];
}

export class FfmpegTranscoder implements Transcoder {
  static async find(): Promise<FfmpegTranscoder> {
    await Promise.all([ffmpeg('-version'), ffprobe('-version')]).catch(() => {
      throw new SetupError('ffmpeg is needed on PATH, with its ffprobe');
    });
    return new FfmpegTranscoder();
  }

  async inspect(path: string): Promise<AudioSource | undefined> {
    const report = await ffprobe(
      upload(path),
      options('-show_streams -show_entries format=format_name -of json'),
    ).catch((error: unknown) => {
      if (!(error instanceof UnusableAudio)) throw error;
    });
    if (!report) return undefined;
    const { format, streams } = JSON.parse(report) as Probe;
    const mime = MIME_BY_FORMAT[format.format_name.replace(/,.*/, '')];
    const {
      codec_name: codec,
      channels,
      sample_rate,
    } = streams.find((stream) => stream.codec_type === 'audio') ?? {};
    const isFilm = streams.some(
      (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
    );
    const sampleRate = Number(sample_rate);
    return mime && codec && channels && sampleRate && !isFilm
      ? { mime, codec, channels, sampleRate }
      : undefined;
  }

  async convert(path: string, source: AudioSource, mp3Path: string): Promise<Converted> {
    const pcmPath = `${mp3Path}.pcm`;
    const pcm = {
      channels: Math.min(source.channels, 2),
      sampleRate: source.sampleRate % 48_000 ? 44_100 : 48_000,
    };
    try {
      await decode(path, source, pcm, pcmPath);
      const { samples, levels, peak } = await measure(
        createReadStream(pcmPath, { highWaterMark: 2 ** 20 }),
        pcm,
      );
      // Headers lie about length, so it is taken from what was decoded.
      const durationSec = Math.round((samples / pcm.sampleRate) * 1000) / 1000;
      if (!durationSec) throw new UnusableAudio('The file holds no sound.');
      if (durationSec > MAX_AUDIO_HOURS * 3600)
        throw new UnusableAudio(
          `The recording is over ${MAX_AUDIO_HOURS} hours long. Upload it in shorter parts.`,
        );

      const framing =
        (await copyIfConstant(path, source, mp3Path)) ??
        (await encode(pcmPath, pcm, samples, gainFor(levels, peak), mp3Path));
      return { durationSec, levels, mp3: { ...framing, bytes: (await stat(mp3Path)).size } };
    } finally {
      await rm(pcmPath, { force: true });
    }
  }
}

type Framing = Omit<Mp3Layout, 'bytes'>;

const rawPcm = ({ sampleRate, channels }: PcmFormat) => options(`-f s16le -ar ${sampleRate} -ac ${channels}`);

function decode(path: string, { channels }: AudioSource, pcm: PcmFormat, pcmPath: string) {
  // ffmpeg's own downmix drops channels or fails when it does not know their layout. Ours centres all but the first two.
  const others = Array.from({ length: channels - 2 }, (_, index) => `+c${index + 2}`).join('');
  const downmix = others ? ['-af', `pan=stereo|c0<c0${others}|c1<c1${others}`] : [];
  return ffmpeg(
    upload(path),
    downmix,
    options(`-map 0:a:0 -t ${MAX_AUDIO_HOURS * 3600 + 1}`),
    rawPcm(pcm),
    pcmPath,
  );
}

/** A constant-bitrate MP3 already seeks exactly, so its frames are kept as they are. */
async function copyIfConstant(
  path: string,
  source: AudioSource,
  mp3Path: string,
): Promise<Framing | undefined> {
  if (source.codec !== 'mp3') return undefined;
  const report = await ffprobe(
    upload(path),
    options('-select_streams a:0 -show_entries packet=size -of default=nk=1:nw=1'),
  );
  const sizes = report.trim().split(/\s+/).map(Number);
  // Frames differ by a padding byte, and the last may be torn.
  if (sizes.slice(0, -1).some((size) => Math.abs(size - (sizes[0] ?? 0)) > 1)) return undefined;
  await ffmpeg(upload(path), options('-map 0:a:0 -c copy'), BARE_FRAMES, mp3Path);
  const samplesPerFrame = source.sampleRate < 32_000 ? SAMPLES_PER_FRAME / 2 : SAMPLES_PER_FRAME;
  return { frames: sizes.length, frameSec: samplesPerFrame / source.sampleRate };
}

/**
 * Encodes pieces side by side and joins them. Every piece starts on the same grid of frames, and with the
 * bit reservoir off no frame borrows bytes from the one before, so the joins are seamless.
 */
async function encode(
  pcmPath: string,
  pcm: PcmFormat,
  samples: number,
  gainDb: number,
  mp3Path: string,
): Promise<Framing> {
  const cores = availableParallelism();
  // The encoder's delay pushes the end of the sound one frame on.
  const wanted = Math.ceil(samples / SAMPLES_PER_FRAME) + 1;
  const count = Math.min(
    Math.ceil(wanted / PIECE_FRAMES.fewest),
    cores * Math.ceil(wanted / PIECE_FRAMES.most / cores),
  );
  const each = Math.ceil(wanted / count);
  const frameSec = SAMPLES_PER_FRAME / pcm.sampleRate;
  let frames = 0;

  async function encodePiece(firstFrame: number): Promise<Buffer> {
    const lead = Math.min(firstFrame, OVERLAP_FRAMES);
    const skippedBytes = (firstFrame - lead) * SAMPLES_PER_FRAME * pcm.channels * 2;
    const encoded = await ffmpeg(
      rawPcm(pcm),
      options(
        `-skip_initial_bytes ${skippedBytes} -t ${((lead + each + OVERLAP_FRAMES) * frameSec).toFixed(3)}`,
      ),
      ['-i', pcmPath],
      options(
        `-af volume=${gainDb}dB -c:a libmp3lame -b:a ${BITRATE} -compression_level 7 -reservoir 0 -flush_packets 0`,
      ),
      BARE_FRAMES,
      'pipe:1',
    );
    const piece = sliceFrames(
      encoded,
      Math.floor(((BITRATE / 8) * SAMPLES_PER_FRAME) / pcm.sampleRate),
      lead,
      each,
    );
    frames += piece.frames;
    return piece.bytes;
  }

  const starts = Array.from({ length: count }, (_, index) => index * each);
  await pipeline(Readable.from(starts).map(encodePiece, { concurrency: cores }), createWriteStream(mp3Path));
  return { frames, frameSec };
}
