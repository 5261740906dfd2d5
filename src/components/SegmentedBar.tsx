import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hues, type Hue } from '../theme/colors';
import { createThemedStyles } from '../theme/themed-styles';
import { barHeights, radii, spacing } from '../theme/tokens';

export interface Segment {
  label: string;
  value: number;
  hue: Hue;
}

interface SegmentedBarProps {
  segments: readonly Segment[];
  /** The value of the whole bar; the part that `segments` leave is drawn as an empty track. */
  total: number;
  /** Read by screen readers; not displayed. */
  label: string;
  size?: keyof typeof barHeights;
}

export function SegmentedBar({
  segments,
  total,
  label,
  size = 'regular',
}: SegmentedBarProps): ReactNode {
  const styles = useStyles();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const usedValue = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
  const barValue = Math.max(total, usedValue, 1);
  const getPercentage = (value: number) => (100 * value) / barValue;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.bar, { height: barHeights[size] }]}
    >
      {visibleSegments.map((segment) => (
        <View
          key={segment.label}
          style={[
            styles.segment,
            { flexGrow: getPercentage(segment.value), backgroundColor: hues[segment.hue].fill },
          ]}
        />
      ))}
      {usedValue < barValue && (
        <View style={[styles.track, { flexGrow: getPercentage(barValue - usedValue) }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.xxs, overflow: 'hidden', borderRadius: radii.md },
  segment: { flexBasis: spacing.xs },
  track: { backgroundColor: colors.controlBackground },
}));
