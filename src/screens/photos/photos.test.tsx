import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { createPhotosFixture } from '../../../test/photos-fixture';
import { pressControl, renderApp } from '../../../test/render-app';
import type { TestPhone } from '../../../test/test-phone';

async function openPhotos(phone: TestPhone) {
  await renderApp(phone);
  await pressControl('Photos', 'tab');
}

function findTile(name: RegExp) {
  return screen.findByRole('button', { name });
}

async function selectTile(name: RegExp) {
  await fireEventAsync(await findTile(name), 'longPress');
}

it('shows the empty state when neither the phone nor the cloud has photos', async () => {
  const { phone } = await createPhotosFixture();

  await openPhotos(phone);

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

it('shows cloud photos and offers photo access when it is denied', async () => {
  const { phone, cloud, mediaLibrary } = await createPhotosFixture();
  cloud.addPhoto('beach');
  mediaLibrary.setAccess('denied');

  await openPhotos(phone);

  expect(await findTile(/beach.jpg.*Only in your cloud/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Allow access' })).toBeOnTheScreen();
});

it("shows the phone's photos while offline", async () => {
  const { phone, networkMonitor, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  networkMonitor.setConnectionType('offline');

  await openPhotos(phone);

  expect(await findTile(/beach.jpg/)).toBeOnTheScreen();
});

it('mounts only the visible rows of a large month', async () => {
  const { phone, mediaLibrary } = await createPhotosFixture();
  mediaLibrary.addAssets(1_000, { isSizeKnown: false });
  await phone.account.library.scan();

  await openPhotos(phone);

  expect((await screen.findAllByLabelText(/^Photo, /)).length).toBeLessThan(200);
});

it('backs up a selected photo while automatic backup is off', async () => {
  const { phone, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  await openPhotos(phone);

  await selectTile(/beach.jpg.*Not backed up/);
  await pressControl('Back up');

  expect(await findTile(/beach.jpg.*, Backed up/)).toBeOnTheScreen();
});

it('counts both identical photos as on this phone', async () => {
  const { phone, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  addPhonePhoto('beach');
  await phone.account.backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });

  await openPhotos(phone);
  await screen.findByText('All in your cloud');

  expect(screen.getByText('2 on this phone')).toBeOnTheScreen();
});

it('backs up every missing photo from the totals', async () => {
  const { phone, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  addPhonePhoto('mountain');
  await openPhotos(phone);

  await pressControl(/2 on this phone/);
  await pressControl('Back up 2 items');

  expect(await screen.findByText('All in your cloud')).toBeOnTheScreen();
});

it('hides the tab bar during a selection', async () => {
  const { phone, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  await openPhotos(phone);

  await selectTile(/beach.jpg/);

  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

it('shows the tab bar again after a selection', async () => {
  const { phone, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  await openPhotos(phone);
  await selectTile(/beach.jpg/);

  await pressControl('Cancel');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('warns before deleting the last copy of a photo', async () => {
  const { phone, cloud } = await createPhotosFixture();
  cloud.addPhoto('beach');
  await openPhotos(phone);

  await selectTile(/beach.jpg/);
  await pressControl('Delete');

  expect(await screen.findByText(/may be its last copy/)).toBeOnTheScreen();
});

it('restores a deleted photo with Undo', async () => {
  const { phone, cloud } = await createPhotosFixture();
  cloud.addPhoto('beach');
  await openPhotos(phone);
  await selectTile(/beach.jpg/);
  await pressControl('Delete');
  await pressControl('Move to trash');
  await screen.findByText('No photos yet');

  await pressControl('Undo');

  expect(await findTile(/beach.jpg/)).toBeOnTheScreen();
});

it('cannot delete a photo that is only on the phone', async () => {
  const { phone, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  await openPhotos(phone);

  await selectTile(/beach.jpg/);
  await screen.findByRole('button', { name: 'Back up', disabled: false });

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('sends a phone photo to another app under its name', async () => {
  const { phone, shareSheet, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  await openPhotos(phone);

  await selectTile(/beach.jpg/);
  await pressControl('Send');

  await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ name: 'beach.jpg' }]));
});

it('asks for a backup before locking a photo that is only on the phone', async () => {
  const { phone, addPhonePhoto } = await createPhotosFixture();
  addPhonePhoto('beach');
  await openPhotos(phone);
  await selectTile(/beach.jpg/);

  await pressControl('Lock');

  expect(await screen.findByText(/^Back up everything you selected/)).toBeOnTheScreen();
});

it('saves a whole month to the phone', async () => {
  const { phone, cloud } = await createPhotosFixture();
  cloud.addPhoto('beach');
  cloud.addPhoto('mountain');
  cloud.addPhoto('snow', { capturedAt: '2026-01-10T12:00:00Z' });
  await openPhotos(phone);

  await pressControl('Select photos');
  await pressControl('Select March 2026', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByText('2 items saved to this phone')).toBeOnTheScreen();
});

it('asks for photo access, then saves', async () => {
  const { phone, cloud, mediaLibrary } = await createPhotosFixture();
  cloud.addPhoto('beach');
  mediaLibrary.setAccess('undetermined');
  await openPhotos(phone);
  await selectTile(/beach.jpg/);

  await pressControl('Save');
  await pressControl('Allow photo access');

  expect(await screen.findByText('1 item saved to this phone')).toBeOnTheScreen();
});
