import { execFile, type ExecFileException } from 'node:child_process';
import { availableParallelism, constants, getPriority, setPriority } from 'node:os';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { UnusableAudio } from './transcoder';

/** The containers that uploads may be in, by ffmpeg's names for them. */
export const MIME_BY_FORMAT: Record<string, string> = {
  mov: 'audio/mp4',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
  aac: 'audio/aac',
  matroska: 'audio/webm',
};

/** Opens an upload. Without the lists, a playlist named as audio would make ffmpeg open other files. */
export const upload = (path: string) => [
  '-protocol_whitelist',
  'file',
  '-format_whitelist',
  Object.keys(MIME_BY_FORMAT).join(),
  '-i',
  path,
];

/** Options that hold no path or user's text, written as on a command line. */
export const options = (line: string) => line.split(' ');

const DISK_TROUBLE =
  /No space left|No such file|Not a directory|Permission denied|Read-only file|quota exceeded/;

async function run(program: string, args: string[], priority = getPriority()): Promise<Buffer> {
  const running = promisify(execFile)(program, ['-v', 'error', ...args], {
    encoding: 'buffer',
    maxBuffer: 2 ** 26,
    timeout: 20 * 60_000,
  });
  if (running.child.pid && priority > getPriority()) setPriority(running.child.pid, priority);
  try {
    return (await running).stdout;
  } catch (cause) {
    const { code, message } = cause as ExecFileException;
    // ffmpeg exits with 255 when it is told to stop.
    const refusedFile = typeof code === 'number' && code !== 255 && !DISK_TROUBLE.test(message);
    throw refusedFile
      ? new UnusableAudio('The file is damaged, so its sound could not be read.', { cause })
      : cause;
  }
}

const onFreeCore = pLimit(availableParallelism());

/** One process a core, each giving way to the API. */
export const ffmpeg = (...args: (string | string[])[]) =>
  onFreeCore(() => run('ffmpeg', ['-nostdin', ...args.flat()], constants.priority.PRIORITY_BELOW_NORMAL));

export const ffprobe = async (...args: (string | string[])[]) =>
  (await run('ffprobe', args.flat())).toString();
