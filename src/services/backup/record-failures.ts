import type { BackupDependencies } from './backup-dependencies';
import { type FailureReason, insertFailures } from '../../database/queries/backup-failures';
import type { AssetVersion } from '../../interfaces/media-library';

interface Failures {
  assets: readonly AssetVersion[];
  reason: FailureReason;
  signal: AbortSignal;
}

/** Rejects, and records nothing, if the cause may be a lost network: that only pauses backup. */
export async function recordFailures(
  { api, database }: BackupDependencies,
  { assets, reason, signal }: Failures,
): Promise<void> {
  if (assets.length === 0) return;
  // On a Wi-Fi network without internet access, every original that is only in iCloud is unreadable.
  if (reason === 'unreadable') await api.GET('/health', { signal });
  await insertFailures(database, assets, reason);
}
