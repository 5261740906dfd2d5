import type { StoreApi } from 'zustand/vanilla';

import type { QueueDependencies } from './queue-dependencies';
import { SourceCopies } from './source-copies';
import { UploadDispatcher } from './upload-dispatcher';
import { UploadSender } from './upload-sender';
import { type UploadProgress, type UploadStatus, UploadStatusPublisher } from './upload-status';
import { RetryingTask } from '../../api/retrying-task';
import * as queries from '../../database/queries/queued-uploads';
import type { PickedDirectory, PickedFile } from '../../interfaces/file-picker';
import { splitIntoBatches } from '../../lib/batches';
import { CoalescingTask } from '../../lib/coalescing-task';
import { generateUuid } from '../../lib/uuid';
import type { FileItem } from '../files/file-item';
import { sanitizeFileName } from '../files/sanitize-name';

const BATCH_SIZE = 200;

type UploadEntry = Pick<queries.NewUpload, 'source' | 'destination'>;

/** The files and folders that the user picked. It survives a restart and waits while offline. */
export class UploadQueue {
  readonly statusStore: StoreApi<UploadStatus>;
  readonly progressStore: StoreApi<UploadProgress>;
  private readonly publisher: UploadStatusPublisher;
  private readonly sourceCopies: SourceCopies;
  private readonly sender: UploadSender;
  private readonly dispatcher: UploadDispatcher;
  private readonly uncopiedIds = new Set<string>();
  private readonly copyTask = new CoalescingTask(() => this.copySources());
  private readonly releaseTask = new RetryingTask('Upload release', (signal) =>
    this.releaseCanceled(signal),
  );

  constructor(private readonly dependencies: QueueDependencies) {
    const { database } = dependencies;
    const publisher = new UploadStatusPublisher(database);
    const sourceCopies = new SourceCopies(dependencies);
    const sender = new UploadSender(dependencies, sourceCopies);
    this.dispatcher = new UploadDispatcher({ database, publisher, sender, sourceCopies });
    this.publisher = publisher;
    this.sourceCopies = sourceCopies;
    this.sender = sender;
    this.statusStore = publisher.statusStore;
    this.progressStore = publisher.progressStore;
  }

  async enqueueFiles(files: readonly PickedFile[], parentId: string | null): Promise<void> {
    const { fileSystem } = this.dependencies;
    const entries: UploadEntry[] = [];
    for (const source of files) {
      const still = source.stillUri ? await fileSystem.hashFile(source.stillUri) : undefined;
      const media = still && { stillSha256: still.sha256 };
      entries.push({ source, destination: { parentId, folderNames: [], media } });
    }
    await this.enqueueEntries(entries);
  }

  /** A folder with the same name is reused. */
  enqueueTree(directories: readonly PickedDirectory[], parentId: string | null): Promise<void> {
    const entries = directories.flatMap(({ pathSegments, files }): UploadEntry[] => {
      const destination = { parentId, folderNames: pathSegments.map(sanitizeFileName) };
      if (files.length === 0) return [{ source: null, destination }];
      return files.map((source) => ({ source, destination }));
    });
    return this.enqueueEntries(entries);
  }

  /** If someone else changes `file` first, the server saves `source` beside it. */
  enqueueReplacement(file: FileItem, source: PickedFile): Promise<void> {
    const replaces = { fileId: file.id, baseVersion: file.version };
    const destination = { parentId: file.parentId, folderNames: [], replaces };
    return this.enqueueEntries([{ source: { ...source, name: file.name }, destination }]);
  }

  listUploads(
    state: queries.QueuedUpload['state'],
    limit: number,
  ): Promise<queries.QueuedUpload[]> {
    return queries.selectUploads(this.dependencies.database, state, limit);
  }

  async resumeUploads(): Promise<void> {
    this.sender.clearFolderIds();
    this.releaseTask.runInBackground();
    await this.publisher.refreshStatus();
    this.dispatcher.resumeUploads();
  }

  /** Without `uploadId`, it retries every failed upload. */
  async retryUploads(uploadId?: string): Promise<void> {
    await queries.requeueFailedUploads(this.dependencies.database, uploadId);
    await this.resumeUploads();
  }

  /** Without `uploadId`, it cancels every unfinished upload. It succeeds offline. */
  async cancelUploads(uploadId?: string): Promise<void> {
    const uploadIds = await queries.markUploadsCanceled(this.dependencies.database, uploadId);
    await Promise.all([this.dispatcher.abortUploads(uploadIds), this.publisher.refreshStatus()]);
    await this.sourceCopies.deleteFinishedCopies();
    this.releaseTask.runInBackground();
  }

  async clearCompleted(): Promise<void> {
    await queries.deleteCompletedUploads(this.dependencies.database);
    await this.publisher.refreshStatus();
  }

  async dispose(): Promise<void> {
    this.uncopiedIds.clear();
    await this.dispatcher.dispose();
    await Promise.all([this.copyTask.waitUntilIdle(), this.releaseTask.dispose()]);
    await this.publisher.dispose();
  }

  /** Rows are stored before files are copied, so that after a kill no picked file goes unreported. */
  private async enqueueEntries(entries: readonly UploadEntry[]): Promise<void> {
    if (entries.length === 0) return;
    if (this.statusStore.getState().queuedCount === 0) await this.clearCompleted();
    for (const batch of splitIntoBatches(entries, BATCH_SIZE)) {
      const uploads = batch.map((entry) => this.buildUpload(entry));
      await queries.insertUploads(this.dependencies.database, uploads);
      for (const { id, source } of uploads) if (source) this.uncopiedIds.add(id);
    }
    await Promise.all([this.resumeUploads(), this.copyTask.requestRun()]);
  }

  private buildUpload({ source, destination }: UploadEntry): queries.NewUpload {
    return {
      id: generateUuid(this.dependencies.crypto),
      kind: source ? 'file' : 'folder',
      name: source ? sanitizeFileName(source.name) : destination.folderNames.join('/'),
      sizeBytes: source?.sizeBytes ?? 0,
      source,
      destination,
    };
  }

  private async copySources(): Promise<void> {
    for (const uploadId of this.uncopiedIds) {
      // The sender repeats a failed copy, and reports it.
      await Promise.allSettled([this.sourceCopies.ensureCopy(uploadId)]);
      this.uncopiedIds.delete(uploadId);
    }
  }

  /** Frees the quota that canceled uploads reserved. One without a hash was never started. */
  private async releaseCanceled(signal: AbortSignal): Promise<void> {
    const { api, database } = this.dependencies;
    const uploads = await this.listUploads('canceled', BATCH_SIZE);
    await this.sourceCopies.deleteFinishedCopies();
    if (uploads.length === 0) return;
    for (const { id, sha256 } of uploads) {
      // `uploader.cancelUpload` cannot be aborted, so offline its retries would delay sign-out.
      if (sha256) await api.DELETE('/uploads/{id}', { params: { path: { id } }, signal });
    }
    await queries.deleteUploads(
      database,
      uploads.map(({ id }) => id),
    );
    this.releaseTask.runInBackground();
  }
}
