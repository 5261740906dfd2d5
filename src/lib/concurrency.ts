import { runWithLinkedAbort, throwIfAborted } from './abort';

/**
 * Runs `task` for each item, at most `concurrency` at a time. The first rejection aborts the other
 * tasks, and is rethrown once all of them have settled, so no task outlives the call.
 */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  { concurrency, signal }: { concurrency: number; signal?: AbortSignal },
  task: (item: Item, signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  throwIfAborted(signal);
  const sharedIterator = items.values();
  const errors: unknown[] = [];

  async function runWorker(controller: AbortController) {
    try {
      for (const item of sharedIterator) {
        throwIfAborted(controller.signal);
        await task(item, controller.signal);
      }
    } catch (error) {
      errors.push(error);
      controller.abort();
    }
  }

  await runWithLinkedAbort([signal], (controller) =>
    Promise.all(Array.from({ length: concurrency }, () => runWorker(controller))),
  );
  if (errors.length > 0) throw errors[0];
}
