import { Platform } from 'react-native';

import { NativePhoneStorage } from '../../modules/phone-storage/phone-storage';
import type { PhoneDeleter } from '../interfaces/phone-deleter';

const MAX_MEDIA_STORE_REQUEST_SIZE = 2_000;

export function createPhoneDeleter(): PhoneDeleter {
  return {
    maxAssetCount:
      Platform.OS === 'android' ? MAX_MEDIA_STORE_REQUEST_SIZE : Number.MAX_SAFE_INTEGER,
    deleteLibraryAssets: (assetIds) => NativePhoneStorage.deleteLibraryAssets(assetIds),
    deleteDownloadedFiles: (fileUris) => NativePhoneStorage.deleteDownloadedFiles(fileUris),
  };
}
