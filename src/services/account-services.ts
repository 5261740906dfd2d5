import { type BackgroundBackup, createBackgroundBackup } from './background/background-backup';
import { startTaskScheduler } from './background/task-scheduler';
import { startBackupScheduler } from './backup/backup-scheduler';
import { type BackupService, createBackupService } from './backup/backup-service';
import { CleanupService } from './cleanup/cleanup-service';
import { createFileBrowser, type FileBrowser } from './files/file-browser';
import { LibraryService } from './library/library-service';
import { loadOnboarding, type Onboarding } from './onboarding';
import { createPhotoServices, type PhotoServices } from './photos/photo-services';
import { PurchaseService } from './plan/purchase-service';
import { PrivateArea } from './private-area/private-area';
import { createAccountStorage, QUERY_CACHE_KEY } from './session/account-storage';
import { startSyncScheduler } from './sync/sync-scheduler';
import { createSyncServices, type SyncServices } from './sync/sync-services';
import { createTransfers, type TransferServices } from './transfers/transfer-services';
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
export interface AccountServices extends SyncServices, TransferServices {
  user: Schemas['UserResponse'];
  api: ApiClient;
  storage: KeyValueStore;
  onboarding: Onboarding;
  uploader: Uploader;
  contentLoader: ContentLoader;
  library: LibraryService;
  fileBrowser: FileBrowser;
  backup: BackupService;
  cleanup: CleanupService;
  background: BackgroundBackup;
  purchases: PurchaseService;
  privateArea: PrivateArea;
  timeline: PhotoServices['timeline'];
  saveQueue: PhotoServices['saveQueue'];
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
  const fileBrowser = await createFileBrowser({ database, storage });
  const sync = await createSyncServices({ adapters, api, library, storage });
  const backup = await createBackupService({ adapters, database, api, uploader, library });
  const transfers = await createTransfers({
    adapters,
    api,
    backup,
    database,
    uploader,
    accountId: user.id,
    ...sync,
  });
  const cleanup = new CleanupService({
    adapters,
    api,
    backup,
    database,
    library,
    uploader,
    flushMutations: () => sync.mutationQueue.flush(),
  });
  const photos = createPhotoServices({
    adapters,
    api,
    backup,
    database,
    library,
    accountId: user.id,
    changeFeed: sync.changeFeed,
  });
  const background = await createBackgroundBackup({ adapters, backup, library, storage });

  const purchases = new PurchaseService({
    adapters,
    api,
    accountId: user.id,
    resumeUploads: () =>
      Promise.all([backup.retryFailures(), transfers.services.uploadQueue.retryUploads()]),
  });
  const contentLoader = new ContentLoader({
    adapters,
    api,
    downloads: transfers.services.downloads,
  });

  const privateArea = new PrivateArea({
    adapters,
    api,
    cleanup,
    database,
    library,
    storage,
    uploader,
    temporaryFiles: contentLoader.temporaryFiles,
    ...sync,
    ...transfers.services,
  });

  let foregroundTasks: { stop(): Promise<void> | void }[] | undefined;

  return {
    user,
    api,
    storage,
    onboarding,
    fileBrowser,
    ...sync,
    ...transfers.services,
    timeline: photos.timeline,
    saveQueue: photos.saveQueue,
    privateArea,
    purchases,
    contentLoader,
    cleanup,
    background,
    uploader,
    library,
    backup,

    startForegroundTasks() {
      if (foregroundTasks) return;
      void uploader.sweepStagingArea();
      void contentLoader.temporaryFiles.deleteAllFiles();
      foregroundTasks = [
        cleanup.start(),
        startBackupScheduler({ adapters, backup, library }),
        startTaskScheduler({ adapters, backup }),
        startSyncScheduler({ adapters, ...sync }),
        transfers.startScheduler(),
        photos.startScheduler(),
        purchases.startScheduler(),
      ];
    },

    async dispose() {
      await privateArea.lock();
      await Promise.all((foregroundTasks ?? []).map((task) => task.stop()));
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
