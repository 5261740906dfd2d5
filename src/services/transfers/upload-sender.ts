import type { QueueDependencies } from './queue-dependencies';
import type { SourceCopies } from './source-copies';
import { classifyFailure, findExceededLimit } from './upload-failure';
import { unwrapResponse } from '../../api/client';
import { retryRequest } from '../../api/retry';
import {
  type QueuedUpload,
  updateUploadDigest,
  type UploadDestination,
  type UploadFailure,
} from '../../database/queries/queued-uploads';
import type { FileDigest } from '../../interfaces/file-system';
import { fetchVisibleItem } from '../downloads/list-tree';
import {
  convertErrorToOutcome,
  isUploadPurged,
  UploadError,
  type UploadOutcome,
} from '../uploads/upload-outcome';
import { createFileSource } from '../uploads/upload-source';

export type SendResult =
  | { status: 'completed'; savedName: string }
  | { status: 'failed'; failure: UploadFailure }
  /** The upload stays queued. */
  | { status: 'aborted' | 'unreachable' };

interface SendOptions {
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** Sends one queued upload: creates its folders, hashes it, and passes it to the uploader. */
export class UploadSender {
  private readonly folderIdsByPath = new Map<string, string>();

  constructor(
    private readonly dependencies: QueueDependencies,
    private readonly sourceCopies: SourceCopies,
  ) {}

  async sendUpload(upload: QueuedUpload, options: SendOptions): Promise<SendResult> {
    const failure = findExceededLimit(upload.sizeBytes, upload.destination.folderNames.length);
    if (failure) return { status: 'failed', failure };
    try {
      const parentId = await this.ensureFolders(upload.destination, options.signal);
      if (upload.kind === 'folder') return { status: 'completed', savedName: upload.name };
      const outcome = await this.uploadContent(upload, parentId, options);
      return await this.convertOutcome(upload, outcome, options.signal);
    } catch (error) {
      return this.convertOutcome(upload, convertErrorToOutcome(error), options.signal);
    }
  }

  /** Call before new work, since a remembered folder may have been deleted or moved. */
  clearFolderIds(): void {
    this.folderIdsByPath.clear();
  }

  private async ensureFolders(
    { parentId, folderNames: names }: UploadDestination,
    signal: AbortSignal,
  ): Promise<string | null> {
    if (parentId) await this.dependencies.waitForCreation(parentId);
    if (names.length === 0) return parentId;
    const path = [parentId, ...names].join('/');
    const knownId = this.folderIdsByPath.get(path);
    if (knownId) return knownId;

    const { api } = this.dependencies;
    const { id } = await retryRequest(
      () => unwrapResponse(api.POST('/files/paths', { body: { parentId, names }, signal })),
      { signal },
    );
    this.folderIdsByPath.set(path, id);
    return id;
  }

  private async uploadContent(
    upload: QueuedUpload,
    parentId: string | null,
    options: SendOptions,
  ): Promise<UploadOutcome> {
    const { fileSystem, uploader } = this.dependencies;
    const { id, name, source } = upload;
    const { replaces, media } = upload.destination;
    const { fileUri, ...digest } = await this.prepareContent(upload);
    const mimeType = source?.mimeType;
    return uploader.uploadFile({
      metadata: { id, name, parentId, mimeType, replaces, media, ...digest },
      source: createFileSource(fileSystem, fileUri),
      ...options,
    });
  }

  private async prepareContent(upload: QueuedUpload): Promise<FileDigest & { fileUri: string }> {
    const { database, fileSystem } = this.dependencies;
    const { id, sha256, sizeBytes } = upload;
    try {
      const fileUri = await this.sourceCopies.ensureCopy(id);
      if (sha256) return { fileUri, sha256, sizeBytes };
      const digest = await fileSystem.hashFile(fileUri);
      await updateUploadDigest(database, id, digest);
      return { fileUri, ...digest };
    } catch (cause) {
      throw new UploadError('source_unreadable', `Cannot read the source of ${id}`, { cause });
    }
  }

  private async convertOutcome(
    { name, destination }: QueuedUpload,
    outcome: UploadOutcome,
    signal: AbortSignal,
  ): Promise<SendResult> {
    if (outcome.status === 'verified') {
      return { status: 'completed', savedName: outcome.result.file?.name ?? name };
    }
    if (isUploadPurged(outcome)) return { status: 'completed', savedName: name };
    if (outcome.status === 'failed') {
      return { status: 'failed', failure: classifyFailure(outcome.reason, outcome.error) };
    }
    if (outcome.reason === 'quota') {
      return { status: 'failed', failure: await this.classifyQuotaFailure(destination, signal) };
    }
    return { status: outcome.reason === 'aborted' ? 'aborted' : 'unreachable' };
  }

  /** The destination's owner pays for an upload, so a larger plan does not help an editor. */
  private async classifyQuotaFailure(
    { parentId, replaces }: UploadDestination,
    signal: AbortSignal,
  ): Promise<UploadFailure> {
    const itemId = replaces?.fileId ?? parentId;
    const item = itemId ? await fetchVisibleItem(this.dependencies.api, itemId, signal) : null;
    return item && item.role !== 'owner' ? 'owner_quota' : 'quota';
  }
}
