import { createStore } from 'zustand/vanilla';

import type {
  LocalNotification,
  NotificationId,
  NotificationPermission,
  Notifications,
} from '../../src/interfaces/notifications';
import type { Unsubscribe } from '../../src/interfaces/subscription';

interface NotificationsState {
  permission: NotificationPermission;
  /** What the user chooses in the system prompt. */
  promptResult: NotificationPermission;
  /** Both the pending and the delivered ones. */
  notifications: LocalNotification[];
}

export class FakeNotifications implements Notifications {
  readonly store = createStore<NotificationsState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    notifications: [],
  }));
  /** Every immediate notification so far, including those removed since. */
  readonly shownIds: NotificationId[] = [];
  private openListener: ((id: NotificationId) => void) | null = null;
  private unreportedTapId: NotificationId | null = null;

  listDeliveredNotifications(time = Date.now()): LocalNotification[] {
    return this.store.getState().notifications.filter(({ deliverAt = 0 }) => deliverAt <= time);
  }

  tapNotification(id: NotificationId): void {
    this.store.setState({ notifications: this.listOtherNotifications(id) });
    if (this.openListener) this.openListener(id);
    else this.unreportedTapId = id;
  }

  setPermission(permission: NotificationPermission): void {
    this.store.setState({ permission });
  }

  setPromptResult(promptResult: NotificationPermission): void {
    this.store.setState({ promptResult });
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.store.getState().permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    const { permission, promptResult } = this.store.getState();
    if (permission === 'undetermined') this.setPermission(promptResult);
    return this.getPermission();
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    if (notification.deliverAt === undefined) this.shownIds.push(notification.id);
    this.store.setState({
      notifications: [...this.listOtherNotifications(notification.id), notification],
    });
  }

  async cancelNotification(id: NotificationId): Promise<void> {
    this.store.setState({ notifications: this.listOtherNotifications(id) });
  }

  addOpenListener(listener: (id: NotificationId) => void): Unsubscribe {
    this.openListener = listener;
    if (this.unreportedTapId) listener(this.unreportedTapId);
    this.unreportedTapId = null;
    return () => (this.openListener = null);
  }

  private listOtherNotifications(id: NotificationId): LocalNotification[] {
    return this.store.getState().notifications.filter((notification) => notification.id !== id);
  }
}
