import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '../interfaces/key-value-store';
import { QUERY_CACHE_KEY } from '../services/account-storage';

/** Android cannot read back an AsyncStorage value of more than 2 MB. */
const MAX_CACHE_LENGTH = 1_000_000;
const MAX_PAGE_COUNT = 3;
/** Change it when the shape of a persisted reply changes; the stored cache is then discarded. */
const CACHE_VERSION = '1';

type DehydratedQuery = DehydratedState['queries'][number];

/** Spread into a query's options to keep its data, unencrypted, for a cold start offline. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

export function createPersistOptions(
  storage: KeyValueStore,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: skipUnchangedWrites(
      createAsyncStoragePersister({ storage, key: QUERY_CACHE_KEY, serialize: serializeClient }),
    ),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
    dehydrateOptions: {
      // The default drops a query whose refetch failed, which is when its data is needed most.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

/** react-query persists after every cache event, also those of queries that are not persisted. */
function skipUnchangedWrites(persister: Persister): Persister {
  let persistedVersions = '';
  return {
    ...persister,
    async persistClient(client) {
      const versions = client.clientState.queries
        .map((query) => `${query.queryHash}:${query.state.dataUpdateCount}`)
        .join();
      if (versions !== persistedVersions) {
        persistedVersions = versions;
        await persister.persistClient(client);
      }
    },
  };
}

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH`. */
function serializeClient(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);

  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    // A pinned or re-sorted folder is a single page, however many items it has.
    if (length > MAX_CACHE_LENGTH) continue;
    totalLength += length;
    if (totalLength > MAX_CACHE_LENGTH) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Drops the pages after `MAX_PAGE_COUNT`, and errors, which lose their class in JSON. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data) ? trimPages(data) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function trimPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
