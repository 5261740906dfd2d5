import { listUnpurgedCopies } from './locked-listings';
import type { PrivateContext } from './private-context';
import type { ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import { splitIntoBatches } from '../../lib/batches';
import { forEachConcurrently } from '../../lib/concurrency';
import { fetchVisibleItem, listDescendantPages } from '../downloads/list-tree';
import type { FileItem } from '../files/file-item';
import { lookUpPhotos, PHOTOS_PER_REQUEST } from '../photos/cloud-photo';

const REQUEST_CONCURRENCY = 4;

export interface PlannedFile extends FileItem {
  sha256: string;
  selectionId: string;
  media?: Schemas['MediaMetadata'];
}

/** An item whose `parentId` is not one of `folders` goes to the root of the private area. */
export interface LockingPlan {
  selectedItems: FileItem[];
  /** Parents come before their children. */
  folders: FileItem[];
  files: PlannedFile[];
  /** How many of `files` were not selected, but belong to a photo that was. */
  addedResourceCount: number;
}

/** Lists everything that locking `itemIds` covers. Items that no longer exist are left out. */
export async function createLockingPlan(
  context: PrivateContext,
  itemIds: readonly string[],
  signal: AbortSignal,
): Promise<LockingPlan> {
  const { api, mutationQueue } = context;
  await mutationQueue.flush();
  const selectedItems = await fetchOwnedItems(api, itemIds, signal);
  const folders = new Map<string, FileItem>();
  const files = new Map<string, PlannedFile>();

  for (const selection of selectedItems) {
    const pages =
      selection.kind === 'folder' ? await listDescendantPages(api, selection.id, signal) : [];
    for (const item of [selection, ...pages.flat()]) {
      if (item.sha256 !== null) {
        files.set(item.id, { ...item, sha256: item.sha256, selectionId: selection.id });
      } else {
        // Reinserted, because a search can select a folder before one of its ancestors.
        folders.delete(item.id);
        folders.set(item.id, item);
      }
    }
  }
  const allFiles = await addPhotoResources(api, [...files.values()], signal);
  return {
    selectedItems,
    folders: [...folders.values()],
    files: allFiles,
    addedResourceCount: allFiles.length - files.size,
  };
}

/** Returns the items of Files whose locking was interrupted. Locking them again resumes it. */
export async function listInterruptedItems(
  context: PrivateContext,
  signal: AbortSignal,
): Promise<FileItem[]> {
  const copies = await listUnpurgedCopies(context);
  const selectionIds = copies
    .filter(({ trashedAt }) => !trashedAt)
    .flatMap(({ metadata }) => metadata.selectionId ?? []);
  return fetchOwnedItems(context.api, [...new Set(selectionIds)], signal);
}

async function fetchOwnedItems(
  api: ApiClient,
  itemIds: readonly string[],
  signal: AbortSignal,
): Promise<FileItem[]> {
  const itemsById = new Map<string, FileItem>();
  await forEachConcurrently(itemIds, { concurrency: REQUEST_CONCURRENCY, signal }, async (id) => {
    const item = await fetchVisibleItem(api, id, signal);
    if (item?.role === 'owner') itemsById.set(id, item);
  });
  return itemIds.flatMap((id) => itemsById.get(id) ?? []);
}

/** Adds the other resources of each photo beside it, and gives every resource its `media`. */
async function addPhotoResources(
  api: ApiClient,
  files: PlannedFile[],
  signal: AbortSignal,
): Promise<PlannedFile[]> {
  const filesByHash = new Map(files.map((file) => [file.sha256, file]));
  const mediaByHash = new Map<string, Schemas['MediaMetadata']>();
  const parentIdsByAddedId = new Map<string, string | null>();

  for (const hashes of splitIntoBatches([...filesByHash.keys()], PHOTOS_PER_REQUEST)) {
    for (const photo of await lookUpPhotos(api, hashes, signal)) {
      const [selectedFile] = photo.resources.flatMap(({ sha256 }) => filesByHash.get(sha256) ?? []);
      for (const { sha256, fileId, role } of photo.resources) {
        mediaByHash.set(sha256, buildMediaMetadata(photo, role));
        if (!filesByHash.has(sha256)) {
          parentIdsByAddedId.set(fileId, selectedFile?.parentId ?? null);
        }
      }
    }
  }

  const addedItems = await fetchOwnedItems(api, [...parentIdsByAddedId.keys()], signal);
  const addedFiles = addedItems.flatMap(({ sha256, ...item }) => {
    const parentId = parentIdsByAddedId.get(item.id) ?? null;
    return sha256 === null ? [] : { ...item, sha256, parentId, selectionId: item.id };
  });
  return [...files, ...addedFiles].map((file) => ({
    ...file,
    media: mediaByHash.get(file.sha256),
  }));
}

function buildMediaMetadata(
  photo: Schemas['PhotoResponse'],
  resourceRole: Schemas['ResourceRole'],
): Schemas['MediaMetadata'] {
  return {
    assetKey: photo.assetKey,
    resourceRole,
    capturedAt: photo.capturedAt,
    captureOffsetMinutes: photo.captureOffsetMinutes,
    width: photo.width,
    height: photo.height,
    durationMs: photo.durationMs,
    albumNames: photo.albumNames,
    favorite: photo.favorite,
  };
}
