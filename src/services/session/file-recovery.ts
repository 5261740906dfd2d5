import { openAccountDatabase } from '../../database/account-database';
import type { Database } from '../../database/database';
import { selectRecoverableDownloads } from '../../database/queries/downloads';
import {
  deleteUploads,
  insertUploads,
  type NewUpload,
  selectUploads,
} from '../../database/queries/queued-uploads';
import type { Adapters } from '../../interfaces/adapters';
import { i18n } from '../../locales/i18n';
import { getDownloadPath } from '../downloads/download-cache';
import {
  getDownloadsDirectoryUri,
  getUploadsDirectoryUri,
} from '../transfers/transfer-directories';

const NO_LIMIT = -1;

interface LocalFile {
  fileUri: string;
  upload: NewUpload;
}

/**
 * Moves a lost account's unfinished uploads and downloads into another account's upload queue,
 * because they may be the last copies. It is repeatable after a kill.
 */
export async function recoverFiles(
  { fileSystem, sqlite }: Pick<Adapters, 'fileSystem' | 'sqlite'>,
  { lostAccountId, accountId }: { lostAccountId: string; accountId: string },
): Promise<void> {
  const lostDatabase = await openAccountDatabase(sqlite, lostAccountId);
  const files = await Promise.all([
    listDownloads(lostDatabase, getDownloadsDirectoryUri(fileSystem, lostAccountId)),
    listUnfinishedUploads(lostDatabase, getUploadsDirectoryUri(fileSystem, lostAccountId)),
  ]).finally(() => lostDatabase.close());

  // A file has its upload's id, so an upload whose response was lost can be in both lists.
  const uploadsById = new Map<string, NewUpload>();
  for (const { fileUri, upload } of files.flat()) {
    const copyUri = getUploadsDirectoryUri(fileSystem, accountId) + upload.id;
    if (await fileSystem.getEntry(fileUri)) await fileSystem.moveFile(fileUri, copyUri);
    if (await fileSystem.getEntry(copyUri)) uploadsById.set(upload.id, redirectUpload(upload));
  }

  const database = await openAccountDatabase(sqlite, accountId);
  try {
    await deleteUploads(database, [...uploadsById.keys()]);
    await insertUploads(database, [...uploadsById.values()]);
  } finally {
    await database.close();
  }
}

async function listUnfinishedUploads(
  database: Database,
  directoryUri: string,
): Promise<LocalFile[]> {
  const uploads = [
    ...(await selectUploads(database, 'queued', NO_LIMIT)),
    ...(await selectUploads(database, 'failed', NO_LIMIT)),
  ];
  return uploads.map((upload) => ({ upload, fileUri: directoryUri + upload.id }));
}

async function listDownloads(database: Database, directoryUri: string): Promise<LocalFile[]> {
  const downloads = await selectRecoverableDownloads(database);
  return downloads.map(({ itemId, sha256, fileName, sizeBytes }) => {
    const fileUri = directoryUri + getDownloadPath({ itemId, sha256 }) + fileName;
    const name = decodeURIComponent(fileName);
    const source = { uri: fileUri, name, sizeBytes, mimeType: null, isTemporary: false };
    const destination = { parentId: null, folderNames: [] };
    return { fileUri, upload: { id: itemId, kind: 'file', name, sizeBytes, source, destination } };
  });
}

/** The folder or file that `upload` was meant for was lost with the account. */
function redirectUpload(upload: NewUpload): NewUpload {
  const folderNames = [i18n.t('account:recoveredFolder'), ...upload.destination.folderNames];
  return {
    ...upload,
    destination: { parentId: null, folderNames, media: upload.destination.media },
  };
}
