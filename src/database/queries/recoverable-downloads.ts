import type { DownloadKey } from './downloads';
import type { SqlExecutor } from '../database';

interface RecoverableDownload extends DownloadKey {
  /** Percent-encoded. */
  fileName: string;
  sizeBytes: number;
}

/** Returns the verified downloads of the account's own files. */
export function selectRecoverableDownloads(database: SqlExecutor): Promise<RecoverableDownload[]> {
  return database.selectRows(
    `SELECT item_id AS itemId, sha256, file_name AS fileName, size_bytes AS sizeBytes
     FROM downloads WHERE is_owned AND file_name IS NOT NULL`,
  );
}
