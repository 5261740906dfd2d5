import { PartProgress } from './part-progress';
import { type Part, splitIntoParts, sumPartBytes } from './parts';
import { CONCURRENT_BATCH_COUNT, type StagingArea } from './staging-area';
import { MAX_CONCURRENT_TRANSFERS, type UploadApi } from './upload-api';
import type { UploadMetadata, UploadRequest } from './upload-request';
import { hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { splitIntoBatches } from '../../lib/batches';
import { forEachConcurrently } from '../../lib/concurrency';

interface Dependencies {
  uploadApi: UploadApi;
  stagingArea: StagingArea;
}

/** Sends the parts that the server lacks. If the server discards the upload, restarts it once. */
export async function uploadInParts(
  dependencies: Dependencies,
  request: UploadRequest,
): Promise<Schemas['UploadResultResponse']> {
  try {
    return await resumeUpload(dependencies, request);
  } catch (error) {
    if (!hasErrorCode(error, 'upload_expired', 'upload_incomplete')) throw error;
    return resumeUpload(dependencies, request);
  }
}

/** Creates the upload unless it exists, and finds the parts that the server lacks. */
export async function openUpload(
  uploadApi: UploadApi,
  metadata: UploadMetadata,
  signal: AbortSignal,
): Promise<Schemas['CreateUploadResponse'] & { missingParts: Part[] }> {
  const upload = await uploadApi.createUpload(metadata, signal);
  const receivedPartNumbers = await uploadApi.getReceivedPartNumbers(upload.uploadId, signal);
  const missingParts = splitIntoParts(metadata.sizeBytes, upload.partSizeBytes).filter(
    (part) => !receivedPartNumbers.has(part.partNumber),
  );
  return { ...upload, missingParts };
}

async function resumeUpload(
  { uploadApi, stagingArea }: Dependencies,
  { metadata, source, priority, signal, onProgress, onPartUploaded }: UploadRequest,
): Promise<Schemas['UploadResultResponse']> {
  const { uploadId, partSizeBytes, missingParts } = await openUpload(uploadApi, metadata, signal);
  const progress = new PartProgress(metadata.sizeBytes - sumPartBytes(missingParts), onProgress);

  async function sendPart(part: Part, fileUri: string, partSignal: AbortSignal) {
    await uploadApi.sendPart(uploadId, part.partNumber, {
      fileUri,
      priority,
      signal: partSignal,
      onProgress: (sentBytes) => progress.setSentBytes(part, sentBytes),
    });
    progress.acknowledgePart(part);
    await onPartUploaded?.(progress.acknowledgedBytes);
  }

  function sendBatch(parts: Part[], batchSignal: AbortSignal) {
    const options = { concurrency: MAX_CONCURRENT_TRANSFERS, signal: batchSignal };
    return stagingArea.stageParts({ source, parts, priority, signal: batchSignal }, (getPartUri) =>
      forEachConcurrently(parts, options, (part, partSignal) =>
        sendPart(part, getPartUri(part), partSignal),
      ),
    );
  }

  onProgress?.(progress.acknowledgedBytes);
  const batchSize = await stagingArea.chooseBatchSize(missingParts.length, partSizeBytes);
  const batches = splitIntoBatches(missingParts, batchSize);
  await forEachConcurrently(batches, { concurrency: CONCURRENT_BATCH_COUNT, signal }, sendBatch);
  return uploadApi.completeUpload(uploadId, signal);
}
