import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { Text } from './Text';
import { useAnimatedProgress } from './use-animated-progress';
import { formatPercent } from '../lib/format-number';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DEFAULT_SIZE = 60;
const STROKE_WIDTH_RATIO = 0.09;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not displayed. */
  label: string;
  size?: number;
  color?: ColorName;
  /** Replaces the percentage in the center. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = DEFAULT_SIZE,
  color = 'accent',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const { fraction, animatedFraction, accessibilityProps } = useAnimatedProgress(progress, label);
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View {...accessibilityProps} style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            stroke={fraction > 0 ? colors[color] : 'none'}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View>
        {children ?? (
          <Text
            variant={size < DEFAULT_SIZE ? 'micro' : 'subheadStrong'}
            isTabular
            allowFontScaling={false}
          >
            {formatPercent(fraction)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
