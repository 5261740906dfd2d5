import { ChangeFeed } from './change-feed';
import { LiveEvents } from './live-events';
import type { ApiClient } from '../../api/client';
import type { Adapters } from '../../interfaces/adapters';
import type { KeyValueStore } from '../../interfaces/key-value-store';
import type { LibraryService } from '../library/library-service';
import { loadMutationQueue, type MutationQueue } from '../offline/mutation-queue';

interface SyncDependencies {
  adapters: Pick<Adapters, 'crypto' | 'webSocketClient'>;
  api: ApiClient;
  library: LibraryService;
  storage: KeyValueStore;
}

export interface SyncServices {
  changeFeed: ChangeFeed;
  liveEvents: LiveEvents;
  mutationQueue: MutationQueue;
}

export async function createSyncServices({
  adapters,
  api,
  library,
  storage,
}: SyncDependencies): Promise<SyncServices> {
  const changeFeed = new ChangeFeed(api, storage);
  const liveEvents = new LiveEvents(api, adapters.webSocketClient);
  const mutationQueue = await loadMutationQueue({ api, crypto: adapters.crypto, storage });

  mutationQueue.addAppliedListener(() => changeFeed.requestPull());
  changeFeed.addListener(async (changes) => {
    if (changes === 'all') return library.refreshCloudStates('all');
    const hashes = changes.flatMap(({ sha256 }) => sha256 ?? []);
    if (hashes.length > 0) await library.refreshCloudStates(hashes);
  });
  return { changeFeed, liveEvents, mutationQueue };
}
