import type { Item } from './state';
import type { Schemas } from '../../src/api/types';

const DEFAULT_PAGE_SIZE = 100;

export function selectPage(items: Item[], query: URLSearchParams): Schemas['FileItemPage'] {
  const startIndex = Number(query.get('cursor') ?? 0);
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
