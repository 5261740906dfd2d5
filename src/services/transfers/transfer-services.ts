import { getDownloadsDirectoryUri, getUploadsDirectoryUri } from './transfer-directories';
import { UploadQueue } from './upload-queue';
import type { ApiClient } from '../../api/client';
import { RetryingTask } from '../../api/retrying-task';
import type { Database } from '../../database/database';
import { deleteAllDownloads } from '../../database/queries/downloads';
import type { Adapters } from '../../interfaces/adapters';
import type { ConnectionType } from '../../interfaces/network-monitor';
import { CoalescingTask } from '../../lib/coalescing-task';
import { ThrottledTask } from '../../lib/throttled-task';
import type { BackupService } from '../backup/backup-service';
import { isMeteredConnection } from '../connection';
import { DownloadCache } from '../downloads/download-cache';
import { OfflineFiles } from '../downloads/offline-files';
import { evictRevokedDownloads } from '../downloads/revoked-downloads';
import { isCreationPending } from '../offline/file-mutation';
import type { Scheduler } from '../scheduler';
import type { SyncServices } from '../sync/sync-services';
import type { Uploader } from '../uploads/uploader';

/** An owner's bulk upload raises an event for every file. */
const SHARED_SYNC_DELAY_MS = 5_000;

interface TransferDependencies extends SyncServices {
  adapters: Pick<Adapters, 'crypto' | 'device' | 'fileSystem' | 'networkMonitor'>;
  accountId: string;
  api: ApiClient;
  backup: BackupService;
  database: Database;
  uploader: Uploader;
}

interface TransferServices {
  downloads: DownloadCache;
  offlineFiles: OfflineFiles;
  uploadQueue: UploadQueue;
  /** Resumes transfers now, and whenever the phone reconnects or the app returns to the front. */
  startScheduler(): Scheduler;
  dispose(): Promise<void>;
  /** Call after `dispose`. Pins and queued uploads stay for the account's next sign-in. */
  deleteDownloads(): Promise<void>;
}

export async function createTransferServices(
  dependencies: TransferDependencies,
): Promise<TransferServices> {
  const { accountId, api, backup, database, uploader, changeFeed, liveEvents, mutationQueue } =
    dependencies;
  const { crypto, device, fileSystem, networkMonitor } = dependencies.adapters;
  const downloadsUri = getDownloadsDirectoryUri(fileSystem, accountId);
  const uploadsUri = getUploadsDirectoryUri(fileSystem, accountId);
  const common = { api, crypto, database, fileSystem, uploader, waitForCreation };

  const uploadQueue = new UploadQueue({ ...common, directoryUri: uploadsUri });
  const downloads = new DownloadCache({ ...common, directoryUri: downloadsUri });
  const offlineFiles = new OfflineFiles({ ...common, downloads });
  const sharedAccessTask = new RetryingTask('Shared download check', (signal) =>
    evictRevokedDownloads({ ...common, downloads }, { isOwned: false, signal }),
  );

  // Sign-out deletes the directory after the database has closed.
  if (!(await fileSystem.getEntry(downloadsUri))) await deleteAllDownloads(database);
  await offlineFiles.refreshStore();
  const unsubscribeFromDownloads = downloads.store.subscribe(() => offlineFiles.scheduleRefresh());
  changeFeed.addListener(async (changes) => {
    if (changes !== 'all') return offlineFiles.applyChanges(changes);
    offlineFiles.requestSync();
    await evictRevokedDownloads({ ...common, downloads }, { isOwned: true });
  });

  uploadQueue.statusStore.subscribe((status, previousStatus) => {
    if (status.queuedCount === 0 && previousStatus.queuedCount > 0) changeFeed.requestPull();
  });

  async function waitForCreation(folderId: string) {
    const { pending } = mutationQueue.store.getState();
    if (isCreationPending(pending, folderId)) await mutationQueue.flush();
  }

  function syncDownloads() {
    offlineFiles.requestSync();
    sharedAccessTask.runInBackground();
  }

  function resumeTransfers(connectionType: ConnectionType) {
    const isMetered = isMeteredConnection(connectionType);
    offlineFiles.setWaitingForWifi(isMetered && backup.settingsStore.getState().wifiOnly);
    void uploadQueue.resumeUploads();
    sharedAccessTask.runInBackground();
    offlineFiles.resumeSync();
  }

  return {
    downloads,
    offlineFiles,
    uploadQueue,

    startScheduler() {
      const sharedSyncTask = new ThrottledTask(async () => syncDownloads(), SHARED_SYNC_DELAY_MS);
      const resumeTask = new CoalescingTask(async () =>
        resumeTransfers(await networkMonitor.getConnectionType()),
      );
      const subscriptions = [
        networkMonitor.addChangeListener(resumeTransfers),
        device.addAppStateListener((appState) => {
          if (appState === 'active') void resumeTask.requestRun();
        }),
        backup.settingsStore.subscribe((settings, previousSettings) => {
          if (settings.wifiOnly !== previousSettings.wifiOnly) void resumeTask.requestRun();
        }),
        liveEvents.addListener((type) => {
          if (type === 'shares_changed') syncDownloads();
          if (type === 'shared_files_changed') sharedSyncTask.scheduleRun();
          // A removal while the connection was down raised no event.
          if (type === 'ready') void resumeTask.requestRun();
        }),
      ];
      void resumeTask.requestRun();
      return {
        async stop() {
          for (const unsubscribe of subscriptions) unsubscribe();
          await Promise.all([resumeTask.waitUntilIdle(), sharedSyncTask.dispose()]);
        },
      };
    },

    async dispose() {
      unsubscribeFromDownloads();
      const services = [uploadQueue, offlineFiles, sharedAccessTask, downloads];
      await Promise.all(services.map((service) => service.dispose()));
    },

    deleteDownloads: () => fileSystem.deleteEntry(downloadsUri),
  };
}
