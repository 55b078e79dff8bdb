import { setAudioModeAsync } from 'expo-audio';

// The mode is set here alone. A call resets every field that it leaves out, and on iOS one without
// `allowsRecording` ends a running recording.
const PLAYING = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMixPersistent',
  allowsRecording: false,
  allowsBackgroundRecording: false,
} as const;

let recording = false;

/** Readies the phone for background playback. The recording mode allows that too, and is left as it is. */
export async function enterPlaybackMode(): Promise<void> {
  if (!recording) await setAudioModeAsync(PLAYING);
}

export function enterRecordingMode({ inBackground }: { inBackground: boolean }): Promise<void> {
  recording = true;
  return setAudioModeAsync({ ...PLAYING, allowsRecording: true, allowsBackgroundRecording: inBackground });
}

export function leaveRecordingMode(): Promise<void> {
  recording = false;
  return enterPlaybackMode();
}
