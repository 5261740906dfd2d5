import { AbortError, throwIfAborted } from './abort';

/** Rejects with `AbortError` as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    const handleAbort = () => {
      clearTimeout(timer);
      reject(new AbortError());
    };
    signal?.addEventListener('abort', handleAbort);
  });
}

/** Lets touches and rendering run between the steps of a long computation. */
export function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  return waitForDelay(0, signal);
}
