import type { Schemas } from '../../../src/api/types';
import { findAvailableName, listAncestors, requireItemIncludingTrashed } from '../items';
import { selectPage } from '../pagination';
import { defineRoute } from '../router';
import type { Account, Item } from '../state';

export const trashRoutes = [
  defineRoute('delete', '/files/{id}', async ({ account, params }) => {
    trashItem(account, requireItemIncludingTrashed(account, params.id));
  }),

  defineRoute('post', '/files/{id}/restore', async ({ account, params }) =>
    restoreItem(account, requireItemIncludingTrashed(account, params.id)),
  ),

  defineRoute('get', '/trash', async ({ account, query }) =>
    selectPage(listTrashRoots(account), query),
  ),

  defineRoute('post', '/trash', async ({ account, body }) => {
    const items = body.ids.map((id) => requireItemIncludingTrashed(account, id));
    for (const item of items) trashItem(account, item);
  }),

  defineRoute('post', '/trash/restore', async ({ account, body }) => {
    const items = body.ids.map((id) => requireItemIncludingTrashed(account, id));
    return { items: items.map((item) => restoreItem(account, item)) };
  }),

  defineRoute('post', '/trash/purge', async ({ account, body }) => {
    const roots = listTrashRoots(account).filter(({ id }) => body.ids.includes(id));
    return purgeItems(account, roots);
  }),

  defineRoute('delete', '/trash', async ({ account }) =>
    purgeItems(account, listTrashRoots(account)),
  ),
];

function trashItem(account: Account, item: Item): void {
  if (!item.trashedAt) setTrashedAt(account, item, new Date().toISOString());
}

function restoreItem(account: Account, item: Item): Item {
  if (!item.trashedAt) return item;
  if (item.parentId && account.items.get(item.parentId)?.trashedAt) item.parentId = null;
  item.name = findAvailableName(account, item.parentId, item.name);
  setTrashedAt(account, item, null);
  return item;
}

/** Leaves out the items that were trashed along with their parent. */
function listTrashRoots({ items }: Account): Item[] {
  return [...items.values()].filter(
    ({ parentId, trashedAt }) => trashedAt && trashedAt !== items.get(parentId ?? '')?.trashedAt,
  );
}

function purgeItems(account: Account, roots: Item[]): Schemas['PurgeResult'] {
  const purgedItems = [...account.items.values()].filter((item) =>
    [...listAncestors(account, item), item].some((pathItem) => roots.includes(pathItem)),
  );
  for (const { id, sha256 } of purgedItems) {
    account.items.delete(id);
    const hasOtherCopy = [...account.items.values()].some((item) => item.sha256 === sha256);
    if (sha256 && !hasOtherCopy) account.hashStates.set(sha256, 'deleted');
  }
  return { purgedCount: roots.length, heldCount: 0 };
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
