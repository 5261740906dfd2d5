import type { BackupDependencies } from './backup-dependencies';
import { unwrapResponse } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import {
  deleteFolderId,
  selectFolderId,
  upsertFolderId,
} from '../../database/queries/backup-folders';
import { Semaphore } from '../../lib/semaphore';
import { sanitizeName } from '../files/sanitize-name';

/** Not translated: a reinstall in another language has to find the same folder. */
const ROOT_FOLDER_NAME = 'Backups';
const DEVICE_FOLDER_KEY = 'device';

export function getDeviceFolderPath(device: { name: string }): string[] {
  return [ROOT_FOLDER_NAME, sanitizeName(device.name)];
}

/**
 * Creates Backups/<device>/<year> on first use and remembers the ids, so that backup follows a
 * folder that its owner renames or moves.
 */
export class BackupFolders {
  private readonly lock = new Semaphore(1);

  constructor(private readonly dependencies: BackupDependencies) {}

  ensureYearFolder(year: number, signal: AbortSignal): Promise<string> {
    const name = String(year);
    return this.lock.runTask(
      async () =>
        (await selectFolderId(this.dependencies.database, name)) ??
        this.createYearFolder(name, signal),
      { signal },
    );
  }

  /** Call when the server no longer has the folder. The next use creates it again. */
  forgetFolder(folderId: string): Promise<void> {
    return deleteFolderId(this.dependencies.database, folderId);
  }

  private async createYearFolder(name: string, signal: AbortSignal): Promise<string> {
    const { adapters, database } = this.dependencies;
    const savedParentId = await selectFolderId(database, DEVICE_FOLDER_KEY);
    if (savedParentId) {
      try {
        return await this.ensurePath(name, { parentId: savedParentId, names: [name] }, signal);
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    }
    const names = getDeviceFolderPath(adapters.device);
    const parentId = await this.ensurePath(DEVICE_FOLDER_KEY, { parentId: null, names }, signal);
    return this.ensurePath(name, { parentId, names: [name] }, signal);
  }

  private async ensurePath(
    folderKey: string,
    body: { parentId: string | null; names: string[] },
    signal: AbortSignal,
  ): Promise<string> {
    const { api, database } = this.dependencies;
    const folder = await unwrapResponse(api.POST('/files/paths', { body, signal }));
    await upsertFolderId(database, folderKey, folder.id);
    return folder.id;
  }
}
