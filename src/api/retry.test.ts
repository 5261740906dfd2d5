import { ApiError, NetworkError } from './errors';
import { retryRequest } from './retry';
import { AbortError } from '../lib/abort';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('retries 3 times with a doubling delay', async () => {
  const attemptTimes = [];
  const sendRequest = async () => {
    attemptTimes.push(Date.now());
    throw new ApiError(500, 'unknown', 'failed');
  };

  await Promise.allSettled([retryRequest(sendRequest, {}), jest.runAllTimersAsync()]);

  expect(attemptTimes).toEqual([0, 1_000, 3_000, 7_000]);
});

it('does not retry a refusal', async () => {
  const sendRequest = jest.fn().mockRejectedValue(new ApiError(404, 'not_found', 'missing'));

  await expect(retryRequest(sendRequest, {})).rejects.toThrow(ApiError);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('stops waiting for a retry when the signal aborts', async () => {
  const controller = new AbortController();
  const sendRequest = jest.fn().mockRejectedValue(new NetworkError());
  const result = retryRequest(sendRequest, { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(500);

  controller.abort();

  await expect(result).rejects.toThrow(AbortError);
});
