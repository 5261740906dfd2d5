import type { BackupDependencies } from './backup-dependencies';
import { recordFailures } from './record-failures';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import { selectQueuedAssetIds } from '../../database/queries/backup-queue';
import { insertSharedResourceRegistrations } from '../../database/queries/pending-registrations';
import { selectAssetHashes } from '../../database/queries/resource-hashes';

// A small first batch starts the uploads at once. Later ones grow to a full lookup request.
const FIRST_BATCH_SIZE = 16;
const BATCH_GROWTH_FACTOR = 8;
/** A batch of slow reads, such as iCloud downloads, ends early rather than starve the uploads. */
const MAX_BATCH_DURATION_MS = 10_000;

/** Hashes queued assets and asks the server which of them it has, so nothing is sent twice. */
export class AssetChecker {
  private batchSize = FIRST_BATCH_SIZE;

  constructor(private readonly dependencies: BackupDependencies) {}

  /** Resolves to the number of assets checked, which is 0 when none is left. */
  async checkNextBatch(signal: AbortSignal): Promise<number> {
    const { database, library } = this.dependencies;
    const uncheckedIds = await selectQueuedAssetIds(database, 'unchecked', this.batchSize);
    this.batchSize = Math.min(this.batchSize * BATCH_GROWTH_FACTOR, MAX_ITEMS_PER_REQUEST);

    const { attemptedIds, unreadableAssets } = await library.hashAssets(
      uncheckedIds,
      signal,
      MAX_BATCH_DURATION_MS,
    );
    await recordFailures(this.dependencies, {
      assets: unreadableAssets,
      reason: 'unreadable',
      signal,
    });
    await library.hashStates.lookUpHashes(await selectAssetHashes(database, attemptedIds), signal);
    await insertSharedResourceRegistrations(database, attemptedIds);
    return attemptedIds.length;
  }
}
