import { type ApiClient, unwrapResponse } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import type { Schemas } from '../../api/types';
import { splitIntoBatches } from '../../lib/batches';
import type { BackupService } from '../backup/backup-service';
import type { FileItem } from '../files/file-item';
import type { SyncServices } from '../sync/sync-services';

export type PurgeTarget = readonly FileItem[] | 'all';

interface PurgeDependencies extends Pick<SyncServices, 'changeFeed' | 'mutationQueue'> {
  api: ApiClient;
  backup: BackupService;
}

/** Needs the server: an irreversible deletion is never queued for later. */
export async function purgeTrash(
  { api, backup, changeFeed, mutationQueue }: PurgeDependencies,
  target: PurgeTarget,
): Promise<Schemas['PurgeResult']> {
  // An item whose restore is pending is still in the server's trash.
  const refusalCount = mutationQueue.store.getState().refusals.length;
  await mutationQueue.flush();
  if (mutationQueue.store.getState().refusals.length > refusalCount) {
    throw new Error('A pending mutation was refused, so the trash differs from the confirmed one');
  }
  const result =
    target === 'all' ? await unwrapResponse(api.DELETE('/trash')) : await purgeItems(api, target);
  changeFeed.requestPull();
  // Backup may have been waiting for the freed space.
  await backup.retryFailures();
  return result;
}

async function purgeItems(
  api: ApiClient,
  items: readonly FileItem[],
): Promise<Schemas['PurgeResult']> {
  const totals = { purgedCount: 0, heldCount: 0 };
  for (const batch of splitIntoBatches(items, MAX_ITEMS_PER_REQUEST)) {
    const body = { ids: batch.map(({ id }) => id) };
    const { purgedCount, heldCount } = await unwrapResponse(api.POST('/trash/purge', { body }));
    totals.purgedCount += purgedCount;
    totals.heldCount += heldCount;
  }
  return totals;
}
