import type { ApiClient } from '../../api/client';
import { splitIntoBatches } from '../../lib/batches';
import type { FileItem } from '../files/file-item';
import {
  type CloudPhoto,
  getDisplayHash,
  lookUpPhotos,
  PHOTOS_PER_REQUEST,
} from '../photos/cloud-photo';

export type SavablePhoto = Pick<
  CloudPhoto,
  'file' | 'resources' | 'capturedAt' | 'albumNames' | 'favorite'
>;

export function canSaveToPhone({ category, trashedAt }: FileItem): boolean {
  return (category === 'image' || category === 'video') && trashedAt === null;
}

/** A file that is part of a photo, such as either half of a Live Photo, stands for all of it. */
export async function resolveSavablePhotos(
  api: ApiClient,
  files: readonly FileItem[],
): Promise<SavablePhoto[]> {
  const savablePhotos: SavablePhoto[] = [];
  for (const batch of splitIntoBatches(files, PHOTOS_PER_REQUEST)) {
    const hashes = batch.map((file) => getDisplayHash({ file }));
    const photosByHash = indexByResourceHash(await lookUpPhotos(api, hashes));
    for (const file of batch) {
      savablePhotos.push(photosByHash.get(getDisplayHash({ file })) ?? toSingleFilePhoto(file));
    }
  }
  return savablePhotos;
}

/** Leaves out superseded edits, which have the role `other`. */
export function listCurrentResources(photo: SavablePhoto): SavablePhoto['resources'] {
  return photo.resources.filter(({ role }) => role !== 'other');
}

export function toOriginalResource(file: FileItem): SavablePhoto['resources'][number] {
  const { id: fileId, name, mimeType, sizeBytes, isCorrupt } = file;
  const sha256 = getDisplayHash({ file });
  return { role: 'original', fileId, name, mimeType, sizeBytes, sha256, isCorrupt };
}

function indexByResourceHash(photos: readonly CloudPhoto[]): Map<string, CloudPhoto> {
  return new Map(
    photos.flatMap((photo) => listCurrentResources(photo).map(({ sha256 }) => [sha256, photo])),
  );
}

/** For a file that is not in this account's timeline, such as a shared one. */
function toSingleFilePhoto(file: FileItem): SavablePhoto {
  return {
    file,
    resources: [toOriginalResource(file)],
    capturedAt: file.capturedAt ?? file.createdAt,
    albumNames: [],
    favorite: false,
  };
}
