import { AbortError } from '../lib/abort';

/** Settles as `promise` does, or rejects as soon as `signal` aborts. It does not stop the work. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AbortError());
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
