import { createStore } from 'zustand/vanilla';

import type { Database } from '../../database/database';
import {
  type QueuedUpload,
  selectUploads,
  selectUploadTotals,
  type UploadTotals,
} from '../../database/queries/queued-uploads';
import { ThrottledTask } from '../../lib/throttled-task';
import { ThroughputMeter } from '../../lib/throughput-meter';

/** Totals read the whole queue, so reading them after every file would take quadratic time. */
const REFRESH_DELAY_MS = 150;

export interface UploadStatus extends UploadTotals {
  /** The first queued upload, or else the first failed one, or else the first completed one. */
  firstUpload: QueuedUpload | null;
  isWaitingForServer: boolean;
  revision: number;
}

export interface UploadProgress {
  sentBytesById: Partial<Record<string, number>>;
  /** Includes the completed uploads. */
  sentBytes: number;
  bytesPerSecond: number | null;
}

/** Publishes the upload queue's state for the UI. */
export class UploadStatusPublisher {
  readonly statusStore = createStore<UploadStatus>(() => ({
    queuedCount: 0,
    completedCount: 0,
    failedCount: 0,
    quotaFailureCount: 0,
    queuedBytes: 0,
    completedBytes: 0,
    firstUpload: null,
    isWaitingForServer: false,
    revision: 0,
  }));
  readonly progressStore = createStore<UploadProgress>(() => ({
    sentBytesById: {},
    sentBytes: 0,
    bytesPerSecond: null,
  }));
  private readonly refreshTask = new ThrottledTask(() => this.readStatus(), REFRESH_DELAY_MS);
  private readonly meter = new ThroughputMeter();
  private readonly sentBytesById = new Map<string, number>();
  /** Their bytes stay in `sentBytesById` until the totals include them. */
  private readonly settledIds: string[] = [];

  constructor(private readonly database: Database) {}

  refreshStatus(): Promise<void> {
    return this.refreshTask.runNow();
  }

  reportProgress(uploadId: string, sentBytes: number): void {
    this.sentBytesById.set(uploadId, sentBytes);
    this.publishProgress();
  }

  reportSettled(uploadId: string): void {
    this.settledIds.push(uploadId);
    this.refreshTask.scheduleRun();
  }

  dispose(): Promise<void> {
    return this.refreshTask.dispose();
  }

  private async readStatus(): Promise<void> {
    const settledIds = this.settledIds.splice(0);
    const status = await this.database.runTransaction(async (transaction) => {
      const totals = await selectUploadTotals(transaction);
      const [firstUpload = null] = await selectUploads(transaction, getFirstState(totals), 1);
      return { ...totals, firstUpload };
    });
    this.statusStore.setState(({ revision }) => ({ ...status, revision: revision + 1 }));

    for (const uploadId of settledIds) this.sentBytesById.delete(uploadId);
    this.publishProgress();
    if (status.queuedCount === 0) this.meter.clearSamples();
  }

  private publishProgress(): void {
    let sentBytes = this.statusStore.getState().completedBytes;
    for (const byteCount of this.sentBytesById.values()) sentBytes += byteCount;
    this.progressStore.setState({
      sentBytesById: Object.fromEntries(this.sentBytesById),
      sentBytes,
      bytesPerSecond: this.meter.addSample({ timestamp: Date.now(), completedBytes: sentBytes }),
    });
  }
}

function getFirstState({ queuedCount, failedCount }: UploadTotals): QueuedUpload['state'] {
  if (queuedCount > 0) return 'queued';
  return failedCount > 0 ? 'failed' : 'completed';
}
