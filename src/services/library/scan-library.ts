import type { Database } from '../../database/database';
import { iteratePages, type PageRange } from '../../database/pagination';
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
const ASSET_BATCH_SIZE = 250;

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
 * Resolves to the number of assets listed.
 */
export async function scanLibrary(context: ScanContext): Promise<number> {
  const { database, mediaLibrary, access } = context;
  await resetIndexIfRebuilt(database, await mediaLibrary.getLibraryVersion());

  const assetCount = await (access === 'limited'
    ? indexLimitedSelection(context)
    : indexFullLibrary(context));
  await updateFavorites(database, await mediaLibrary.listFavoriteAssetIds());
  return assetCount;
}

/** Albums cannot be listed, and an unlisted asset may still exist, so it keeps its hashes. */
async function indexLimitedSelection(context: ScanContext): Promise<number> {
  const { listedCount, unlistedIds } = await indexAssets(context);
  await forEachIdBatch(unlistedIds, (ids) => updateAssetAccess(context.database, ids, 'none'));
  return listedCount;
}

async function indexFullLibrary(context: ScanContext): Promise<number> {
  const { database } = context;
  const formerMembersByAlbum = await indexAlbums(context);
  const { listedCount, unlistedIds } = await indexAssets(context);
  await forEachIdBatch(unlistedIds, (ids) => deleteIndexedAssets(database, ids));
  // Memberships go last, or the server would be told that a deleted asset has left its albums.
  for (const [albumId, assetIds] of formerMembersByAlbum) {
    await forEachIdBatch(assetIds, (ids) => deleteAlbumMembers(database, albumId, ids));
  }
  await deleteAlbumsExcept(database, [...formerMembersByAlbum.keys()]);
  return listedCount;
}

/** Adds new albums and members. Returns, for every album, the indexed members that have left it. */
async function indexAlbums(context: ScanContext): Promise<Map<string, string[]>> {
  const { database, mediaLibrary, signal } = context;
  const albums = await mediaLibrary.listAlbums();
  await upsertAlbums(database, albums);

  const formerMembersByAlbum = new Map<string, string[]>();
  for (const album of albums) {
    throwIfAborted(signal);
    const unlistedRows = await loadRowsById((range) =>
      selectAlbumMembers(database, album.id, range),
    );
    await forEachIdBatch(await mediaLibrary.listAlbumAssetIds(album.id), (assetIds) => {
      const addedIds = assetIds.filter((id) => !unlistedRows.has(id));
      for (const id of assetIds) unlistedRows.delete(id);
      return insertAlbumMembers(database, album.id, addedIds);
    });
    formerMembersByAlbum.set(album.id, [...unlistedRows.keys()]);
  }
  return formerMembersByAlbum;
}

/** Adds new assets and replaces changed ones. `unlistedIds` are in the index only. */
async function indexAssets(
  context: ScanContext,
): Promise<{ listedCount: number; unlistedIds: string[] }> {
  const { database, mediaLibrary, access, signal, onProgress } = context;
  const unlistedRows = await loadRowsById((range) => selectIndexedVersions(database, range));
  let listedCount = 0;

  for await (const versions of mediaLibrary.listAssetVersions()) {
    throwIfAborted(signal);
    listedCount += versions.length;
    const changedIds: string[] = [];
    const accessChangedIds: string[] = [];
    for (const { id, modifiedAt } of versions) {
      const indexedVersion = unlistedRows.get(id);
      unlistedRows.delete(id);
      if (indexedVersion?.modifiedAt !== modifiedAt) changedIds.push(id);
      else if (indexedVersion.access !== access) accessChangedIds.push(id);
    }

    await forEachIdBatch(accessChangedIds, (ids) => updateAssetAccess(database, ids, access));
    for (const assetIds of splitIntoBatches(changedIds, ASSET_BATCH_SIZE)) {
      await replaceAssets(database, await mediaLibrary.getAssets(assetIds), access);
      onProgress();
    }
  }
  return { listedCount, unlistedIds: [...unlistedRows.keys()] };
}

async function loadRowsById<Row extends { id: string }>(
  selectPage: (range: PageRange) => Promise<Row[]>,
): Promise<Map<string, Row>> {
  const rowsById = new Map<string, Row>();
  for await (const rows of iteratePages(ID_BATCH_SIZE, selectPage)) {
    for (const row of rows) rowsById.set(row.id, row);
  }
  return rowsById;
}

async function forEachIdBatch(
  ids: readonly string[],
  writeBatch: (ids: string[]) => Promise<void>,
): Promise<void> {
  for (const batch of splitIntoBatches(ids, ID_BATCH_SIZE)) await writeBatch(batch);
}
