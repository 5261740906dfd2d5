import { act, screen, waitFor } from '@testing-library/react-native';

import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { pressControl, relaunchApp, renderApp } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';
import { QUERY_CACHE_KEY } from '../../services/account-storage';

const BACKUP_ON = { isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] };

it('updates cloud usage after a backup', async () => {
  const phone = await createSignedInPhone();
  await phone.account.backup.updateSettings(BACKUP_ON);
  await renderApp(phone);
  await screen.findByText('0 B of 2 GB');

  await act(async () => phone.adapters.mediaLibrary.addAsset({ sizeBytes: 5_000 }));

  expect(await screen.findByText('5 KB of 2 GB')).toBeOnTheScreen();
});

it('warns when cloud storage is almost full', async () => {
  const phone = await createSignedInPhone();
  phone.server.setQuota(TEST_EMAIL, 10_000);
  phone.adapters.mediaLibrary.addAsset({ sizeBytes: 9_500 });
  await phone.account.backup.updateSettings(BACKUP_ON);

  await renderApp(phone);

  expect(await screen.findByText('You have 500 B left in your cloud.')).toBeOnTheScreen();
});

it('shows cached usage and its age after a cold start offline', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await waitFor(async () =>
    expect(await phone.account.storage.getItem(QUERY_CACHE_KEY)).not.toBeNull(),
  );
  await act(async () => phone.adapters.networkMonitor.setConnectionType('offline'));

  await relaunchApp(phone);

  expect(await screen.findByText('0 B of 2 GB')).toBeOnTheScreen();
  expect(screen.getByText('Last updated: Just now')).toBeOnTheScreen();
});

it('opens Files from the cloud bar', async () => {
  await renderApp(await createSignedInPhone());

  await pressControl('Cloud');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});
