import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FadingControls } from './FadingControls';
import type { ViewerAction } from './viewer-props';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBottomInset } from '../../components/use-bottom-inset';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { radii, sizes, spacing } from '../../theme/tokens';

interface ViewerActionBarProps {
  actions: readonly ViewerAction[];
  onHeightChange: (height: number) => void;
}

export function ViewerActionBar({ actions, onHeightChange }: ViewerActionBarProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <FadingControls
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.bar, { bottom }]}
    >
      <View role="toolbar" style={styles.capsule}>
        {actions.map(({ icon, label, onPress, isLoading }) => (
          <Touchable
            key={label}
            aria-label={label}
            aria-busy={isLoading}
            // The label has no room to scale; as in the system's toolbars, a long press enlarges it.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            disabled={isLoading}
            onPress={onPress}
            style={styles.action}
          >
            {isLoading ? <Spinner /> : <Icon name={icon} />}
            <Text variant="micro" numberOfLines={1} allowFontScaling={false}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </FadingControls>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { alignItems: 'center', paddingTop: spacing.md },
  capsule: {
    ...getFloatingStyle(colors),
    maxWidth: '100%',
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  action: {
    flexBasis: 'auto',
    flexShrink: 1,
    width: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
  },
}));
