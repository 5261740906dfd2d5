import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { SharedStackParams } from './routes';
import { FolderScreen } from '../screens/files/FolderScreen';
import { SharedScreen } from '../screens/sharing/SharedScreen';

const Stack = createNativeStackNavigator<SharedStackParams>();

export function SharedStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SharedItems" component={SharedScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
    </Stack.Navigator>
  );
}
