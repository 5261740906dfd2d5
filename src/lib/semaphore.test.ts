import { AbortError } from './abort';
import { Semaphore } from './semaphore';

it('starts a task only after enough permits are released', async () => {
  const semaphore = new Semaphore(3);
  const events = [];
  const runTask = (name) => async () => {
    events.push(`${name} started`);
    await Promise.resolve();
    events.push(`${name} finished`);
  };

  await Promise.all([
    semaphore.runTask(runTask('first'), { permitCount: 2 }),
    semaphore.runTask(runTask('second'), { permitCount: 2 }),
  ]);

  expect(events).toEqual(['first started', 'first finished', 'second started', 'second finished']);
});

it('does not let a small request overtake a waiting large one', async () => {
  const semaphore = new Semaphore(2);
  const startOrder = [];

  await Promise.all([
    semaphore.runTask(async () => startOrder.push('first')),
    semaphore.runTask(async () => startOrder.push('large'), { permitCount: 2 }),
    semaphore.runTask(async () => startOrder.push('small')),
  ]);

  expect(startOrder).toEqual(['first', 'large', 'small']);
});

it('starts waiting tasks in the order of their priorities', async () => {
  const semaphore = new Semaphore(1);
  const startOrder = [];

  await Promise.all([
    semaphore.runTask(async () => startOrder.push('first')),
    semaphore.runTask(async () => startOrder.push('low'), { priority: 'low' }),
    semaphore.runTask(async () => startOrder.push('normal')),
    semaphore.runTask(async () => startOrder.push('high'), { priority: 'high' }),
  ]);

  expect(startOrder).toEqual(['first', 'high', 'normal', 'low']);
});

it('releases the permits of a task that rejects', async () => {
  const semaphore = new Semaphore(1);
  await Promise.allSettled([semaphore.runTask(() => Promise.reject(new Error('failed')))]);

  await expect(semaphore.runTask(async () => 'done')).resolves.toBe('done');
});

it('serves the next waiter when the first one aborts', async () => {
  const semaphore = new Semaphore(2);
  const controller = new AbortController();
  void semaphore.runTask(() => new Promise(() => {}));
  const largeTask = semaphore.runTask(jest.fn(), { permitCount: 2, signal: controller.signal });
  const smallTask = semaphore.runTask(async () => 'done');

  controller.abort();

  await expect(largeTask).rejects.toThrow(AbortError);
  await expect(smallTask).resolves.toBe('done');
});

it('rejects a request for more permits than its capacity', async () => {
  await expect(new Semaphore(1).runTask(jest.fn(), { permitCount: 2 })).rejects.toThrow(RangeError);
});
