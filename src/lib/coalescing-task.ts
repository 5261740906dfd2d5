/** Runs a task one call at a time. All requests made during a run share the next run. */
export class CoalescingTask {
  private lastRun: Promise<void> = Promise.resolve();
  private hasPendingRun = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Settles with a run that starts after this call, and so sees every earlier change. */
  requestRun(): Promise<void> {
    if (!this.hasPendingRun) {
      this.hasPendingRun = true;
      const startRun = () => {
        this.hasPendingRun = false;
        return this.task();
      };
      this.lastRun = this.lastRun.then(startRun, startRun);
    }
    return this.lastRun;
  }

  /** Resolves when every run requested so far has settled. */
  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.lastRun]);
  }
}
