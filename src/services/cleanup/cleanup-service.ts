import type { CleanupDependencies } from './cleanup-dependencies';
import type { CleanupResult, RunOptions } from './cleanup-result';
import { CleanupRunner } from './cleanup-runner';
import { CleanupScanner } from './cleanup-scanner';
import { type BackupFailure, DownloadBackup } from './download-backup';
import { JournalRecovery } from './journal-recovery';
import { restoreHashes } from './restore-cloud-copies';
import { runCleanup } from './run-cleanup';
import { startScanScheduler } from './scan-scheduler';
import {
  type CandidatePage,
  type CandidateTotals,
  CLEANUP_CATEGORIES,
  type CleanupCandidate,
  type CleanupCategory,
  selectCandidatePage,
  selectCandidates,
  selectCandidateTotals,
} from '../../database/queries/cleanup-candidates';
import { type CleanupItem, selectBurstFrames } from '../../database/queries/cleanup-items';
import { throwIfAborted } from '../../lib/abort';
import { Semaphore } from '../../lib/semaphore';
import type { BackupService } from '../backup/backup-service';
import { canReadLibrary } from '../media-permission';
import type { Scheduler } from '../scheduler';

export const DEFAULT_MIN_AGE_DAYS = 30;

export interface CleanupSuggestions {
  /** Largest first, without the empty ones. */
  categories: (CandidateTotals & { category: CleanupCategory })[];
  /** Less than the sum of the categories where they overlap. */
  totalBytes: number;
}

export class CleanupService {
  readonly scanner: CleanupScanner;
  readonly runner = new CleanupRunner((itemIds, options) => this.removeFromPhone(itemIds, options));
  readonly downloadBackup: DownloadBackup;
  /** The server's holds belong to the device, so one run would release those of another. */
  private readonly runLock = new Semaphore(1);
  private readonly lifetime = new AbortController();
  private readonly journalRecovery: JournalRecovery;

  constructor(private readonly dependencies: CleanupDependencies & { backup: BackupService }) {
    this.scanner = new CleanupScanner(dependencies);
    this.journalRecovery = new JournalRecovery(dependencies, this.runLock);
    this.downloadBackup = new DownloadBackup(dependencies);
    this.downloadBackup.queuedIdsStore.subscribe(() => this.scanner.publishRevision());
  }

  /** Finishes an interrupted run, and scans after every scan of the library. */
  startScheduler(): Scheduler {
    this.journalRecovery.scheduleAttempt(0);
    return startScanScheduler({ ...this.dependencies, scanner: this.scanner });
  }

  async listCandidates(
    category: CleanupCategory,
    minAgeDays?: number,
  ): Promise<CleanupCandidate[]> {
    if (!this.listReadableCategories().includes(category)) return [];
    return selectCandidates(this.dependencies.database, category, { minAgeDays });
  }

  async getCandidatePage(
    category: CleanupCategory,
    options: { minAgeDays: number; limit: number },
  ): Promise<CandidatePage> {
    if (!this.listReadableCategories().includes(category)) return { candidates: [], remainder: [] };
    return selectCandidatePage(this.dependencies.database, category, options);
  }

  async getSuggestions(): Promise<CleanupSuggestions> {
    const selectTotals = (categories: readonly CleanupCategory[]) =>
      selectCandidateTotals(this.dependencies.database, categories, DEFAULT_MIN_AGE_DAYS);
    const categories: CleanupSuggestions['categories'] = [];
    for (const category of this.listReadableCategories()) {
      const totals = await selectTotals([category]);
      if (totals.itemCount > 0) categories.push({ ...totals, category });
    }
    if (categories.length === 0) return { categories, totalBytes: 0 };
    categories.sort((first, second) => second.sizeBytes - first.sizeBytes);
    // A scan may have filled another category by now, and the total must match the listed ones.
    const { sizeBytes } = await selectTotals(categories.map(({ category }) => category));
    return { categories, totalBytes: sizeBytes };
  }

  /**
   * Deletes those of `itemIds`, assets or downloads, whose every byte is verified in the cloud now.
   * Rejects, with nothing deleted, if the server fails or `options.signal` aborts.
   */
  removeFromPhone(itemIds: readonly string[], options: RunOptions): Promise<CleanupResult> {
    return this.runLock.runTask(async () => {
      throwIfAborted(this.lifetime.signal);
      try {
        return await runCleanup(this.dependencies, itemIds, options);
      } finally {
        this.scanner.publishRevision();
        this.journalRecovery.scheduleAttempt();
      }
    }, options);
  }

  /** Queues the assets, with the rest of their bursts, and waits for the downloads to upload. */
  async backUpItems(items: readonly CleanupItem[]): Promise<BackupFailure | null> {
    const { backup, database } = this.dependencies;
    const assetIds = items.filter(({ kind }) => kind !== 'download').map(({ id }) => id);
    const frames = await selectBurstFrames(database, assetIds);
    await backup.backUpAssets([...new Set([...assetIds, ...frames.map(({ id }) => id)])]);
    this.scanner.publishRevision();

    const downloadIds = items.filter(({ kind }) => kind === 'download').map(({ id }) => id);
    return downloadIds.length > 0 ? this.downloadBackup.backUpDownloads(downloadIds) : null;
  }

  /** Resolves to false if the trash no longer has a copy of every hash. */
  async restoreCloudCopies(hashes: readonly string[]): Promise<boolean> {
    const lostHashes = await restoreHashes(this.dependencies, hashes);
    await this.dependencies.library.refreshCloudStates(hashes);
    return lostHashes.size === 0;
  }

  async dispose(): Promise<void> {
    this.lifetime.abort();
    this.journalRecovery.dispose();
    this.runner.cancelRun();
    await this.scanner.dispose();
    await this.downloadBackup.dispose();
    await this.runLock.waitUntilIdle();
  }

  /** The index keeps its assets when photo access is withdrawn. */
  private listReadableCategories(): readonly CleanupCategory[] {
    const { permission } = this.dependencies.library.store.getState();
    return canReadLibrary(permission) ? CLEANUP_CATEGORIES : ['old_downloads'];
  }
}
