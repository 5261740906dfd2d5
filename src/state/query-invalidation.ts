import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { subscribeToFileChanges } from './file-invalidation';
import { queryKeys } from './query-keys';
import { throttleRefresh } from './throttle-refresh';
import type { Unsubscribe } from '../interfaces/subscription';
import type { AccountServices } from '../services/account-services';

const LOCAL_REFRESH_INTERVAL_MS = 250;
/** Cleanup's queries read the whole library index. */
const CLEANUP_REFRESH_INTERVAL_MS = 1_000;
const SERVER_REFRESH_INTERVAL_MS = 2_000;

/** Refreshes the queries whose data the account's services change in the background. */
export function subscribeToServiceChanges(
  account: AccountServices,
  queryClient: QueryClient,
): Unsubscribe {
  const { library, backup } = account;
  const refreshLibrary = throttleRefresh(queryClient, queryKeys.library, LOCAL_REFRESH_INTERVAL_MS);
  const refreshBackup = throttleRefresh(queryClient, queryKeys.backup, LOCAL_REFRESH_INTERVAL_MS);
  const refreshCleanup = throttleRefresh(
    queryClient,
    queryKeys.cleanup,
    CLEANUP_REFRESH_INTERVAL_MS,
  );
  const refreshFiles = throttleRefresh(queryClient, queryKeys.files, SERVER_REFRESH_INTERVAL_MS);
  const refreshPlan = throttleRefresh(queryClient, queryKeys.plan, SERVER_REFRESH_INTERVAL_MS);

  const subscriptions = [
    subscribeToRevision(account.purchases.store, refreshPlan),
    account.cleanup.scanner.store.subscribe((state, previousState) => {
      const hasHashingEnded = previousState.progress !== null && state.progress === null;
      // Unthrottled, or an empty state would appear between the progress bar and the results.
      if (hasHashingEnded) void queryClient.invalidateQueries({ queryKey: queryKeys.cleanup });
      else if (state.revision !== previousState.revision) refreshCleanup();
    }),
    ...subscribeToFileChanges(account, queryClient, { refreshFiles, refreshPlan }),
    subscribeToRevision(library.store, refreshLibrary),
    subscribeToRevision(backup.statusStore, refreshBackup),
    backup.statusStore.subscribe((status, previousStatus) => {
      if (status.verifiedCount !== previousStatus.verifiedCount) {
        refreshFiles();
        refreshPlan();
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function subscribeToRevision(
  store: Pick<StoreApi<{ revision: number }>, 'subscribe'>,
  listener: () => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) listener();
  });
}
