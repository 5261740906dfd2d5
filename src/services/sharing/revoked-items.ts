import { type ApiClient, unwrapResponse } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { forEachConcurrently } from '../../lib/concurrency';
import type { FileItem } from '../files/file-item';

const REQUEST_CONCURRENCY = 4;
const PAGE_SIZE = 1_000;

/**
 * Returns the ids of other owners' items that the server no longer lists where they were cached.
 * The change feed does not cover those items. It lists each folder once instead of asking per item.
 */
export async function findRevokedItemIds(
  api: ApiClient,
  cachedItems: readonly FileItem[],
  signal?: AbortSignal,
): Promise<string[]> {
  const unconfirmedIdsByParent = new Map<string | null, Set<string>>();
  for (const { id, parentId, role } of cachedItems) {
    if (role === 'owner') continue;
    const siblingIds = unconfirmedIdsByParent.get(parentId) ?? new Set();
    unconfirmedIdsByParent.set(parentId, siblingIds.add(id));
  }

  await forEachConcurrently(
    [...unconfirmedIdsByParent],
    { concurrency: REQUEST_CONCURRENCY, signal },
    async ([parentId, unconfirmedIds], parentSignal) => {
      let cursor: string | null = null;
      do {
        const page = await fetchVisiblePage(api, { parentId, cursor, signal: parentSignal });
        for (const { id } of page.items) unconfirmedIds.delete(id);
        cursor = page.nextCursor;
      } while (cursor !== null && unconfirmedIds.size > 0);
    },
  );
  return [...unconfirmedIdsByParent.values()].flatMap((ids) => [...ids]);
}

/** A null `parentId` lists the shared roots, whose parents are hidden from a member. */
async function fetchVisiblePage(
  api: ApiClient,
  {
    parentId,
    cursor,
    signal,
  }: { parentId: string | null; cursor: string | null; signal: AbortSignal },
): Promise<Schemas['FileItemPage']> {
  const query = { cursor, limit: PAGE_SIZE };
  if (parentId === null) {
    const page = await unwrapResponse(api.GET('/shared/with-me', { params: { query }, signal }));
    return { ...page, items: page.items.map(({ item }) => item) };
  }
  try {
    const params = { query: { ...query, parent: parentId } };
    return await unwrapResponse(api.GET('/files', { params, signal }));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return { items: [], nextCursor: null };
    throw error;
  }
}
