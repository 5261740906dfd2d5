import type { IconName } from '../../components/Icon';
import { formatDate, formatMonth } from '../../lib/format-date';
import type { Tile } from '../../services/photos/timeline';
import {
  type CloudItem,
  createCloudItem,
  type LibraryItem,
} from '../../services/viewer/viewer-item';
import type { TileState } from '../../state/photos';

export const STATE_ICONS: Record<TileState, IconName> = {
  backed_up: 'checkmark',
  cloud_only: 'cloud',
  damaged: 'alert',
  queued: 'arrow-up',
  checking: 'ellipsis-horizontal',
  not_backed_up: 'cloud-offline-outline',
};

/** `month` is YYYY-MM. Its middle falls in the same month in every time zone. */
export function formatTimelineMonth(month: string): string {
  return formatMonth(`${month}-15`);
}

/** The date at the place of capture, whatever the phone's time zone is. */
export function formatCaptureDate({ localTime }: Tile): string {
  const date = new Date(localTime);
  return formatDate(new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()));
}

export function toViewerItem(tile: Tile): CloudItem | LibraryItem {
  return tile.asset ? { source: 'library', ...tile.asset } : createCloudItem(tile.file);
}
