import { clear, del, entries, set } from 'idb-keyval';
import type { StoreApi } from 'zustand/vanilla';

import type { ListableKeyValueStore } from '../../src/interfaces/key-value-store';
import { pollUntil } from '../poll-until';

const SQLITE_DIRECTORY_NAME = 'expo-sqlite';

export function createLocalStorageStore(name: string): ListableKeyValueStore {
  return {
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(`${name}/`))
        .map((key) => key.slice(`${name}/`.length)),
    getItem: async (key) => localStorage.getItem(`${name}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${name}/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${name}/${key}`),
  };
}

/** Restores `store` from localStorage, and saves each later change. */
export function persistStore<State extends object>(name: string, store: StoreApi<State>): void {
  store.setState(JSON.parse(localStorage.getItem(name) ?? '{}'));
  store.subscribe((state) => localStorage.setItem(name, JSON.stringify(state)));
}

/** A map that writes each change through to IndexedDB. */
export class PersistentMap<Value> extends Map<string, Value> {
  static async load<Value>(name: string): Promise<PersistentMap<Value>> {
    return new PersistentMap(`${name}/`, await entries<string, Value>());
  }

  private constructor(
    private readonly keyPrefix: string,
    storedEntries: [string, Value][],
  ) {
    super();
    for (const [key, value] of storedEntries) {
      if (key.startsWith(keyPrefix)) super.set(key.slice(keyPrefix.length), value);
    }
  }

  override set(key: string, value: Value): this {
    void set(this.keyPrefix + key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    void del(this.keyPrefix + key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of this.keys()) this.delete(key);
  }
}

/** IndexedDB commits writes in order, so this one completes after those of every map. */
export function flushPersistentMaps(): Promise<void> {
  return set('flushed-at', Date.now());
}

/** The phone's page must be closed first. */
export async function erasePhoneStorage(): Promise<void> {
  localStorage.clear();
  await clear();
  const rootDirectory = await navigator.storage.getDirectory();
  await pollUntil("the closed page's SQLite worker to release its files", () =>
    rootDirectory.removeEntry(SQLITE_DIRECTORY_NAME, { recursive: true }).then(
      () => true,
      (error: DOMException) => error.name === 'NotFoundError',
    ),
  );
}
