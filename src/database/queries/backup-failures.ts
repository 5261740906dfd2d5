import type { AssetVersion } from '../../interfaces/media-library';
import { hasRows, type SqlExecutor } from '../database';

export type FailureReason =
  'unreadable' | 'device_storage_full' | 'hash_mismatch' | 'too_large' | 'upload_failed' | 'quota';

/** The quota that `item` still needs. An unfinished upload has reserved its size already. */
const REQUIRED_BYTES = `(
  SELECT total(resources.size_bytes) FROM resources JOIN hash_states USING (sha256)
  WHERE resources.asset_id = item.id AND hash_states.state NOT IN ('stored', 'corrupt')
    AND sha256 NOT IN (SELECT sha256 FROM backup_uploads)
)`;

/** Skips an asset that has changed since the attempt, because its new version has not failed. */
export async function insertFailures(
  database: SqlExecutor,
  assets: readonly AssetVersion[],
  reason: FailureReason,
): Promise<void> {
  await database.runStatement(
    `REPLACE INTO backup_failures (asset_id, reason, failed_at)
     SELECT assets.id, ?, ? FROM json_each(?)
     CROSS JOIN assets ON assets.id = value ->> 'id' AND modified_at = value ->> 'modifiedAt'`,
    [reason, Date.now(), JSON.stringify(assets)],
  );
}

/** Leaves the `quota` failures, which only free space can clear. */
export async function deleteFailures(
  database: SqlExecutor,
  { minAgeMs }: { minAgeMs: number },
): Promise<void> {
  await database.runStatement(
    `DELETE FROM backup_failures WHERE reason != 'quota' AND abs(? - failed_at) >= ?`,
    [Date.now(), minAgeMs],
  );
}

export function hasQuotaFailures(database: SqlExecutor): Promise<boolean> {
  return hasRows(database, `SELECT 1 FROM backup_failures WHERE reason = 'quota'`);
}

/** Takes every asset that needs more than `freeBytes` out of the queue. */
export async function insertQuotaFailures(database: SqlExecutor, freeBytes: number): Promise<void> {
  await database.runStatement(
    `INSERT INTO backup_failures (asset_id, reason, failed_at)
     SELECT id, 'quota', ? FROM backup_items AS item
     WHERE state = 'queued' AND cloud_state != 'unknown' AND ${REQUIRED_BYTES} > ?`,
    [Date.now(), freeBytes],
  );
}

/** Returns every asset that fits in `freeBytes` to the queue. */
export async function deleteQuotaFailures(database: SqlExecutor, freeBytes: number): Promise<void> {
  await database.runStatement(
    `DELETE FROM backup_failures WHERE reason = 'quota' AND EXISTS (
       SELECT 1 FROM assets AS item
       WHERE item.id = backup_failures.asset_id AND ${REQUIRED_BYTES} <= ?
     )`,
    [freeBytes],
  );
}
