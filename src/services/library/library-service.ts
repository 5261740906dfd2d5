import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { hashAssets, type HashingDependencies, type HashingResult } from './hash-assets';
import { HashStateTracker } from './hash-state-tracker';
import { scanLibrary } from './scan-library';
import type { ApiClient } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import { type AlbumSummary, selectAlbums } from '../../database/queries/albums';
import { type CleanupItem, selectLargestAssets } from '../../database/queries/cleanup-items';
import { selectIndexedHashes } from '../../database/queries/hash-states';
import {
  type LibraryTotals,
  type SelectionTotals,
  selectLibraryTotals,
  selectSelectionTotals,
} from '../../database/queries/library-totals';
import { selectUnhashedAssetsBySize } from '../../database/queries/match-candidates';
import { selectAssetHashes } from '../../database/queries/resource-hashes';
import type { MediaAsset, MediaPermission } from '../../interfaces/media-library';
import { AbortError, throwIfAborted } from '../../lib/abort';
import { CoalescingTask } from '../../lib/coalescing-task';
import { canHashAssets } from '../media-permission';

/** Subscribers read the whole index after each revision, so long work publishes at this interval. */
const REVISION_INTERVAL_MS = 2_000;

export interface LibraryState {
  /** Null until the first scan has read it. */
  permission: MediaPermission | null;
  scanState: 'pending' | 'scanning' | 'finished' | 'failed';
  /** The library has changed since the last scan started. */
  hasUnscannedChanges: boolean;
  /** The number of assets that the last complete scan listed. */
  assetCount: number;
  /** Changes when a scan or `refreshCloudStates` has written to the index. */
  revision: number;
}

interface LibraryDependencies extends HashingDependencies {
  api: ApiClient;
}

/** The index of all the phone's photos and videos, with their hashes and cloud states. */
export class LibraryService {
  readonly store = createStore<LibraryState>(() => ({
    permission: null,
    scanState: 'pending',
    hasUnscannedChanges: false,
    assetCount: 0,
    revision: 0,
  }));
  readonly hashStates: HashStateTracker;
  private readonly scanTask = new CoalescingTask(() => this.runScan());
  private readonly lifetime = new AbortController();
  private lastPublishedAt = 0;

  constructor(private readonly dependencies: LibraryDependencies) {
    const { api, database } = dependencies;
    // Each finished upload queues a transaction here, and screens must not wait behind them.
    this.hashStates = new HashStateTracker(database.createPriorityView('low'), api);
  }

  /** Call for a change whose scan may be postponed. */
  recordUnscannedChange(): void {
    if (this.store.getState().hasUnscannedChanges) return;
    this.store.setState({ hasUnscannedChanges: true });
  }

  /** Reads the permission and updates the index. A failure is reported through `scanState`. */
  scan(): Promise<void> {
    return this.scanTask.requestRun();
  }

  /** Shows the system prompt, and starts a scan without waiting for it. */
  async requestPermission(): Promise<MediaPermission> {
    const permission = await this.dependencies.mediaLibrary.requestPermission();
    this.store.setState({ permission, scanState: 'scanning' });
    void this.scan();
    return permission;
  }

  async refreshPermission(): Promise<MediaPermission> {
    const permission = await this.dependencies.mediaLibrary.getPermission();
    if (!shallow(permission, this.store.getState().permission)) this.store.setState({ permission });
    return permission;
  }

  /** Only full access has albums. */
  async listAlbums(): Promise<AlbumSummary[]> {
    const hasFullAccess = this.store.getState().permission?.access === 'full';
    return hasFullAccess ? selectAlbums(this.dependencies.database) : [];
  }

  getLibraryTotals(): Promise<LibraryTotals> {
    return selectLibraryTotals(this.dependencies.database);
  }

  listLargestAssets(mediaType: MediaAsset['mediaType'], limit: number): Promise<CleanupItem[]> {
    return selectLargestAssets(this.dependencies.database, mediaType, limit);
  }

  getSelectionTotals(albumIds: readonly string[]): Promise<SelectionTotals> {
    return selectSelectionTotals(this.dependencies.database, albumIds);
  }

  /** Hashes those of `assetIds` that have no hashes yet. It starts no batch after `maxDurationMs`. */
  hashAssets(
    assetIds: readonly string[],
    signal: AbortSignal,
    maxDurationMs = Infinity,
  ): Promise<HashingResult> {
    return hashAssets(this.dependencies, assetIds, { signal, maxDurationMs });
  }

  /**
   * Backup hashes only its albums. This hashes the other assets that may be copies of files with
   * `sizesBytes`, and does nothing if the permission does not allow it.
   */
  async hashAssetsBySize(sizesBytes: readonly number[], signal: AbortSignal): Promise<void> {
    if (!canHashAssets(await this.refreshPermission())) return;
    const assetIds = await selectUnhashedAssetsBySize(this.dependencies.database, sizesBytes);
    await this.hashAssets(assetIds, signal);
  }

  /** Hashes the assets and asks the server for their cloud states, if the permission allows it. */
  async checkAssets(
    assetIds: readonly string[],
    signal: AbortSignal,
    onProgress?: (checkedCount: number) => void,
  ): Promise<void> {
    if (!canHashAssets(await this.refreshPermission())) return;
    const { database } = this.dependencies;
    let checkedCount = 0;
    while (checkedCount < assetIds.length) {
      onProgress?.(checkedCount);
      const batch = assetIds.slice(checkedCount, checkedCount + MAX_ITEMS_PER_REQUEST);
      const { attemptedIds } = await this.hashAssets(batch, signal, REVISION_INTERVAL_MS);
      await this.hashStates.lookUpHashes(await selectAssetHashes(database, attemptedIds), signal);
      checkedCount += attemptedIds.length;
      this.publishRevision();
    }
  }

  /** Call after cloud files changed: with their hashes, or with `'all'` if those are not known. */
  async refreshCloudStates(hashes: readonly string[] | 'all'): Promise<void> {
    const { signal } = this.lifetime;
    if (hashes === 'all') {
      await this.hashStates.lookUpStaleHashes(0, signal);
    } else {
      const indexedHashes = await selectIndexedHashes(this.dependencies.database, hashes);
      await this.hashStates.lookUpHashes(indexedHashes, signal);
    }
    this.publishRevision();
  }

  async dispose(): Promise<void> {
    this.lifetime.abort();
    await this.scanTask.waitUntilIdle();
  }

  private async runScan(): Promise<void> {
    const { signal } = this.lifetime;
    const onProgress = () => {
      if (Date.now() - this.lastPublishedAt >= REVISION_INTERVAL_MS) this.publishRevision();
    };
    try {
      throwIfAborted(signal);
      this.store.setState({ scanState: 'scanning', hasUnscannedChanges: false });
      const { access } = await this.refreshPermission();
      let assetCount = 0;
      if (access === 'full' || access === 'limited') {
        assetCount = await scanLibrary({ ...this.dependencies, access, signal, onProgress });
      }
      this.publishRevision({ scanState: 'finished', assetCount });
    } catch (error) {
      if (error instanceof AbortError) return;
      console.error('Media library scan failed', error);
      this.publishRevision({ scanState: 'failed' });
    }
  }

  private publishRevision(changes?: Partial<LibraryState>): void {
    this.lastPublishedAt = Date.now();
    this.store.setState(({ revision }) => ({ ...changes, revision: revision + 1 }));
  }
}
