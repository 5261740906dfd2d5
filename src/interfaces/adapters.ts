import type { BackgroundTasks } from './background-tasks';
import type { BackgroundUploads } from './background-uploads';
import type { Billing } from './billing';
import type { Crypto } from './crypto';
import type { Device } from './device';
import type { FilePicker } from './file-picker';
import type { FileProvider } from './file-provider';
import type { FileSystem } from './file-system';
import type { HttpClient } from './http-client';
import type { ImageCache } from './image-cache';
import type { ImageTools } from './image-tools';
import type { KeyValueStore, ListableKeyValueStore } from './key-value-store';
import type { MediaLibrary } from './media-library';
import type { MediaViews } from './media-views';
import type { MediaWriter } from './media-writer';
import type { NetworkMonitor } from './network-monitor';
import type { Notifications } from './notifications';
import type { PhoneDeleter } from './phone-deleter';
import type { PhoneStorage } from './phone-storage';
import type { PowerMonitor } from './power-monitor';
import type { ScreenGuard } from './screen-guard';
import type { ShareSheet } from './share-sheet';
import type { Sqlite } from './sqlite';
import type { SystemAppearance } from './system-appearance';
import type { WakeLock } from './wake-lock';
import type { WebSocketClient } from './web-socket-client';

/** Everything that the app needs from a phone. An entry point supplies it. */
export interface Adapters {
  backgroundTasks: BackgroundTasks;
  /** Null on Android, where the background task has the time to send files itself. */
  backgroundUploads: BackgroundUploads | null;
  /** Null on Android, because Google Play sells only through its billing library. */
  billing: Billing | null;
  crypto: Crypto;
  device: Device;
  filePicker: FilePicker;
  fileProvider: FileProvider;
  fileSystem: FileSystem;
  httpClient: HttpClient;
  imageCache: ImageCache;
  imageTools: ImageTools;
  keyValueStore: ListableKeyValueStore;
  mediaLibrary: MediaLibrary;
  mediaViews: MediaViews;
  mediaWriter: MediaWriter;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  phoneDeleter: PhoneDeleter;
  phoneStorage: PhoneStorage;
  powerMonitor: PowerMonitor;
  screenGuard: ScreenGuard;
  secureStore: KeyValueStore;
  shareSheet: ShareSheet;
  sqlite: Sqlite;
  systemAppearance: SystemAppearance;
  wakeLock: WakeLock;
  webSocketClient: WebSocketClient;
}
