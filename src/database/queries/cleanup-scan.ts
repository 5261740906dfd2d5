import type { AssetVersion } from '../../interfaces/media-library';
import type { PerceptualHash } from '../../lib/perceptual-hash';
import { selectSingleRow, type SqlExecutor } from '../database';

interface PerceptualHashEntry extends AssetVersion {
  hash: PerceptualHash | null;
}

/** Hashing an asset with a resource that is only in iCloud would download it. */
const NEEDS_CHECK = `
  access != 'none' AND cloud_state = 'unknown' AND (
    asset_key IS NOT NULL
    OR NOT EXISTS (SELECT 1 FROM resources WHERE asset_id = assets.id AND NOT is_local)
  )`;

/** For a whole library, parsing one array blocks the JavaScript thread far less than its rows. */
async function selectJsonArray<Element>(database: SqlExecutor, sql: string): Promise<Element[]> {
  const { json } = await selectSingleRow<{ json: string }>(database, sql);
  return JSON.parse(json) as Element[];
}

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

/** A photo needs a perceptual hash only if another one was captured within `windowMs` of it. */
export function selectPhotosToHash(
  database: SqlExecutor,
  windowMs: number,
): Promise<AssetVersion[]> {
  return selectJsonArray(
    database,
    `SELECT json_group_array(json_object('id', id, 'modifiedAt', modified_at)) AS json
     FROM (
       SELECT
         id, modified_at,
         lag(captured_at) OVER newest_first - captured_at AS next_gap_ms,
         captured_at - lead(captured_at) OVER newest_first AS previous_gap_ms
       FROM assets WHERE media_type = 'photo' AND NOT is_screenshot AND access != 'none'
       WINDOW newest_first AS (ORDER BY captured_at DESC)
     ) AS photo
     WHERE (next_gap_ms <= ${windowMs} OR previous_gap_ms <= ${windowMs}) AND NOT EXISTS (
       SELECT 1 FROM perceptual_hashes WHERE asset_id = photo.id AND modified_at = photo.modified_at
     )`,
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
