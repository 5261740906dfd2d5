import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { Notifications } from '../interfaces/notifications';

export function createNotifications(): Notifications {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) return 'granted';
      // On Android, `status` is already `denied` before the first prompt.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
  };
}
