export const TRANSFERS_SCHEMA = `
-- Files and empty folders that the user picked, in rowid order.
CREATE TABLE queued_uploads (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('file', 'folder')),
  name TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  sha256 TEXT,
  -- JSON of a PickedFile. NULL for a folder, and once the app's copy of the file is deleted.
  source TEXT,
  -- JSON of an UploadDestination.
  destination TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued'
    CHECK (state IN ('queued', 'failed', 'completed', 'canceled')),
  failure TEXT,
  -- Set when the server stored the file under another name.
  saved_name TEXT
);
CREATE INDEX queued_uploads_by_state ON queued_uploads (state);

-- A row exists before the first byte is written, so partial downloads are evicted too.
CREATE TABLE downloads (
  item_id TEXT NOT NULL,
  sha256 TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  is_owned INTEGER NOT NULL,
  -- The last segment of the local URI. NULL until the download is verified.
  file_name TEXT,
  -- The size of the server-made preview. 0 without one; NULL while one is needed but not stored.
  preview_bytes INTEGER,
  -- Increases with every use. A timestamp would depend on the phone's clock.
  use_sequence INTEGER NOT NULL,
  PRIMARY KEY (item_id, sha256)
);
CREATE INDEX downloads_by_use ON downloads (use_sequence);

-- Each item that is available offline (item_id = pin_id), and its descendants.
CREATE TABLE offline_items (
  pin_id TEXT NOT NULL,
  item_id TEXT NOT NULL,
  parent_id TEXT,
  sha256 TEXT,
  size_bytes INTEGER NOT NULL,
  -- JSON of the server's item.
  item TEXT NOT NULL,
  -- 0 for a new pin, until its descendants have been listed.
  is_listed INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (pin_id, item_id)
);
CREATE INDEX offline_items_by_item ON offline_items (item_id);
CREATE INDEX offline_items_by_parent ON offline_items (parent_id);
`;
