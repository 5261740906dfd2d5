import type { Database } from '../../database/database';
import {
  type HashedAsset,
  selectUnhashedAssets,
  type UnhashedAsset,
  updateAssetHashes,
} from '../../database/queries/resource-hashes';
import type { AssetVersion, MediaLibrary } from '../../interfaces/media-library';
import { AbortError } from '../../lib/abort';
import { forEachConcurrently } from '../../lib/concurrency';
import { runWithStallTimeout } from '../../lib/stall-timeout';

const HASH_CONCURRENCY = 2;

export interface HashingDependencies {
  database: Database;
  mediaLibrary: MediaLibrary;
  /** How long a read may go without progress before its asset counts as unreadable. */
  readTimeoutMs?: number;
}

/** Hashes those of `assetIds` that have no hashes yet, and returns the ones it could not read. */
export async function hashAssets(
  dependencies: HashingDependencies,
  assetIds: readonly string[],
  signal: AbortSignal,
): Promise<AssetVersion[]> {
  const { database, mediaLibrary } = dependencies;
  // Android ends the process when a permission is revoked, so one check covers the whole call.
  if (!(await mediaLibrary.getPermission()).canReadOriginals) {
    throw new Error('canReadOriginals is false, so a read would return bytes with GPS tags zeroed');
  }

  const assets = await selectUnhashedAssets(database, assetIds);
  const hashedAssets: HashedAsset[] = [];
  const unreadableAssets: AssetVersion[] = [];
  try {
    await forEachConcurrently(assets, { concurrency: HASH_CONCURRENCY, signal }, async (asset) => {
      try {
        hashedAssets.push(await hashAsset(dependencies, asset, signal));
      } catch (error) {
        if (error instanceof AbortError) throw error;
        unreadableAssets.push(asset);
      }
    });
  } finally {
    // Saved after an abort too, so that short background runs get through a series of long videos.
    await updateAssetHashes(database, hashedAssets);
  }
  return unreadableAssets;
}

async function hashAsset(
  { mediaLibrary, readTimeoutMs }: HashingDependencies,
  { id, modifiedAt, resourceIds }: UnhashedAsset,
  signal: AbortSignal,
): Promise<HashedAsset> {
  if (resourceIds.length === 0) throw new Error(`Asset ${id} has no resources`);
  const resources: HashedAsset['resources'] = [];
  for (const resourceId of resourceIds) {
    const digest = await runWithStallTimeout(
      (options) => mediaLibrary.hashResource(resourceId, options),
      { signal, timeoutMs: readTimeoutMs },
    );
    resources.push({ ...digest, id: resourceId });
  }
  return { id, modifiedAt, resources };
}
