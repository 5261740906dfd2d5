import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createPatternSource } from '../../../test/fakes/byte-source';
import { respondWithError, stallRequest } from '../../../test/fakes/request-handlers';
import { createVerifyingServer } from '../../../test/hash-verification';
import { pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';
import { waitForState } from '../../../test/wait-for-state';

const SHOT = { sceneNumber: 1, capturedAt: Date.UTC(2026, 0, 1) };

async function backUpLibrary({ account, adapters }) {
  await account.library.scan();
  await account.backup.backUpAssets(adapters.mediaLibrary.listAllAssets().map(({ id }) => id));
  await account.backup.runBackup();
}

/** Opens Duplicates with two backed-up copies of one photo. */
async function openDuplicates({ handleVerification = null } = {}) {
  const phone = await createSignedInPhone();
  const { httpClient, mediaLibrary } = phone.adapters;
  if (handleVerification) httpClient.interceptRequests(/hashes\/verify/, handleVerification);
  httpClient.interceptRequests(/\/hashes\//, createVerifyingServer(phone.server).fetch);
  mediaLibrary.addAssets(2, { content: createPatternSource('copy', 5_000) });
  await backUpLibrary(phone);
  await renderApp(phone);
  await pressControl(/Duplicates/);
  return phone;
}

async function confirmRemoval() {
  await pressControl('Free up 5 KB');
  await pressControl('Remove');
}

it('warns about iCloud Photos before the removal', async () => {
  await openDuplicates();

  await pressControl('Free up 5 KB');

  expect(await screen.findByText(/iCloud Photos, it also removes them/)).toBeOnTheScreen();
});

it('explains Recently Deleted after the removal', async () => {
  await openDuplicates();

  await confirmRemoval();

  expect(await screen.findByText(/once you empty Recently Deleted/)).toBeOnTheScreen();
});

it('restores a trashed cloud copy from the summary', async () => {
  const { server } = await openDuplicates();
  await pressControl('Free up 5 KB');
  server.setHashState(TEST_EMAIL, server.listFiles(TEST_EMAIL)[0].sha256, 'trashed');
  await pressControl('Remove');
  await screen.findByText('Its cloud copy is in the trash');

  await pressControl('Restore: IMG_0002.JPG');

  expect(await screen.findByText('Restored')).toBeOnTheScreen();
});

it('says that nothing was removed when the server refuses to verify', async () => {
  await openDuplicates({ handleVerification: respondWithError(422, 'validation_failed') });

  await confirmRemoval();

  expect(await screen.findByText('Nothing was removed')).toBeOnTheScreen();
});

it('stops the run on Cancel', async () => {
  const { account, adapters } = await openDuplicates({ handleVerification: stallRequest });
  await confirmRemoval();
  await screen.findByText('Checking this phone');

  await pressControl('Cancel');

  await waitForState(account.cleanup.runner.store, ({ status }) => status === 'idle');
  expect(adapters.phoneDeleter.dialogCount).toBe(0);
});

it('ignores Android back during the deletion', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { adapters } = await openDuplicates();
  let closeSystemDialog;
  const systemDialog = new Promise((resolve) => (closeSystemDialog = resolve));
  adapters.phoneDeleter.onDialogOpen = () => systemDialog;
  await confirmRemoval();
  await screen.findByRole('button', { name: 'Cancel', disabled: true });
  const [, handleBack] = addBackListener.mock.lastCall;

  await act(async () => handleBack());
  closeSystemDialog();

  expect(await screen.findByText(/once you empty Recently Deleted/)).toBeOnTheScreen();
});

it('disables the removal while offline', async () => {
  const { adapters } = await openDuplicates();

  adapters.networkMonitor.setConnectionType('offline');

  await screen.findByText(/Connect to check your cloud copies/);
  expect(await screen.findByRole('button', { name: 'Free up 5 KB' })).toBeDisabled();
});

it('changes the selection from the full-screen comparison', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.mediaLibrary.addAssets(3, SHOT);
  await backUpLibrary(phone);
  await renderApp(phone);
  await pressControl(/Similar shots/);

  await pressControl('Open IMG_0002.JPG');
  await pressControl(/Remove from phone/, 'checkbox');
  await pressControl('Close');

  expect(await screen.findByRole('button', { name: 'Free up 2 KB' })).toBeOnTheScreen();
});

it('lists a recent backup after the age is changed', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.mediaLibrary.addAsset({ capturedAt: Date.now() });
  await backUpLibrary(phone);
  await renderApp(phone);
  await pressControl(/Nothing to clean up/);
  await pressControl('Backed up', 'radio');

  await pressControl(/Older than 30 days/);
  await fireEventAsync.press(await screen.findByText('Any age'));

  expect(await screen.findByRole('button', { name: 'Free up 2 KB' })).toBeOnTheScreen();
});

it('keeps a whole month when its heading is deselected', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.mediaLibrary.addAssets(2, { capturedAt: Date.UTC(2025, 5, 15) });
  phone.adapters.mediaLibrary.addAsset({ capturedAt: Date.UTC(2025, 4, 15) });
  await backUpLibrary(phone);
  await renderApp(phone);
  await pressControl(/Already in your cloud/);

  await pressControl('Select June 2025', 'checkbox');

  expect(await screen.findByRole('button', { name: 'Free up 2 KB' })).toBeOnTheScreen();
});

it('says on Home that cleanup waits for the backup', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.networkMonitor.setConnectionType('cellular');
  phone.adapters.mediaLibrary.addAsset();
  await backUpLibrary(phone);

  await renderApp(phone);

  expect(await screen.findByText('Backup comes first')).toBeOnTheScreen();
});

it('marks an empty Backed up tab as incomplete while the cloud is being checked', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.mediaLibrary.addAssets(1);
  phone.adapters.httpClient.interceptRequests(/\/hashes\//, stallRequest);
  await renderApp(phone);
  await screen.findByText('Nothing to clean up');
  await pressControl('This phone');
  await pressControl('Free up space');

  await pressControl('Backed up', 'radio');

  expect(await screen.findByText('Nothing found yet')).toBeOnTheScreen();
});
