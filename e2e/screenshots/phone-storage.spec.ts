import { openSetting } from '../support/account-steps';
import { test } from '../support/screenshot-fixtures';

test('iOS', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.loadCameraRoll();
  await page.getByRole('button', { name: /This phone/ }).click();
  await page.getByText('2 items', { exact: true }).waitFor();
  await captureScreen('ios');

  await page.getByRole('button', { name: /^Photos/ }).click();
  await page.getByRole('button', { name: /^IMG/ }).first().waitFor();
  await captureScreen('photos');
});

test('without photos', async ({ signedInPhone: phone, page, captureScreen }) => {
  await page.getByRole('button', { name: /This phone/ }).click();
  await page.getByRole('button', { name: /^Videos/ }).click();
  await page.getByRole('heading', { name: /^No videos/ }).waitFor();
  await captureScreen('empty-category');

  await phone.setPhotoAccess('denied');
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await captureScreen('denied-category');

  await page.getByRole('button', { name: 'Back to Phone storage' }).click();
  await captureScreen('denied');
});

test('unreadable disk', async ({ phone, page, account, captureScreen }) => {
  await phone.evaluate(({ adapters }) => {
    adapters.fileSystem.getDiskSpace = () => Promise.reject(new Error('Injected disk error'));
  });
  await phone.signIn(account);
  await phone.skipOnboarding();
  await openSetting(page, /^Phone storage/);
  await page.getByText('This didn’t load').waitFor();
  await captureScreen('error');

  await phone.evaluate(({ adapters }) => {
    adapters.fileSystem.getDiskSpace = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('This didn’t load').waitFor({ state: 'hidden' });
  await captureScreen('loading');
});

test.describe('Android', () => {
  test.use({ platform: 'android' });

  test('categories and access', async ({ signedInPhone: phone, page, captureScreen }) => {
    await phone.loadCameraRoll();
    await phone.evaluate(({ adapters, addStorageSamples }) => {
      addStorageSamples();
      adapters.phoneStorage.setAccess('audio', 'granted');
    });
    await page.getByRole('button', { name: /This phone/ }).click();
    await page.getByRole('button', { name: /Needs usage access/ }).click();
    await captureScreen('usage-access');

    await page.getByRole('button', { name: 'Open usage access' }).click();
    await page.getByText('Podcasts').waitFor();
    await captureScreen('apps');

    await page.getByRole('button', { name: 'Back to Phone storage' }).click();
    await captureScreen('android');
  });
});
