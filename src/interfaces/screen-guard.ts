/** Blocks screenshots and recordings of the whole app, and covers it in the app switcher. */
export interface ScreenGuard {
  enableProtection(): Promise<void>;
  disableProtection(): Promise<void>;
}
