import { AbortError, throwIfAborted } from './abort';

/** A task starts only while none of a higher priority is waiting. */
export type Priority = 'high' | 'normal' | 'low';

interface TaskOptions {
  permitCount?: number;
  priority?: Priority;
  /** Cancels only the wait. */
  signal?: AbortSignal;
}

interface Waiter {
  permitCount: number;
  grantPermits: () => void;
}

/** A counting semaphore. Each priority is FIFO, so small requests never starve a large one. */
export class Semaphore {
  private readonly waiters: Record<Priority, Set<Waiter>> = {
    high: new Set(),
    normal: new Set(),
    low: new Set(),
  };
  private usedPermitCount = 0;

  constructor(private readonly capacity: number) {}

  /** Holds `permitCount` permits while `task` runs. */
  async runTask<Result>(
    task: () => Promise<Result>,
    { permitCount = 1, priority = 'normal', signal }: TaskOptions = {},
  ): Promise<Result> {
    if (permitCount > this.capacity) {
      throw new RangeError(`permitCount ${permitCount} exceeds capacity ${this.capacity}`);
    }
    await this.acquirePermits(permitCount, priority, signal);
    try {
      return await task();
    } finally {
      this.usedPermitCount -= permitCount;
      this.serveWaiters();
    }
  }

  /** Resolves when the running tasks, and the `normal` ones that are waiting now, have settled. */
  waitUntilIdle(): Promise<void> {
    return this.runTask(() => Promise.resolve(), { permitCount: this.capacity });
  }

  private acquirePermits(
    permitCount: number,
    priority: Priority,
    signal: AbortSignal | undefined,
  ): Promise<void> {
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
        this.waiters[priority].delete(waiter);
        reject(new AbortError());
        this.serveWaiters();
      };
      signal?.addEventListener('abort', handleAbort);
      this.waiters[priority].add(waiter);
      this.serveWaiters();
    });
  }

  private serveWaiters(): void {
    for (const queue of [this.waiters.high, this.waiters.normal, this.waiters.low]) {
      for (const waiter of queue) {
        if (this.usedPermitCount + waiter.permitCount > this.capacity) return;
        queue.delete(waiter);
        this.usedPermitCount += waiter.permitCount;
        waiter.grantPermits();
      }
    }
  }
}
