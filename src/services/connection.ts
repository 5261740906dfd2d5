import type { ConnectionType, NetworkMonitor } from '../interfaces/network-monitor';
import type { Unsubscribe } from '../interfaces/subscription';

export function isMeteredConnection(connectionType: ConnectionType): boolean {
  return connectionType === 'cellular' || connectionType === 'metered_wifi';
}

/** Calls `listener` when the phone comes online or changes to another network. */
export function addReconnectListener(
  networkMonitor: NetworkMonitor,
  listener: () => void,
): Unsubscribe {
  return networkMonitor.addChangeListener((connectionType) => {
    if (connectionType !== 'offline') listener();
  });
}
