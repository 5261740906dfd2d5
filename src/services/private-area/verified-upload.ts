import { PrivateAreaError } from './private-area-error';
import type { PrivateContext } from './private-context';
import type { FileOptions } from './transfer-run';
import { ApiError, NetworkError } from '../../api/errors';
import { ignoreServerFailure } from '../../api/ignore-server-failure';
import { AbortError } from '../../lib/abort';
import { PART_SIZE_BYTES } from '../uploads/parts';
import type { UploadOutcome } from '../uploads/upload-outcome';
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
    throw convertOutcomeToError(outcome);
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

function convertOutcomeToError(outcome: Exclude<UploadOutcome, { status: 'verified' }>): Error {
  const message = `Upload ended with reason ${outcome.reason}`;
  switch (outcome.reason) {
    case 'aborted':
      return new AbortError();
    case 'unreachable':
      return new NetworkError(message);
    case 'quota':
      return new ApiError(413, 'quota_exceeded', message);
    case 'unauthorized':
      return new ApiError(401, 'unauthorized', message);
    case 'device_storage_full':
    case 'source_unreadable':
      return new PrivateAreaError(outcome.reason, message, { cause: outcome.error });
    default:
      return outcome.error;
  }
}
