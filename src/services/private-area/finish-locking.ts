import type { LockedCopies } from './create-locked-copies';
import type { PrivateContext } from './private-context';
import type { TransferFailure } from './transfer-run';
import { unwrapResponse } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import type { Schemas } from '../../api/types';
import { selectPhoneCopies } from '../../database/queries/phone-copies';
import { splitIntoBatches } from '../../lib/batches';

export interface LockingResult {
  lockedCount: number;
  /** Files that have no locked copy. */
  failures: TransferFailure[];
  /** Files that have a locked copy but stay in Files: they changed, or a cleanup holds them. */
  unpurgedNames: string[];
  removedPhoneItemCount: number;
  keptPhoneItemCount: number;
  /** Removed from the phone while their plaintext was purged by another device. */
  lostPhoneItemCount: number;
  /** Edited just before their removal from the phone, so the locked copy lacks the edit. */
  outdatedPhoneItemNames: string[];
}

/** The second half of locking: deletes the readable copies of the files in `copies`. */
export async function finishLocking(
  context: PrivateContext,
  copies: LockedCopies,
  { shouldRemoveFromPhone }: { shouldRemoveFromPhone: boolean },
): Promise<LockingResult> {
  const { cleanup, session } = context;
  // Cleanup verifies against the plaintext in the cloud, so it has to come before the purge.
  const cleanupResult = shouldRemoveFromPhone
    ? await cleanup.removeFromPhone(copies.phoneItemIds, { signal: session.signal })
    : null;

  const remainingIds = await purgePlaintext(context, copies);
  const purgedFiles = copies.files.filter(({ id }) => !remainingIds.has(id));
  const purgedFolderIds = copies.folderIds.filter((id) => !remainingIds.has(id));

  await context.downloads.evictItems([...purgedFiles.map(({ id }) => id), ...purgedFolderIds]);
  await context.library.refreshCloudStates(purgedFiles.map(({ sha256 }) => sha256));
  // Its listeners drop the cached listings, images and uploads, and update the file provider.
  await context.changeFeed.pullChanges();

  return {
    lockedCount: purgedFiles.length,
    failures: copies.failures,
    unpurgedNames: copies.files.filter(({ id }) => remainingIds.has(id)).map(({ name }) => name),
    removedPhoneItemCount: cleanupResult?.removedCount ?? 0,
    keptPhoneItemCount: cleanupResult?.skippedItems.length ?? copies.phoneItemIds.length,
    lostPhoneItemCount: cleanupResult?.lostCount ?? 0,
    outdatedPhoneItemNames: cleanupResult?.outdatedItems.map(({ name }) => name) ?? [],
  };
}

/** Returns the ids that the server kept. */
async function purgePlaintext(
  { api, database, session }: PrivateContext,
  copies: LockedCopies,
): Promise<Set<string>> {
  const phoneCopies = await selectPhoneCopies(
    database,
    copies.files.map(({ sha256 }) => sha256),
  );
  const hashesOnPhone = new Set(phoneCopies.map(({ sha256 }) => sha256));
  const plaintextFiles = copies.files.map(({ id, sha256 }) => ({
    id,
    sha256,
    excludeFromBackup: hashesOnPhone.has(sha256),
  }));
  const childFoldersFirst = [...copies.folderIds].reverse();
  const bodies: Schemas['PurgePlaintextRequest'][] = [
    ...splitIntoBatches(plaintextFiles, MAX_ITEMS_PER_REQUEST).map((files) => ({ files })),
    ...splitIntoBatches(childFoldersFirst, MAX_ITEMS_PER_REQUEST).map((folderIds) => ({
      folderIds,
    })),
  ];

  const remainingIds = new Set<string>();
  for (const body of bodies) {
    const response = await session.sendRequest((options) =>
      unwrapResponse(api.POST('/private/plaintext/purge', { ...options, body })),
    );
    for (const id of response.remainingIds) remainingIds.add(id);
  }
  return remainingIds;
}
