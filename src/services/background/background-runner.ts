import type { Adapters } from '../../interfaces/adapters';
import type { TaskResult } from '../../interfaces/background-tasks';
import { runWithLinkedAbort } from '../../lib/abort';
import type { BackupService } from '../backup/backup-service';
import type { LibraryService } from '../library/library-service';

/** The end of each time budget is kept for stopping, and on iOS for staging a batch. */
export const HAND_OFF_DURATION_MS = 12_000;

interface RunnerDependencies {
  adapters: Pick<Adapters, 'device'>;
  backup: BackupService;
  library: LibraryService;
}

interface ActiveRun {
  deadline: number;
  result: Promise<TaskResult>;
}

/** Scans and backs up within a time budget. The engine keeps its runs apart from the foreground's. */
export class BackgroundRunner {
  private readonly activeRuns = new Set<ActiveRun>();
  private readonly lifetime = new AbortController();

  constructor(private readonly dependencies: RunnerDependencies) {}

  /** Joins a run that is due to end within `timeBudgetMs`: a system can start two tasks at once. */
  async runWithinBudget(timeBudgetMs: number): Promise<TaskResult> {
    const now = Date.now();
    const deadline = now + timeBudgetMs;
    const scan = this.dependencies.library.scan();
    const joinedRun = [...this.activeRuns].find(
      (run) => run.deadline > now && run.deadline <= deadline,
    );
    if (joinedRun) {
      await joinedRun.result;
      // That run may have ended before `scan` did.
      return 'unfinished';
    }

    const run = { deadline, result: this.runUntilDeadline(scan, deadline) };
    this.activeRuns.add(run);
    return run.result.finally(() => this.activeRuns.delete(run));
  }

  async stopRuns(): Promise<void> {
    this.lifetime.abort();
    await Promise.allSettled([...this.activeRuns].map((run) => run.result));
  }

  private async runUntilDeadline(scan: Promise<void>, deadline: number): Promise<TaskResult> {
    const { adapters, backup } = this.dependencies;
    const outcome = await this.runWithDeadline(deadline - HAND_OFF_DURATION_MS, async (signal) => {
      // The scan of a large library can outlast a short budget, so queued items do not wait for it.
      if (backup.statusStore.getState().queuedCount > 0) await backup.runBackup({ signal });
      await Promise.race([scan, waitForAbort(signal)]);
      const runOutcome = await backup.runBackup({ signal });
      return signal.aborted ? 'timed_out' : runOutcome;
    });
    if (outcome === 'server_unreachable') return 'unfinished';
    if (outcome !== 'timed_out') return 'finished';

    // If the user has opened the app meanwhile, the foreground scheduler continues instead.
    if (adapters.device.getAppState() === 'background' && !this.lifetime.signal.aborted) {
      await this.runWithDeadline(deadline, (signal) => backup.handOffQueue(signal));
    }
    return 'unfinished';
  }

  private runWithDeadline<Result>(
    deadline: number,
    operation: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    return runWithLinkedAbort([this.lifetime.signal], (controller) => {
      const timer = setTimeout(() => controller.abort(), deadline - Date.now());
      return operation(controller.signal).finally(() => clearTimeout(timer));
    });
  }
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}
