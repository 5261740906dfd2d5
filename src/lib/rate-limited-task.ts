/** Runs a task at once after a quiet period. Requests during a run or its cooldown share one run. */
export class RateLimitedTask {
  private isBusy = false;
  private hasPendingRun = false;
  private isDisposed = false;
  private cooldownTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly getCooldownMs: () => number,
  ) {}

  requestRun(): void {
    this.hasPendingRun = true;
    if (!this.isBusy) this.startPendingRun();
  }

  /** Drops the pending run. It does not wait for the one in progress. */
  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.cooldownTimer);
  }

  private startPendingRun(): void {
    this.isBusy = this.hasPendingRun && !this.isDisposed;
    this.hasPendingRun = false;
    if (this.isBusy) void this.task().finally(() => this.startCooldown());
  }

  private startCooldown(): void {
    if (this.isDisposed) return;
    this.cooldownTimer = setTimeout(() => this.startPendingRun(), this.getCooldownMs());
  }
}
