import type { Device } from '../../interfaces/device';
import type { Unsubscribe } from '../../interfaces/subscription';
import { MINUTE_MS } from '../../lib/time-units';

export const BACKGROUND_TIMEOUT_MS = 5 * MINUTE_MS;

/** Calls `onTimeout` once the app has been in the background for `BACKGROUND_TIMEOUT_MS`. */
export function watchBackgroundTimeout(device: Device, onTimeout: () => void): Unsubscribe {
  let backgroundedAt: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = device.addAppStateListener((appState) => {
    if (appState === 'background' && backgroundedAt === null) {
      backgroundedAt = Date.now();
      timer = setTimeout(onTimeout, BACKGROUND_TIMEOUT_MS);
    } else if (appState === 'active' && backgroundedAt !== null) {
      // A suspended app runs no timers. A negative duration means that the clock was set back.
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = null;
      clearTimeout(timer);
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) onTimeout();
    }
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
