import {
  ApiError,
  hasErrorCode,
  isSessionError,
  isTransientError,
  NetworkError,
} from '../../api/errors';
import type { Schemas } from '../../api/types';
import { AbortError } from '../../lib/abort';

/** Nothing is wrong with the file: the same call resumes it once the cause is gone. */
export type UploadPauseReason = 'aborted' | 'unreachable' | 'quota' | 'unauthorized';

export type UploadFailureReason =
  | 'source_unreadable'
  | 'device_storage_full'
  | 'hash_mismatch'
  /** A transient error status outlasted the retries. */
  | 'server_error'
  /** The server refused the upload. The outcome's `error` is the `ApiError` that says why. */
  | 'rejected';

export type UploadOutcome =
  | { status: 'verified'; result: Schemas['UploadResultResponse'] }
  | { status: 'paused'; reason: UploadPauseReason }
  | { status: 'failed'; reason: UploadFailureReason; error: Error };

export type UnverifiedOutcome = Exclude<UploadOutcome, { status: 'verified' }>;

/** A failure that the phone detects, as opposed to one that the server reports. */
export class UploadError extends Error {
  override readonly name = 'UploadError';

  constructor(
    readonly reason: UploadFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Rethrows an error of any other type, since it is a bug and not a state of the upload. */
export function convertErrorToOutcome(error: unknown): UploadOutcome {
  if (error instanceof AbortError) return { status: 'paused', reason: 'aborted' };
  if (error instanceof NetworkError) return { status: 'paused', reason: 'unreachable' };
  if (error instanceof UploadError) return { status: 'failed', reason: error.reason, error };
  if (!(error instanceof ApiError)) throw error;

  // The server answers 408 when the request body stalls, which is a fault of the network.
  if (error.status === 408) return { status: 'paused', reason: 'unreachable' };
  // An outage of the server's database or disk would otherwise fail every queued file in turn.
  if (hasErrorCode(error, 'service_unavailable', 'server_storage_full')) {
    return { status: 'paused', reason: 'unreachable' };
  }
  if (isSessionError(error)) return { status: 'paused', reason: 'unauthorized' };
  if (isQuotaRefusal(error)) return { status: 'paused', reason: 'quota' };
  if (error.code === 'hash_mismatch') return { status: 'failed', reason: 'hash_mismatch', error };
  return { status: 'failed', reason: isTransientError(error) ? 'server_error' : 'rejected', error };
}

/** For a caller that does not resume an upload, and so treats a pause as a failure. */
export function convertOutcomeToError(outcome: UnverifiedOutcome): Error {
  if (outcome.status === 'failed') return outcome.error;
  const message = `Upload paused with reason ${outcome.reason}`;
  switch (outcome.reason) {
    case 'aborted':
      return new AbortError();
    case 'unreachable':
      return new NetworkError(message);
    case 'quota':
      return new ApiError(413, 'quota_exceeded', message);
    case 'unauthorized':
      return new ApiError(401, 'unauthorized', message);
  }
}

/** An earlier attempt stored the file, and someone has purged or locked it since. */
export function isUploadPurged(outcome: UploadOutcome): boolean {
  return outcome.status === 'failed' && hasErrorCode(outcome.error, 'upload_purged');
}

/** The server's other 413 codes name limits that no plan lifts, so those are failures. */
function isQuotaRefusal(error: ApiError): boolean {
  return error.status === 413 && hasErrorCode(error, 'quota_exceeded', 'unknown');
}
