import type { ApiClient } from '../../api/client';
import { retryRequest } from '../../api/retry';
import type { ByteRange, FileSystem } from '../../interfaces/file-system';
import { forEachConcurrently } from '../../lib/concurrency';
import { Semaphore } from '../../lib/semaphore';

/** iOS discards the bytes of a failed request, so an interruption loses the segments in flight. */
export const SEGMENT_SIZE_BYTES = 16 * 1024 * 1024;
const SEGMENT_CONCURRENCY = 3;
/** Short, because a user who is offline waits for the error. */
const RETRY_DELAYS_MS = [100, 500];

/**
 * Shared by all files of more than one segment. Android runs 5 requests per host and queues the
 * rest, where they would time out and hold up a small file that the user is opening.
 */
const segmentSemaphore = new Semaphore(SEGMENT_CONCURRENCY);

export interface DownloadDependencies {
  api: ApiClient;
  fileSystem: FileSystem;
}

export interface DownloadRequest {
  path: `/${string}`;
  headers?: Record<string, string>;
  sizeBytes: number;
  destinationUri: string;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/**
 * Downloads the bytes from `startOffset` on. Segments arrive concurrently but are appended in
 * order, so `destinationUri` is always a prefix of the content.
 */
export async function downloadSegments(
  dependencies: DownloadDependencies,
  request: DownloadRequest,
  startOffset: number,
): Promise<void> {
  const { fileSystem } = dependencies;
  const segmentDirectoryUri = `${request.destinationUri}.segments/`;
  let receivedBytes = startOffset;
  let lastTransfer = Promise.resolve();

  async function transferSegment(
    range: ByteRange,
    previousTransfer: Promise<void>,
    signal: AbortSignal,
  ) {
    const destinationUri = `${segmentDirectoryUri}${range.offset}`;
    let segmentBytes = 0;
    const onProgress = (transferredBytes: number) => {
      receivedBytes += transferredBytes - segmentBytes;
      segmentBytes = transferredBytes;
      request.onProgress?.(receivedBytes);
    };
    await downloadRange(dependencies, { ...request, destinationUri, signal, onProgress }, range);
    await previousTransfer;
    if (range.offset === 0) await fileSystem.moveFile(destinationUri, request.destinationUri);
    else await appendSegment(fileSystem, destinationUri, range.length, request.destinationUri);
  }

  try {
    await forEachConcurrently(
      splitIntoSegments(startOffset, request.sizeBytes),
      // Segments that wait to be appended leave their connections to the next ones.
      { concurrency: 2 * SEGMENT_CONCURRENCY, signal: request.signal },
      (range, signal) => {
        lastTransfer = transferSegment(range, lastTransfer, signal);
        return lastTransfer;
      },
    );
  } finally {
    await fileSystem.deleteEntry(segmentDirectoryUri);
  }
}

function splitIntoSegments(startOffset: number, endOffset: number): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (let offset = startOffset; offset < endOffset; offset += SEGMENT_SIZE_BYTES) {
    ranges.push({ offset, length: Math.min(SEGMENT_SIZE_BYTES, endOffset - offset) });
  }
  return ranges;
}

function downloadRange(
  { api, fileSystem }: DownloadDependencies,
  { path, headers, sizeBytes, destinationUri, signal, onProgress }: DownloadRequest,
  { offset, length }: ByteRange,
): Promise<void> {
  async function sendRequest() {
    await fileSystem.deleteEntry(destinationUri);
    await api.downloadFile({
      path,
      headers: { ...headers, Range: `bytes=${offset}-${offset + length - 1}` },
      destinationUri,
      signal,
      onProgress,
    });
  }
  const sendWithRetries = () => retryRequest(sendRequest, { delaysMs: RETRY_DELAYS_MS, signal });
  return sizeBytes > SEGMENT_SIZE_BYTES
    ? segmentSemaphore.runTask(sendWithRetries, { signal })
    : sendWithRetries();
}

async function appendSegment(
  fileSystem: FileSystem,
  segmentUri: string,
  length: number,
  destinationUri: string,
): Promise<void> {
  await fileSystem.copyFileRange(segmentUri, { offset: 0, length, destinationUri, append: true });
  await fileSystem.deleteEntry(segmentUri);
}
