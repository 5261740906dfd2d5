import type { Database } from '../../database/database';
import {
  type GroupMember,
  type HashedPhoto,
  replaceSimilarGroups,
  selectHashedPhotos,
} from '../../database/queries/cleanup-groups';
import { throwIfAborted } from '../../lib/abort';
import {
  getHammingDistance,
  getLayoutDistance,
  type PerceptualHash,
} from '../../lib/perceptual-hash';

export const SIMILAR_WINDOW_MS = 60_000;
const MAX_SIMILAR_DISTANCE = 6;
/** Loose, because moving the camera changes the layout. Unrelated scenes are about 32 apart. */
const MAX_LAYOUT_DISTANCE = 14;

/** Comparing a series takes quadratic time, so a longer one, such as a time lapse, is split. */
const MAX_SERIES_LENGTH = 250;
const PAGE_SIZE = 250;

/** Reads a page at a time, which lets the UI run between pages. */
export async function rebuildSimilarGroups(database: Database, signal: AbortSignal): Promise<void> {
  const members: GroupMember[] = [];
  let series: HashedPhoto[] = [];
  let previousPhoto = { id: '', capturedAt: Number.MAX_SAFE_INTEGER };
  let page: HashedPhoto[];
  do {
    throwIfAborted(signal);
    page = await selectHashedPhotos(database, { after: previousPhoto, limit: PAGE_SIZE });
    for (const photo of page) {
      const hasGap = previousPhoto.capturedAt - photo.capturedAt > SIMILAR_WINDOW_MS;
      if (hasGap || series.length === MAX_SERIES_LENGTH) {
        members.push(...groupSimilarPhotos(series));
        series = [];
      }
      series.push(photo);
      previousPhoto = photo;
    }
  } while (page.length === PAGE_SIZE);
  members.push(...groupSimilarPhotos(series));
  await replaceSimilarGroups(database, members);
}

/**
 * The best ungrouped photo becomes a reference and takes the photos that are similar to it.
 * Members are never compared with each other, so a slow pan does not chain into one group.
 */
export function groupSimilarPhotos(photos: readonly HashedPhoto[]): GroupMember[] {
  const ungroupedPhotos = new Set([...photos].sort(compareBestFirst));
  const members: GroupMember[] = [];
  for (const reference of ungroupedPhotos) {
    const group = [...ungroupedPhotos].filter((photo) => isSimilar(photo, reference));
    for (const photo of group) ungroupedPhotos.delete(photo);
    if (group.length > 1) {
      members.push(...group.map(({ id }) => ({ assetId: id, referenceId: reference.id })));
    }
  }
  return members;
}

function isSimilar(photo: HashedPhoto, reference: HashedPhoto): boolean {
  return (
    Math.abs(photo.capturedAt - reference.capturedAt) <= SIMILAR_WINDOW_MS &&
    haveSimilarHashes(photo, reference)
  );
}

export function haveSimilarHashes(first: PerceptualHash, second: PerceptualHash): boolean {
  return (
    getHammingDistance(first, second) <= MAX_SIMILAR_DISTANCE &&
    getLayoutDistance(first, second) <= MAX_LAYOUT_DISTANCE
  );
}

function compareBestFirst(first: HashedPhoto, second: HashedPhoto): number {
  return (
    second.pixelCount - first.pixelCount ||
    second.isFavorite - first.isFavorite ||
    second.sizeBytes - first.sizeBytes
  );
}
