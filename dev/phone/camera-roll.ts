import type { MediaAsset } from '../../src/interfaces/media-library';
import {
  type ByteSource,
  concatenateSources,
  createByteSource,
} from '../../test/fakes/byte-source';
import type { PortableFakes } from '../../test/fakes/create-portable-fakes';
import { CAMERA_ROLL_ALBUM_ID, type FakeAssetOptions } from '../../test/fakes/fake-asset';

const LARGE_LIBRARY_PHOTO_COUNT = 5_000;
/** The large library then spans four years, and exceeds the free plan. */
const LARGE_LIBRARY_INTERVAL_MS = 7 * 3_600_000;
const LARGE_LIBRARY_PHOTO_BYTES = 500_000;
const LONG_NAME = 'Grandma’s 90th birthday at the lake house with everyone';

type SampleAsset = FakeAssetOptions & { content: ByteSource };

/** Written by dev/sample_data. */
interface Manifest {
  assets: SampleAsset[];
  largeVideo: SampleAsset;
  cameraShots: [SampleAsset, ...SampleAsset[]];
}

/** Adds the generated photos and videos to the fake media library. */
export class CameraRoll {
  constructor(private readonly fakes: Pick<PortableFakes, 'device' | 'mediaLibrary'>) {}

  /** Adds everything except the large video. Favorites form the limited selection. */
  async addSamples(): Promise<MediaAsset[]> {
    const { device, mediaLibrary } = this.fakes;
    const { assets } = await fetchManifest();
    return assets.map((asset) =>
      mediaLibrary.addAsset({
        ...asset,
        isInLimitedSelection: Boolean(asset.isFavorite),
        // MediaStore has one file per asset and no burst ids.
        ...(device.platform === 'android' && { extraResources: [], burstId: null }),
      }),
    );
  }

  /** Adds a playable video of 200 MB, which uploads in 24 parts. */
  async addLargeVideo(): Promise<MediaAsset> {
    return this.fakes.mediaLibrary.addAsset((await fetchManifest()).largeVideo);
  }

  /** Adds 5,000 photos with long names. They show the samples, but their bytes are not images. */
  async addLargeLibrary(): Promise<void> {
    const { assets } = await fetchManifest();
    const photos = assets.filter((asset) => asset.mediaType !== 'video' && !asset.isScreenshot);
    for (let index = 0; index < LARGE_LIBRARY_PHOTO_COUNT; index += 1) {
      this.fakes.mediaLibrary.addAsset({
        fileName: `${LONG_NAME} (${index + 1}).jpg`,
        albumIds: [CAMERA_ROLL_ALBUM_ID, `${LONG_NAME}, day ${(index % 9) + 1}`],
        capturedAt: Date.now() - index * LARGE_LIBRARY_INTERVAL_MS,
        sizeBytes: LARGE_LIBRARY_PHOTO_BYTES + index,
        displayUri: photos[index % photos.length]?.displayUri,
      });
    }
  }

  async takePhoto(options: FakeAssetOptions = {}): Promise<MediaAsset> {
    const { mediaLibrary } = this.fakes;
    const { cameraShots } = await fetchManifest();
    const shotIndex = mediaLibrary.listAllAssets().length % cameraShots.length;
    const { content, displayUri, width, height } = cameraShots[shotIndex] ?? cameraShots[0];
    const now = new Date();
    return mediaLibrary.addAsset({
      // Decoders ignore bytes after the end of a JPEG, and these make its hash unique.
      content: concatenateSources([content, createByteSource(crypto.randomUUID())]),
      capturedAt: now.getTime(),
      captureOffsetMinutes: -now.getTimezoneOffset(),
      displayUri,
      width,
      height,
      ...options,
    });
  }
}

async function fetchManifest(): Promise<Manifest> {
  return (await fetch('/samples/camera-roll.json')).json();
}
