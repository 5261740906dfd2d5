import { createStore } from 'zustand/vanilla';

import { getPreviewPath, needsPreview, storePreview } from './preview-download';
import { waitForPreview } from './server-preview';
import { type DownloadOptions, downloadVerifiedFile } from './verified-download';
import type { ApiClient } from '../../api/client';
import type { Database } from '../../database/database';
import * as queries from '../../database/queries/downloads';
import { deleteOfflineTrees, hasOfflineItem } from '../../database/queries/offline-items';
import type { FileSystem } from '../../interfaces/file-system';
import { runWithLinkedAbort, throwIfAborted } from '../../lib/abort';
import { KeyedMutex } from '../../lib/keyed-mutex';
import type { FileItem } from '../files/file-item';
import { toLocalFileName } from '../files/sanitize-name';

export const MAX_CACHE_BYTES = 500_000_000;

export type CloudFile = Pick<FileItem, 'id' | 'name' | 'sizeBytes' | 'sha256'> &
  Partial<Pick<FileItem, 'mimeType' | 'role'>>;

interface CacheDependencies {
  api: ApiClient;
  database: Database;
  fileSystem: FileSystem;
  /** Persistent, because it also holds the files that are available offline. */
  directoryUri: string;
  maxBytes?: number;
}

interface ActiveFetch extends Pick<DownloadOptions, 'onProgress'> {
  itemId: string;
  controller: AbortController;
  result: Promise<string>;
}

/** Verified local copies of cloud files. Those not available offline are evicted in LRU order. */
export class DownloadCache {
  /** `revision` increases when a download is added or removed. */
  readonly store = createStore(() => ({ revision: 0 }));
  private readonly itemLocks = new KeyedMutex();
  private readonly activeFetches = new Set<ActiveFetch>();

  constructor(private readonly dependencies: CacheDependencies) {}

  /** Returns the URI of a local copy, which the caller must not move or delete. */
  fetchFile(file: CloudFile, options: DownloadOptions = {}): Promise<string> {
    return this.runFetch(file.id, options, (signal) =>
      this.itemLocks.runTask(
        file.id,
        async () => (await this.findFile(file)) ?? this.downloadFile(file, signal),
      ),
    );
  }

  /** Returns the URI of the server's PDF or JPEG of `file`. It is evicted with the file's copy. */
  fetchPreview(file: CloudFile, { signal, onProgress }: DownloadOptions = {}): Promise<string> {
    const key = getDownloadKey(file);
    const destinationUri = this.getDirectoryUri(key) + getPreviewPath(file);
    return this.runFetch(file.id, { signal }, async (fetchSignal) => {
      const { api, fileSystem } = this.dependencies;
      // The conversion is awaited outside the lock, so that it does not delay `fetchFile`.
      if (!(await fileSystem.getEntry(destinationUri))) {
        await waitForPreview(api, file.id, fetchSignal);
      }
      const download = { ...key, isOwned: file.role === 'owner' };
      const request = { download, destinationUri, signal: fetchSignal, onProgress };
      await this.itemLocks.runTask(file.id, () => storePreview(this.dependencies, request));
      this.publishChange();
      return destinationUri;
    });
  }

  /** Makes no request. The copy follows a rename, since other apps see its name. */
  async findFile(file: CloudFile): Promise<string | null> {
    const { database, fileSystem } = this.dependencies;
    const key = getDownloadKey(file);
    const storedName = await queries.selectDownloadFileName(database, key);
    const directoryUri = this.getDirectoryUri(key);
    if (!storedName || !(await fileSystem.getEntry(directoryUri + storedName))) return null;

    const fileName = toLocalFileName(file.name);
    if (fileName !== storedName) {
      await fileSystem.moveFile(directoryUri + storedName, directoryUri + fileName);
    }
    await queries.markDownloadUsed(database, key, fileName);
    return directoryUri + fileName;
  }

  /** Stops the items' downloads and deletes their copies, even those available offline. */
  async evictItems(itemIds: readonly string[]): Promise<void> {
    const offlineIds = await deleteOfflineTrees(this.dependencies.database, itemIds);
    await this.deleteCopies([...itemIds, ...offlineIds]);
  }

  /** Unlike `evictItems`, it leaves pins in place. */
  async deleteCopies(itemIds: readonly string[]): Promise<void> {
    for (const { itemId, controller } of this.activeFetches) {
      if (itemIds.includes(itemId)) controller.abort();
    }
    const { database } = this.dependencies;
    await this.deleteDownloads(await queries.selectDownloadsOfItems(database, itemIds));
  }

  /** Keeps the files that are available offline. */
  async clearCache(): Promise<void> {
    await this.deleteIdleDownloads(
      await queries.selectUnpinnedDownloads(this.dependencies.database),
    );
  }

  getTotals(): Promise<queries.DownloadTotals> {
    return queries.selectDownloadTotals(this.dependencies.database);
  }

  async dispose(): Promise<void> {
    const fetches = [...this.activeFetches];
    for (const { controller } of fetches) controller.abort();
    await Promise.allSettled(fetches.map(({ result }) => result));
  }

  /** While `task` runs, evicting the item aborts it and the LRU eviction skips the item. */
  private async runFetch(
    itemId: string,
    { signal, onProgress }: DownloadOptions,
    task: (signal: AbortSignal) => Promise<string>,
  ): Promise<string> {
    throwIfAborted(signal);
    return runWithLinkedAbort([signal], async (controller) => {
      const activeFetch = { itemId, controller, onProgress, result: task(controller.signal) };
      this.activeFetches.add(activeFetch);
      try {
        const fileUri = await activeFetch.result;
        // Eviction reads every download, and a pinned file adds nothing to the cache.
        if (!(await hasOfflineItem(this.dependencies.database, [itemId]))) await this.evictExcess();
        return fileUri;
      } finally {
        this.activeFetches.delete(activeFetch);
      }
    });
  }

  private async downloadFile(file: CloudFile, signal: AbortSignal): Promise<string> {
    const { database } = this.dependencies;
    const { id, name, sizeBytes, role } = file;
    const key = getDownloadKey(file);
    const fileName = toLocalFileName(name);
    const destinationUri = this.getDirectoryUri(key) + fileName;

    throwIfAborted(signal);
    await queries.upsertPartialDownload(database, {
      ...key,
      sizeBytes,
      isOwned: role === 'owner',
      needsPreview: needsPreview(file),
    });
    try {
      await downloadVerifiedFile(this.dependencies, {
        path: `/files/${id}/content`,
        sha256: key.sha256,
        sizeBytes,
        destinationUri,
        signal,
        // Callers that wait for the item's lock see this download's progress too.
        onProgress: (bytes) => this.listFetches(id).forEach((fetch) => fetch.onProgress?.(bytes)),
      });
    } catch (error) {
      await this.recordPartialSize(key);
      throw error;
    }
    throwIfAborted(signal);
    await queries.markDownloadUsed(database, key, fileName);

    for (const version of await queries.selectDownloadsOfItems(database, [id])) {
      if (version.sha256 !== key.sha256) await this.deleteDownload(version);
    }
    this.publishChange();
    return destinationUri;
  }

  /** Otherwise failing to open one large file would evict the rest of the cache. */
  private async recordPartialSize(key: queries.DownloadKey): Promise<void> {
    const { database, fileSystem } = this.dependencies;
    const entries = await fileSystem.listDirectory(this.getDirectoryUri(key));
    const sizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
    await queries.updateDownloadSize(database, key, sizeBytes);
    this.publishChange();
  }

  /** A file larger than the whole cache is still being fetched here, so it stays until the next. */
  private async evictExcess(): Promise<void> {
    const { database, maxBytes = MAX_CACHE_BYTES } = this.dependencies;
    await this.deleteIdleDownloads(await queries.selectExcessDownloads(database, maxBytes));
  }

  private async deleteIdleDownloads(keys: queries.DownloadKey[]): Promise<void> {
    const idleKeys = keys.filter(({ itemId }) => this.listFetches(itemId).length === 0);
    if (idleKeys.length > 0) await this.deleteDownloads(idleKeys);
  }

  private async deleteDownloads(keys: queries.DownloadKey[]): Promise<void> {
    for (const key of keys)
      await this.itemLocks.runTask(key.itemId, () => this.deleteDownload(key));
    this.publishChange();
  }

  private async deleteDownload(key: queries.DownloadKey): Promise<void> {
    await this.dependencies.fileSystem.deleteEntry(this.getDirectoryUri(key));
    await queries.deleteDownload(this.dependencies.database, key);
  }

  private listFetches(itemId: string): ActiveFetch[] {
    return [...this.activeFetches].filter((fetch) => fetch.itemId === itemId);
  }

  private getDirectoryUri(key: queries.DownloadKey): string {
    return this.dependencies.directoryUri + getDownloadPath(key);
  }

  private publishChange(): void {
    this.store.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}

/** The directory of one download, relative to the cache's directory. */
export function getDownloadPath({ itemId, sha256 }: queries.DownloadKey): string {
  return `${itemId}-${sha256}/`;
}

function getDownloadKey({ id, sha256 }: CloudFile): queries.DownloadKey {
  if (sha256 === null) throw new TypeError(`Item ${id} has no sha256, so it is not a file`);
  return { itemId: id, sha256 };
}
