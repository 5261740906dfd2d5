import { Linking, PermissionsAndroid } from 'react-native';

import { getReadPermission } from './android-permissions';
import { NativePhoneStorage } from '../../modules/phone-storage/phone-storage';
import type { PhoneStorage, StorageSource } from '../interfaces/phone-storage';

const ACCESS_REQUESTS: Record<StorageSource, () => Promise<void>> = {
  apps: () => Linking.sendIntent('android.settings.USAGE_ACCESS_SETTINGS'),
  audio: requestAudioPermission,
  downloads: () => NativePhoneStorage.requestDownloadsAccess(),
};

export function createPhoneStorage(): PhoneStorage {
  return {
    getAccess: () => NativePhoneStorage.getAccess(),
    requestAccess: (source) => ACCESS_REQUESTS[source](),
    listApps: () => NativePhoneStorage.listApps(),
    listAudioFiles: () => NativePhoneStorage.listAudioFiles(),
    listDownloads: () => NativePhoneStorage.listDownloads(),
    openAppSettings: (packageName) => NativePhoneStorage.openAppSettings(packageName),
  };
}

async function requestAudioPermission(): Promise<void> {
  const result = await PermissionsAndroid.request(getReadPermission('AUDIO'));
  if (result === 'never_ask_again') await Linking.openSettings();
}
