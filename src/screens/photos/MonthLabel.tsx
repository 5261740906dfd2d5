import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimelineMonth } from './tile-presentation';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/themed-styles';
import { gutters, radii, spacing } from '../../theme/tokens';

/** Floats over the grid after the heading of `month` has scrolled out of view. */
export function MonthLabel({ month }: { month: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.label}>
      <Text variant="footnoteStrong" color="onMedia">
        {formatTimelineMonth(month)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    top: spacing.sm,
    start: gutters.list,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
}));
