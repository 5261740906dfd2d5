import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into an infinite query of a route that returns `{ items, nextCursor }`. */
export const CURSOR_PAGINATION_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Item>(lastPage: Page<Item>): string | null => lastPage.nextCursor,
};

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
