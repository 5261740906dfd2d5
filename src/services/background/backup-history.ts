import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../interfaces/key-value-store';
import type { NotificationId } from '../../interfaces/notifications';
import { loadJson, saveJson } from '../stored-json';

const HISTORY_KEY = 'backup-history';

/** Times are Unix time in milliseconds. */
export interface BackupHistoryState {
  /** When a run last verified an item, or found nothing left to back up. */
  lastBackupAt: number | null;
  lastBackgroundRunAt: number | null;
  verifiedCountAfterLastRun: number;
  verifiedCountAtEmptyQueue: number;
  /** The notifications that were scheduled and whose cause has not ended since. */
  activeNotificationIds: NotificationId[];
}

const EMPTY_HISTORY: BackupHistoryState = {
  lastBackupAt: null,
  lastBackgroundRunAt: null,
  verifiedCountAfterLastRun: 0,
  verifiedCountAtEmptyQueue: 0,
  activeNotificationIds: [],
};

/** What one run leaves for the next, which may be in another process. */
export interface BackupHistory {
  store: StoreApi<BackupHistoryState>;
  saveChanges(changes: Partial<BackupHistoryState>): Promise<void>;
  deleteHistory(): Promise<void>;
}

export async function loadBackupHistory(accountStorage: KeyValueStore): Promise<BackupHistory> {
  const savedState = await loadJson<Partial<BackupHistoryState>>(accountStorage, HISTORY_KEY);
  const store = createStore(() => ({ ...EMPTY_HISTORY, ...savedState }));

  return {
    store,
    async saveChanges(changes) {
      store.setState(changes);
      await saveJson(accountStorage, HISTORY_KEY, store.getState());
    },
    deleteHistory: () => accountStorage.removeItem(HISTORY_KEY),
  };
}
