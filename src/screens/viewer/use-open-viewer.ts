import { useCallback } from 'react';

import { useMainNavigation } from '../../navigation/use-main-navigation';
import {
  type CloudItem,
  type LibraryItem,
  sliceNearbyItems,
} from '../../services/viewer/viewer-item';

type OpenViewer = (items: readonly (CloudItem | LibraryItem)[], itemId: string) => void;

/** Returns a function that shows `itemId` and lets the user swipe through its neighbors. */
export function useOpenViewer(): OpenViewer {
  const navigation = useMainNavigation();
  return useCallback(
    (items, itemId) => {
      const index = items.findIndex((item) => item.id === itemId);
      navigation.navigate('Viewer', { items: sliceNearbyItems(items, index), itemId });
    },
    [navigation],
  );
}
