import type { Unsubscribe } from './subscription';

export interface PowerMonitor {
  /** True on external power, also when the battery is full or its charge is held. */
  isPluggedIn(): Promise<boolean>;
  addChangeListener(listener: (isPluggedIn: boolean) => void): Unsubscribe;
}
