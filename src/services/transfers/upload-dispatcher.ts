import type { SourceCopies } from './source-copies';
import type { SendResult, UploadSender } from './upload-sender';
import type { UploadStatusPublisher } from './upload-status';
import type { Database } from '../../database/database';
import {
  markUploadCompleted,
  markUploadFailed,
  type QueuedUpload,
  selectUploads,
} from '../../database/queries/queued-uploads';
import { BackoffTimer } from '../../lib/backoff-timer';
import { CoalescingTask } from '../../lib/coalescing-task';

/** Twice the uploader's transfer limit, so the next files are hashed while others are sent. */
const MAX_ACTIVE_UPLOADS = 8;

interface DispatcherDependencies {
  database: Database;
  publisher: UploadStatusPublisher;
  sender: UploadSender;
  sourceCopies: SourceCopies;
}

interface ActiveUpload {
  controller: AbortController;
  completion: Promise<void>;
}

/** Keeps the oldest queued uploads running, and backs off while the server is unreachable. */
export class UploadDispatcher {
  private readonly activeUploads = new Map<string, ActiveUpload>();
  private readonly dispatchTask = new CoalescingTask(() => this.startNextUploads());
  private readonly backoffTimer = new BackoffTimer(() => this.resumeUploads());
  private state: 'running' | 'backing_off' | 'disposed' = 'running';

  constructor(private readonly dependencies: DispatcherDependencies) {}

  resumeUploads(): void {
    if (this.state === 'backing_off') this.state = 'running';
    void this.dispatchTask.requestRun();
  }

  /** Resolves when none of the uploads is running. */
  async abortUploads(uploadIds: readonly string[]): Promise<void> {
    const activeUploads = uploadIds.flatMap((id) => this.activeUploads.get(id) ?? []);
    for (const { controller } of activeUploads) controller.abort();
    await Promise.all(activeUploads.map(({ completion }) => completion));
  }

  async dispose(): Promise<void> {
    this.state = 'disposed';
    this.backoffTimer.reset();
    await this.dispatchTask.waitUntilIdle();
    await this.abortUploads([...this.activeUploads.keys()]);
  }

  private async startNextUploads(): Promise<void> {
    if (this.state !== 'running') return;
    // Read first: an upload that settles during the query is still returned as queued.
    const activeIds = new Set(this.activeUploads.keys());
    const uploads = await selectUploads(this.dependencies.database, 'queued', MAX_ACTIVE_UPLOADS);
    const idleUploads = uploads.filter(({ id }) => !activeIds.has(id));

    for (const upload of idleUploads.slice(0, MAX_ACTIVE_UPLOADS - activeIds.size)) {
      const controller = new AbortController();
      const completion = this.runUpload(upload, controller.signal);
      this.activeUploads.set(upload.id, { controller, completion });
    }
  }

  private async runUpload(upload: QueuedUpload, signal: AbortSignal): Promise<void> {
    const { publisher, sender } = this.dependencies;
    const onProgress = (sentBytes: number) => {
      this.setWaitingForServer(false);
      publisher.reportProgress(upload.id, sentBytes);
    };
    try {
      await this.recordResult(upload, await sender.sendUpload(upload, { signal, onProgress }));
    } catch (error) {
      console.error(`Upload ${upload.id} failed unexpectedly`, error);
      this.backOff();
    }
    this.activeUploads.delete(upload.id);
    publisher.reportSettled(upload.id);
    void this.dispatchTask.requestRun();
  }

  private async recordResult(upload: QueuedUpload, result: SendResult): Promise<void> {
    const { database, sourceCopies } = this.dependencies;
    this.setWaitingForServer(result.status === 'unreachable');
    if (result.status === 'unreachable') {
      this.backOff();
    } else if (result.status === 'failed') {
      await markUploadFailed(database, upload.id, result.failure);
    } else if (result.status === 'completed') {
      await markUploadCompleted(database, upload.id, result.savedName);
      await sourceCopies.deleteCopy(upload);
      this.backoffTimer.reset();
      this.resumeUploads();
    }
  }

  private backOff(): void {
    if (this.state !== 'running') return;
    this.state = 'backing_off';
    this.backoffTimer.scheduleRetry();
  }

  private setWaitingForServer(isWaitingForServer: boolean): void {
    const { statusStore } = this.dependencies.publisher;
    if (statusStore.getState().isWaitingForServer !== isWaitingForServer) {
      statusStore.setState({ isWaitingForServer });
    }
  }
}
