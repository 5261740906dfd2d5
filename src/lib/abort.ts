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
