import type { LockedCopies } from './create-locked-copies';
import type { PrivateContext } from './private-context';
import type { TransferFailure } from './transfer-run';
import { unwrapResponse } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import type { Schemas } from '../../api/types';
import { selectPhoneCopies } from '../../database/queries/phone-copies';
import { splitIntoBatches } from '../../lib/batches';
import type { CleanupResult } from '../cleanup/cleanup-result';

export interface LockingResult {
  lockedCount: number;
  /** Files that have no locked copy. */
  failures: TransferFailure[];
  /** Files that have a locked copy but stay in Files: they changed, or a cleanup holds them. */
  unpurgedNames: string[];
}

/** Call before `finishLocking`, because cleanup verifies against the plaintext in the cloud. */
export function removePhoneCopies(
  { cleanup, session }: PrivateContext,
  copies: LockedCopies,
): Promise<CleanupResult> {
  return cleanup.removeFromPhone(copies.phoneItemIds, { signal: session.signal });
}

/** The second half of locking: deletes the plaintext in the cloud and in caches. It is repeatable. */
export async function finishLocking(
  context: PrivateContext,
  copies: LockedCopies,
): Promise<LockingResult> {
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
