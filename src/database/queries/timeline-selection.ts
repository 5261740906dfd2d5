import type { TilePosition } from './timeline';
import { selectJsonArray, selectSingleRow, type SqlExecutor } from '../database';

/** Every tile of `months`, with the tiles of `toggledIds` removed from those or added to them. */
export interface TileFilter {
  months: readonly string[];
  toggledIds: readonly string[];
}

export type SelectionFlags = Record<
  'hasTiles' | 'hasNotBackedUp' | 'hasCloudOnly' | 'hasCloud',
  0 | 1
>;

export interface SelectionSummary {
  tileCount: number;
  cloudCount: number;
  cloudOnlyCount: number;
  /** Cloud photos that no hash shows to be on this phone. */
  lastCopyCount: number;
}

export interface CloudPhotoKey {
  assetKey: string;
  displayHash: string;
}

const IS_NOT_BACKED_UP = 'asset_id IS NOT NULL AND NOT is_backed_up';
const IS_IN_MONTHS = `month IN (SELECT value FROM json_each(?1, '$.months'))`;
const IS_TOGGLED = `id IN (SELECT value FROM json_each(?1, '$.toggledIds'))`;

/** Takes a `TileFilter` as JSON in parameter 1. Each half of the union uses an index. */
export const SELECTED_TILES = `(
  SELECT * FROM timeline WHERE ${IS_IN_MONTHS} AND NOT ${IS_TOGGLED}
  UNION ALL
  SELECT * FROM timeline WHERE ${IS_TOGGLED} AND NOT ${IS_IN_MONTHS}
)`;

/** Runs after every tap, so each flag stops at its first match. */
export function selectSelectionFlags(
  database: SqlExecutor,
  filter: TileFilter,
): Promise<SelectionFlags> {
  return selectSingleRow(
    database,
    `WITH tiles AS NOT MATERIALIZED ${SELECTED_TILES}
     SELECT
       EXISTS (SELECT 1 FROM tiles) AS hasTiles,
       EXISTS (SELECT 1 FROM tiles WHERE ${IS_NOT_BACKED_UP}) AS hasNotBackedUp,
       EXISTS (SELECT 1 FROM tiles WHERE asset_id IS NULL) AS hasCloudOnly,
       EXISTS (SELECT 1 FROM tiles CROSS JOIN cloud_photos ON display_hash = content_key) AS hasCloud`,
    [JSON.stringify(filter)],
  );
}

export function selectSelectionSummary(
  database: SqlExecutor,
  filter: TileFilter,
): Promise<SelectionSummary> {
  return selectSingleRow(
    database,
    `SELECT
       count(*) AS tileCount,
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
  return selectJsonArray(
    database,
    `SELECT json_group_array(asset_id) AS json FROM ${SELECTED_TILES} WHERE ${IS_NOT_BACKED_UP}`,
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

export function selectCloudFileIds(database: SqlExecutor, filter: TileFilter): Promise<string[]> {
  return selectJsonArray(
    database,
    `SELECT json_group_array(DISTINCT file_id) AS json FROM cloud_photos
     WHERE display_hash IN (SELECT content_key FROM ${SELECTED_TILES})`,
    [JSON.stringify(filter)],
  );
}

export function selectSelectedPositions(
  database: SqlExecutor,
  filter: TileFilter,
  limit: number,
): Promise<TilePosition[]> {
  return database.selectRows(
    `SELECT id, month, local_time AS localTime FROM ${SELECTED_TILES} LIMIT ?2`,
    [JSON.stringify(filter), limit],
  );
}
