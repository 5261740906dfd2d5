export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
