import type { AssetVersion } from '../../interfaces/media-library';
import type { PerceptualHash } from '../../lib/perceptual-hash';
import { selectJsonArray, selectSingleRow, type SqlExecutor } from '../database';
import type { PageRange } from '../pagination';

interface PerceptualHashEntry extends AssetVersion {
  hash: PerceptualHash | null;
}

/** Hashing an asset with a resource that is only in iCloud would download it. */
const NEEDS_CHECK = `
  access != 'none' AND cloud_state = 'unknown' AND (
    asset_key IS NOT NULL
    OR NOT EXISTS (SELECT 1 FROM resources WHERE asset_id = assets.id AND NOT is_local)
  )`;

const IS_COMPARABLE = `media_type = 'photo' AND NOT is_screenshot AND access != 'none'`;

/** `photo` needs a hash only if another photo was captured within parameter 1 milliseconds of it. */
const NEEDS_PERCEPTUAL_HASH = `
  ${IS_COMPARABLE} AND NOT EXISTS (
    SELECT 1 FROM perceptual_hashes WHERE asset_id = photo.id AND modified_at = photo.modified_at
  ) AND EXISTS (
    -- SQLite would otherwise build an index on media_type, which takes quadratic time.
    SELECT 1 FROM assets AS neighbor INDEXED BY assets_by_capture_time
    WHERE neighbor.captured_at BETWEEN photo.captured_at - ?1 AND photo.captured_at + ?1
      AND neighbor.id != photo.id AND ${IS_COMPARABLE}
  )`;

/** Only originals of equal size can have equal hashes. */
export function selectUnhashedDuplicateIds(database: SqlExecutor): Promise<string[]> {
  return selectJsonArray(
    database,
    `SELECT json_group_array(id) AS json FROM assets
     WHERE asset_key IS NULL AND ${NEEDS_CHECK} AND id IN (
       SELECT asset_id FROM resources WHERE role = 'original' AND size_bytes IN (
         SELECT size_bytes FROM resources WHERE role = 'original'
         GROUP BY size_bytes HAVING count(*) > 1
       )
     )`,
  );
}

/** The assets with an unknown cloud state: the members of groups first, then the largest. */
export function selectUncheckedAssetIds(database: SqlExecutor): Promise<string[]> {
  return selectJsonArray(
    database,
    `SELECT json_group_array(
       id ORDER BY id NOT IN (SELECT asset_id FROM group_members), size_bytes DESC
     ) AS json
     FROM assets WHERE ${NEEDS_CHECK}`,
  );
}

export async function countPhotosToHash(database: SqlExecutor, windowMs: number): Promise<number> {
  const { photoCount } = await selectSingleRow<{ photoCount: number }>(
    database,
    `SELECT count(*) AS photoCount FROM assets AS photo WHERE ${NEEDS_PERCEPTUAL_HASH}`,
    [windowMs],
  );
  return photoCount;
}

export function selectPhotosToHash(
  database: SqlExecutor,
  windowMs: number,
  { afterId, limit }: PageRange,
): Promise<AssetVersion[]> {
  return database.selectRows(
    `SELECT id, modified_at AS modifiedAt FROM assets AS photo
     WHERE id > ?2 AND ${NEEDS_PERCEPTUAL_HASH} ORDER BY id LIMIT ?3`,
    [windowMs, afterId, limit],
  );
}

export async function upsertPerceptualHashes(
  database: SqlExecutor,
  entries: readonly PerceptualHashEntry[],
): Promise<void> {
  await database.runStatement(
    `REPLACE INTO perceptual_hashes (
       asset_id, modified_at, high_bits, low_bits, layout_high_bits, layout_low_bits
     )
     SELECT
       assets.id, value ->> 'modifiedAt', value ->> '$.hash.highBits', value ->> '$.hash.lowBits',
       value ->> '$.hash.layoutHighBits', value ->> '$.hash.layoutLowBits'
     FROM json_each(?) CROSS JOIN assets ON assets.id = value ->> 'id'`,
    [JSON.stringify(entries)],
  );
}
