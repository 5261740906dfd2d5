import { createStore } from 'zustand/vanilla';

import type { ConnectionType, NetworkMonitor } from '../../src/interfaces/network-monitor';
import type { Unsubscribe } from '../../src/interfaces/subscription';

export class FakeNetworkMonitor implements NetworkMonitor {
  readonly store = createStore<{ connectionType: ConnectionType }>(() => ({
    connectionType: 'wifi',
  }));

  get isOffline(): boolean {
    return this.store.getState().connectionType === 'offline';
  }

  setConnectionType(connectionType: ConnectionType): void {
    this.store.setState({ connectionType });
  }

  async getConnectionType(): Promise<ConnectionType> {
    return this.store.getState().connectionType;
  }

  addChangeListener(listener: (connectionType: ConnectionType) => void): Unsubscribe {
    return this.store.subscribe((state) => listener(state.connectionType));
  }
}
