import { type Database, type SqlExecutor } from '../database';

/** An `unchecked` asset awaits hashing or its lookup; an `uploadable` one has had both. */
type QueueStage = 'unchecked' | 'uploadable';

const STAGE_CONDITIONS: Record<QueueStage, string> = {
  unchecked: `cloud_state = 'unknown'`,
  uploadable: `cloud_state NOT IN ('unknown', 'stored')`,
};

export interface QueuedAsset {
  id: string;
  sizeBytes: number;
}

/** Returns the requested assets first, then the newest. Each of the two groups stops at `limit`. */
export async function selectQueuedAssets(
  database: SqlExecutor,
  stage: QueueStage,
  limit: number,
): Promise<QueuedAsset[]> {
  // Two queries stop early in an index; one query ordered by both keys would sort the whole queue.
  const selectGroup = (condition: string) =>
    database.selectRows<QueuedAsset>(
      `SELECT id, size_bytes AS sizeBytes FROM backup_items
       WHERE state = 'queued' AND ${STAGE_CONDITIONS[stage]} AND ${condition}
       ORDER BY captured_at DESC, id LIMIT ?`,
      [limit],
    );
  const requestedAssets = await selectGroup('id IN backup_requests');
  const otherAssets = await selectGroup('id NOT IN backup_requests');
  return [...requestedAssets, ...otherAssets];
}

export async function selectQueuedAssetIds(
  database: SqlExecutor,
  stage: QueueStage,
  limit: number,
): Promise<string[]> {
  return (await selectQueuedAssets(database, stage, limit)).map((asset) => asset.id);
}

/** Queues the assets whatever their album, their last failure, or their removal from the cloud. */
export function insertBackupRequests(
  database: Database,
  assetIds: readonly string[],
): Promise<void> {
  const assetIdsJson = JSON.stringify(assetIds);
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT OR IGNORE INTO backup_requests (asset_id)
       SELECT id FROM assets
       WHERE id IN (SELECT value FROM json_each(?)) AND cloud_state NOT IN ('stored', 'excluded')`,
      [assetIdsJson],
    );
    await transaction.runStatement(
      'DELETE FROM backup_failures WHERE asset_id IN (SELECT value FROM json_each(?))',
      [assetIdsJson],
    );
  });
}

export async function deleteBackupRequests(database: SqlExecutor): Promise<void> {
  await database.runStatement('DELETE FROM backup_requests');
}
