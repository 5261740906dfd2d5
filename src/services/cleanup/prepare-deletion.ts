import type { CleanupDependencies } from './cleanup-dependencies';
import type { RunOptions } from './cleanup-result';
import { type ItemSnapshot, takeSnapshots } from './phone-snapshots';
import { requestVerification, waitForVerification } from './verify-cloud-copies';
import { selectBurstFrames, selectCleanupItems } from '../../database/queries/cleanup-items';
import { selectAssetHashes } from '../../database/queries/resource-hashes';
import { splitIntoBatches } from '../../lib/batches';

const ID_BATCH_SIZE = 1_000;
/** The share of the progress bar. The server re-reads its copies while the phone hashes. */
const HASHING_SHARE = 0.8;

export interface DeletionPlan {
  snapshots: ItemSnapshot[];
  /**
   * Every frame of the burst, by the id of each selected frame. iOS may delete a burst's other
   * frames along with the one that represents it, so all of them have to be verified.
   */
  burstFramesById: Map<string, ItemSnapshot[]>;
  canListBurstFrames: boolean;
  /** What the index held before the run. It tells an edited item from one never backed up. */
  indexedHashes: Set<string>;
}

/** Does the slow part of verification: both sides read every byte of `itemIds` again. */
export async function prepareDeletion(
  dependencies: CleanupDependencies,
  itemIds: readonly string[],
  { signal, onProgress }: RunOptions,
): Promise<DeletionPlan> {
  const { adapters, database } = dependencies;
  // A queued mutation may trash one of the cloud copies.
  await dependencies.flushMutations();

  const selectedIds = new Set(itemIds);
  const items = await selectCleanupItems(database, [...selectedIds]);
  const indexedHashes = new Set<string>();
  for (const batch of splitIntoBatches(itemIds, ID_BATCH_SIZE)) {
    for (const hash of await selectAssetHashes(database, batch)) indexedHashes.add(hash);
  }
  await requestVerification(dependencies, [...indexedHashes], signal);

  const { burstIdsById, canListBurstFrames } = await listBurstFrames(dependencies, itemIds);
  const otherFrameIds = [...burstIdsById.keys()].filter((id) => !selectedIds.has(id));
  const otherFrames = await selectCleanupItems(database, otherFrameIds);
  const snapshots = await takeSnapshots(adapters, [...items, ...otherFrames], {
    signal,
    onProgress: (fraction) => onProgress?.({ step: 'hashing', fraction: fraction * HASHING_SHARE }),
  });

  const hashes = snapshots.flatMap((snapshot) => snapshot.hashes);
  await waitForVerification(dependencies, hashes, {
    signal,
    onProgress: (fraction) =>
      onProgress?.({ step: 'verifying', fraction: HASHING_SHARE + fraction * (1 - HASHING_SHARE) }),
  });

  return {
    snapshots: snapshots.filter(({ item }) => selectedIds.has(item.id)),
    burstFramesById: groupBurstFrames(snapshots, burstIdsById),
    canListBurstFrames,
    indexedHashes,
  };
}

async function listBurstFrames(
  { database, library }: CleanupDependencies,
  itemIds: readonly string[],
): Promise<{ burstIdsById: Map<string, string>; canListBurstFrames: boolean }> {
  // A frame that the index lacks would escape verification.
  if ((await selectBurstFrames(database, itemIds)).length > 0) await library.scan();
  const { permission, scanState } = library.store.getState();
  const frames = await selectBurstFrames(database, itemIds);
  return {
    burstIdsById: new Map(frames.map(({ id, burstId }) => [id, burstId])),
    canListBurstFrames: permission?.access === 'full' && scanState !== 'failed',
  };
}

function groupBurstFrames(
  snapshots: readonly ItemSnapshot[],
  burstIdsById: ReadonlyMap<string, string>,
): Map<string, ItemSnapshot[]> {
  const framesByBurstId = new Map<string, ItemSnapshot[]>();
  const framesById = new Map<string, ItemSnapshot[]>();
  for (const snapshot of snapshots) {
    const burstId = burstIdsById.get(snapshot.item.id);
    if (burstId === undefined) continue;
    const frames = framesByBurstId.get(burstId) ?? [];
    frames.push(snapshot);
    framesByBurstId.set(burstId, frames);
    framesById.set(snapshot.item.id, frames);
  }
  return framesById;
}
