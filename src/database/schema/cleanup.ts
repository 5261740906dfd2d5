export const CLEANUP_SCHEMA = `
  CREATE TABLE phone_downloads (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    -- Set if the media library lists the file too. Cleanup then treats it as that asset.
    asset_id TEXT,
    sha256 TEXT,
    -- Kept while an upload is unfinished, so that the next attempt resumes it.
    upload_id TEXT
  ) WITHOUT ROWID;

  -- A row is valid while modified_at equals the asset's. A blank picture has NULL bits.
  CREATE TABLE perceptual_hashes (
    asset_id TEXT PRIMARY KEY REFERENCES assets ON DELETE CASCADE,
    modified_at INTEGER NOT NULL,
    high_bits INTEGER,
    low_bits INTEGER,
    layout_high_bits INTEGER,
    layout_low_bits INTEGER
  ) WITHOUT ROWID;

  -- The reference is the asset to keep. It is a member of its own group.
  CREATE TABLE group_members (
    category TEXT NOT NULL CHECK (category IN ('duplicates', 'similar')),
    asset_id TEXT NOT NULL REFERENCES assets ON DELETE CASCADE,
    reference_id TEXT NOT NULL REFERENCES assets ON DELETE CASCADE,
    PRIMARY KEY (asset_id, category)
  ) WITHOUT ROWID;
  CREATE INDEX group_members_by_reference ON group_members (reference_id, category);

  -- Written before a deletion, and removed once the server has confirmed the cloud copies after it.
  CREATE TABLE deletion_journal (
    item_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    PRIMARY KEY (item_id, sha256)
  ) WITHOUT ROWID;

  CREATE INDEX assets_by_burst ON assets (burst_id) WHERE burst_id IS NOT NULL;
`;
