import type { StoreApi } from 'zustand/vanilla';

import { BackgroundRunner } from './background-runner';
import { type BackupHistoryState, loadBackupHistory } from './backup-history';
import { Notifier } from './notifier';
import { reportRun } from './report-run';
import type { Adapters } from '../../interfaces/adapters';
import type { BackgroundRestriction, BackgroundTask } from '../../interfaces/background-tasks';
import type { KeyValueStore } from '../../interfaces/key-value-store';
import { NOTIFICATION_IDS } from '../../interfaces/notifications';
import { CoalescingTask } from '../../lib/coalescing-task';
import type { BackupService } from '../backup/backup-service';
import { cancelBatch } from '../backup/batch-hand-off';
import type { LibraryService } from '../library/library-service';

interface BackgroundDependencies {
  adapters: Adapters;
  backup: BackupService;
  library: LibraryService;
  storage: KeyValueStore;
}

/** One account's backup while the app is closed, and the notifications that report on it. */
export interface BackgroundBackup {
  historyStore: StoreApi<BackupHistoryState>;
  runTask: BackgroundTask;
  /** The most severe system setting that holds back backup under the current settings. */
  findRestriction(): Promise<BackgroundRestriction | null>;
  /** Stops this process's runs. What the system has scheduled stays. */
  dispose(): Promise<void>;
  /** Withdraws what the system holds for this account. Call after `dispose`. */
  endSession(options: { hasExpired: boolean }): Promise<void>;
}

export async function createBackgroundBackup(
  dependencies: BackgroundDependencies,
): Promise<BackgroundBackup> {
  const { adapters, backup, storage } = dependencies;
  const history = await loadBackupHistory(storage);
  const notifier = new Notifier(adapters, history);
  const runner = new BackgroundRunner(dependencies);
  const reportTask = new CoalescingTask(() => reportRun({ backup, history, notifier }));
  const removeRunEndListener = backup.addRunEndListener(() => {
    reportTask.requestRun().catch((error: unknown) => console.error('Run report failed', error));
  });

  return {
    historyStore: history.store,

    async runTask(timeBudgetMs) {
      const result = await runner.runWithinBudget(timeBudgetMs);
      // The system may suspend the process as soon as the task resolves.
      await reportTask.waitUntilIdle();
      await history.saveChanges({ lastBackgroundRunAt: Date.now() });
      return result;
    },

    async findRestriction() {
      const restrictions = await adapters.backgroundTasks.listRestrictions();
      // Data Saver limits only metered networks.
      const { wifiOnly } = backup.settingsStore.getState();
      return restrictions.find((restriction) => restriction !== 'data_saver' || !wifiOnly) ?? null;
    },

    async dispose() {
      removeRunEndListener();
      await runner.stopRuns();
      await reportTask.waitUntilIdle();
    },

    async endSession({ hasExpired }) {
      await cancelBatch(adapters);
      await adapters.backgroundTasks.cancelTask();
      if (!hasExpired) {
        await notifier.withdrawNotifications(NOTIFICATION_IDS);
        await history.deleteHistory();
      } else if (backup.settingsStore.getState().isEnabled) {
        // The overdue reminder stays, since the user did not choose to stop backing up.
        await notifier.showNotification('signed_out');
      }
    },
  };
}
