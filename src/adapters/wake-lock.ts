import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../interfaces/wake-lock';

const WAKE_LOCK_TAG = 'backup';

export function createWakeLock(): WakeLock {
  return {
    acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
    release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
  };
}
