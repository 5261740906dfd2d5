import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBackgroundTasks } from './background-tasks';
import { createBackgroundUploads } from './background-uploads';
import { createBilling } from './billing';
import { createCrypto } from './crypto';
import { createDevice } from './device';
import { createFilePicker } from './file-picker';
import { createFileProvider } from './file-provider';
import { createFileSystem } from './file-system';
import { createHttpClient } from './http-client';
import { createImageCache } from './image-cache';
import { createImageTools } from './image-tools';
import { createMediaLibrary } from './media-library';
import { createMediaViews } from './media-views';
import { createMediaWriter } from './media-writer';
import { createNetworkMonitor } from './network-monitor';
import { createNotifications } from './notifications';
import { createPhoneDeleter } from './phone-deleter';
import { createPhoneStorage } from './phone-storage';
import { createPowerMonitor } from './power-monitor';
import { createScreenGuard } from './screen-guard';
import { createSecureStore } from './secure-store';
import { createShareSheet } from './share-sheet';
import { createSqlite } from './sqlite';
import { createSystemAppearance } from './system-appearance';
import { createWakeLock } from './wake-lock';
import { createWebSocketClient } from './web-socket-client';
import type { Adapters } from '../interfaces/adapters';

export function createNativeAdapters(): Adapters {
  return {
    backgroundTasks: createBackgroundTasks(),
    backgroundUploads: createBackgroundUploads(),
    billing: createBilling(),
    crypto: createCrypto(),
    device: createDevice(),
    filePicker: createFilePicker(),
    fileProvider: createFileProvider(),
    fileSystem: createFileSystem(),
    httpClient: createHttpClient(),
    imageCache: createImageCache(),
    imageTools: createImageTools(),
    keyValueStore: AsyncStorage,
    mediaLibrary: createMediaLibrary(),
    mediaViews: createMediaViews(),
    mediaWriter: createMediaWriter(),
    networkMonitor: createNetworkMonitor(),
    notifications: createNotifications(),
    phoneDeleter: createPhoneDeleter(),
    phoneStorage: createPhoneStorage(),
    powerMonitor: createPowerMonitor(),
    screenGuard: createScreenGuard(),
    secureStore: createSecureStore(),
    shareSheet: createShareSheet(),
    sqlite: createSqlite(),
    systemAppearance: createSystemAppearance(),
    wakeLock: createWakeLock(),
    webSocketClient: createWebSocketClient(),
  };
}
