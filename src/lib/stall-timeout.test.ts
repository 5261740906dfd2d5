import { AbortError } from './abort';
import { waitForDelay } from './delay';
import { runWithStallTimeout, TimeoutError } from './stall-timeout';

const createHungOperation = () => jest.fn(() => new Promise(() => {}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('times out an operation that ignores its signal', async () => {
  const result = runWithStallTimeout(createHungOperation(), { timeoutMs: 1_000 });

  jest.advanceTimersByTime(1_000);

  await expect(result).rejects.toThrow(TimeoutError);
});

it('lets an operation outlast the timeout while it reports progress', async () => {
  const result = runWithStallTimeout(
    async ({ onProgress }) => {
      await waitForDelay(900);
      onProgress();
      await waitForDelay(900);
      return 'done';
    },
    { timeoutMs: 1_000 },
  );

  await jest.runAllTimersAsync();

  await expect(result).resolves.toBe('done');
});

it("aborts the operation when the caller's signal aborts", async () => {
  const controller = new AbortController();
  const operation = createHungOperation();
  const result = runWithStallTimeout(operation, { signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow(AbortError);
  expect(operation.mock.calls[0][0].signal.aborted).toBe(true);
});

it('starts no timer for progress that arrives after the result', async () => {
  const reportProgress = await runWithStallTimeout(async ({ onProgress }) => onProgress, {});

  reportProgress();

  expect(jest.getTimerCount()).toBe(0);
});
