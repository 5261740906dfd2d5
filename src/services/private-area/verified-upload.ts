import { PrivateAreaError } from './private-area-error';
import type { PrivateContext } from './private-context';
import type { FileOptions } from './transfer-run';
import { ignoreServerFailure } from '../../api/ignore-server-failure';
import { PART_SIZE_BYTES } from '../uploads/parts';
import { convertOutcomeToError, type UnverifiedOutcome } from '../uploads/upload-outcome';
import type { UploadMetadata } from '../uploads/upload-request';
import { createFileSource } from '../uploads/upload-source';

/** One id is enough, because `runTransfers` sends multipart uploads one at a time. */
const OPEN_UPLOAD_KEY = 'private-area.open-upload-id';

/** Resolves only once the server's hash of the stored bytes equals `metadata.sha256`. */
export async function uploadVerifiedFile(
  context: PrivateContext,
  fileUri: string,
  metadata: UploadMetadata,
  { signal, onProgress }: FileOptions,
): Promise<void> {
  const { adapters, storage, uploader } = context;
  const isMultipart = metadata.sizeBytes > PART_SIZE_BYTES;
  if (isMultipart) {
    await cancelOpenUpload(context);
    await storage.setItem(OPEN_UPLOAD_KEY, metadata.id);
  }
  const outcome = await uploader.uploadFile({
    metadata,
    source: createFileSource(adapters.fileSystem, fileUri),
    signal,
    onProgress: (sentBytes) => onProgress(sentBytes / Math.max(metadata.sizeBytes, 1)),
  });
  if (outcome.status !== 'verified') {
    if (isMultipart) await ignoreServerFailure(() => cancelOpenUpload(context));
    throw createUploadError(outcome);
  }
  if (isMultipart) await storage.removeItem(OPEN_UPLOAD_KEY);
}

/** An interrupted upload reserves quota, and cannot resume because its source file is deleted. */
async function cancelOpenUpload({ storage, uploader }: PrivateContext): Promise<void> {
  const uploadId = await storage.getItem(OPEN_UPLOAD_KEY);
  if (!uploadId) return;
  await uploader.cancelUpload(uploadId);
  await storage.removeItem(OPEN_UPLOAD_KEY);
}

/** A `PrivateAreaError` skips one file, and other errors end the run. */
function createUploadError(outcome: UnverifiedOutcome): Error {
  const { reason } = outcome;
  const cause = convertOutcomeToError(outcome);
  if (reason !== 'device_storage_full' && reason !== 'source_unreadable') return cause;
  return new PrivateAreaError(reason, `Upload failed with reason ${reason}`, { cause });
}
