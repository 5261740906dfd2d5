import type { AssetVersion, MediaAsset } from '../../interfaces/media-library';
import type { Database, SqlExecutor } from '../database';
import type { PageRange } from '../pagination';

/** The permission under which a scan listed an asset; `none` if limited access hides it. */
type AssetAccess = 'full' | 'limited' | 'none';

interface IndexedVersion extends AssetVersion {
  access: AssetAccess;
}

export function selectIndexedVersions(
  database: SqlExecutor,
  { afterId, limit }: PageRange,
): Promise<IndexedVersion[]> {
  return database.selectRows(
    'SELECT id, modified_at AS modifiedAt, access FROM assets WHERE id > ? ORDER BY id LIMIT ?',
    [afterId, limit],
  );
}

/** An asset that is already indexed loses its hashes and its cloud state. */
export function replaceAssets(
  database: Database,
  assets: readonly MediaAsset[],
  access: AssetAccess,
): Promise<void> {
  const assetsJson = JSON.stringify(assets.map(summarizeResources));
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT INTO assets (
         id, modified_at, access, media_type, file_name, captured_at, capture_offset_minutes,
         width, height, duration_ms, is_favorite, is_screenshot, burst_id, size_bytes
       )
       SELECT
         value ->> 'id', value ->> 'modifiedAt', ?, value ->> 'mediaType', value ->> 'fileName',
         value ->> 'capturedAt', value ->> 'captureOffsetMinutes', value ->> 'width',
         value ->> 'height', value ->> 'durationMs', value ->> 'isFavorite',
         value ->> 'isScreenshot', value ->> 'burstId', value ->> 'sizeBytes'
       FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET
         modified_at = excluded.modified_at, access = excluded.access,
         media_type = excluded.media_type, file_name = excluded.file_name,
         captured_at = excluded.captured_at,
         capture_offset_minutes = excluded.capture_offset_minutes,
         width = excluded.width, height = excluded.height, duration_ms = excluded.duration_ms,
         is_favorite = excluded.is_favorite, is_screenshot = excluded.is_screenshot,
         burst_id = excluded.burst_id, size_bytes = excluded.size_bytes,
         asset_key = NULL, cloud_state = 'unknown'`,
      [access, assetsJson],
    );
    await transaction.runStatement(
      'DELETE FROM resources WHERE asset_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(assets.map((asset) => asset.id))],
    );
    await transaction.runStatement(
      `INSERT INTO resources (asset_id, id, role, file_name, size_bytes, is_local)
       SELECT
         asset.value ->> 'id', resource.value ->> 'id', resource.value ->> 'role',
         resource.value ->> 'fileName', resource.value ->> 'sizeBytes', resource.value ->> 'isLocal'
       FROM json_each(?) AS asset, json_each(asset.value, '$.resources') AS resource`,
      [assetsJson],
    );
  });
}

function summarizeResources(asset: MediaAsset) {
  const { resources } = asset;
  const original = resources.find(({ role }) => role === 'original') ?? resources[0];
  const sizeBytes = resources.reduce((total, resource) => total + (resource.sizeBytes ?? 0), 0);
  return { ...asset, fileName: original?.fileName ?? '', sizeBytes };
}

export async function updateAssetAccess(
  database: SqlExecutor,
  assetIds: readonly string[],
  access: AssetAccess,
): Promise<void> {
  await database.runStatement(
    'UPDATE assets SET access = ? WHERE id IN (SELECT value FROM json_each(?))',
    [access, JSON.stringify(assetIds)],
  );
}

export async function updateFavorites(
  database: SqlExecutor,
  favoriteIds: readonly string[],
): Promise<void> {
  await database.runStatement(
    `UPDATE assets SET is_favorite = NOT is_favorite
     WHERE access != 'none' AND is_favorite != (id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(favoriteIds)],
  );
}

export async function deleteIndexedAssets(
  database: SqlExecutor,
  assetIds: readonly string[],
): Promise<void> {
  await database.runStatement('DELETE FROM assets WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(assetIds),
  ]);
}

/** Empties the index if it was built from another `libraryVersion`, whose ids name other assets. */
export function resetIndexIfRebuilt(database: Database, libraryVersion: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const changedRowCount = await transaction.runStatement(
      `INSERT INTO library_state (id, library_version) VALUES (1, ?1)
       ON CONFLICT DO UPDATE SET library_version = ?1 WHERE library_version != ?1`,
      [libraryVersion],
    );
    if (changedRowCount === 0) return;
    await transaction.executeScript('DELETE FROM assets; DELETE FROM albums');
  });
}
