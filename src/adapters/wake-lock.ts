import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../interfaces/wake-lock';

const WAKE_LOCK_TAG = 'wake-lock';

export function createWakeLock(): WakeLock {
  let holderCount = 0;
  return {
    async acquire() {
      holderCount += 1;
      if (holderCount === 1) await activateKeepAwakeAsync(WAKE_LOCK_TAG);
    },
    async release() {
      holderCount -= 1;
      if (holderCount === 0) await deactivateKeepAwake(WAKE_LOCK_TAG);
    },
  };
}
