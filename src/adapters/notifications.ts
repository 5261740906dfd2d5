import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { NOTIFICATION_IDS, type Notifications } from '../interfaces/notifications';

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

    async scheduleNotification({ id, title, body, channel, deliverAt }) {
      // Does nothing on iOS.
      await setNotificationChannelAsync(channel.id, {
        name: channel.name,
        importance: AndroidImportance.DEFAULT,
      });
      await scheduleNotificationAsync({
        identifier: id,
        // Background runs mostly happen at night.
        content: { title, body, sound: false },
        trigger:
          deliverAt === undefined
            ? { channelId: channel.id }
            : { channelId: channel.id, type: SchedulableTriggerInputTypes.DATE, date: deliverAt },
      });
    },

    async cancelNotification(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },

    addOpenListener(listener) {
      function handleResponse(response: NotificationResponse | null) {
        const openedId = NOTIFICATION_IDS.find(
          (id) => id === response?.notification.request.identifier,
        );
        if (!openedId) return;
        clearLastNotificationResponse();
        listener(openedId);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
