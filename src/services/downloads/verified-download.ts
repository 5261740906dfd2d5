import { TransferError } from './transfer-error';
import type { ApiClient } from '../../api/client';
import { retryRequest } from '../../api/retry';
import type { FileDigest, FileSystem } from '../../interfaces/file-system';
import { sleep } from '../../lib/sleep';

/** iOS discards the bytes of a failed download, so an interruption loses at most one segment. */
export const SEGMENT_SIZE_BYTES = 32 * 1024 * 1024;
const APPEND_CHUNK_BYTES = 4 * 1024 * 1024;
/** Short, because a user who is offline waits for the error. */
const RETRY_DELAYS_MS = [100, 500];

interface DownloadDependencies {
  api: ApiClient;
  fileSystem: FileSystem;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

interface DownloadRequest extends FileDigest, DownloadOptions {
  path: `/${string}`;
  headers?: Record<string, string>;
  destinationUri: string;
}

/**
 * Writes `destinationUri` only when the bytes match `sha256`. After a rejection, a partial file may
 * remain in the same directory, and the next call resumes from it.
 */
export async function downloadVerifiedFile(
  dependencies: DownloadDependencies,
  request: DownloadRequest,
): Promise<void> {
  const { fileSystem } = dependencies;
  const { destinationUri, sha256, sizeBytes } = request;
  // Named after the hash, because a suffix could push the file's own name past 255 bytes.
  const partialUri = destinationUri.replace(/[^/]+$/, `${sha256}.partial`);
  const segmentUri = `${partialUri}.segment`;

  const resumeOffset = (await fileSystem.getEntry(partialUri))?.sizeBytes ?? 0;
  await requireFreeSpace(fileSystem, sizeBytes - resumeOffset);
  if (sizeBytes === 0) await fileSystem.appendBytes(partialUri, new Uint8Array());

  for (let offset = resumeOffset; offset < sizeBytes; offset += SEGMENT_SIZE_BYTES) {
    await downloadSegment(dependencies, { ...request, destinationUri: segmentUri }, offset);
    if (offset === 0) await fileSystem.moveFile(segmentUri, partialUri);
    else await appendSegment(fileSystem, segmentUri, partialUri);
  }

  const digest = await fileSystem.hashFile(partialUri);
  if (digest.sha256 !== sha256) {
    await fileSystem.deleteEntry(partialUri);
    throw new TransferError('hash_mismatch', `Expected sha256 ${sha256}, got ${digest.sha256}`);
  }
  await fileSystem.moveFile(partialUri, destinationUri);
}

async function requireFreeSpace(fileSystem: FileSystem, remainingBytes: number): Promise<void> {
  // A segment exists twice while it is appended.
  const requiredBytes = remainingBytes + Math.min(remainingBytes, SEGMENT_SIZE_BYTES);
  const { freeBytes } = await fileSystem.getDiskSpace();
  if (freeBytes < requiredBytes) {
    const message = `Download needs ${requiredBytes} bytes, but freeBytes is ${freeBytes}`;
    throw new TransferError('device_storage_full', message);
  }
}

function downloadSegment(
  { api, fileSystem }: DownloadDependencies,
  { path, headers, destinationUri, sizeBytes, signal, onProgress }: DownloadRequest,
  offset: number,
): Promise<void> {
  const lastByteIndex = Math.min(offset + SEGMENT_SIZE_BYTES, sizeBytes) - 1;
  return retryRequest(
    async () => {
      await fileSystem.deleteEntry(destinationUri);
      await api.downloadFile({
        path,
        headers: { ...headers, Range: `bytes=${offset}-${lastByteIndex}` },
        destinationUri,
        signal,
        onProgress: (transferredBytes) => onProgress?.(offset + transferredBytes),
      });
    },
    { delaysMs: RETRY_DELAYS_MS, signal },
  );
}

async function appendSegment(
  fileSystem: FileSystem,
  segmentUri: string,
  partialUri: string,
): Promise<void> {
  const segmentBytes = (await fileSystem.getEntry(segmentUri))?.sizeBytes ?? 0;
  for (let offset = 0; offset < segmentBytes; offset += APPEND_CHUNK_BYTES) {
    const chunk = await fileSystem.readBytes(segmentUri, { offset, length: APPEND_CHUNK_BYTES });
    await fileSystem.appendBytes(partialUri, chunk);
    // Both calls block the JavaScript thread, so this yields to touches and rendering.
    await sleep(0);
  }
  await fileSystem.deleteEntry(segmentUri);
}
