import type { Transcoder } from './transcoder';

export class FfmpegTranscoder implements Transcoder {
  static find() {
    return Promise.resolve(new FfmpegTranscoder());
  }
}
