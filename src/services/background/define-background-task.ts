import type { Services } from '../create-services';

/**
 * The headless entry. It shares `services` with the UI, so that a process has one backup engine
 * whether the system or the user started it. Call while the entry module loads.
 */
export function defineBackgroundTask({ adapters, session }: Services): void {
  adapters.backgroundTasks.defineTask(async (timeBudgetMs) => {
    const { status } = session.store.getState();
    if (status === 'restoring' || status === 'failed') await session.restoreSession();
    // The system can kill any run, and the next foreground launch may be weeks away.
    await session.getAccount()?.uploader.sweepStagingArea();
    const result = await session.getAccount()?.background.runTask(timeBudgetMs);
    // After a 401, the process has to stay alive until the user has been notified.
    await session.waitUntilIdle();
    return result ?? 'finished';
  });
}
