import sharp from 'sharp';

import { PART_SIZE_BYTES } from '../../../src/services/uploads/parts';
import {
  concatenateSources,
  createByteSource,
  createPatternSource,
} from '../../../test/fakes/byte-source';
import type { SeededRandom } from '../seeded-random';
import type { SimulatedPhone } from '../simulated-phone';

/** The newest assets are the ones that may still be uploading. */
const RECENT_ASSET_COUNT = 4;
const INITIAL_ASSET_COUNT = 10;
const CLEANUP_TIMEOUT_MS = 120_000;

/** The content starts with a real JPEG, so the worker writes a thumbnail for it. */
export async function takePhoto(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const id = phone.generateName('photo');
  const image = sharp({ create: { width: 32, height: 24, channels: 3, background: 'teal' } });
  const content = concatenateSources([
    createByteSource(await image.jpeg().toBuffer()),
    createPatternSource(id, random.drawInteger(100, 500_000)),
  ]);
  phone.adapters.mediaLibrary.addAsset({ id, content });
}

/** Several small files at once, which the uploader sends in one request. */
export async function takeLivePhotos(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  for (let count = random.drawInteger(1, 4); count > 0; count--) {
    phone.adapters.mediaLibrary.addLivePhoto({ id: phone.generateName('live') });
  }
}

export async function recordVideo(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  phone.adapters.mediaLibrary.addAsset({
    id: phone.generateName('video'),
    mediaType: 'video',
    sizeBytes: random.drawInteger(PART_SIZE_BYTES + 1, 2.25 * PART_SIZE_BYTES),
  });
}

export async function editAsset(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { mediaLibrary } = phone.adapters;
  const asset = random.drawItem(mediaLibrary.listAllAssets().slice(-RECENT_ASSET_COUNT));
  mediaLibrary.editAsset(asset.id);
  // Until the scan ends, the state that the app reports is that of the previous version.
  await phone.account.library.scan();
}

/** Selects the oldest assets, and sometimes the newest, which may not be backed up yet. */
export async function startCleanup(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { runner } = phone.account.cleanup;
  if (runner.store.getState().status === 'running') return;
  const assetIds = phone.adapters.mediaLibrary.listAllAssets().map(({ id }) => id);
  const newestIds = random.drawInteger(0, 1) === 1 ? assetIds.slice(-1) : [];
  void runner.startRun([...assetIds.slice(0, random.drawInteger(1, 3)), ...newestIds]);
}

/** Backs up some photos and has the server re-read them, so a cleanup of them needs no worker. */
export async function prepareLibrary(phone: SimulatedPhone): Promise<void> {
  const { mediaLibrary, phoneDeleter } = phone.adapters;
  for (let count = 0; count < INITIAL_ASSET_COUNT; count++) {
    mediaLibrary.addAsset({ id: phone.generateName('photo') });
  }
  await phone.account.library.scan();
  await phone.account.backup.runBackup();
  phoneDeleter.setDialogResult('declined');
  await cleanUpLibrary(phone);
  phoneDeleter.setDialogResult('confirmed');
}

export async function cleanUpLibrary(phone: SimulatedPhone): Promise<void> {
  const assetIds = phone.adapters.mediaLibrary.listAllAssets().map(({ id }) => id);
  const signal = AbortSignal.timeout(CLEANUP_TIMEOUT_MS);
  await phone.account.cleanup.removeFromPhone(assetIds, { signal });
}
