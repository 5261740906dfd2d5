/** The index of every photo and video on the phone, whether or not it is selected for backup. */
export const LIBRARY_SCHEMA = `
  CREATE TABLE library_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    library_version TEXT NOT NULL
  );

  CREATE TABLE assets (
    id TEXT PRIMARY KEY,
    modified_at INTEGER NOT NULL,
    -- The permission under which the last scan listed the asset; 'none' if limited access hides it.
    access TEXT NOT NULL CHECK (access IN ('full', 'limited', 'none')),
    media_type TEXT NOT NULL,
    file_name TEXT NOT NULL,
    captured_at INTEGER NOT NULL,
    capture_offset_minutes INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    duration_ms INTEGER,
    is_favorite INTEGER NOT NULL,
    is_screenshot INTEGER NOT NULL,
    burst_id TEXT,
    -- The last three columns summarize the resources, and change in the same transaction.
    size_bytes INTEGER NOT NULL,
    -- Identifies the asset on the server by its content. NULL until it is hashed.
    asset_key TEXT,
    cloud_state TEXT NOT NULL DEFAULT 'unknown'
  ) WITHOUT ROWID;
  CREATE INDEX assets_by_capture_time ON assets (captured_at DESC, id);
  CREATE INDEX assets_by_key ON assets (asset_key);

  CREATE TABLE resources (
    asset_id TEXT NOT NULL REFERENCES assets ON DELETE CASCADE,
    id TEXT NOT NULL,
    role TEXT NOT NULL,
    file_name TEXT NOT NULL,
    size_bytes INTEGER,
    is_local INTEGER NOT NULL,
    sha256 TEXT,
    PRIMARY KEY (asset_id, id)
  ) WITHOUT ROWID;
  CREATE INDEX resources_by_hash ON resources (sha256);

  CREATE TABLE albums (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_camera_roll INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- asset_id has no foreign key: a scan lists albums first, so the user can choose while it runs.
  CREATE TABLE album_assets (
    album_id TEXT NOT NULL REFERENCES albums ON DELETE CASCADE,
    asset_id TEXT NOT NULL,
    PRIMARY KEY (album_id, asset_id)
  ) WITHOUT ROWID;
  CREATE INDEX album_assets_by_asset ON album_assets (asset_id);

  -- The server's last answer for each hash.
  CREATE TABLE hash_states (
    sha256 TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    checked_at INTEGER NOT NULL
  ) WITHOUT ROWID;
`;
