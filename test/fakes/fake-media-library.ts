import { createStore } from 'zustand/vanilla';

import {
  type ByteSource,
  concatenateSources,
  createByteSource,
  hashSource,
  sliceSource,
} from './byte-source';
import { CAMERA_ROLL_ALBUM_ID, type FakeAsset, parseResourceId, toMediaAsset } from './fake-asset';
import { FakeAssetCollection } from './fake-asset-collection';
import type { FakeFileSystem } from './fake-file-system';
import type { FakeNetworkMonitor } from './fake-network-monitor';
import { createAbortError, createNetworkError } from './platform-errors';
import { createScenePixels } from './scene-pixels';
import type { Device } from '../../src/interfaces/device';
import type { FileDigest, RangeCopy } from '../../src/interfaces/file-system';
import type {
  AssetVersion,
  MediaAlbum,
  MediaAsset,
  MediaLibrary,
  MediaPermission,
  ReadOptions,
} from '../../src/interfaces/media-library';

export type MediaAccess = MediaPermission['access'];

interface PermissionState {
  access: MediaAccess;
  canReadOriginals: boolean;
  /** What the user chooses in the system prompt. */
  promptResult: MediaAccess;
}

const PAGE_SIZE = 1_000;
const GPS_SIZE_BYTES = 8;

/** The app's view of a `FakeAssetCollection`, restricted by the permission. */
export class FakeMediaLibrary extends FakeAssetCollection implements MediaLibrary {
  readonly store = createStore<PermissionState>(() => ({
    access: 'full',
    canReadOriginals: true,
    promptResult: 'full',
  }));
  hashedByteCount = 0;
  iCloudDownloadCount = 0;
  thumbnailCount = 0;
  /** The preview replaces it with a decoder for `displayUri`. */
  renderThumbnail = async (asset: FakeAsset, sideLength: number): Promise<Uint8Array> =>
    createScenePixels(asset.sceneNumber, sideLength);

  constructor(
    platform: Device['platform'],
    private readonly fileSystem: FakeFileSystem,
    private readonly networkMonitor: FakeNetworkMonitor,
    assets = new Map<string, FakeAsset>(),
  ) {
    super(platform, assets);
  }

  setAccess(access: MediaAccess): void {
    this.store.setState({ access });
    this.notifyListeners();
  }

  /**
   * While false, reads return altered bytes, which is Android's default without
   * ACCESS_MEDIA_LOCATION. The native module rejects instead, but no service may rely on that.
   */
  setCanReadOriginals(canReadOriginals: boolean): void {
    this.store.setState({ canReadOriginals });
    this.notifyListeners();
  }

  setPromptResult(promptResult: MediaAccess): void {
    this.store.setState({ promptResult });
  }

  async getPermission(): Promise<MediaPermission> {
    const { access, canReadOriginals } = this.store.getState();
    return { access, canReadOriginals, canAskAgain: access === 'undetermined' };
  }

  async requestPermission(): Promise<MediaPermission> {
    const { access, promptResult } = this.store.getState();
    if (access === 'undetermined') this.store.setState({ access: promptResult });
    return this.getPermission();
  }

  async getLibraryVersion(): Promise<string> {
    return String(this.libraryVersion);
  }

  /** An album's id is also its name, except for the camera roll. */
  async listAlbums(): Promise<MediaAlbum[]> {
    const albumIds = this.listAccessibleAssets().flatMap((asset) => asset.albumIds);
    const cameraRollName = this.platform === 'ios' ? 'Recents' : 'Camera';
    return [...new Set([CAMERA_ROLL_ALBUM_ID, ...albumIds])].map((id) => {
      const isCameraRoll = id === CAMERA_ROLL_ALBUM_ID;
      return { id, name: isCameraRoll ? cameraRollName : id, isCameraRoll };
    });
  }

  async listAlbumAssetIds(albumId: string): Promise<string[]> {
    return this.listAccessibleAssets()
      .filter((asset) => asset.albumIds.includes(albumId))
      .map((asset) => asset.id);
  }

  async *listAssetVersions(): AsyncIterable<AssetVersion[]> {
    const versions = this.listAccessibleAssets().map(({ id, modifiedAt }) => ({ id, modifiedAt }));
    for (let offset = 0; offset < versions.length; offset += PAGE_SIZE) {
      yield versions.slice(offset, offset + PAGE_SIZE);
    }
  }

  async getAssets(assetIds: readonly string[]): Promise<MediaAsset[]> {
    return assetIds.flatMap((assetId) => this.findAccessibleAsset(assetId) ?? []).map(toMediaAsset);
  }

  async listFavoriteAssetIds(): Promise<string[]> {
    return this.listAccessibleAssets()
      .filter((asset) => asset.isFavorite)
      .map((asset) => asset.id);
  }

  async readGrayscaleThumbnails(
    assetIds: readonly string[],
    sideLength: number,
  ): Promise<Uint8Array> {
    const pixelCount = sideLength * sideLength;
    const pixels = new Uint8Array(assetIds.length * pixelCount);
    for (const [index, assetId] of assetIds.entries()) {
      const asset = this.findAccessibleAsset(assetId);
      if (asset) pixels.set(await this.renderThumbnail(asset, sideLength), index * pixelCount);
    }
    this.thumbnailCount += assetIds.length;
    return pixels;
  }

  getDisplayUri(assetId: string): string {
    return this.assets.get(assetId)?.displayUri ?? `fake-media://${assetId}`;
  }

  async hashResource(resourceId: string, options: ReadOptions): Promise<FileDigest> {
    return hashSource(await this.openResource(resourceId, options.signal), (chunkSizeBytes) => {
      if (options.signal.aborted) throw createAbortError();
      this.hashedByteCount += chunkSizeBytes;
      options.onProgress?.();
    });
  }

  async copyResourceRanges(
    resourceId: string,
    ranges: readonly RangeCopy[],
    options: ReadOptions,
  ): Promise<void> {
    const content = await this.openResource(resourceId, options.signal);
    for (const range of ranges) {
      this.fileSystem.writeRange(content, range);
      options.onProgress?.();
    }
  }

  private findAccessibleAsset(assetId: string): FakeAsset | undefined {
    const asset = this.assets.get(assetId);
    const { access } = this.store.getState();
    const isAccessible = access === 'full' || (access === 'limited' && asset?.isInLimitedSelection);
    return isAccessible ? asset : undefined;
  }

  private listAccessibleAssets(): FakeAsset[] {
    const { access } = this.store.getState();
    if (access !== 'full' && access !== 'limited') {
      throw new Error(`Cannot list the media library with access=${access}`);
    }
    return [...this.assets.keys()].flatMap((assetId) => this.findAccessibleAsset(assetId) ?? []);
  }

  private async openResource(resourceId: string, signal: AbortSignal): Promise<ByteSource> {
    if (signal.aborted) throw createAbortError();
    const { assetId, resourceIndex } = parseResourceId(resourceId);
    const asset = this.findAccessibleAsset(assetId);
    const content = asset?.resources[resourceIndex]?.content;
    if (!content || asset.readBehavior === 'unreadable') {
      throw new Error(`Cannot read resourceId=${resourceId}`);
    }
    if (asset.readBehavior === 'hanging') {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      throw createAbortError();
    }
    if (!asset.isLocal) {
      if (this.networkMonitor.isOffline) throw createNetworkError();
      this.iCloudDownloadCount += 1;
    }
    return this.store.getState().canReadOriginals ? content : zeroGpsBytes(content);
  }
}

/** Keeps the size and changes the hash. The last bytes stand in for the GPS tags. */
function zeroGpsBytes(content: ByteSource): ByteSource {
  const length = Math.max(0, content.sizeBytes - GPS_SIZE_BYTES);
  return concatenateSources([
    sliceSource(content, { offset: 0, length }),
    createByteSource(new Uint8Array(content.sizeBytes - length)),
  ]);
}
