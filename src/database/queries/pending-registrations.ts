import { BACKUP_ASSET_JSON, type BackupAsset } from './backup-assets';
import { type Database, selectJsonRows, type SqlExecutor } from '../database';

interface PendingRegistration {
  asset: BackupAsset;
  /** The key from before an edit. Null if it is unchanged, or another asset still has it. */
  replacesAssetKey: string | null;
  revision: number;
}

/**
 * An upload links its file to one asset. Queues those of `assetIds` that no upload of their own
 * would describe in full: assets that share a resource, and assets that are partly stored.
 */
export async function insertSharedResourceRegistrations(
  database: SqlExecutor,
  assetIds: readonly string[],
): Promise<void> {
  await database.runStatement(
    `WITH batch AS (
       SELECT asset_id, sha256 FROM resources WHERE asset_id IN (SELECT value FROM json_each(?))
     ),
     shared_hashes AS (
       SELECT sha256 FROM resources WHERE sha256 IN (SELECT sha256 FROM batch)
       GROUP BY sha256 HAVING count(*) > 1
     )
     INSERT OR IGNORE INTO pending_registrations (asset_id)
     SELECT asset_id FROM resources WHERE sha256 IN shared_hashes
     UNION
     SELECT asset_id FROM batch CROSS JOIN hash_states USING (sha256) CROSS JOIN assets ON id = asset_id
     WHERE state = 'stored' AND cloud_state != 'stored'`,
    [JSON.stringify(assetIds)],
  );
}

/** Returns only assets whose resources are all stored, since a registration names each of them. */
export function selectPendingRegistrations(
  database: SqlExecutor,
  limit: number,
): Promise<PendingRegistration[]> {
  return selectJsonRows(
    database,
    `SELECT json_object(
       'asset', ${BACKUP_ASSET_JSON},
       'replacesAssetKey', iif(
         EXISTS (SELECT 1 FROM assets WHERE asset_key = previous_asset_key), NULL, previous_asset_key
       ),
       'revision', revision
     ) AS json
     FROM pending_registrations AS pending CROSS JOIN assets AS item ON item.id = pending.asset_id
     WHERE cloud_state = 'stored' LIMIT ?`,
    [limit],
  );
}

/** A registration whose asset changed again meanwhile stays, and replaces the key just sent. */
export function completeRegistrations(
  database: Database,
  registrations: readonly PendingRegistration[],
): Promise<void> {
  const sentJson = JSON.stringify(
    registrations.map(({ asset: { id, assetKey }, revision }) => ({ id, assetKey, revision })),
  );
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `DELETE FROM pending_registrations
       WHERE (asset_id, revision) IN (SELECT value ->> 'id', value ->> 'revision' FROM json_each(?))`,
      [sentJson],
    );
    await transaction.runStatement(
      `UPDATE pending_registrations SET previous_asset_key = value ->> 'assetKey'
       FROM json_each(?) WHERE asset_id = value ->> 'id'`,
      [sentJson],
    );
  });
}
