import type { Database } from '../../database/database';
import { selectMatchCandidates } from '../../database/queries/match-candidates';
import { selectAssetHashes } from '../../database/queries/resource-hashes';
import { splitIntoBatches } from '../../lib/batches';
import type { LibraryService } from '../library/library-service';
import { canHashAssets } from '../media-permission';

const ASSETS_PER_BATCH = 32;
const CANDIDATES_PER_QUERY = 2_000;

interface CheckDependencies {
  database: Database;
  library: LibraryService;
}

/** Hashes the assets and asks the server for their cloud states. */
export async function checkAssets(
  { database, library }: CheckDependencies,
  assetIds: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  if (!canHashAssets(library.store.getState().permission)) return;
  for (const batch of splitIntoBatches(assetIds, ASSETS_PER_BATCH)) {
    await library.hashAssets(batch, signal);
    await library.refreshCloudStates(await selectAssetHashes(database, batch));
  }
}

/** Backup hashes only its albums. This checks the other assets that may be copies of a photo. */
export async function checkPossibleCopies(
  dependencies: CheckDependencies,
  signal: AbortSignal,
): Promise<void> {
  // An unreadable asset stays a candidate.
  const attemptedIds = new Set<string>();
  while (true) {
    const candidateIds = await selectMatchCandidates(dependencies.database, CANDIDATES_PER_QUERY);
    const assetIds = candidateIds.filter((id) => !attemptedIds.has(id));
    if (assetIds.length === 0) return;
    await checkAssets(dependencies, assetIds, signal);
    for (const id of assetIds) attemptedIds.add(id);
  }
}
