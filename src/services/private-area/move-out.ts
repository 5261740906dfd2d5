import { purgeMovedItem } from './item-operations';
import { downloadLockedFile } from './locked-content';
import type { LockedItem } from './locked-item';
import { listLockedFolder } from './locked-listings';
import { PrivateAreaError } from './private-area-error';
import type { PrivateContext } from './private-context';
import {
  type FileOptions,
  runTransfers,
  scaleProgress,
  type TransferFailure,
  type TransferOptions,
} from './transfer-run';
import { uploadVerifiedFile } from './verified-upload';
import { unwrapResponse } from '../../api/client';
import { throwIfAborted } from '../../lib/abort';
import { Semaphore } from '../../lib/semaphore';
import { generateUuid } from '../../lib/uuid';

interface FileMove {
  item: LockedItem;
  /** A folder of Files. */
  parentId: string | null;
}

/** Moves items back to Files. A locked file is deleted only after its plaintext is verified. */
export async function moveItemsOut(
  context: PrivateContext,
  items: readonly LockedItem[],
  destinationId: string | null,
  options: TransferOptions,
): Promise<TransferFailure[]> {
  const moves: FileMove[] = [];
  const foldersInPostOrder: LockedItem[] = [];
  // The server credits only an upload's own source, so a full account fits one file in both forms.
  const uploadLock = new Semaphore(1);

  async function visitItem(item: LockedItem, parentId: string | null) {
    throwIfAborted(options.signal);
    if (item.kind === 'file') {
      moves.push({ item, parentId });
      return;
    }
    const body = { parentId, names: [item.metadata.name] };
    const folder = await unwrapResponse(context.api.POST('/files/paths', { body }));
    for (const child of await listLockedFolder(context, item.id)) await visitItem(child, folder.id);
    foldersInPostOrder.push(item);
  }

  try {
    // The destination may be a folder whose creation is still queued.
    await context.mutationQueue.flush();
    for (const item of items) await visitItem(item, destinationId);
    const transfers = moves.map((move) => ({
      ...move.item.metadata,
      transferFile: (fileOptions: FileOptions) =>
        moveFileOut(context, move, uploadLock, fileOptions),
    }));
    const failures = await runTransfers(context, transfers, options);
    for (const folder of foldersInPostOrder) await purgeMovedItem(context, folder);
    return failures;
  } finally {
    context.changeFeed.requestPull();
  }
}

async function moveFileOut(
  context: PrivateContext,
  { item, parentId }: FileMove,
  uploadLock: Semaphore,
  options: FileOptions,
): Promise<void> {
  const { name, sizeBytes, sha256, mimeType, media } = item.metadata;
  if (!sha256) throw new PrivateAreaError('damaged', `The metadata of ${item.id} has no sha256`);
  const plaintextUri = `${options.directoryUri}plaintext`;
  await downloadLockedFile(context, item, plaintextUri, scaleProgress(options, 0, 0.5));

  // The hash is the one from before locking, so the server's check covers the whole round trip.
  const id = generateUuid(context.adapters.crypto);
  const upload = { id, name, sizeBytes, sha256, mimeType, media, parentId, sourceId: item.id };
  await uploadLock.runTask(async () => {
    await uploadVerifiedFile(context, plaintextUri, upload, scaleProgress(options, 0.5, 1));
    await purgeMovedItem(context, item);
  }, options);
}
