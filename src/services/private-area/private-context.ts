import type { PrivateSession } from './private-session';
import type { ApiClient } from '../../api/client';
import type { Database } from '../../database/database';
import type { Adapters } from '../../interfaces/adapters';
import type { KeyValueStore } from '../../interfaces/key-value-store';
import type { CleanupService } from '../cleanup/cleanup-service';
import type { DownloadCache } from '../downloads/download-cache';
import type { LibraryService } from '../library/library-service';
import type { SyncServices } from '../sync/sync-services';
import type { UploadQueue } from '../transfers/upload-queue';
import type { Uploader } from '../uploads/uploader';
import type { TemporaryFiles } from '../viewer/temporary-files';

export interface PrivateAreaDependencies extends Pick<
  SyncServices,
  'changeFeed' | 'mutationQueue'
> {
  adapters: Pick<
    Adapters,
    'crypto' | 'device' | 'fileSystem' | 'imageCache' | 'imageTools' | 'screenGuard' | 'wakeLock'
  >;
  api: ApiClient;
  cleanup: CleanupService;
  database: Database;
  downloads: DownloadCache;
  library: LibraryService;
  storage: KeyValueStore;
  temporaryFiles: TemporaryFiles;
  uploader: Uploader;
  uploadQueue: UploadQueue;
}

/** What every operation on locked items needs. It exists only while the area is unlocked. */
export interface PrivateContext extends PrivateAreaDependencies {
  session: PrivateSession;
}
