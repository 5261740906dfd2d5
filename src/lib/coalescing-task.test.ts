import { CoalescingTask } from './coalescing-task';

it('serves simultaneous requests with one run', async () => {
  const callback = jest.fn(async () => undefined);
  const task = new CoalescingTask(callback);

  await Promise.all([task.requestRun(), task.requestRun()]);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('runs once more for the requests made during a run', async () => {
  const callback = jest.fn(async () => undefined);
  const task = new CoalescingTask(callback);
  callback.mockImplementationOnce(async () => {
    task.requestRun();
    task.requestRun();
  });

  await task.requestRun();
  await task.waitUntilIdle();

  expect(callback).toHaveBeenCalledTimes(2);
});

it('runs again after a run rejects', async () => {
  const task = new CoalescingTask(jest.fn().mockRejectedValueOnce(new Error('Injected failure')));
  await expect(task.requestRun()).rejects.toThrow('Injected failure');

  await expect(task.requestRun()).resolves.toBeUndefined();
});
