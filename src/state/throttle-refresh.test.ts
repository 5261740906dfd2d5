import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { throttleRefresh } from './throttle-refresh';
import { waitForDelay } from '../lib/delay';

const INTERVAL_MS = 1_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(queryFn) {
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, { queryKey: ['plan'], queryFn });
  observer.subscribe(() => undefined);
  return { observer, refreshQuery: throttleRefresh(queryClient, ['plan'], INTERVAL_MS) };
}

it('refetches twice for a burst of changes', async () => {
  const queryFn = jest.fn(() => 'free');
  const { refreshQuery } = observeQuery(queryFn);
  await jest.runAllTimersAsync();
  queryFn.mockClear();

  for (let index = 0; index < 100; index += 1) refreshQuery();
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('shows a change that was made during a fetch', async () => {
  let usedBytes = 0;
  const { observer, refreshQuery } = observeQuery(async () => {
    const reply = usedBytes;
    await waitForDelay(5 * INTERVAL_MS);
    return reply;
  });

  usedBytes = 42;
  refreshQuery();
  await jest.runAllTimersAsync();

  expect(observer.getCurrentResult().data).toBe(42);
});
