import { selectValues, type SqlExecutor } from '../database';

export async function selectFolderId(
  database: SqlExecutor,
  folderKey: string,
): Promise<string | null> {
  const [folderId] = await selectValues(
    database,
    'SELECT folder_id AS value FROM backup_folders WHERE folder_key = ?',
    [folderKey],
  );
  return folderId ?? null;
}

export async function upsertFolderId(
  database: SqlExecutor,
  folderKey: string,
  folderId: string,
): Promise<void> {
  await database.runStatement('REPLACE INTO backup_folders (folder_key, folder_id) VALUES (?, ?)', [
    folderKey,
    folderId,
  ]);
}

export async function deleteFolderId(database: SqlExecutor, folderId: string): Promise<void> {
  await database.runStatement('DELETE FROM backup_folders WHERE folder_id = ?', [folderId]);
}
