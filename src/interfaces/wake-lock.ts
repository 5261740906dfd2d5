/** Keeps the screen from turning off while the app is in the foreground. */
export interface WakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}
