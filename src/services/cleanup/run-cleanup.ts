import type { CleanupDependencies } from './cleanup-dependencies';
import type { CleanupResult, RunOptions, SkipReason } from './cleanup-result';
import { deleteVerifiedItems, type DeletionOutcome } from './delete-verified-items';
import type { ItemSnapshot } from './phone-snapshots';
import { type DeletionPlan, prepareDeletion } from './prepare-deletion';
import { restoreJournaledCopies } from './restore-cloud-copies';
import { indexDownloads } from './scan-steps';
import { ignoreServerFailure } from '../../api/ignore-server-failure';
import { deleteIndexedAssets } from '../../database/queries/assets';
import { deletePhoneDownloads } from '../../database/queries/phone-downloads';
import { deleteAssetHashes } from '../../database/queries/resource-hashes';
import { splitIntoBatches } from '../../lib/batches';

/** Rejects, with nothing deleted, if verification fails or `options.signal` aborts it. */
export async function runCleanup(
  dependencies: CleanupDependencies,
  itemIds: readonly string[],
  options: RunOptions,
): Promise<CleanupResult> {
  let outcome: DeletionOutcome;
  let lostCount: number;
  try {
    const plan = await prepareDeletion(dependencies, itemIds, options);
    options.onProgress?.({ step: 'deleting', fraction: 1 });
    outcome = await deleteInBatches(dependencies, plan, options.signal);
  } finally {
    lostCount = await releaseCloudCopies(dependencies);
  }
  // The deletion has happened, so the result is reported even if this fails. A scan repairs the index.
  await updateIndex(dependencies, outcome).catch((error: unknown) =>
    console.error('Updating the index after a deletion failed', error),
  );

  const { removedItems, outdatedItems, skippedItems } = outcome;
  return {
    removedCount: removedItems.length,
    removedAssetCount: removedItems.filter(({ kind }) => kind !== 'download').length,
    freedBytes: removedItems.reduce((total, item) => total + item.localBytes, 0),
    skippedItems,
    lostCount,
    outdatedItems,
  };
}

/**
 * Android limits the size of a request, so a large selection takes several dialogs. Downloads have
 * no dialog and go last, so that declining one keeps them too.
 */
async function deleteInBatches(
  dependencies: CleanupDependencies,
  plan: DeletionPlan,
  signal: AbortSignal,
): Promise<DeletionOutcome> {
  const assets = plan.snapshots.filter(({ item }) => item.kind !== 'download');
  const downloads = plan.snapshots.filter(({ item }) => item.kind === 'download');
  const batches = [assets, downloads].flatMap((snapshots) =>
    splitIntoBatches(snapshots, dependencies.adapters.phoneDeleter.maxAssetCount),
  );
  const outcomes: DeletionOutcome[] = [];
  for (const [index, snapshots] of batches.entries()) {
    try {
      const outcome = await deleteVerifiedItems(dependencies, { ...plan, snapshots }, signal);
      outcomes.push(outcome);
      if (outcome.skippedItems.some(({ reason }) => reason === 'declined')) {
        outcomes.push(skipBatches(batches.slice(index + 1), 'declined'));
        break;
      }
    } catch (error) {
      // After the first batch items are gone, which the result has to report.
      if (index === 0) throw error;
      outcomes.push(skipBatches(batches.slice(index), 'unverified'));
      break;
    }
  }
  return {
    removedItems: outcomes.flatMap((outcome) => outcome.removedItems),
    outdatedItems: outcomes.flatMap((outcome) => outcome.outdatedItems),
    skippedItems: outcomes.flatMap((outcome) => outcome.skippedItems),
  };
}

function skipBatches(batches: ItemSnapshot[][], reason: SkipReason): DeletionOutcome {
  const skippedItems = batches.flat().map(({ item, hashes }) => ({ item, hashes, reason }));
  return { removedItems: [], outdatedItems: [], skippedItems };
}

/**
 * Returns the number of removed items that have no cloud copy. If the server does not answer, the
 * holds stay and the journal is kept for the next attempt.
 */
async function releaseCloudCopies(dependencies: CleanupDependencies): Promise<number> {
  let lostCount = 0;
  await ignoreServerFailure(async () => {
    lostCount = await restoreJournaledCopies(dependencies);
    await dependencies.api.DELETE('/hashes/holds');
  });
  return lostCount;
}

/** Records what the run learned, so that backup repairs a damaged copy and uploads an edit. */
async function updateIndex(
  dependencies: CleanupDependencies,
  { removedItems, skippedItems }: DeletionOutcome,
): Promise<void> {
  const { database, library } = dependencies;
  const removedIds = removedItems.map(({ id }) => id);
  await deleteIndexedAssets(database, removedIds);
  await deletePhoneDownloads(database, removedIds);

  // An edit can keep the modification time, so a scan alone would keep the old hashes.
  const editedItems = skippedItems.filter(({ reason }) => reason === 'edited');
  for (const { item } of editedItems) await deleteAssetHashes(database, item.id);
  if (editedItems.length > 0) await Promise.all([library.scan(), indexDownloads(dependencies)]);

  const skippedHashes = skippedItems.flatMap(({ hashes }) => hashes);
  await ignoreServerFailure(() => library.refreshCloudStates(skippedHashes));
}
