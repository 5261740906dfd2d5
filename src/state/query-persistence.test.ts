import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions, PERSISTED_QUERY_OPTIONS } from './query-persistence';
import { FakeKeyValueStore } from '../../test/fakes/fake-key-value-store';

function createCache() {
  const storage = new FakeKeyValueStore();
  const queryClient = new QueryClient();
  const persistOptions = createPersistOptions(storage);
  const saveCache = () => persistQueryClientSave({ ...persistOptions, queryClient });

  return {
    storage,
    queryClient,
    saveCache,
    fetchPersistedQuery: (name, queryFn) =>
      queryClient.prefetchQuery({ ...PERSISTED_QUERY_OPTIONS, queryKey: [name], queryFn }),
    async restartClient() {
      await saveCache();
      const restoredClient = new QueryClient();
      await persistQueryClientRestore({ ...persistOptions, queryClient: restoredClient });
      return restoredClient;
    },
  };
}

it('restores a persisted query', async () => {
  const cache = createCache();
  await cache.fetchPersistedQuery('plan', () => 'free');

  const restoredClient = await cache.restartClient();

  expect(restoredClient.getQueryData(['plan'])).toBe('free');
});

it('stores no query that has not opted in', async () => {
  const cache = createCache();
  await cache.fetchPersistedQuery('plan', () => 'free');
  cache.queryClient.setQueryData(['locked-files'], ['passport.pdf']);

  const restoredClient = await cache.restartClient();

  expect(restoredClient.getQueryData(['locked-files'])).toBeUndefined();
});

it('keeps the data of a query whose refetch failed', async () => {
  const cache = createCache();
  await cache.fetchPersistedQuery('plan', () => 'free');
  await cache.fetchPersistedQuery('plan', () => Promise.reject(new Error('No response')));

  const restoredClient = await cache.restartClient();

  expect(restoredClient.getQueryState(['plan'])).toMatchObject({ status: 'success', data: 'free' });
});

it('drops the least recently fetched query when the cache is too large', async () => {
  const cache = createCache();
  const listing = 'x'.repeat(600_000);
  await cache.fetchPersistedQuery('old', () => listing);
  await cache.fetchPersistedQuery('new', () => listing);
  cache.queryClient.setQueryData(['old'], listing, { updatedAt: 1 });

  const restoredClient = await cache.restartClient();

  expect(restoredClient.getQueriesData({})).toEqual([[['new'], listing]]);
});

it('keeps older queries when the newest one alone is too large', async () => {
  const cache = createCache();
  await cache.fetchPersistedQuery('plan', () => 'free');
  cache.queryClient.setQueryData(['plan'], 'free', { updatedAt: 1 });
  await cache.fetchPersistedQuery('files', () => 'x'.repeat(1_000_000));

  const restoredClient = await cache.restartClient();

  expect(restoredClient.getQueriesData({})).toEqual([[['plan'], 'free']]);
});

it('stores the first three pages of an infinite query', async () => {
  const cache = createCache();
  await cache.fetchPersistedQuery('files', () => ({
    pages: [1, 2, 3, 4],
    pageParams: [0, 1, 2, 3],
  }));

  const restoredClient = await cache.restartClient();

  expect(restoredClient.getQueryData(['files'])).toEqual({
    pages: [1, 2, 3],
    pageParams: [0, 1, 2],
  });
});

it('does not write again when only unpersisted queries have changed', async () => {
  const cache = createCache();
  await cache.fetchPersistedQuery('plan', () => 'free');
  await cache.saveCache();
  const setItem = jest.spyOn(cache.storage, 'setItem');

  cache.queryClient.setQueryData(['backup'], []);
  await cache.saveCache();

  expect(setItem).not.toHaveBeenCalled();
});
