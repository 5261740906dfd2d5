import { KeyedMutex } from './keyed-mutex';

async function recordEvents(keys) {
  const mutex = new KeyedMutex();
  const events = [];
  const task = async () => {
    events.push('start');
    await Promise.resolve();
    events.push('end');
  };
  await Promise.all(keys.map((key) => mutex.runTask(key, task)));
  return events;
}

it('runs tasks with the same key one after another', async () => {
  expect(await recordEvents(['a', 'a'])).toEqual(['start', 'end', 'start', 'end']);
});

it('runs tasks with different keys concurrently', async () => {
  expect(await recordEvents(['a', 'b'])).toEqual(['start', 'start', 'end', 'end']);
});

it('runs the next task after one rejects', async () => {
  const mutex = new KeyedMutex();

  const results = await Promise.allSettled([
    mutex.runTask('a', () => Promise.reject(new Error('Injected failure'))),
    mutex.runTask('a', () => Promise.resolve()),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
