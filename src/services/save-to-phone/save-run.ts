import type { SavablePhoto } from './savable-photo';
import { isInterruption, isStorageFullError, PhotoAccessError } from './save-errors';
import { type SaveDependencies, savePhoto } from './save-photo';
import type { Database } from '../../database/database';
import { selectHashesOnPhone } from '../../database/queries/phone-copies';
import { type SaveState, selectQueuedPhotos } from '../../database/queries/save-queue';
import { forEachConcurrently } from '../../lib/concurrency';
import type { LibraryService } from '../library/library-service';
import { canReadLibrary } from '../media-permission';
import { getDisplayHash } from '../photos/cloud-photo';

const PHOTOS_PER_BATCH = 100;
const SAVE_CONCURRENCY = 4;

export interface SaveRunDependencies extends SaveDependencies {
  database: Database;
  library: LibraryService;
  /** Holds the downloads until the library has copied them. */
  directoryUri: string;
}

interface SaveRunOptions {
  signal: AbortSignal;
  onProgress(displayHash: string, fraction: number): void;
  onSettled(displayHash: string, state: SaveState, error?: unknown): Promise<void>;
}

/** Saves the queued photos. An error that would fail them all rejects, and leaves them queued. */
export async function saveQueuedPhotos(
  dependencies: SaveRunDependencies,
  options: SaveRunOptions,
): Promise<void> {
  const { database, library } = dependencies;
  // Finds a photo that was added just before the app was killed, and so is still queued.
  await library.scan();

  const savedAssetIdsByHash = new Map<string, string>();
  while (true) {
    const photos = await selectQueuedPhotos<SavablePhoto>(database, PHOTOS_PER_BATCH);
    if (photos.length === 0) break;
    await saveBatch(dependencies, photos, savedAssetIdsByHash, options);
  }
  if (savedAssetIdsByHash.size === 0) return;

  // Marks the new assets as backed up, also in albums that backup does not hash.
  await library.scan();
  await library.checkAssets([...savedAssetIdsByHash.values()], options.signal);
}

/** Adds to `savedAssetIdsByHash`, which covers the photos that no scan has indexed yet. */
async function saveBatch(
  dependencies: SaveRunDependencies,
  photos: readonly SavablePhoto[],
  savedAssetIdsByHash: Map<string, string>,
  options: SaveRunOptions,
): Promise<void> {
  if (!canReadLibrary(await dependencies.library.refreshPermission())) {
    throw new PhotoAccessError('Saving requires full or limited media library access');
  }
  const hashesOnPhone = await findHashesOnPhone(dependencies, photos, options.signal);

  await forEachConcurrently(
    photos,
    { concurrency: SAVE_CONCURRENCY, signal: options.signal },
    async (photo, signal) => {
      const displayHash = getDisplayHash(photo);
      if (hashesOnPhone.includes(displayHash) || savedAssetIdsByHash.has(displayHash)) {
        return options.onSettled(displayHash, 'already_on_phone');
      }
      const assetId = await saveQueuedPhoto(dependencies, photo, { ...options, signal });
      if (assetId !== null) savedAssetIdsByHash.set(displayHash, assetId);
    },
  );
}

/** Resolves to the new asset's id, or to null if this photo cannot be saved. */
async function saveQueuedPhoto(
  dependencies: SaveRunDependencies,
  photo: SavablePhoto,
  { signal, onProgress, onSettled }: SaveRunOptions,
): Promise<string | null> {
  const { fileSystem } = dependencies.adapters;
  const displayHash = getDisplayHash(photo);
  const directoryUri = `${dependencies.directoryUri}${displayHash}/`;
  try {
    const { assetId, isFlattened } = await savePhoto(dependencies, photo, {
      directoryUri,
      signal,
      onProgress: (fraction) => onProgress(displayHash, fraction),
    });
    await fileSystem.deleteEntry(directoryUri);
    await onSettled(displayHash, isFlattened ? 'flattened' : 'saved');
    return assetId;
  } catch (error) {
    // The partial download stays, and the next run resumes it.
    if (isInterruption(error)) throw error;
    await fileSystem.deleteEntry(directoryUri);
    if (isStorageFullError(error)) throw error;
    await onSettled(displayHash, 'failed', error);
    return null;
  }
}

async function findHashesOnPhone(
  { database, library }: SaveRunDependencies,
  photos: readonly SavablePhoto[],
  signal: AbortSignal,
): Promise<string[]> {
  const sizesBytes = photos.map(({ file }) => file.sizeBytes);
  await library.hashAssetsBySize(sizesBytes, signal);
  return selectHashesOnPhone(database, photos.map(getDisplayHash));
}
