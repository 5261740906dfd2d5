import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTabBarOffset } from './use-bottom-inset';
import { createThemedStyles, getFloatingStyle } from '../theme/themed-styles';
import { gutters, radii, sizes, spacing } from '../theme/tokens';

// iOS maps `tablist` and `tab` to no trait, so VoiceOver would read the tabs as plain text.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface Tab<Key extends string> {
  key: Key;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
}

interface TabBarProps<Key extends string> {
  tabs: readonly Tab<Key>[];
  selectedKey: Key;
  /** Also called when the selected tab is pressed again. */
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabBarProps<Key>): ReactNode {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const bottom = useTabBarOffset();

  return (
    <View accessibilityRole={BAR_ROLE} style={[styles.bar, { bottom }]}>
      {tabs.map(({ key, label, icon, selectedIcon, badgeCount = 0 }) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={badgeCount > 0 ? t('tabWithBadge', { label, count: badgeCount }) : label}
            aria-selected={isSelected}
            // The label has no room to scale; as in the system's tab bar, a long press enlarges it.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            haptic="light"
            onPress={() => onSelect(key)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon
              name={isSelected ? selectedIcon : icon}
              color={isSelected ? 'accentText' : 'textPrimary'}
            />
            <Text variant="micro" numberOfLines={1} allowFontScaling={false}>
              {label}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    ...getFloatingStyle(colors),
    position: 'absolute',
    left: gutters.group,
    right: gutters.group,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.capsule,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.capsule,
  },
  selectedTab: { backgroundColor: colors.selectedTabBackground },
  badge: { position: 'absolute', top: spacing.xxs, start: '56%' },
}));
