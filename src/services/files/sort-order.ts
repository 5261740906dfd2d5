import type { FileItem } from './file-item';
import type { Schemas } from '../../api/types';

export interface SortOrder {
  sort: Schemas['SortField'];
  order: Schemas['SortOrder'];
}

export type ItemComparator = (left: FileItem, right: FileItem) => number;

const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

const COMPARATORS: Record<SortOrder['sort'], ItemComparator> = {
  name: (left, right) => nameCollator.compare(left.name, right.name),
  date: (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
  size: (left, right) => left.sizeBytes - right.sizeBytes,
};

/** Orders items as the server does: folders first, and by name when the field is size. */
export function createItemComparator({ sort, order }: SortOrder): ItemComparator {
  const direction = order === 'asc' ? 1 : -1;
  return (left, right) => {
    if (left.kind !== right.kind) return left.kind === 'folder' ? -1 : 1;
    if (left.kind === 'folder' && sort === 'size') return COMPARATORS.name(left, right);
    return direction * COMPARATORS[sort](left, right);
  };
}
