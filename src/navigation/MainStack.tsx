import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { MainTabs } from './MainTabs';
import { PrivateStack } from './PrivateStack';
import type { MainStackParams } from './routes';
import { useNotificationNavigation } from './use-notification-navigation';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { KeepAwakeScreen } from '../screens/background/KeepAwakeScreen';
import { BackupItemsScreen } from '../screens/backup/BackupItemsScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CleanupRunScreen } from '../screens/cleanup/CleanupRunScreen';
import { CleanupScreen } from '../screens/cleanup/CleanupScreen';
import { CloudDuplicatesScreen } from '../screens/cloud-storage/CloudDuplicatesScreen';
import { CloudStorageScreen } from '../screens/cloud-storage/CloudStorageScreen';
import { LargestFilesScreen } from '../screens/cloud-storage/LargestFilesScreen';
import { ConvertScreen } from '../screens/convert/ConvertScreen';
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { OfflineFolderScreen } from '../screens/downloads/OfflineFolderScreen';
import { PhoneStorageCategoryScreen } from '../screens/phone-storage/PhoneStorageCategoryScreen';
import { PhoneStorageScreen } from '../screens/phone-storage/PhoneStorageScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { OtherAppsScreen } from '../screens/settings/OtherAppsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { UploadsScreen } from '../screens/transfers/UploadsScreen';
import { TrashScreen } from '../screens/trash/TrashScreen';
import { VersionsScreen } from '../screens/versions/VersionsScreen';
import { VersionViewerScreen } from '../screens/versions/VersionViewerScreen';
import { VIEWER_SCREEN_OPTIONS } from '../screens/viewer/screen-options';
import { TextEditorScreen } from '../screens/viewer/TextEditorScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';

const Stack = createNativeStackNavigator<MainStackParams>();

export function MainStack(): ReactNode {
  useNotificationNavigation();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="OtherApps" component={OtherAppsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Cleanup" component={CleanupScreen} />
      <Stack.Screen
        name="CleanupRun"
        component={CleanupRunScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="PhoneStorage" component={PhoneStorageScreen} />
      <Stack.Screen name="PhoneStorageCategory" component={PhoneStorageCategoryScreen} />
      <Stack.Screen name="Convert" component={ConvertScreen} />
      <Stack.Screen name="TextEditor" component={TextEditorScreen} />
      <Stack.Screen name="Viewer" component={ViewerScreen} options={VIEWER_SCREEN_OPTIONS} />
      <Stack.Screen name="BackupItems" component={BackupItemsScreen} />
      <Stack.Screen name="Trash" component={TrashScreen} />
      <Stack.Screen name="PrivateArea" component={PrivateStack} />
      <Stack.Screen name="Versions" component={VersionsScreen} />
      <Stack.Screen
        name="VersionViewer"
        component={VersionViewerScreen}
        options={VIEWER_SCREEN_OPTIONS}
      />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="OfflineFolder" component={OfflineFolderScreen} />
      <Stack.Screen name="CloudStorage" component={CloudStorageScreen} />
      <Stack.Screen name="CloudDuplicates" component={CloudDuplicatesScreen} />
      <Stack.Screen name="LargestFiles" component={LargestFilesScreen} />
      <Stack.Screen name="KeepAwake" component={KeepAwakeScreen} options={{ animation: 'fade' }} />
    </Stack.Navigator>
  );
}
