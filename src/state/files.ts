import {
  type QueryFunctionContext,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from './device';
import { buildDetailsKey, buildListingKey } from './file-keys';
import { useIsCreationPending, usePendingOverlay } from './file-mutations';
import { buildListingData, findCachedFolder } from './listing-cache';
import { CURSOR_PAGINATION_OPTIONS } from './pagination';
import { queryKeys } from './query-keys';
import { PERSISTED_QUERY_OPTIONS } from './query-persistence';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import { NetworkError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { ViewPreferences } from '../services/files/file-browser';
import type { FileItem } from '../services/files/file-item';
import { createItemComparator } from '../services/files/sort-order';
import { type Listing, MATCHES_LISTING } from '../services/offline/apply-mutations';

const RECENT_FILE_COUNT = 10;

export type ListingQuery = UseInfiniteQueryResult<FileItem[]>;
type DetailsQuery = UseQueryResult<Schemas['FileItemDetails']>;

export function useViewPreferences(): ViewPreferences {
  return useStore(useAccount().fileBrowser.preferencesStore);
}

/** Lists the children of `folderId`, or of the root when it is null, with the pending mutations. */
export function useFolderItemsQuery(folderId: string | null): ListingQuery {
  const { api, offlineFiles } = useAccount();
  const queryClient = useQueryClient();
  const { sortOrder } = useViewPreferences();
  const isOnline = useIsOnline();
  const isCreationPending = useIsCreationPending(folderId);
  const listing = useMemo<Listing>(
    () => ({ type: 'folder', folderId, sortOrder }),
    [folderId, sortOrder],
  );

  /** A listing in another order lets sorting work at once, and offline. */
  function getInitialData() {
    if (isCreationPending) return buildListingData([]);
    const cachedFolder = findCachedFolder(queryClient, folderId);
    if (!cachedFolder || (isOnline && !cachedFolder.isComplete)) return undefined;
    return buildListingData(cachedFolder.items.sort(createItemComparator(sortOrder)));
  }

  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: buildListingKey(listing),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { parent: folderId, cursor, ...sortOrder };
      try {
        return await unwrapResponse(api.GET('/files', { params: { query }, signal }));
      } catch (error) {
        if (!(error instanceof NetworkError) || folderId === null || cursor) throw error;
        if (isOnline && findCachedFolder(queryClient, folderId)) throw error;
        // Unlike a cached listing, a pin's is complete and names the versions on the phone.
        const items = await offlineFiles.listChildren(folderId);
        if (items.length === 0) throw error;
        return { items: items.sort(createItemComparator(sortOrder)), nextCursor: null };
      }
    },
    enabled: !isCreationPending,
    initialData: getInitialData,
    initialDataUpdatedAt: () => findCachedFolder(queryClient, folderId)?.updatedAt,
    select: usePendingOverlay(listing),
  });
}

export function useRecentFilesQuery(): ListingQuery {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...CURSOR_PAGINATION_OPTIONS,
    queryKey: [...buildListingKey(MATCHES_LISTING), 'recent'],
    queryFn: ({ pageParam: cursor, signal }) => {
      const query = { cursor, limit: RECENT_FILE_COUNT };
      return unwrapResponse(api.GET('/files/recent', { params: { query }, signal }));
    },
    select: usePendingOverlay(MATCHES_LISTING),
  });
}

/** Has no data for the root, whose `itemId` is null, or for a folder whose creation is pending. */
export function useItemDetailsQuery(itemId: string | null): DetailsQuery {
  return useQuery({ queryKey: buildDetailsKey(itemId), queryFn: useDetailsFetcher(itemId) });
}

/** Only the details of opened folders are persisted: those of files would crowd out the listings. */
export function useFolderDetailsQuery(folderId: string | null): DetailsQuery {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...buildDetailsKey(folderId), 'persisted'],
    queryFn: useDetailsFetcher(folderId),
  });
}

function useDetailsFetcher(id: string | null) {
  const { api } = useAccount();
  const isCreationPending = useIsCreationPending(id);
  if (id === null || isCreationPending) return skipToken;
  return ({ signal }: QueryFunctionContext) =>
    unwrapResponse(api.GET('/files/{id}', { params: { path: { id } }, signal }));
}

export function useFolderSummaryQuery({
  id,
  kind,
}: FileItem): UseQueryResult<Schemas['FolderSummary']> {
  const { api } = useAccount();
  const isCreationPending = useIsCreationPending(id);
  return useQuery({
    queryKey: [...queryKeys.files, 'summary', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/files/{id}/summary', { params: { path: { id } }, signal })),
    enabled: kind === 'folder' && !isCreationPending,
  });
}

/** Null until the server has made the thumbnail. The version makes new content a new cache entry. */
export function useThumbnailSource({
  id,
  version,
  thumbnailState,
}: Pick<FileItem, 'id' | 'version' | 'thumbnailState'>): ImageSource | null {
  const { api } = useAccount();
  return useMemo(
    () =>
      thumbnailState === 'ready'
        ? api.getRemoteSource(`/files/${id}/thumbnail?version=${version}`)
        : null,
    [api, id, version, thumbnailState],
  );
}
