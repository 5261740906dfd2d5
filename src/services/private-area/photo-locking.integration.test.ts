import { addPickedFiles } from './add-picked-files';
import { finishLocking, removePhoneCopies } from './finish-locking';
import { selectPhotoResources } from './locked-item';
import { listLockedFolder } from './locked-listings';
import { moveItemsOut } from './move-out';
import { createByteSource } from '../../../test/fakes/byte-source';
import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { dropResponse } from '../../../test/fakes/request-handlers';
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
  const copies = await phone.createCopies([photo.file]);

  await removePhoneCopies(phone.context, copies);
  const result = await finishLocking(phone.context, copies);

  expect(result.lockedCount).toBe(2);
  expect(await phone.adapters.mediaLibrary.getAssets([asset.id])).toEqual([]);
});

it('reports a phone copy that was edited just before its removal', async () => {
  const { phone, asset, photo } = await createPhoneWithLivePhoto();
  phone.adapters.phoneDeleter.onDialogOpen = async () => {
    phone.adapters.mediaLibrary.editAsset(asset.id);
    // The user's answer is a later event than the edit.
    await new Promise(setImmediate);
  };

  const result = await removePhoneCopies(phone.context, await phone.createCopies([photo.file]));

  expect(result.outdatedItems).toMatchObject([{ name: photo.file.name }]);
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

it('hides a phone copy from Photos when the purge response is lost', async () => {
  const { phone, photo } = await createPhoneWithLivePhoto();
  await phone.account.changeFeed.pullChanges();
  phone.interruptAt(/plaintext\/purge/, dropResponse);
  await expect(phone.lockItems([photo.file])).rejects.toThrow();
  const refresh = new Promise((resolve) => phone.account.library.store.subscribe(resolve));

  await phone.account.changeFeed.pullChanges();
  await refresh;

  expect((await phone.account.timeline.getOverview()).months).toEqual([]);
});

it('restores one photo with its date and albums when it is moved out', async () => {
  const { phone, photo } = await createPhoneWithLivePhoto();
  await phone.lockItems([photo.file]);
  const items = await listLockedFolder(phone.context, null);

  await moveItemsOut(phone.context, selectPhotoResources([items[0]], items), null, { signal });

  const { assetKey, capturedAt, albumNames } = photo;
  const resources = photo.resources.map(({ role, sha256 }) => ({ role, sha256 }));
  expect(await listPhotos(phone)).toMatchObject([{ assetKey, capturedAt, albumNames, resources }]);
});

it('moves a picked Live Photo out as one photo', async () => {
  const phone = await createUnlockedPhone();
  const [still, video] = phone.adapters.filePicker.selectFiles([
    { name: 'Wave.heic', isTemporary: true },
    { name: 'Wave.mov', isTemporary: true },
  ]);
  await addPickedFiles(phone.context, [still, { ...video, stillUri: still.uri }], null, { signal });
  const items = await listLockedFolder(phone.context, null);

  await moveItemsOut(phone.context, selectPhotoResources([items[0]], items), null, { signal });

  const photos = await listPhotos(phone);
  expect(photos.map(({ resources }) => resources.length)).toEqual([2]);
});
