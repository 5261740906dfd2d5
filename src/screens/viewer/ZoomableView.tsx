import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPanLimits, getZoomedOffset, type Point, type Size } from './zoom-geometry';
import { motion } from '../../theme/motion';

const MIN_PINCH_SCALE = 0.7;
const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 250;
const MAX_TAP_DISTANCE = 10;
const PAN_ACTIVATION_DISTANCE = 6;

interface ZoomableViewProps {
  label: string;
  /** The picture's dimensions, once they are known. Only their ratio matters. */
  pictureSize: Size | null;
  onTap: () => void;
  children: ReactNode;
}

export function ZoomableView({
  label,
  pictureSize,
  onTap,
  children,
}: ZoomableViewProps): ReactNode {
  const frame = useWindowDimensions();
  const picture = pictureSize ?? frame;
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pinchFocus = useSharedValue({ x: 0, y: 0 });

  function getOffsetAtScale(targetScale: number, focus: Point) {
    'worklet';
    return getZoomedOffset(
      frame,
      { x: offsetX.get(), y: offsetY.get() },
      focus,
      targetScale / scale.get(),
    );
  }

  function animateToScale(targetScale: number, focus: Point) {
    'worklet';
    const offset = getOffsetAtScale(targetScale, focus);
    const limits = getPanLimits(frame, picture, targetScale);
    scale.set(withTiming(targetScale, motion.fade));
    offsetX.set(withTiming(clamp(offset.x, -limits.x, limits.x), motion.fade));
    offsetY.set(withTiming(clamp(offset.y, -limits.y, limits.y), motion.fade));
    scheduleOnRN(setIsZoomed, targetScale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = clamp(scale.get() * scaleChange, MIN_PINCH_SCALE, MAX_SCALE);
      pinchFocus.set({ x: focalX, y: focalY });
      const offset = getOffsetAtScale(targetScale, pinchFocus.get());
      scale.set(targetScale);
      offsetX.set(offset.x);
      offsetY.set(offset.y);
    })
    .onEnd(() => animateToScale(Math.max(1, scale.get()), pinchFocus.get()));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .onChange(({ changeX, changeY }) => {
      const limits = getPanLimits(frame, picture, scale.get());
      offsetX.set(clamp(offsetX.get() + changeX, -limits.x, limits.x));
      offsetY.set(clamp(offsetY.get() + changeY, -limits.y, limits.y));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const limits = getPanLimits(frame, picture, scale.get());
      offsetX.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_INTERVAL_MS)
    .onStart(({ x, y }) => animateToScale(isZoomed ? 1 : DOUBLE_TAP_SCALE, { x, y }));
  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(
        Gesture.Simultaneous(pinch, pan),
        Gesture.Exclusive(doubleTap, singleTap),
      )}
    >
      <View collapsable={false} style={styles.frame}>
        <Animated.View accessible role="img" aria-label={label} style={[styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-only' },
});
