import { IDLE_TIMEOUT_MS, LiveEvents } from './live-events';
import { PULL_DELAY_MS, startSyncScheduler } from './sync-scheduler';
import { createFakeAdapters } from '../../../test/fakes/create-fake-adapters';
import { createTestApi } from '../../../test/test-api';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startScheduler() {
  const adapters = createFakeAdapters();
  const api = createTestApi({ ...adapters, baseUrl: 'https://api.tuckaway.test', token: 'secret' });
  const [requestPull, requestFlush] = [jest.fn(), jest.fn()];
  const scheduler = startSyncScheduler({
    adapters,
    changeFeed: { requestPull },
    liveEvents: new LiveEvents(api, adapters.webSocketClient),
    mutationQueue: { requestFlush },
  });
  jest.clearAllMocks();
  const { connections } = adapters.webSocketClient;
  return { adapters, connections, requestFlush, requestPull, scheduler };
}

it('sends the token as the first message, not in the URL', () => {
  const { connections } = startScheduler();

  connections[0].handlers.onOpen();

  expect(connections).toMatchObject([
    { url: 'wss://api.tuckaway.test/events', sentTexts: ['{"token":"secret"}'] },
  ]);
});

it('pulls once for a burst of events', () => {
  const { adapters, requestPull } = startScheduler();

  for (let count = 0; count < 50; count++) adapters.webSocketClient.emitEvent('files_changed');
  jest.advanceTimersByTime(PULL_DELAY_MS);

  expect(requestPull).toHaveBeenCalledTimes(1);
});

it('reconnects after the connection closes', () => {
  const { connections } = startScheduler();

  connections[0].handlers.onClose();
  jest.runOnlyPendingTimers();

  expect(connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it('closes a connection that receives no heartbeat', () => {
  const { connections } = startScheduler();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(connections[0].isClosed).toBe(true);
});

it('keeps a connection that receives heartbeats', () => {
  const { adapters, connections } = startScheduler();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  adapters.webSocketClient.emitEvent('heartbeat');
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(connections).toMatchObject([{ isClosed: false }]);
});

it('pulls changes when the WebSocket cannot be opened', () => {
  const { connections, requestPull } = startScheduler();

  connections[0].handlers.onClose();
  jest.advanceTimersByTime(PULL_DELAY_MS);

  expect(requestPull).toHaveBeenCalledTimes(1);
});

it('holds no connection in the background', () => {
  const { adapters, connections } = startScheduler();

  adapters.device.setAppState('background');
  jest.runOnlyPendingTimers();

  expect(connections).toMatchObject([{ isClosed: true }]);
});

it('replays mutations when the network returns', () => {
  const { adapters, requestFlush } = startScheduler();
  adapters.networkMonitor.setConnectionType('offline');

  adapters.networkMonitor.setConnectionType('cellular');

  expect(requestFlush).toHaveBeenCalledTimes(1);
});

it('leaves no timer after it stops', () => {
  const { connections, scheduler } = startScheduler();
  connections[0].handlers.onClose();

  scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});
