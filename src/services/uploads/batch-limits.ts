export const MAX_BATCH_FILE_COUNT = 16;
/** Also the batch size on a slow link, where an interruption must not lose more than a part. */
export const MAX_BATCHED_FILE_BYTES = 8_000_000;

/** The staging area holds a batch of this size for each connection, and one more. */
const MAX_BATCH_BYTES = 16_000_000;
const TARGET_BATCH_DURATION_MS = 2_000;

/** Returns the size limit of the next batch, given the speed of the last request. */
export function calculateBatchLimitBytes(sentBytes: number, durationMs: number): number {
  const targetBytes = (sentBytes * TARGET_BATCH_DURATION_MS) / Math.max(durationMs, 1);
  return Math.max(MAX_BATCHED_FILE_BYTES, Math.min(targetBytes, MAX_BATCH_BYTES));
}

/** Returns how many files of this size can share a request. */
export function countFilesPerRequest(sizeBytes: number): number {
  return Math.max(1, Math.min(Math.floor(MAX_BATCH_BYTES / sizeBytes), MAX_BATCH_FILE_COUNT));
}
