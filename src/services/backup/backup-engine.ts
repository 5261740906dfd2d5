import { createStore } from 'zustand/vanilla';

import { AssetChecker } from './asset-checker';
import { AssetUploader } from './asset-uploader';
import { findBlockReason } from './backup-conditions';
import type { BackupDependencies } from './backup-dependencies';
import { BatchHandOff, cancelBatch } from './batch-hand-off';
import type { ConditionMonitor } from './condition-monitor';
import { QueueDispatcher } from './queue-dispatcher';
import { requeueAssetsWithinQuota } from './quota';
import { registerAssets } from './register-assets';
import { cancelAbandonedUploads } from './resource-uploader';
import {
  classifyRunError,
  type InterruptionReason,
  isInterruption,
  type RunOutcome,
} from './run-outcome';
import type { ProgressStore } from './upload-progress';
import { deleteFailures } from '../../database/queries/backup-failures';
import { selectUploadHashes } from '../../database/queries/backup-uploads';
import { runWithLinkedAbort } from '../../lib/abort';
import { Semaphore } from '../../lib/semaphore';
import { HOUR_MS } from '../../lib/time-units';

export const FAILURE_RETRY_DELAY_MS = HOUR_MS;
export const HASH_STATE_MAX_AGE_MS = 24 * HOUR_MS;

type Run = (signal: AbortSignal) => Promise<RunOutcome>;

interface EngineState {
  isRunning: boolean;
  interruption: InterruptionReason | null;
}

/** Works through the queue while the conditions hold. All progress is in SQLite, so any run resumes. */
export class BackupEngine {
  readonly store = createStore<EngineState>(() => ({ isRunning: false, interruption: null }));
  readonly progressStore: ProgressStore = createStore(() => ({}));
  private readonly runLock = new Semaphore(1);
  /** One for the active run, and one for each run that waits for it. */
  private readonly runControllers = new Set<AbortController>();
  private dispatcher: QueueDispatcher | null = null;

  constructor(
    private readonly dependencies: BackupDependencies,
    private readonly conditionMonitor: ConditionMonitor,
  ) {
    conditionMonitor.store.subscribe((conditions) => {
      if (this.store.getState().isRunning && findBlockReason(conditions)) void this.stopRuns();
    });
  }

  runBackup(signal?: AbortSignal): Promise<RunOutcome> {
    return this.runExclusively((runSignal) => this.runAndPublish(runSignal), signal);
  }

  /** Stops every run. On iOS it then gives the system a batch to send while the app is suspended. */
  async handOffQueue(signal: AbortSignal): Promise<void> {
    await this.stopRuns();
    const { backgroundUploads } = this.dependencies.adapters;
    if (!backgroundUploads) return;
    await this.runExclusively(async (runSignal) => {
      const { wifiOnly } = this.conditionMonitor.store.getState().settings;
      await new BatchHandOff(this.dependencies, backgroundUploads, wifiOnly).enqueueBatch(
        runSignal,
      );
      return 'finished';
    }, signal);
  }

  /** Makes the active run read the queue again, so that new assets need not wait for its end. */
  invalidateQueue(): void {
    this.dispatcher?.invalidateQueue();
  }

  /** Aborts at once, and resolves when the active run has ended. */
  stopRuns(): Promise<void> {
    for (const controller of this.runControllers) controller.abort();
    return this.runLock.waitUntilIdle();
  }

  private async runExclusively(run: Run, signal?: AbortSignal): Promise<RunOutcome> {
    if (signal?.aborted) return 'stopped';
    return runWithLinkedAbort([signal], async (controller) => {
      this.runControllers.add(controller);
      try {
        const options = { signal: controller.signal };
        return await this.runLock.runTask(() => this.runIfAllowed(run, controller.signal), options);
      } catch (error) {
        return classifyRunError(error);
      } finally {
        this.runControllers.delete(controller);
      }
    });
  }

  private async runIfAllowed(run: Run, signal: AbortSignal): Promise<RunOutcome> {
    // A batch would compete with this run, or continue under conditions that no longer hold.
    await cancelBatch(this.dependencies.adapters);
    await this.conditionMonitor.refreshConditions();
    return findBlockReason(this.conditionMonitor.store.getState()) ? 'stopped' : run(signal);
  }

  private async runAndPublish(signal: AbortSignal): Promise<RunOutcome> {
    this.store.setState({ isRunning: true });
    const outcome = await this.runSteps(signal).then(() => 'finished' as const, classifyRunError);
    this.store.setState({
      isRunning: false,
      interruption: isInterruption(outcome) ? outcome : null,
    });
    return outcome;
  }

  private async runSteps(signal: AbortSignal): Promise<void> {
    const { dependencies } = this;
    const { api, database, library } = dependencies;

    // A retry during an outage must not report that backup is running.
    if (this.store.getState().interruption === 'server_unreachable') {
      await api.GET('/health', { signal });
    }
    this.store.setState({ interruption: null });

    // An unfinished upload may have completed without its reply reaching the phone.
    await library.hashStates.lookUpHashes(await selectUploadHashes(database), signal);
    await library.hashStates.lookUpStaleHashes(HASH_STATE_MAX_AGE_MS, signal);
    await deleteFailures(database, { minAgeMs: FAILURE_RETRY_DELAY_MS });
    await this.drainQueue(signal);

    // Until the queue is drained, an asset that awaits hashing may turn out to own an upload.
    const hasReleasedQuota = (await cancelAbandonedUploads(dependencies, signal)) > 0;
    if (hasReleasedQuota) await this.drainQueue(signal);
    await registerAssets(dependencies, signal);
  }

  private async drainQueue(signal: AbortSignal): Promise<void> {
    await requeueAssetsWithinQuota(this.dependencies, signal);
    this.dispatcher = new QueueDispatcher(
      this.dependencies.database,
      new AssetChecker(this.dependencies),
      new AssetUploader(this.dependencies, this.progressStore),
    );
    await this.dispatcher.drainQueue(signal);
  }
}
