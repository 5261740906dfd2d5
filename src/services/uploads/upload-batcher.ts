import { MAX_CONCURRENT_TRANSFERS, type Transfer, type UploadApi } from './upload-api';
import type { UploadMetadata } from './upload-request';
import type { Schemas } from '../../api/types';
import type { FileSystem } from '../../interfaces/file-system';
import { runWithLinkedAbort } from '../../lib/abort';
import { Semaphore } from '../../lib/semaphore';

/** Each batch in flight is a second copy of its files. With the staging area, they fit in 100 MB. */
const MAX_BATCH_BYTES = 8_000_000;
const MAX_BATCH_FILE_COUNT = 16;
export const MAX_BATCHED_FILE_BYTES = MAX_BATCH_BYTES / 2;

type UploadResult = Schemas['UploadResultResponse'];

interface StagedFile extends Transfer {
  metadata: UploadMetadata;
}

interface WaitingFile extends StagedFile {
  resolve: (result: UploadResult | Promise<UploadResult>) => void;
}

/** Sends direct uploads. Files that have to wait for a connection share one request. */
export class UploadBatcher {
  private readonly requestSlots = new Semaphore(MAX_CONCURRENT_TRANSFERS);
  private readonly waitingFiles = new Set<WaitingFile>();

  constructor(
    private readonly uploadApi: UploadApi,
    private readonly fileSystem: FileSystem,
  ) {}

  sendFile(file: StagedFile): Promise<UploadResult> {
    if (!canBeBatched(file.metadata)) return this.sendSingleFile(file);
    return new Promise((resolve, reject) => {
      const waitingFile = { ...file, resolve };
      this.waitingFiles.add(waitingFile);
      this.requestSlots
        .runTask(() => this.sendWaitingFiles(waitingFile), {
          priority: file.priority,
          signal: file.signal,
        })
        .catch((error: Error) => {
          if (this.waitingFiles.delete(waitingFile)) reject(error);
        });
    });
  }

  private async sendWaitingFiles(firstFile: WaitingFile): Promise<void> {
    // An earlier batch may have included the file.
    if (!this.waitingFiles.has(firstFile)) return;
    const files = this.dequeueBatch(firstFile);
    const results = files.length > 1 ? await this.trySendBatch(files, firstFile) : [];
    await Promise.allSettled(
      files.map((file, index) => {
        const result = Promise.resolve(results[index] ?? this.sendSingleFile(file));
        file.resolve(result);
        return result;
      }),
    );
  }

  /** Takes the oldest files that have the same folder and priority as the given one. */
  private dequeueBatch({ metadata: { parentId }, priority }: WaitingFile): WaitingFile[] {
    const files: WaitingFile[] = [];
    let totalBytes = 0;
    for (const file of this.waitingFiles) {
      if (file.metadata.parentId !== parentId || file.priority !== priority) continue;
      totalBytes += file.metadata.sizeBytes;
      if (files.length === MAX_BATCH_FILE_COUNT || totalBytes > MAX_BATCH_BYTES) break;
      this.waitingFiles.delete(file);
      files.push(file);
    }
    return files;
  }

  /**
   * Resolves to no results if the batch fails, or if one of its files is aborted. A batch is all or
   * nothing, so only a request for each file shows which of them the error belongs to.
   */
  private async trySendBatch(files: StagedFile[], firstFile: StagedFile): Promise<UploadResult[]> {
    // The staging directory of `firstFile` lasts until that file has its result.
    const fileUri = `${firstFile.fileUri}.batch`;
    const { priority } = firstFile;
    const signals = files.map((file) => file.signal);
    const uploads = files.map((file) => file.metadata);
    const onProgress = (transferredBytes: number) => distributeProgress(files, transferredBytes);
    try {
      await this.concatenateFiles(files, fileUri);
      return await runWithLinkedAbort(signals, ({ signal }) =>
        this.uploadApi.sendUploadBatch(uploads, { fileUri, priority, signal, onProgress }),
      );
    } catch {
      return [];
    }
  }

  private async concatenateFiles(files: StagedFile[], destinationUri: string): Promise<void> {
    await this.fileSystem.appendBytes(destinationUri, new Uint8Array());
    for (const { fileUri } of files) await this.fileSystem.appendFile(fileUri, destinationUri);
  }

  private sendSingleFile({ metadata, fileUri, priority, signal, onProgress }: StagedFile) {
    return this.uploadApi.sendDirectUpload(metadata, { fileUri, priority, signal, onProgress });
  }
}

/** Returns how many files of this size share a request. */
export function countFilesPerRequest(sizeBytes: number): number {
  return Math.max(1, Math.min(Math.floor(MAX_BATCH_BYTES / sizeBytes), MAX_BATCH_FILE_COUNT));
}

function canBeBatched({ sizeBytes, locked, replaces }: UploadMetadata): boolean {
  return sizeBytes <= MAX_BATCHED_FILE_BYTES && !locked && !replaces;
}

function distributeProgress(files: StagedFile[], transferredBytes: number): void {
  let offset = 0;
  for (const { metadata, onProgress } of files) {
    if (transferredBytes > offset) onProgress(transferredBytes - offset);
    offset += metadata.sizeBytes;
  }
}
