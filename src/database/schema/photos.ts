/**
 * The timeline merges the library index with a mirror of the cloud's photos. Triggers record what
 * changed, so `updateTimeline` costs time in proportion to the changes, not to the library.
 */
export const PHOTOS_SCHEMA = `
  -- One row, from the first synchronization on. Each full listing has a new generation.
  CREATE TABLE photo_listing (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    generation INTEGER NOT NULL DEFAULT 0,
    cursor TEXT,
    is_complete INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE cloud_photos (
    asset_key TEXT NOT NULL UNIQUE,
    generation INTEGER NOT NULL,
    -- file_id and display_hash name the edit if there is one, otherwise the original.
    file_id TEXT NOT NULL,
    display_hash TEXT NOT NULL,
    original_hash TEXT NOT NULL,
    original_size_bytes INTEGER NOT NULL,
    captured_at INTEGER NOT NULL,
    local_time INTEGER NOT NULL,
    photo_json TEXT NOT NULL
  );
  CREATE INDEX cloud_photos_by_file ON cloud_photos (file_id);
  CREATE INDEX cloud_photos_by_display_hash ON cloud_photos (display_hash, local_time);
  CREATE INDEX cloud_photos_by_original_hash ON cloud_photos (original_hash);
  CREATE INDEX cloud_photos_by_size ON cloud_photos (original_size_bytes, captured_at);

  -- A hash that changes again gets a higher position, so a lookup in flight cannot clear it.
  CREATE TABLE changed_photo_hashes (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    sha256 TEXT NOT NULL UNIQUE
  );

  -- Copies of one photo share a content_key: its display hash, or the asset id while that is
  -- unknown. NULL means that the key must be computed again.
  CREATE TABLE asset_content_keys (
    asset_id TEXT PRIMARY KEY REFERENCES assets ON DELETE CASCADE,
    content_key TEXT
  ) WITHOUT ROWID;
  CREATE INDEX asset_content_keys_by_key ON asset_content_keys (content_key);
  INSERT INTO asset_content_keys (asset_id) SELECT id FROM assets;

  CREATE TABLE changed_content_keys (content_key TEXT PRIMARY KEY) WITHOUT ROWID;

  -- local_time is the wall-clock time of the capture, in milliseconds, read as if it were UTC.
  CREATE TABLE timeline (
    id TEXT AS (coalesce(asset_id, content_key)) STORED,
    content_key TEXT NOT NULL,
    asset_id TEXT,
    is_backed_up INTEGER NOT NULL,
    -- Set on one tile of each cloud photo, even if several assets share its content_key.
    is_in_cloud INTEGER NOT NULL,
    local_time INTEGER NOT NULL,
    month TEXT AS (coalesce(strftime('%Y-%m', local_time / 1000, 'unixepoch'), '1970-01')) STORED
  );
  CREATE INDEX timeline_by_time ON timeline (month, local_time, id);
  CREATE INDEX timeline_by_content_key ON timeline (content_key);
  CREATE INDEX timeline_by_id ON timeline (id);

  -- Tiles are inserted and deleted but never updated, so two triggers keep these counts.
  CREATE TABLE timeline_months (
    month TEXT PRIMARY KEY,
    tile_count INTEGER NOT NULL DEFAULT 0,
    backed_up_count INTEGER NOT NULL DEFAULT 0,
    cloud_count INTEGER NOT NULL DEFAULT 0,
    cloud_only_count INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  CREATE INDEX unhashed_resources ON resources (size_bytes) WHERE sha256 IS NULL;

  CREATE TABLE save_queue (
    display_hash TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL DEFAULT 'queued',
    -- NULL once the photo is on the phone, so that its name is not kept if it is locked later.
    photo_json TEXT
  );
  CREATE INDEX save_queue_by_state ON save_queue (state);

  CREATE TRIGGER count_inserted_tile AFTER INSERT ON timeline
  BEGIN
    INSERT INTO timeline_months (month) VALUES (NEW.month) ON CONFLICT DO NOTHING;
    ${buildCountUpdate('+', 'NEW')}
  END;

  CREATE TRIGGER count_deleted_tile AFTER DELETE ON timeline
  BEGIN ${buildCountUpdate('-', 'OLD')} END;

  CREATE TRIGGER add_content_key AFTER INSERT ON assets
  BEGIN INSERT INTO asset_content_keys (asset_id) VALUES (NEW.id); END;

  CREATE TRIGGER reset_content_key
  AFTER UPDATE OF modified_at, access, asset_key, cloud_state ON assets
  BEGIN UPDATE asset_content_keys SET content_key = NULL WHERE asset_id = NEW.id; END;

  CREATE TRIGGER record_updated_content_key AFTER UPDATE ON asset_content_keys
  BEGIN ${buildChangeInsert('OLD.content_key')} ${buildChangeInsert('NEW.content_key')} END;

  CREATE TRIGGER record_deleted_content_key AFTER DELETE ON asset_content_keys
  BEGIN ${buildChangeInsert('OLD.content_key')} END;

  CREATE TRIGGER record_inserted_cloud_photo AFTER INSERT ON cloud_photos
  BEGIN
    ${buildChangeInsert('NEW.display_hash')}
    UPDATE asset_content_keys SET content_key = NULL WHERE asset_id IN (
      SELECT asset_id FROM resources WHERE sha256 = NEW.original_hash
      UNION ALL
      SELECT id FROM assets
      WHERE captured_at BETWEEN NEW.captured_at - 999 AND NEW.captured_at + 999
        AND cloud_state = 'unknown'
    );
  END;

  CREATE TRIGGER record_deleted_cloud_photo AFTER DELETE ON cloud_photos
  BEGIN
    ${buildChangeInsert('OLD.display_hash')}
    UPDATE asset_content_keys SET content_key = NULL WHERE content_key = OLD.display_hash;
  END;
`;

function buildChangeInsert(contentKeySql: string): string {
  return `
    INSERT INTO changed_content_keys SELECT ${contentKeySql} WHERE ${contentKeySql} IS NOT NULL
    ON CONFLICT DO NOTHING;
  `;
}

function buildCountUpdate(operator: '+' | '-', tile: 'NEW' | 'OLD'): string {
  return `
    UPDATE timeline_months SET
      tile_count = tile_count ${operator} 1,
      backed_up_count = backed_up_count ${operator} ${tile}.is_backed_up,
      cloud_count = cloud_count ${operator} ${tile}.is_in_cloud,
      cloud_only_count = cloud_only_count ${operator} (${tile}.asset_id IS NULL)
    WHERE month = ${tile}.month;
  `;
}
