import type { AssetChecker } from './asset-checker';
import type { AssetUploader } from './asset-uploader';
import type { Database } from '../../database/database';
import { type QueuedAsset, selectQueuedAssets } from '../../database/queries/backup-queue';
import { AbortError, throwIfAborted } from '../../lib/abort';
import { countFilesPerRequest } from '../uploads/batch-limits';

/** Twice the uploader's connections, so that a full batch waits for each one. */
const SLOT_COUNT = 8;
const QUEUE_PAGE_SIZE = 400;

/** Keeps the upload slots filled from the queue, while one more task checks the assets ahead. */
export class QueueDispatcher {
  private readonly controller = new AbortController();
  private readonly errors: unknown[] = [];
  private readonly uploadingIds = new Set<string>();
  private usedSlotCount = 0;
  private uploadableAssets: QueuedAsset[] = [];
  private isChecking = false;
  private mayHaveUncheckedAssets = true;
  private mayHaveNextPage = true;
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
    this.uploadableAssets = [];
    this.mayHaveNextPage = true;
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
    while (this.usedSlotCount < SLOT_COUNT) {
      if (this.uploadableAssets.length === 0) await this.readQueuePage();
      const asset = this.uploadableAssets.shift();
      if (asset === undefined || this.errors.length > 0) return;
      this.startUpload(asset);
    }
  }

  /** After the last page, a read scans the whole library, so it waits for the uploads to end. */
  private async readQueuePage(): Promise<void> {
    if (!this.mayHaveNextPage && this.uploadingIds.size > 0) return;
    this.mayHaveNextPage = false;
    const queuedAssets = await selectQueuedAssets(this.database, 'uploadable', QUEUE_PAGE_SIZE);
    if (queuedAssets.length >= QUEUE_PAGE_SIZE) this.mayHaveNextPage = true;
    this.uploadableAssets = queuedAssets.filter(({ id }) => !this.uploadingIds.has(id));
  }

  private startUpload({ id, sizeBytes }: QueuedAsset): void {
    // Assets that share a request also share a slot.
    const slotCount = 1 / countFilesPerRequest(sizeBytes);
    this.uploadingIds.add(id);
    this.usedSlotCount += slotCount;
    this.watchTask(this.assetUploader.uploadAsset(id, this.controller.signal), () => {
      this.uploadingIds.delete(id);
      this.usedSlotCount -= slotCount;
    });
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
