import { LOCAL_BYTES_SQL } from './cleanup-items';
import type { MediaAsset } from '../../interfaces/media-library';
import { selectSingleRow, type SqlExecutor } from '../database';

interface AssetTotals {
  assetCount: number;
  sizeBytes: number;
}

export type LibraryTotals = Record<MediaAsset['mediaType'], AssetTotals>;

export interface SelectionTotals extends AssetTotals {
  /** The part of `sizeBytes` that is not known to be in the cloud. */
  remainingBytes: number;
}

/** The sizes are the space taken on the phone, so they omit what is only in iCloud. */
export async function selectLibraryTotals(database: SqlExecutor): Promise<LibraryTotals> {
  const selectTotals = (mediaType: MediaAsset['mediaType']) =>
    selectSingleRow<AssetTotals>(
      database,
      `SELECT count(*) AS assetCount, total(${LOCAL_BYTES_SQL}) AS sizeBytes
       FROM assets WHERE media_type = ? AND access != 'none'`,
      [mediaType],
    );
  return { photo: await selectTotals('photo'), video: await selectTotals('video') };
}

/** Counts an asset once, however many of the albums hold it. Limited access selects all it lists. */
export function selectSelectionTotals(
  database: SqlExecutor,
  albumIds: readonly string[],
): Promise<SelectionTotals> {
  return selectSingleRow(
    database,
    `SELECT
       count(*) AS assetCount, total(size_bytes) AS sizeBytes,
       total(size_bytes) FILTER (WHERE cloud_state != 'stored') AS remainingBytes
     FROM assets
     WHERE access = 'limited' OR access = 'full' AND id IN (
       SELECT asset_id FROM album_assets WHERE album_id IN (SELECT value FROM json_each(?))
     )`,
    [JSON.stringify(albumIds)],
  );
}
