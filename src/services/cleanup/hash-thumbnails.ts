import type { ScanContext } from './scan-steps';
import { SIMILAR_WINDOW_MS } from './similar-groups';
import { iteratePages } from '../../database/pagination';
import {
  countPhotosToHash,
  selectPhotosToHash,
  upsertPerceptualHashes,
} from '../../database/queries/cleanup-scan';
import type { AssetVersion } from '../../interfaces/media-library';
import { throwIfAborted } from '../../lib/abort';
import { computePerceptualHash, THUMBNAIL_SIDE_LENGTH } from '../../lib/perceptual-hash';

/** Without a JIT, one perceptual hash holds the JavaScript thread for about 2 ms. */
const PHOTOS_PER_STEP = 5;
const THUMBNAIL_SIZE_BYTES = THUMBNAIL_SIDE_LENGTH ** 2;

/** Stores the perceptual hash of each photo that may be one of several similar shots. */
export async function hashThumbnails(context: ScanContext): Promise<void> {
  const { database, signal, onProgress } = context;
  const totalCount = await countPhotosToHash(database, SIMILAR_WINDOW_MS);
  if (totalCount === 0) return;

  const pages = iteratePages(PHOTOS_PER_STEP, (range) =>
    selectPhotosToHash(database, SIMILAR_WINDOW_MS, range),
  );
  let completedCount = 0;
  for await (const photos of pages) {
    throwIfAborted(signal);
    onProgress({ step: 'similar', completedCount, totalCount });
    await hashPhotos(context, photos);
    // A library scan can add photos after they were counted.
    completedCount = Math.min(completedCount + photos.length, totalCount);
  }
}

async function hashPhotos(
  { adapters, database }: ScanContext,
  photos: readonly AssetVersion[],
): Promise<void> {
  const pixels = await adapters.mediaLibrary.readGrayscaleThumbnails(
    photos.map((photo) => photo.id),
    THUMBNAIL_SIDE_LENGTH,
  );
  const entries = photos.map((photo, index) => {
    const offset = index * THUMBNAIL_SIZE_BYTES;
    const hash = computePerceptualHash(pixels.subarray(offset, offset + THUMBNAIL_SIZE_BYTES));
    return { ...photo, hash };
  });
  await upsertPerceptualHashes(database, entries);
}
