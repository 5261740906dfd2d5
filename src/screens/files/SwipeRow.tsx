import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { FileAction } from './actions/file-action';
import { Icon } from '../../components/Icon';
import { playHaptic } from '../../theme/haptics';
import { motion } from '../../theme/motion';
import { createThemedStyles } from '../../theme/themed-styles';
import { spacing } from '../../theme/tokens';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 88;
const MAX_DISTANCE = 132;

interface SwipeRowProps {
  rightSwipeAction?: FileAction;
  leftSwipeAction?: FileAction;
  children: ReactNode;
}

/** Runs an action on release. The row never stays open, so a list can recycle it at any time. */
export function SwipeRow({
  rightSwipeAction,
  leftSwipeAction,
  children,
}: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const minOffset = leftSwipeAction ? -MAX_DISTANCE : 0;
  const maxOffset = rightSwipeAction ? MAX_DISTANCE : 0;

  function runAction(isRightSwipe: boolean) {
    playHaptic('medium');
    (isRightSwipe ? rightSwipeAction : leftSwipeAction)?.onPress();
  }

  const gesture = Gesture.Pan()
    .enabled(minOffset !== maxOffset)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    // Leaves the edge of the screen to the system's back gesture.
    .hitSlop({ left: -spacing.xl })
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, minOffset, maxOffset)))
    .onEnd((_event, isCompleted) => {
      if (isCompleted && Math.abs(offset.get()) >= TRIGGER_DISTANCE) {
        scheduleOnRN(runAction, offset.get() > 0);
      }
      offset.set(withTiming(0, motion.fade));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={styles.container}>
        {rightSwipeAction && <Underlay action={rightSwipeAction} offset={offset} direction={1} />}
        {leftSwipeAction && <Underlay action={leftSwipeAction} offset={offset} direction={-1} />}
        <Animated.View style={[styles.row, slideStyle]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

interface UnderlayProps {
  action: FileAction;
  offset: SharedValue<number>;
  direction: 1 | -1;
}

/** Reaches full opacity at the distance where a release runs the action. */
function Underlay({ action, offset, direction }: UnderlayProps): ReactNode {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp((offset.get() * direction) / TRIGGER_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.underlay,
        direction === -1 && styles.rightAligned,
        action.isDestructive && styles.destructive,
        fadeStyle,
      ]}
    >
      <Icon name={action.icon} color={action.isDestructive ? 'onDangerFill' : 'onAccent'} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden' },
  row: { backgroundColor: colors.background },
  underlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.accent,
  },
  rightAligned: { alignItems: 'flex-end' },
  destructive: { backgroundColor: colors.dangerFill },
}));
