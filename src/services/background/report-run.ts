import type { BackupHistory } from './backup-history';
import type { Notifier } from './notifier';
import { NOTIFICATION_IDS } from '../../interfaces/notifications';
import { DAY_MS } from '../../lib/time-units';
import type { BackupService } from '../backup/backup-service';
import { type BackupStatus, hasFailedItems } from '../backup/backup-status';

export const OVERDUE_DELAY_MS = 7 * DAY_MS;
/** A day's few photos are backed up silently. */
export const MIN_ANNOUNCED_ITEM_COUNT = 25;

const EMPTY_QUEUE_STATES: readonly BackupStatus['state'][] = ['complete', 'incomplete', 'limited'];

interface ReportDependencies {
  backup: BackupService;
  history: BackupHistory;
  notifier: Notifier;
}

/** Records the run that has just ended, and brings the notifications in line with its status. */
export async function reportRun(dependencies: ReportDependencies): Promise<void> {
  const status = dependencies.backup.statusStore.getState();
  if (status.state === 'off') return dependencies.notifier.withdrawNotifications(NOTIFICATION_IDS);

  await dependencies.notifier.withdrawNotifications(['signed_out']);
  await recordProgress(dependencies, status);
  if (status.pauseReason === 'quota') await dependencies.notifier.showNotification('storage_full');
  if (hasEmptyQueue(status)) await reportEmptyQueue(dependencies, status);
}

async function recordProgress(
  { backup, history, notifier }: ReportDependencies,
  status: BackupStatus,
): Promise<void> {
  const hasProgress = status.verifiedCount > history.store.getState().verifiedCountAfterLastRun;
  await history.saveChanges({ verifiedCountAfterLastRun: status.verifiedCount });
  if (hasProgress || (hasEmptyQueue(status) && !hasFailedItems(status))) {
    await history.saveChanges({ lastBackupAt: Date.now() });
    await notifier.withdrawNotifications(['backup_overdue']);
  }
  // The reminder is scheduled in advance, because it matters most when the app never runs.
  if (backup.settingsStore.getState().isEnabled) {
    await notifier.scheduleNotification('backup_overdue', Date.now() + OVERDUE_DELAY_MS);
  }
}

async function reportEmptyQueue(
  { history, notifier }: ReportDependencies,
  status: BackupStatus,
): Promise<void> {
  const newItemCount = status.verifiedCount - history.store.getState().verifiedCountAtEmptyQueue;
  await history.saveChanges({ verifiedCountAtEmptyQueue: status.verifiedCount });
  await notifier.withdrawNotifications(['storage_full']);
  if (hasFailedItems(status)) return notifier.showNotification('backup_failed');

  await notifier.withdrawNotifications(['backup_failed']);
  // Under limited access, the unlisted part of the library is not backed up.
  if (status.state !== 'limited' && newItemCount >= MIN_ANNOUNCED_ITEM_COUNT) {
    await notifier.withdrawNotifications(['backup_finished']);
    await notifier.showNotification('backup_finished');
  }
}

function hasEmptyQueue(status: BackupStatus): boolean {
  return EMPTY_QUEUE_STATES.includes(status.state);
}
