import type { Database } from '../../database/database';
import {
  type HashedAsset,
  selectUnhashedAssets,
  type UnhashedAsset,
  updateAssetHashes,
} from '../../database/queries/resource-hashes';
import type { AssetVersion, MediaLibrary } from '../../interfaces/media-library';
import { AbortError } from '../../lib/abort';
import { splitIntoBatches } from '../../lib/batches';
import { forEachConcurrently } from '../../lib/concurrency';
import { runWithStallTimeout } from '../../lib/stall-timeout';

const HASH_CONCURRENCY = 2;
/** The most assets whose hashes are lost if the app is killed. */
const ASSETS_PER_COMMIT = 16;

export interface HashingDependencies {
  database: Database;
  mediaLibrary: MediaLibrary;
}

export interface HashingResult {
  /** A prefix of the requested ids, which is all of them unless `maxDurationMs` has passed. */
  attemptedIds: string[];
  unreadableAssets: AssetVersion[];
}

export async function hashAssets(
  dependencies: HashingDependencies,
  assetIds: readonly string[],
  { signal, maxDurationMs }: { signal: AbortSignal; maxDurationMs: number },
): Promise<HashingResult> {
  const deadline = Date.now() + maxDurationMs;
  const result: HashingResult = { attemptedIds: [], unreadableAssets: [] };
  for (const batch of splitIntoBatches(assetIds, ASSETS_PER_COMMIT)) {
    result.unreadableAssets.push(...(await hashBatch(dependencies, batch, signal)));
    result.attemptedIds.push(...batch);
    if (Date.now() >= deadline) break;
  }
  return result;
}

/** Returns the assets that it could not read. */
async function hashBatch(
  dependencies: HashingDependencies,
  assetIds: readonly string[],
  signal: AbortSignal,
): Promise<AssetVersion[]> {
  const { database, mediaLibrary } = dependencies;
  // Android ends the process when a permission is revoked, so one check covers the whole batch.
  if (!(await mediaLibrary.getPermission()).canReadOriginals) {
    throw new Error('canReadOriginals is false, so a read would return bytes with GPS tags zeroed');
  }

  const assets = await selectUnhashedAssets(database, assetIds);
  const hashedAssets: HashedAsset[] = [];
  const unreadableAssets: AssetVersion[] = [];
  try {
    await forEachConcurrently(assets, { concurrency: HASH_CONCURRENCY, signal }, async (asset) => {
      try {
        hashedAssets.push(await hashAsset(mediaLibrary, asset, signal));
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
  mediaLibrary: MediaLibrary,
  { id, modifiedAt, resourceIds }: UnhashedAsset,
  signal: AbortSignal,
): Promise<HashedAsset> {
  if (resourceIds.length === 0) throw new Error(`Asset ${id} has no resources`);
  const resources: HashedAsset['resources'] = [];
  for (const resourceId of resourceIds) {
    const digest = await runWithStallTimeout(
      (options) => mediaLibrary.hashResource(resourceId, options),
      { signal },
    );
    resources.push({ ...digest, id: resourceId });
  }
  return { id, modifiedAt, resources };
}
