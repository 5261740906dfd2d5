import { selectSingleRow, selectValues, type SqlExecutor } from '../database';

export interface BackupUpload {
  sha256: string;
  uploadId: string;
}

/** Returns the unfinished upload of the same content if there is one, and otherwise `upload`. */
export function insertUploadIfAbsent(
  database: SqlExecutor,
  upload: BackupUpload,
): Promise<BackupUpload & { isHandedOff: 0 | 1 }> {
  // DO NOTHING would return no row on a conflict.
  return selectSingleRow(
    database,
    `INSERT INTO backup_uploads (sha256, upload_id) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET upload_id = upload_id
     RETURNING sha256, upload_id AS uploadId, is_handed_off AS isHandedOff`,
    [upload.sha256, upload.uploadId],
  );
}

export async function updateUploadedBytes(
  database: SqlExecutor,
  sha256: string,
  uploadedBytes: number,
): Promise<void> {
  await database.runStatement('UPDATE backup_uploads SET uploaded_bytes = ? WHERE sha256 = ?', [
    uploadedBytes,
    sha256,
  ]);
}

export async function markUploadHandedOff(database: SqlExecutor, sha256: string): Promise<void> {
  await database.runStatement('UPDATE backup_uploads SET is_handed_off = 1 WHERE sha256 = ?', [
    sha256,
  ]);
}

export async function deleteUpload(database: SqlExecutor, sha256: string): Promise<void> {
  await database.runStatement('DELETE FROM backup_uploads WHERE sha256 = ?', [sha256]);
}

export function selectUploadHashes(database: SqlExecutor): Promise<string[]> {
  return selectValues(database, 'SELECT sha256 AS value FROM backup_uploads');
}

/** Returns the uploads that no item will resume: their asset was edited, deleted or deselected. */
export function selectAbandonedUploads(database: SqlExecutor): Promise<BackupUpload[]> {
  return database.selectRows(
    `SELECT sha256, upload_id AS uploadId FROM backup_uploads AS upload WHERE NOT EXISTS (
       SELECT 1 FROM resources JOIN backup_items AS item ON item.id = asset_id
       WHERE sha256 = upload.sha256 AND item.state NOT IN ('verified', 'trashed', 'deleted')
     )`,
  );
}
