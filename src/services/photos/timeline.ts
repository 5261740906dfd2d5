import { PhotoMirror } from './photo-mirror';
import type { ApiClient } from '../../api/client';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import type { Database } from '../../database/database';
import { selectMatchCandidates } from '../../database/queries/match-candidates';
import * as timelineQueries from '../../database/queries/timeline';
import * as selectionQueries from '../../database/queries/timeline-selection';
import { updateTimeline } from '../../database/queries/update-timeline';
import { splitIntoBatches } from '../../lib/batches';
import { CoalescingTask } from '../../lib/coalescing-task';
import type { BackupService } from '../backup/backup-service';
import type { FileItem } from '../files/file-item';
import type { LibraryService } from '../library/library-service';
import { canReadLibrary } from '../media-permission';
import type { Scheduler } from '../scheduler';
import type { ChangeFeed } from '../sync/change-feed';

/** A multiple of every column count, so that no row of the grid spans two pages. */
export const TILES_PER_PAGE = 120;
const NEIGHBORS_PER_SIDE = 250;

export type Tile = timelineQueries.TileRow<FileItem>;
type TileFilter = selectionQueries.TileFilter;

export interface TimelineOverview {
  /** Newest first. */
  months: timelineQueries.TimelineMonth[];
  totals: timelineQueries.TimelineTotals;
}

/** A snapshot, so that a confirmation covers exactly the photos that it counted. */
export interface PhotoDeletion {
  summary: selectionQueries.SelectionSummary;
  photos: selectionQueries.CloudPhotoKey[];
}

interface TimelineDependencies {
  api: ApiClient;
  backup: Pick<BackupService, 'backUpAssets' | 'statusStore'>;
  changeFeed: ChangeFeed;
  database: Database;
  library: LibraryService;
}

/** The photos of the phone and of the cloud in one list, each once. Reads need no network. */
export class Timeline {
  readonly mirror: PhotoMirror;
  private readonly database: Database;
  /** The overview and the visible pages are read together, and share one update. */
  private readonly updateTask = new CoalescingTask(() => this.applyChanges(this.database));

  constructor(private readonly dependencies: TimelineDependencies) {
    // A read waits for the operation in progress, never for queued backup, scan or sync work.
    this.database = dependencies.database.createPriorityView('high');
    this.mirror = new PhotoMirror(dependencies.api, dependencies.database);
    dependencies.changeFeed.addListener((changes) => this.mirror.recordChanges(changes));
  }

  /** Applies the changes of scans and backups as they happen, so that a read finds no backlog. */
  startScheduler(): Scheduler {
    const database = this.database.createPriorityView('low');
    const backgroundTask = new CoalescingTask(() =>
      this.applyChanges(database).catch((error: unknown) =>
        console.error('Timeline update failed', error),
      ),
    );
    // The status is published after every change to the library, and at intervals during a run.
    const { statusStore } = this.dependencies.backup;
    const unsubscribe = statusStore.subscribe(() => void backgroundTask.requestRun());
    return {
      stop() {
        unsubscribe();
        return backgroundTask.waitUntilIdle();
      },
    };
  }

  async getOverview(): Promise<TimelineOverview> {
    await this.updateTask.requestRun();
    const [months, totals] = await Promise.all([
      timelineQueries.selectTimelineMonths(this.database),
      timelineQueries.selectTimelineTotals(this.database),
    ]);
    return { months, totals };
  }

  async listTiles(month: string, pageIndex: number): Promise<Tile[]> {
    await this.updateTask.requestRun();
    const offset = pageIndex * TILES_PER_PAGE;
    return timelineQueries.selectTiles(this.database, { month, offset, limit: TILES_PER_PAGE });
  }

  /** Returns `tile` among the tiles around it, across months. */
  async listNeighbors(
    tile: timelineQueries.TilePosition,
    countPerSide = NEIGHBORS_PER_SIDE,
  ): Promise<Tile[]> {
    const tileIndex = await timelineQueries.selectTileIndex(this.database, tile);
    return timelineQueries.selectTiles(this.database, {
      month: null,
      offset: Math.max(0, tileIndex - countPerSide),
      limit: 2 * countPerSide + 1,
    });
  }

  /** Undefined unless exactly one tile is selected. */
  async findOnlySelectedTile(filter: TileFilter): Promise<Tile | undefined> {
    const [position, otherPosition] = await selectionQueries.selectSelectedPositions(
      this.database,
      filter,
      2,
    );
    if (!position || otherPosition) return undefined;
    const [tile] = await this.listNeighbors(position, 0);
    return tile;
  }

  getSelectionFlags(filter: TileFilter): Promise<selectionQueries.SelectionFlags> {
    return selectionQueries.selectSelectionFlags(this.database, filter);
  }

  /** Backup hashes only its albums. This checks the other assets that may be copies of a photo. */
  async checkPossibleCopies(signal: AbortSignal): Promise<void> {
    const { database, library } = this.dependencies;
    await library.checkAssets(await selectMatchCandidates(database), signal);
  }

  /** Resolves to the number of assets that were queued. */
  async backUpSelection(filter: TileFilter): Promise<number> {
    const assetIds = await selectionQueries.selectUnstoredAssetIds(this.database, filter);
    await this.dependencies.backup.backUpAssets(assetIds);
    return assetIds.length;
  }

  /** Null unless every selected tile has a cloud copy. */
  async findCloudFileIds(filter: TileFilter): Promise<string[] | null> {
    const summary = await selectionQueries.selectSelectionSummary(this.database, filter);
    if (summary.cloudCount < summary.tileCount) return null;
    return selectionQueries.selectCloudFileIds(this.database, filter);
  }

  prepareDeletion(filter: TileFilter): Promise<PhotoDeletion> {
    return this.database.runTransaction(async (transaction) => ({
      summary: await selectionQueries.selectSelectionSummary(transaction, filter),
      photos: await selectionQueries.selectCloudPhotoKeys(transaction, filter),
    }));
  }

  /** Moves the cloud copies to the trash. Copies on the phone stay. */
  trashPhotos(deletion: PhotoDeletion): Promise<void> {
    return this.postPhotoBatches('/photos/trash', deletion);
  }

  restorePhotos(deletion: PhotoDeletion): Promise<void> {
    return this.postPhotoBatches('/photos/restore', deletion);
  }

  private async postPhotoBatches(
    path: '/photos/trash' | '/photos/restore',
    { photos }: PhotoDeletion,
  ): Promise<void> {
    const { api, changeFeed } = this.dependencies;
    for (const batch of splitIntoBatches(photos, MAX_ITEMS_PER_REQUEST)) {
      await api.POST(path, { body: { assetKeys: batch.map(({ assetKey }) => assetKey) } });
      await this.mirror.recordChangedHashes(batch.map(({ displayHash }) => displayHash));
      changeFeed.requestPull();
    }
  }

  private async applyChanges(database: Database): Promise<void> {
    const { library } = this.dependencies;
    const permission = library.store.getState().permission ?? (await library.refreshPermission());
    await updateTimeline(database, canReadLibrary(permission));
  }
}
