import type { Database } from '../database';

/**
 * An asset key is the original's hash, followed by the edit's. In order of preference, an asset is
 * the cloud photo that looks the same, the one with the same original (its edit is not backed up
 * yet), or, until it is hashed, the one with the same size and capture second.
 */
const ASSIGN_CONTENT_KEYS = `
  UPDATE asset_content_keys SET content_key = (
    SELECT CASE
      WHEN asset.asset_key IS NOT NULL THEN coalesce(
        (SELECT display_hash FROM cloud_photos WHERE display_hash = substr(asset.asset_key, -64)),
        (
          SELECT display_hash FROM cloud_photos AS cloud
          WHERE original_hash = substr(asset.asset_key, 1, 64)
            AND NOT EXISTS (SELECT 1 FROM assets WHERE assets.asset_key = cloud.asset_key)
        ),
        substr(asset.asset_key, -64)
      )
      ELSE coalesce(
        (
          SELECT display_hash FROM resources
          CROSS JOIN cloud_photos AS cloud ON original_size_bytes = resources.size_bytes
          WHERE resources.asset_id = asset.id
            AND cloud.captured_at BETWEEN asset.captured_at - 999 AND asset.captured_at + 999
        ),
        asset.id
      )
    END
    FROM assets AS asset WHERE asset.id = asset_content_keys.asset_id
  )
  WHERE content_key IS NULL;
`;

/** Without photo access the indexed assets cannot be shown. An asset without a key has no tile. */
const CLEAR_CONTENT_KEYS = `
  UPDATE asset_content_keys SET content_key = NULL WHERE content_key IS NOT NULL;
`;

const INSERT_PHONE_TILES = `
  INSERT INTO timeline (content_key, asset_id, is_backed_up, is_in_cloud, local_time)
  SELECT
    content_key,
    min(assets.id),
    cloud_state = 'stored',
    row_number() OVER (PARTITION BY content_key) = 1
      AND EXISTS (SELECT 1 FROM cloud_photos WHERE display_hash = content_key),
    coalesce(
      -- The server reads the time zone from the file, while the phone knows only its own.
      (SELECT local_time FROM cloud_photos WHERE display_hash = content_key),
      captured_at + capture_offset_minutes * 60000
    )
  FROM changed_content_keys
  CROSS JOIN asset_content_keys USING (content_key)
  CROSS JOIN assets ON assets.id = asset_id
  WHERE access != 'none' AND cloud_state != 'excluded'
  GROUP BY content_key, substr(asset_key, -64);
`;

const INSERT_CLOUD_TILES = `
  INSERT INTO timeline (content_key, is_backed_up, is_in_cloud, local_time)
  SELECT content_key, FALSE, TRUE, min(local_time)
  FROM changed_content_keys AS changed CROSS JOIN cloud_photos ON display_hash = content_key
  WHERE NOT EXISTS (SELECT 1 FROM timeline WHERE timeline.content_key = changed.content_key)
  GROUP BY content_key;
`;

/** Rebuilds the tiles of the photos that changed. */
export function updateTimeline(database: Database, canReadLibrary: boolean): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.executeScript(`
      ${canReadLibrary ? ASSIGN_CONTENT_KEYS : CLEAR_CONTENT_KEYS}
      DELETE FROM timeline WHERE content_key IN changed_content_keys;
      ${INSERT_PHONE_TILES}
      ${INSERT_CLOUD_TILES}
      DELETE FROM changed_content_keys;
    `),
  );
}
