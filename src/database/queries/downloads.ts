import { selectSingleRow, selectValues, type SqlExecutor } from '../database';

export interface DownloadKey {
  itemId: string;
  sha256: string;
}

interface RecoverableDownload extends DownloadKey {
  /** Percent-encoded. */
  fileName: string;
  sizeBytes: number;
}

export interface DownloadTotals {
  cacheBytes: number;
  offlineBytes: number;
}

const IS_PINNED = 'EXISTS (SELECT 1 FROM offline_items WHERE item_id = downloads.item_id)';
const STORED_BYTES = 'size_bytes + coalesce(preview_bytes, 0)';
const NEXT_USE_SEQUENCE = '(SELECT coalesce(max(use_sequence), 0) + 1 FROM downloads)';

export async function upsertPartialDownload(
  database: SqlExecutor,
  download: DownloadKey & { sizeBytes: number; isOwned: boolean; needsPreview: boolean },
): Promise<void> {
  const { itemId, sha256, sizeBytes, isOwned, needsPreview } = download;
  await database.runStatement(
    `INSERT INTO downloads (item_id, sha256, size_bytes, is_owned, preview_bytes, use_sequence)
     VALUES (?, ?, ?, ?, ?, ${NEXT_USE_SEQUENCE})
     ON CONFLICT DO UPDATE
       SET size_bytes = excluded.size_bytes, file_name = NULL, use_sequence = excluded.use_sequence`,
    [itemId, sha256, sizeBytes, Number(isOwned), needsPreview ? null : 0],
  );
}

/** Marks the download as the most recently used. A preview can be stored without its file. */
export async function upsertPreview(
  database: SqlExecutor,
  preview: DownloadKey & { previewBytes: number | null; isOwned: boolean },
): Promise<void> {
  await database.runStatement(
    `INSERT INTO downloads (item_id, sha256, size_bytes, is_owned, preview_bytes, use_sequence)
     VALUES (?, ?, 0, ?, ?, ${NEXT_USE_SEQUENCE})
     ON CONFLICT DO UPDATE
       SET preview_bytes = excluded.preview_bytes, use_sequence = excluded.use_sequence`,
    [preview.itemId, preview.sha256, Number(preview.isOwned), preview.previewBytes],
  );
}

export async function markPreviewUnavailable(database: SqlExecutor, itemId: string): Promise<void> {
  const sql = 'UPDATE downloads SET preview_bytes = 0 WHERE item_id = ? AND preview_bytes IS NULL';
  await database.runStatement(sql, [itemId]);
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

/** Returns the verified downloads of the account's own files. */
export function selectRecoverableDownloads(database: SqlExecutor): Promise<RecoverableDownload[]> {
  return database.selectRows(
    `SELECT item_id AS itemId, sha256, file_name AS fileName, size_bytes AS sizeBytes
     FROM downloads WHERE is_owned AND file_name IS NOT NULL`,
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
       SELECT item_id, sha256, sum(${STORED_BYTES}) OVER (ORDER BY use_sequence DESC) AS total_bytes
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
    `SELECT total(${STORED_BYTES}) FILTER (WHERE NOT ${IS_PINNED}) AS cacheBytes,
       total(${STORED_BYTES}) FILTER (WHERE ${IS_PINNED} AND file_name IS NOT NULL) AS offlineBytes
     FROM downloads`,
  );
}

export async function deleteAllDownloads(database: SqlExecutor): Promise<void> {
  await database.runStatement('DELETE FROM downloads');
}
