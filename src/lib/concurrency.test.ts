import { AbortError } from './abort';
import { forEachConcurrently } from './concurrency';

it('runs at most `concurrency` tasks at once', async () => {
  let runningCount = 0;
  const runningCounts = [];

  await forEachConcurrently([1, 2, 3, 4, 5], { concurrency: 2 }, async () => {
    runningCounts.push(++runningCount);
    await Promise.resolve();
    runningCount--;
  });

  expect(runningCounts).toHaveLength(5);
  expect(Math.max(...runningCounts)).toBe(2);
});

it('rejects with the first error after the aborted tasks have settled', async () => {
  const settledItems = [];

  const run = forEachConcurrently(
    ['slow', 'failing', 'queued'],
    { concurrency: 2 },
    async (item, signal) => {
      if (item === 'failing') throw new Error('first error');
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      settledItems.push(item);
      throw new AbortError();
    },
  );

  await expect(run).rejects.toThrow('first error');
  expect(settledItems).toEqual(['slow']);
});

it('starts no task after the signal aborts', async () => {
  const controller = new AbortController();
  const task = jest.fn(async () => controller.abort());

  const run = forEachConcurrently([1, 2], { concurrency: 1, signal: controller.signal }, task);

  await expect(run).rejects.toThrow(AbortError);
  expect(task).toHaveBeenCalledTimes(1);
});
