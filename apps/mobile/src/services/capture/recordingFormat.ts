import { AudioQuality, IOSOutputFormat, type RecordingOptions } from 'expo-audio';

const BITS_PER_SECOND = 128_000;

/** With each frame's header. */
export const RECORDED_BYTES_PER_SECOND = 16_300;

/** About 170 MB, safely under the size that the server takes. */
export const LONGEST_FILE_SEC = 3 * 3600;

/** Raw AAC frames, which play up to wherever a crash cut them off. An m4a plays only once it is closed. */
export const RECORDING_FORMAT: RecordingOptions = {
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 2,
  bitRate: BITS_PER_SECOND,
  isMeteringEnabled: true,
  directory: 'document',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac', audioSource: 'unprocessed' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MAX },
  web: {},
};

/** What every iPhone accepts. There the extension picks the container. */
export const M4A_FORMAT: RecordingOptions = { ...RECORDING_FORMAT, extension: '.m4a' };
