import { PrivateAreaError } from './private-area-error';
import type { PrivateContext } from './private-context';
import { ApiError } from '../../api/errors';
import { runWithLinkedAbort, throwIfAborted } from '../../lib/abort';
import { forEachConcurrently } from '../../lib/concurrency';
import { TransferError } from '../downloads/transfer-error';
import { PART_SIZE_BYTES } from '../uploads/parts';

const SMALL_FILE_CONCURRENCY = 4;
/** The file was deleted, or replaced by a shorter one, after it was listed. */
const FILE_SPECIFIC_STATUSES = [404, 416];

export interface TransferProgress {
  /** The share of the whole run, from 0 to 1. */
  fraction: number;
  finishedCount: number;
  totalCount: number;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

export interface FileOptions {
  /** Empty at the start, and deleted at the end. */
  directoryUri: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

interface FileTransfer {
  name: string;
  sizeBytes: number;
  transferFile(options: FileOptions): Promise<void>;
}

export interface TransferFailure {
  name: string;
  error: unknown;
}

/** Skips, and returns, the files that fail by themselves. Any other error ends the run. */
export async function runTransfers(
  context: PrivateContext,
  transfers: readonly FileTransfer[],
  { signal, onProgress }: TransferOptions,
): Promise<TransferFailure[]> {
  const failures: TransferFailure[] = [];
  const setFraction = createProgressTracker(transfers, onProgress);

  async function runTransfer(transfer: FileTransfer, fileSignal: AbortSignal) {
    try {
      await runInTemporaryDirectory(context, transfer.sizeBytes, (directoryUri) =>
        transfer.transferFile({
          directoryUri,
          signal: fileSignal,
          onProgress: (fraction) => setFraction(transfer, fraction),
        }),
      );
    } catch (error) {
      // A lock deletes the temporary files, which can fail a step before it sees the abort.
      throwIfAborted(fileSignal);
      if (!isFileSpecific(error)) throw error;
      failures.push({ name: transfer.name, error });
    }
    setFraction(transfer, 1);
  }

  const smallFiles = transfers.filter(({ sizeBytes }) => !isLargeFile(sizeBytes));
  const largeFiles = transfers.filter(({ sizeBytes }) => isLargeFile(sizeBytes));
  await context.adapters.wakeLock.acquire();
  try {
    await runWithLinkedAbort([signal, context.session.signal], async ({ signal: runSignal }) => {
      const options = { concurrency: SMALL_FILE_CONCURRENCY, signal: runSignal };
      await forEachConcurrently(smallFiles, options, runTransfer);
      await forEachConcurrently(largeFiles, { ...options, concurrency: 1 }, runTransfer);
    });
    return failures;
  } finally {
    await context.adapters.wakeLock.release();
  }
}

/** The directory holds a file in both forms at once, so it needs twice `sizeBytes`. */
export async function runInTemporaryDirectory(
  { adapters: { fileSystem }, temporaryFiles }: PrivateContext,
  sizeBytes: number,
  task: (directoryUri: string) => Promise<void>,
): Promise<void> {
  const { freeBytes } = await fileSystem.getDiskSpace();
  if (freeBytes < 2 * sizeBytes) {
    throw new PrivateAreaError(
      'device_storage_full',
      `freeBytes ${freeBytes} is less than twice sizeBytes ${sizeBytes}`,
    );
  }
  const directoryUri = `${temporaryFiles.createUri()}/`;
  try {
    await task(directoryUri);
  } finally {
    await fileSystem.deleteEntry(directoryUri);
  }
}

/** Maps the progress of one step onto the range from `start` to `end` of the file's progress. */
export function scaleProgress(options: FileOptions, start: number, end: number): FileOptions {
  return {
    ...options,
    onProgress: (fraction) => options.onProgress(start + fraction * (end - start)),
  };
}

/** The margin keeps the ciphertext of a small file within one part. */
function isLargeFile(sizeBytes: number): boolean {
  return sizeBytes > PART_SIZE_BYTES * 0.99;
}

function isFileSpecific(error: unknown): boolean {
  if (error instanceof ApiError) {
    return FILE_SPECIFIC_STATUSES.includes(error.status) || error.code === 'file_too_large';
  }
  return error instanceof PrivateAreaError || error instanceof TransferError;
}

function createProgressTracker(
  transfers: readonly FileTransfer[],
  onProgress: TransferOptions['onProgress'],
) {
  const getWeight = ({ sizeBytes }: FileTransfer) => Math.max(sizeBytes, 1);
  const totalWeight = transfers.reduce((total, transfer) => total + getWeight(transfer), 0);
  const fractions = new Map<FileTransfer, number>();
  const progress = { fraction: 0, finishedCount: 0, totalCount: transfers.length };
  onProgress?.({ ...progress });

  return (transfer: FileTransfer, fraction: number) => {
    const increase = fraction - (fractions.get(transfer) ?? 0);
    if (increase <= 0) return;
    fractions.set(transfer, fraction);
    progress.fraction += (increase * getWeight(transfer)) / totalWeight;
    if (fraction === 1) progress.finishedCount += 1;
    onProgress?.({ ...progress });
  };
}
