import type { CleanupDependencies } from './cleanup-dependencies';
import { unwrapResponse } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import { retryRequest } from '../../api/retry';
import type { HashState } from '../../database/queries/hash-states';
import { splitIntoBatches } from '../../lib/batches';
import { waitForDelay } from '../../lib/delay';

const FIRST_POLL_DELAY_MS = 100;
const MAX_POLL_DELAY_MS = 1_000;
/** Enough for the server to re-read the largest allowed file. */
export const PENDING_TIMEOUT_MS = 10 * 60_000;

export type CloudStates = Map<string, HashState | 'pending'>;

/** Makes the server re-read the stored bytes and hold the files against purging. It does not wait. */
export async function requestVerification(
  { api, retryDelaysMs }: CleanupDependencies,
  hashes: readonly string[],
  signal: AbortSignal,
): Promise<CloudStates> {
  const cloudStates: CloudStates = new Map();
  for (const batch of splitIntoBatches(hashes, MAX_ITEMS_PER_REQUEST)) {
    const { states } = await retryRequest(
      () => unwrapResponse(api.POST('/hashes/verify', { body: { hashes: batch }, signal })),
      { delaysMs: retryDelaysMs, signal },
    );
    for (const hash of batch) cloudStates.set(hash, states[hash] ?? 'missing');
  }
  return cloudStates;
}

/** Resolves when no hash is `pending`, or when none has finished for `PENDING_TIMEOUT_MS`. */
export async function waitForVerification(
  dependencies: CleanupDependencies,
  hashes: readonly string[],
  { signal, onProgress }: { signal: AbortSignal; onProgress: (fraction: number) => void },
): Promise<void> {
  let pendingHashes = hashes;
  let lastProgressAt = Date.now();
  let delayMs = FIRST_POLL_DELAY_MS;
  while (pendingHashes.length > 0 && Date.now() - lastProgressAt < PENDING_TIMEOUT_MS) {
    // One batch a poll, so that a large run does not ask for every hash again and again.
    const batch = pendingHashes.slice(0, MAX_ITEMS_PER_REQUEST);
    const states = await requestVerification(dependencies, batch, signal);
    const unfinishedHashes = batch.filter((hash) => states.get(hash) === 'pending');
    pendingHashes = unfinishedHashes.concat(pendingHashes.slice(batch.length));
    onProgress(1 - pendingHashes.length / hashes.length);

    if (unfinishedHashes.length < batch.length) lastProgressAt = Date.now();
    if (unfinishedHashes.length > 0) {
      await waitForDelay(delayMs, signal);
      delayMs = Math.min(2 * delayMs, MAX_POLL_DELAY_MS);
    }
  }
}
