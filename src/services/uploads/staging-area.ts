import { type Part, sumPartBytes } from './parts';
import { UploadError } from './upload-outcome';
import { sumUploadBytes, type UploadRequest } from './upload-request';
import type { UploadSource } from './upload-source';
import type { FileSystem, RangeCopy } from '../../interfaces/file-system';
import { AbortError } from '../../lib/abort';
import { type Priority, Semaphore } from '../../lib/semaphore';
import { runWithStallTimeout } from '../../lib/stall-timeout';

/** Shared by all uploads, so that a phone with 100 MB free can send files of any size. */
export const STAGING_CAPACITY_BYTES = 80 * 1024 * 1024;
/** One batch is staged while the other is sent, so the connections never wait for the disk. */
export const CONCURRENT_BATCH_COUNT = 2;

/** A part for each connection. */
const BATCH_SIZE_BYTES = 32 * 1024 * 1024;
const TARGET_BATCH_COUNT = 32;
const MAX_FREE_SPACE_RATIO = 1 / 16;

interface StagingOptions {
  priority?: Priority;
  signal: AbortSignal;
}

/** The temporary files that hold parts while they are sent. */
export class StagingArea {
  private readonly byteBudget = new Semaphore(STAGING_CAPACITY_BYTES);
  private readonly activeDirectoryNames = new Set<string>();
  private readonly rootUri: string;
  private directoryCount = 0;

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
    {
      source,
      parts,
      ...options
    }: StagingOptions & { source: UploadSource; parts: readonly Part[] },
    sendParts: (getPartUri: (part: Part) => string) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithDirectory(sumPartBytes(parts), options, async (directoryUri) => {
      const getPartUri = (part: Part) => `${directoryUri}${part.partNumber}.part`;
      const ranges = parts.map((part) => ({ ...part, destinationUri: getPartUri(part) }));
      await this.copyRanges(source, ranges, options.signal);
      return sendParts(getPartUri);
    });
  }

  /** Concatenates the uploads' contents in a file that exists until `sendFile` settles. */
  stageUploads<Result>(
    { uploads, ...options }: StagingOptions & { uploads: readonly UploadRequest[] },
    sendFile: (fileUri: string) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithDirectory(sumUploadBytes(uploads), options, async (directoryUri) => {
      const destinationUri = `${directoryUri}content`;
      for (const { source, metadata } of uploads) {
        const range = { offset: 0, length: metadata.sizeBytes, destinationUri, append: true };
        await this.copyRanges(source, [range], options.signal);
      }
      return sendFile(destinationUri);
    });
  }

  async deleteOrphanedFiles(): Promise<void> {
    for (const entry of await this.fileSystem.listDirectory(this.rootUri)) {
      if (!this.activeDirectoryNames.has(entry.name)) await this.fileSystem.deleteEntry(entry.uri);
    }
  }

  private runWithDirectory<Result>(
    sizeBytes: number,
    options: StagingOptions,
    task: (directoryUri: string) => Promise<Result>,
  ): Promise<Result> {
    // A read that was abandoned may still write, so no two tasks share a directory.
    const directoryName = `${Date.now()}-${++this.directoryCount}`;
    const directoryUri = `${this.rootUri}${directoryName}/`;
    return this.byteBudget.runTask(
      async () => {
        this.activeDirectoryNames.add(directoryName);
        try {
          return await task(directoryUri);
        } finally {
          this.activeDirectoryNames.delete(directoryName);
          await this.fileSystem.deleteEntry(directoryUri);
        }
      },
      // An enlarged batch counts as a regular one: chooseBatchSize checked its extra space.
      { ...options, permitCount: Math.min(sizeBytes, BATCH_SIZE_BYTES) },
    );
  }

  private async copyRanges(
    source: UploadSource,
    ranges: readonly RangeCopy[],
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await runWithStallTimeout((options) => source.copyRanges(ranges, options), {
        signal,
        timeoutMs: this.readTimeoutMs,
      });
    } catch (cause) {
      if (cause instanceof AbortError) throw cause;
      const requiredBytes = sumPartBytes(ranges);
      const { freeBytes } = await this.fileSystem.getDiskSpace();
      throw new UploadError(
        freeBytes < requiredBytes ? 'device_storage_full' : 'source_unreadable',
        `Failed to stage ${requiredBytes} bytes with ${freeBytes} bytes free`,
        { cause },
      );
    }
  }
}
