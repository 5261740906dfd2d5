import { toMediaMetadata } from './asset-metadata';
import type { BackupDependencies } from './backup-dependencies';
import {
  completeRegistrations,
  selectPendingRegistrations,
} from '../../database/queries/pending-registrations';

/** Leaves 4 KB for each asset under the server's 1 MB limit on a JSON body. */
const ASSETS_PER_REQUEST = 250;

/** Tells the server about changes that no upload carried: albums, favorites, edits, shared files. */
export async function registerAssets(
  { api, database }: BackupDependencies,
  signal: AbortSignal,
): Promise<void> {
  while (true) {
    const registrations = await selectPendingRegistrations(database, ASSETS_PER_REQUEST);
    if (registrations.length === 0) return;
    const assets = registrations.map(({ asset, replacesAssetKey }) => ({
      ...toMediaMetadata(asset),
      replacesAssetKey,
      resources: asset.resources.map(({ role, sha256 }) => ({ role, sha256 })),
    }));
    await api.POST('/assets', { body: { assets }, signal });
    await completeRegistrations(database, registrations);
  }
}
