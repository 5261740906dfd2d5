import type { MediaAsset } from '../../interfaces/media-library';
import { selectJsonRows, selectSingleRow, type SqlExecutor } from '../database';

export interface TimelineMonth {
  /** YYYY-MM. */
  month: string;
  tileCount: number;
}

export interface TimelineTotals {
  backedUpCount: number;
  notBackedUpCount: number;
  cloudOnlyCount: number;
  /** Also counts the cloud photos whose likely phone copies are still being checked. */
  cloudCount: number;
}

/** `checking`: the asset looks like a cloud photo, but their hashes have not been compared yet. */
export type TileState =
  'backed_up' | 'cloud_only' | 'damaged' | 'queued' | 'checking' | 'not_backed_up';

interface TileAsset extends Pick<MediaAsset, 'id' | 'mediaType'> {
  name: string;
  sizeBytes: number;
}

/** The timeline's sort key. */
export interface TilePosition {
  month: string;
  localTime: number;
  id: string;
}

/** A photo that is on the phone is shown from there, so only the others carry their cloud file. */
export type TileRow<File> = TilePosition & {
  state: TileState;
  durationMs: number | null;
  isLive: 0 | 1;
} & ({ asset: TileAsset; file: null } | { asset: null; file: File });

const PHONE_TILE_JSON = `json_object(
  'id', tile.id, 'month', month, 'localTime', tile.local_time, 'durationMs', duration_ms,
  'state', CASE
    WHEN cloud_state = 'stored' THEN 'backed_up'
    WHEN cloud_state = 'unknown'
      AND EXISTS (SELECT 1 FROM cloud_photos WHERE display_hash = content_key) THEN 'checking'
    WHEN (SELECT state FROM backup_items WHERE id = asset.id) = 'queued' THEN 'queued'
    ELSE 'not_backed_up'
  END,
  'isLive', EXISTS (SELECT 1 FROM resources WHERE asset_id = asset.id AND role = 'live_video'),
  'asset', json_object(
    'id', asset.id, 'mediaType', media_type, 'name', file_name, 'sizeBytes', size_bytes
  ),
  'file', NULL
)`;

const CLOUD_TILE_JSON = `json_object(
  'id', tile.id, 'month', month, 'localTime', tile.local_time,
  'durationMs', photo_json ->> 'durationMs',
  'state', iif(photo_json ->> '$.file.isCorrupt', 'damaged', 'cloud_only'),
  'isLive', EXISTS (
    SELECT 1 FROM json_each(photo_json, '$.resources') WHERE value ->> 'role' = 'live_video'
  ),
  'asset', NULL,
  'file', photo_json -> 'file'
)`;

export function selectTimelineMonths(database: SqlExecutor): Promise<TimelineMonth[]> {
  return database.selectRows(
    `SELECT month, tile_count AS tileCount FROM timeline_months
     WHERE tile_count > 0 ORDER BY month DESC`,
  );
}

export function selectTimelineTotals(database: SqlExecutor): Promise<TimelineTotals> {
  return selectSingleRow(
    database,
    `SELECT
       total(backed_up_count) AS backedUpCount,
       total(tile_count - cloud_only_count - backed_up_count) AS notBackedUpCount,
       total(cloud_only_count) AS cloudOnlyCount,
       total(cloud_count) AS cloudCount
     FROM timeline_months`,
  );
}

/** `offset` counts from the newest tile of `month`, or of the whole timeline if that is null. */
export function selectTiles<File>(
  database: SqlExecutor,
  { month, offset, limit }: { month: string | null; offset: number; limit: number },
): Promise<TileRow<File>[]> {
  return selectJsonRows(
    database,
    `WITH tiles AS MATERIALIZED (
       SELECT iif(
         tile.asset_id IS NULL,
         (SELECT ${CLOUD_TILE_JSON} FROM cloud_photos WHERE display_hash = content_key),
         (SELECT ${PHONE_TILE_JSON} FROM assets AS asset WHERE asset.id = tile.asset_id)
       ) AS json
       FROM timeline AS tile WHERE ${month === null ? '? IS NULL' : 'month = ?'}
       ORDER BY month DESC, local_time DESC, id DESC LIMIT ? OFFSET ?
     )
     -- A photo that was deleted since the last update has no JSON.
     SELECT json FROM tiles WHERE json IS NOT NULL`,
    [month, limit, offset],
  );
}

export async function selectTileIndex(
  database: SqlExecutor,
  { month, localTime, id }: TilePosition,
): Promise<number> {
  const { tileIndex } = await selectSingleRow<{ tileIndex: number }>(
    database,
    'SELECT count(*) AS tileIndex FROM timeline WHERE (month, local_time, id) > (?, ?, ?)',
    [month, localTime, id],
  );
  return tileIndex;
}
