import { createStore } from 'zustand/vanilla';

import { resolveSavablePhotos } from './savable-photo';
import { isStorageFullError, PhotoAccessError } from './save-errors';
import { saveQueuedPhotos, type SaveRunDependencies } from './save-run';
import { IDLE_SAVE_STATUS } from './save-status';
import { RetryingTask } from '../../api/retrying-task';
import * as queries from '../../database/queries/save-queue';
import type { TileFilter } from '../../database/queries/timeline-selection';
import { Semaphore } from '../../lib/semaphore';
import type { FileItem } from '../files/file-item';

export type SaveRequest = { files: readonly FileItem[] } | { tiles: TileFilter };

/** Copies cloud photos into the phone's library. The queue is stored, so it survives a restart. */
export class SaveQueue {
  readonly store = createStore(() => IDLE_SAVE_STATUS);
  private saveTask = this.createSaveTask();
  private readonly queueLock = new Semaphore(1);

  constructor(private readonly dependencies: SaveRunDependencies) {}

  /** Resolves once the photos are queued. They join a save that is in progress. */
  async enqueue(request: SaveRequest): Promise<void> {
    const { api, database } = this.dependencies;
    const photos = 'files' in request ? await resolveSavablePhotos(api, request.files) : [];
    await this.changeQueue(async () => {
      const { queued } = await queries.selectSaveCounts(database);
      if (queued === 0) await queries.clearSaveQueue(database);
      if ('tiles' in request) await queries.insertQueuedTiles(database, request.tiles);
      else await queries.insertQueuedPhotos(database, photos);
    });
  }

  /** Continues a stored or paused queue. */
  resume(): Promise<void> {
    return this.queueLock.runTask(() => this.publishAndRun());
  }

  /** Like `resume`, but also queues the failed photos again. */
  retry(): Promise<void> {
    return this.changeQueue(() => queries.requeueFailedSaves(this.dependencies.database));
  }

  /** Stops saving and forgets the results. Photos that were saved stay on the phone. */
  clear(): Promise<void> {
    const { adapters, database, directoryUri } = this.dependencies;
    const hasQueuedPhotos = this.store.getState().counts.queued > 0;
    this.store.setState(IDLE_SAVE_STATUS);
    return this.changeQueue(async () => {
      // A run with nothing left to save may still be marking its assets as backed up.
      if (hasQueuedPhotos) {
        await this.saveTask.dispose();
        this.saveTask = this.createSaveTask();
      }
      await queries.clearSaveQueue(database);
      await adapters.fileSystem.deleteEntry(directoryUri);
    });
  }

  dispose(): Promise<void> {
    return this.queueLock.runTask(() => this.saveTask.dispose());
  }

  private changeQueue(change: () => Promise<void>): Promise<void> {
    return this.queueLock.runTask(async () => {
      await change();
      await this.publishAndRun();
    });
  }

  private async publishAndRun(): Promise<void> {
    const counts = await queries.selectSaveCounts(this.dependencies.database);
    this.store.setState({ counts, pauseError: null });
    if (counts.queued > 0) this.saveTask.runInBackground();
  }

  private createSaveTask(): RetryingTask {
    return new RetryingTask('Save to phone', async (signal) => {
      // A locked screen suspends the app, and thousands of photos take hours.
      const { wakeLock } = this.dependencies.adapters;
      try {
        await wakeLock.acquire();
        await saveQueuedPhotos(this.dependencies, {
          signal,
          onProgress: (displayHash, fraction) => this.publishProgress(displayHash, fraction),
          onSettled: (displayHash, state, error) => this.settlePhoto(displayHash, state, error),
        });
      } catch (error) {
        this.store.setState({ fractionsByHash: {}, pauseError: signal.aborted ? null : error });
        // Rethrowing schedules a retry, which cannot help until the user has acted.
        if (!isStorageFullError(error) && !(error instanceof PhotoAccessError)) throw error;
      } finally {
        await wakeLock.release();
      }
    });
  }

  private publishProgress(displayHash: string, fraction: number): void {
    this.store.setState(({ fractionsByHash }) => ({
      fractionsByHash: { ...fractionsByHash, [displayHash]: fraction },
      pauseError: null,
    }));
  }

  private async settlePhoto(
    displayHash: string,
    state: queries.SaveState,
    error: unknown,
  ): Promise<void> {
    const { database } = this.dependencies;
    await queries.updateSaveState(database, displayHash, state);
    const counts = await queries.selectSaveCounts(database);
    this.store.setState((status) => {
      const fractionsByHash = { ...status.fractionsByHash };
      delete fractionsByHash[displayHash];
      return {
        counts,
        fractionsByHash,
        pauseError: null,
        lastFailure: error ?? status.lastFailure,
      };
    });
  }
}
