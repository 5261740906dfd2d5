import type { QueueDependencies } from './queue-dependencies';
import {
  clearUploadSource,
  type NewUpload,
  selectUnreleasedUploads,
  selectUploadSource,
} from '../../database/queries/queued-uploads';
import type { PickedFile } from '../../interfaces/file-picker';
import { AbortError } from '../../lib/abort';
import { KeyedMutex } from '../../lib/keyed-mutex';

/** Copies leave this much free, for the uploader's staged parts and for the rest of the phone. */
export const RESERVED_FREE_BYTES = 500_000_000;

/** Copies picked files into the app's storage, because a picker's grant ends with the process. */
export class SourceCopies {
  private readonly locks = new KeyedMutex();

  constructor(private readonly dependencies: QueueDependencies) {}

  /** Returns the URI to upload from: the copy, or the picked file if a copy would not fit. */
  ensureCopy(uploadId: string): Promise<string> {
    const { database, fileSystem } = this.dependencies;
    const copyUri = this.getCopyUri(uploadId);
    return this.locks.runTask(uploadId, async () => {
      if (await fileSystem.getEntry(copyUri)) return copyUri;
      const source = await selectUploadSource(database, uploadId);
      if (!source) throw new AbortError();
      return this.createCopy(source, copyUri);
    });
  }

  deleteCopy({ id, source }: Pick<NewUpload, 'id' | 'source'>): Promise<void> {
    const { database, fileSystem } = this.dependencies;
    return this.locks.runTask(id, async () => {
      await fileSystem.deleteEntry(this.getCopyUri(id));
      await fileSystem.deleteEntry(`${this.getCopyUri(id)}.partial`);
      if (source?.isTemporary) await fileSystem.deleteEntry(source.uri);
      await clearUploadSource(database, id);
    });
  }

  async deleteFinishedCopies(): Promise<void> {
    const uploads = await selectUnreleasedUploads(this.dependencies.database);
    for (const upload of uploads) await this.deleteCopy(upload);
  }

  private async createCopy(source: PickedFile, copyUri: string): Promise<string> {
    const { fileSystem } = this.dependencies;
    if (source.isTemporary) {
      await fileSystem.moveFile(source.uri, copyUri);
      return copyUri;
    }
    const { freeBytes } = await fileSystem.getDiskSpace();
    if (source.sizeBytes > freeBytes - RESERVED_FREE_BYTES) return source.uri;

    // A kill during the copy must not leave a truncated file under the final name.
    await fileSystem.copyFile(source.uri, `${copyUri}.partial`);
    await fileSystem.moveFile(`${copyUri}.partial`, copyUri);
    return copyUri;
  }

  private getCopyUri(uploadId: string): string {
    return this.dependencies.directoryUri + uploadId;
  }
}
