const DEFAULT_FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Calls `retry` after a delay that doubles with each consecutive failure. */
export class BackoffTimer {
  private delayMs: number;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly retry: () => void,
    private readonly firstDelayMs = DEFAULT_FIRST_DELAY_MS,
  ) {
    this.delayMs = firstDelayMs;
  }

  scheduleRetry(): void {
    this.cancelRetry();
    this.timer = setTimeout(this.retry, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
  }

  /** Cancels the scheduled retry, and returns to the first delay. */
  reset(): void {
    this.cancelRetry();
    this.delayMs = this.firstDelayMs;
  }
}
