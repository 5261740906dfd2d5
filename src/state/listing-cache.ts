import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';

import {
  buildDetailsKey,
  buildListingKey,
  DETAILS_KEY,
  LISTINGS_KEY,
  parseDetailsKey,
  parseListingKey,
} from './file-keys';
import { flattenPages } from './pagination';
import type { Schemas } from '../api/types';
import type { FileItem } from '../services/files/file-item';
import { applyMutations, type Listing } from '../services/offline/apply-mutations';
import type { QueuedMutation } from '../services/offline/file-mutation';

export type ListingData = InfiniteData<Schemas['FileItemPage'], string | undefined>;

export function buildListingData(items: FileItem[]): ListingData {
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
}

/** Without this, a listing would show the old state between the server's reply and its refetch. */
export function applyMutationToCache(queryClient: QueryClient, mutation: QueuedMutation): void {
  updateListings(queryClient, (items, listing) => applyMutations(items, [mutation], listing));
  if (mutation.type !== 'rename') return;
  for (const { id } of mutation.items) {
    queryClient.setQueriesData<Schemas['FileItemDetails']>(
      { queryKey: buildDetailsKey(id) },
      (details) => details && { ...details, name: mutation.name },
    );
  }
}

export function replaceOlderVersionsInCache(
  queryClient: QueryClient,
  files: readonly FileItem[],
): void {
  const filesById = new Map(files.map((file) => [file.id, file]));
  updateListings(queryClient, (items) =>
    items.map((item) => {
      const file = filesById.get(item.id);
      return file && file.version > item.version ? file : item;
    }),
  );
}

/** Keeps the names of purged and locked items out of listings that are not refetched. */
export function removeItemsFromCache(queryClient: QueryClient, itemIds: readonly string[]): void {
  if (itemIds.length === 0) return;
  const removedIds = new Set<string | null>(itemIds);
  updateListings(queryClient, (items) => items.filter((item) => !removedIds.has(item.id)));

  const isRemovedFolder = ({ queryKey }: Query) => {
    const listing = parseListingKey(queryKey);
    return listing.type === 'folder' && removedIds.has(listing.folderId);
  };
  queryClient.removeQueries({
    queryKey: LISTINGS_KEY,
    type: 'inactive',
    predicate: isRemovedFolder,
  });
  void queryClient.resetQueries({
    queryKey: DETAILS_KEY,
    predicate: ({ queryKey }) => removedIds.has(parseDetailsKey(queryKey)),
  });
}

/** Returns the most recently fetched listing of `folderId` in any sort order. */
export function findCachedFolder(
  queryClient: QueryClient,
  folderId: string | null,
): { items: FileItem[]; isComplete: boolean; updatedAt: number } | undefined {
  const [query] = queryClient
    .getQueryCache()
    .findAll({ queryKey: buildListingKey({ type: 'folder', folderId }) })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  const data = query && getListingData(query);
  if (!data) return undefined;
  return {
    items: flattenPages(data),
    isComplete: data.pages.at(-1)?.nextCursor === null,
    updatedAt: query.state.dataUpdatedAt,
  };
}

/** Returns each item of the cached folders once, as it was last fetched. */
export function listCachedItems(queryClient: QueryClient): FileItem[] {
  const items = queryClient
    .getQueryCache()
    .findAll({ queryKey: buildListingKey({ type: 'folder' }) })
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap((query) => getListingData(query)?.pages ?? [])
    .flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

function updateListings(
  queryClient: QueryClient,
  updateItems: (items: FileItem[], listing: Listing) => FileItem[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: LISTINGS_KEY })) {
    const data = getListingData(query);
    if (!data) continue;
    const previousItems = flattenPages(data);
    const items = updateItems(previousItems, parseListingKey(query.queryKey));
    if (shallow(items, previousItems)) continue;
    // `updatedAt` is kept because the offline banner shows it as the time of the last fetch.
    const options = { updatedAt: query.state.dataUpdatedAt };
    queryClient.setQueryData(query.queryKey, replaceItems(data, items), options);
  }
}

/** Keeps the page count, which tells a refetch how far the user has scrolled. */
function replaceItems({ pages, pageParams }: ListingData, items: FileItem[]): ListingData {
  const remainingItems = [...items];
  return {
    pageParams,
    pages: pages.map((page, index) => ({
      ...page,
      items:
        index === pages.length - 1 ? remainingItems : remainingItems.splice(0, page.items.length),
    })),
  };
}

function getListingData(query: Query): ListingData | undefined {
  return query.state.data as ListingData | undefined;
}
