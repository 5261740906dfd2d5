import { SELECTED_TILES, type TileFilter } from './timeline-selection';
import { selectJsonRows, type SqlExecutor } from '../database';

/** `flattened`: saved as one plain file, without its motion, RAW half or edit history. */
export type SaveState = 'queued' | 'saved' | 'flattened' | 'already_on_phone' | 'failed';

export type SaveCounts = Record<SaveState, number>;

export const EMPTY_SAVE_COUNTS: SaveCounts = {
  queued: 0,
  saved: 0,
  flattened: 0,
  already_on_phone: 0,
  failed: 0,
};

export async function insertQueuedPhotos(
  database: SqlExecutor,
  photos: readonly { file: { sha256: string | null } }[],
): Promise<void> {
  await database.runStatement(
    `INSERT OR IGNORE INTO save_queue (display_hash, photo_json)
     SELECT value ->> '$.file.sha256', value FROM json_each(?)`,
    [JSON.stringify(photos)],
  );
}

/** Oldest first, because the Recents album of iOS lists photos in the order they were added. */
export async function insertQueuedTiles(database: SqlExecutor, filter: TileFilter): Promise<void> {
  await database.runStatement(
    `INSERT OR IGNORE INTO save_queue (display_hash, photo_json)
     SELECT display_hash, photo_json
     FROM ${SELECTED_TILES} AS tile CROSS JOIN cloud_photos ON display_hash = content_key
     WHERE asset_id IS NULL ORDER BY month, tile.local_time`,
    [JSON.stringify(filter)],
  );
}

export function selectQueuedPhotos<Photo>(database: SqlExecutor, limit: number): Promise<Photo[]> {
  return selectJsonRows(
    database,
    `SELECT photo_json AS json FROM save_queue WHERE state = 'queued' ORDER BY rowid LIMIT ?`,
    [limit],
  );
}

export async function updateSaveState(
  database: SqlExecutor,
  displayHash: string,
  state: SaveState,
): Promise<void> {
  await database.runStatement(
    `UPDATE save_queue SET state = ?1, photo_json = iif(?1 = 'failed', photo_json, NULL)
     WHERE display_hash = ?2`,
    [state, displayHash],
  );
}

export async function selectSaveCounts(database: SqlExecutor): Promise<SaveCounts> {
  const [counts] = await selectJsonRows<Partial<SaveCounts>>(
    database,
    'SELECT json_group_object(state, photo_count) AS json FROM save_counts',
  );
  return { ...EMPTY_SAVE_COUNTS, ...counts };
}

export async function requeueFailedSaves(database: SqlExecutor): Promise<void> {
  await database.runStatement(`UPDATE save_queue SET state = 'queued' WHERE state = 'failed'`);
}

export async function clearSaveQueue(database: SqlExecutor): Promise<void> {
  await database.runStatement('DELETE FROM save_queue');
}
