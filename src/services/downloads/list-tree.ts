import { type ApiClient, unwrapResponse } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import type { FileItem } from '../files/file-item';

/** The server's maximum. */
const PAGE_SIZE = 2_500;

/** Returns null when the item is trashed, locked, purged or no longer shared with the caller. */
export async function fetchVisibleItem(
  api: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<FileItem | null> {
  try {
    return await unwrapResponse(api.GET('/files/{id}', { params: { path: { id } }, signal }));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Returns the server's pages unmerged, so that no later step has to serialize a whole tree. */
export async function listDescendantPages(
  api: ApiClient,
  folderId: string,
  signal: AbortSignal,
): Promise<FileItem[][]> {
  const pages: FileItem[][] = [];
  const pendingQueries: { parent: string; cursor?: string }[] = [{ parent: folderId }];

  for (let query = pendingQueries.pop(); query; query = pendingQueries.pop()) {
    const params = { query: { ...query, limit: PAGE_SIZE } };
    const page = await unwrapResponse(api.GET('/files', { params, signal }));
    pages.push(page.items);
    const subfolders = page.items.filter(({ kind }) => kind === 'folder');
    pendingQueries.push(...subfolders.map(({ id }) => ({ parent: id })));
    if (page.nextCursor) pendingQueries.push({ parent: query.parent, cursor: page.nextCursor });
  }
  return pages;
}
