import { createStore } from 'zustand/vanilla';

import type { AppState, Device } from '../../src/interfaces/device';
import type { Unsubscribe } from '../../src/interfaces/subscription';

const DEVICE_NAMES = { ios: 'iPhone 16', android: 'Pixel 9' };

export class FakeDevice implements Device {
  readonly store = createStore<{ appState: AppState }>(() => ({ appState: 'active' }));
  readonly settingsStore = createStore(() => ({ openCount: 0 }));
  readonly name: string;

  constructor(readonly platform: Device['platform']) {
    this.name = DEVICE_NAMES[platform];
  }

  get openSettingsCount(): number {
    return this.settingsStore.getState().openCount;
  }

  setAppState(appState: AppState): void {
    this.store.setState({ appState });
  }

  /** Runs `change` while the app is in the background, as a visit to the system settings does. */
  changeSettings(change: () => void): void {
    this.setAppState('background');
    change();
    this.setAppState('active');
  }

  async openSettings(): Promise<void> {
    this.settingsStore.setState({ openCount: this.openSettingsCount + 1 });
  }

  openBatterySaverSettings(): Promise<void> {
    return this.openSettings();
  }

  getAppState(): AppState {
    return this.store.getState().appState;
  }

  addAppStateListener(listener: (appState: AppState) => void): Unsubscribe {
    return this.store.subscribe((state) => listener(state.appState));
  }
}
