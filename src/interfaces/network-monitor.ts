import type { Unsubscribe } from './subscription';

/** `metered_wifi` is a hotspot, or a Wi-Fi network that the user marked as metered. */
export type ConnectionType = 'offline' | 'cellular' | 'metered_wifi' | 'wifi';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  addChangeListener(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
