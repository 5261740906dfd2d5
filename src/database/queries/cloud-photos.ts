import { type Database, selectSingleRow, type SqlExecutor } from '../database';

export interface CloudPhotoRow {
  assetKey: string;
  fileId: string;
  displayHash: string;
  originalHash: string;
  originalSizeBytes: number;
  capturedAt: number;
  localTime: number;
  /** The server's response, stored as it is. */
  photo: object;
}

export interface PhotoListing {
  generation: number;
  cursor: string | null;
  isComplete: 0 | 1;
}

export interface ChangedHash {
  position: number;
  sha256: string;
}

export async function ensurePhotoListing(database: SqlExecutor): Promise<PhotoListing> {
  await database.runStatement('INSERT OR IGNORE INTO photo_listing (id) VALUES (1)');
  return selectSingleRow(
    database,
    'SELECT generation, cursor, is_complete AS isComplete FROM photo_listing',
  );
}

/** The mirrored photos stay visible until the new listing is complete. */
export async function restartPhotoListing(database: SqlExecutor): Promise<void> {
  await database.runStatement(
    'UPDATE photo_listing SET generation = generation + 1, cursor = NULL, is_complete = 0',
  );
}

/** Drops a page whose listing was restarted while the page was fetched. */
export function savePhotoPage(
  database: Database,
  rows: readonly CloudPhotoRow[],
  { generation, nextCursor }: { generation: number; nextCursor: string | null },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const changedRowCount = await transaction.runStatement(
      'UPDATE photo_listing SET cursor = ?1, is_complete = ?1 IS NULL WHERE generation = ?2',
      [nextCursor, generation],
    );
    if (changedRowCount === 0) return;
    await replaceCloudPhotos(transaction, rows);
    if (nextCursor === null) {
      await transaction.runStatement('DELETE FROM cloud_photos WHERE generation < ?', [generation]);
    }
  });
}

/** Purged and locked files leave at once, so that the mirror does not keep their names. */
export function recordFileChanges(
  database: Database,
  changes: { fileIds: string[]; removedFileIds: string[]; hashes: string[] },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `REPLACE INTO changed_photo_hashes (sha256)
       SELECT value FROM photo_listing, json_each(?)
       UNION SELECT display_hash FROM json_each(?) CROSS JOIN cloud_photos ON file_id = value`,
      [JSON.stringify(changes.hashes), JSON.stringify(changes.fileIds)],
    );
    await transaction.runStatement(
      'DELETE FROM cloud_photos WHERE file_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(changes.removedFileIds)],
    );
  });
}

export function selectChangedHashes(database: SqlExecutor, limit: number): Promise<ChangedHash[]> {
  return database.selectRows('SELECT * FROM changed_photo_hashes ORDER BY position LIMIT ?', [
    limit,
  ]);
}

/** `rows` are all the photos that the server now has for `changedHashes`. */
export function savePhotoLookup(
  database: Database,
  changedHashes: readonly ChangedHash[],
  rows: readonly CloudPhotoRow[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `DELETE FROM cloud_photos WHERE display_hash IN (SELECT value FROM json_each(?1))
         OR original_hash IN (SELECT value FROM json_each(?1))`,
      [JSON.stringify(changedHashes.map(({ sha256 }) => sha256))],
    );
    await replaceCloudPhotos(transaction, rows);
    await transaction.runStatement('DELETE FROM changed_photo_hashes WHERE position <= ?', [
      Math.max(...changedHashes.map(({ position }) => position)),
    ]);
  });
}

export function deleteCloudPhotoData(database: Database): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.executeScript(`
      DELETE FROM photo_listing;
      DELETE FROM cloud_photos;
      DELETE FROM changed_photo_hashes;
      DELETE FROM save_queue;
    `),
  );
}

/** Deletes and inserts, because REPLACE does not run the delete trigger. */
async function replaceCloudPhotos(
  transaction: SqlExecutor,
  rows: readonly CloudPhotoRow[],
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM cloud_photos WHERE asset_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rows.map(({ assetKey }) => assetKey))],
  );
  await transaction.runStatement(
    `INSERT INTO cloud_photos (
       asset_key, generation, file_id, display_hash, original_hash, original_size_bytes,
       captured_at, local_time, photo_json
     )
     SELECT
       value ->> 'assetKey', generation, value ->> 'fileId', value ->> 'displayHash',
       value ->> 'originalHash', value ->> 'originalSizeBytes', value ->> 'capturedAt',
       value ->> 'localTime', value ->> 'photo'
     FROM photo_listing, json_each(?)`,
    [JSON.stringify(rows)],
  );
}
