import { CoalescingTask } from './coalescing-task';

/** A coalescing task that can also be scheduled, so that a burst of requests shares one run. */
export class ThrottledTask {
  private readonly coalescingTask: CoalescingTask;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    task: () => Promise<void>,
    private readonly delayMs: number,
  ) {
    this.coalescingTask = new CoalescingTask(task);
  }

  runNow(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.coalescingTask.requestRun();
  }

  scheduleRun(): void {
    this.timer ??= setTimeout(() => void this.runNow(), this.delayMs);
  }

  async dispose(): Promise<void> {
    clearTimeout(this.timer);
    await this.coalescingTask.waitUntilIdle();
  }
}
