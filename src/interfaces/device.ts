import type { Unsubscribe } from './subscription';

/** `inactive` covers the iOS app switcher and system dialogs. */
export type AppState = 'active' | 'inactive' | 'background';

export interface Device {
  readonly platform: 'ios' | 'android';
  /** The name that users know the phone by, such as "Pixel 9". */
  readonly name: string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Android only. */
  openBatterySaverSettings(): Promise<void>;
  getAppState(): AppState;
  addAppStateListener(listener: (appState: AppState) => void): Unsubscribe;
}
