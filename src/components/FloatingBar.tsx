import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBottomInset, useTabBarOffset } from './use-bottom-inset';
import { useHiddenTabBar } from './use-hidden-tab-bar';
import { createThemedStyles, getFloatingStyle } from '../theme/themed-styles';
import { gutters, radii, sizes, spacing } from '../theme/tokens';
import { useLargeText, useScaledSize } from '../theme/use-large-text';

const CLEARANCE = 140;

/** The padding that a list adds to `useBottomInset` so that its last row clears the bar. */
export function useFloatingBarClearance(): number {
  return useScaledSize(CLEARANCE);
}

interface BulkAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface FloatingBarProps {
  /** Inside a tab, a bar with actions replaces the tab bar. */
  actions?: readonly BulkAction[];
  children?: ReactNode;
}

export function FloatingBar({ actions, children }: FloatingBarProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarOffset = useTabBarOffset();
  const replacesTabBar = useHiddenTabBar(actions !== undefined);
  const bottom = replacesTabBar ? tabBarOffset : bottomInset;
  return (
    <View role="toolbar" style={[styles.bar, { bottom }]}>
      {children ? <View style={styles.content}>{children}</View> : null}
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <BulkActionButton key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

function BulkActionButton({
  icon,
  label,
  onPress,
  isDestructive,
  disabled,
}: BulkAction): ReactNode {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      haptic={isDestructive ? 'medium' : undefined}
      onPress={onPress}
      style={[styles.action, !isLargeText && styles.equalWidth]}
    >
      <Icon name={icon} color={color} />
      <Text variant="micro" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    ...getFloatingStyle(colors),
    position: 'absolute',
    left: gutters.group,
    right: gutters.group,
    borderRadius: radii.floating,
  },
  content: { gap: spacing.sm, padding: gutters.group },
  actions: { minHeight: sizes.tabBar, flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, padding: spacing.xs },
  equalWidth: { flexBasis: 0 },
}));
