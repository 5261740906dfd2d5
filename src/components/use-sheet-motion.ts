import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../theme/motion';

const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SheetMotion {
  slideStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Slides a sheet in and out with `isVisible`, and calls `onClose` after a downward drag. */
export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const translateY = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(withSpring(isVisible ? 0 : windowHeight, motion.sheetSpring));
  }, [isVisible, translateY, windowHeight]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      translateY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      // The owner may keep the sheet open, so it returns unless isVisible changes.
      translateY.set(withSpring(0, motion.sheetSpring));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
    });

  return { slideStyle, dragGesture };
}
