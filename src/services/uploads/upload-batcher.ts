import {
  calculateBatchLimitBytes,
  MAX_BATCH_FILE_COUNT,
  MAX_BATCHED_FILE_BYTES,
} from './batch-limits';
import type { StagingArea } from './staging-area';
import { MAX_CONCURRENT_TRANSFERS, type Transfer, type UploadApi } from './upload-api';
import { sumUploadBytes, type UploadMetadata, type UploadRequest } from './upload-request';
import type { Schemas } from '../../api/types';
import { runWithLinkedAbort } from '../../lib/abort';
import { Semaphore } from '../../lib/semaphore';

type UploadResult = Schemas['UploadResultResponse'];

interface WaitingUpload extends UploadRequest {
  resolve: (result: UploadResult | Promise<UploadResult>) => void;
}

/** Sends direct uploads. Files that have to wait for a connection share one request. */
export class UploadBatcher {
  /** One more than the connections, so that the next batch is staged when one becomes free. */
  private readonly requestSlots = new Semaphore(MAX_CONCURRENT_TRANSFERS + 1);
  private readonly waitingUploads = new Set<WaitingUpload>();
  private batchLimitBytes = MAX_BATCHED_FILE_BYTES;

  constructor(
    private readonly uploadApi: UploadApi,
    private readonly stagingArea: StagingArea,
  ) {}

  sendFile(upload: UploadRequest): Promise<UploadResult> {
    if (!canBeBatched(upload.metadata)) return this.sendSingleFile(upload);
    return new Promise((resolve, reject) => {
      const { priority, signal } = upload;
      const waitingUpload = { ...upload, resolve };
      this.waitingUploads.add(waitingUpload);
      this.requestSlots
        .runTask(() => this.sendWaitingUploads(waitingUpload), { priority, signal })
        .catch((error: Error) => {
          if (this.waitingUploads.delete(waitingUpload)) reject(error);
        });
    });
  }

  private async sendWaitingUploads(firstUpload: WaitingUpload): Promise<void> {
    // An earlier batch may have included the upload.
    if (!this.waitingUploads.has(firstUpload)) return;
    const uploads = this.dequeueBatch(firstUpload);
    const results = uploads.length > 1 ? await this.trySendBatch(uploads) : [];
    await Promise.allSettled(
      uploads.map((upload, index) => {
        const result = Promise.resolve(results[index] ?? this.sendSingleFile(upload));
        upload.resolve(result);
        return result;
      }),
    );
  }

  /** Takes the oldest uploads that have the same folder and priority as the given one. */
  private dequeueBatch({ metadata: { parentId }, priority }: WaitingUpload): WaitingUpload[] {
    const uploads: WaitingUpload[] = [];
    let totalBytes = 0;
    for (const upload of this.waitingUploads) {
      if (upload.metadata.parentId !== parentId || upload.priority !== priority) continue;
      totalBytes += upload.metadata.sizeBytes;
      if (uploads.length === MAX_BATCH_FILE_COUNT || totalBytes > this.batchLimitBytes) break;
      this.waitingUploads.delete(upload);
      uploads.push(upload);
    }
    return uploads;
  }

  /**
   * Resolves to no results if the batch fails, or if one of its files is aborted. A batch is all or
   * nothing, so only a request for each file shows which of them the error belongs to.
   */
  private trySendBatch(uploads: UploadRequest[]): Promise<UploadResult[]> {
    const metadata = uploads.map((upload) => upload.metadata);
    return this.stageAndSend(uploads, (transfer) =>
      this.uploadApi.sendUploadBatch(metadata, transfer),
    ).catch(() => []);
  }

  private sendSingleFile(upload: UploadRequest): Promise<UploadResult> {
    return this.stageAndSend([upload], (transfer) =>
      this.uploadApi.sendDirectUpload(upload.metadata, transfer),
    );
  }

  private stageAndSend<Result>(
    uploads: UploadRequest[],
    sendRequest: (transfer: Transfer) => Promise<Result>,
  ): Promise<Result> {
    const priority = uploads[0]?.priority;
    const signals = uploads.map((upload) => upload.signal);
    const onProgress = (transferredBytes: number) => distributeProgress(uploads, transferredBytes);

    return runWithLinkedAbort(signals, ({ signal }) =>
      this.stagingArea.stageUploads({ uploads, priority, signal }, async (fileUri) => {
        const startedAt = Date.now();
        const result = await sendRequest({ fileUri, priority, signal, onProgress });
        const durationMs = Date.now() - startedAt;
        this.batchLimitBytes = calculateBatchLimitBytes(sumUploadBytes(uploads), durationMs);
        return result;
      }),
    );
  }
}

function canBeBatched({ sizeBytes, locked, replaces, sourceId }: UploadMetadata): boolean {
  return sizeBytes <= MAX_BATCHED_FILE_BYTES && !locked && !replaces && !sourceId;
}

/** `transferredBytes` includes the form's boundaries and its metadata field. */
function distributeProgress(uploads: UploadRequest[], transferredBytes: number): void {
  let remainingBytes = transferredBytes;
  for (const { metadata, onProgress } of uploads) {
    if (remainingBytes > 0) onProgress?.(Math.min(remainingBytes, metadata.sizeBytes));
    remainingBytes -= metadata.sizeBytes;
  }
}
