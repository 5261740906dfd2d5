/** Triggers a service's work on events and timers while the app is open. */
export interface Scheduler {
  /** If it returns a promise, that resolves when the work in progress has ended. */
  stop(): Promise<void> | void;
}
