import { createStore } from 'zustand/vanilla';

import type { CleanupDependencies } from './cleanup-dependencies';
import { hashThumbnails } from './hash-thumbnails';
import {
  checkAssetBackups,
  checkDownloadBackups,
  hashPossibleDuplicates,
  indexDownloads,
  rebuildGroups,
  type ScanContext,
  type ScanProgress,
  type ScanStep,
} from './scan-steps';
import { AbortError, throwIfAborted } from '../../lib/abort';
import { CoalescingTask } from '../../lib/coalescing-task';
import { canHashAssets, canReadLibrary } from '../media-permission';

export interface ScannerState {
  status: 'pending' | 'finished' | 'failed';
  /** Null unless a scan is hashing. */
  progress: ScanProgress | null;
  /** Changes whenever the candidates may have changed. */
  revision: number;
}

/** Finds what cleanup can offer. Each result is stored, so a later scan hashes only what changed. */
export class CleanupScanner {
  readonly store = createStore<ScannerState>(() => ({
    status: 'pending',
    progress: null,
    revision: 0,
  }));
  private readonly scanTask = new CoalescingTask(() => this.runScan());
  private controller = new AbortController();
  private isCheckingBackups = false;
  private isDisposed = false;

  constructor(private readonly dependencies: CleanupDependencies) {}

  /** Restarts a scan in progress. A failure is reported through `status`. */
  scan(): Promise<void> {
    this.controller.abort();
    return this.scanTask.requestRun();
  }

  /** Checking backups reads every unhashed file, so it is on only while Cleanup is on screen. */
  setBackupCheckEnabled(isEnabled: boolean): Promise<void> {
    this.isCheckingBackups = isEnabled;
    return this.scan();
  }

  publishRevision(changes?: Partial<ScannerState>): void {
    this.store.setState(({ revision }) => ({ ...changes, revision: revision + 1 }));
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.controller.abort();
    await this.scanTask.waitUntilIdle();
  }

  private async runScan(): Promise<void> {
    if (this.isDisposed) return;
    this.controller = new AbortController();
    const context: ScanContext = {
      ...this.dependencies,
      signal: this.controller.signal,
      onProgress: (progress) => {
        // Only this step changes the candidates while it runs.
        if (progress.step === 'backups') this.publishRevision({ progress });
        else this.store.setState({ progress });
      },
    };

    let status: ScannerState['status'] = 'finished';
    for (const runStep of this.listSteps()) {
      try {
        throwIfAborted(context.signal);
        await runStep(context);
      } catch (error) {
        if (error instanceof AbortError) return;
        console.error(`Cleanup scan step ${runStep.name} failed`, error);
        status = 'failed';
      }
    }
    // A first result from a partial index would read as "nothing to clean up". Another scan follows.
    const isIndexing = this.dependencies.library.store.getState().scanState === 'scanning';
    if (isIndexing && this.store.getState().status === 'pending') status = 'pending';
    this.publishRevision({ status, progress: null });
  }

  private listSteps(): ScanStep[] {
    const { permission } = this.dependencies.library.store.getState();
    const steps: ScanStep[] = [indexDownloads];
    if (canHashAssets(permission)) steps.push(hashPossibleDuplicates);
    if (canReadLibrary(permission)) steps.push(hashThumbnails, rebuildGroups);
    if (this.isCheckingBackups) steps.push(checkDownloadBackups);
    if (this.isCheckingBackups && canHashAssets(permission)) steps.push(checkAssetBackups);
    return steps;
  }
}
