import { createStore } from 'zustand/vanilla';

import type { CleanupDependencies } from './cleanup-dependencies';
import { unwrapResponse } from '../../api/client';
import { selectCleanupItems } from '../../database/queries/cleanup-items';
import {
  type PhoneDownload,
  selectPhoneDownloads,
  updatePhoneDownload,
} from '../../database/queries/phone-downloads';
import type { ConnectionType } from '../../interfaces/network-monitor';
import { AbortError, throwIfAborted } from '../../lib/abort';
import { Semaphore } from '../../lib/semaphore';
import { generateUuid } from '../../lib/uuid';
import { getDeviceFolderPath } from '../backup/backup-folders';
import type { BackupService } from '../backup/backup-service';
import { isMeteredConnection } from '../connection';
import { sanitizeFileName } from '../files/sanitize-name';
import type { UploadFailureReason, UploadPauseReason } from '../uploads/upload-outcome';
import { createFileSource } from '../uploads/upload-source';

/** Not translated: a reinstall in another language has to find the same folder. */
const FOLDER_NAME = 'Downloads';

export type BackupFailure = UploadPauseReason | UploadFailureReason | 'wifi';

/** These would stop every later file too. */
const INTERRUPTIONS: readonly BackupFailure[] = ['unreachable', 'unauthorized'];

/** Uploads downloads from where they are: a phone that needs cleanup has no room for copies. */
export class DownloadBackup {
  readonly queuedIdsStore = createStore<{ ids: readonly string[] }>(() => ({ ids: [] }));
  private readonly lock = new Semaphore(1);
  private controller = new AbortController();
  private isDisposed = false;

  constructor(private readonly dependencies: CleanupDependencies & { backup: BackupService }) {}

  /** Resolves to the reason that a file was not stored, or to null if all were. */
  async backUpDownloads(downloadIds: readonly string[]): Promise<BackupFailure | null> {
    this.queuedIdsStore.setState(({ ids }) => ({ ids: [...ids, ...downloadIds] }));
    try {
      return await this.lock.runTask(() => this.uploadWhileAllowed(new Set(downloadIds)));
    } finally {
      this.dequeueIds(new Set(downloadIds));
    }
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.controller.abort();
    await this.lock.waitUntilIdle();
  }

  /** Stops as soon as the connection is one that backup's Wi-Fi only setting excludes. */
  private async uploadWhileAllowed(
    downloadIds: ReadonlySet<string>,
  ): Promise<BackupFailure | null> {
    if (this.isDisposed) return 'aborted';
    const { adapters, backup } = this.dependencies;
    this.controller = new AbortController();
    let abortReason: BackupFailure = 'aborted';
    const checkConnection = (connectionType: ConnectionType) => {
      const isMetered = isMeteredConnection(connectionType);
      if (!isMetered || !backup.settingsStore.getState().wifiOnly) return;
      abortReason = 'wifi';
      this.controller.abort();
    };

    const unsubscribe = adapters.networkMonitor.addChangeListener(checkConnection);
    try {
      checkConnection(await adapters.networkMonitor.getConnectionType());
      return await this.uploadDownloads(downloadIds);
    } catch (error) {
      if (error instanceof AbortError) return abortReason;
      throw error;
    } finally {
      unsubscribe();
    }
  }

  private async uploadDownloads(downloadIds: ReadonlySet<string>): Promise<BackupFailure | null> {
    const { adapters, api, database } = this.dependencies;
    const { signal } = this.controller;
    throwIfAborted(signal);
    const names = [...getDeviceFolderPath(adapters.device), FOLDER_NAME];
    const folder = await unwrapResponse(
      api.POST('/files/paths', { body: { parentId: null, names }, signal }),
    );

    let lastFailure: BackupFailure | null = null;
    for (const download of await selectPhoneDownloads(database)) {
      if (!downloadIds.has(download.id)) continue;
      const failure = await this.uploadDownload(download, folder.id);
      throwIfAborted(signal);
      if (failure && INTERRUPTIONS.includes(failure)) return failure;
      lastFailure = failure ?? lastFailure;
      this.dequeueIds(new Set([download.id]));
    }
    return lastFailure;
  }

  private async uploadDownload(
    download: PhoneDownload,
    parentId: string,
  ): Promise<BackupFailure | null> {
    const { adapters, database, library, uploader } = this.dependencies;
    const { signal } = this.controller;
    const digest = await adapters.fileSystem.hashFile(download.id).catch(() => null);
    if (!digest) return 'source_unreadable';

    const { sha256 } = digest;
    const resumableId = download.sha256 === sha256 ? download.uploadId : null;
    const uploadId = resumableId ?? generateUuid(adapters.crypto);
    await updatePhoneDownload(database, { ...download, sha256, uploadId });
    // A file that was downloaded twice needs only one cloud copy.
    await library.hashStates.lookUpHashes([sha256], signal);
    const [item] = await selectCleanupItems(database, [download.id]);
    if (item?.backupState === 'backed_up') return null;

    const outcome = await uploader.uploadFile({
      metadata: { ...digest, id: uploadId, name: sanitizeFileName(download.name), parentId },
      source: createFileSource(adapters.fileSystem, download.id),
      signal,
    });
    if (outcome.status === 'paused') return outcome.reason;

    await updatePhoneDownload(database, { ...download, sha256, uploadId: null });
    if (outcome.status === 'failed') {
      await uploader.cancelUpload(uploadId);
      return outcome.reason;
    }
    await library.hashStates.lookUpHashes([sha256], signal);
    return null;
  }

  private dequeueIds(finishedIds: ReadonlySet<string>): void {
    this.queuedIdsStore.setState(({ ids }) => ({ ids: ids.filter((id) => !finishedIds.has(id)) }));
  }
}
