import { act, screen } from '@testing-library/react-native';

import { pressControl, relaunchApp, renderApp } from '../../../test/render-app';
import { TEST_EMAIL, TestPhone } from '../../../test/test-phone';

async function createNewPhone({ promptResult = 'full' } = {}) {
  const phone = new TestPhone();
  phone.adapters.mediaLibrary.setAccess('undetermined');
  phone.adapters.mediaLibrary.setPromptResult(promptResult);
  await phone.signIn();
  return phone;
}

it('backs up only the chosen albums', async () => {
  const phone = await createNewPhone();
  phone.adapters.mediaLibrary.addAsset({ fileName: 'camera.jpg' });
  phone.adapters.mediaLibrary.addAsset({ fileName: 'lisbon.jpg', albumIds: ['Lisbon'] });
  phone.adapters.mediaLibrary.addAsset({ fileName: 'receipt.jpg', albumIds: ['Receipts'] });
  await renderApp(phone);

  await pressControl('Allow photo access');
  await pressControl('Lisbon', 'switch');
  await pressControl('Continue');
  await pressControl('Turn on backup');
  await pressControl('Allow notifications');

  await screen.findByText('All backed up');
  const fileNames = phone.server.listFiles(TEST_EMAIL).map((file) => file.name);
  expect(fileNames.sort()).toEqual(['camera.jpg', 'lisbon.jpg']);
});

it('shows no system prompt before a tap', async () => {
  const phone = await createNewPhone();

  await renderApp(phone);

  await screen.findByText('Never lose a photo');
  expect(await phone.adapters.mediaLibrary.getPermission()).toMatchObject({
    access: 'undetermined',
  });
});

it('warns when the chosen albums exceed the quota', async () => {
  const phone = await createNewPhone();
  phone.adapters.mediaLibrary.addAsset({ sizeBytes: 3_000_000_000 });
  await renderApp(phone);

  await pressControl('Allow photo access');

  expect(await screen.findByText(/^More than the 2 GB free in your cloud/)).toBeOnTheScreen();
});

it('requires at least one album', async () => {
  const phone = await createNewPhone();
  phone.adapters.mediaLibrary.addAsset();
  await renderApp(phone);
  await pressControl('Allow photo access');

  await pressControl('Recents', 'switch');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('explains limited access in place of the albums', async () => {
  await renderApp(await createNewPhone({ promptResult: 'limited' }));

  await pressControl('Allow photo access');

  expect(await screen.findByText(/only the photos you selected/)).toBeOnTheScreen();
});

it('links to the system settings after a denial', async () => {
  const phone = await createNewPhone({ promptResult: 'denied' });
  await renderApp(phone);
  await pressControl('Allow photo access');

  await pressControl('Open Settings');

  expect(phone.adapters.device.openSettingsCount).toBe(1);
});

it('continues once access is granted in the system settings', async () => {
  const phone = await createNewPhone({ promptResult: 'denied' });
  await renderApp(phone);
  await pressControl('Allow photo access');
  await screen.findByText('Photo access is off');

  await act(async () => phone.adapters.mediaLibrary.setAccess('full'));
  await pressControl('Continue');

  expect(await screen.findByText('Choose your albums')).toBeOnTheScreen();
});

it('leaves backup off after a denial', async () => {
  await renderApp(await createNewPhone({ promptResult: 'denied' }));
  await pressControl('Allow photo access');

  await pressControl('Continue without backup');

  expect(await screen.findByText('Backup is off')).toBeOnTheScreen();
});

it('stays skipped after a relaunch', async () => {
  const phone = await createNewPhone();
  await renderApp(phone);
  await pressControl('Skip');

  await relaunchApp(phone);

  expect(await screen.findByText('Backup is off')).toBeOnTheScreen();
});
