import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import { NetworkCost } from '../../modules/network-cost/network-cost';
import type { ConnectionType, NetworkMonitor } from '../interfaces/network-monitor';

export function createNetworkMonitor(): NetworkMonitor {
  return {
    getConnectionType: async () => toConnectionType(await getNetworkStateAsync()),
    addChangeListener(listener) {
      let latestState: NetworkState | null = null;
      const subscription = addNetworkStateListener(async (state) => {
        latestState = state;
        const connectionType = await toConnectionType(state);
        // A late `wifi` must not overwrite the `cellular` that followed it.
        if (state === latestState) listener(connectionType);
      });
      return () => {
        latestState = null;
        subscription.remove();
      };
    },
  };
}

async function toConnectionType({ isConnected, type }: NetworkState): Promise<ConnectionType> {
  if (!isConnected) return 'offline';
  if (type === NetworkStateType.CELLULAR) return 'cellular';
  return (await NetworkCost.isMetered()) ? 'metered_wifi' : 'wifi';
}
