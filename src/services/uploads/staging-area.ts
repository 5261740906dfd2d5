import { type Part, sumPartBytes } from './parts';
import { UploadError } from './upload-outcome';
import type { UploadSource } from './upload-source';
import type { FileSystem, RangeCopy } from '../../interfaces/file-system';
import { AbortError } from '../../lib/abort';
import { type Priority, Semaphore } from '../../lib/semaphore';
import { runWithStallTimeout } from '../../lib/stall-timeout';

/** Shared by all uploads, so that a phone with 100 MB free can send files of any size. */
export const STAGING_CAPACITY_BYTES = 64 * 1024 * 1024;
/** One batch is staged while the other is sent, so the connections never wait for the disk. */
export const CONCURRENT_BATCH_COUNT = 2;

const BATCH_SIZE_BYTES = STAGING_CAPACITY_BYTES / CONCURRENT_BATCH_COUNT;
const TARGET_BATCH_COUNT = 32;
const MAX_FREE_SPACE_RATIO = 1 / 16;

type StagedPart = Part & RangeCopy;

interface StagingRequest {
  source: UploadSource;
  parts: readonly Part[];
  priority?: Priority;
  signal: AbortSignal;
}

/** The temporary files that hold parts while they are sent. */
export class StagingArea {
  private readonly byteBudget = new Semaphore(STAGING_CAPACITY_BYTES);
  private readonly activeDirectoryNames = new Set<string>();
  private readonly rootUri: string;
  private batchCount = 0;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly readTimeoutMs?: number,
  ) {
    this.rootUri = `${fileSystem.cacheDirectoryUri}upload-staging/`;
  }

  /**
   * Returns how many parts to stage at a time. iOS rereads a resource from its start for every
   * batch, which is quadratic for a fixed size, so a long video gets larger batches if space allows.
   */
  async chooseBatchSize(partCount: number, partSizeBytes: number): Promise<number> {
    const { freeBytes } = await this.fileSystem.getDiskSpace();
    const enlargedSizeBytes = Math.min(
      (partCount * partSizeBytes) / TARGET_BATCH_COUNT,
      freeBytes * MAX_FREE_SPACE_RATIO,
    );
    return Math.ceil(Math.max(BATCH_SIZE_BYTES, enlargedSizeBytes) / partSizeBytes);
  }

  /** Copies each part to a file that exists until `sendParts` settles. */
  stageParts<Result>(
    { source, parts, priority, signal }: StagingRequest,
    sendParts: (getPartUri: (part: Part) => string) => Promise<Result>,
  ): Promise<Result> {
    // A read that was abandoned may still write, so no two batches share a directory.
    const directoryName = `${Date.now()}-${++this.batchCount}`;
    const directoryUri = `${this.rootUri}${directoryName}/`;
    const getPartUri = (part: Part) => `${directoryUri}${part.partNumber}.part`;
    const stagedParts = parts.map((part) => ({ ...part, destinationUri: getPartUri(part) }));

    return this.byteBudget.runTask(
      async () => {
        this.activeDirectoryNames.add(directoryName);
        try {
          await this.copyParts(source, stagedParts, signal);
          return await sendParts(getPartUri);
        } finally {
          this.activeDirectoryNames.delete(directoryName);
          await this.fileSystem.deleteEntry(directoryUri);
        }
      },
      // An enlarged batch counts as a regular one: chooseBatchSize checked its extra space.
      { permitCount: Math.min(sumPartBytes(parts), BATCH_SIZE_BYTES), priority, signal },
    );
  }

  async deleteOrphanedFiles(): Promise<void> {
    for (const entry of await this.fileSystem.listDirectory(this.rootUri)) {
      if (!this.activeDirectoryNames.has(entry.name)) await this.fileSystem.deleteEntry(entry.uri);
    }
  }

  private async copyParts(
    source: UploadSource,
    parts: readonly StagedPart[],
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await runWithStallTimeout((options) => source.copyRanges(parts, options), {
        signal,
        timeoutMs: this.readTimeoutMs,
      });
    } catch (cause) {
      if (cause instanceof AbortError) throw cause;
      const requiredBytes = sumPartBytes(parts);
      const { freeBytes } = await this.fileSystem.getDiskSpace();
      throw new UploadError(
        freeBytes < requiredBytes ? 'device_storage_full' : 'source_unreadable',
        `Failed to stage ${requiredBytes} bytes with ${freeBytes} bytes free`,
        { cause },
      );
    }
  }
}
