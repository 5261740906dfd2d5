import type { KeyValueStore, ListableKeyValueStore } from '../interfaces/key-value-store';

/** Holds the persisted server replies, such as folder listings. */
export const QUERY_CACHE_KEY = 'query-cache';

interface AccountStorage extends KeyValueStore {
  /** Discards later writes, so that a throttled one cannot restore what sign-out removed. */
  close(): void;
}

/** A view of `keyValueStore` that holds only the keys of the account with `userId`. */
export function createAccountStorage(keyValueStore: KeyValueStore, userId: string): AccountStorage {
  const keyPrefix = getKeyPrefix(userId);
  let isClosed = false;

  return {
    getItem: (key) => keyValueStore.getItem(keyPrefix + key),
    removeItem: (key) => keyValueStore.removeItem(keyPrefix + key),
    async setItem(key, value) {
      if (!isClosed) {
        await keyValueStore.setItem(keyPrefix + key, value);
      }
    },
    close() {
      isClosed = true;
    },
  };
}

export async function deleteAccountStorage(
  keyValueStore: ListableKeyValueStore,
  userId: string,
): Promise<void> {
  const keys = await keyValueStore.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
  await Promise.all(accountKeys.map((key) => keyValueStore.removeItem(key)));
}

function getKeyPrefix(userId: string): string {
  return `account.${userId}.`;
}
