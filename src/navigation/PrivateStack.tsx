import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { PrivateStackParams } from './private-routes';
import type { MainScreenProps } from './routes';
import { AppSwitcherCover } from '../screens/private-area/AppSwitcherCover';
import { ChangePassphraseScreen } from '../screens/private-area/ChangePassphraseScreen';
import { LockedFolderScreen } from '../screens/private-area/LockedFolderScreen';
import { LockedTrashScreen } from '../screens/private-area/LockedTrashScreen';
import { LockedViewerScreen } from '../screens/private-area/LockedViewerScreen';
import { LockingScreen } from '../screens/private-area/locking/LockingScreen';
import { LockScreen } from '../screens/private-area/LockScreen';
import { VIEWER_SCREEN_OPTIONS } from '../screens/viewer/screen-options';
import { UnlockedContext, useGuardedPrivateArea } from '../state/private-area';

const Stack = createNativeStackNavigator<PrivateStackParams>();

/** The stack exists only while the area is unlocked, so no screen outlives the keys. */
export function PrivateStack({ navigation, route }: MainScreenProps<'PrivateArea'>): ReactNode {
  const context = useGuardedPrivateArea();
  const itemIds = route.params?.itemIdsToLock;
  if (!context) return <LockScreen hasItemsToLock={itemIds !== undefined} />;

  return (
    <UnlockedContext value={context}>
      <Stack.Navigator
        initialRouteName={itemIds ? 'Locking' : 'LockedFolder'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen
          name="LockedFolder"
          component={LockedFolderScreen}
          // Otherwise the next unlock would offer to lock the same items again.
          listeners={{ focus: () => itemIds && navigation.setParams({ itemIdsToLock: undefined }) }}
        />
        <Stack.Screen
          name="LockedViewer"
          component={LockedViewerScreen}
          options={VIEWER_SCREEN_OPTIONS}
        />
        <Stack.Screen name="LockedTrash" component={LockedTrashScreen} />
        <Stack.Screen name="Locking" component={LockingScreen} initialParams={{ itemIds }} />
        <Stack.Screen name="ChangePassphrase" component={ChangePassphraseScreen} />
      </Stack.Navigator>
      <AppSwitcherCover />
    </UnlockedContext>
  );
}
