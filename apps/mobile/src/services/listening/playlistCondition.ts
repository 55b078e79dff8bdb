import type { AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';

/**
 * What a status means. It has no field for a fault or for a pause, and `playing` is false for both, as it is
 * while iOS waits for data and while Android first loads.
 */
export function conditionOf({ playing, isLoaded, isBuffering }: AudioPlaylistStatus) {
  if (playing) return 'playing';
  if (isBuffering) return 'loading';
  if (isLoaded) return 'paused';
  // iOS never reports a fault: there, only a stall gives one away.
  return Platform.OS === 'ios' ? 'loading' : 'failed';
}
