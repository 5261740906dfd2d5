const DEFAULT_PAGE_SIZE = 100;

export function selectPage<Item>(
  items: Item[],
  query: URLSearchParams,
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(query.get('cursor') ?? 0);
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
