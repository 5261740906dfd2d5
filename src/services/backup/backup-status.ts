import { type BackupConditions, type BlockReason, findBlockReason } from './backup-conditions';
import type { InterruptionReason } from './run-outcome';
import type { BackupTotals } from '../../database/queries/backup-items';
import type { LibraryState } from '../library/library-service';

export type PauseReason = BlockReason | InterruptionReason | 'quota' | 'no_albums';

/**
 * Only `complete` means that everything is backed up. With an empty queue, `incomplete` has skipped
 * items, and `limited` cannot see the whole library.
 */
type BackupPhase =
  | { state: 'paused'; pauseReason: PauseReason }
  | {
      state: 'off' | 'scanning' | 'running' | 'incomplete' | 'limited' | 'complete';
      pauseReason: null;
    };

export type BackupStatus = BackupPhase & {
  totalCount: number;
  verifiedCount: number;
  queuedCount: number;
  /** The items that are neither verified nor queued. */
  skippedCount: number;
  /** The part of `skippedCount` whose owner trashed or deleted the cloud copy. */
  removedCount: number;
  totalBytes: number;
  /** What the queued items have left to send. */
  remainingBytes: number;
  /** The share of `totalBytes` that the server has, from 0 to 1. */
  progress: number;
  remainingSeconds: number | null;
  /** Changes whenever the item lists may have changed. */
  revision: number;
};

export interface StatusInputs {
  conditions: BackupConditions;
  totals: BackupTotals;
  scanState: LibraryState['scanState'];
  /** Why the last run ended early. */
  interruption: InterruptionReason | null;
  bytesPerSecond: number | null;
  revision: number;
}

/** These never clear by themselves, so they are shown even when the queue is empty. */
const USER_ACTION_REASONS: readonly BlockReason[] = ['permission', 'location_access', 'user'];

export function deriveBackupStatus(inputs: StatusInputs): BackupStatus {
  const { totals, bytesPerSecond, revision } = inputs;
  const { totalCount, verifiedCount, queuedCount, removedCount, totalBytes } = totals;
  const phase = derivePhase(inputs);
  const remainingBytes = totals.queuedBytes - totals.uploadedBytes;
  const hasEstimate = phase.state === 'running' && bytesPerSecond !== null;
  return {
    ...phase,
    totalCount,
    verifiedCount,
    queuedCount,
    skippedCount: totalCount - verifiedCount - queuedCount,
    removedCount,
    totalBytes,
    remainingBytes,
    progress: totalBytes > 0 ? (totals.verifiedBytes + totals.uploadedBytes) / totalBytes : 0,
    remainingSeconds: hasEstimate ? Math.ceil(remainingBytes / bytesPerSecond) : null,
    revision,
  };
}

/** An item that its owner removed from the cloud is skipped, but has not failed. */
export function hasFailedItems(status: BackupStatus): boolean {
  return status.skippedCount > status.removedCount;
}

function derivePhase({ conditions, totals, scanState, interruption }: StatusInputs): BackupPhase {
  // With backup off, the only items are those that the user requested one by one.
  if (!conditions.settings.isEnabled && totals.totalCount === 0) return createPhase('off');

  const blockReason = findBlockReason(conditions);
  if (blockReason && USER_ACTION_REASONS.includes(blockReason)) return createPause(blockReason);
  if (totals.queuedCount > 0) {
    const pauseReason = blockReason ?? interruption;
    return pauseReason ? createPause(pauseReason) : createPhase('running');
  }

  if (totals.overQuotaCount > 0) return createPause('quota');
  if (scanState === 'failed') return createPause('error');
  if (scanState !== 'finished') return createPhase('scanning');
  if (totals.verifiedCount < totals.totalCount) return createPhase('incomplete');
  if (conditions.permission.access === 'limited') return createPhase('limited');
  if (totals.albumCount === 0) return createPause('no_albums');
  return createPhase('complete');
}

function createPhase(state: Exclude<BackupPhase['state'], 'paused'>): BackupPhase {
  return { state, pauseReason: null };
}

function createPause(pauseReason: PauseReason): BackupPhase {
  return { state: 'paused', pauseReason };
}
