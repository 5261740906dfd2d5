import type { FakeAsset } from './fake-asset';
import { FakeBackgroundTasks } from './fake-background-tasks';
import { FakeBackgroundUploads } from './fake-background-uploads';
import { FakeBilling } from './fake-billing';
import { FakeCrypto } from './fake-crypto';
import { FakeDevice } from './fake-device';
import { FakeFilePicker } from './fake-file-picker';
import { FakeFileProvider } from './fake-file-provider';
import { type FakeFile, FakeFileSystem } from './fake-file-system';
import { FakeHttpClient, type FetchFunction } from './fake-http-client';
import { FakeImageCache } from './fake-image-cache';
import { FakeImageTools } from './fake-image-tools';
import { FakeMediaLibrary } from './fake-media-library';
import { createFakeMediaViews } from './fake-media-views';
import { FakeMediaWriter } from './fake-media-writer';
import { FakeNetworkMonitor } from './fake-network-monitor';
import { FakeNotifications } from './fake-notifications';
import { FakePhoneDeleter } from './fake-phone-deleter';
import { FakePhoneStorage } from './fake-phone-storage';
import { FakePowerMonitor } from './fake-power-monitor';
import { FakeScreenGuard } from './fake-screen-guard';
import { FakeShareSheet } from './fake-share-sheet';
import { FakeSystemAppearance } from './fake-system-appearance';
import { FakeWakeLock } from './fake-wake-lock';
import type { Device } from '../../src/interfaces/device';

interface PortableFakeOptions {
  platform: Device['platform'];
  fetch: FetchFunction;
  files?: Map<string, FakeFile>;
  assets?: Map<string, FakeAsset>;
}

export type PortableFakes = ReturnType<typeof createPortableFakes>;

/** The fakes that run both in Node and in the browser preview. */
export function createPortableFakes({ platform, fetch, files, assets }: PortableFakeOptions) {
  const fileSystem = new FakeFileSystem(files);
  const networkMonitor = new FakeNetworkMonitor();
  const mediaLibrary = new FakeMediaLibrary(platform, fileSystem, networkMonitor, assets);
  return {
    backgroundTasks: new FakeBackgroundTasks(),
    backgroundUploads: platform === 'ios' ? new FakeBackgroundUploads() : null,
    billing: platform === 'ios' ? new FakeBilling() : null,
    crypto: new FakeCrypto(),
    device: new FakeDevice(platform),
    filePicker: new FakeFilePicker(fileSystem),
    fileProvider: new FakeFileProvider(),
    fileSystem,
    httpClient: new FakeHttpClient(fetch, fileSystem, networkMonitor),
    imageCache: new FakeImageCache(),
    imageTools: new FakeImageTools(fileSystem),
    mediaLibrary,
    mediaViews: createFakeMediaViews(),
    mediaWriter: new FakeMediaWriter(platform, mediaLibrary, fileSystem),
    networkMonitor,
    notifications: new FakeNotifications(),
    phoneDeleter: new FakePhoneDeleter(mediaLibrary, fileSystem),
    phoneStorage: new FakePhoneStorage(platform, fileSystem),
    powerMonitor: new FakePowerMonitor(),
    screenGuard: new FakeScreenGuard(),
    shareSheet: new FakeShareSheet(fileSystem),
    systemAppearance: new FakeSystemAppearance(),
    wakeLock: new FakeWakeLock(),
  };
}
