import { AbortError, throwIfAborted } from './abort';

const STALL_TIMEOUT_MS = 30_000;

export class TimeoutError extends Error {
  override readonly name = 'TimeoutError';
}

interface OperationOptions {
  signal: AbortSignal;
  onProgress: () => void;
}

/**
 * Aborts `operation` when `signal` aborts, or after `timeoutMs` with no call to `onProgress`.
 * It then rejects at once, with `AbortError` or `TimeoutError`, because a hung native call may
 * never settle.
 */
export async function runWithStallTimeout<Result>(
  operation: (options: OperationOptions) => Promise<Result>,
  { signal, timeoutMs = STALL_TIMEOUT_MS }: { signal?: AbortSignal; timeoutMs?: number },
): Promise<Result> {
  throwIfAborted(signal);
  const controller = new AbortController();

  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    function stopWatching() {
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    }

    function abortOperation(error: Error) {
      stopWatching();
      reject(error);
      controller.abort();
    }

    function handleAbort() {
      abortOperation(new AbortError());
    }

    function handleTimeout() {
      abortOperation(new TimeoutError(`No progress for ${timeoutMs} ms`));
    }

    function restartTimer() {
      clearTimeout(timer);
      if (!isSettled) timer = setTimeout(handleTimeout, timeoutMs);
    }

    signal?.addEventListener('abort', handleAbort);
    restartTimer();
    operation({ signal: controller.signal, onProgress: restartTimer })
      .finally(stopWatching)
      .then(resolve, reject);
  });
}
