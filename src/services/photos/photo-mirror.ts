import { createStore } from 'zustand/vanilla';

import { type CloudPhoto, getDisplayHash, lookUpPhotos, PHOTOS_PER_REQUEST } from './cloud-photo';
import { type ApiClient, unwrapResponse } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { Database } from '../../database/database';
import * as queries from '../../database/queries/cloud-photos';
import { throwIfAborted } from '../../lib/abort';
import { CoalescingTask } from '../../lib/coalescing-task';

/** A local copy of the cloud's photo list. It is listed once, then only changes are fetched. */
export class PhotoMirror {
  /** `revision` increases after each write to the mirror. */
  readonly store = createStore(() => ({ revision: 0 }));
  private readonly syncTask = new CoalescingTask(() => this.fetchUntilCurrent());
  private readonly lifetime = new AbortController();

  constructor(
    private readonly api: ApiClient,
    private readonly database: Database,
  ) {}

  /** Makes no request: the next `synchronize` fetches the affected photos. */
  recordChanges(changes: Schemas['Change'][] | 'all'): Promise<void> {
    if (changes === 'all') return queries.restartPhotoListing(this.database);
    return queries.recordFileChanges(this.database, {
      fileIds: changes.map(({ itemId }) => itemId),
      removedFileIds: changes.filter(({ item }) => !item).map(({ itemId }) => itemId),
      hashes: changes.flatMap(({ sha256 }) => sha256 ?? []),
    });
  }

  recordChangedHashes(hashes: string[]): Promise<void> {
    return queries.recordFileChanges(this.database, { fileIds: [], removedFileIds: [], hashes });
  }

  /** An interrupted listing resumes from its last page. */
  synchronize(): Promise<void> {
    return this.syncTask.requestRun();
  }

  async dispose(): Promise<void> {
    this.lifetime.abort();
    await this.syncTask.waitUntilIdle();
  }

  private async fetchUntilCurrent(): Promise<void> {
    while (true) {
      throwIfAborted(this.lifetime.signal);
      const listing = await queries.ensurePhotoListing(this.database);
      const changedHashes = await queries.selectChangedHashes(this.database, PHOTOS_PER_REQUEST);
      // Changes go first, so that a deletion shows during a long listing.
      if (changedHashes.length > 0) await this.fetchChangedPhotos(changedHashes);
      else if (!listing.isComplete) await this.fetchNextPage(listing);
      else return;
      this.store.setState(({ revision }) => ({ revision: revision + 1 }));
    }
  }

  private async fetchChangedPhotos(changedHashes: queries.ChangedHash[]): Promise<void> {
    const hashes = changedHashes.map(({ sha256 }) => sha256);
    const photos = await lookUpPhotos(this.api, hashes, this.lifetime.signal);
    await queries.savePhotoLookup(this.database, changedHashes, photos.map(toCloudPhotoRow));
  }

  private async fetchNextPage({ cursor, generation }: queries.PhotoListing): Promise<void> {
    const query = { cursor, limit: PHOTOS_PER_REQUEST };
    const { items, nextCursor } = await unwrapResponse(
      this.api.GET('/photos', { params: { query }, signal: this.lifetime.signal }),
    );
    await queries.savePhotoPage(this.database, items.map(toCloudPhotoRow), {
      generation,
      nextCursor,
    });
  }
}

function toCloudPhotoRow(photo: CloudPhoto): queries.CloudPhotoRow {
  const displayHash = getDisplayHash(photo);
  const original = photo.resources.find(({ role }) => role === 'original');
  return {
    assetKey: photo.assetKey,
    fileId: photo.file.id,
    displayHash,
    originalHash: original?.sha256 ?? displayHash,
    originalSizeBytes: original?.sizeBytes ?? photo.file.sizeBytes,
    capturedAt: Date.parse(photo.capturedAt),
    localTime: Date.parse(`${photo.localCapturedAt}Z`),
    photo,
  };
}
