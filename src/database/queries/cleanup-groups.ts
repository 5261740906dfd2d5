import { splitIntoBatches } from '../../lib/batches';
import type { PerceptualHash } from '../../lib/perceptual-hash';
import type { Database, SqlExecutor } from '../database';

const MEMBER_BATCH_SIZE = 2_000;

export interface HashedPhoto extends PerceptualHash {
  id: string;
  capturedAt: number;
  pixelCount: number;
  /** 1 or 0. */
  isFavorite: number;
  sizeBytes: number;
}

export interface GroupMember {
  assetId: string;
  referenceId: string;
}

/** Keeps a favorite, then the copy with the most resources, then the one in the camera roll. */
export function rebuildDuplicateGroups(database: Database): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.executeScript(`
      DELETE FROM group_members WHERE category = 'duplicates';
      INSERT INTO group_members (category, asset_id, reference_id)
      SELECT 'duplicates', id, first_value(id) OVER (
        PARTITION BY asset_key
        ORDER BY is_favorite DESC, size_bytes DESC, NOT EXISTS (
          SELECT 1 FROM album_assets CROSS JOIN albums ON albums.id = album_id
          WHERE asset_id = assets.id AND is_camera_roll
        ), captured_at, id
      )
      FROM assets
      WHERE access != 'none' AND asset_key IN (
        SELECT asset_key FROM assets WHERE asset_key IS NOT NULL
        GROUP BY asset_key HAVING count(*) > 1
      );
    `),
  );
}

/** Pages newest first. Redundant copies are omitted, because Duplicates lists them. */
export function selectHashedPhotos(
  database: SqlExecutor,
  { after, limit }: { after: Pick<HashedPhoto, 'id' | 'capturedAt'>; limit: number },
): Promise<HashedPhoto[]> {
  return database.selectRows(
    `SELECT
       id, captured_at AS capturedAt, width * height AS pixelCount, is_favorite AS isFavorite,
       size_bytes AS sizeBytes, high_bits AS highBits, low_bits AS lowBits,
       layout_high_bits AS layoutHighBits, layout_low_bits AS layoutLowBits
     FROM assets
     CROSS JOIN perceptual_hashes AS hash ON asset_id = id AND hash.modified_at = assets.modified_at
     WHERE captured_at <= ?1 AND (captured_at < ?1 OR id > ?2)
       AND high_bits IS NOT NULL AND access != 'none' AND cloud_state != 'excluded'
       AND NOT EXISTS (
         SELECT 1 FROM group_members
         WHERE asset_id = hash.asset_id AND category = 'duplicates' AND reference_id != asset_id
       )
     ORDER BY captured_at DESC, id LIMIT ?3`,
    [after.capturedAt, after.id, limit],
  );
}

/** Skips a member if it or its reference has left the index since it was read. */
export function replaceSimilarGroups(
  database: Database,
  members: readonly GroupMember[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(`DELETE FROM group_members WHERE category = 'similar'`);
    for (const batch of splitIntoBatches(members, MEMBER_BATCH_SIZE)) {
      await transaction.runStatement(
        `INSERT OR IGNORE INTO group_members (category, asset_id, reference_id)
         SELECT 'similar', member.id, reference.id FROM json_each(?)
         CROSS JOIN assets AS member ON member.id = value ->> 'assetId'
         CROSS JOIN assets AS reference ON reference.id = value ->> 'referenceId'`,
        [JSON.stringify(batch)],
      );
    }
  });
}
