import {
  createFakeAsset,
  deriveResource,
  type FakeAsset,
  type FakeAssetOptions,
  toMediaAsset,
} from './fake-asset';
import type { Device } from '../../src/interfaces/device';
import type { MediaAsset } from '../../src/interfaces/media-library';
import type { Unsubscribe } from '../../src/interfaces/subscription';

/** The phone's assets, with the changes that the camera and the system's photo app make. */
export class FakeAssetCollection {
  protected libraryVersion = 1;
  private lastSequenceNumber = 0;
  private readonly listeners = new Set<() => void>();

  constructor(
    protected readonly platform: Device['platform'],
    protected readonly assets: Map<string, FakeAsset>,
  ) {}

  /** Ignores the app's permission. */
  listAllAssets(): FakeAsset[] {
    return [...this.assets.values()];
  }

  /** Ignores the app's permission. */
  requireAsset(assetId: string): FakeAsset {
    const asset = this.assets.get(assetId);
    if (!asset) throw new Error(`No asset has assetId=${assetId}`);
    return asset;
  }

  addAsset(options: FakeAssetOptions = {}): MediaAsset {
    const asset = this.insertAsset(options);
    this.notifyListeners();
    return asset;
  }

  /** Emits one change event. Pass a `burstId` to add the frames of a burst. */
  addAssets(count: number, options: FakeAssetOptions = {}): MediaAsset[] {
    const assets = Array.from({ length: count }, () => this.insertAsset(options));
    this.notifyListeners();
    return assets;
  }

  addLivePhoto(options: FakeAssetOptions = {}): MediaAsset {
    const asset = this.requireAsset(this.insertAsset(options).id);
    const resources = [...asset.resources, deriveResource(asset, 'live_video', 'MOV')];
    return this.updateAsset(asset.id, { resources });
  }

  /** iOS keeps the original beside the edit and its adjustment data. Android overwrites it. */
  editAsset(assetId: string): MediaAsset {
    const asset = this.requireAsset(assetId);
    const editedResources =
      this.platform === 'ios'
        ? [deriveResource(asset, 'edited'), deriveResource(asset, 'adjustment', 'AAE')]
        : [deriveResource(asset, 'original')];
    const unchangedResources = asset.resources.filter(({ role }) =>
      editedResources.every((resource) => resource.role !== role),
    );
    return this.updateAsset(assetId, { resources: [...unchangedResources, ...editedResources] });
  }

  /** Advances `modifiedAt`, unless `changes` sets it. */
  updateAsset(assetId: string, changes: Partial<FakeAsset>): MediaAsset {
    const asset = this.requireAsset(assetId);
    const updatedAsset = { ...asset, modifiedAt: asset.modifiedAt + 1_000, ...changes };
    this.assets.set(assetId, updatedAsset);
    this.notifyListeners();
    return toMediaAsset(updatedAsset);
  }

  /** Emits no change event and keeps `modifiedAt`. */
  setReadBehavior(assetId: string, readBehavior: FakeAsset['readBehavior']): void {
    this.assets.set(assetId, { ...this.requireAsset(assetId), readBehavior });
  }

  removeAsset(assetId: string): void {
    this.assets.delete(assetId);
    this.notifyListeners();
  }

  /** Removes every asset and restarts the ids, as a MediaStore rebuild does. */
  rebuildLibrary(): void {
    this.assets.clear();
    this.lastSequenceNumber = 0;
    this.libraryVersion += 1;
    this.notifyListeners();
  }

  addChangeListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  private insertAsset(options: FakeAssetOptions): MediaAsset {
    // The preview restores `assets` after a reload, so the next default id may be taken.
    do this.lastSequenceNumber += 1;
    while (this.assets.has(`asset-${this.lastSequenceNumber}`));
    const asset = createFakeAsset(this.lastSequenceNumber, options);
    this.assets.set(asset.id, asset);
    return toMediaAsset(asset);
  }
}
