import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

async function backUpPhoto(phone) {
  const { backup, library } = phone.account;
  const asset = phone.adapters.mediaLibrary.addAsset({ fileName: 'IMG_1.jpg' });
  await backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });
  await library.scan();
  await backup.runBackup({ signal: new AbortController().signal });
  const cloudFiles = phone.server.listFiles(TEST_EMAIL);
  expect(cloudFiles).toHaveLength(1);
  return { asset, cloudFiles };
}

it('does not count a photo that is still on the phone as a last copy', async () => {
  const phone = await createSignedInPhone();
  const { cloudFiles } = await backUpPhoto(phone);

  expect(await phone.account.fileBrowser.countLastCopies(cloudFiles)).toBe(0);
});

it('counts a photo that has left the phone as a last copy', async () => {
  const phone = await createSignedInPhone();
  const { asset, cloudFiles } = await backUpPhoto(phone);

  phone.adapters.mediaLibrary.removeAsset(asset.id);
  await phone.account.library.scan();

  expect(await phone.account.fileBrowser.countLastCopies(cloudFiles)).toBe(1);
});

it('keeps the layout across a restart', async () => {
  const phone = await createSignedInPhone();
  await phone.account.fileBrowser.updatePreferences({ layout: 'grid' });

  await phone.relaunch();

  expect(phone.account.fileBrowser.preferencesStore.getState().layout).toBe('grid');
});
