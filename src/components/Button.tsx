import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import type { HapticEffect } from '../theme/haptics';
import { useTheme } from '../theme/ThemeProvider';
import { radii, sizes, spacing } from '../theme/tokens';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const variants: Record<
  ButtonVariant,
  { color: ColorName; fill?: ColorName; haptic?: HapticEffect }
> = {
  primary: { color: 'onAccent', fill: 'accent' },
  secondary: { color: 'textPrimary', fill: 'controlBackground' },
  danger: { color: 'onDangerFill', fill: 'dangerFill', haptic: 'medium' },
  text: { color: 'accentText' },
  dangerText: { color: 'danger', haptic: 'medium' },
};

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { color, fill, haptic } = variants[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      haptic={haptic}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.content, fill && [styles[size], { backgroundColor: colors[fill] }]]}>
        {isLoading && <Spinner color={color} />}
        {icon && !isLoading && <Icon name={icon} color={color} size={isSmall ? 'sm' : 'md'} />}
        <Text
          variant={isSmall ? 'subheadStrong' : 'calloutStrong'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  regular: {
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  small: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.md },
  label: { flexShrink: 1 },
});
