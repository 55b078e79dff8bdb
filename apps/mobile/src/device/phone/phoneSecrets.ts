import * as SecureStore from 'expo-secure-store';
import type { Secrets } from '../device';

/** By default a locked iPhone refuses to read a secret, and uploads and playback go on while it is locked. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecrets: Secrets = {
  read: (name) => SecureStore.getItemAsync(name, options),
  write: (name, value) => SecureStore.setItemAsync(name, value, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
};
