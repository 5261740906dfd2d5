import { type QueryClient, type QueryKey, timeoutManager } from '@tanstack/react-query';

/**
 * Returns a function that invalidates `queryKey` at most once per `intervalMs`. It never cancels a
 * fetch, because a stream of changes would then keep a slow query from ever finishing.
 */
export function throttleRefresh(
  queryClient: QueryClient,
  queryKey: QueryKey,
  intervalMs: number,
): () => void {
  let isStale = false;
  let isRefreshing = false;

  async function refreshUntilCurrent(): Promise<void> {
    isRefreshing = true;
    while (isStale) {
      // A fetch in progress may have read its data before the change, so it needs another pass.
      isStale = queryClient.isFetching({ queryKey }) > 0;
      await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      await new Promise((resolve) => timeoutManager.setTimeout(resolve, intervalMs));
    }
    isRefreshing = false;
  }

  return () => {
    isStale = true;
    if (!isRefreshing) void refreshUntilCurrent();
  };
}
