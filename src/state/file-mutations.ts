import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { findCachedFolder, type ListingData } from './listing-cache';
import { flattenPages } from './pagination';
import { useAccount } from './services-context';
import type { FileItem } from '../services/files/file-item';
import { applyMutations, type Listing } from '../services/offline/apply-mutations';
import { includesItem, isCreationPending } from '../services/offline/file-mutation';
import type { Refusal } from '../services/offline/refusals';

/** Returns a query's `select`, which shows the pending mutations. `listing` must be memoized. */
export function usePendingOverlay(listing: Listing): (data: ListingData) => FileItem[] {
  const pending = useStore(useAccount().mutationQueue.store, (state) => state.pending);
  return useCallback(
    (data) => applyMutations(flattenPages(data), pending, listing),
    [pending, listing],
  );
}

export function useIsItemPending(itemId: string): boolean {
  return useStore(useAccount().mutationQueue.store, ({ pending }) =>
    pending.some((mutation) => includesItem(mutation, itemId)),
  );
}

/** True for a new folder that the server does not have yet. */
export function useIsCreationPending(itemId: string | null): boolean {
  return useStore(useAccount().mutationQueue.store, ({ pending }) =>
    isCreationPending(pending, itemId),
  );
}

export function useRefusals(): readonly Refusal[] {
  return useStore(useAccount().mutationQueue.store, (state) => state.refusals);
}

/** Returns the name from the latest pending rename of the item. */
export function usePendingName(itemId: string | null): string | undefined {
  return useStore(useAccount().mutationQueue.store, ({ pending }) =>
    pending
      .filter((mutation) => mutation.type === 'rename')
      .filter((mutation) => includesItem(mutation, itemId))
      .map(({ name }) => name)
      .at(-1),
  );
}

/** Returns a function that lists a folder from the cache and the queue, without a request. */
export function useListKnownChildren(): (folderId: string | null) => FileItem[] {
  const { fileBrowser, mutationQueue } = useAccount();
  const queryClient = useQueryClient();
  return (folderId) => {
    const { sortOrder } = fileBrowser.preferencesStore.getState();
    const { pending } = mutationQueue.store.getState();
    const cachedItems = findCachedFolder(queryClient, folderId)?.items ?? [];
    return applyMutations(cachedItems, pending, { type: 'folder', folderId, sortOrder });
  };
}
