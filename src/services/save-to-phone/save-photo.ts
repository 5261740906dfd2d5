import { listCurrentResources, type SavablePhoto, toOriginalResource } from './savable-photo';
import type { ApiClient } from '../../api/client';
import type { Adapters } from '../../interfaces/adapters';
import type { NewAsset, NewResource } from '../../interfaces/media-writer';
import { throwIfAborted } from '../../lib/abort';
import { requireFreeSpace } from '../downloads/free-space';
import { downloadVerifiedFile } from '../downloads/verified-download';
import { sanitizeFileName, toLocalFileName } from '../files/sanitize-name';

/** Albums that iOS or Android fills by itself, which must not be created on the other platform. */
const SYSTEM_ALBUM_NAMES = ['', 'Camera', 'Favorites', 'Recents', 'Selfies', 'Videos'];

export interface SaveDependencies {
  adapters: Pick<Adapters, 'device' | 'fileSystem' | 'mediaWriter' | 'wakeLock'>;
  api: ApiClient;
}

interface SaveOptions {
  /** Holds this photo's downloads. The caller deletes it, or keeps it to resume them. */
  directoryUri: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

type Resource = SavablePhoto['resources'][number];

/** Adds `photo` to the phone's library, once every file has been downloaded and its hash checked. */
export async function savePhoto(
  dependencies: SaveDependencies,
  photo: SavablePhoto,
  options: SaveOptions,
): Promise<{ assetId: string; isFlattened: boolean }> {
  const { device, mediaWriter } = dependencies.adapters;
  const resources = listCurrentResources(photo);
  const hasSeveralResources = resources.length > 1;

  // An Android asset is a single file.
  if (hasSeveralResources && device.platform === 'ios') {
    const files = await downloadResources(dependencies, resources, options);
    try {
      return {
        assetId: await mediaWriter.createAsset(toNewAsset(photo, files)),
        isFlattened: false,
      };
    } catch (error) {
      // PhotoKit can refuse an incomplete set, such as an edit whose original was deleted.
      console.warn(`Saving file ${photo.file.id} without its other resources`, error);
    }
  }
  const files = await downloadResources(dependencies, [toOriginalResource(photo.file)], options);
  const assetId = await mediaWriter.createAsset(toNewAsset(photo, files));
  return { assetId, isFlattened: hasSeveralResources };
}

async function downloadResources(
  { api, adapters: { fileSystem } }: SaveDependencies,
  resources: readonly Resource[],
  { directoryUri, signal, onProgress }: SaveOptions,
): Promise<NewResource[]> {
  const totalBytes = resources.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const files: NewResource[] = [];
  let completedBytes = 0;

  for (const { role, fileId, name, sha256, sizeBytes } of resources) {
    const fileUri = `${directoryUri}${fileId}/${toLocalFileName(name)}`;
    if (!(await fileSystem.getEntry(fileUri))) {
      await downloadVerifiedFile(
        { api, fileSystem },
        {
          path: `/files/${fileId}/content`,
          sha256,
          sizeBytes,
          destinationUri: fileUri,
          signal,
          onProgress: (receivedBytes) => onProgress((completedBytes + receivedBytes) / totalBytes),
        },
      );
    }
    completedBytes += sizeBytes;
    files.push({ role, fileName: sanitizeFileName(name), fileUri });
  }

  // The library makes its own copy of the downloads.
  await requireFreeSpace(fileSystem, totalBytes);
  throwIfAborted(signal);
  return files;
}

function toNewAsset(photo: SavablePhoto, resources: NewResource[]): NewAsset {
  return {
    mediaType: photo.file.category === 'video' ? 'video' : 'photo',
    capturedAt: Date.parse(photo.capturedAt),
    isFavorite: photo.favorite,
    albumNames: photo.albumNames.filter((name) => !SYSTEM_ALBUM_NAMES.includes(name)),
    resources,
  };
}
