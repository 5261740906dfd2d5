import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabParams } from './routes';
import type { IconName } from '../components/Icon';
import { TabBar } from '../components/TabBar';
import { HIDDEN_TAB_BAR_STYLE } from '../components/use-hidden-tab-bar';
import { useEditRequestsQuery } from '../state/shares';

const TAB_ICONS: Record<keyof TabParams, { icon: IconName; selectedIcon: IconName }> = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Files: { icon: 'folder-outline', selectedIcon: 'folder' },
  Photos: { icon: 'images-outline', selectedIcon: 'images' },
  Shared: { icon: 'people-outline', selectedIcon: 'people' },
  Settings: { icon: 'settings-outline', selectedIcon: 'settings' },
};

export function MainTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('navigation');
  const requestCount = useEditRequestsQuery().data?.length;
  const tabs = state.routes.map((route) => {
    const name = route.name as keyof TabParams;
    const badgeCount = name === 'Shared' ? requestCount : undefined;
    return { key: route.name, label: t(`tabs.${name}`), badgeCount, ...TAB_ICONS[name] };
  });
  const selectedTab = Object.values(descriptors).find(
    ({ route }) => route.name === state.routeNames[state.index],
  );
  if (!selectedTab || selectedTab.options.tabBarStyle === HIDDEN_TAB_BAR_STYLE) return null;
  const selectedName = selectedTab.route.name;

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The selected tab's stack pops to its root on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selectedName) navigation.navigate(name);
  }

  return <TabBar tabs={tabs} selectedKey={selectedName} onSelect={selectTab} />;
}
