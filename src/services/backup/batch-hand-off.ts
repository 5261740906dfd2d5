import { getCaptureYear, toUploadMetadata } from './asset-metadata';
import type { BackupDependencies } from './backup-dependencies';
import { BackupFolders } from './backup-folders';
import {
  type BackupAsset,
  type BackupResource,
  selectUploadableAsset,
} from '../../database/queries/backup-assets';
import { selectQueuedAssetIds } from '../../database/queries/backup-queue';
import { insertUploadIfAbsent, markUploadHandedOff } from '../../database/queries/backup-uploads';
import { isHashStored } from '../../database/queries/hash-states';
import type { BackgroundUploads } from '../../interfaces/background-uploads';
import type { FileSystem } from '../../interfaces/file-system';
import { throwIfAborted } from '../../lib/abort';
import { forEachConcurrently } from '../../lib/concurrency';
import { generateUuid } from '../../lib/uuid';
import type { Part } from '../uploads/parts';
import { describePartRequest } from '../uploads/upload-api';

/** Unplugging cannot stop the parts that iOS holds, and each one is a copy on the phone's disk. */
export const MAX_BATCH_BYTES = 256 * 1024 * 1024;
/** The next wake has a few seconds to complete all of them. */
const MAX_BATCH_ASSET_COUNT = 100;
const MAX_FREE_SPACE_RATIO = 1 / 4;
const CONCURRENT_ASSET_COUNT = 8;

/** Stops the batch that iOS holds and deletes its files. The server keeps the parts that arrived. */
export async function cancelBatch(adapters: BackupDependencies['adapters']): Promise<void> {
  if (!adapters.backgroundUploads) return;
  await adapters.backgroundUploads.cancelUploads();
  await adapters.fileSystem.deleteEntry(getBatchDirectoryUri(adapters.fileSystem));
}

/**
 * Gives iOS one batch of parts from the head of the queue, to send while the app is suspended.
 * It verifies nothing: the next run reads the server's part list and completes each upload.
 */
export class BatchHandOff {
  private readonly folders: BackupFolders;
  private readonly claimedHashes = new Set<string>();
  private availableBytes = 0;

  constructor(
    private readonly dependencies: BackupDependencies,
    private readonly backgroundUploads: BackgroundUploads,
    private readonly wifiOnly: boolean,
  ) {
    this.folders = new BackupFolders(dependencies);
  }

  /** Enqueues each file as soon as it is staged, so an abort leaves a smaller batch. */
  async enqueueBatch(signal: AbortSignal): Promise<void> {
    const { adapters, database } = this.dependencies;
    const { freeBytes } = await adapters.fileSystem.getDiskSpace();
    this.availableBytes = Math.min(MAX_BATCH_BYTES, freeBytes * MAX_FREE_SPACE_RATIO);
    const assetIds = await selectQueuedAssetIds(database, 'uploadable', MAX_BATCH_ASSET_COUNT);
    await forEachConcurrently(
      assetIds.slice(0, MAX_BATCH_ASSET_COUNT),
      { concurrency: CONCURRENT_ASSET_COUNT, signal },
      (assetId) => this.enqueueAsset(assetId, signal),
    );
  }

  private async enqueueAsset(assetId: string, signal: AbortSignal): Promise<void> {
    const asset = await selectUploadableAsset(this.dependencies.database, assetId);
    if (!asset) return;
    try {
      for (const resource of asset.resources) await this.enqueueResource(asset, resource, signal);
    } catch (error) {
      throwIfAborted(signal);
      // The asset stays queued, so the next run meets the same error and records its reason.
      console.warn(`Hand-off skipped asset ${assetId}`, error);
    }
  }

  private async enqueueResource(asset: BackupAsset, resource: BackupResource, signal: AbortSignal) {
    const { adapters, database, uploader } = this.dependencies;
    const { sha256 } = resource;
    if (this.availableBytes <= 0 || this.claimedHashes.has(sha256)) return;
    this.claimedHashes.add(sha256);
    if (await isHashStored(database, sha256)) return;

    const parentId = await this.folders.ensureYearFolder(getCaptureYear(asset), signal);
    const newUpload = { sha256, uploadId: generateUuid(adapters.crypto) };
    const { uploadId } = await insertUploadIfAbsent(database, newUpload);
    await markUploadHandedOff(database, sha256);
    const metadata = toUploadMetadata(asset, resource, { uploadId, parentId });
    const parts = this.claimParts(await uploader.listMissingParts(metadata, signal));
    if (parts.length > 0) await this.enqueueParts(resource, uploadId, parts, signal);
  }

  /** Returns the leading `parts` that fit. The first one that does not fit closes the batch. */
  private claimParts(parts: readonly Part[]): Part[] {
    const claimedParts: Part[] = [];
    for (const part of parts) {
      this.availableBytes -= part.length;
      if (this.availableBytes < 0) break;
      claimedParts.push(part);
    }
    return claimedParts;
  }

  private async enqueueParts(
    resource: BackupResource,
    uploadId: string,
    parts: readonly Part[],
    signal: AbortSignal,
  ): Promise<void> {
    const { adapters, api } = this.dependencies;
    const directoryUri = getBatchDirectoryUri(adapters.fileSystem);
    const stagedParts = parts.map((part) => ({
      ...part,
      destinationUri: `${directoryUri}${uploadId}-${part.partNumber}.part`,
    }));
    await adapters.mediaLibrary.copyResourceRanges(resource.id, stagedParts, { signal });

    const uploads = stagedParts.map(({ partNumber, destinationUri }) => {
      const { path, headers } = describePartRequest(uploadId, partNumber);
      const remote = api.getRemoteSource(path);
      return {
        url: remote.uri,
        headers: { ...headers, ...remote.headers },
        fileUri: destinationUri,
      };
    });
    await this.backgroundUploads.enqueueUploads(uploads, this.wifiOnly);
  }
}

function getBatchDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}background-uploads/`;
}
