import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedProgress } from './use-animated-progress';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/themed-styles';
import { useTheme } from '../theme/ThemeProvider';
import { barHeights, radii } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not displayed. */
  label: string;
  color?: ColorName;
  size?: keyof typeof barHeights;
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
  size = 'regular',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fraction, animatedFraction, accessibilityProps } = useAnimatedProgress(progress, label);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  const height = barHeights[size];
  const fillStyle = { minWidth: fraction > 0 ? height : 0, backgroundColor: colors[color] };

  return (
    <View {...accessibilityProps} style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, fillStyle, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.capsule,
    backgroundColor: colors.controlBackground,
  },
  fill: { height: '100%', borderRadius: radii.capsule },
}));
