import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileItem } from './file-item';
import type { SortOrder } from './sort-order';
import type { Database } from '../../database/database';
import { selectHashesOnPhone } from '../../database/queries/phone-copies';
import type { KeyValueStore } from '../../interfaces/key-value-store';
import { loadJson, saveJson } from '../stored-json';

const STORAGE_KEY = 'file-view';

export interface ViewPreferences {
  layout: 'list' | 'grid';
  sortOrder: SortOrder;
}

const DEFAULT_PREFERENCES: ViewPreferences = {
  layout: 'list',
  sortOrder: { sort: 'name', order: 'asc' },
};

export interface FileBrowser {
  preferencesStore: StoreApi<ViewPreferences>;
  updatePreferences(changes: Partial<ViewPreferences>): Promise<void>;
  /** Counts the photos and videos among `items` that this phone is not known to hold. */
  countLastCopies(items: readonly FileItem[]): Promise<number>;
}

export async function createFileBrowser({
  database,
  storage,
}: {
  database: Database;
  storage: KeyValueStore;
}): Promise<FileBrowser> {
  const savedPreferences = await loadJson<ViewPreferences>(storage, STORAGE_KEY);
  const preferencesStore = createStore(() => savedPreferences ?? DEFAULT_PREFERENCES);

  return {
    preferencesStore,

    async updatePreferences(changes) {
      preferencesStore.setState(changes);
      await saveJson(storage, STORAGE_KEY, preferencesStore.getState());
    },

    async countLastCopies(items) {
      const mediaHashes = items
        .filter(({ category }) => category === 'image' || category === 'video')
        .flatMap(({ sha256 }) => sha256 ?? []);
      const hashesOnPhone = new Set(await selectHashesOnPhone(database, mediaHashes));
      return mediaHashes.filter((hash) => !hashesOnPhone.has(hash)).length;
    },
  };
}
