import type { AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';

/**
 * What a status means. It has no field for a fault or for a pause, and `playing` is false for both, as it is
 * while iOS waits for data and while Android first loads. `moving` says that the take was heard just before.
 */
export function conditionOf({ playing, isLoaded, isBuffering }: AudioPlaylistStatus, moving: boolean) {
  if (playing) return 'playing';
  if (isLoaded) return isBuffering ? 'loading' : 'paused';
  // iOS never reports a fault: there, only a stall gives one away.
  if (Platform.OS === 'ios') return 'loading';
  if (!isBuffering) return 'failed';
  return moving ? 'paused' : 'loading';
}
