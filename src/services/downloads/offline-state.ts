import type { PinTotals } from '../../database/queries/offline-items';
import type { FileItem } from '../files/file-item';

export type Pin = PinTotals<FileItem>;

export interface OfflineState {
  /** Folders first, then by name. */
  pins: readonly Pin[];
  /** Why some of a pin's files could not be downloaded by the latest sync. */
  errorsByPinId: Partial<Record<string, Error>>;
  /** While true, only the pins that the user has just asked for are listed and downloaded. */
  isWaitingForWifi: boolean;
  /** The pins that the user has asked for since their last sync. */
  requestedPinIds: readonly string[];
  /** Increases after any change to a pin or a download. */
  revision: number;
  /** Increases after the pinned folders have been listed again. */
  listingRevision: number;
}

export function isPinDeferred(state: OfflineState, pinId: string): boolean {
  return state.isWaitingForWifi && !state.requestedPinIds.includes(pinId);
}
