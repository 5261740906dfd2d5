import { RateLimitedTask } from './rate-limited-task';

const COOLDOWN_MS = 1_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startFirstRun() {
  const runTask = jest.fn(async () => undefined);
  const task = new RateLimitedTask(runTask, () => COOLDOWN_MS);
  task.requestRun();
  return { task, runTask };
}

it('starts no run during the cooldown', async () => {
  const { task, runTask } = startFirstRun();

  task.requestRun();
  await jest.advanceTimersByTimeAsync(COOLDOWN_MS - 1);

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('serves the requests of a cooldown with one run', async () => {
  const { task, runTask } = startFirstRun();

  task.requestRun();
  task.requestRun();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

it('runs at once after a cooldown without requests', async () => {
  const { task, runTask } = startFirstRun();
  await jest.advanceTimersByTimeAsync(COOLDOWN_MS);

  task.requestRun();

  expect(runTask).toHaveBeenCalledTimes(2);
});

it('leaves no timer when it is disposed during a run', async () => {
  const { task } = startFirstRun();

  task.dispose();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
