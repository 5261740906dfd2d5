import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { DETAILS_KEY, LISTINGS_KEY } from './file-keys';
import { type ListingData, removeItemsFromCache } from './listing-cache';
import { flattenPages } from './pagination';
import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import { ACTIVITY_KEY } from './shares';
import { throttleRefresh } from './throttle-refresh';
import type { FileItem } from '../services/files/file-item';
import { findRevokedItemIds } from '../services/sharing/revoked-items';

const REFRESH_INTERVAL_MS = 500;
/** The check lists every cached folder of another owner. */
const ACCESS_CHECK_INTERVAL_MS = 2_000;

/** Keeps members, requests and viewers current, and drops items whose access has ended. */
export function useShareSync(): void {
  useShareEvents();
  useRevokedItemRemoval();
}

function useShareEvents(): void {
  const { changeFeed, liveEvents } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    const { presence, revokedItems, shares } = queryKeys;
    const refreshShares = throttleRefresh(queryClient, shares, REFRESH_INTERVAL_MS);
    const refreshPresence = throttleRefresh(queryClient, presence, REFRESH_INTERVAL_MS);
    const checkAccess = throttleRefresh(queryClient, revokedItems, ACCESS_CHECK_INTERVAL_MS);

    const subscriptions = [
      liveEvents.addListener((type) => {
        const mayAffectAccess = type === 'shares_changed' || type === 'ready';
        if (mayAffectAccess) checkAccess();
        // A view also changes the member's `lastViewedAt`.
        if (mayAffectAccess || type === 'presence_changed') {
          refreshShares();
          refreshPresence();
        }
      }),
      // Renaming, trashing or restoring a shared item changes its edit requests.
      changeFeed.addListener((changes) => {
        if (changes === 'all' || changes.some(({ item }) => !item || item.isShared)) {
          refreshShares();
        }
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [changeFeed, liveEvents, queryClient]);
}

/** As a query, the check also runs once the cache is restored, on reconnecting and on resuming. */
function useRevokedItemRemoval(): void {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { data: revokedIds } = useQuery({
    queryKey: queryKeys.revokedItems,
    queryFn: ({ client, signal }) => findRevokedItemIds(api, listAllCachedItems(client), signal),
    // The same items can be shared and revoked again, which must rerun the effect.
    structuralSharing: false,
  });

  useEffect(() => {
    if (!revokedIds?.length) return;
    removeItemsFromCache(queryClient, revokedIds);
    void queryClient.resetQueries({
      queryKey: ACTIVITY_KEY,
      predicate: ({ queryKey }) => revokedIds.some((id) => queryKey.includes(id)),
    });
    // An item that only moved within the share comes back in its new folder.
    void queryClient.invalidateQueries({ queryKey: LISTINGS_KEY });
  }, [queryClient, revokedIds]);
}

function listAllCachedItems(queryClient: QueryClient): FileItem[] {
  const listings = queryClient.getQueriesData<ListingData>({ queryKey: LISTINGS_KEY });
  const details = queryClient.getQueriesData<FileItem>({ queryKey: DETAILS_KEY });
  return [
    ...listings.flatMap(([, listing]) => (listing ? flattenPages(listing) : [])),
    ...details.flatMap(([, item]) => item ?? []),
  ];
}
