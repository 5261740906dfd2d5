import { AbortError, throwIfAborted } from './abort';

interface Waiter {
  permitCount: number;
  grantPermits: () => void;
}

/** A counting semaphore. Waiters are served in order, so small requests never starve a large one. */
export class Semaphore {
  private readonly waiters = new Set<Waiter>();
  private usedPermitCount = 0;

  constructor(private readonly capacity: number) {}

  /** Holds `permitCount` permits while `task` runs. `signal` cancels only the wait. */
  async runTask<Result>(
    task: () => Promise<Result>,
    { permitCount = 1, signal }: { permitCount?: number; signal?: AbortSignal } = {},
  ): Promise<Result> {
    if (permitCount > this.capacity) {
      throw new RangeError(`permitCount ${permitCount} exceeds capacity ${this.capacity}`);
    }
    await this.acquirePermits(permitCount, signal);
    try {
      return await task();
    } finally {
      this.usedPermitCount -= permitCount;
      this.serveWaiters();
    }
  }

  /** Resolves when every task that is running or waiting now has settled. */
  waitUntilIdle(): Promise<void> {
    return this.runTask(() => Promise.resolve(), { permitCount: this.capacity });
  }

  private acquirePermits(permitCount: number, signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
      throwIfAborted(signal);
      const waiter: Waiter = {
        permitCount,
        grantPermits: () => {
          signal?.removeEventListener('abort', handleAbort);
          resolve();
        },
      };
      const handleAbort = () => {
        this.waiters.delete(waiter);
        reject(new AbortError());
        this.serveWaiters();
      };
      signal?.addEventListener('abort', handleAbort);
      this.waiters.add(waiter);
      this.serveWaiters();
    });
  }

  private serveWaiters(): void {
    for (const waiter of this.waiters) {
      if (this.usedPermitCount + waiter.permitCount > this.capacity) return;
      this.waiters.delete(waiter);
      this.usedPermitCount += waiter.permitCount;
      waiter.grantPermits();
    }
  }
}
