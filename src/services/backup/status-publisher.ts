import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { BackupDependencies } from './backup-dependencies';
import type { BackupEngine } from './backup-engine';
import { type BackupStatus, deriveBackupStatus } from './backup-status';
import type { ConditionMonitor } from './condition-monitor';
import { selectBackupTotals } from '../../database/queries/backup-items';
import { CoalescingTask } from '../../lib/coalescing-task';
import { ThroughputMeter } from '../../lib/throughput-meter';

const MIN_POLL_INTERVAL_MS = 500;
/** Totals read every item, so a large library is polled less often and leaves SQLite to the run. */
const POLL_INTERVAL_PER_ITEM_MS = 0.03;

interface StatusPublisher {
  store: StoreApi<BackupStatus>;
  /** Resolves once the store reflects every change made before the call. */
  refreshStatus(): Promise<void>;
  dispose(): Promise<void>;
}

/** Derives the status when one of its inputs changes, and at intervals during a run. */
export async function createStatusPublisher(
  { database, library }: BackupDependencies,
  conditionMonitor: ConditionMonitor,
  engine: BackupEngine,
): Promise<StatusPublisher> {
  const throughputMeter = new ThroughputMeter();
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  async function readStatus(revision: number): Promise<BackupStatus> {
    // Read before the totals, so that `finished` is never combined with counts from before the scan.
    const { scanState, hasUnscannedChanges } = library.store.getState();
    const conditions = conditionMonitor.store.getState();
    const { isRunning, interruption } = engine.store.getState();
    const totals = await selectBackupTotals(database);

    if (!isRunning) throughputMeter.clearSamples();
    const completedBytes = totals.verifiedBytes + totals.uploadedBytes;
    const bytesPerSecond = isRunning
      ? throughputMeter.addSample({ timestamp: Date.now(), completedBytes })
      : null;
    return deriveBackupStatus({
      conditions,
      totals,
      scanState: hasUnscannedChanges ? 'pending' : scanState,
      interruption,
      bytesPerSecond,
      revision,
    });
  }

  const initialStatus = await readStatus(0);
  const store = createStore(() => initialStatus);

  const refreshTask = new CoalescingTask(async () => {
    clearTimeout(pollTimer);
    store.setState(await readStatus(store.getState().revision + 1));
    if (engine.store.getState().isRunning) schedulePoll();
  });
  const refreshStatus = (): Promise<void> => refreshTask.requestRun();

  function schedulePoll() {
    const { totalCount } = store.getState();
    clearTimeout(pollTimer);
    pollTimer = setTimeout(
      refreshStatus,
      MIN_POLL_INTERVAL_MS + totalCount * POLL_INTERVAL_PER_ITEM_MS,
    );
  }

  const subscriptions = [
    library.store.subscribe(refreshStatus),
    // The caller of a run refreshes the status at its end.
    engine.store.subscribe(({ isRunning, interruption }, previousState) => {
      if (interruption !== previousState.interruption) void refreshStatus();
      else if (isRunning && !previousState.isRunning) schedulePoll();
    }),
    conditionMonitor.store.subscribe((conditions, previousConditions) => {
      if (!shallow(conditions, previousConditions)) void refreshStatus();
    }),
  ];

  return {
    store,
    refreshStatus,
    async dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await refreshTask.waitUntilIdle();
      clearTimeout(pollTimer);
    },
  };
}
