import type { DownloadCache } from './download-cache';
import { fetchVisibleItem } from './list-tree';
import type { ApiClient } from '../../api/client';
import type { Database } from '../../database/database';
import { selectCachedItemIds } from '../../database/queries/downloads';
import { forEachConcurrently } from '../../lib/concurrency';

const REQUEST_CONCURRENCY = 4;

/**
 * Asks the server about each cached file and evicts those that the account can no longer see. The
 * change feed normally reports owned files, and syncing a pin covers that pin's files.
 */
export async function evictRevokedDownloads(
  { api, database, downloads }: { api: ApiClient; database: Database; downloads: DownloadCache },
  { isOwned, signal }: { isOwned: boolean; signal?: AbortSignal },
): Promise<void> {
  await forEachConcurrently(
    await selectCachedItemIds(database, { isOwned }),
    { concurrency: REQUEST_CONCURRENCY, signal },
    async (itemId, itemSignal) => {
      if (!(await fetchVisibleItem(api, itemId, itemSignal))) await downloads.evictItems([itemId]);
    },
  );
}
