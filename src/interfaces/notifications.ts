import type { Unsubscribe } from './subscription';

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export const NOTIFICATION_IDS = [
  'backup_finished',
  'backup_failed',
  'backup_overdue',
  'signed_out',
  'storage_full',
] as const;

export type NotificationId = (typeof NOTIFICATION_IDS)[number];

export interface LocalNotification {
  id: NotificationId;
  title: string;
  body: string;
  /** Android lists each channel by name in its settings, where it can be turned off. */
  channel: { id: string; name: string };
  /** Unix time in milliseconds. Without it, delivery is immediate. */
  deliverAt?: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the one with the same id. The system delivers it even if the app is not running. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes it whether it is pending or delivered. */
  cancelNotification(id: NotificationId): Promise<void>;
  /** Reports each tap once, including the last one that happened while nothing listened. */
  addOpenListener(listener: (id: NotificationId) => void): Unsubscribe;
}
