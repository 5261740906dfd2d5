import {
  type Database,
  hasRows,
  selectJsonRows,
  selectValues,
  type SqlExecutor,
} from '../database';

/** The fields that are indexed. The whole item is stored. */
interface IndexedItem {
  id: string;
  parentId: string | null;
  sha256: string | null;
  sizeBytes: number;
}

export interface PinTotals<Item> {
  item: Item;
  fileCount: number;
  sizeBytes: number;
  /** The files whose current content, or the preview that it needs, is not on the phone. */
  missingCount: number;
  isComplete: boolean;
}

const IS_MISSING = `sha256 IS NOT NULL AND NOT EXISTS (
  SELECT 1 FROM downloads WHERE item_id = offline_items.item_id
    AND sha256 = offline_items.sha256 AND file_name IS NOT NULL AND preview_bytes IS NOT NULL
)`;

export async function upsertOfflineItems(
  database: SqlExecutor,
  pinId: string,
  items: readonly IndexedItem[],
): Promise<void> {
  await database.runStatement(
    `REPLACE INTO offline_items (pin_id, item_id, parent_id, sha256, size_bytes, item)
     SELECT ?, value ->> 'id', value ->> 'parentId', value ->> 'sha256', value ->> 'sizeBytes', value
     FROM json_each(?)`,
    [pinId, JSON.stringify(items)],
  );
}

/** Does nothing if the pin was removed while `itemPages` were being listed. */
export function replaceOfflineItems(
  database: Database,
  pinId: string,
  itemPages: readonly IndexedItem[][],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const sql = 'DELETE FROM offline_items WHERE pin_id = ?';
    if ((await transaction.runStatement(sql, [pinId])) === 0) return;
    for (const items of itemPages) await upsertOfflineItems(transaction, pinId, items);
    await transaction.runStatement(
      'UPDATE offline_items SET is_listed = 1 WHERE pin_id = ? AND item_id = pin_id',
      [pinId],
    );
  });
}

/** Returns the ids of the pin's items that no other pin covers. */
export function deletePin(database: Database, pinId: string): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const itemIds = await selectValues(
      transaction,
      `SELECT item_id AS value FROM offline_items WHERE pin_id = ?
       EXCEPT SELECT item_id FROM offline_items WHERE pin_id != ?`,
      [pinId, pinId],
    );
    await transaction.runStatement('DELETE FROM offline_items WHERE pin_id = ?', [pinId]);
    return itemIds;
  });
}

/** Removes the items and their descendants from every pin, and returns the ids that it removed. */
export function deleteOfflineTrees(
  database: SqlExecutor,
  itemIds: readonly string[],
): Promise<string[]> {
  return selectValues(
    database,
    `WITH RECURSIVE tree (id) AS (
       SELECT value FROM json_each(?)
       UNION SELECT item_id FROM offline_items JOIN tree ON parent_id = tree.id
     )
     DELETE FROM offline_items WHERE item_id IN tree RETURNING item_id AS value`,
    [JSON.stringify(itemIds)],
  );
}

export function hasOfflineItem(
  database: SqlExecutor,
  itemIds: readonly string[],
): Promise<boolean> {
  return hasRows(
    database,
    'SELECT 1 FROM offline_items WHERE item_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(itemIds)],
  );
}

export function selectPins<Item>(database: SqlExecutor): Promise<PinTotals<Item>[]> {
  return selectJsonRows(
    database,
    `SELECT json_object('item', json(item), 'fileCount', file_count, 'sizeBytes', total_bytes,
       'missingCount', missing_count,
       'isComplete', json(iif(is_listed AND missing_count = 0, 'true', 'false'))) AS json
     FROM offline_items JOIN (
       SELECT pin_id, count(sha256) AS file_count, sum(size_bytes) AS total_bytes,
         count(*) FILTER (WHERE ${IS_MISSING}) AS missing_count
       FROM offline_items GROUP BY pin_id
     ) USING (pin_id)
     WHERE item_id = pin_id ORDER BY sha256 IS NOT NULL, (item ->> 'name') COLLATE NOCASE`,
  );
}

/** Keeps the order of the server's listing. */
export function selectOfflineChildren<Item>(
  database: SqlExecutor,
  folderId: string,
): Promise<Item[]> {
  return selectJsonRows(
    database,
    `SELECT item AS json FROM offline_items WHERE parent_id = ? AND item_id != pin_id
     GROUP BY item_id ORDER BY max(rowid)`,
    [folderId],
  );
}

/** Smallest first, so that a file too large for the phone blocks no other. */
export function selectMissingFiles<Item>(database: SqlExecutor, pinId: string): Promise<Item[]> {
  return selectJsonRows(
    database,
    `SELECT item AS json FROM offline_items WHERE pin_id = ? AND ${IS_MISSING} ORDER BY size_bytes`,
    [pinId],
  );
}
