import type { MediaAlbum } from '../../interfaces/media-library';
import type { SqlExecutor } from '../database';
import type { PageRange } from '../pagination';

export interface AlbumSummary extends MediaAlbum {
  assetCount: number;
  sizeBytes: number;
  /** The newest asset. */
  coverAssetId: string | null;
}

type AlbumRow = Omit<AlbumSummary, 'isCameraRoll'> & { isCameraRoll: number };

/** Lists the camera roll first, then the largest albums. */
export async function selectAlbums(database: SqlExecutor): Promise<AlbumSummary[]> {
  // Beside max(), SQLite takes the bare column assets.id from the row that holds the maximum.
  const rows = await database.selectRows<AlbumRow>(
    `SELECT id, name, isCameraRoll, assetCount, sizeBytes, coverAssetId FROM (
       SELECT
         albums.id, name, is_camera_roll AS isCameraRoll, count(asset_id) AS assetCount,
         total(size_bytes) AS sizeBytes, assets.id AS coverAssetId, max(captured_at)
       FROM albums
       LEFT JOIN album_assets ON album_id = albums.id
       LEFT JOIN assets ON assets.id = asset_id
       GROUP BY albums.id
     )
     ORDER BY isCameraRoll DESC, assetCount DESC, name`,
  );
  return rows.map((row) => ({ ...row, isCameraRoll: Boolean(row.isCameraRoll) }));
}

export async function upsertAlbums(
  database: SqlExecutor,
  albums: readonly MediaAlbum[],
): Promise<void> {
  await database.runStatement(
    `INSERT INTO albums (id, name, is_camera_roll)
     SELECT value ->> 'id', value ->> 'name', value ->> 'isCameraRoll' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET name = excluded.name, is_camera_roll = excluded.is_camera_roll`,
    [JSON.stringify(albums)],
  );
}

export async function deleteAlbumsExcept(
  database: SqlExecutor,
  albumIds: readonly string[],
): Promise<void> {
  await database.runStatement(
    'DELETE FROM albums WHERE id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(albumIds)],
  );
}

export function selectAlbumMembers(
  database: SqlExecutor,
  albumId: string,
  { afterId, limit }: PageRange,
): Promise<{ id: string }[]> {
  return database.selectRows(
    `SELECT asset_id AS id FROM album_assets
     WHERE album_id = ? AND asset_id > ? ORDER BY asset_id LIMIT ?`,
    [albumId, afterId, limit],
  );
}

export async function insertAlbumMembers(
  database: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<void> {
  await database.runStatement(
    `INSERT INTO album_assets (album_id, asset_id) SELECT ?, value FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [albumId, JSON.stringify(assetIds)],
  );
}

export async function deleteAlbumMembers(
  database: SqlExecutor,
  albumId: string,
  assetIds: readonly string[],
): Promise<void> {
  await database.runStatement(
    'DELETE FROM album_assets WHERE album_id = ? AND asset_id IN (SELECT value FROM json_each(?))',
    [albumId, JSON.stringify(assetIds)],
  );
}
