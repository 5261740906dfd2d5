import { addListener } from 'expo-media-library';

import { getMediaPermission, requestMediaPermission } from './media-permission';
import { rejectOnAbort } from './reject-on-abort';
import {
  type AssetPage,
  DeviceMedia,
  type ResourceReader,
} from '../../modules/device-media/device-media';
import type {
  AssetVersion,
  MediaAsset,
  MediaLibrary,
  MediaPermission,
  ReadOptions,
} from '../interfaces/media-library';
import { throwIfAborted } from '../lib/abort';
import { splitIntoBatches } from '../lib/batches';

// A native result is converted on the JavaScript thread, so these sizes bound each pause.
const PAGE_SIZE = 2000;
const ASSET_BATCH_SIZE = 100;

export function createMediaLibrary(): MediaLibrary {
  const changeListeners = new Set<() => void>();
  let isObserving = false;

  /** Observing fetches assets, which on iOS would show the permission prompt without a tap. */
  function observeChangesIfPermitted(permission: MediaPermission): MediaPermission {
    if (!isObserving && (permission.access === 'full' || permission.access === 'limited')) {
      isObserving = true;
      addListener(() => changeListeners.forEach((listener) => listener()));
    }
    return permission;
  }

  return {
    getPermission: () => getMediaPermission().then(observeChangesIfPermitted),
    requestPermission: () => requestMediaPermission().then(observeChangesIfPermitted),
    getLibraryVersion: () => DeviceMedia.getLibraryVersion(),
    listAlbums: () => DeviceMedia.listAlbums(),
    listAlbumAssetIds,
    listAssetVersions,
    getAssets,
    listFavoriteAssetIds: () => DeviceMedia.listFavoriteAssetIds(),
    readGrayscaleThumbnails: (assetIds, sideLength) =>
      DeviceMedia.readGrayscaleThumbnails(assetIds, sideLength),
    getDisplayUri: (assetId) => assetId,
    hashResource: (resourceId, options) =>
      readResource(resourceId, options, (reader) => reader.computeDigest()),
    copyResourceRanges: (resourceId, ranges, options) =>
      readResource(resourceId, options, (reader) => reader.copyRanges(ranges)),
    addChangeListener(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  };
}

async function listAlbumAssetIds(albumId: string): Promise<string[]> {
  const assetIds: string[] = [];
  for await (const page of readAssetPages(albumId)) {
    assetIds.push(...Object.keys(page));
  }
  return assetIds;
}

async function* listAssetVersions(): AsyncGenerator<AssetVersion[]> {
  for await (const page of readAssetPages(null)) {
    yield Object.entries(page).map(([id, modifiedAt]) => ({ id, modifiedAt }));
  }
}

async function* readAssetPages(albumId: string | null): AsyncGenerator<AssetPage> {
  const cursor = new DeviceMedia.AssetCursor(albumId);
  try {
    while (true) {
      const page = await cursor.readPage(PAGE_SIZE);
      if (Object.keys(page).length === 0) return;
      yield page;
    }
  } finally {
    cursor.release();
  }
}

async function getAssets(assetIds: readonly string[]): Promise<MediaAsset[]> {
  const assets: MediaAsset[] = [];
  for (const batch of splitIntoBatches(assetIds, ASSET_BATCH_SIZE)) {
    assets.push(...(await DeviceMedia.getAssets(batch)));
  }
  return assets;
}

async function readResource<Result>(
  resourceId: string,
  { signal, onProgress }: ReadOptions,
  startRead: (reader: ResourceReader) => Promise<Result>,
): Promise<Result> {
  throwIfAborted(signal);
  const reader = new DeviceMedia.ResourceReader(resourceId);
  const subscription = reader.addListener('progress', () => onProgress?.());
  try {
    // A read that hangs in the system never sees its cancellation, so do not wait for it.
    return await rejectOnAbort(startRead(reader), signal);
  } finally {
    if (signal.aborted) reader.cancel();
    subscription.remove();
    reader.release();
  }
}
