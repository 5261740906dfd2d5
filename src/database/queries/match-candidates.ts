import { selectJsonArray, selectValues, type SqlExecutor } from '../database';

/**
 * Unchecked assets that have the size of a cloud photo or of another asset, newest first. Those
 * that are partly in iCloud are left out, because hashing would download them.
 */
export function selectMatchCandidates(database: SqlExecutor): Promise<string[]> {
  return selectJsonArray(
    database,
    `SELECT json_group_array(id ORDER BY captured_at DESC, id) AS json FROM assets
     WHERE cloud_state = 'unknown' AND access != 'none'
       AND (
         size_bytes IN (SELECT size_bytes FROM assets WHERE size_bytes > 0 GROUP BY 1 HAVING count(*) > 1)
         OR EXISTS (
           SELECT 1 FROM resources
           CROSS JOIN cloud_photos ON original_size_bytes = resources.size_bytes
           WHERE asset_id = assets.id
         )
       )
       AND NOT EXISTS (SELECT 1 FROM resources WHERE asset_id = assets.id AND NOT is_local)`,
  );
}

export function selectUnhashedAssetsBySize(
  database: SqlExecutor,
  sizesBytes: readonly number[],
): Promise<string[]> {
  return selectValues(
    database,
    `SELECT DISTINCT asset_id AS value FROM resources INDEXED BY unhashed_resources
     CROSS JOIN assets ON assets.id = asset_id
     WHERE sha256 IS NULL AND resources.size_bytes IN (SELECT value FROM json_each(?))
       AND access != 'none'`,
    [JSON.stringify(sizesBytes)],
  );
}
