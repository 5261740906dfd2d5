import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { PageDirection, PagerPosition } from './pager-position';
import { usePagerGesture } from './use-pager-gesture';
import { ViewerPage } from './ViewerPage';
import { getContentKey, type ViewerItem } from '../../services/viewer/viewer-item';
import { spacing } from '../../theme/tokens';

interface MediaPagerProps extends PagerPosition<ViewerItem> {
  item: ViewerItem;
  onTurnPage: (direction: PageDirection) => void;
  onClose: () => void;
}

/** Swipes through photos and videos. Only the current page and its two neighbors are mounted. */
export function MediaPager({
  item,
  index,
  previousItem,
  nextItem,
  onTurnPage,
  onClose,
}: MediaPagerProps): ReactNode {
  const { gesture, ...offsets } = usePagerGesture({
    index,
    hasPrevious: previousItem !== undefined,
    hasNext: nextItem !== undefined,
    onTurnPage,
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
