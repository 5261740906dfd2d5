import type { AssetChecker } from './asset-checker';
import type { AssetUploader } from './asset-uploader';
import type { Database } from '../../database/database';
import { selectQueuedAssetIds } from '../../database/queries/backup-queue';
import { AbortError, throwIfAborted } from '../../lib/abort';

/** Twice the uploader's connections, so that the next files are staged while four are sent. */
const CONCURRENT_ASSET_COUNT = 8;
const QUEUE_PAGE_SIZE = 200;

/** Keeps the upload slots filled from the queue, while one more task checks the assets ahead. */
export class QueueDispatcher {
  private readonly controller = new AbortController();
  private readonly errors: unknown[] = [];
  private readonly uploadingIds = new Set<string>();
  private uploadableIds: string[] = [];
  private isChecking = false;
  private mayHaveUncheckedAssets = true;
  private hasPendingEvent = false;
  private resumeLoop: (() => void) | undefined;

  constructor(
    private readonly database: Database,
    private readonly assetChecker: AssetChecker,
    private readonly assetUploader: AssetUploader,
  ) {}

  /** The first error aborts the other tasks, and is rethrown once all of them have settled. */
  async drainQueue(signal: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    const handleAbort = () => this.abortTasks(new AbortError());
    signal.addEventListener('abort', handleAbort);
    do {
      this.hasPendingEvent = false;
      if (this.errors.length === 0) {
        this.startCheck();
        await this.startUploads().catch((error: unknown) => this.abortTasks(error));
      }
      if (this.isChecking || this.uploadingIds.size > 0) await this.waitForEvent();
    } while (this.hasPendingEvent);
    signal.removeEventListener('abort', handleAbort);
    if (this.errors.length > 0) throw this.errors[0];
  }

  invalidateQueue(): void {
    this.uploadableIds = [];
    this.mayHaveUncheckedAssets = true;
    this.emitEvent();
  }

  private startCheck(): void {
    if (this.isChecking || !this.mayHaveUncheckedAssets) return;
    this.isChecking = true;
    this.mayHaveUncheckedAssets = false;
    const check = this.assetChecker.checkNextBatch(this.controller.signal).then((assetCount) => {
      if (assetCount > 0) this.invalidateQueue();
    });
    this.watchTask(check, () => (this.isChecking = false));
  }

  private async startUploads(): Promise<void> {
    while (this.uploadingIds.size < CONCURRENT_ASSET_COUNT) {
      if (this.uploadableIds.length === 0) {
        const queuedIds = await selectQueuedAssetIds(this.database, 'uploadable', QUEUE_PAGE_SIZE);
        this.uploadableIds = queuedIds.filter((id) => !this.uploadingIds.has(id));
      }
      const assetId = this.uploadableIds.shift();
      if (assetId === undefined || this.errors.length > 0) return;
      this.uploadingIds.add(assetId);
      const upload = this.assetUploader.uploadAsset(assetId, this.controller.signal);
      this.watchTask(upload, () => this.uploadingIds.delete(assetId));
    }
  }

  private watchTask(task: Promise<void>, releaseSlot: () => void): void {
    void task
      .catch((error: unknown) => this.abortTasks(error))
      .then(() => {
        releaseSlot();
        this.emitEvent();
      });
  }

  private abortTasks(error: unknown): void {
    this.errors.push(error);
    this.controller.abort();
  }

  private emitEvent(): void {
    this.hasPendingEvent = true;
    this.resumeLoop?.();
  }

  private async waitForEvent(): Promise<void> {
    if (!this.hasPendingEvent) await new Promise<void>((resolve) => (this.resumeLoop = resolve));
  }
}
