import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { usePagerGesture } from './use-pager-gesture';
import type { ViewerProps } from './viewer-props';
import { ViewerPage } from './ViewerPage';
import { isPhotoOrVideo } from '../../services/viewer/file-format';
import { getContentKey, type ViewerItem } from '../../services/viewer/viewer-item';
import { spacing } from '../../theme/tokens';

type MediaPagerProps<Item extends ViewerItem> = Pick<
  ViewerProps<Item>,
  'item' | 'items' | 'onItemChange' | 'onClose'
>;

/** Swipes through photos and videos. Only the current page and its two neighbors are mounted. */
export function MediaPager<Item extends ViewerItem>({
  item,
  items,
  onItemChange,
  onClose,
}: MediaPagerProps<Item>): ReactNode {
  const mediaItems = useMemo(() => items.filter(isPhotoOrVideo), [items]);
  const index = mediaItems.findIndex(({ id }) => id === item.id);
  const previousItem = mediaItems[index - 1];
  const nextItem = mediaItems[index + 1];

  const { gesture, ...offsets } = usePagerGesture({
    index,
    hasPrevious: previousItem !== undefined,
    hasNext: nextItem !== undefined,
    onIndexChange: (nextIndex) => onItemChange(mediaItems[nextIndex] ?? item),
    onClose,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {[previousItem, item, nextItem].map(
          (pageItem, slotIndex) =>
            pageItem && (
              <PagerPage
                key={getContentKey(pageItem)}
                item={pageItem}
                index={index + slotIndex - 1}
                isActive={pageItem === item}
                {...offsets}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface PagerPageProps {
  item: ViewerItem;
  index: number;
  isActive: boolean;
  position: SharedValue<number>;
  dragY: SharedValue<number>;
}

function PagerPage({ item, index, isActive, position, dragY }: PagerPageProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const stride = width + spacing.lg;
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - position.get()) * stride },
      { translateY: dragY.get() },
      { scale: 1 - dragY.get() / (2 * height) },
    ],
  }));
  return (
    <Animated.View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, style]}>
      <ViewerPage item={item} isActive={isActive} />
    </Animated.View>
  );
}
