import { isTransientError } from './errors';
import { waitForDelay } from '../lib/delay';

const DEFAULT_RETRY_DELAYS_MS = [1_000, 2_000, 4_000];

/** Repeats an idempotent request after a transient error, once for each entry of `delaysMs`. */
export async function retryRequest<Result>(
  sendRequest: () => Promise<Result>,
  {
    delaysMs = DEFAULT_RETRY_DELAYS_MS,
    signal,
  }: { delaysMs?: readonly number[]; signal?: AbortSignal },
): Promise<Result> {
  for (const delayMs of delaysMs) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isTransientError(error)) throw error;
      await waitForDelay(delayMs, signal);
    }
  }
  return sendRequest();
}
