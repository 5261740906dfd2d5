import type { CleanupDependencies } from './cleanup-dependencies';
import type { CleanupItem } from '../../database/queries/cleanup-items';
import type { MediaAsset, MediaResource } from '../../interfaces/media-library';
import { AbortError } from '../../lib/abort';
import { splitIntoBatches } from '../../lib/batches';
import { forEachConcurrently } from '../../lib/concurrency';
import { runWithStallTimeout } from '../../lib/stall-timeout';
import { canReadLibrary } from '../media-permission';

const ASSET_BATCH_SIZE = 500;
const HASH_CONCURRENCY = 2;
/** `hashFile` reports no progress, so this bounds the whole read of a download. */
const FILE_HASH_TIMEOUT_MS = 30 * 60_000;

type Adapters = CleanupDependencies['adapters'];

export interface PhoneVersion {
  /** Differs after any change to the item's modification time or set of resources. */
  tag: string;
  resources: Pick<MediaResource, 'id' | 'role' | 'sizeBytes' | 'isLocal'>[];
}

/** What an item consisted of when this run read it. */
export interface ItemSnapshot {
  item: CleanupItem;
  versionTag: string | undefined;
  /** One for each resource. Empty if the item could not be read. */
  hashes: string[];
}

/** Asks the system, not the index. An item that is gone or inaccessible has no entry. */
export async function readPhoneVersions(
  { mediaLibrary, phoneStorage }: Adapters,
  items: readonly Pick<CleanupItem, 'id' | 'kind'>[],
): Promise<Map<string, PhoneVersion>> {
  const versions = new Map<string, PhoneVersion>();
  const assetIds = items.filter(({ kind }) => kind !== 'download').map(({ id }) => id);
  if (assetIds.length > 0 && canReadLibrary(await mediaLibrary.getPermission())) {
    for (const batch of splitIntoBatches(assetIds, ASSET_BATCH_SIZE)) {
      const assets = await mediaLibrary.getAssets(batch);
      for (const asset of assets) versions.set(asset.id, getAssetVersion(asset));
    }
  }
  if (assetIds.length < items.length && (await phoneStorage.getAccess()).downloads === 'granted') {
    for (const { id, modifiedAt, sizeBytes } of await phoneStorage.listDownloads()) {
      versions.set(id, {
        tag: `${modifiedAt} ${sizeBytes}`,
        resources: [{ id, role: 'original', sizeBytes, isLocal: true }],
      });
    }
  }
  return versions;
}

function getAssetVersion({ modifiedAt, resources }: MediaAsset): PhoneVersion {
  const resourceIds = resources.map(({ id }) => id).sort();
  return { tag: [modifiedAt, ...resourceIds].join(' '), resources };
}

/** Hashes every resource of `items` again. No stored hash is trusted. */
export async function takeSnapshots(
  adapters: Adapters,
  items: readonly CleanupItem[],
  { signal, onProgress }: { signal: AbortSignal; onProgress: (fraction: number) => void },
): Promise<ItemSnapshot[]> {
  const versions = await readPhoneVersions(adapters, items);
  const { canReadOriginals } = await adapters.mediaLibrary.getPermission();
  const snapshots: ItemSnapshot[] = [];

  await forEachConcurrently(items, { concurrency: HASH_CONCURRENCY, signal }, async (item) => {
    const version = versions.get(item.id);
    // Without `canReadOriginals` a read omits the GPS tags, which the deletion would then lose.
    const isReadable = version && (item.kind === 'download' || canReadOriginals);
    const snapshot = isReadable ? await takeSnapshot(adapters, item, version, signal) : null;
    snapshots.push(snapshot ?? { item, versionTag: version?.tag, hashes: [] });
    onProgress(snapshots.length / items.length);
  });
  return snapshots;
}

/** Resolves to null unless the original and every other resource can be read in full. */
async function takeSnapshot(
  { fileSystem, mediaLibrary }: Adapters,
  item: CleanupItem,
  version: PhoneVersion,
  signal: AbortSignal,
): Promise<ItemSnapshot | null> {
  // Until iOS has processed a new photo, it may list only a preview of it.
  if (!version.resources.some(({ role }) => role === 'original')) return null;

  const hashResource = (id: string) =>
    item.kind === 'download'
      ? runWithStallTimeout(() => fileSystem.hashFile(id), {
          signal,
          timeoutMs: FILE_HASH_TIMEOUT_MS,
        })
      : runWithStallTimeout((options) => mediaLibrary.hashResource(id, options), { signal });
  const hashes: string[] = [];
  // Counted again, because iOS moves originals to iCloud without changing the modification time.
  let localBytes = 0;
  try {
    for (const resource of version.resources) {
      const { sha256, sizeBytes } = await hashResource(resource.id);
      // If the system delivers a truncated or reduced copy, backup has stored that copy too.
      if (resource.sizeBytes !== null && sizeBytes < resource.sizeBytes) return null;
      hashes.push(sha256);
      if (resource.isLocal) localBytes += sizeBytes;
    }
  } catch (error) {
    if (error instanceof AbortError) throw error;
    return null;
  }
  return { item: { ...item, localBytes }, versionTag: version.tag, hashes };
}
