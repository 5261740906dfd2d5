import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { createThemedStyles } from '../theme/themed-styles';
import { radii, spacing } from '../theme/tokens';

interface CardProps {
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, accessibilityLabel, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  const props = { 'aria-label': accessibilityLabel, style: [styles.card, style], children };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.cardBackground,
  },
}));
