import { ApiError } from '../../../src/api/errors';
import { findAvailableName } from '../items';
import { defineRoute } from '../router';
import type { Account, Item } from '../state';

export const trashRoutes = [
  defineRoute('delete', '/files/{id}', async ({ account, params }) => {
    const item = requireItemIncludingTrashed(account, params.id);
    if (!item.trashedAt) setTrashedAt(account, item, new Date().toISOString());
  }),

  defineRoute('post', '/files/{id}/restore', async ({ account, params }) => {
    const item = requireItemIncludingTrashed(account, params.id);
    if (!item.trashedAt) return item;
    if (item.parentId && account.items.get(item.parentId)?.trashedAt) item.parentId = null;
    item.name = findAvailableName(account, item.parentId, item.name);
    setTrashedAt(account, item, null);
    return item;
  }),
];

function requireItemIncludingTrashed(account: Account, itemId: string): Item {
  const item = account.items.get(itemId);
  if (!item) throw new ApiError(404, 'not_found', `No item has id ${itemId}`);
  return item;
}

/** Descendants follow `item`, except those that were trashed separately. */
function setTrashedAt(account: Account, item: Item, trashedAt: string | null): void {
  for (const child of account.items.values()) {
    if (child.parentId === item.id && child.trashedAt === item.trashedAt) {
      setTrashedAt(account, child, trashedAt);
    }
  }
  item.trashedAt = trashedAt;
}
