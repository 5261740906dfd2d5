import type { StoreApi } from 'zustand/vanilla';

/** The bytes sent so far, by asset id, for the assets that are uploading now. */
export type ProgressStore = StoreApi<Record<string, number>>;

export function clearProgress(store: ProgressStore, assetId: string): void {
  const sentBytesByAsset = { ...store.getState() };
  delete sentBytesByAsset[assetId];
  store.setState(sentBytesByAsset, true);
}
