import { isSessionError, isTransientError } from './errors';
import { AbortError, throwIfAborted } from '../lib/abort';
import { BackoffTimer } from '../lib/backoff-timer';
import { CoalescingTask } from '../lib/coalescing-task';

/** Runs a task that needs the server one call at a time, and repeats it after a failure. */
export class RetryingTask {
  private readonly lifetime = new AbortController();
  private readonly backoffTimer = new BackoffTimer(() => this.runInBackground());
  private readonly coalescingTask = new CoalescingTask(() => this.runAttempt());

  constructor(
    private readonly logName: string,
    private readonly task: (signal: AbortSignal) => Promise<void>,
  ) {}

  /** Settles with an attempt that starts after this call. */
  run(): Promise<void> {
    return this.coalescingTask.requestRun();
  }

  runInBackground(): void {
    this.run().catch((error: unknown) => {
      const isExpected =
        error instanceof AbortError || isTransientError(error) || isSessionError(error);
      if (!isExpected) console.error(`${this.logName} failed`, error);
    });
  }

  async dispose(): Promise<void> {
    this.lifetime.abort();
    this.backoffTimer.reset();
    await this.coalescingTask.waitUntilIdle();
  }

  private async runAttempt(): Promise<void> {
    const { signal } = this.lifetime;
    throwIfAborted(signal);
    try {
      await this.task(signal);
      this.backoffTimer.reset();
    } catch (error) {
      if (!signal.aborted) this.backoffTimer.scheduleRetry();
      throw error;
    }
  }
}
