import type { DownloadedFile } from '../../interfaces/phone-storage';
import type { Database, SqlExecutor } from '../database';

export interface PhoneDownload extends Pick<DownloadedFile, 'id' | 'name' | 'modifiedAt'> {
  sha256: string | null;
  uploadId: string | null;
}

/** Makes the index equal to `files`. A changed file loses its hash. */
export function replacePhoneDownloads(
  database: Database,
  files: readonly DownloadedFile[],
): Promise<void> {
  const filesJson = JSON.stringify(files);
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `DELETE FROM phone_downloads WHERE (id, size_bytes, modified_at) NOT IN (
         SELECT value ->> 'id', value ->> 'sizeBytes', value ->> 'modifiedAt' FROM json_each(?)
       )`,
      [filesJson],
    );
    await transaction.runStatement(
      `INSERT OR IGNORE INTO phone_downloads (id, name, size_bytes, modified_at, added_at, asset_id)
       SELECT
         value ->> 'id', value ->> 'name', value ->> 'sizeBytes', value ->> 'modifiedAt',
         value ->> 'addedAt', value ->> 'assetId'
       FROM json_each(?)`,
      [filesJson],
    );
  });
}

/** Omits the downloads that are library assets. */
export function selectPhoneDownloads(database: SqlExecutor): Promise<PhoneDownload[]> {
  return database.selectRows(
    `SELECT id, name, modified_at AS modifiedAt, sha256, upload_id AS uploadId
     FROM phone_downloads WHERE asset_id IS NULL ORDER BY size_bytes`,
  );
}

/** Skips a download that a scan has replaced since it was read. */
export async function updatePhoneDownload(
  database: SqlExecutor,
  { id, modifiedAt, sha256, uploadId }: PhoneDownload,
): Promise<void> {
  await database.runStatement(
    'UPDATE phone_downloads SET sha256 = ?, upload_id = ? WHERE id = ? AND modified_at = ?',
    [sha256, uploadId, id, modifiedAt],
  );
}

export async function deletePhoneDownloads(
  database: SqlExecutor,
  downloadIds: readonly string[],
): Promise<void> {
  await database.runStatement(
    'DELETE FROM phone_downloads WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(downloadIds)],
  );
}
