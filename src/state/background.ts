import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useBackupSettings } from './backup';
import { queryKeys } from './query-keys';
import { useAccount, useServices } from './services-context';
import type { BackgroundRestriction } from '../interfaces/background-tasks';
import type { NotificationPermission } from '../interfaces/notifications';
import type { BackupHistoryState } from '../services/background/backup-history';

export function useBackupHistory(): BackupHistoryState {
  return useStore(useAccount().background.historyStore);
}

/** It is read again whenever the app returns to the foreground, as it does from Settings. */
export function useBackgroundRestriction(): BackgroundRestriction | null {
  const { background } = useAccount();
  const { wifiOnly } = useBackupSettings();
  const { data = null } = useQuery({
    queryKey: [...queryKeys.device, 'background-restriction', { wifiOnly }],
    queryFn: () => background.findRestriction(),
    placeholderData: keepPreviousData,
  });
  return data;
}

export function useNotificationPermissionQuery(): UseQueryResult<NotificationPermission> {
  const { notifications } = useServices().adapters;
  return useQuery({
    queryKey: [...queryKeys.device, 'notification-permission'],
    queryFn: () => notifications.getPermission(),
  });
}

/** Keeps the screen on while `isEnabled` is true and the calling component is mounted. */
export function useWakeLock(isEnabled: boolean): void {
  const { wakeLock } = useServices().adapters;
  useEffect(() => {
    if (!isEnabled) return;
    void wakeLock.acquire();
    return () => void wakeLock.release();
  }, [isEnabled, wakeLock]);
}
