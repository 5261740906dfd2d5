export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('The operation was aborted');
  }
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

/**
 * Gives `operation` a controller that also aborts when one of `signals` does, or already has.
 * React Native has no `AbortSignal.any`.
 */
export async function runWithLinkedAbort<Result>(
  signals: readonly (AbortSignal | undefined)[],
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  if (signals.some((signal) => signal?.aborted)) abortOperation();
  for (const signal of signals) signal?.addEventListener('abort', abortOperation);
  try {
    return await operation(controller);
  } finally {
    for (const signal of signals) signal?.removeEventListener('abort', abortOperation);
  }
}
