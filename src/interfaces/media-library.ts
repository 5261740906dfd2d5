import type { FileDigest, RangeCopy } from './file-system';
import type { Unsubscribe } from './subscription';

export interface MediaPermission {
  /** Under `limited` access, an asset that is not listed may still exist. */
  access: 'undetermined' | 'denied' | 'limited' | 'full';
  canAskAgain: boolean;
  /** False on Android without ACCESS_MEDIA_LOCATION, where no read returns the original bytes. */
  canReadOriginals: boolean;
}

export interface MediaAlbum {
  id: string;
  name: string;
  /** True for the album that new camera shots join: Recents on iOS, Camera on Android. */
  isCameraRoll: boolean;
}

/** The cheap part of an asset, which a scan compares with its index. */
export interface AssetVersion {
  id: string;
  /** Unix time in milliseconds. */
  modifiedAt: number;
}

export type ResourceRole =
  'original' | 'edited' | 'live_video' | 'edited_live_video' | 'raw' | 'adjustment' | 'other';

/** One of the files that form an asset. Deleting the asset deletes all of them. */
export interface MediaResource {
  /** Unique in the library, and sufficient to read the resource. */
  id: string;
  role: ResourceRole;
  fileName: string;
  /** Null when the platform does not report it. `hashResource` returns the exact size. */
  sizeBytes: number | null;
  /** False when the bytes are only in iCloud, so reading them downloads them. */
  isLocal: boolean;
}

export interface MediaAsset extends AssetVersion {
  mediaType: 'photo' | 'video';
  /** Unix time in milliseconds. */
  capturedAt: number;
  /** Minutes east of UTC in the phone's time zone on the capture date. */
  captureOffsetMinutes: number;
  width: number;
  height: number;
  durationMs: number | null;
  isFavorite: boolean;
  isScreenshot: boolean;
  /** Shared by all frames of a burst. Every frame is listed as an asset. */
  burstId: string | null;
  resources: MediaResource[];
}

/** List and read only with `limited` or `full` access: before that, iOS shows its prompt. */
export interface MediaLibrary {
  getPermission(): Promise<MediaPermission>;
  /** Shows the system prompt, so call it only after a tap. */
  requestPermission(): Promise<MediaPermission>;
  /** Changes when the system rebuilds its library and reuses ids for other assets. */
  getLibraryVersion(): Promise<string>;
  listAlbums(): Promise<MediaAlbum[]>;
  listAlbumAssetIds(albumId: string): Promise<string[]>;
  /** Yields pages of one snapshot of the whole library, so no row shifts between pages. */
  listAssetVersions(): AsyncIterable<AssetVersion[]>;
  /** Omits the ids that do not exist or are not accessible. */
  getAssets(assetIds: readonly string[]): Promise<MediaAsset[]>;
  /** On Android, marking a favorite does not change the asset's `modifiedAt`. */
  listFavoriteAssetIds(): Promise<string[]>;
  /**
   * Scales each upright picture to a square of `sideLength` pixels, one byte each, and concatenates
   * the squares in the order of `assetIds`. An unreadable picture is black. Uses no network.
   */
  readGrayscaleThumbnails(assetIds: readonly string[], sideLength: number): Promise<Uint8Array>;
  /** A URI that expo-image can display. */
  getDisplayUri(assetId: string): string;
  /** Streams the unmodified bytes through SHA-256. Rejects if they cannot be read. */
  hashResource(resourceId: string, options: ReadOptions): Promise<FileDigest>;
  /**
   * Copies several ranges in one pass, because iOS reads a resource only from its start.
   * Rejects if the resource ends before a range does.
   */
  copyResourceRanges(
    resourceId: string,
    ranges: readonly RangeCopy[],
    options: ReadOptions,
  ): Promise<void>;
  /** The event carries no ids and can miss edits: treat it as a reason to scan. */
  addChangeListener(listener: () => void): Unsubscribe;
}

export interface ReadOptions {
  signal: AbortSignal;
  /** Called while bytes are read or downloaded, which tells a slow read from a hung one. */
  onProgress?: () => void;
}
