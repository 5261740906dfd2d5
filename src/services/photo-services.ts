import { Timeline } from './photos/timeline';
import type { ApiClient } from '../api/client';
import { openAccountDatabase } from '../database/account-database';
import type { Database } from '../database/database';
import { deleteCloudPhotoData } from '../database/queries/cloud-photos';
import type { Adapters } from '../interfaces/adapters';
import type { BackupService } from './backup/backup-service';
import { addReconnectListener } from './connection';
import type { LibraryService } from './library/library-service';
import { SaveQueue } from './save-to-phone/save-queue';
import type { Scheduler } from './scheduler';
import type { ChangeFeed } from './sync/change-feed';

interface PhotoDependencies {
  accountId: string;
  adapters: Adapters;
  api: ApiClient;
  backup: BackupService;
  changeFeed: ChangeFeed;
  database: Database;
  library: LibraryService;
}

interface PhotoServices {
  timeline: Timeline;
  saveQueue: SaveQueue;
  /** Resumes the save queue now, and whenever a connection returns. */
  startScheduler(): Scheduler;
  dispose(): Promise<void>;
  /** Call after `dispose`, when the database is closed. */
  deleteCloudData(): Promise<void>;
}

export function createPhotoServices(dependencies: PhotoDependencies): PhotoServices {
  const { accountId, adapters } = dependencies;
  const directoryUri = `${adapters.fileSystem.cacheDirectoryUri}save-to-phone/${accountId}/`;
  const timeline = new Timeline(dependencies);
  const saveQueue = new SaveQueue({ ...dependencies, directoryUri });

  function resumeSaving() {
    saveQueue.resume().catch((error: unknown) => console.error('Save queue resume failed', error));
  }

  return {
    timeline,
    saveQueue,

    startScheduler() {
      resumeSaving();
      const stop = addReconnectListener(adapters.networkMonitor, resumeSaving);
      return { stop };
    },

    async dispose() {
      await Promise.all([timeline.mirror.dispose(), saveQueue.dispose()]);
    },

    async deleteCloudData() {
      const database = await openAccountDatabase(adapters.sqlite, accountId);
      await deleteCloudPhotoData(database).finally(() => database.close());
      await adapters.fileSystem.deleteEntry(directoryUri);
    },
  };
}
