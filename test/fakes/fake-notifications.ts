import { createStore } from 'zustand/vanilla';

import type { NotificationPermission, Notifications } from '../../src/interfaces/notifications';

interface NotificationsState {
  permission: NotificationPermission;
  /** What the user chooses in the system prompt. */
  promptResult: NotificationPermission;
}

export class FakeNotifications implements Notifications {
  readonly store = createStore<NotificationsState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
  }));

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
}
