import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getPagerPosition } from './pager-position';
import { hasErrorCode } from '../../api/errors';
import type { MainStackParams } from '../../navigation/routes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import {
  type CloudItem,
  createCloudItem,
  type LibraryItem,
} from '../../services/viewer/viewer-item';
import { useItemDetailsQuery } from '../../state/files';

type Item = CloudItem | LibraryItem;

interface ViewerSelection {
  items: Item[];
  item: Item;
  selectItem: (item: Item) => void;
  /** Moves on to a neighbor, or closes the viewer if there is none. */
  removeItem: () => void;
}

/** The item on screen. A cloud file follows its renames and edits, and closes when access ends. */
export function useViewerSelection(params: MainStackParams['Viewer']): ViewerSelection {
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  const [{ items, itemId }, setSelection] = useState(params);
  const listedItem = items.find(({ id }) => id === itemId);
  if (!listedItem) throw new Error(`itemId ${itemId} is not in items`);

  const detailsQuery = useItemDetailsQuery(listedItem.source === 'cloud' ? itemId : null);
  const isGone = hasErrorCode(detailsQuery.error, 'not_found');
  useEffect(() => {
    if (isGone && isFocused) navigation.goBack();
  }, [isGone, isFocused, navigation]);

  function removeItem() {
    const { previousItem, nextItem } = getPagerPosition(items, itemId);
    const neighbor = nextItem ?? previousItem;
    if (!neighbor) return navigation.goBack();
    setSelection({ items: items.filter(({ id }) => id !== itemId), itemId: neighbor.id });
  }

  // Cached details can be older than the listing that opened the viewer.
  const details = detailsQuery.data;
  const areDetailsCurrent =
    details && listedItem.source === 'cloud' && details.version >= listedItem.file.version;
  return {
    items,
    item: areDetailsCurrent ? createCloudItem(details) : listedItem,
    selectItem: ({ id }) => setSelection({ items, itemId: id }),
    removeItem,
  };
}
