import { hasErrorCode, isSessionError, isTransientError } from '../../api/errors';
import { AbortError } from '../../lib/abort';
import { TransferError } from '../downloads/transfer-error';

/** Photo access was withdrawn after the photos were queued. */
export class PhotoAccessError extends Error {
  override readonly name = 'PhotoAccessError';
}

export function isStorageFullError(error: unknown): boolean {
  return error instanceof TransferError && error.reason === 'device_storage_full';
}

/** An `internal_error` can be particular to one file, which must not block the others. */
export function isInterruption(error: unknown): boolean {
  if (error instanceof AbortError || isSessionError(error)) return true;
  return isTransientError(error) && !hasErrorCode(error, 'internal_error');
}
