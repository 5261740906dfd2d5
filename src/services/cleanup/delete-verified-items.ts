import type { CleanupDependencies } from './cleanup-dependencies';
import type { SkippedItem, SkipReason } from './cleanup-result';
import { type ItemSnapshot, readPhoneVersions } from './phone-snapshots';
import type { DeletionPlan } from './prepare-deletion';
import { journalDeletion } from './restore-cloud-copies';
import { type FinalCheck, findSkipReason } from './skip-reasons';
import { requestVerification } from './verify-cloud-copies';
import { watchEdits } from './watch-edits';
import type { CleanupItem } from '../../database/queries/cleanup-items';
import { throwIfAborted } from '../../lib/abort';

export interface DeletionOutcome {
  removedItems: CleanupItem[];
  /** Those of `removedItems` that changed while the dialog was open. */
  outdatedItems: CleanupItem[];
  skippedItems: SkippedItem[];
}

/**
 * The only function in the app that deletes from the phone. It checks both sides once more, shows
 * one system dialog for the items that pass, and then asks the system what is gone.
 *
 * `plan` holds either assets or downloads: after a dialog, the check of a download would be stale.
 */
export async function deleteVerifiedItems(
  dependencies: CleanupDependencies,
  plan: DeletionPlan,
  signal: AbortSignal,
): Promise<DeletionOutcome> {
  const { adapters } = dependencies;
  const finalCheck = await runFinalCheck(
    dependencies,
    addBurstFrames(plan.snapshots, plan),
    signal,
  );

  const verifiedSnapshots: ItemSnapshot[] = [];
  const skippedItems: SkippedItem[] = [];
  for (const snapshot of plan.snapshots) {
    const reason =
      findSkipReason(snapshot, finalCheck, plan.indexedHashes) ??
      findBurstSkipReason(snapshot, finalCheck, plan);
    if (reason) skippedItems.push({ item: snapshot.item, hashes: snapshot.hashes, reason });
    else verifiedSnapshots.push(snapshot);
  }
  await journalDeletion(dependencies, addBurstFrames(verifiedSnapshots, plan));
  throwIfAborted(signal);

  const items = verifiedSnapshots.map(({ item }) => item);
  const itemIds = items.map(({ id }) => id);
  if (items.length === 0) return { removedItems: [], outdatedItems: [], skippedItems };

  const stopWatching = watchEdits(dependencies, verifiedSnapshots);
  let isConfirmed = true;
  try {
    if (items[0]?.kind === 'download') await adapters.phoneDeleter.deleteDownloadedFiles(itemIds);
    else isConfirmed = await adapters.phoneDeleter.deleteLibraryAssets(itemIds);
  } catch (error) {
    // Some items may be gone even so. The query below tells which.
    console.warn('The system reported a failed deletion', error);
  }
  const editedIds = await stopWatching();

  const remainingVersions = await readPhoneVersions(adapters, items);
  const reason = isConfirmed ? 'deletion_failed' : 'declined';
  for (const { item, hashes } of verifiedSnapshots) {
    if (remainingVersions.has(item.id)) skippedItems.push({ item, hashes, reason });
  }
  const removedItems = items.filter(({ id }) => !remainingVersions.has(id));
  const outdatedItems = removedItems.filter(({ id }) => editedIds.has(id));
  return { removedItems, outdatedItems, skippedItems };
}

/** Unlike a plain lookup, verifying again also renews the server's hold for the dialog. */
async function runFinalCheck(
  dependencies: CleanupDependencies,
  snapshots: readonly ItemSnapshot[],
  signal: AbortSignal,
): Promise<FinalCheck> {
  const hashes = snapshots.flatMap((snapshot) => snapshot.hashes);
  const items = snapshots.map((snapshot) => snapshot.item);
  const cloudStates = await requestVerification(dependencies, hashes, signal);
  // The phone is read last: a cloud copy trashed after its check is restored, but an edit is not.
  const phoneVersions = await readPhoneVersions(dependencies.adapters, items);
  return { cloudStates, phoneVersions };
}

function addBurstFrames(snapshots: readonly ItemSnapshot[], plan: DeletionPlan): ItemSnapshot[] {
  return [
    ...new Set(
      snapshots.flatMap((snapshot) => plan.burstFramesById.get(snapshot.item.id) ?? snapshot),
    ),
  ];
}

function findBurstSkipReason(
  { item }: ItemSnapshot,
  finalCheck: FinalCheck,
  { burstFramesById, canListBurstFrames, indexedHashes }: DeletionPlan,
): SkipReason | null {
  const frames = burstFramesById.get(item.id);
  if (!frames) return null;
  if (!canListBurstFrames) return 'burst_hidden';
  const isIncomplete = frames.some((frame) => findSkipReason(frame, finalCheck, indexedHashes));
  return isIncomplete ? 'burst_incomplete' : null;
}
