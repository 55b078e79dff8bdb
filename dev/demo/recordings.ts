import { convertAudio } from '../../apps/server/test/support/audio';
import { SAMPLE_RATE } from './synth';

/** Synthesized sound as a file that a phone or a recorder might have made. */
export function recordingOf(
  sounds: Float32Array[],
  name = 'take.wav',
  ffmpegOptions = '-c:a pcm_s16le',
): Promise<File> {
  const samples = Buffer.concat(sounds.map((sound) => Buffer.from(sound.buffer)));
  return convertAudio(samples, `-f f32le -ar ${SAMPLE_RATE} -ac 1`, name, ffmpegOptions);
}
