import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../theme/motion';

const MIN_PREVIEW_SCALE = 0.85;
const MAX_PREVIEW_SCALE = 1.5;

interface PinchAreaProps {
  onPinchEnd: (scale: number) => void;
  children: ReactNode;
}

/** Scales its children while the user pinches, and lets them settle back afterwards. */
export function PinchArea({ onPinchEnd, children }: PinchAreaProps): ReactNode {
  const previewScale = useSharedValue(1);
  const previewStyle = useAnimatedStyle(() => ({ transform: [{ scale: previewScale.get() }] }));
  const pinchGesture = Gesture.Pinch()
    .onUpdate(({ scale }) => previewScale.set(clamp(scale, MIN_PREVIEW_SCALE, MAX_PREVIEW_SCALE)))
    .onEnd(({ scale }) => scheduleOnRN(onPinchEnd, scale))
    .onFinalize(() => previewScale.set(withTiming(1, motion.fade)));

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-y">
      <View
        collapsable={false}
        // A second finger cancels the press on a tile, or a slow pinch would be a long press.
        onStartShouldSetResponderCapture={({ nativeEvent }) => nativeEvent.touches.length > 1}
        style={styles.frame}
      >
        <Animated.View style={[styles.content, previewStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
