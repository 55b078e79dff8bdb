import { AUDIO_NOT_SUPPORTED, AUDIO_TOO_LARGE, MAX_AUDIO_BYTES } from '../takes/upload';

export const AUDIO_HEAD_BYTES = 64;

export const AUDIO_MIME_TYPES = {
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
  aac: 'audio/aac',
  webm: 'audio/webm',
};
export type AudioExtension = keyof typeof AUDIO_MIME_TYPES;

const SIGNATURES: [RegExp, AudioExtension][] = [
  [/^[^]{4}ftyp/, 'm4a'],
  [/^(RIFF|RF64|BW64)[^]{4}WAVE/, 'wav'],
  [/^\xFF[\xF0\xF1\xF8\xF9]/, 'aac'],
  [/^\xFF[\xE2\xE3\xF2\xF3\xFA\xFB]/, 'mp3'],
  [/^[^]E\xDF\xA3/, 'webm'],
];
const OTHER_AUDIO = /^(fLaC|OggS|FORM|caff|#!AMR)/;
const PLAIN_TEXT = /^(\xEF\xBB\xBF)?[\t\r\n -~]+$/;

export const fileStem = (fileName: string) => fileName.replace(/\.[a-z]\w{1,3}$/i, '');

export function audioExtensionOf(fileName: string): AudioExtension | undefined {
  const extensions = Object.keys(AUDIO_MIME_TYPES) as AudioExtension[];
  return extensions.find((extension) => fileName.trim().toLowerCase().endsWith(`.${extension}`));
}

function kindOf(name: string, head: string): AudioExtension | undefined {
  const signed = SIGNATURES.find(([signature]) => signature.test(head));
  if (signed) return signed[1];
  if (OTHER_AUDIO.test(head) || PLAIN_TEXT.test(head)) return undefined;
  if (head.startsWith('ID3')) return audioExtensionOf(name) === 'aac' ? 'aac' : 'mp3';
  // An MP3 may open with padding or half a frame. The server, which decodes it, has the last word.
  return audioExtensionOf(name);
}

/** What a picked file is, by its first bytes and else by its name, or why the server would refuse it. */
export function judgeAudioFile(file: {
  name: string;
  size?: number;
  head: Uint8Array;
}): { extension: AudioExtension } | { problem: string } {
  if (file.size === 0) return { problem: 'That file is empty.' };
  const extension = kindOf(file.name, String.fromCharCode(...file.head));
  if (!extension) return { problem: AUDIO_NOT_SUPPORTED };
  return (file.size ?? 0) > MAX_AUDIO_BYTES ? { problem: AUDIO_TOO_LARGE } : { extension };
}
