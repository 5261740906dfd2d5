import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { FilesStackParams } from './routes';
import { FolderScreen } from '../screens/files/FolderScreen';

const Stack = createNativeStackNavigator<FilesStackParams>();

export function FilesStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Folder" component={FolderScreen} />
    </Stack.Navigator>
  );
}
