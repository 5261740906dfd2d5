import { ApiError } from '../../../src/api/errors';
import { findChild, insertItem, listChildren, requireItem, requireParentId } from '../items';
import { defineRoute } from '../router';
import type { Account, Item } from '../state';

const DEFAULT_PAGE_SIZE = 100;
const nameCollator = new Intl.Collator('en', { numeric: true });

export const fileRoutes = [
  defineRoute('get', '/files', async ({ account, query }) => {
    const parentId = requireParentId(account, query.get('parent'));
    const children = listChildren(account, parentId).sort(compareItems);
    const startIndex = Number(query.get('cursor') ?? 0);
    const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
    return {
      items: children.slice(startIndex, endIndex),
      nextCursor: endIndex < children.length ? String(endIndex) : null,
    };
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

/** Folders first, then by name. */
function compareItems(first: Item, second: Item): number {
  if (first.kind !== second.kind) return first.kind === 'folder' ? -1 : 1;
  return nameCollator.compare(first.name, second.name);
}
