import type { CleanupItem } from '../../database/queries/cleanup-items';

export type SkipReason =
  | 'not_backed_up'
  /** Some of its resources have no cloud copy, such as the video of a Live Photo. */
  | 'partly_backed_up'
  | 'burst_incomplete'
  /** Under limited photo access, a burst may have frames that the app cannot list. */
  | 'burst_hidden'
  | 'edited'
  | 'trashed'
  | 'purged'
  | 'corrupt'
  /** Its cloud copy is encrypted in the private area, so the server cannot verify it. */
  | 'locked'
  | 'unreadable'
  /** The server did not finish re-reading its cloud copy. */
  | 'unverified'
  | 'declined'
  | 'deletion_failed';

export interface SkippedItem {
  item: CleanupItem;
  reason: SkipReason;
  /** The hashes of its resources, as read during the run. */
  hashes: string[];
}

export interface CleanupResult {
  removedCount: number;
  /** The part of `removedCount` that was in the media library. */
  removedAssetCount: number;
  freedBytes: number;
  skippedItems: SkippedItem[];
  /** Removed items whose cloud copy was purged meanwhile: the dialog outlasted the server's hold. */
  lostCount: number;
  /** Removed items that changed while the dialog was open. The cloud has their earlier version. */
  outdatedItems: CleanupItem[];
}

export interface CleanupProgress {
  step: 'hashing' | 'verifying' | 'deleting';
  /** The share of the whole run, from 0 to 1. */
  fraction: number;
}

export interface RunOptions {
  signal: AbortSignal;
  onProgress?: (progress: CleanupProgress) => void;
}
