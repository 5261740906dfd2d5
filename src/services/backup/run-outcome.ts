import { isSessionError, isTransientError } from '../../api/errors';
import { AbortError } from '../../lib/abort';

/** A cause that stops a whole run and is the fault of no asset. */
export type InterruptionReason = 'server_unreachable' | 'unauthorized' | 'error';

/** `stopped` means that the caller's signal aborted, or that a condition is not met. */
export type RunOutcome = 'finished' | 'stopped' | InterruptionReason;

export class RunInterruptedError extends Error {
  override readonly name = 'RunInterruptedError';

  constructor(readonly reason: InterruptionReason) {
    super(`Backup run interrupted with reason=${reason}`);
  }
}

/** Logs an error that is not an expected state of the network or the session. */
export function classifyRunError(error: unknown): RunOutcome {
  if (error instanceof AbortError) return 'stopped';
  if (error instanceof RunInterruptedError) return error.reason;
  if (isSessionError(error)) return 'unauthorized';
  if (isTransientError(error)) return 'server_unreachable';
  console.error('Backup run failed', error);
  return 'error';
}

export function isInterruption(outcome: RunOutcome): outcome is InterruptionReason {
  return outcome !== 'finished' && outcome !== 'stopped';
}
