import { fromByteArray } from 'base64-js';

import { decryptEnvelope } from './envelope';
import { encryptMetadata, type ItemMetadata, type LockedItem } from './locked-item';
import type { PrivateContext } from './private-context';
import { unwrapResponse } from '../../api/client';
import { forEachConcurrently } from '../../lib/concurrency';

const BULK_OPTIONS = { concurrency: 4 };

export type LockedPurgeTarget = readonly LockedItem[] | 'all';

export async function createLockedFolder(
  { adapters, api, session }: PrivateContext,
  parentId: string | null,
  fields: Pick<ItemMetadata, 'name' | 'sourceId'>,
): Promise<LockedItem> {
  const { id, key, wrappedKey } = await session.createItemKey();
  const metadata = { ...fields, sizeBytes: 0 };
  const encryptedMetadata = await encryptMetadata(adapters.crypto, metadata, { id, key });
  const body = { id, parentId, wrappedKey, encryptedMetadata };
  const folder = await session.sendRequest((options) =>
    unwrapResponse(api.POST('/private/items', { ...options, body })),
  );
  return { ...folder, metadata };
}

export async function renameLockedItem(
  { adapters, api, session }: PrivateContext,
  item: LockedItem,
  name: string,
): Promise<void> {
  const key = await session.unwrapItemKey(item);
  const metadata = { ...item.metadata, name };
  const body = {
    encryptedMetadata: await encryptMetadata(adapters.crypto, metadata, { id: item.id, key }),
  };
  await session.sendRequest((options) =>
    api.PATCH('/private/items/{id}', { ...options, params: buildParams(item), body }),
  );
}

export function trashLockedItems(
  { api, session }: PrivateContext,
  items: readonly LockedItem[],
): Promise<void> {
  return forEachConcurrently(items, BULK_OPTIONS, (item) =>
    session.sendRequest((options) =>
      api.DELETE('/private/items/{id}', { ...options, params: buildParams(item) }),
    ),
  );
}

export function restoreLockedItems(
  { api, session }: PrivateContext,
  items: readonly LockedItem[],
): Promise<void> {
  // In the trash's order, newest first, a folder is back before the items that were deleted from it.
  return forEachConcurrently(items, { concurrency: 1 }, (item) =>
    session.sendRequest((options) =>
      api.POST('/private/items/{id}/restore', { ...options, params: buildParams(item) }),
    ),
  );
}

export async function purgeLockedTrash(
  { api, session }: PrivateContext,
  target: LockedPurgeTarget,
): Promise<void> {
  if (target === 'all') {
    await session.sendRequest((options) => api.DELETE('/private/trash', { ...options }));
  } else {
    await forEachConcurrently(target, BULK_OPTIONS, (item) =>
      session.sendRequest((options) =>
        api.DELETE('/private/trash/{id}', { ...options, params: buildParams(item) }),
      ),
    );
  }
}

/** Bypasses the trash. The server keeps a folder that still has children. */
export async function purgeMovedItem(
  { api, session }: PrivateContext,
  item: LockedItem,
): Promise<void> {
  await session.sendRequest((options) =>
    api.POST('/private/items/{id}/purge', { ...options, params: buildParams(item) }),
  );
}

/** Returns a data URI, so that the picture is never a file. */
export async function fetchThumbnailUri(
  { adapters, api, session }: PrivateContext,
  item: LockedItem,
): Promise<string | null> {
  const { encryptedThumbnail } = await session.sendRequest((options) =>
    unwrapResponse(
      api.GET('/private/items/{id}/thumbnail', { ...options, params: buildParams(item) }),
    ),
  );
  if (!encryptedThumbnail) return null;
  const key = await session.unwrapItemKey(item);
  const jpeg = await decryptEnvelope(adapters.crypto, encryptedThumbnail, {
    key,
    purpose: 'thumbnail',
    id: item.id,
  });
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
}

function buildParams({ id }: LockedItem) {
  return { path: { id } };
}
