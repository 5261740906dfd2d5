import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PageDirection } from './pager-position';
import { motion } from '../../theme/motion';

/** Greater than that of a zoomed photo's pan and of the scrubber, which therefore win. */
const ACTIVATION_DISTANCE = 14;
/** A release counts as if the finger had kept its speed for this long. */
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.4;
const CLOSE_DISTANCE = 140;
const OVERSCROLL_FACTOR = 0.3;

interface PagerGestureOptions {
  index: number;
  hasPrevious: boolean;
  hasNext: boolean;
  onTurnPage: (direction: PageDirection) => void;
  onClose: () => void;
}

interface PagerGesture {
  gesture: PanGesture;
  /** The fractional index of the page in the middle of the screen. */
  position: SharedValue<number>;
  dragY: SharedValue<number>;
}

/** A sideways drag turns the page, and a downward drag closes the viewer. */
export function usePagerGesture({
  index,
  hasPrevious,
  hasNext,
  onTurnPage,
  onClose,
}: PagerGestureOptions): PagerGesture {
  const { width } = useWindowDimensions();
  const position = useSharedValue(index);
  const dragY = useSharedValue(0);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const isHorizontal = useSharedValue(false);

  useEffect(() => position.set(withSpring(index, motion.sheetSpring)), [index, position]);

  const gesture = Gesture.Pan()
    .withTestId('pager')
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ x, y }) => touchStart.set({ x, y }))
    // The translation restarts from 0 on activation, so it cannot give the direction.
    .onStart(({ x, y }) =>
      isHorizontal.set(Math.abs(x - touchStart.get().x) > Math.abs(y - touchStart.get().y)),
    )
    .onUpdate(({ translationX, translationY }) => {
      if (!isHorizontal.get()) return dragY.set(Math.max(0, translationY));
      const hasNeighbor = translationX < 0 ? hasNext : hasPrevious;
      position.set(index - (translationX / width) * (hasNeighbor ? 1 : OVERSCROLL_FACTOR));
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      const projectedY = translationY + velocityY * PROJECTION_SECONDS;
      if (isCompleted && !isHorizontal.get() && projectedY > CLOSE_DISTANCE) {
        return scheduleOnRN(onClose);
      }

      const isSwipe =
        isCompleted && isHorizontal.get() && Math.abs(projectedX) > width * PAGE_TURN_FRACTION;
      const hasNeighbor = projectedX < 0 ? hasNext : hasPrevious;
      const targetIndex = isSwipe && hasNeighbor ? index - Math.sign(projectedX) : index;
      dragY.set(withSpring(0, motion.sheetSpring));
      position.set(withSpring(targetIndex, motion.sheetSpring));
      if (targetIndex !== index) {
        scheduleOnRN(onTurnPage, targetIndex > index ? 'next' : 'previous');
      }
    });

  return { gesture, position, dragY };
}
