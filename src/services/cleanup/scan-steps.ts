import type { CleanupDependencies } from './cleanup-dependencies';
import { rebuildSimilarGroups } from './similar-groups';
import { ignoreServerFailure } from '../../api/ignore-server-failure';
import { selectCandidates } from '../../database/queries/cleanup-candidates';
import { rebuildDuplicateGroups } from '../../database/queries/cleanup-groups';
import {
  selectUncheckedAssetIds,
  selectUnhashedDuplicateIds,
} from '../../database/queries/cleanup-scan';
import {
  replacePhoneDownloads,
  selectPhoneDownloads,
  updatePhoneDownload,
} from '../../database/queries/phone-downloads';
import { throwIfAborted } from '../../lib/abort';
import { splitIntoBatches } from '../../lib/batches';

const BATCH_SIZE = 16;

export interface ScanProgress {
  step: 'duplicates' | 'similar' | 'backups';
  completedCount: number;
  totalCount: number;
}

export interface ScanContext extends CleanupDependencies {
  signal: AbortSignal;
  /** Called only while there is something to hash. */
  onProgress: (progress: ScanProgress) => void;
}

export type ScanStep = (context: ScanContext) => Promise<void>;

export async function indexDownloads({ adapters, database }: CleanupDependencies): Promise<void> {
  const { phoneStorage } = adapters;
  const isGranted = (await phoneStorage.getAccess()).downloads === 'granted';
  await replacePhoneDownloads(database, isGranted ? await phoneStorage.listDownloads() : []);
}

export async function hashPossibleDuplicates(context: ScanContext): Promise<void> {
  const { database, library, signal } = context;
  const assetIds = await selectUnhashedDuplicateIds(database);
  await forEachBatch(context, 'duplicates', assetIds, (batch) => library.hashAssets(batch, signal));
}

export async function rebuildGroups({ database, signal }: ScanContext): Promise<void> {
  await rebuildDuplicateGroups(database);
  await rebuildSimilarGroups(database, signal);
}

/** Backup checks only the selected albums, but a photo in any album may have a cloud copy. */
export async function checkAssetBackups(context: ScanContext): Promise<void> {
  const { database, library, signal, onProgress } = context;
  const assetIds = await selectUncheckedAssetIds(database);
  if (assetIds.length === 0) return;
  await ignoreServerFailure(() =>
    library.checkAssets(assetIds, signal, (completedCount) =>
      onProgress({ step: 'backups', completedCount, totalCount: assetIds.length }),
    ),
  );
  // An asset without a reported size is known to be a duplicate only now.
  await rebuildGroups(context);
}

export async function checkDownloadBackups(context: ScanContext): Promise<void> {
  const { adapters, database, library, signal } = context;
  const oldIds = new Set((await selectCandidates(database, 'old_downloads')).map(({ id }) => id));
  const unhashedDownloads = (await selectPhoneDownloads(database)).filter(
    ({ id, sha256 }) => sha256 === null && oldIds.has(id),
  );
  await forEachBatch(context, 'backups', unhashedDownloads, async (batch) => {
    for (const download of batch) {
      throwIfAborted(signal);
      // An unreadable file stays unhashed, and so is shown as not backed up.
      const digest = await adapters.fileSystem.hashFile(download.id).catch(() => null);
      if (digest) await updatePhoneDownload(database, { ...download, sha256: digest.sha256 });
    }
  });
  const hashes = (await selectPhoneDownloads(database)).flatMap(({ sha256 }) => sha256 ?? []);
  await ignoreServerFailure(() => library.hashStates.lookUpHashes(hashes, signal));
}

async function forEachBatch<Item>(
  { signal, onProgress }: ScanContext,
  step: ScanProgress['step'],
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (const [index, batch] of splitIntoBatches(items, BATCH_SIZE).entries()) {
    throwIfAborted(signal);
    onProgress({ step, completedCount: index * BATCH_SIZE, totalCount: items.length });
    await processBatch(batch);
  }
}
