import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { FilesStack } from './FilesStack';
import { MainTabBar } from './MainTabBar';
import type { TabParams } from './routes';
import { SharedStack } from './SharedStack';
import { SetTabOptionsContext } from '../components/use-hidden-tab-bar';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useShareSync } from '../state/share-sync';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactNode {
  useShareSync();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, children }) => (
        <SetTabOptionsContext value={navigation.setOptions}>{children}</SetTabOptionsContext>
      )}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Files" component={FilesStack} />
      <Tabs.Screen name="Photos" component={PhotosScreen} />
      <Tabs.Screen name="Shared" component={SharedStack} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
