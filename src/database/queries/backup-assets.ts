import type { FileDigest } from '../../interfaces/file-system';
import type { AssetVersion, MediaAsset, MediaResource } from '../../interfaces/media-library';
import { selectJsonRows, type SqlExecutor } from '../database';

export type BackupResource = FileDigest & Pick<MediaResource, 'id' | 'role' | 'fileName'>;

type AssetMetadata = Pick<
  MediaAsset,
  'capturedAt' | 'captureOffsetMinutes' | 'width' | 'height' | 'durationMs' | 'isFavorite'
>;

/** A hashed asset, with everything that the server stores about it. */
export interface BackupAsset extends AssetVersion, AssetMetadata {
  assetKey: string;
  fileName: string;
  albumNames: string[];
  resources: BackupResource[];
}

/**
 * Builds a `BackupAsset` from a row of `assets` named `item`. Identical copies are one asset on the
 * server, so each reports the albums and the favorite mark of all of them.
 */
export const BACKUP_ASSET_JSON = `json_object(
  'id', item.id, 'modifiedAt', modified_at, 'assetKey', asset_key, 'fileName', file_name,
  'capturedAt', captured_at, 'captureOffsetMinutes', capture_offset_minutes,
  'width', width, 'height', height, 'durationMs', duration_ms,
  'isFavorite', json((
    SELECT iif(max(is_favorite), 'true', 'false') FROM assets WHERE asset_key = item.asset_key
  )),
  'albumNames', json((
    SELECT json_group_array(DISTINCT albums.name ORDER BY albums.name)
    FROM assets JOIN album_assets ON asset_id = assets.id JOIN albums ON albums.id = album_id
    WHERE asset_key = item.asset_key
  )),
  'resources', json((
    SELECT json_group_array(
      json_object(
        'id', id, 'role', role, 'fileName', file_name, 'sizeBytes', size_bytes, 'sha256', sha256
      ) ORDER BY role != 'original', id
    )
    FROM resources WHERE asset_id = item.id
  ))
)`;

/** Returns null if the asset has left the queue or lost its hashes. */
export async function selectUploadableAsset(
  database: SqlExecutor,
  assetId: string,
): Promise<BackupAsset | null> {
  const [asset] = await selectJsonRows<BackupAsset>(
    database,
    `SELECT ${BACKUP_ASSET_JSON} AS json FROM backup_items AS item
     WHERE id = ? AND state = 'queued' AND cloud_state != 'unknown'`,
    [assetId],
  );
  return asset ?? null;
}
