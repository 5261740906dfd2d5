import { createPortableFakes, type PortableFakes } from './create-portable-fakes';
import type { FetchFunction } from './fake-http-client';
import { FakeKeyValueStore } from './fake-key-value-store';
import { FakeSqlite } from './fake-sqlite';
import { FakeWebSocketClient } from './fake-web-socket-client';
import type { Adapters } from '../../src/interfaces/adapters';
import type { Device } from '../../src/interfaces/device';

export type FakeAdapters = PortableFakes & {
  keyValueStore: FakeKeyValueStore;
  secureStore: FakeKeyValueStore;
  sqlite: FakeSqlite;
  webSocketClient: FakeWebSocketClient;
};

interface FakeAdapterOptions {
  platform?: Device['platform'];
  /** The in-memory server's `fetch`, or the global one for a real server. */
  fetch?: FetchFunction;
}

/** An empty phone for Node: on Wi-Fi, plugged in, in the foreground, with full photo access. */
export function createFakeAdapters({
  platform = 'ios',
  fetch = rejectRequest,
}: FakeAdapterOptions = {}): FakeAdapters {
  return {
    ...createPortableFakes({ platform, fetch }),
    keyValueStore: new FakeKeyValueStore(),
    secureStore: new FakeKeyValueStore(),
    sqlite: new FakeSqlite(),
    webSocketClient: new FakeWebSocketClient(),
  } satisfies Adapters;
}

async function rejectRequest(request: Request): Promise<Response> {
  throw new Error(`createFakeAdapters needs the fetch option to send ${request.url}`);
}
