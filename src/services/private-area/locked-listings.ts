import { decryptItem, type LockedItem } from './locked-item';
import type { PrivateContext } from './private-context';
import { unwrapResponse } from '../../api/client';
import { splitIntoBatches } from '../../lib/batches';
import { yieldToEventLoop } from '../../lib/delay';

/** Decryption blocks the JavaScript thread, so it yields after this many items. */
const DECRYPTION_BATCH_SIZE = 50;
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Folders first, then by name. The server cannot sort, since it cannot read the names. */
export async function listLockedFolder(
  context: PrivateContext,
  folderId: string | null,
): Promise<LockedItem[]> {
  const items = await listAllPages(context, '/private/items', folderId ?? undefined);
  return items.sort(
    (left, right) =>
      Number(right.kind === 'folder') - Number(left.kind === 'folder') ||
      NAME_COLLATOR.compare(left.metadata.name, right.metadata.name),
  );
}

/** Most recently deleted first. */
export async function listLockedTrash(context: PrivateContext): Promise<LockedItem[]> {
  const items = await listAllPages(context, '/private/trash');
  const getTrashTime = (item: LockedItem) => Date.parse(item.trashedAt ?? item.createdAt);
  return items.sort((left, right) => getTrashTime(right) - getTrashTime(left));
}

/** The locked files whose plaintext the server still has. */
export function listUnpurgedCopies(context: PrivateContext): Promise<LockedItem[]> {
  return listAllPages(context, '/private/plaintext');
}

async function listAllPages(
  context: PrivateContext,
  path: '/private/items' | '/private/trash' | '/private/plaintext',
  parent?: string,
): Promise<LockedItem[]> {
  const { api, session } = context;
  const items: LockedItem[] = [];
  let cursor: string | undefined;
  do {
    const params = { query: { parent, cursor } };
    const page = await session.sendRequest((options) =>
      unwrapResponse(api.GET(path, { ...options, params })),
    );
    for (const batch of splitIntoBatches(page.items, DECRYPTION_BATCH_SIZE)) {
      items.push(...(await Promise.all(batch.map((item) => decryptItem(context, item)))));
      await yieldToEventLoop(session.signal);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
