import { selectSingleRow, selectValues, type SqlExecutor } from '../database';

export interface DownloadKey {
  itemId: string;
  sha256: string;
}

export interface DownloadTotals {
  cacheBytes: number;
  offlineBytes: number;
}

const IS_PINNED = 'EXISTS (SELECT 1 FROM offline_items WHERE item_id = downloads.item_id)';
const NEXT_USE_SEQUENCE = '(SELECT coalesce(max(use_sequence), 0) + 1 FROM downloads)';

export async function upsertPartialDownload(
  database: SqlExecutor,
  download: DownloadKey & { sizeBytes: number; isOwned: boolean },
): Promise<void> {
  await database.runStatement(
    `REPLACE INTO downloads (item_id, sha256, size_bytes, is_owned, use_sequence)
     VALUES (?, ?, ?, ?, ${NEXT_USE_SEQUENCE})`,
    [download.itemId, download.sha256, download.sizeBytes, Number(download.isOwned)],
  );
}

export async function updateDownloadSize(
  database: SqlExecutor,
  { itemId, sha256 }: DownloadKey,
  sizeBytes: number,
): Promise<void> {
  const sql = 'UPDATE downloads SET size_bytes = ? WHERE item_id = ? AND sha256 = ?';
  await database.runStatement(sql, [sizeBytes, itemId, sha256]);
}

/** Records the download as verified and as the most recently used. */
export async function markDownloadUsed(
  database: SqlExecutor,
  { itemId, sha256 }: DownloadKey,
  fileName: string,
): Promise<void> {
  await database.runStatement(
    `UPDATE downloads SET file_name = ?, use_sequence = ${NEXT_USE_SEQUENCE}
     WHERE item_id = ? AND sha256 = ?`,
    [fileName, itemId, sha256],
  );
}

/** Returns null unless the download is verified. */
export async function selectDownloadFileName(
  database: SqlExecutor,
  { itemId, sha256 }: DownloadKey,
): Promise<string | null> {
  const [fileName] = await selectValues(
    database,
    'SELECT file_name AS value FROM downloads WHERE item_id = ? AND sha256 = ?',
    [itemId, sha256],
  );
  return fileName ?? null;
}

export function selectDownloadsOfItems(
  database: SqlExecutor,
  itemIds: readonly string[],
): Promise<DownloadKey[]> {
  return database.selectRows(
    `SELECT item_id AS itemId, sha256 FROM downloads
     WHERE item_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
}

export function selectUnpinnedDownloads(database: SqlExecutor): Promise<DownloadKey[]> {
  return database.selectRows(
    `SELECT item_id AS itemId, sha256 FROM downloads WHERE NOT ${IS_PINNED}`,
  );
}

/** Returns the least recently used unpinned downloads beyond `maxBytes`. */
export function selectExcessDownloads(
  database: SqlExecutor,
  maxBytes: number,
): Promise<DownloadKey[]> {
  return database.selectRows(
    `SELECT item_id AS itemId, sha256 FROM (
       SELECT item_id, sha256, sum(size_bytes) OVER (ORDER BY use_sequence DESC) AS total_bytes
       FROM downloads WHERE NOT ${IS_PINNED}
     ) WHERE total_bytes > ?`,
    [maxBytes],
  );
}

export function selectCachedItemIds(
  database: SqlExecutor,
  { isOwned }: { isOwned: boolean },
): Promise<string[]> {
  return selectValues(
    database,
    `SELECT DISTINCT item_id AS value FROM downloads WHERE is_owned = ? AND NOT ${IS_PINNED}`,
    [Number(isOwned)],
  );
}

export async function deleteDownload(
  database: SqlExecutor,
  { itemId, sha256 }: DownloadKey,
): Promise<void> {
  await database.runStatement('DELETE FROM downloads WHERE item_id = ? AND sha256 = ?', [
    itemId,
    sha256,
  ]);
}

export function selectDownloadTotals(database: SqlExecutor): Promise<DownloadTotals> {
  return selectSingleRow(
    database,
    `SELECT total(size_bytes) FILTER (WHERE NOT ${IS_PINNED}) AS cacheBytes,
       total(size_bytes) FILTER (WHERE ${IS_PINNED} AND file_name IS NOT NULL) AS offlineBytes
     FROM downloads`,
  );
}

export async function deleteAllDownloads(database: SqlExecutor): Promise<void> {
  await database.runStatement('DELETE FROM downloads');
}
