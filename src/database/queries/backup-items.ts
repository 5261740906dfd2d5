import type { FailureReason } from './backup-failures';
import type { MediaAsset } from '../../interfaces/media-library';
import { selectSingleRow, type SqlExecutor } from '../database';

/** `trashed` and `deleted` mean that the owner removed the cloud copy. */
export type SkipReason = FailureReason | 'trashed' | 'deleted';

export type BackupListName = 'queued' | 'skipped' | 'verified';

export interface BackupItem {
  assetId: string;
  fileName: string;
  mediaType: MediaAsset['mediaType'];
  capturedAt: number;
  durationMs: number | null;
  sizeBytes: number;
  /** The bytes that the server has acknowledged. They survive a restart. */
  uploadedBytes: number;
  state: 'queued' | 'verified' | SkipReason;
}

export interface BackupTotals {
  totalCount: number;
  verifiedCount: number;
  queuedCount: number;
  overQuotaCount: number;
  /** Items whose owner trashed or deleted the cloud copy. */
  removedCount: number;
  totalBytes: number;
  verifiedBytes: number;
  queuedBytes: number;
  /** The part of `queuedBytes` that unfinished uploads have sent. */
  uploadedBytes: number;
  /** The selected albums that still exist. */
  albumCount: number;
}

const LIST_CONDITIONS: Record<BackupListName, string> = {
  queued: `cloud_state != 'stored' AND state = 'queued'`,
  skipped: `cloud_state != 'stored' AND state != 'queued'`,
  verified: `cloud_state = 'stored'`,
};

/** Lists the newest items first. */
export function selectBackupItems(
  database: SqlExecutor,
  listName: BackupListName,
  limit: number,
): Promise<BackupItem[]> {
  return database.selectRows(
    `SELECT
       id AS assetId, file_name AS fileName, media_type AS mediaType, captured_at AS capturedAt,
       duration_ms AS durationMs, size_bytes AS sizeBytes, state,
       (
         SELECT total(iif(hash_states.state = 'stored', resources.size_bytes, uploaded_bytes))
         FROM resources LEFT JOIN hash_states USING (sha256) LEFT JOIN backup_uploads USING (sha256)
         WHERE asset_id = item.id
       ) AS uploadedBytes
     FROM backup_items AS item WHERE ${LIST_CONDITIONS[listName]}
     ORDER BY captured_at DESC, id LIMIT ?`,
    [limit],
  );
}

export function selectBackupTotals(database: SqlExecutor): Promise<BackupTotals> {
  return selectSingleRow(
    database,
    `SELECT
       count(*) AS totalCount,
       count(*) FILTER (WHERE state = 'verified') AS verifiedCount,
       count(*) FILTER (WHERE state = 'queued') AS queuedCount,
       count(*) FILTER (WHERE state = 'quota') AS overQuotaCount,
       count(*) FILTER (WHERE state IN ('trashed', 'deleted')) AS removedCount,
       total(size_bytes) AS totalBytes,
       total(size_bytes) FILTER (WHERE state = 'verified') AS verifiedBytes,
       total(size_bytes) FILTER (WHERE state = 'queued') AS queuedBytes,
       (
         SELECT total(uploaded_bytes) FROM backup_uploads AS upload WHERE EXISTS (
           SELECT 1 FROM resources JOIN backup_items AS item ON item.id = asset_id
           WHERE sha256 = upload.sha256 AND item.state = 'queued'
         )
       ) AS uploadedBytes,
       (SELECT count(*) FROM albums WHERE id IN backup_album_ids) AS albumCount
     FROM backup_items`,
  );
}
