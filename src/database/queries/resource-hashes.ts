import type { FileDigest } from '../../interfaces/file-system';
import type { AssetVersion } from '../../interfaces/media-library';
import { type Database, selectJsonRows, selectValues, type SqlExecutor } from '../database';

export interface UnhashedAsset extends AssetVersion {
  resourceIds: string[];
}

export interface HashedAsset extends AssetVersion {
  resources: (FileDigest & { id: string })[];
}

export function selectUnhashedAssets(
  database: SqlExecutor,
  assetIds: readonly string[],
): Promise<UnhashedAsset[]> {
  return selectJsonRows(
    database,
    `SELECT json_object(
       'id', assets.id, 'modifiedAt', modified_at,
       'resourceIds', json((SELECT json_group_array(id) FROM resources WHERE asset_id = assets.id))
     ) AS json
     FROM json_each(?) CROSS JOIN assets ON assets.id = value WHERE asset_key IS NULL`,
    [JSON.stringify(assetIds)],
  );
}

/**
 * Skips an asset that a scan replaced while it was hashed, since the hashes may be of the old bytes.
 * The asset key is the original's hash, followed by the edit's if there is one.
 */
export function updateAssetHashes(
  database: Database,
  assets: readonly HashedAsset[],
): Promise<void> {
  const assetsJson = JSON.stringify(assets);
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `WITH digests AS MATERIALIZED (
         SELECT assets.id AS asset_id, resource.value ->> 'id' AS id, resource.value AS digest
         FROM json_each(?) AS asset
         CROSS JOIN assets
           ON assets.id = asset.value ->> 'id' AND modified_at = asset.value ->> 'modifiedAt'
         CROSS JOIN json_each(asset.value, '$.resources') AS resource
       )
       UPDATE resources SET sha256 = digest ->> 'sha256', size_bytes = digest ->> 'sizeBytes'
       FROM digests WHERE resources.asset_id = digests.asset_id AND resources.id = digests.id`,
      [assetsJson],
    );
    await transaction.runStatement(
      `UPDATE assets
       SET size_bytes = hashed.size_bytes, asset_key = concat_ws('-', original_hash, edited_hash)
       FROM (
         SELECT
           asset_id, sum(size_bytes) AS size_bytes,
           coalesce(min(sha256) FILTER (WHERE role = 'original'), min(sha256)) AS original_hash,
           min(sha256) FILTER (WHERE role = 'edited') AS edited_hash
         FROM resources WHERE asset_id IN (SELECT value ->> 'id' FROM json_each(?))
         GROUP BY asset_id HAVING count(sha256) = count(*)
       ) AS hashed
       WHERE assets.id = hashed.asset_id`,
      [assetsJson],
    );
  });
}

export function deleteAssetHashes(database: Database, assetId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('UPDATE resources SET sha256 = NULL WHERE asset_id = ?', [
      assetId,
    ]);
    await transaction.runStatement(
      `UPDATE assets SET asset_key = NULL, cloud_state = 'unknown' WHERE id = ?`,
      [assetId],
    );
  });
}

export function selectAssetHashes(
  database: SqlExecutor,
  assetIds: readonly string[],
): Promise<string[]> {
  return selectValues(
    database,
    `SELECT DISTINCT sha256 AS value FROM json_each(?) AS asset
     CROSS JOIN resources ON asset_id = asset.value WHERE sha256 IS NOT NULL`,
    [JSON.stringify(assetIds)],
  );
}
