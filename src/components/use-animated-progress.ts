import { useEffect } from 'react';
import type { AccessibilityProps } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { motion } from '../theme/motion';

interface AnimatedProgress {
  fraction: number;
  animatedFraction: SharedValue<number>;
  accessibilityProps: AccessibilityProps;
}

/** Clamps `progress` to 0..1, animates it and describes it to screen readers. NaN (0 of 0) is 0. */
export function useAnimatedProgress(progress: number, label: string): AnimatedProgress {
  const fraction = Number.isNaN(progress) ? 0 : Math.min(Math.max(progress, 0), 1);
  const animatedFraction = useSharedValue(fraction);

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, motion.progress));
  }, [animatedFraction, fraction]);

  const accessibilityProps = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  } as const;

  return { fraction, animatedFraction, accessibilityProps };
}
