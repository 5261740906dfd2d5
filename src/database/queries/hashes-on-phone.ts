import { selectValues, type SqlExecutor } from '../database';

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
