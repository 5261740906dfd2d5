import { EMPTY_SAVE_COUNTS, type SaveCounts } from '../../database/queries/save-queue';

export interface SaveStatus {
  counts: SaveCounts;
  /** The downloaded fraction of each photo in progress, by its display hash. */
  fractionsByHash: Record<string, number>;
  /** Why the queued photos are waiting, or null while they are being saved. */
  pauseError: unknown;
  /** Why the latest failed photo failed. It does not outlive the process. */
  lastFailure: unknown;
}

export const IDLE_SAVE_STATUS: SaveStatus = {
  counts: EMPTY_SAVE_COUNTS,
  fractionsByHash: {},
  pauseError: null,
  lastFailure: null,
};

export function getTotalCount({ counts }: SaveStatus): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function getSavePhase(status: SaveStatus): 'idle' | 'saving' | 'paused' | 'finished' {
  if (status.counts.queued > 0) return status.pauseError ? 'paused' : 'saving';
  return getTotalCount(status) > 0 ? 'finished' : 'idle';
}

/** From 0 to 1. */
export function getSaveProgress(status: SaveStatus): number {
  const totalCount = getTotalCount(status);
  const settledCount = totalCount - status.counts.queued;
  const completedCount = Object.values(status.fractionsByHash).reduce(
    (sum, fraction) => sum + fraction,
    settledCount,
  );
  return totalCount === 0 ? 0 : completedCount / totalCount;
}
