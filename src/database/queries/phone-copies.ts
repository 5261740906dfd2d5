import { selectValues, type SqlExecutor } from '../database';

interface PhoneCopy {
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

/** Leaves out assets that limited access hides, because they may have been deleted since. */
export function selectHashesOnPhone(
  database: SqlExecutor,
  hashes: readonly string[],
): Promise<string[]> {
  return selectValues(
    database,
    `SELECT DISTINCT sha256 AS value FROM resources JOIN assets ON assets.id = asset_id
     WHERE sha256 IN (SELECT value FROM json_each(?)) AND access != 'none'`,
    [JSON.stringify(hashes)],
  );
}
