import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Account, Item } from './state';
import { ApiError } from '../../src/api/errors';

/** Without `kind`, the item is a folder. */
export function insertItem(
  account: Account,
  fields: Pick<Item, 'name' | 'parentId'> & Partial<Item>,
): Item {
  const now = new Date().toISOString();
  const item: Item = {
    kind: 'folder',
    category: 'folder',
    mimeType: null,
    sizeBytes: 0,
    sha256: null,
    version: 1,
    isCorrupt: false,
    thumbnailState: 'unavailable',
    capturedAt: null,
    captureOffsetMinutes: null,
    width: null,
    height: null,
    durationMs: null,
    createdAt: now,
    updatedAt: now,
    trashedAt: null,
    role: 'owner',
    canEditParent: true,
    isShared: false,
    ...fields,
    id: fields.id ?? randomUUID(),
  };
  account.items.set(item.id, item);
  return item;
}

export function requireItemIncludingTrashed(account: Account, itemId: string): Item {
  const item = account.items.get(itemId);
  if (!item) throw new ApiError(404, 'not_found', `No item has id ${itemId}`);
  return item;
}

export function requireItem(account: Account, itemId: string): Item {
  const item = requireItemIncludingTrashed(account, itemId);
  if (item.trashedAt) throw new ApiError(404, 'not_found', `Item ${itemId} is trashed`);
  return item;
}

/** Returns null for the root. */
export function requireParentId(account: Account, parentId?: string | null): string | null {
  return parentId ? requireItem(account, parentId).id : null;
}

export function listChildren(account: Account, parentId: string | null): Item[] {
  return [...account.items.values()].filter(
    (item) => item.parentId === parentId && !item.trashedAt,
  );
}

/** Returns the untrashed items of all folders. */
export function listNewestItems(account: Account): Item[] {
  return [...account.items.values()].filter((item) => !item.trashedAt).reverse();
}

/** Outermost first. */
export function listAncestors(account: Account, item: Item): Item[] {
  const parent = item.parentId && account.items.get(item.parentId);
  return parent ? [...listAncestors(account, parent), parent] : [];
}

export function findChild(
  account: Account,
  parentId: string | null,
  name: string,
): Item | undefined {
  const nameKey = buildNameKey(name);
  return listChildren(account, parentId).find((item) => buildNameKey(item.name) === nameKey);
}

/** Turns "a.jpg" into "a (2).jpg" if the name is taken. */
export function findAvailableName(account: Account, parentId: string | null, name: string): string {
  const { name: stem, ext: extension } = path.parse(name);
  let candidate = name;
  for (let number = 2; findChild(account, parentId, candidate); number++) {
    candidate = `${stem} (${number})${extension}`;
  }
  return candidate;
}

function buildNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}
