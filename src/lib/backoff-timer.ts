const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Calls `retry` after a delay that doubles with each consecutive failure. */
export class BackoffTimer {
  private delayMs = FIRST_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  scheduleRetry(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(this.retry, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  /** Cancels the scheduled retry, and returns to the first delay. */
  reset(): void {
    clearTimeout(this.timer);
    this.delayMs = FIRST_DELAY_MS;
  }
}
