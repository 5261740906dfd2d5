import type { KeyValueStore } from '../interfaces/key-value-store';

/** Returns null if nothing is stored under `key`. */
export async function loadJson<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  const json = await store.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

export function saveJson(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
