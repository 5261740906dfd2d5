import { requireFreeSpace } from './free-space';
import {
  type DownloadDependencies,
  type DownloadRequest,
  downloadSegments,
  SEGMENT_SIZE_BYTES,
} from './segmented-download';
import { TransferError } from './transfer-error';
import type { FileDigest } from '../../interfaces/file-system';

export type DownloadOptions = Pick<DownloadRequest, 'signal' | 'onProgress'>;

/**
 * Writes `destinationUri` only when the bytes match `sha256`. After a rejection, a partial file may
 * remain in the same directory, and the next call resumes from it.
 */
export async function downloadVerifiedFile(
  dependencies: DownloadDependencies,
  request: DownloadRequest & FileDigest,
): Promise<void> {
  const { fileSystem } = dependencies;
  const { destinationUri, sha256, sizeBytes } = request;
  // Named after the hash, because a suffix could push the file's own name past 255 bytes.
  const partialUri = destinationUri.replace(/[^/]+$/, `${sha256}.partial`);

  const resumeOffset = (await fileSystem.getEntry(partialUri))?.sizeBytes ?? 0;
  const remainingBytes = sizeBytes - resumeOffset;
  // A segment exists twice while it is appended.
  await requireFreeSpace(fileSystem, remainingBytes + Math.min(remainingBytes, SEGMENT_SIZE_BYTES));
  if (sizeBytes === 0) await fileSystem.appendBytes(partialUri, new Uint8Array());
  await downloadSegments(dependencies, { ...request, destinationUri: partialUri }, resumeOffset);

  const digest = await fileSystem.hashFile(partialUri);
  if (digest.sha256 !== sha256) {
    await fileSystem.deleteEntry(partialUri);
    throw new TransferError('hash_mismatch', `Expected sha256 ${sha256}, got ${digest.sha256}`);
  }
  await fileSystem.moveFile(partialUri, destinationUri);
}
