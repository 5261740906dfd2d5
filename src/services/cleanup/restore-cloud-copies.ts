import type { CleanupDependencies } from './cleanup-dependencies';
import { type ItemSnapshot, readPhoneVersions } from './phone-snapshots';
import { unwrapResponse } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import { retryRequest } from '../../api/retry';
import {
  deleteJournalEntries,
  insertJournalEntries,
  selectJournalEntries,
} from '../../database/queries/deletion-journal';
import { splitIntoBatches } from '../../lib/batches';

/** Call before the system dialog, because the app can be killed while that is open. */
export async function journalDeletion(
  { database }: CleanupDependencies,
  snapshots: readonly ItemSnapshot[],
): Promise<void> {
  for (const batch of splitIntoBatches(snapshots, MAX_ITEMS_PER_REQUEST)) {
    await insertJournalEntries(
      database,
      batch.flatMap(({ item: { id, kind }, hashes }) =>
        hashes.map((sha256) => ({ id, kind, sha256 })),
      ),
    );
  }
}

/**
 * Another device may trash a cloud copy while the system dialog is open. This restores the copies
 * of the journaled items that have left the phone, and returns how many items have none.
 */
export async function restoreJournaledCopies(dependencies: CleanupDependencies): Promise<number> {
  const { adapters, database } = dependencies;
  const lostIds = new Set<string>();
  while (true) {
    const entries = await selectJournalEntries(database, MAX_ITEMS_PER_REQUEST);
    if (entries.length === 0) return lostIds.size;

    const phoneVersions = await readPhoneVersions(adapters, entries);
    const removedEntries = entries.filter(({ id }) => !phoneVersions.has(id));
    const removedHashes = removedEntries.map(({ sha256 }) => sha256);
    const lostHashes = await restoreHashes(dependencies, removedHashes);
    for (const { id, sha256 } of removedEntries) {
      if (lostHashes.has(sha256)) lostIds.add(id);
    }
    await deleteJournalEntries(database, entries);
  }
}

/** Takes a copy of each hash out of the trash, and returns the hashes that are still not stored. */
export async function restoreHashes(
  { api, retryDelaysMs }: CleanupDependencies,
  hashes: readonly string[],
): Promise<Set<string>> {
  const lostHashes: string[] = [];
  for (const batch of splitIntoBatches(hashes, MAX_ITEMS_PER_REQUEST)) {
    const { states } = await retryRequest(
      () => unwrapResponse(api.POST('/hashes/restore', { body: { hashes: batch } })),
      { delaysMs: retryDelaysMs },
    );
    lostHashes.push(...batch.filter((hash) => states[hash] !== 'stored'));
  }
  return new Set(lostHashes);
}
