import type { FileItem } from './file-item';

export type DeletionWarning = 'other_owner' | 'last_copy' | 'folder' | 'shared';

/** Returns why trashing `items` needs a confirmation, or null if Undo is protection enough. */
export function getDeletionWarning(
  items: readonly FileItem[],
  lastCopyCount: number,
): DeletionWarning | null {
  if (items.some((item) => item.role !== 'owner')) return 'other_owner';
  if (lastCopyCount > 0) return 'last_copy';
  // A folder's photos are unknown offline, so any folder may hold a last copy.
  if (items.some((item) => item.kind === 'folder')) return 'folder';
  return items.some((item) => item.isShared) ? 'shared' : null;
}
