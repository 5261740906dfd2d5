import { createStore, type StoreApi } from 'zustand/vanilla';

import { findBlockReason } from './backup-conditions';
import type { BackupDependencies } from './backup-dependencies';
import { BackupEngine } from './backup-engine';
import type { BackupStatus } from './backup-status';
import { createConditionMonitor } from './condition-monitor';
import type { RunOutcome } from './run-outcome';
import { createStatusPublisher } from './status-publisher';
import type { ProgressStore } from './upload-progress';
import { deleteFailures } from '../../database/queries/backup-failures';
import {
  type BackupItem,
  type BackupListName,
  selectBackupItems,
} from '../../database/queries/backup-items';
import { deleteBackupRequests, insertBackupRequests } from '../../database/queries/backup-queue';
import {
  type BackupSettings,
  selectBackupSettings,
  updateBackupSettings,
} from '../../database/queries/backup-settings';
import type { Unsubscribe } from '../../interfaces/subscription';

export interface BackupService {
  settingsStore: StoreApi<BackupSettings>;
  statusStore: StoreApi<BackupStatus>;
  progressStore: ProgressStore;
  updateSettings(changes: Partial<BackupSettings>): Promise<void>;
  listItems(listName: BackupListName, limit: number): Promise<BackupItem[]>;
  /** Queues the assets first, whatever their album, last failure or removal from the cloud. */
  backUpAssets(assetIds: readonly string[]): Promise<void>;
  /** Queues every failed item again. It leaves those that their owner removed from the cloud. */
  retryFailures(): Promise<void>;
  /**
   * Backs up what is indexed, until the queue is empty, a condition fails or `signal` aborts.
   * Runs never overlap: a second call waits for the first.
   */
  runBackup(options?: { signal?: AbortSignal }): Promise<RunOutcome>;
  /** Call before the app is suspended. It stops every run, and on iOS leaves a batch to the system. */
  handOffQueue(signal: AbortSignal): Promise<void>;
  /** Calls `listener` after each run, even one that a condition stopped, once the status is current. */
  addRunEndListener(listener: () => void): Unsubscribe;
  /** Calls `listener` when a run may have new work: the queue changed, or a condition is now met. */
  addWorkListener(listener: () => void): Unsubscribe;
  dispose(): Promise<void>;
}

/** Reads only local state and starts no run. The scheduler or a background task does that. */
export async function createBackupService(
  dependencies: BackupDependencies,
): Promise<BackupService> {
  const { database, library } = dependencies;
  const savedSettings = await selectBackupSettings(database);
  const settingsStore = createStore(() => savedSettings);
  const conditionMonitor = await createConditionMonitor(dependencies, savedSettings);
  // A run keeps a query pending for each asset in flight, and screens must not wait behind them.
  const engineDependencies = { ...dependencies, database: database.createPriorityView('low') };
  const engine = new BackupEngine(engineDependencies, conditionMonitor);
  const statusPublisher = await createStatusPublisher(dependencies, conditionMonitor, engine);
  const workListeners = new Set<() => void>();
  const runEndListeners = new Set<() => void>();

  function notifyWorkListeners() {
    engine.invalidateQueue();
    for (const listener of workListeners) listener();
  }

  async function publishQueueChange() {
    notifyWorkListeners();
    await statusPublisher.refreshStatus();
  }

  conditionMonitor.store.subscribe((conditions, previousConditions) => {
    if (findBlockReason(previousConditions) && !findBlockReason(conditions)) notifyWorkListeners();
  });
  const unsubscribeFromLibrary = library.store.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) notifyWorkListeners();
  });

  return {
    settingsStore,
    statusStore: statusPublisher.store,
    progressStore: engine.progressStore,

    async updateSettings(changes) {
      // The switches follow at once. The engine and the status follow the database.
      settingsStore.setState(changes);
      try {
        conditionMonitor.store.setState({
          settings: await updateBackupSettings(database, changes),
        });
      } catch (error) {
        settingsStore.setState(conditionMonitor.store.getState().settings);
        throw error;
      }
      if (changes.isEnabled === false) await deleteBackupRequests(database);
      // An upload in progress may belong to an album that is no longer selected.
      if (changes.albumIds || changes.isEnabled === false) await engine.stopRuns();
      await publishQueueChange();
    },

    listItems: (listName, limit) => selectBackupItems(database, listName, limit),

    async backUpAssets(assetIds) {
      await insertBackupRequests(database, assetIds);
      await publishQueueChange();
    },

    async retryFailures() {
      await deleteFailures(database, { minAgeMs: 0 });
      if (library.store.getState().scanState === 'failed') void library.scan();
      await publishQueueChange();
    },

    async runBackup({ signal } = {}) {
      const outcome = await engine.runBackup(signal);
      await statusPublisher.refreshStatus();
      for (const listener of runEndListeners) listener();
      return outcome;
    },

    handOffQueue: (signal) => engine.handOffQueue(signal),

    addRunEndListener(listener) {
      runEndListeners.add(listener);
      return () => runEndListeners.delete(listener);
    },

    addWorkListener(listener) {
      workListeners.add(listener);
      return () => workListeners.delete(listener);
    },

    async dispose() {
      unsubscribeFromLibrary();
      conditionMonitor.dispose();
      await engine.stopRuns();
      await statusPublisher.dispose();
    },
  };
}
