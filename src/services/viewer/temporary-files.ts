import type { Crypto } from '../../interfaces/crypto';
import type { FileSystem } from '../../interfaces/file-system';
import { throwIfAborted } from '../../lib/abort';
import { generateUuid } from '../../lib/uuid';
import { ContentError } from '../files/content-error';
import { toLocalFileName } from '../files/sanitize-name';

interface TemporaryFileRequest {
  name: string;
  sizeBytes: number;
  /** The file is deleted when this aborts. */
  signal: AbortSignal;
}

/** Extracted, decrypted and edited content. */
export class TemporaryFiles {
  private readonly directoryUri: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly crypto: Crypto,
  ) {
    this.directoryUri = `${fileSystem.cacheDirectoryUri}viewer/`;
  }

  createUri(): string {
    return this.directoryUri + generateUuid(this.crypto);
  }

  async createFile(
    { name, sizeBytes, signal }: TemporaryFileRequest,
    writeContent: (destinationUri: string) => Promise<void>,
  ): Promise<string> {
    const { freeBytes } = await this.fileSystem.getDiskSpace();
    if (sizeBytes > freeBytes) {
      throw new ContentError(
        'device_storage_full',
        `sizeBytes ${sizeBytes} exceeds freeBytes ${freeBytes}`,
      );
    }

    const parentUri = `${this.createUri()}/`;
    const fileUri = parentUri + toLocalFileName(name);
    try {
      await writeContent(fileUri);
      throwIfAborted(signal);
    } catch (error) {
      await this.fileSystem.deleteEntry(parentUri);
      throw error;
    }
    signal.addEventListener('abort', () => void this.fileSystem.deleteEntry(parentUri));
    return fileUri;
  }

  /** Removes what a killed process left behind. */
  deleteAllFiles(): Promise<void> {
    return this.fileSystem.deleteEntry(this.directoryUri);
  }
}
