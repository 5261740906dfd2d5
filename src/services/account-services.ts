import { createAccountStorage, QUERY_CACHE_KEY } from './account-storage';
import { type BackgroundBackup, createBackgroundBackup } from './background/background-backup';
import { startTaskScheduler } from './background/task-scheduler';
import { startBackupScheduler } from './backup/backup-scheduler';
import { type BackupService, createBackupService } from './backup/backup-service';
import { CleanupService } from './cleanup/cleanup-service';
import type { DownloadCache } from './downloads/download-cache';
import type { OfflineFiles } from './downloads/offline-files';
import { createFileBrowser, type FileBrowser } from './files/file-browser';
import { LibraryService } from './library/library-service';
import { loadOnboarding, type Onboarding } from './onboarding';
import { createPhotoServices } from './photo-services';
import type { Timeline } from './photos/timeline';
import { PurchaseService } from './plan/purchase-service';
import { PrivateArea } from './private-area/private-area';
import type { SaveQueue } from './save-to-phone/save-queue';
import type { Scheduler } from './scheduler';
import { startSyncScheduler } from './sync/sync-scheduler';
import { createSyncServices, type SyncServices } from './sync/sync-services';
import { createTransferServices } from './transfers/transfer-services';
import type { UploadQueue } from './transfers/upload-queue';
import { createUploader, type Uploader } from './uploads/uploader';
import { ContentLoader } from './viewer/content-loader';
import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { openAccountDatabase } from '../database/account-database';
import type { Adapters } from '../interfaces/adapters';
import type { KeyValueStore } from '../interfaces/key-value-store';

interface AccountDependencies {
  adapters: Adapters;
  api: ApiClient;
  user: Schemas['UserResponse'];
}

/** Everything that exists only while one account is signed in. */
export interface AccountServices extends SyncServices {
  user: Schemas['UserResponse'];
  api: ApiClient;
  background: BackgroundBackup;
  backup: BackupService;
  cleanup: CleanupService;
  contentLoader: ContentLoader;
  downloads: DownloadCache;
  fileBrowser: FileBrowser;
  library: LibraryService;
  offlineFiles: OfflineFiles;
  onboarding: Onboarding;
  privateArea: PrivateArea;
  purchases: PurchaseService;
  saveQueue: SaveQueue;
  storage: KeyValueStore;
  timeline: Timeline;
  uploader: Uploader;
  uploadQueue: UploadQueue;
  /** Starts the work that accompanies the UI, once. A headless task does not call it. */
  startForegroundTasks(): void;
  /** Stops all work and closes the database. Local data is kept. */
  dispose(): Promise<void>;
  /** Deletes local copies of cloud content. Called after `dispose` when a session ends. */
  clearCachedContent(): Promise<void>;
}

/** Reads only local data, so it succeeds offline. */
export async function openAccountServices({
  adapters,
  api,
  user,
}: AccountDependencies): Promise<AccountServices> {
  const storage = createAccountStorage(adapters.keyValueStore, user.id);
  const onboarding = await loadOnboarding(storage);
  const database = await openAccountDatabase(adapters.sqlite, user.id);
  const uploader = createUploader({ api, fileSystem: adapters.fileSystem });
  const library = new LibraryService({ database, api, mediaLibrary: adapters.mediaLibrary });
  const common = { accountId: user.id, adapters, api, database, library, storage, uploader };

  const fileBrowser = await createFileBrowser(common);
  const sync = await createSyncServices(common);
  const backup = await createBackupService(common);
  const background = await createBackgroundBackup({ ...common, backup });
  const transfers = await createTransferServices({ ...common, ...sync, backup });
  const { downloads, offlineFiles, uploadQueue } = transfers;
  const photos = createPhotoServices({ ...common, ...sync, backup });
  const contentLoader = new ContentLoader({ ...common, downloads });
  const cleanup = new CleanupService({
    ...common,
    backup,
    flushMutations: () => sync.mutationQueue.flush(),
  });
  const purchases = new PurchaseService({
    ...common,
    resumeUploads: () => Promise.all([backup.retryFailures(), uploadQueue.retryUploads()]),
  });
  const privateArea = new PrivateArea({
    ...common,
    ...sync,
    cleanup,
    downloads,
    temporaryFiles: contentLoader.temporaryFiles,
    uploadQueue,
  });

  let schedulers: Scheduler[] = [];

  return {
    ...sync,
    user,
    api,
    background,
    backup,
    cleanup,
    contentLoader,
    downloads,
    fileBrowser,
    library,
    offlineFiles,
    onboarding,
    privateArea,
    purchases,
    saveQueue: photos.saveQueue,
    storage,
    timeline: photos.timeline,
    uploader,
    uploadQueue,

    startForegroundTasks() {
      if (schedulers.length > 0) return;
      void uploader.sweepStagingArea();
      void contentLoader.temporaryFiles.deleteAllFiles();
      schedulers = [
        cleanup.startScheduler(),
        startBackupScheduler({ adapters, backup, library }),
        startTaskScheduler({ adapters, backup }),
        startSyncScheduler({ adapters, ...sync }),
        transfers.startScheduler(),
        photos.startScheduler(),
        photos.timeline.startScheduler(),
        purchases.startScheduler(),
      ];
    },

    async dispose() {
      await privateArea.lock();
      await Promise.all(schedulers.map((scheduler) => scheduler.stop()));
      await purchases.dispose();
      // Together, because a transfer may be waiting for the mutation queue.
      await Promise.all([transfers.dispose(), sync.mutationQueue.dispose()]);
      await sync.changeFeed.dispose();
      await photos.dispose();
      await background.dispose();
      await cleanup.dispose();
      await backup.dispose();
      await library.dispose();
      await privateArea.dispose();
      await database.close();
      storage.close();
    },

    async clearCachedContent() {
      await storage.removeItem(QUERY_CACHE_KEY);
      await transfers.deleteDownloads();
      await photos.deleteCloudData();
      await adapters.imageCache.clearImages();
      await contentLoader.temporaryFiles.deleteAllFiles();
    },
  };
}
