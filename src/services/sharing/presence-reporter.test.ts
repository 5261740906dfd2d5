import { RENEWAL_INTERVAL_MS, startPresenceReporter } from './presence-reporter';
import { dropRequest } from '../../../test/fakes/request-handlers';
import { createSignedInPhone } from '../../../test/test-phone';

const RENEWAL = 'PUT /files/item/presence';

async function startReporter(handleRequest = async () => new Response(null, { status: 204 })) {
  const { account, adapters } = await createSignedInPhone();
  const { httpClient } = adapters;
  httpClient.interceptRequests(/\/presence$/, handleRequest);
  httpClient.requestLines = [];
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  return { httpClient, reporter: startPresenceReporter(account.api, 'item') };
}

afterEach(() => jest.useRealTimers());

it('keeps renewing after a failed request', async () => {
  const { httpClient } = await startReporter(dropRequest);

  await jest.advanceTimersByTimeAsync(RENEWAL_INTERVAL_MS * 2);

  expect(httpClient.requestLines).toEqual([RENEWAL, RENEWAL, RENEWAL]);
});

it('ends the presence and renews no more once stopped', async () => {
  const { httpClient, reporter } = await startReporter();

  await reporter.stop();
  await jest.advanceTimersByTimeAsync(RENEWAL_INTERVAL_MS);

  expect(httpClient.requestLines).toEqual([RENEWAL, 'DELETE /files/item/presence']);
});
