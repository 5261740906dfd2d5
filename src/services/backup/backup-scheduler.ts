import type { BackupService } from './backup-service';
import type { Adapters } from '../../interfaces/adapters';
import { BackoffTimer } from '../../lib/backoff-timer';
import { CoalescingTask } from '../../lib/coalescing-task';
import { RateLimitedTask } from '../../lib/rate-limited-task';
import { MINUTE_MS } from '../../lib/time-units';
import type { LibraryService } from '../library/library-service';
import type { Scheduler } from '../scheduler';

export const FIRST_RETRY_DELAY_MS = 2_000;
/** Android sends no event for an edit, and nothing announces that quota was freed. */
export const RESCAN_INTERVAL_MS = 15 * MINUTE_MS;
/**
 * An import or Save to phone raises an event for every photo, and a scan reads the whole library.
 * A cooldown in proportion to the library keeps scans to a fixed share of the time.
 */
export const SCAN_COOLDOWN_PER_ASSET_MS = 0.3;

interface SchedulerDependencies {
  adapters: Pick<Adapters, 'device' | 'mediaLibrary'>;
  backup: BackupService;
  library: LibraryService;
}

/** Decides when to scan and run while the app is open. Every scan ends by requesting a run. */
export function startBackupScheduler(dependencies: SchedulerDependencies): Scheduler {
  const { adapters, backup, library } = dependencies;
  const lifetime = new AbortController();
  const backoffTimer = new BackoffTimer(() => requestRun(), FIRST_RETRY_DELAY_MS);
  let rescanTimer: ReturnType<typeof setTimeout> | undefined;

  const runTask = new CoalescingTask(async () => {
    clearTimeout(rescanTimer);
    backoffTimer.cancelRetry();
    // Only the background task knows its time budget. A run from here would cancel its batch.
    if (adapters.device.getAppState() === 'background') return;
    const outcome = await backup.runBackup({ signal: lifetime.signal });
    if (outcome === 'server_unreachable' || outcome === 'error') {
      backoffTimer.scheduleRetry();
    } else {
      rescanTimer = setTimeout(requestScan, RESCAN_INTERVAL_MS);
      backoffTimer.reset();
    }
  });
  const requestRun = (): void => void runTask.requestRun();
  const requestScan = (): void => void library.scan();
  const changeScanTask = new RateLimitedTask(
    () => library.scan(),
    () => library.store.getState().assetCount * SCAN_COOLDOWN_PER_ASSET_MS,
  );

  const subscriptions = [
    backup.addWorkListener(requestRun),
    adapters.mediaLibrary.addChangeListener(() => {
      library.recordUnscannedChange();
      changeScanTask.requestRun();
    }),
    adapters.device.addAppStateListener((appState) => {
      if (appState === 'active') requestScan();
    }),
  ];
  requestScan();

  return {
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      changeScanTask.dispose();
      lifetime.abort();
      await runTask.waitUntilIdle();
      clearTimeout(rescanTimer);
      backoffTimer.cancelRetry();
    },
  };
}
