import { createStore } from 'zustand/vanilla';

import type { DownloadCache } from './download-cache';
import { fetchVisibleItem, listDescendantPages } from './list-tree';
import { TransferError } from './transfer-error';
import type { ApiClient } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import type { Database } from '../../database/database';
import * as queries from '../../database/queries/offline-items';
import { AbortError } from '../../lib/abort';
import { forEachConcurrently } from '../../lib/concurrency';
import { ThrottledTask } from '../../lib/throttled-task';
import type { FileItem } from '../files/file-item';
import { RetryingTask } from '../sync/retrying-task';

const DOWNLOAD_CONCURRENCY = 4;
const REFRESH_DELAY_MS = 300;

export type Pin = queries.PinTotals<FileItem>;

export interface OfflineState {
  /** Folders first, then by name. */
  pins: readonly Pin[];
  /** Why some of a pin's files could not be downloaded by the latest sync. */
  errorsByPinId: Partial<Record<string, Error>>;
  /** Increases after any change to a pin or a download. */
  revision: number;
  /** Increases after the pinned folders have been listed again. */
  listingRevision: number;
}

interface OfflineDependencies {
  api: ApiClient;
  database: Database;
  downloads: DownloadCache;
  /** Resolves once the server has the folder, if it was created offline. */
  waitForCreation: (folderId: string) => Promise<void>;
}

/** Keeps current copies of pinned files and folders, which users know as "Available offline". */
export class OfflineFiles {
  readonly store = createStore<OfflineState>(() => ({
    pins: [],
    errorsByPinId: {},
    revision: 0,
    listingRevision: 0,
  }));
  private readonly syncTask = new RetryingTask('Offline sync', (signal) => this.syncPins(signal));
  private readonly publishTask = new ThrottledTask(async () => {
    const pins = await queries.selectPins<FileItem>(this.dependencies.database);
    this.store.setState(({ revision }) => ({ pins, revision: revision + 1 }));
  }, REFRESH_DELAY_MS);
  private hasSyncSucceeded = false;

  constructor(private readonly dependencies: OfflineDependencies) {}

  refreshStore(): Promise<void> {
    return this.publishTask.runNow();
  }

  scheduleRefresh(): void {
    this.publishTask.scheduleRun();
  }

  async pinItems(items: readonly FileItem[]): Promise<void> {
    await this.dependencies.database.runTransaction(async (transaction) => {
      for (const item of items) await queries.upsertOfflineItems(transaction, item.id, [item]);
    });
    await this.refreshStore();
    this.requestSync();
  }

  async unpinItems(itemIds: readonly string[]): Promise<void> {
    const { database, downloads } = this.dependencies;
    const unpinnedIds = await Promise.all(itemIds.map((id) => queries.deletePin(database, id)));
    await this.refreshStore();
    await downloads.deleteCopies(unpinnedIds.flat());
  }

  listChildren(folderId: string): Promise<FileItem[]> {
    return queries.selectOfflineChildren(this.dependencies.database, folderId);
  }

  /** Evicts what was purged or locked, and syncs if a change lies inside a pin. */
  async applyChanges(changes: Schemas['Change'][]): Promise<void> {
    const { database, downloads } = this.dependencies;
    const affectedIds = changes.flatMap(({ itemId, item }) => [itemId, item?.parentId ?? itemId]);
    const isPinAffected = await queries.hasOfflineItem(database, affectedIds);
    const removedIds = changes.filter(({ item }) => item === null).map(({ itemId }) => itemId);
    if (removedIds.length > 0) await downloads.evictItems(removedIds);
    if (isPinAffected) this.requestSync();
  }

  runSync(): Promise<void> {
    return this.syncTask.run();
  }

  requestSync(): void {
    this.syncTask.runInBackground();
  }

  /** Skips listing every pin again when the change feed is enough to keep all of them current. */
  resumeSync(): void {
    const { pins } = this.store.getState();
    const hasStalePin = pins.some(({ item, isComplete }) => !isComplete || item.role !== 'owner');
    if (hasStalePin || !this.hasSyncSucceeded) this.requestSync();
  }

  async dispose(): Promise<void> {
    await this.syncTask.dispose();
    await this.publishTask.dispose();
  }

  private async syncPins(signal: AbortSignal): Promise<void> {
    const pinIds = this.store.getState().pins.map(({ item }) => item.id);
    if (pinIds.length === 0) return;
    this.hasSyncSucceeded = false;
    for (const pinId of pinIds) await this.refreshListing(pinId, signal);
    await this.refreshStore();
    this.store.setState(({ revision }) => ({ errorsByPinId: {}, listingRevision: revision }));
    for (const pinId of pinIds) await this.downloadMissingFiles(pinId, signal);
    this.hasSyncSucceeded = true;
    await this.refreshStore();
  }

  private async refreshListing(pinId: string, signal: AbortSignal): Promise<void> {
    const { api, database, downloads } = this.dependencies;
    await this.dependencies.waitForCreation(pinId);
    const item = await fetchVisibleItem(api, pinId, signal);
    if (!item) return downloads.evictItems([pinId]);
    const pages = item.kind === 'folder' ? await listDescendantPages(api, pinId, signal) : [];
    await queries.replaceOfflineItems(database, pinId, [[item], ...pages]);
  }

  private async downloadMissingFiles(pinId: string, signal: AbortSignal): Promise<void> {
    const { database, downloads } = this.dependencies;
    const files = await queries.selectMissingFiles<FileItem>(database, pinId);
    const options = { concurrency: DOWNLOAD_CONCURRENCY, signal };

    await forEachConcurrently(files, options, async (file, fileSignal) => {
      if (!(await queries.hasOfflineItem(database, [file.id]))) return;
      try {
        await downloads.fetchFile(file, { signal: fileSignal });
      } catch (error) {
        // Unpinning or evicting a file aborts its download.
        if (error instanceof AbortError) return;
        if (!(error instanceof ApiError || error instanceof TransferError)) throw error;
        const { errorsByPinId } = this.store.getState();
        this.store.setState({ errorsByPinId: { ...errorsByPinId, [pinId]: error } });
      }
    });
  }
}
