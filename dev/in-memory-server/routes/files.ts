import { ApiError } from '../../../src/api/errors';
import { createItemComparator, type SortOrder } from '../../../src/services/files/sort-order';
import {
  findChild,
  insertItem,
  listAncestors,
  listChildren,
  listNewestItems,
  requireItem,
  requireParentId,
} from '../items';
import { selectPage } from '../pagination';
import { defineRoute } from '../router';
import type { Account, Item } from '../state';

export const fileRoutes = [
  defineRoute('get', '/files', async ({ account, query }) => {
    const parentId = requireParentId(account, query.get('parent'));
    const sortOrder = { sort: query.get('sort') ?? 'name', order: query.get('order') ?? 'asc' };
    const compareItems = createItemComparator(sortOrder as SortOrder);
    return selectPage(listChildren(account, parentId).sort(compareItems), query);
  }),

  defineRoute('get', '/files/recent', async ({ account, query }) => {
    const files = listNewestItems(account).filter((item) => item.kind === 'file');
    return selectPage(files, query);
  }),

  defineRoute('get', '/files/{id}', async ({ account, params }) => {
    const item = requireItem(account, params.id);
    const ancestors = listAncestors(account, item).map(({ id, name }) => ({ id, name }));
    return { ...item, ownerEmail: account.user.email, ancestors };
  }),

  defineRoute('post', '/files', async ({ account, body: { id, name, ...body } }) => {
    const existingFolder = id && account.items.get(id);
    if (existingFolder) return existingFolder;
    const parentId = requireParentId(account, body.parentId);
    requireAvailableName(account, { id, name, parentId });
    return insertItem(account, { id, name, parentId });
  }),

  defineRoute('post', '/files/paths', async ({ account, body }) => {
    let parentId = requireParentId(account, body.parentId);
    for (const name of body.names) {
      parentId = (findChild(account, parentId, name) ?? insertItem(account, { name, parentId })).id;
    }
    if (!parentId) throw new ApiError(422, 'validation_failed', 'names must not be empty');
    return requireItem(account, parentId);
  }),

  defineRoute('patch', '/files/{id}', async ({ account, params, body }) => {
    const item = requireItem(account, params.id);
    const name = body.name ?? item.name;
    const parentId =
      body.parentId === undefined ? item.parentId : requireParentId(account, body.parentId);
    requireAvailableName(account, { id: item.id, name, parentId });
    return Object.assign(item, { name, parentId });
  }),
];

function requireAvailableName(
  account: Account,
  { id, name, parentId }: Pick<Item, 'name' | 'parentId'> & { id?: string },
): void {
  const sibling = findChild(account, parentId, name);
  if (sibling && sibling.id !== id) throw new ApiError(409, 'name_conflict', 'name is in use');
}
