import { isPhotoOrVideo } from '../../services/viewer/item-format';
import type { ViewerItem } from '../../services/viewer/viewer-item';

export type PageDirection = 'previous' | 'next';

export interface PagerPosition<Item> {
  index: number;
  previousItem?: Item;
  nextItem?: Item;
}

/** Locates `itemId` among the photos and videos of `items`. Any other file has no neighbors. */
export function getPagerPosition<Item extends ViewerItem>(
  items: readonly Item[],
  itemId: string,
): PagerPosition<Item> {
  const mediaItems = items.filter(isPhotoOrVideo);
  const index = mediaItems.findIndex(({ id }) => id === itemId);
  if (index < 0) return { index };
  return { index, previousItem: mediaItems[index - 1], nextItem: mediaItems[index + 1] };
}
