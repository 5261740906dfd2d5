import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { radii, sizes, spacing } from '../../theme/tokens';

interface DateScrubberProps {
  /** The list's position, from 0 to 1. */
  scrollFraction: SharedValue<number>;
  bottom: number;
  getLabel: (fraction: number) => string;
  onDragStateChange: (isDragging: boolean) => void;
  onScrub: (fraction: number) => void;
  /** A screen reader's swipe: 1 for the next older month, -1 for the next newer one. */
  onStepMonth: (step: 1 | -1) => void;
}

export function DateScrubber({
  scrollFraction,
  bottom,
  getLabel,
  onDragStateChange,
  onScrub,
  onStepMonth,
}: DateScrubberProps): ReactNode {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const [travelHeight, setTravelHeight] = useState(1);
  const [label, setLabel] = useState<string | null>(null);
  // During a drag the handle follows the finger, and the list catches up.
  const dragFraction = useSharedValue<number | null>(null);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (dragFraction.get() ?? scrollFraction.get()) * travelHeight }],
  }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      setLabel(getLabel(scrollFraction.get()));
      onDragStateChange(true);
    })
    .onChange(({ changeY }) => {
      const previousFraction = dragFraction.get() ?? scrollFraction.get();
      const fraction = clamp(previousFraction + changeY / travelHeight, 0, 1);
      if (getLabel(fraction) !== getLabel(previousFraction)) playHaptic('light');
      dragFraction.set(fraction);
      setLabel(getLabel(fraction));
      onScrub(fraction);
    })
    .onFinalize(() => {
      scrollFraction.set(dragFraction.get() ?? scrollFraction.get());
      dragFraction.set(null);
      setLabel(null);
      onDragStateChange(false);
    });

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setTravelHeight(Math.max(1, nativeEvent.layout.height - sizes.touchTarget))
      }
      style={[styles.track, { bottom }]}
    >
      <Animated.View style={[styles.carriage, positionStyle]}>
        {label !== null && (
          <View style={styles.labelArea}>
            <View style={styles.label}>
              <Text variant="subheadStrong" numberOfLines={1}>
                {label}
              </Text>
            </View>
          </View>
        )}
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
            accessibilityRole="adjustable"
            aria-label={t('scrubber')}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              onStepMonth(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            style={styles.target}
          >
            <View style={styles.handle}>
              <Icon name="chevron-expand" size="sm" color="textSecondary" />
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { position: 'absolute', top: spacing.sm, right: 0, pointerEvents: 'box-none' },
  carriage: { justifyContent: 'center' },
  // Far enough from the handle that the thumb does not cover it.
  labelArea: {
    position: 'absolute',
    right: sizes.touchTarget + spacing.xl,
    width: sizes.dialogMaxWidth,
    alignItems: 'flex-end',
  },
  label: {
    ...getFloatingStyle(colors),
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.capsule,
  },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'flex-end' },
  handle: {
    ...getFloatingStyle(colors),
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderTopLeftRadius: radii.lg,
    borderBottomLeftRadius: radii.lg,
  },
}));
