import { createStore } from 'zustand/vanilla';

import type { PowerMonitor } from '../../src/interfaces/power-monitor';
import type { Unsubscribe } from '../../src/interfaces/subscription';

export class FakePowerMonitor implements PowerMonitor {
  readonly store = createStore(() => ({ isPluggedIn: true }));

  setPluggedIn(isPluggedIn: boolean): void {
    this.store.setState({ isPluggedIn });
  }

  async isPluggedIn(): Promise<boolean> {
    return this.store.getState().isPluggedIn;
  }

  addChangeListener(listener: (isPluggedIn: boolean) => void): Unsubscribe {
    return this.store.subscribe((state) => listener(state.isPluggedIn));
  }
}
