import {
  ASSET_BACKUP_STATE_SQL,
  type CleanupItem,
  DOWNLOAD_BACKUP_STATE_SQL,
  LOCAL_BYTES_SQL,
  selectCleanupItems,
} from './cleanup-items';
import { splitIntoBatches } from '../../lib/batches';
import { DAY_MS } from '../../lib/time-units';
import { selectJsonArray, selectJsonRows, selectSingleRow, type SqlExecutor } from '../database';

const LARGE_VIDEO_BYTES = 100_000_000;
const OLD_DOWNLOAD_DAYS = 90;
const CANDIDATE_BATCH_SIZE = 1_000;
const NO_LIMIT = -1;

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

/** Stands for `itemCount` candidates that a selection rule cannot tell apart. Bytes are summed. */
export interface CandidateBucket extends Pick<
  CleanupItem,
  'backupState' | 'isFavorite' | 'localBytes'
> {
  itemCount: number;
}

export interface CandidatePage {
  candidates: CleanupCandidate[];
  /** Totals for the candidates after this page, without the ones that their groups keep. */
  remainder: CandidateBucket[];
}

export interface CandidateTotals {
  itemCount: number;
  sizeBytes: number;
}

/** Content that is locked in the private area is never offered. */
const IS_OFFERED = `assets.access != 'none' AND assets.cloud_state != 'excluded'`;

const ASSET_COLUMNS = `
  assets.id, ${LOCAL_BYTES_SQL} AS local_bytes, assets.is_favorite,
  ${ASSET_BACKUP_STATE_SQL} AS backup_state`;

/** Newest or largest first. The members of a group are adjacent, after their reference. */
const CANDIDATE_ORDER = 'sort_key DESC, reference_id, id != reference_id, id';

/** Selects `ASSET_COLUMNS`, reference_id and sort_key. `minAgeDays` applies to `backed_up`. */
function buildCategorySql(category: CleanupCategory, minAgeDays: number): string {
  const buildAssetSql = (sortKey: string, condition: string) => `
    SELECT ${ASSET_COLUMNS}, NULL AS reference_id, ${sortKey} AS sort_key
    FROM assets WHERE ${IS_OFFERED} AND ${condition}`;
  const isOldDownload = `added_at < ${Date.now() - OLD_DOWNLOAD_DAYS * DAY_MS}`;
  const oldDownloadAssetIds = `SELECT asset_id FROM phone_downloads WHERE ${isOldDownload}`;

  switch (category) {
    case 'duplicates':
    case 'similar':
      return `
        SELECT ${ASSET_COLUMNS}, reference_id, reference.captured_at AS sort_key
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
        ${buildAssetSql('size_bytes', `id IN (${oldDownloadAssetIds})`)}
        UNION ALL
        SELECT id, size_bytes, false, ${DOWNLOAD_BACKUP_STATE_SQL}, NULL, size_bytes
        FROM phone_downloads LEFT JOIN hash_states USING (sha256)
        WHERE asset_id IS NULL AND state IS NOT 'excluded' AND ${isOldDownload}`;
    case 'backed_up':
      // The `+` keeps totals off the capture time index: reading in id order is much faster.
      return buildAssetSql(
        'captured_at',
        `cloud_state = 'stored' AND +captured_at <= ${Date.now() - minAgeDays * DAY_MS}`,
      );
  }
}

/** Returns all of them unless `limit` is given. */
export async function selectCandidates(
  database: SqlExecutor,
  category: CleanupCategory,
  { minAgeDays = 0, limit = NO_LIMIT }: { minAgeDays?: number; limit?: number } = {},
): Promise<CleanupCandidate[]> {
  const entries = await selectJsonArray<[id: string, referenceId: string | null]>(
    database,
    `SELECT json_group_array(json_array(id, reference_id) ORDER BY ${CANDIDATE_ORDER}) AS json
     FROM (
       SELECT id, reference_id, sort_key FROM (${buildCategorySql(category, minAgeDays)})
       ORDER BY ${CANDIDATE_ORDER} LIMIT ?
     )`,
    [limit],
  );

  const candidates: CleanupCandidate[] = [];
  for (const batch of splitIntoBatches(entries, CANDIDATE_BATCH_SIZE)) {
    const referenceIds = new Map(batch);
    for (const item of await selectCleanupItems(database, [...referenceIds.keys()])) {
      candidates.push({ ...item, referenceId: referenceIds.get(item.id) ?? null });
    }
  }
  return candidates;
}

export async function selectCandidatePage(
  database: SqlExecutor,
  category: CleanupCategory,
  { minAgeDays, limit }: { minAgeDays: number; limit: number },
): Promise<CandidatePage> {
  const candidates = await selectCandidates(database, category, { minAgeDays, limit });
  if (candidates.length < limit) return { candidates, remainder: [] };

  const remainder = await selectJsonRows<CandidateBucket>(
    database,
    `SELECT json_object(
       'backupState', backup_state, 'isFavorite', json(iif(is_favorite, 'true', 'false')),
       'localBytes', total(local_bytes), 'itemCount', count(*)
     ) AS json
     FROM (${buildCategorySql(category, minAgeDays)})
     WHERE id IS NOT reference_id AND id NOT IN (SELECT value FROM json_each(?))
     GROUP BY backup_state, is_favorite, local_bytes > 0`,
    [JSON.stringify(candidates.map(({ id }) => id))],
  );
  return { candidates, remainder };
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
