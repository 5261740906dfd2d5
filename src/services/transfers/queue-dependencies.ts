import type { ApiClient } from '../../api/client';
import type { Database } from '../../database/database';
import type { Crypto } from '../../interfaces/crypto';
import type { FileSystem } from '../../interfaces/file-system';
import type { Uploader } from '../uploads/uploader';

export interface QueueDependencies {
  api: ApiClient;
  crypto: Crypto;
  database: Database;
  fileSystem: FileSystem;
  uploader: Uploader;
  /** Persistent. It holds the app's copies of queued files. */
  directoryUri: string;
  /** Resolves once the server has the folder, if it was created offline. */
  waitForCreation: (folderId: string) => Promise<void>;
}
