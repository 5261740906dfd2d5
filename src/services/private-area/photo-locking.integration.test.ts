import { selectPhotoResources } from './locked-item';
import { listLockedFolder } from './locked-listings';
import { moveItemsOut } from './move-out';
import { createByteSource } from '../../../test/fakes/byte-source';
import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { createUnlockedPhone, signal } from '../../../test/private-area-fixture';
import { unwrapResponse } from '../../api/client';

async function listPhotos({ cloud }) {
  return (await unwrapResponse<{ items }>(cloud.api.GET('/photos'))).items;
}

async function createPhoneWithLivePhoto() {
  const phone = await createUnlockedPhone();
  const asset = phone.adapters.mediaLibrary.addLivePhoto({ sizeBytes: 2_000 });
  await phone.account.backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });
  await runBackup(phone);
  const [photo] = await listPhotos(phone);
  return { phone, asset, photo };
}

async function runBackup({ account }) {
  await account.library.scan();
  await account.backup.runBackup();
}

it('locks every resource of a photo', async () => {
  const { phone, photo } = await createPhoneWithLivePhoto();

  await phone.lockItems([photo.file]);

  expect(await phone.listLockedNames()).toHaveLength(2);
  expect(await listPhotos(phone)).toEqual([]);
});

it('removes the phone copy on request', async () => {
  const { phone, asset, photo } = await createPhoneWithLivePhoto();

  const result = await phone.lockItems([photo.file], { shouldRemoveFromPhone: true });

  expect(result).toMatchObject({ lockedCount: 2, removedPhoneItemCount: 1 });
  expect(await phone.adapters.mediaLibrary.getAssets([asset.id])).toEqual([]);
});

it('finds a phone copy that was never backed up', async () => {
  const phone = await createUnlockedPhone();
  const asset = phone.adapters.mediaLibrary.addAsset({ content: createByteSource('pixels') });
  await phone.account.library.scan();

  const copies = await phone.createCopies([await phone.cloud.uploadFile('Photo.jpg', 'pixels')]);

  expect(copies.phoneItemIds).toEqual([asset.id]);
});

it('does not back up a phone copy that stays', async () => {
  const { phone, photo } = await createPhoneWithLivePhoto();
  await phone.lockItems([photo.file]);

  await runBackup(phone);

  expect(await phone.getHashState(photo.file.sha256)).toBe('excluded');
});

it('hides a phone copy that stays from Photos', async () => {
  const { phone, photo } = await createPhoneWithLivePhoto();

  await phone.lockItems([photo.file]);

  expect((await phone.account.timeline.getOverview()).months).toEqual([]);
});

it('restores one photo with its date and albums when it is moved out', async () => {
  const { phone, photo } = await createPhoneWithLivePhoto();
  await phone.lockItems([photo.file]);
  const items = await listLockedFolder(phone.context, null);

  await moveItemsOut(phone.context, selectPhotoResources(items[0], items), null, { signal });

  const { assetKey, capturedAt, albumNames } = photo;
  const resources = photo.resources.map(({ role, sha256 }) => ({ role, sha256 }));
  expect(await listPhotos(phone)).toMatchObject([{ assetKey, capturedAt, albumNames, resources }]);
});
