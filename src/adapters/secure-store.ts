import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStore } from '../interfaces/key-value-store';

export function createSecureStore(): KeyValueStore {
  return {
    getItem: (key) => getItemAsync(key),
    // With the default, `WHEN_UNLOCKED`, a backup on a locked iPhone cannot read the token.
    setItem: (key, value) =>
      setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    removeItem: (key) => deleteItemAsync(key),
  };
}
