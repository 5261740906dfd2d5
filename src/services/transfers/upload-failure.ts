import { hasErrorCode } from '../../api/errors';
import { MAX_FILE_BYTES, MAX_FOLDER_DEPTH } from '../../api/limits';
import type { UploadFailure } from '../../database/queries/queued-uploads';
import type { UploadFailureReason } from '../uploads/upload-outcome';

const EXPLAINED_CODES = ['not_found', 'forbidden', 'file_too_large', 'nesting_too_deep'] as const;

export function classifyFailure(reason: UploadFailureReason, error: Error): UploadFailure {
  if (reason !== 'rejected') return reason;
  return EXPLAINED_CODES.find((code) => hasErrorCode(error, code)) ?? 'server_error';
}

/** Applies the server's limits before any time is spent on copying and hashing. */
export function findExceededLimit(sizeBytes: number, folderDepth: number): UploadFailure | null {
  if (sizeBytes > MAX_FILE_BYTES) return 'file_too_large';
  return folderDepth > MAX_FOLDER_DEPTH ? 'nesting_too_deep' : null;
}
