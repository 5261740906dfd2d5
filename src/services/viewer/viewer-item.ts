import type { Schemas } from '../../api/types';
import type { MediaAsset } from '../../interfaces/media-library';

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
