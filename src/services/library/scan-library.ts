import type { Database } from '../../database/database';
import {
  deleteAlbumMembers,
  deleteAlbumsExcept,
  insertAlbumMembers,
  selectAlbumMembers,
  upsertAlbums,
} from '../../database/queries/albums';
import {
  deleteIndexedAssets,
  replaceAssets,
  resetIndexIfRebuilt,
  selectIndexedVersions,
  updateAssetAccess,
  updateFavorites,
} from '../../database/queries/assets';
import type { MediaLibrary } from '../../interfaces/media-library';
import { throwIfAborted } from '../../lib/abort';
import { splitIntoBatches } from '../../lib/batches';

// Each step handles this many rows between two native calls, which keeps the UI responsive.
const ID_BATCH_SIZE = 2_000;
const ASSET_BATCH_SIZE = 500;

interface ScanContext {
  database: Database;
  mediaLibrary: MediaLibrary;
  access: 'full' | 'limited';
  signal: AbortSignal;
  /** Called after each batch of new or changed assets is indexed. */
  onProgress: () => void;
}

/**
 * Makes the index equal to the phone's library. It compares the two as sets, because an imported
 * photo can be older than every indexed one. An interrupted scan keeps what it has indexed.
 */
export async function scanLibrary(context: ScanContext): Promise<void> {
  const { database, mediaLibrary, access } = context;
  await resetIndexIfRebuilt(database, await mediaLibrary.getLibraryVersion());

  await (access === 'limited' ? indexLimitedSelection(context) : indexFullLibrary(context));
  await updateFavorites(database, await mediaLibrary.listFavoriteAssetIds());
}

/** Albums cannot be listed, and an unlisted asset may still exist, so it keeps its hashes. */
async function indexLimitedSelection(context: ScanContext): Promise<void> {
  const hiddenIds = await indexAssets(context);
  await forEachIdBatch(hiddenIds, (ids) => updateAssetAccess(context.database, ids, 'none'));
}

async function indexFullLibrary(context: ScanContext): Promise<void> {
  const { database } = context;
  const formerMembersByAlbum = await indexAlbums(context);
  const deletedIds = await indexAssets(context);
  await forEachIdBatch(deletedIds, (ids) => deleteIndexedAssets(database, ids));
  // Memberships go last, or the server would be told that a deleted asset has left its albums.
  for (const [albumId, assetIds] of formerMembersByAlbum) {
    await forEachIdBatch(assetIds, (ids) => deleteAlbumMembers(database, albumId, ids));
  }
  await deleteAlbumsExcept(database, [...formerMembersByAlbum.keys()]);
}

/** Adds new albums and members. Returns, for every album, the indexed members that have left it. */
async function indexAlbums(context: ScanContext): Promise<Map<string, string[]>> {
  const { database, mediaLibrary, signal } = context;
  const albums = await mediaLibrary.listAlbums();
  await upsertAlbums(database, albums);

  const formerMembersByAlbum = new Map<string, string[]>();
  for (const album of albums) {
    throwIfAborted(signal);
    const unlisted = await loadRowsById((page) => selectAlbumMembers(database, album.id, page));
    await forEachIdBatch(await mediaLibrary.listAlbumAssetIds(album.id), (assetIds) => {
      const addedIds = assetIds.filter((id) => !unlisted.has(id));
      for (const id of assetIds) unlisted.delete(id);
      return insertAlbumMembers(database, album.id, addedIds);
    });
    formerMembersByAlbum.set(album.id, [...unlisted.keys()]);
  }
  return formerMembersByAlbum;
}

/** Adds new assets and replaces changed ones. Returns the indexed ids that were not listed. */
async function indexAssets(context: ScanContext): Promise<string[]> {
  const { database, mediaLibrary, access, signal, onProgress } = context;
  const unlisted = await loadRowsById((page) => selectIndexedVersions(database, page));

  for await (const versions of mediaLibrary.listAssetVersions()) {
    throwIfAborted(signal);
    const changedIds: string[] = [];
    const accessChangedIds: string[] = [];
    for (const { id, modifiedAt } of versions) {
      const indexed = unlisted.get(id);
      unlisted.delete(id);
      if (indexed?.modifiedAt !== modifiedAt) changedIds.push(id);
      else if (indexed.access !== access) accessChangedIds.push(id);
    }

    await updateAssetAccess(database, accessChangedIds, access);
    for (const assetIds of splitIntoBatches(changedIds, ASSET_BATCH_SIZE)) {
      await replaceAssets(database, await mediaLibrary.getAssets(assetIds), access);
      onProgress();
    }
  }
  return [...unlisted.keys()];
}

async function loadRowsById<Row extends { id: string }>(
  selectPage: (page: { afterId: string; limit: number }) => Promise<Row[]>,
): Promise<Map<string, Row>> {
  const rowsById = new Map<string, Row>();
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const rows: Row[] = await selectPage({ afterId, limit: ID_BATCH_SIZE });
    for (const row of rows) rowsById.set(row.id, row);
    afterId = rows[ID_BATCH_SIZE - 1]?.id;
  }
  return rowsById;
}

async function forEachIdBatch(
  ids: readonly string[],
  writeBatch: (ids: string[]) => Promise<void>,
): Promise<void> {
  for (const batch of splitIntoBatches(ids, ID_BATCH_SIZE)) await writeBatch(batch);
}
