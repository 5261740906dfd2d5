import type { BackupSettings } from '../../database/queries/backup-settings';
import type { MediaPermission } from '../../interfaces/media-library';
import type { ConnectionType } from '../../interfaces/network-monitor';
import { canReadLibrary } from '../media-permission';

/** Everything on the phone that decides whether backup may run. */
export interface BackupConditions {
  settings: BackupSettings;
  permission: MediaPermission;
  connectionType: ConnectionType;
  isPluggedIn: boolean;
}

export type BlockReason =
  'permission' | 'location_access' | 'user' | 'offline' | 'wifi' | 'charging';

/** Returns the first unmet condition. Those that only the user can meet come first. */
export function findBlockReason(conditions: BackupConditions): BlockReason | null {
  const { settings, permission, connectionType, isPluggedIn } = conditions;
  if (!canReadLibrary(permission)) return 'permission';
  if (!permission.canReadOriginals) return 'location_access';
  if (settings.isPaused) return 'user';
  if (connectionType === 'offline') return 'offline';
  if (settings.wifiOnly && connectionType !== 'wifi') return 'wifi';
  if (settings.chargingOnly && !isPluggedIn) return 'charging';
  return null;
}
