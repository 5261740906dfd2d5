import type { QueuedMutation } from './file-mutation';
import type { FileItem } from '../files/file-item';
import { createItemComparator, type ItemComparator, type SortOrder } from '../files/sort-order';

/** Describes which items a listing holds. Only the server can add one to `matches`. */
export type Listing =
  | { type: 'folder'; folderId: string | null; sortOrder: SortOrder }
  | { type: 'trash' }
  | { type: 'matches' };

export const MATCHES_LISTING: Listing = { type: 'matches' };

/** Returns `items` as they will be after `mutations`. Applying a mutation again changes nothing. */
export function applyMutations(
  items: FileItem[],
  mutations: readonly QueuedMutation[],
  listing: Listing,
): FileItem[] {
  if (mutations.length === 0) return items;
  const changedItems = computeChangedItems(items, mutations);
  if (listing.type === 'matches') {
    return items.map((item) => changedItems.get(item.id) ?? item).filter((item) => !item.trashedAt);
  }

  const isListed = (item: FileItem) =>
    listing.type === 'trash'
      ? item.trashedAt !== null && item.role === 'owner'
      : item.trashedAt === null && item.parentId === listing.folderId && !isShareRoot(item);
  const compareItems =
    listing.type === 'trash' ? compareByLastTrashed : createItemComparator(listing.sortOrder);

  const result = items.filter((item) => !changedItems.has(item.id));
  for (const item of changedItems.values()) {
    if (isListed(item)) result.splice(findInsertionIndex(result, item, compareItems), 0, item);
  }
  return result;
}

/** Returns `items` together with those of `mutations`, as they will be. Trashed ones are left out. */
export function mergePendingItems(
  items: readonly FileItem[],
  mutations: readonly QueuedMutation[],
): FileItem[] {
  const changedItems = computeChangedItems(items, mutations);
  const unchangedItems = items.filter(({ id }) => !changedItems.has(id));
  return [...changedItems.values(), ...unchangedItems].filter((item) => !item.trashedAt);
}

function computeChangedItems(
  items: readonly FileItem[],
  mutations: readonly QueuedMutation[],
): Map<string, FileItem> {
  const listedItems = new Map(items.map((item) => [item.id, item]));
  const changedItems = new Map<string, FileItem>();
  for (const mutation of mutations) {
    for (const snapshot of mutation.items) {
      const item = changedItems.get(snapshot.id) ?? listedItems.get(snapshot.id) ?? snapshot;
      changedItems.set(item.id, applyMutation(item, mutation));
    }
  }
  return changedItems;
}

function applyMutation(item: FileItem, mutation: QueuedMutation): FileItem {
  switch (mutation.type) {
    case 'create_folder':
      return item;
    case 'rename':
      return { ...item, name: mutation.name };
    case 'move':
      return { ...item, parentId: mutation.parentId };
    case 'trash':
      return { ...item, trashedAt: mutation.queuedAt };
    case 'restore':
      return { ...item, trashedAt: null };
  }
}

/** Its `parentId` is null because the parent is hidden, not because it is in the caller's root. */
function isShareRoot(item: FileItem): boolean {
  return item.parentId === null && item.role !== 'owner';
}

function compareByLastTrashed(left: FileItem, right: FileItem): number {
  return Date.parse(right.trashedAt ?? '') - Date.parse(left.trashedAt ?? '');
}

function findInsertionIndex(
  sortedItems: readonly FileItem[],
  item: FileItem,
  compareItems: ItemComparator,
): number {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleItem = sortedItems[middleIndex];
    if (middleItem && compareItems(middleItem, item) <= 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
