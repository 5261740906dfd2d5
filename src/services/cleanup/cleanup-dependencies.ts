import type { ApiClient } from '../../api/client';
import type { Database } from '../../database/database';
import type { Adapters } from '../../interfaces/adapters';
import type { LibraryService } from '../library/library-service';
import type { Uploader } from '../uploads/uploader';

export interface CleanupDependencies {
  adapters: Pick<
    Adapters,
    | 'crypto'
    | 'device'
    | 'fileSystem'
    | 'mediaLibrary'
    | 'networkMonitor'
    | 'phoneDeleter'
    | 'phoneStorage'
  >;
  api: ApiClient;
  database: Database;
  library: LibraryService;
  uploader: Uploader;
  /** Sends the offline mutation queue, and rejects if any of it stays unsent. */
  flushMutations: () => Promise<void>;
  /** The delay before each retry of a request. */
  retryDelaysMs?: readonly number[];
}
