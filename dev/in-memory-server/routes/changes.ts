import { ApiError } from '../../../src/api/errors';
import { defineRoute } from '../router';
import type { Account, Item } from '../state';

export const changeRoutes = [
  defineRoute('get', '/changes/cursor', async ({ account }) => {
    recordChanges(account);
    return { cursor: String(account.changes.length) };
  }),

  defineRoute('get', '/changes', async ({ account, query }) => {
    recordChanges(account);
    const { changes } = account;
    const startIndex = Number(query.get('cursor') ?? 0);
    if (startIndex > changes.length) throw new ApiError(410, 'cursor_expired', 'cursor is ahead');
    const items = changes.slice(startIndex, startIndex + Number(query.get('limit') ?? Infinity));
    const endIndex = startIndex + items.length;
    return { items, nextCursor: String(endIndex), hasMore: endIndex < changes.length };
  }),
];

/** Compares each item with its last entry, so that the feed also sees what a test edits directly. */
function recordChanges({ changes, items }: Account): void {
  const recordedItems = new Map<string, Item | null>(
    changes.map(({ itemId, item }) => [itemId, item]),
  );
  for (const itemId of new Set([...recordedItems.keys(), ...items.keys()])) {
    const item = items.get(itemId) ?? null;
    const recordedItem = recordedItems.get(itemId) ?? null;
    if (JSON.stringify(item) !== JSON.stringify(recordedItem)) {
      const sha256 = (item ?? recordedItem)?.sha256 ?? null;
      changes.push({ itemId, item: item && { ...item }, sha256 });
    }
  }
}
