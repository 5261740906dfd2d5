import { createStore } from 'zustand/vanilla';

import type { DownloadCache } from './download-cache';
import { fetchVisibleItem, listDescendantPages } from './list-tree';
import { isPinDeferred, type OfflineState } from './offline-state';
import { needsPreview } from './preview-download';
import { TransferError } from './transfer-error';
import type { ApiClient } from '../../api/client';
import { ApiError } from '../../api/errors';
import { RetryingTask } from '../../api/retrying-task';
import type { Schemas } from '../../api/types';
import type { Database } from '../../database/database';
import { markPreviewUnavailable } from '../../database/queries/downloads';
import * as queries from '../../database/queries/offline-items';
import { AbortError, throwIfAborted } from '../../lib/abort';
import { forEachConcurrently } from '../../lib/concurrency';
import { runWithStallTimeout } from '../../lib/stall-timeout';
import { ThrottledTask } from '../../lib/throttled-task';
import { ContentError } from '../files/content-error';
import type { FileItem } from '../files/file-item';

const DOWNLOAD_CONCURRENCY = 4;
const REFRESH_DELAY_MS = 300;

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
    isWaitingForWifi: false,
    requestedPinIds: [],
    revision: 0,
    listingRevision: 0,
  }));
  private readonly syncTask = new RetryingTask('Offline sync', () => this.syncPins());
  private readonly publishTask = new ThrottledTask(async () => {
    const pins = await queries.selectPins<FileItem>(this.dependencies.database);
    this.store.setState(({ revision }) => ({ pins, revision: revision + 1 }));
  }, REFRESH_DELAY_MS);
  private syncController = new AbortController();
  private hasSyncedAllPins = false;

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
    this.markRequested(items.map(({ id }) => id));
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

  setWaitingForWifi(isWaitingForWifi: boolean): void {
    if (isWaitingForWifi === this.store.getState().isWaitingForWifi) return;
    this.store.setState({ isWaitingForWifi });
    if (isWaitingForWifi) this.syncController.abort();
  }

  /** Syncs every pin at the user's request, so it does not wait for Wi-Fi. */
  runSync(): Promise<void> {
    this.markRequested(this.listPinIds());
    return this.syncTask.run();
  }

  requestSync(): void {
    this.syncTask.runInBackground();
  }

  /** Skips listing every pin again when the change feed is enough to keep all of them current. */
  resumeSync(): void {
    const { pins } = this.store.getState();
    const hasStalePin = pins.some(({ item, isComplete }) => !isComplete || item.role !== 'owner');
    if (hasStalePin || !this.hasSyncedAllPins) this.requestSync();
  }

  async dispose(): Promise<void> {
    this.syncController.abort();
    await this.syncTask.dispose();
    await this.publishTask.dispose();
  }

  private listPinIds(): string[] {
    return this.store.getState().pins.map(({ item }) => item.id);
  }

  private markRequested(pinIds: readonly string[]): void {
    this.store.setState((state) => ({ requestedPinIds: [...state.requestedPinIds, ...pinIds] }));
  }

  private async syncPins(): Promise<void> {
    const allPinIds = this.listPinIds();
    if (allPinIds.length === 0) return;
    // A deferred pin keeps its old listing, which names the versions that are on the phone.
    const pinIds = allPinIds.filter((pinId) => !isPinDeferred(this.store.getState(), pinId));
    this.syncController = new AbortController();
    const { signal } = this.syncController;
    this.hasSyncedAllPins = false;

    for (const pinId of allPinIds) {
      const item = await this.fetchOrEvictPin(pinId, signal);
      if (item && pinIds.includes(pinId)) await this.refreshListing(item, signal);
    }
    await this.refreshStore();
    this.store.setState(({ revision }) => ({ errorsByPinId: {}, listingRevision: revision }));
    // Previews come last, so that a slow conversion delays no file.
    for (const part of ['file', 'preview'] as const) {
      for (const pinId of pinIds) await this.downloadMissingParts(pinId, part, signal);
    }
    await this.refreshStore();

    throwIfAborted(signal);
    this.hasSyncedAllPins = pinIds.length === allPinIds.length;
    this.store.setState(({ requestedPinIds }) => ({
      requestedPinIds: requestedPinIds.filter((pinId) => !pinIds.includes(pinId)),
    }));
  }

  /** Returns null after evicting a pin that the account can no longer see. */
  private async fetchOrEvictPin(pinId: string, signal: AbortSignal): Promise<FileItem | null> {
    const { api, downloads, waitForCreation } = this.dependencies;
    await waitForCreation(pinId);
    const item = await fetchVisibleItem(api, pinId, signal);
    if (!item) await downloads.evictItems([pinId]);
    return item;
  }

  private async refreshListing(item: FileItem, signal: AbortSignal): Promise<void> {
    const { api, database } = this.dependencies;
    const pages = item.kind === 'folder' ? await listDescendantPages(api, item.id, signal) : [];
    await queries.replaceOfflineItems(database, item.id, [[item], ...pages]);
  }

  private async downloadMissingParts(
    pinId: string,
    part: 'file' | 'preview',
    signal: AbortSignal,
  ): Promise<void> {
    const { database, downloads } = this.dependencies;
    const files = await queries.selectMissingFiles<FileItem>(database, pinId);
    const options = { concurrency: DOWNLOAD_CONCURRENCY, signal };

    await forEachConcurrently(files, options, async (file, fileSignal) => {
      if (!(await queries.hasOfflineItem(database, [file.id]))) return;
      try {
        if (part === 'file') await downloads.fetchFile(file, { signal: fileSignal });
        else await this.downloadPreview(file, fileSignal);
      } catch (error) {
        // Unpinning or evicting a file aborts its download.
        if (error instanceof AbortError) return;
        if (!(error instanceof ApiError || error instanceof TransferError)) throw error;
        const { errorsByPinId } = this.store.getState();
        this.store.setState({ errorsByPinId: { ...errorsByPinId, [pinId]: error } });
      }
    });
  }

  private async downloadPreview(file: FileItem, signal: AbortSignal): Promise<void> {
    const { database, downloads } = this.dependencies;
    // A file can lose its office extension after its download.
    if (!needsPreview(file)) return markPreviewUnavailable(database, file.id);
    try {
      // Without the timeout, a stopped worker on the server would block every later sync.
      await runWithStallTimeout((options) => downloads.fetchPreview(file, options), { signal });
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      await markPreviewUnavailable(database, file.id);
    }
  }
}
