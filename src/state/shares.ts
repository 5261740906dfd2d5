import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildListingKey } from './file-keys';
import { usePendingOverlay } from './file-mutations';
import { CURSOR_PAGINATION_OPTIONS, flattenPages } from './pagination';
import { queryKeys } from './query-keys';
import { PERSISTED_QUERY_OPTIONS } from './query-persistence';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { FileItem } from '../services/files/file-item';
import { MATCHES_LISTING } from '../services/offline/apply-mutations';
import { fetchItemShares, type Share } from '../services/sharing/share';

export const ACTIVITY_KEY = [...queryKeys.files, 'activity'] as const;
export const ITEM_SHARES_KEY = [...queryKeys.shares, 'item'] as const;

export type ShareDirection = 'with-me' | 'by-me';
export type SharedItem = FileItem & { shares?: Share[] };

/** Cached as a listing, so that pending mutations and lost access apply to it as to a folder. */
export function useSharedItemsQuery(
  direction: ShareDirection,
): UseInfiniteQueryResult<SharedItem[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: [...buildListingKey(MATCHES_LISTING), 'shared', direction],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const params = { query: { cursor } };
      const page = await unwrapResponse(api.GET(`/shared/${direction}`, { params, signal }));
      return { ...page, items: page.items.map(({ item, shares }) => ({ ...item, shares })) };
    },
    select: usePendingOverlay(MATCHES_LISTING),
  });
}

/** Has no data while `itemId` is undefined. */
export function useItemSharesQuery(itemId: string | undefined): UseQueryResult<Share[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...ITEM_SHARES_KEY, itemId],
    queryFn: itemId ? ({ signal }) => fetchItemShares(api, itemId, signal) : skipToken,
  });
}

/** Lists the user's own shares whose member is waiting for a decision. */
export function useEditRequestsQuery(): UseQueryResult<Share[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.shares, 'edit-requests'],
    queryFn: async ({ signal }) =>
      (await unwrapResponse(api.GET('/edit-requests', { signal }))).items,
  });
}

export function useActivityQuery(
  itemId: string,
): UseInfiniteQueryResult<Schemas['ActivityEntry'][]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: [...ACTIVITY_KEY, itemId],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/activity', { params: { query: { item: itemId, cursor } }, signal })),
    select: flattenPages,
  });
}
