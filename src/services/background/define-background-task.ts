import type { BackgroundBackup } from './background-backup';
import type { Adapters } from '../../interfaces/adapters';
import type { Uploader } from '../uploads/uploader';

interface TaskDependencies {
  adapters: Pick<Adapters, 'backgroundTasks'>;
  session: {
    ensureRestored(): Promise<void>;
    getAccount(): { background: BackgroundBackup; uploader: Uploader } | null;
    waitUntilIdle(): Promise<void>;
  };
}

/**
 * The headless entry. It shares `session` with the UI, so that a process has one backup engine
 * whether the system or the user started it. Call while the entry module loads.
 */
export function defineBackgroundTask({ adapters, session }: TaskDependencies): void {
  adapters.backgroundTasks.defineTask(async (timeBudgetMs) => {
    await session.ensureRestored();
    // The system can kill any run, and the next foreground launch may be weeks away.
    await session.getAccount()?.uploader.sweepStagingArea();
    const result = await session.getAccount()?.background.runTask(timeBudgetMs);
    // After a 401, the process has to stay alive until the user has been notified.
    await session.waitUntilIdle();
    return result ?? 'finished';
  });
}
