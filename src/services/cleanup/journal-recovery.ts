import type { CleanupDependencies } from './cleanup-dependencies';
import { restoreJournaledCopies } from './restore-cloud-copies';
import { ignoreServerFailure } from '../../api/ignore-server-failure';
import type { Semaphore } from '../../lib/semaphore';

const RETRY_DELAY_MS = 30_000;

/** Retries until the server has confirmed the cloud copy of everything in the deletion journal. */
export class JournalRecovery {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isDisposed = false;

  /** `runLock` keeps an attempt from clearing the entries of a deletion in progress. */
  constructor(
    private readonly dependencies: CleanupDependencies,
    private readonly runLock: Semaphore,
  ) {}

  scheduleAttempt(delayMs = RETRY_DELAY_MS): void {
    clearTimeout(this.timer);
    if (this.isDisposed) return;
    this.timer = setTimeout(() => {
      this.runLock
        .runTask(() => this.restoreCopies())
        .catch((error: unknown) => console.error('Recovery of the deletion journal failed', error));
    }, delayMs);
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.timer);
  }

  private async restoreCopies(): Promise<void> {
    const isRestored = await ignoreServerFailure(() => restoreJournaledCopies(this.dependencies));
    if (!isRestored) this.scheduleAttempt();
  }
}
