import { openUpload, uploadInParts } from './multipart-upload';
import { type Part, PART_SIZE_BYTES } from './parts';
import { StagingArea } from './staging-area';
import { UploadApi } from './upload-api';
import { UploadBatcher } from './upload-batcher';
import { convertErrorToOutcome, UploadError, type UploadOutcome } from './upload-outcome';
import type { UploadMetadata, UploadRequest } from './upload-request';
import type { ApiClient } from '../../api/client';
import type { FileSystem } from '../../interfaces/file-system';

interface UploaderDependencies {
  api: ApiClient;
  fileSystem: FileSystem;
  /** The delay before each retry of a request. */
  retryDelaysMs?: readonly number[];
  /** How long a source may go without progress before it counts as unreadable. */
  readTimeoutMs?: number;
}

/** An account has one uploader, so that all its uploads share the connection and staging limits. */
export interface Uploader {
  /** Starts or resumes an upload. It is verified only if the server's hash equals the phone's. */
  uploadFile(request: UploadRequest): Promise<UploadOutcome>;
  /** Opens an upload whose parts the caller sends. `uploadFile` with `isMultipart` completes it. */
  listMissingParts(metadata: UploadMetadata, signal: AbortSignal): Promise<Part[]>;
  /** Discards an unfinished upload's parts and releases its quota. Abort its `uploadFile` first. */
  cancelUpload(uploadId: string): Promise<void>;
  /** Deletes the staged files that a killed process left. Uploads in progress keep theirs. */
  sweepStagingArea(): Promise<void>;
}

export function createUploader(dependencies: UploaderDependencies): Uploader {
  const uploadApi = new UploadApi(dependencies.api, dependencies.retryDelaysMs);
  const stagingArea = new StagingArea(dependencies.fileSystem, dependencies.readTimeoutMs);
  const batcher = new UploadBatcher(uploadApi, stagingArea);

  return {
    async uploadFile(request) {
      const { sizeBytes, sha256 } = request.metadata;
      try {
        const result =
          sizeBytes <= PART_SIZE_BYTES && !request.isMultipart
            ? await batcher.sendFile(request)
            : await uploadInParts({ uploadApi, stagingArea }, request);
        if (result.sha256 !== sha256) {
          throw new UploadError('hash_mismatch', `Expected sha256 ${sha256}, got ${result.sha256}`);
        }
        return { status: 'verified', result };
      } catch (error) {
        return convertErrorToOutcome(error);
      }
    },
    async listMissingParts(metadata, signal) {
      return (await openUpload(uploadApi, metadata, signal)).missingParts;
    },
    cancelUpload: (uploadId) => uploadApi.cancelUpload(uploadId),
    sweepStagingArea: () => stagingArea.deleteOrphanedFiles(),
  };
}
