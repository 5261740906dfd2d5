import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import { formatBytes } from '../../lib/format-bytes';
import { formatTimeEstimate } from '../../lib/format-duration';
import {
  type BackupStatus,
  hasFailedItems,
  type PauseReason,
} from '../../services/backup/backup-status';
import type { Tone } from '../../theme/colors';

/**
 * A backup state, with `paused` replaced by its reason. `removed` is `incomplete` where every
 * skipped item is one that the user removed from the cloud, which is no cause for alarm.
 */
export type StatusName = Exclude<BackupStatus['state'], 'paused'> | PauseReason | 'removed';

interface StatusAppearance {
  /** Null shows the percentage. */
  icon: IconName | null;
  tone: Tone;
}

export const STATUS_APPEARANCES: Record<StatusName, StatusAppearance> = {
  off: { icon: 'cloud-offline-outline', tone: 'neutral' },
  scanning: { icon: 'search', tone: 'accent' },
  running: { icon: null, tone: 'accent' },
  complete: { icon: 'checkmark', tone: 'success' },
  incomplete: { icon: 'alert-circle', tone: 'danger' },
  removed: { icon: 'cloud-outline', tone: 'accent' },
  limited: { icon: 'images-outline', tone: 'accent' },
  permission: { icon: 'lock-closed-outline', tone: 'danger' },
  location_access: { icon: 'lock-closed-outline', tone: 'danger' },
  no_albums: { icon: 'albums-outline', tone: 'neutral' },
  user: { icon: null, tone: 'neutral' },
  offline: { icon: 'cloud-offline-outline', tone: 'accent' },
  wifi: { icon: 'wifi', tone: 'accent' },
  charging: { icon: 'flash', tone: 'accent' },
  server_unreachable: { icon: 'cloud-offline-outline', tone: 'accent' },
  unauthorized: { icon: 'person-outline', tone: 'danger' },
  quota: { icon: 'alert-circle', tone: 'danger' },
  error: { icon: 'alert-circle', tone: 'danger' },
};

export function getStatusName(status: BackupStatus): StatusName {
  if (status.state === 'paused') return status.pauseReason;
  return status.state === 'incomplete' && !hasFailedItems(status) ? 'removed' : status.state;
}

/** A complete backup fills the ring even if its albums are empty. */
export function getRingProgress(status: BackupStatus): number {
  return status.state === 'complete' ? 1 : status.progress;
}

export function getStatusTitle(status: BackupStatus, t: TFunction<'backup'>): string {
  const name = getStatusName(status);
  return name === 'incomplete'
    ? t('status.incomplete.title', { count: status.skippedCount })
    : t(`status.${name}.title`);
}

export function getStatusDetail(status: BackupStatus, t: TFunction<'backup'>): string {
  const name = getStatusName(status);
  switch (name) {
    case 'running':
    case 'user':
    case 'offline':
    case 'wifi':
    case 'charging':
      return describeRemainingWork(status, t);
    case 'complete':
      return t('status.complete.detail', { count: status.verifiedCount });
    case 'removed':
      return t('status.removed.detail', { count: status.removedCount });
    case 'incomplete':
      return t('status.incomplete.detail', {
        verifiedCount: status.verifiedCount,
        totalCount: status.totalCount,
      });
    default:
      return t(`status.${name}.detail`);
  }
}

function describeRemainingWork(status: BackupStatus, t: TFunction<'backup'>): string {
  const count = status.queuedCount;
  if (status.state === 'running' && status.remainingSeconds !== null && count > 0) {
    return t('remainingTime', { count, time: formatTimeEstimate(status.remainingSeconds * 1_000) });
  }
  return t('remainingSize', { count, size: formatBytes(status.remainingBytes) });
}
