import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { formatCount } from '../lib/format-number';
import { createThemedStyles } from '../theme/themed-styles';
import { radii, spacing } from '../theme/tokens';

const DIAMETER = 18;
const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="micro" color="onDangerFill" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${formatCount(MAX_DISPLAYED_COUNT)}+` : formatCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.dangerFill,
  },
}));
