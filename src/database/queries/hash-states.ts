import { type Database, hasRows, selectValues, type SqlExecutor } from '../database';
import type { PageRange } from '../pagination';

/** `excluded` content is locked in the private area, and is neither backed up nor offered. */
export type HashState = 'stored' | 'corrupt' | 'trashed' | 'deleted' | 'missing' | 'excluded';

/**
 * An asset is `stored` only when all its resources are. If its owner removed the original from the
 * cloud, a later edit does not make it `missing`, since backup would then bring the photo back.
 */
const ASSET_CLOUD_STATE = `
  CASE
    WHEN count(state) < count(*) THEN 'unknown'
    WHEN max(state = 'excluded') THEN 'excluded'
    WHEN max(state = 'deleted' AND role = 'original') THEN 'deleted'
    WHEN max(state = 'trashed' AND role = 'original') THEN 'trashed'
    WHEN max(state = 'corrupt') THEN 'corrupt'
    WHEN max(state = 'missing') THEN 'missing'
    WHEN max(state = 'deleted') THEN 'deleted'
    WHEN max(state = 'trashed') THEN 'trashed'
    WHEN min(state = 'stored') THEN 'stored'
    ELSE 'missing'
  END
`;

/** Saves the server's answers, and derives the cloud state of every asset that has those hashes. */
export function upsertHashStates(
  database: Database,
  statesByHash: Record<string, HashState>,
): Promise<void> {
  const statesJson = JSON.stringify(statesByHash);
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'REPLACE INTO hash_states (sha256, state, checked_at) SELECT key, value, ? FROM json_each(?)',
      [Date.now(), statesJson],
    );
    await transaction.runStatement(
      `UPDATE assets SET cloud_state = (
         SELECT ${ASSET_CLOUD_STATE} FROM resources LEFT JOIN hash_states USING (sha256)
         WHERE asset_id = assets.id
       )
       WHERE id IN (SELECT asset_id FROM resources WHERE sha256 IN (SELECT key FROM json_each(?)))`,
      [statesJson],
    );
  });
}

export function isHashStored(database: SqlExecutor, sha256: string): Promise<boolean> {
  const sql = `SELECT 1 FROM hash_states WHERE sha256 = ? AND state = 'stored'`;
  return hasRows(database, sql, [sha256]);
}

/** Returns those of `hashes` that a resource or download on this phone has. */
export function selectIndexedHashes(
  database: SqlExecutor,
  hashes: readonly string[],
): Promise<string[]> {
  return selectValues(
    database,
    `SELECT sha256 AS value FROM resources WHERE sha256 IN (SELECT value FROM json_each(?1))
     UNION SELECT sha256 FROM phone_downloads WHERE sha256 IN (SELECT value FROM json_each(?1))`,
    [JSON.stringify(hashes)],
  );
}

/** A check dated in the future is stale too, because the clock was set back since. */
export function selectStaleHashes(
  database: SqlExecutor,
  maxAgeMs: number,
  { afterId, limit }: PageRange,
): Promise<{ id: string }[]> {
  return database.selectRows(
    `SELECT sha256 AS id FROM hash_states
     WHERE sha256 > ? AND abs(? - checked_at) >= ?
       AND EXISTS (SELECT 1 FROM resources WHERE resources.sha256 = hash_states.sha256)
     ORDER BY sha256 LIMIT ?`,
    [afterId, Date.now(), maxAgeMs, limit],
  );
}
