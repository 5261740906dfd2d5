import type { PrivateAreaDependencies } from './private-context';
import { RetryingTask } from '../../api/retrying-task';
import type { Schemas } from '../../api/types';

/**
 * Drops what the phone remembers of a file once it is locked. It follows the change feed, because
 * a file may be locked on another device, or just before this process is killed.
 */
export function startPlaintextCacheEvictor({
  adapters: { imageCache },
  changeFeed,
  library,
  uploadQueue,
}: PrivateAreaDependencies): { stop: () => Promise<void> } {
  // Finds the phone copies that are now excluded. It reads every hash, so the feed does not wait.
  const refreshTask = new RetryingTask('Refresh of cloud states', () =>
    library.refreshCloudStates('all'),
  );

  changeFeed.addListener(async (changes) => {
    if (changes === 'all') return imageCache.clearImages();
    if (!changes.some(mayBeLocking)) return;
    refreshTask.runInBackground();
    // The list of finished uploads keeps names and hashes.
    await Promise.all([imageCache.clearImages(), uploadQueue.clearCompleted()]);
  });
  return { stop: () => refreshTask.dispose() };
}

/** The tombstone of a locked file has no hash. Neither has that of a purged folder. */
function mayBeLocking({ item, sha256 }: Schemas['Change']): boolean {
  return item === null && sha256 === null;
}
