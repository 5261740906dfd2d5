/** Keeps the screen from turning off while the app is in the foreground. */
export interface WakeLock {
  acquire(): Promise<void>;
  /** The screen may turn off again once every `acquire` has been released. */
  release(): Promise<void>;
}
