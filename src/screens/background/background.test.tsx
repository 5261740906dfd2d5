import { screen, waitFor } from '@testing-library/react-native';

import { FILE_REQUESTS } from '../../../test/background-fixture';
import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { pressControl, renderApp } from '../../../test/render-app';
import { holdRequests } from '../../../test/request-spies';
import { createSignedInPhone } from '../../../test/test-phone';

async function createPhoneWithBackup(settings = {}) {
  const phone = await createSignedInPhone();
  await phone.account.backup.updateSettings({
    isEnabled: true,
    albumIds: [CAMERA_ROLL_ALBUM_ID],
    ...settings,
  });
  return phone;
}

async function openBackup(phone, statusTitle = /All backed up/) {
  await renderApp(phone);
  await pressControl(statusTitle);
}

describe('a tapped notification', () => {
  it.each([
    { id: 'backup_finished', heading: 'Backup' },
    { id: 'backup_overdue', heading: 'Backup' },
    { id: 'backup_failed', heading: 'Not backed up' },
    { id: 'storage_full', heading: 'Plan' },
  ])('opens $heading for $id', async ({ id, heading }) => {
    const phone = await createPhoneWithBackup();
    phone.adapters.notifications.tapNotification(id);

    await renderApp(phone);

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

it('warns on Home that background backup is off', async () => {
  const phone = await createPhoneWithBackup();
  phone.adapters.backgroundTasks.setRestrictions(['refresh_disabled']);

  await renderApp(phone);

  expect(await screen.findByText('Background backup is off')).toBeOnTheScreen();
});

describe('the Backup screen', () => {
  it.each(['refresh_disabled', 'low_power_mode', 'battery_saver'])(
    'links %s to Settings',
    async (restriction) => {
      const phone = await createPhoneWithBackup();
      phone.adapters.backgroundTasks.setRestrictions([restriction]);
      await openBackup(phone);

      await pressControl('Settings');

      expect(phone.adapters.device.openSettingsCount).toBe(1);
    },
  );

  it('removes the restriction notice after the setting is changed', async () => {
    const phone = await createPhoneWithBackup();
    const { backgroundTasks, device } = phone.adapters;
    backgroundTasks.setRestrictions(['low_power_mode']);
    await openBackup(phone);
    await screen.findByText('Low Power Mode is on');

    device.changeSettings(() => backgroundTasks.setRestrictions([]));

    await waitFor(() => expect(screen.queryAllByText('Low Power Mode is on').length).toBe(0));
  });

  it('mentions Data Saver once backup may use mobile data', async () => {
    const phone = await createPhoneWithBackup({ wifiOnly: true });
    phone.adapters.backgroundTasks.setRestrictions(['data_saver']);
    await openBackup(phone);
    const restrictionOnWifiOnly = await phone.account.background.findRestriction();

    await pressControl('Wi-Fi only', 'switch');

    expect(await screen.findByText('Data Saver is on')).toBeOnTheScreen();
    expect(restrictionOnWifiOnly).toBeNull();
  });

  it('shows when backup and the background task last ran', async () => {
    const phone = await createPhoneWithBackup();
    await phone.account.background.runTask(60_000);

    await openBackup(phone);

    expect(await screen.findAllByText(/just now/i)).toHaveLength(2);
  });

  it('asks for the notification permission', async () => {
    const phone = await createPhoneWithBackup();
    await openBackup(phone);

    await pressControl(/Turn on notifications/);

    expect(await phone.adapters.notifications.getPermission()).toBe('granted');
  });

  it('opens Settings if notifications were refused', async () => {
    const phone = await createPhoneWithBackup();
    phone.adapters.notifications.setPermission('denied');
    await openBackup(phone);

    await pressControl(/Turn on notifications/);

    expect(phone.adapters.device.openSettingsCount).toBe(1);
  });
});

describe('Keep screen on', () => {
  async function openDuringBackup() {
    const phone = await createPhoneWithBackup();
    phone.adapters.mediaLibrary.addAsset();
    const { releaseRequests } = holdRequests(phone.adapters.httpClient, FILE_REQUESTS);
    await openBackup(phone, /Backing up/);
    await pressControl(/Keep screen on/);
    await screen.findByText(/The screen stays on/);
    return { ...phone.adapters, releaseRequests };
  }

  it('holds the wake lock while backup runs', async () => {
    const { wakeLock } = await openDuringBackup();

    expect(wakeLock.isHeld).toBe(true);
  });

  it('holds the wake lock while the network is down', async () => {
    const { networkMonitor, wakeLock } = await openDuringBackup();

    networkMonitor.setConnectionType('offline');
    await screen.findByRole('heading', { name: 'Waiting for a connection' });

    expect(wakeLock.isHeld).toBe(true);
  });

  it('releases the wake lock when backup finishes', async () => {
    const { releaseRequests, wakeLock } = await openDuringBackup();

    releaseRequests();

    await waitFor(() => expect(wakeLock.isHeld).toBe(false));
  });

  it('releases the wake lock when it is closed', async () => {
    const { wakeLock } = await openDuringBackup();

    await pressControl('Close');

    await waitFor(() => expect(wakeLock.isHeld).toBe(false));
  });
});
