import type { QueryClient } from '@tanstack/react-query';

import { LISTINGS_KEY } from './file-keys';
import {
  applyMutationToCache,
  removeItemsFromCache,
  replaceOlderVersionsInCache,
} from './listing-cache';
import type { Unsubscribe } from '../interfaces/subscription';
import type { AccountServices } from '../services/account-services';

/** Keeps the cached listings and the plan in step with this phone's and other devices' changes. */
export function subscribeToFileChanges(
  { changeFeed, liveEvents, mutationQueue, offlineFiles }: AccountServices,
  queryClient: QueryClient,
  { refreshFiles, refreshPlan }: { refreshFiles: () => void; refreshPlan: () => void },
): Unsubscribe[] {
  return [
    mutationQueue.addAppliedListener((mutation) => {
      // A fetch in progress may have read the old state, so it is restarted.
      void queryClient.invalidateQueries({ queryKey: LISTINGS_KEY, fetchStatus: 'fetching' });
      applyMutationToCache(queryClient, mutation);
      refreshFiles();
    }),
    changeFeed.addListener((changes) => {
      if (changes === 'all') {
        queryClient.removeQueries({ queryKey: LISTINGS_KEY, type: 'inactive' });
      } else {
        const removedIds = changes.filter(({ item }) => item === null).map(({ itemId }) => itemId);
        removeItemsFromCache(queryClient, removedIds);
      }
      refreshFiles();
      refreshPlan();
    }),
    // A pinned file's new version replaces its old copy, which a closed folder may still list.
    offlineFiles.store.subscribe(({ pins, listingRevision }, previousState) => {
      if (listingRevision === previousState.listingRevision) return;
      const pinnedItems = pins.map(({ item }) => item);
      replaceOlderVersionsInCache(queryClient, pinnedItems);
    }),
    // The change feed does not cover items of other owners.
    liveEvents.addListener((type) => {
      if (type === 'shared_files_changed' || type === 'shares_changed' || type === 'ready') {
        refreshFiles();
      }
    }),
  ];
}
