import { selectSingleRow, selectValues, type SqlExecutor } from '../database';

/** Every tile of `months`, with the tiles of `toggledIds` removed from those or added to them. */
export interface TileFilter {
  months: readonly string[];
  toggledIds: readonly string[];
}

export interface SelectionSummary {
  tileCount: number;
  notBackedUpCount: number;
  cloudCount: number;
  cloudOnlyCount: number;
  /** Cloud photos that no hash shows to be on this phone. */
  lastCopyCount: number;
}

export interface CloudPhotoKey {
  assetKey: string;
  displayHash: string;
}

/** Takes a `TileFilter` as JSON in parameter 1. */
export const SELECTED_TILES = `(
  SELECT * FROM timeline
  WHERE (month IN (SELECT value FROM json_each(?1, '$.months')))
    != (id IN (SELECT value FROM json_each(?1, '$.toggledIds')))
)`;

export function selectSelectionSummary(
  database: SqlExecutor,
  filter: TileFilter,
): Promise<SelectionSummary> {
  return selectSingleRow(
    database,
    `SELECT
       count(*) AS tileCount,
       count(*) FILTER (WHERE cloud_state != 'stored') AS notBackedUpCount,
       count(*) FILTER (WHERE is_in_cloud) AS cloudCount,
       count(*) - count(asset_id) AS cloudOnlyCount,
       count(*) FILTER (
         WHERE is_in_cloud AND substr(asset_key, -64) IS NOT content_key
       ) AS lastCopyCount
     FROM (
       SELECT *, EXISTS (SELECT 1 FROM cloud_photos WHERE display_hash = content_key) AS is_in_cloud
       FROM ${SELECTED_TILES}
     )
     LEFT JOIN assets ON assets.id = asset_id`,
    [JSON.stringify(filter)],
  );
}

export function selectUnstoredAssetIds(
  database: SqlExecutor,
  filter: TileFilter,
): Promise<string[]> {
  return selectValues(
    database,
    `SELECT asset_id AS value FROM ${SELECTED_TILES} CROSS JOIN assets ON assets.id = asset_id
     WHERE cloud_state != 'stored'`,
    [JSON.stringify(filter)],
  );
}

export function selectCloudPhotoKeys(
  database: SqlExecutor,
  filter: TileFilter,
): Promise<CloudPhotoKey[]> {
  return database.selectRows(
    `SELECT asset_key AS assetKey, display_hash AS displayHash FROM cloud_photos
     WHERE display_hash IN (SELECT content_key FROM ${SELECTED_TILES})`,
    [JSON.stringify(filter)],
  );
}

export async function selectFirstSelectedTile(
  database: SqlExecutor,
  filter: TileFilter,
): Promise<{ id: string; month: string; localTime: number } | undefined> {
  const [tile] = await database.selectRows<{ id: string; month: string; localTime: number }>(
    `SELECT id, month, local_time AS localTime FROM ${SELECTED_TILES} LIMIT 1`,
    [JSON.stringify(filter)],
  );
  return tile;
}
