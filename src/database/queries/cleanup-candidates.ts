import { type CleanupItem, LOCAL_BYTES_SQL, selectItems } from './cleanup-items';
import { splitIntoBatches } from '../../lib/batches';
import { selectSingleRow, type SqlExecutor } from '../database';

const LARGE_VIDEO_BYTES = 100_000_000;
const OLD_DOWNLOAD_DAYS = 90;
const DAY_MS = 86_400_000;
const CANDIDATE_BATCH_SIZE = 1_000;

export const CLEANUP_CATEGORIES = [
  'duplicates',
  'similar',
  'large_videos',
  'old_downloads',
  'backed_up',
] as const;

export type CleanupCategory = (typeof CLEANUP_CATEGORIES)[number];

export interface CleanupCandidate extends CleanupItem {
  /** The id of the asset that its group keeps. Null in a category without groups. */
  referenceId: string | null;
}

export interface CandidateTotals {
  itemCount: number;
  sizeBytes: number;
}

/** Content that is locked in the private area is never offered. */
const IS_OFFERED = `assets.access != 'none' AND assets.cloud_state != 'excluded'`;

/** Selects id, reference_id, local_bytes and sort_key. `minAgeDays` applies to `backed_up`. */
function buildCategorySql(category: CleanupCategory, minAgeDays: number): string {
  const buildAssetSql = (sortKey: string, condition: string) => `
    SELECT id, NULL AS reference_id, ${LOCAL_BYTES_SQL} AS local_bytes, ${sortKey} AS sort_key
    FROM assets WHERE ${IS_OFFERED} AND ${condition}`;
  const isOldDownload = `added_at < ${Date.now() - OLD_DOWNLOAD_DAYS * DAY_MS}`;

  switch (category) {
    case 'duplicates':
    case 'similar':
      return `
        SELECT
          assets.id, reference_id, ${LOCAL_BYTES_SQL} AS local_bytes,
          reference.captured_at AS sort_key
        FROM group_members
        CROSS JOIN assets ON assets.id = group_members.asset_id
        CROSS JOIN assets AS reference ON reference.id = reference_id
        WHERE category = '${category}' AND ${IS_OFFERED} AND reference_id IN (
          SELECT reference_id FROM group_members
          WHERE category = '${category}' AND asset_id != reference_id
        )`;
    case 'large_videos':
      return buildAssetSql(
        LOCAL_BYTES_SQL,
        `media_type = 'video' AND size_bytes >= ${LARGE_VIDEO_BYTES}`,
      );
    case 'old_downloads':
      return `
        ${buildAssetSql('size_bytes', `id IN (SELECT asset_id FROM phone_downloads WHERE ${isOldDownload})`)}
        UNION ALL
        SELECT id, NULL, size_bytes, size_bytes
        FROM phone_downloads LEFT JOIN hash_states USING (sha256)
        WHERE asset_id IS NULL AND state IS NOT 'excluded' AND ${isOldDownload}`;
    case 'backed_up':
      return buildAssetSql(
        'captured_at',
        `cloud_state = 'stored' AND captured_at <= ${Date.now() - minAgeDays * DAY_MS}`,
      );
  }
}

/** Sorted newest or largest first. The members of a group are adjacent, after their reference. */
export async function selectCandidates(
  database: SqlExecutor,
  category: CleanupCategory,
  minAgeDays = 0,
): Promise<CleanupCandidate[]> {
  const { json } = await selectSingleRow<{ json: string }>(
    database,
    `SELECT json_group_array(
       json_array(id, reference_id) ORDER BY sort_key DESC, reference_id, id != reference_id, id
     ) AS json
     FROM (${buildCategorySql(category, minAgeDays)})`,
  );
  const entries = JSON.parse(json) as [id: string, referenceId: string | null][];

  const candidates: CleanupCandidate[] = [];
  for (const batch of splitIntoBatches(entries, CANDIDATE_BATCH_SIZE)) {
    const referenceIds = new Map(batch);
    for (const item of await selectItems(database, [...referenceIds.keys()])) {
      candidates.push({ ...item, referenceId: referenceIds.get(item.id) ?? null });
    }
  }
  return candidates;
}

/** Counts an item once, however many of `categories` list it, and omits the ones to keep. */
export function selectCandidateTotals(
  database: SqlExecutor,
  categories: readonly CleanupCategory[],
  minAgeDays: number,
): Promise<CandidateTotals> {
  const candidatesSql = categories.map((category) => buildCategorySql(category, minAgeDays));
  return selectSingleRow(
    database,
    `SELECT count(*) AS itemCount, total(local_bytes) AS sizeBytes FROM (
       SELECT DISTINCT id, local_bytes FROM (${candidatesSql.join(' UNION ALL ')})
       WHERE id IS NOT reference_id
     )`,
  );
}
