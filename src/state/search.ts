import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { useIsOnline } from './device';
import { buildListingKey } from './file-keys';
import { usePendingOverlay } from './file-mutations';
import type { ListingQuery } from './files';
import { listCachedItems } from './listing-cache';
import { CURSOR_PAGINATION_OPTIONS } from './pagination';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { waitForDelay } from '../lib/delay';
import { matchesSearch } from '../services/files/name-search';
import { MATCHES_LISTING, mergePendingItems } from '../services/offline/apply-mutations';

const DEBOUNCE_DELAY_MS = 200;
/** The server's limit, which is also that of a name. */
const MAX_SEARCH_LENGTH = 255;

/** Offline it searches the cached folders. */
export function useSearchQuery(
  searchText: string,
  categories: Schemas['FileCategory'][],
): ListingQuery {
  const { api, mutationQueue } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const trimmedText = [...searchText.trim()].slice(0, MAX_SEARCH_LENGTH).join('');

  function searchCachedItems(): Schemas['FileItemPage'] {
    const { pending } = mutationQueue.store.getState();
    const items = mergePendingItems(listCachedItems(queryClient), pending)
      .filter(({ category }) => categories.length === 0 || categories.includes(category))
      .filter(({ name }) => matchesSearch(name, trimmedText));
    return { items, nextCursor: null };
  }

  return useInfiniteQuery({
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: [...buildListingKey(MATCHES_LISTING), 'search', trimmedText, categories, isOnline],
    queryFn: async ({ pageParam: cursor, signal }) => {
      // The next keystroke changes the key, which aborts this wait.
      if (!cursor) await waitForDelay(DEBOUNCE_DELAY_MS, signal);
      if (!isOnline) return searchCachedItems();
      const query = { q: trimmedText, category: categories, cursor };
      return unwrapResponse(api.GET('/search', { params: { query }, signal }));
    },
    placeholderData: keepPreviousData,
    select: usePendingOverlay(MATCHES_LISTING),
  });
}
