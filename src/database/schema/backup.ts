/** Backup stores only what the library index cannot tell; `backup_items` derives the rest. */
export const BACKUP_SCHEMA = `
  CREATE TABLE backup_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    settings_json TEXT NOT NULL
  );

  -- Assets that the user asked for, whatever their album and even if deleted from the cloud.
  CREATE TABLE backup_requests (
    asset_id TEXT PRIMARY KEY REFERENCES assets ON DELETE CASCADE
  ) WITHOUT ROWID;

  CREATE TABLE backup_failures (
    asset_id TEXT PRIMARY KEY REFERENCES assets ON DELETE CASCADE,
    reason TEXT NOT NULL,
    failed_at INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- Saved before the first request, so that a restart or a lost reply resumes the same upload.
  CREATE TABLE backup_uploads (
    sha256 TEXT PRIMARY KEY,
    upload_id TEXT NOT NULL,
    uploaded_bytes INTEGER NOT NULL DEFAULT 0,
    -- iOS was given parts of it to send in the background.
    is_handed_off INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  -- folder_key is 'device' or a year.
  CREATE TABLE backup_folders (
    folder_key TEXT PRIMARY KEY,
    folder_id TEXT NOT NULL
  ) WITHOUT ROWID;

  -- Assets whose metadata or set of files differs from what their uploads told the server.
  CREATE TABLE pending_registrations (
    asset_id TEXT PRIMARY KEY REFERENCES assets ON DELETE CASCADE,
    previous_asset_key TEXT,
    revision INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  -- SQLite uses a partial index only for a query that repeats its condition.
  CREATE INDEX unstored_assets ON assets (captured_at DESC, id) WHERE cloud_state != 'stored';
  CREATE INDEX unchecked_assets ON assets (captured_at DESC, id) WHERE cloud_state = 'unknown';
  CREATE INDEX uploadable_assets ON assets (captured_at DESC, id)
    WHERE cloud_state NOT IN ('unknown', 'stored');

  CREATE VIEW backup_album_ids AS
  SELECT value FROM backup_settings, json_each(settings_json, '$.albumIds');

  CREATE VIEW backup_items AS
  SELECT
    assets.*,
    CASE
      WHEN cloud_state = 'stored' THEN 'verified'
      WHEN failure.reason IS NOT NULL THEN failure.reason
      WHEN cloud_state IN ('trashed', 'deleted') AND request.asset_id IS NULL THEN cloud_state
      ELSE 'queued'
    END AS state
  FROM assets
  LEFT JOIN backup_requests AS request ON request.asset_id = assets.id
  LEFT JOIN backup_failures AS failure ON failure.asset_id = assets.id
  WHERE access != 'none' AND cloud_state != 'excluded' AND (
    request.asset_id IS NOT NULL
    OR (SELECT settings_json ->> 'isEnabled' FROM backup_settings) AND (
      -- Limited access has no albums: the user's choice is the selection in the system picker.
      access = 'limited'
      OR cloud_state = 'corrupt'
      -- The unary plus makes SQLite read the asset's few albums, not probe every selected album.
      OR EXISTS (
        SELECT 1 FROM album_assets WHERE asset_id = assets.id AND +album_id IN backup_album_ids
      )
    )
  );

  -- A request ends with the backup, or it would undo the owner's next deletion from the cloud.
  CREATE TRIGGER finish_backup_when_stored AFTER UPDATE OF cloud_state ON assets
  WHEN NEW.cloud_state = 'stored'
  BEGIN
    DELETE FROM backup_requests WHERE asset_id = NEW.id;
    DELETE FROM backup_failures WHERE asset_id = NEW.id;
  END;

  CREATE TRIGGER restart_backup_when_modified BEFORE UPDATE OF modified_at ON assets
  BEGIN
    DELETE FROM backup_failures WHERE asset_id = OLD.id;
    ${buildRegistrationInsert('OLD.id')}
  END;

  -- Android leaves modified_at unchanged when the favorite mark changes.
  CREATE TRIGGER register_when_favorite_changes AFTER UPDATE OF is_favorite ON assets
  WHEN NEW.is_favorite != OLD.is_favorite
  BEGIN ${buildRegistrationInsert('NEW.id')} END;

  CREATE TRIGGER register_when_added_to_album AFTER INSERT ON album_assets
  BEGIN ${buildRegistrationInsert('NEW.asset_id')} END;

  CREATE TRIGGER register_when_removed_from_album AFTER DELETE ON album_assets
  BEGIN ${buildRegistrationInsert('OLD.asset_id')} END;

  CREATE TRIGGER register_when_album_renamed AFTER UPDATE OF name ON albums
  WHEN NEW.name != OLD.name
  BEGIN ${buildRegistrationInsert('SELECT asset_id FROM album_assets WHERE album_id = NEW.id')} END;
`;

function buildRegistrationInsert(assetIdsSql: string): string {
  return `
    INSERT INTO pending_registrations (asset_id, previous_asset_key)
    SELECT id, asset_key FROM assets WHERE id IN (${assetIdsSql}) AND asset_key IS NOT NULL
    ON CONFLICT DO UPDATE SET revision = revision + 1;
  `;
}
