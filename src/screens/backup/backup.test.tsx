import { act, screen } from '@testing-library/react-native';

import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { stallRequest } from '../../../test/fakes/request-handlers';
import { pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

async function createBackupPhone(settings = {}) {
  const phone = await createSignedInPhone();
  await phone.account.backup.updateSettings({
    isEnabled: true,
    albumIds: [CAMERA_ROLL_ALBUM_ID],
    ...settings,
  });
  return phone;
}

async function openBackupScreen(phone) {
  await renderApp(phone);
  await pressControl('Settings', 'tab');
  await pressControl('Backup');
}

it('backs up when its switch is turned on', async () => {
  const phone = await createBackupPhone({ isEnabled: false });
  phone.adapters.mediaLibrary.addAssets(2);
  await openBackupScreen(phone);

  await pressControl('Automatic backup', 'switch');

  expect(await screen.findByText('2 items verified in your cloud')).toBeOnTheScreen();
});

it('uses mobile data once Wi-Fi only is turned off', async () => {
  const phone = await createBackupPhone();
  phone.adapters.networkMonitor.setConnectionType('cellular');
  phone.adapters.mediaLibrary.addAsset();
  await openBackupScreen(phone);
  await screen.findByText('Waiting for Wi-Fi');

  await pressControl('Wi-Fi only', 'switch');

  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
});

it('does not call an album empty before its assets are indexed', async () => {
  const phone = await createSignedInPhone();
  const { mediaLibrary } = phone.adapters;
  const asset = mediaLibrary.addAsset();
  let resolveAssets;
  const pendingAssets = new Promise((resolve) => (resolveAssets = resolve));
  jest.spyOn(mediaLibrary, 'getAssets').mockReturnValueOnce(pendingAssets);
  await renderApp(phone);

  await pressControl('Set up backup');

  expect(await screen.findByText('Counting…')).toBeOnTheScreen();
  await act(async () => resolveAssets([asset]));
});

it('offers photo access while backup is off', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.mediaLibrary.setAccess('undetermined');
  await openBackupScreen(phone);

  await pressControl('Allow photo access');

  expect(await screen.findByRole('switch', { name: 'Recents' })).toBeOnTheScreen();
});

it('says that it waits for a charger', async () => {
  const phone = await createBackupPhone({ chargingOnly: true });
  phone.adapters.powerMonitor.setPluggedIn(false);
  phone.adapters.mediaLibrary.addAsset();

  await renderApp(phone);

  expect(await screen.findByText('Waiting for a charger')).toBeOnTheScreen();
});

it('pauses a running backup', async () => {
  const phone = await createBackupPhone();
  phone.adapters.httpClient.interceptRequests(/uploads/, stallRequest);
  phone.adapters.mediaLibrary.addAsset();
  await renderApp(phone);

  await pressControl('Pause backup');

  expect(await screen.findByText('Backup paused')).toBeOnTheScreen();
});

it('resumes a paused backup', async () => {
  const phone = await createBackupPhone({ isPaused: true });
  phone.adapters.mediaLibrary.addAsset();
  await renderApp(phone);

  await pressControl('Resume backup');

  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
});

it('does not say that all is backed up under limited access', async () => {
  const phone = await createBackupPhone();
  phone.adapters.mediaLibrary.setAccess('limited');
  phone.adapters.mediaLibrary.addAsset();

  await renderApp(phone);

  expect(await screen.findByText('Limited photo access')).toBeOnTheScreen();
});

it('offers Settings once on the Backup screen under limited access', async () => {
  const phone = await createBackupPhone();
  phone.adapters.mediaLibrary.setAccess('limited');
  await renderApp(phone);

  await pressControl(/Limited photo access/);

  await screen.findByText(/To choose albums and include new photos/);
  expect(screen.getAllByRole('button', { name: 'Open Settings' })).toHaveLength(1);
});

it('links to the system settings when photo access was withdrawn', async () => {
  const phone = await createBackupPhone();
  await renderApp(phone);
  await act(async () => phone.adapters.mediaLibrary.setAccess('denied'));

  await pressControl('Open Settings');

  expect(phone.adapters.device.openSettingsCount).toBe(1);
});

it('lists an item that exceeds the quota with its reason', async () => {
  const phone = await createBackupPhone();
  phone.server.setQuota(TEST_EMAIL, 1_000);
  phone.adapters.mediaLibrary.addAsset({ sizeBytes: 5_000 });
  await renderApp(phone);

  await pressControl('Review items');

  expect(await screen.findByText('It doesn’t fit in your cloud')).toBeOnTheScreen();
});

it('backs up a failed item on retry', async () => {
  const phone = await createBackupPhone();
  phone.adapters.mediaLibrary.addAsset({
    id: 'beach',
    fileName: 'beach.jpg',
    readBehavior: 'unreadable',
  });
  await openBackupScreen(phone);
  await screen.findByText('This phone couldn’t read it');
  await act(async () => phone.adapters.mediaLibrary.setReadBehavior('beach', 'readable'));

  await pressControl('Retry beach.jpg');

  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
});

it('offers to back up an item that was deleted from the cloud', async () => {
  const phone = await createBackupPhone();
  phone.adapters.mediaLibrary.addAsset({ fileName: 'beach.jpg' });
  await openBackupScreen(phone);
  await screen.findByText('1 item verified in your cloud');
  const [{ sha256 }] = phone.server.listFiles(TEST_EMAIL);

  phone.server.setHashState(TEST_EMAIL, sha256, 'deleted');
  await act(() => phone.account.library.refreshCloudStates([sha256]));

  expect(await screen.findByRole('button', { name: 'Back up beach.jpg' })).toBeOnTheScreen();
});

it('opens the rest of a long queue', async () => {
  const phone = await createBackupPhone({ isPaused: true });
  phone.adapters.mediaLibrary.addAsset({ fileName: 'oldest.jpg' });
  phone.adapters.mediaLibrary.addAssets(5);
  await openBackupScreen(phone);

  await pressControl('Show all');

  expect(await screen.findByText('oldest.jpg')).toBeOnTheScreen();
});

it('shows a setting that could not be saved', async () => {
  const phone = await createBackupPhone();
  await openBackupScreen(phone);
  jest.spyOn(phone.account.backup, 'updateSettings').mockRejectedValue(new Error('Disk full'));

  await pressControl('Wi-Fi only', 'switch');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
