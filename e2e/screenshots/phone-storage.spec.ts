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

    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await captureScreen('android');
  });
});
