import { getCaptureYear, toUploadMetadata } from './asset-metadata';
import type { BackupDependencies } from './backup-dependencies';
import { BackupFolders } from './backup-folders';
import { hasErrorCode } from '../../api/errors';
import type { BackupAsset, BackupResource } from '../../database/queries/backup-assets';
import {
  type BackupUpload,
  deleteUpload,
  insertUploadIfAbsent,
  selectAbandonedUploads,
  updateUploadedBytes,
} from '../../database/queries/backup-uploads';
import { isHashStored } from '../../database/queries/hash-states';
import { throwIfAborted } from '../../lib/abort';
import { KeyedMutex } from '../../lib/keyed-mutex';
import { generateUuid } from '../../lib/uuid';
import {
  isUploadPurged,
  type UnverifiedOutcome,
  type UploadOutcome,
} from '../uploads/upload-outcome';
import { createMediaSource } from '../uploads/upload-source';

interface ResourceRequest {
  asset: BackupAsset;
  resource: BackupResource;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** Uploads each distinct content once, under an upload id that survives a restart. */
export class ResourceUploader {
  private readonly hashLocks = new KeyedMutex();
  private readonly folders: BackupFolders;

  constructor(private readonly dependencies: BackupDependencies) {
    this.folders = new BackupFolders(dependencies);
  }

  /** Resolves to null once the server has verified the content, now or earlier. */
  storeResource(request: ResourceRequest): Promise<UnverifiedOutcome | null> {
    const { sha256 } = request.resource;
    return this.hashLocks.runTask(sha256, async () => {
      if (await isHashStored(this.dependencies.database, sha256)) return null;
      let outcome = await this.uploadToYearFolder(request);
      if (isFolderMissing(outcome)) outcome = await this.uploadToYearFolder(request);
      return outcome.status === 'verified' ? null : outcome;
    });
  }

  private async uploadToYearFolder(request: ResourceRequest): Promise<UploadOutcome> {
    const folderId = await this.folders.ensureYearFolder(
      getCaptureYear(request.asset),
      request.signal,
    );
    const outcome = await this.uploadResource(request, folderId);
    if (isFolderMissing(outcome)) await this.folders.forgetFolder(folderId);
    return outcome;
  }

  private async uploadResource(request: ResourceRequest, parentId: string): Promise<UploadOutcome> {
    const { adapters, database, library, uploader } = this.dependencies;
    const { asset, resource, signal, onProgress } = request;
    const { sha256 } = resource;
    const newUploadId = generateUuid(adapters.crypto);
    const upload = await insertUploadIfAbsent(database, { sha256, uploadId: newUploadId });

    const outcome = await uploader.uploadFile({
      metadata: toUploadMetadata(asset, resource, { uploadId: upload.uploadId, parentId }),
      isMultipart: upload.isHandedOff === 1,
      priority: 'low',
      source: createMediaSource(adapters.mediaLibrary, resource.id),
      signal,
      onProgress,
      onPartUploaded: (uploadedBytes) => updateUploadedBytes(database, sha256, uploadedBytes),
    });

    if (outcome.status === 'verified') {
      // A repeated id returns its first result, even if that file has been trashed since.
      if (upload.uploadId === newUploadId) await library.hashStates.markHashStored(sha256);
      else await library.hashStates.lookUpHashes([sha256], signal);
      await deleteUpload(database, sha256);
    } else if (['quota', 'hash_mismatch', 'rejected'].includes(outcome.reason)) {
      // First, because the next attempt has a new id and would restore a purged or locked file.
      if (isUploadPurged(outcome)) await library.hashStates.lookUpHashes([sha256], signal);
      await cancelUpload(this.dependencies, upload);
    }
    return outcome;
  }
}

/** Releases the quota that unneeded uploads have reserved, and resolves to their number. */
export async function cancelAbandonedUploads(
  dependencies: BackupDependencies,
  signal: AbortSignal,
): Promise<number> {
  const uploads = await selectAbandonedUploads(dependencies.database);
  for (const upload of uploads) {
    throwIfAborted(signal);
    await cancelUpload(dependencies, upload);
  }
  return uploads.length;
}

async function cancelUpload({ database, uploader }: BackupDependencies, upload: BackupUpload) {
  await uploader.cancelUpload(upload.uploadId);
  await deleteUpload(database, upload.sha256);
}

function isFolderMissing(outcome: UploadOutcome): boolean {
  return outcome.status === 'failed' && hasErrorCode(outcome.error, 'not_found');
}
