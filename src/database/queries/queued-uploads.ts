import type { PickedFile } from '../../interfaces/file-picker';
import { selectJsonRows, selectSingleRow, selectValues, type SqlExecutor } from '../database';

export interface UploadDestination {
  parentId: string | null;
  /** Folders to create or reuse below `parentId`, outermost first. */
  folderNames: string[];
  replaces?: { fileId: string; baseVersion: number };
  /** Makes the video of a Live Photo part of the photo with this still image. */
  media?: { stillSha256: string };
}

export interface NewUpload {
  id: string;
  /** A `folder` has no content: it only creates `destination`. */
  kind: 'file' | 'folder';
  name: string;
  sizeBytes: number;
  source: PickedFile | null;
  destination: UploadDestination;
}

export type UploadFailure =
  | 'quota'
  | 'owner_quota'
  | 'source_unreadable'
  | 'device_storage_full'
  | 'hash_mismatch'
  | 'server_error'
  | 'not_found'
  | 'forbidden'
  | 'file_too_large'
  | 'nesting_too_deep';

export interface QueuedUpload extends NewUpload {
  sha256: string | null;
  state: 'queued' | 'failed' | 'completed' | 'canceled';
  failure: UploadFailure | null;
  savedName: string | null;
}

export interface UploadTotals {
  queuedCount: number;
  completedCount: number;
  failedCount: number;
  quotaFailureCount: number;
  queuedBytes: number;
  completedBytes: number;
}

const SELECT_UPLOADS = `SELECT json_object('id', id, 'kind', kind, 'name', name,
  'sizeBytes', size_bytes, 'sha256', sha256, 'source', json(source),
  'destination', json(destination), 'state', state, 'failure', failure, 'savedName', saved_name
) AS json FROM queued_uploads`;

export async function insertUploads(database: SqlExecutor, uploads: NewUpload[]): Promise<void> {
  await database.runStatement(
    `INSERT INTO queued_uploads (id, kind, name, size_bytes, source, destination)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'name', value ->> 'sizeBytes',
       value ->> 'source', value ->> 'destination'
     FROM json_each(?)`,
    [JSON.stringify(uploads)],
  );
}

export function selectUploads(
  database: SqlExecutor,
  state: QueuedUpload['state'],
  limit: number,
): Promise<QueuedUpload[]> {
  const sql = `${SELECT_UPLOADS} WHERE state = ? ORDER BY rowid LIMIT ?`;
  return selectJsonRows(database, sql, [state, limit]);
}

/** Returns null once the upload is completed or canceled. */
export async function selectUploadSource(
  database: SqlExecutor,
  id: string,
): Promise<PickedFile | null> {
  const [source] = await selectJsonRows<PickedFile>(
    database,
    `SELECT source AS json FROM queued_uploads
     WHERE id = ? AND state IN ('queued', 'failed') AND source IS NOT NULL`,
    [id],
  );
  return source ?? null;
}

/** Returns the finished uploads whose local copy has not been deleted yet. */
export function selectUnreleasedUploads(database: SqlExecutor): Promise<QueuedUpload[]> {
  const sql = `${SELECT_UPLOADS} WHERE state IN ('completed', 'canceled') AND source IS NOT NULL`;
  return selectJsonRows(database, sql);
}

export function selectUploadTotals(database: SqlExecutor): Promise<UploadTotals> {
  return selectSingleRow(
    database,
    `SELECT count(*) FILTER (WHERE state = 'queued') AS queuedCount,
       count(*) FILTER (WHERE state = 'completed') AS completedCount,
       count(*) FILTER (WHERE state = 'failed') AS failedCount,
       count(*) FILTER (WHERE state = 'failed' AND failure = 'quota') AS quotaFailureCount,
       total(size_bytes) FILTER (WHERE state = 'queued') AS queuedBytes,
       total(size_bytes) FILTER (WHERE state = 'completed') AS completedBytes
     FROM queued_uploads`,
  );
}

export async function updateUploadDigest(
  database: SqlExecutor,
  id: string,
  { sha256, sizeBytes }: { sha256: string; sizeBytes: number },
): Promise<void> {
  const sql = 'UPDATE queued_uploads SET sha256 = ?, size_bytes = ? WHERE id = ?';
  await database.runStatement(sql, [sha256, sizeBytes, id]);
}

export async function clearUploadSource(database: SqlExecutor, id: string): Promise<void> {
  await database.runStatement('UPDATE queued_uploads SET source = NULL WHERE id = ?', [id]);
}

export async function markUploadCompleted(
  database: SqlExecutor,
  id: string,
  savedName: string,
): Promise<void> {
  await database.runStatement(
    `UPDATE queued_uploads SET state = 'completed', saved_name = nullif(?, name) WHERE id = ?`,
    [savedName, id],
  );
}

/** After a hash mismatch the source has changed, so a retry hashes it again. */
export async function markUploadFailed(
  database: SqlExecutor,
  id: string,
  failure: UploadFailure,
): Promise<void> {
  await database.runStatement(
    `UPDATE queued_uploads
     SET state = 'failed', failure = ?1, sha256 = iif(?1 = 'hash_mismatch', NULL, sha256)
     WHERE id = ?2 AND state = 'queued'`,
    [failure, id],
  );
}

/** Without `id`, it requeues every failed upload. */
export async function requeueFailedUploads(database: SqlExecutor, id?: string): Promise<void> {
  await database.runStatement(
    `UPDATE queued_uploads SET state = 'queued', failure = NULL
     WHERE state = 'failed' AND id = coalesce(?, id)`,
    [id ?? null],
  );
}

/** Without `id`, it cancels every unfinished upload. Returns the canceled ids. */
export function markUploadsCanceled(database: SqlExecutor, id?: string): Promise<string[]> {
  return selectValues(
    database,
    `UPDATE queued_uploads SET state = 'canceled'
     WHERE state IN ('queued', 'failed') AND id = coalesce(?, id) RETURNING id AS value`,
    [id ?? null],
  );
}

export async function deleteUploads(database: SqlExecutor, ids: string[]): Promise<void> {
  const sql = 'DELETE FROM queued_uploads WHERE id IN (SELECT value FROM json_each(?))';
  await database.runStatement(sql, [JSON.stringify(ids)]);
}

export async function deleteCompletedUploads(database: SqlExecutor): Promise<void> {
  await database.runStatement(
    `DELETE FROM queued_uploads WHERE state = 'completed' AND source IS NULL`,
  );
}
