import type { Levels } from './levels';
import type { Mp3Layout } from './mp3-frames';

/** The audio in an uploaded file, by its content. */
export interface AudioSource {
  mime: string;
  codec: string;
  channels: number;
  sampleRate: number;
}

export interface Converted {
  durationSec: number;
  levels: Levels;
  mp3: Mp3Layout;
}

/** The file itself is at fault, so trying again will not help. The message is fit to show. */
export class UnusableAudio extends Error {}

export abstract class Transcoder {
  /** Undefined for anything but audio of an accepted kind. */
  abstract inspect(path: string): Promise<AudioSource | undefined>;

  /** Writes the audio as bare constant-bitrate MP3 frames. It may use other files beside `mp3Path` meanwhile. */
  abstract convert(path: string, source: AudioSource, mp3Path: string): Promise<Converted>;
}
