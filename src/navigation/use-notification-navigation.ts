import { useEffect } from 'react';

import { useMainNavigation } from './use-main-navigation';
import { useServices } from '../state/services-context';

/**
 * Opens the screen for a tapped notification. A tap while signed out takes effect after sign-in.
 * Call it above the navigator, whose mount effect would undo a navigation from one of its screens.
 */
export function useNotificationNavigation(): void {
  const { notifications } = useServices().adapters;
  const navigation = useMainNavigation();

  useEffect(
    () =>
      notifications.addOpenListener((id) => {
        switch (id) {
          case 'backup_failed':
            return navigation.navigate('BackupItems', { listName: 'skipped' });
          case 'backup_finished':
          case 'backup_overdue':
          case 'signed_out':
            return navigation.navigate('Backup');
          case 'storage_full':
            return navigation.navigate('Plan');
        }
      }),
    [navigation, notifications],
  );
}
