import type { BackupDependencies } from './backup-dependencies';
import { skipAssetsOverQuota } from './quota';
import { recordFailures } from './record-failures';
import { ResourceUploader } from './resource-uploader';
import { RunInterruptedError } from './run-outcome';
import { clearProgress, type ProgressStore } from './upload-progress';
import { hasErrorCode } from '../../api/errors';
import { type BackupAsset, selectUploadableAsset } from '../../database/queries/backup-assets';
import type { FailureReason } from '../../database/queries/backup-failures';
import { deleteAssetHashes } from '../../database/queries/resource-hashes';
import { AbortError } from '../../lib/abort';
import { CoalescingTask } from '../../lib/coalescing-task';
import { isUploadPurged, type UnverifiedOutcome } from '../uploads/upload-outcome';

/** Takes one asset out of the queue: it ends verified, purged or failed, or the call rejects. */
export class AssetUploader {
  private readonly resourceUploader: ResourceUploader;
  private quotaCheck: CoalescingTask | undefined;

  constructor(
    private readonly dependencies: BackupDependencies,
    private readonly progressStore: ProgressStore,
  ) {
    this.resourceUploader = new ResourceUploader(dependencies);
  }

  async uploadAsset(assetId: string, signal: AbortSignal): Promise<void> {
    const { database } = this.dependencies;
    const asset = await selectUploadableAsset(database, assetId);
    if (!asset) return;

    const outcome = await this.uploadResources(asset, signal);
    if (!outcome || isUploadPurged(outcome)) return;

    const reason = requireFailureReason(outcome);
    await recordFailures(this.dependencies, { assets: [asset], reason, signal });
    if (reason === 'quota') await this.checkQuota(signal);
    // The bytes may have changed since they were hashed, so a retry has to hash them again.
    if (reason === 'hash_mismatch') await deleteAssetHashes(database, assetId);
  }

  /** Every asset in flight is refused at about the same time, so they share the checks. */
  private checkQuota(runSignal: AbortSignal): Promise<void> {
    this.quotaCheck ??= new CoalescingTask(() => skipAssetsOverQuota(this.dependencies, runSignal));
    return this.quotaCheck.requestRun();
  }

  /** Stops at the first resource that is not verified, and returns its outcome. */
  private async uploadResources(
    asset: BackupAsset,
    signal: AbortSignal,
  ): Promise<UnverifiedOutcome | null> {
    let storedBytes = 0;
    const onProgress = (sentBytes: number) => {
      // An aborted native transfer can still deliver an event after its entry was cleared.
      if (!signal.aborted) this.progressStore.setState({ [asset.id]: storedBytes + sentBytes });
    };
    try {
      for (const resource of asset.resources) {
        const outcome = await this.resourceUploader.storeResource({
          asset,
          resource,
          signal,
          onProgress,
        });
        if (outcome) return outcome;
        storedBytes += resource.sizeBytes;
      }
      return null;
    } finally {
      clearProgress(this.progressStore, asset.id);
    }
  }
}

/** Throws for an outcome that would be the same for every asset, which ends the run. */
function requireFailureReason(outcome: UnverifiedOutcome): FailureReason {
  switch (outcome.reason) {
    case 'aborted':
      throw new AbortError();
    case 'unreachable':
      throw new RunInterruptedError('server_unreachable');
    case 'unauthorized':
      throw new RunInterruptedError('unauthorized');
    case 'source_unreadable':
      return 'unreadable';
    case 'server_error':
      return 'upload_failed';
    case 'rejected':
      if (hasErrorCode(outcome.error, 'invalid_part')) return 'hash_mismatch';
      return hasErrorCode(outcome.error, 'file_too_large') ? 'too_large' : 'upload_failed';
    case 'quota':
    case 'hash_mismatch':
    case 'device_storage_full':
      return outcome.reason;
  }
}
