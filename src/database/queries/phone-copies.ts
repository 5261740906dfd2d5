import { selectValues, type SqlExecutor } from '../database';

export interface PhoneCopy {
  /** The id of an asset or of a download. */
  id: string;
  sha256: string;
}

/** An asset appears once for each of its resources that matches. */
export function selectPhoneCopies(
  database: SqlExecutor,
  hashes: readonly string[],
): Promise<PhoneCopy[]> {
  return database.selectRows(
    `SELECT asset_id AS id, sha256 FROM resources JOIN assets ON assets.id = asset_id
     WHERE sha256 IN (SELECT value FROM json_each(?1)) AND access != 'none'
     UNION ALL
     SELECT id, sha256 FROM phone_downloads
     WHERE sha256 IN (SELECT value FROM json_each(?1)) AND asset_id IS NULL`,
    [JSON.stringify(hashes)],
  );
}

/** Only backed-up assets are sure to have hashes, so any other of the same size may be a copy. */
export function selectUnhashedAssetIdsBySize(
  database: SqlExecutor,
  sizes: readonly number[],
): Promise<string[]> {
  return selectValues(
    database,
    `SELECT DISTINCT asset_id AS value FROM resources JOIN assets ON assets.id = asset_id
     WHERE sha256 IS NULL AND access != 'none'
       AND resources.size_bytes IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sizes)],
  );
}
