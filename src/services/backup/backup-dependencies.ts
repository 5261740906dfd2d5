import type { ApiClient } from '../../api/client';
import type { Database } from '../../database/database';
import type { Adapters } from '../../interfaces/adapters';
import type { LibraryService } from '../library/library-service';
import type { Uploader } from '../uploads/uploader';

export interface BackupDependencies {
  adapters: Pick<
    Adapters,
    | 'backgroundUploads'
    | 'crypto'
    | 'device'
    | 'fileSystem'
    | 'mediaLibrary'
    | 'networkMonitor'
    | 'powerMonitor'
  >;
  api: ApiClient;
  database: Database;
  library: LibraryService;
  uploader: Uploader;
}
