import { createStore } from 'zustand/vanilla';

import type {
  BackgroundRestriction,
  BackgroundTask,
  BackgroundTasks,
  TaskConstraints,
  TaskResult,
} from '../../src/interfaces/background-tasks';

const FAKE_TIME_BUDGET_MS = 9 * 60_000;

/** Never runs the task by itself: `runTask` plays the system's part. */
export class FakeBackgroundTasks implements BackgroundTasks {
  readonly store = createStore<{ restrictions: BackgroundRestriction[] }>(() => ({
    restrictions: [],
  }));
  /** Null while the task is not scheduled. */
  scheduledConstraints: TaskConstraints | null = null;
  startRequestCount = 0;
  private task: BackgroundTask | null = null;

  setRestrictions(restrictions: BackgroundRestriction[]): void {
    this.store.setState({ restrictions });
  }

  runTask(timeBudgetMs = FAKE_TIME_BUDGET_MS): Promise<TaskResult> {
    if (!this.task) throw new Error('runTask was called before defineTask');
    return this.task(timeBudgetMs);
  }

  defineTask(task: BackgroundTask): void {
    this.task = task;
  }

  async scheduleTask(constraints: TaskConstraints): Promise<void> {
    this.scheduledConstraints = constraints;
  }

  async startTask(): Promise<void> {
    this.startRequestCount += 1;
  }

  async cancelTask(): Promise<void> {
    this.scheduledConstraints = null;
  }

  async listRestrictions(): Promise<BackgroundRestriction[]> {
    return this.store.getState().restrictions;
  }
}
