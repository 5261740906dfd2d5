import type { Schemas } from '../../api/types';
import type { MediaAsset } from '../../interfaces/media-library';

const MAX_ITEMS_PER_SIDE = 500;

export interface ContentOptions {
  signal: AbortSignal;
  onProgress?: (writtenBytes: number) => void;
}

interface BaseItem {
  /** Unique among the items of one viewer. */
  id: string;
  name: string;
  sizeBytes: number;
}

export interface CloudItem extends BaseItem {
  source: 'cloud';
  file: Schemas['FileItemResponse'];
}

/** A photo or video in the phone's library. Its `id` is the asset id. */
export interface LibraryItem extends BaseItem {
  source: 'library';
  mediaType: MediaAsset['mediaType'];
}

/** Content that is a file only while it is on screen: a ZIP entry or a locked file. */
export interface TemporaryItem extends BaseItem {
  source: 'temporary';
  thumbnailUri?: string;
  /** The viewer deletes `destinationUri` afterwards, also when this rejects. */
  writeContent(destinationUri: string, options: ContentOptions): Promise<void>;
}

export type ViewerItem = CloudItem | LibraryItem | TemporaryItem;

export function createCloudItem(file: Schemas['FileItemResponse']): CloudItem {
  return { source: 'cloud', id: file.id, name: file.name, sizeBytes: file.sizeBytes, file };
}

/** Changes when the item's bytes do, and not when it is renamed. */
export function getContentKey(item: ViewerItem): string {
  return item.source === 'cloud' ? `${item.id}/${item.file.sha256}` : item.id;
}

/** Bounds the work of opening the viewer from a list of any length. */
export function sliceNearbyItems<Item>(items: readonly Item[], index: number): Item[] {
  return items.slice(Math.max(0, index - MAX_ITEMS_PER_SIDE), index + MAX_ITEMS_PER_SIDE + 1);
}
