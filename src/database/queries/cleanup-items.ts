import type { MediaAsset } from '../../interfaces/media-library';
import { splitIntoBatches } from '../../lib/batches';
import { selectJsonRows, selectValues, type SqlExecutor } from '../database';

const ITEM_BATCH_SIZE = 1_000;

export type BackupState = 'backed_up' | 'queued' | 'unchecked' | 'not_backed_up';

/** A library asset, or a download, whose `id` is its URI. */
export interface CleanupItem {
  id: string;
  kind: MediaAsset['mediaType'] | 'download';
  name: string;
  /** When it was captured or downloaded, as Unix time in milliseconds. */
  createdAt: number;
  /** The space that deleting it frees. Resources that are only in iCloud count as 0. */
  localBytes: number;
  isOnlyInICloud: boolean;
  width: number;
  height: number;
  durationMs: number | null;
  isFavorite: boolean;
  /** For display only. A deletion never relies on it. */
  backupState: BackupState;
}

/** An expression over a row of `assets`. */
export const LOCAL_BYTES_SQL = `(
  SELECT total(size_bytes) FROM resources WHERE resources.asset_id = assets.id AND is_local
)`;

/** A `BackupState`, as an expression over a row of `assets`. */
export const ASSET_BACKUP_STATE_SQL = `CASE
  WHEN assets.cloud_state = 'stored' THEN 'backed_up'
  WHEN assets.id IN (SELECT asset_id FROM backup_failures) THEN 'not_backed_up'
  WHEN assets.id IN (SELECT asset_id FROM backup_requests) THEN 'queued'
  WHEN assets.cloud_state = 'unknown' THEN 'unchecked'
  ELSE 'not_backed_up'
END`;

/** A `BackupState`, as an expression over a download's optional row of `hash_states`. */
export const DOWNLOAD_BACKUP_STATE_SQL = `CASE
  WHEN state = 'stored' THEN 'backed_up'
  WHEN state IS NULL THEN 'unchecked'
  ELSE 'not_backed_up'
END`;

const ITEMS_SQL = `
  SELECT key, json_object(
    'id', assets.id, 'kind', media_type, 'name', file_name, 'createdAt', captured_at,
    'localBytes', ${LOCAL_BYTES_SQL}, 'width', width, 'height', height, 'durationMs', duration_ms,
    'isOnlyInICloud', json((
      SELECT iif(max(is_local), 'false', 'true') FROM resources WHERE asset_id = assets.id
    )),
    'isFavorite', json(iif(is_favorite, 'true', 'false')),
    'backupState', ${ASSET_BACKUP_STATE_SQL}
  ) AS json
  FROM json_each(?1) CROSS JOIN assets ON assets.id = value
  UNION ALL
  SELECT key, json_object(
    'id', download.id, 'kind', 'download', 'name', name, 'createdAt', added_at,
    'localBytes', size_bytes, 'width', 0, 'height', 0, 'durationMs', NULL,
    'isOnlyInICloud', json('false'), 'isFavorite', json('false'),
    'backupState', ${DOWNLOAD_BACKUP_STATE_SQL}
  )
  FROM json_each(?1) CROSS JOIN phone_downloads AS download ON download.id = value
  LEFT JOIN hash_states USING (sha256)
  ORDER BY key
`;

/** Keeps the order of `itemIds`, and omits those that are not indexed. */
export async function selectCleanupItems(
  database: SqlExecutor,
  itemIds: readonly string[],
): Promise<CleanupItem[]> {
  const items: CleanupItem[] = [];
  for (const batch of splitIntoBatches(itemIds, ITEM_BATCH_SIZE)) {
    items.push(
      ...(await selectJsonRows<CleanupItem>(database, ITEMS_SQL, [JSON.stringify(batch)])),
    );
  }
  return items;
}

export async function selectLargestAssets(
  database: SqlExecutor,
  mediaType: MediaAsset['mediaType'],
  limit: number,
): Promise<CleanupItem[]> {
  const assetIds = await selectValues(
    database,
    `SELECT id AS value FROM assets WHERE media_type = ? AND access != 'none'
     ORDER BY ${LOCAL_BYTES_SQL} DESC, id LIMIT ?`,
    [mediaType, limit],
  );
  return selectCleanupItems(database, assetIds);
}

/** Returns every frame of the bursts that `assetIds` belong to. */
export function selectBurstFrames(
  database: SqlExecutor,
  assetIds: readonly string[],
): Promise<{ id: string; burstId: string }[]> {
  return database.selectRows(
    `SELECT id, burst_id AS burstId FROM assets WHERE burst_id IN (
       SELECT burst_id FROM json_each(?) CROSS JOIN assets AS selected ON selected.id = value
     )`,
    [JSON.stringify(assetIds)],
  );
}
