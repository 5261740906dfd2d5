import { createByteSource } from './fakes/byte-source';
import type { FakeAssetOptions } from './fakes/fake-asset';
import { CAPTURED_AT, FakePhotoCloud } from './fakes/fake-photo-cloud';
import { createSignedInPhone, TEST_EMAIL } from './test-phone';
import type { Device } from '../src/interfaces/device';
import { selectMonths, toTileFilter } from '../src/services/photos/tile-selection';

/** A photo's content is a short text, which also names it. */
export async function createPhotosFixture(options?: { platform?: Device['platform'] }) {
  const phone = await createSignedInPhone(options);
  await phone.account.changeFeed.pullChanges();
  const cloud = new FakePhotoCloud((fields) => phone.server.addFile(TEST_EMAIL, fields));
  cloud.answerRequests(phone.adapters.httpClient);

  return {
    phone,
    ...phone.adapters,
    cloud,

    addPhonePhoto: (content: string, assetOptions?: FakeAssetOptions) =>
      phone.adapters.mediaLibrary.addAsset({
        fileName: `${content}.jpg`,
        content: createByteSource(content),
        capturedAt: Date.parse(CAPTURED_AT),
        ...assetOptions,
      }),

    async synchronize() {
      await phone.account.library.scan();
      await phone.account.changeFeed.pullChanges();
      await phone.account.timeline.mirror.synchronize();
    },

    checkCopies: () => phone.account.timeline.checkPossibleCopies(new AbortController().signal),

    /** Returns "name: state" for each tile, newest first. */
    async describeTiles() {
      const { timeline } = phone.account;
      const { months } = await timeline.getOverview();
      const pages = await Promise.all(months.map(({ month }) => timeline.listTiles(month, 0)));
      return pages.flat().map((tile) => `${(tile.asset ?? tile.file).name}: ${tile.state}`);
    },

    async selectAllTiles() {
      return toTileFilter(selectMonths((await phone.account.timeline.getOverview()).months));
    },

    relaunch: () => phone.relaunch(),
  };
}
