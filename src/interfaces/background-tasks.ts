export interface TaskConstraints {
  wifiOnly: boolean;
  chargingOnly: boolean;
}

/** `unfinished` asks for another run soon. Android grants it; iOS keeps to its own schedule. */
export type TaskResult = 'finished' | 'unfinished';

/** Must settle within `timeBudgetMs`. The system can end it sooner, without notice. */
export type BackgroundTask = (timeBudgetMs: number) => Promise<TaskResult>;

/** A system setting that delays or prevents background work. The first two exist on iOS. */
export type BackgroundRestriction =
  'refresh_disabled' | 'low_power_mode' | 'battery_restricted' | 'battery_saver' | 'data_saver';

/** Runs the app's one background task, in the same JavaScript runtime as the UI. */
export interface BackgroundTasks {
  /** Call while the entry module loads: a background launch mounts no component. */
  defineTask(task: BackgroundTask): void;
  /**
   * Runs the task at intervals, and on Android after each new photo, until `cancelTask`.
   * `constraints` only avoid some useless runs: the task has to check them itself.
   */
  scheduleTask(constraints: TaskConstraints): Promise<void>;
  /** Runs the task once, as soon as the system allows. Call when the app leaves the foreground. */
  startTask(constraints: TaskConstraints): Promise<void>;
  cancelTask(): Promise<void>;
  /** The most severe comes first. */
  listRestrictions(): Promise<BackgroundRestriction[]>;
}
