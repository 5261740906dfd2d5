import { PENDING_TIMEOUT_MS } from './verify-cloud-copies';
import {
  addCleanupService,
  createCleanupFixture,
  listSkipReasons,
} from '../../../test/cleanup-fixture';
import { createByteSource } from '../../../test/fakes/byte-source';
import { deriveResource } from '../../../test/fakes/fake-asset';

const FILE_NAME = 'IMG_0001.JPG';
const VERIFY_REQUEST = /^POST \/hashes\/verify$/;

afterEach(() => jest.restoreAllMocks());

async function createPhoneWithBackedUpPhoto(options = {}) {
  const phone = await createCleanupFixture(options);
  phone.mediaLibrary.addAsset({ id: 'photo' });
  await phone.scanAndBackUp();
  return phone;
}

async function expectSkip(phone, itemId, reason) {
  expect(listSkipReasons(await phone.removeItems([itemId]))).toEqual([reason]);
  expect(phone.listPhoneAssetIds()).toContain(itemId);
}

/** Changes what the system reports about the only resource of `assetId`. */
async function overrideResource({ mediaLibrary }, assetId, overrides) {
  const [asset] = await mediaLibrary.getAssets([assetId]);
  const resources = [{ ...asset.resources[0], ...overrides }];
  jest.spyOn(mediaLibrary, 'getAssets').mockResolvedValue([{ ...asset, resources }]);
}

/** Calls `action` once both sides have read the item, just before the final check. */
function removeWithLateChange(phone, itemId, action) {
  return phone.cleanup.removeFromPhone([itemId], {
    signal: new AbortController().signal,
    onProgress: ({ step }) => step === 'deleting' && action(),
  });
}

describe('a photo that backup has verified', () => {
  it('is deleted when both copies still match', async () => {
    const phone = await createPhoneWithBackedUpPhoto();

    const result = await phone.removeItems(['photo']);

    expect(result).toMatchObject({ removedCount: 1, freedBytes: 2_000, skippedItems: [] });
    expect(phone.listPhoneAssetIds()).toEqual([]);
  });

  it.each([
    { cloudState: 'trashed', reason: 'trashed' },
    { cloudState: 'deleted', reason: 'purged' },
    { cloudState: 'excluded', reason: 'locked' },
  ])('is skipped when its cloud copy is $cloudState', async ({ cloudState, reason }) => {
    const phone = await createPhoneWithBackedUpPhoto();

    phone.setCloudState(FILE_NAME, cloudState);

    await expectSkip(phone, 'photo', reason);
  });

  it('is skipped when its stored object is damaged', async () => {
    const phone = await createPhoneWithBackedUpPhoto();

    phone.damageObject(phone.listCloudFiles()[0].sha256);

    await expectSkip(phone, 'photo', 'corrupt');
  });

  it.each(['ios', 'android'])('is skipped after an edit on %s', async (platform) => {
    const phone = await createPhoneWithBackedUpPhoto({ platform });

    phone.mediaLibrary.editAsset('photo');

    await expectSkip(phone, 'photo', 'edited');
  });

  it('is skipped after an edit that keeps the modification time', async () => {
    const phone = await createPhoneWithBackedUpPhoto();
    const { modifiedAt, resources } = phone.mediaLibrary.requireAsset('photo');

    phone.mediaLibrary.updateAsset('photo', {
      modifiedAt,
      resources: [{ ...resources[0], content: createByteSource('rewritten') }],
    });

    await expectSkip(phone, 'photo', 'edited');
  });

  it.each(['ios', 'android'])('is skipped when %s edits it after hashing', async (platform) => {
    const phone = await createPhoneWithBackedUpPhoto({ platform });

    const result = await removeWithLateChange(phone, 'photo', () =>
      phone.mediaLibrary.editAsset('photo'),
    );

    expect(listSkipReasons(result)).toEqual(['edited']);
  });

  it('is skipped when it gains a resource after hashing and keeps its modification time', async () => {
    const phone = await createPhoneWithBackedUpPhoto();
    const asset = phone.mediaLibrary.requireAsset('photo');
    const resources = [...asset.resources, deriveResource(asset, 'raw', 'DNG')];

    const result = await removeWithLateChange(phone, 'photo', () =>
      phone.mediaLibrary.updateAsset('photo', { modifiedAt: asset.modifiedAt, resources }),
    );

    expect(listSkipReasons(result)).toEqual(['edited']);
  });

  it('is skipped when its copy is trashed after the server has re-read it', async () => {
    const phone = await createPhoneWithBackedUpPhoto();

    const result = await removeWithLateChange(phone, 'photo', () =>
      phone.setCloudState(FILE_NAME, 'trashed'),
    );

    expect(listSkipReasons(result)).toEqual(['trashed']);
  });

  it('is skipped when the server reports no state for it', async () => {
    const phone = await createPhoneWithBackedUpPhoto();

    phone.httpClient.interceptRequests(VERIFY_REQUEST, async () => Response.json({ states: {} }));

    await expectSkip(phone, 'photo', 'not_backed_up');
  });

  it('is skipped when a pending offline mutation trashes its copy', async () => {
    const phone = await createPhoneWithBackedUpPhoto();

    phone.flushMutations.mockImplementation(async () => phone.setCloudState(FILE_NAME, 'trashed'));

    await expectSkip(phone, 'photo', 'trashed');
  });

  it('is skipped in another account', async () => {
    const firstAccount = await createPhoneWithBackedUpPhoto();

    const phone = addCleanupService(await firstAccount.relaunch({ email: 'other@example.com' }));
    await phone.scanPhone();

    await expectSkip(phone, 'photo', 'not_backed_up');
  });

  it('is skipped when the phone cannot read it', async () => {
    const phone = await createPhoneWithBackedUpPhoto();

    phone.mediaLibrary.setReadBehavior('photo', 'unreadable');

    await expectSkip(phone, 'photo', 'unreadable');
  });

  it('is skipped when the phone reads fewer bytes than it reports', async () => {
    const phone = await createPhoneWithBackedUpPhoto();
    const [{ sizeBytes }] = phone.listCloudFiles();

    await overrideResource(phone, 'photo', { sizeBytes: sizeBytes + 1 });

    await expectSkip(phone, 'photo', 'unreadable');
  });

  it('is skipped when the phone lists only its preview', async () => {
    const phone = await createPhoneWithBackedUpPhoto();

    await overrideResource(phone, 'photo', { role: 'other' });

    await expectSkip(phone, 'photo', 'unreadable');
  });

  it('is skipped when Android hides its GPS tags', async () => {
    const phone = await createPhoneWithBackedUpPhoto({ platform: 'android' });

    phone.mediaLibrary.setCanReadOriginals(false);

    await expectSkip(phone, 'photo', 'unreadable');
  });

  it('is skipped when the server never finishes its re-read', async () => {
    const phone = await createPhoneWithBackedUpPhoto();
    const [{ sha256 }] = phone.listCloudFiles();

    phone.httpClient.interceptRequests(VERIFY_REQUEST, async () => {
      const timeoutTime = Date.now() + PENDING_TIMEOUT_MS;
      jest.spyOn(Date, 'now').mockReturnValue(timeoutTime);
      return Response.json({ states: { [sha256]: 'pending' } });
    });

    await expectSkip(phone, 'photo', 'unverified');
  });
});

it('keeps a Live Photo whose video is missing from the cloud', async () => {
  const phone = await createCleanupFixture();
  phone.mediaLibrary.addLivePhoto({ id: 'live' });
  await phone.scanAndBackUp();

  phone.setCloudState('IMG_0001.MOV', 'missing');

  await expectSkip(phone, 'live', 'partly_backed_up');
});

it('keeps a Live Photo whose video the phone cannot read', async () => {
  const phone = await createCleanupFixture();
  const [, video] = phone.mediaLibrary.addLivePhoto({ id: 'live' }).resources;
  await phone.scanAndBackUp();
  const hashResource = phone.mediaLibrary.hashResource.bind(phone.mediaLibrary);

  jest.spyOn(phone.mediaLibrary, 'hashResource').mockImplementation(async (id, options) => {
    if (id === video.id) throw new Error(`Cannot read resourceId=${id}`);
    return hashResource(id, options);
  });

  await expectSkip(phone, 'live', 'unreadable');
});

describe('a burst frame', () => {
  async function createPhoneWithBackedUpBurst() {
    const phone = await createCleanupFixture();
    phone.mediaLibrary.addAsset({ id: 'first', burstId: 'burst' });
    phone.mediaLibrary.addAsset({ id: 'second', burstId: 'burst' });
    await phone.scanAndBackUp();
    return phone;
  }

  it('is deleted alone when the whole burst is backed up', async () => {
    const phone = await createPhoneWithBackedUpBurst();

    await phone.removeItems(['first']);

    expect(phone.listPhoneAssetIds()).toEqual(['second']);
  });

  it('is kept when another frame is not backed up', async () => {
    const phone = await createPhoneWithBackedUpBurst();

    phone.mediaLibrary.addAsset({ burstId: 'burst' });

    await expectSkip(phone, 'first', 'burst_incomplete');
  });

  it('is kept under limited access, which can hide other frames', async () => {
    const phone = await createPhoneWithBackedUpBurst();

    phone.mediaLibrary.setAccess('limited');

    await expectSkip(phone, 'first', 'burst_hidden');
  });
});
