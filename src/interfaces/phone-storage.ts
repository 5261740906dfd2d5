/** What takes up space outside the photo library. Each source has its own permission. */
export type StorageSource = 'apps' | 'audio' | 'downloads';

/** `unavailable` means that the platform hides the source from every app. */
export type SourceAccess = 'granted' | 'denied' | 'unavailable';

export interface StorageEntry {
  /** The package name of an app, or the URI of a file. */
  id: string;
  name: string;
  sizeBytes: number;
}

/** `id` is a `file://` URI that `FileSystem.hashFile` and `FileSystem.copyFileRange` accept. */
export interface DownloadedFile extends StorageEntry {
  /** Unix time in milliseconds. A browser may copy it from the web server. */
  modifiedAt: number;
  /** When the file arrived on the phone, as Unix time in milliseconds. */
  addedAt: number;
  /** Set on Android for a photo or video, which the media library also lists. */
  assetId: string | null;
}

/** List a source only while its access is `granted`. */
export interface PhoneStorage {
  getAccess(): Promise<Record<StorageSource, SourceAccess>>;
  /** Opens a prompt, a directory picker or the system settings. It may resolve before the answer. */
  requestAccess(source: StorageSource): Promise<void>;
  listApps(): Promise<StorageEntry[]>;
  /** Omits the files that `listDownloads` returns. */
  listAudioFiles(): Promise<StorageEntry[]>;
  /** Includes subdirectories. Rejects if the directory cannot be read. */
  listDownloads(): Promise<DownloadedFile[]>;
  /** Opens the system page that uninstalls an app or clears its cache. */
  openAppSettings(packageName: string): Promise<void>;
}
