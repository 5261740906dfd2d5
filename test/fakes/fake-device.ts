import { createStore } from 'zustand/vanilla';

import type { AppState, Device } from '../../src/interfaces/device';
import type { Unsubscribe } from '../../src/interfaces/subscription';

const DEVICE_NAMES = { ios: 'iPhone 16', android: 'Pixel 9' };

export class FakeDevice implements Device {
  readonly store = createStore<{ appState: AppState }>(() => ({ appState: 'active' }));
  readonly name: string;
  openSettingsCount = 0;

  constructor(readonly platform: Device['platform']) {
    this.name = DEVICE_NAMES[platform];
  }

  setAppState(appState: AppState): void {
    this.store.setState({ appState });
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  getAppState(): AppState {
    return this.store.getState().appState;
  }

  addAppStateListener(listener: (appState: AppState) => void): Unsubscribe {
    return this.store.subscribe((state) => listener(state.appState));
  }
}
