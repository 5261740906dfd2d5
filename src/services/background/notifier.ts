import type { BackupHistory } from './backup-history';
import type { Adapters } from '../../interfaces/adapters';
import type { NotificationId } from '../../interfaces/notifications';
import { i18n } from '../../locales/i18n';

/** Sends each notification once, until `withdrawNotifications` marks its cause as ended. */
export class Notifier {
  constructor(
    private readonly adapters: Pick<Adapters, 'device' | 'notifications'>,
    private readonly history: BackupHistory,
  ) {}

  /** Does nothing in the foreground, where the screens say the same. */
  async showNotification(id: NotificationId): Promise<void> {
    if (this.adapters.device.getAppState() === 'background') await this.scheduleNotification(id);
  }

  async scheduleNotification(id: NotificationId, deliverAt?: number): Promise<void> {
    const { notifications } = this.adapters;
    if (this.getActiveIds().includes(id)) return;
    if ((await notifications.getPermission()) !== 'granted') return;

    const channelId = id === 'backup_finished' ? 'progress' : 'problems';
    await notifications.scheduleNotification({
      id,
      title: i18n.t(`background:notifications.${id}.title`),
      body: i18n.t(`background:notifications.${id}.body`),
      channel: { id: channelId, name: i18n.t(`background:channels.${channelId}`) },
      deliverAt,
    });
    await this.history.saveChanges({ activeNotificationIds: [...this.getActiveIds(), id] });
  }

  async withdrawNotifications(ids: readonly NotificationId[]): Promise<void> {
    await Promise.all(ids.map((id) => this.adapters.notifications.cancelNotification(id)));
    await this.history.saveChanges({
      activeNotificationIds: this.getActiveIds().filter((id) => !ids.includes(id)),
    });
  }

  private getActiveIds(): NotificationId[] {
    return this.history.store.getState().activeNotificationIds;
  }
}
