import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isTransientError } from '../api/errors';

const MAX_RETRY_COUNT = 1;

/**
 * Nothing is paused while offline. A request fails with `NetworkError`, as it does when the server
 * is unreachable, so a screen has one failure path, and queries of local data keep working.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetryQuery },
      // The variables of a finished mutation can hold a secret, such as a sign-in code.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function shouldRetryQuery(retryCount: number, error: Error): boolean {
  return isTransientError(error) && onlineManager.isOnline() && retryCount < MAX_RETRY_COUNT;
}
