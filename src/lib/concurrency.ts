import { throwIfAborted } from './abort';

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
  const controller = new AbortController();
  const abortTasks = () => controller.abort();
  const sharedIterator = items.values();
  const errors: unknown[] = [];

  async function runWorker() {
    try {
      for (const item of sharedIterator) {
        throwIfAborted(controller.signal);
        await task(item, controller.signal);
      }
    } catch (error) {
      errors.push(error);
      abortTasks();
    }
  }

  signal?.addEventListener('abort', abortTasks);
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  signal?.removeEventListener('abort', abortTasks);
  if (errors.length > 0) throw errors[0];
}
