import { turnOnBackup } from './support/backup-steps';
import { confirmRemoval } from './support/cleanup-steps';
import { expect, test } from './support/fixtures';
import { createPatternSource } from '../test/fakes/byte-source';

test('acceptance 4: deleting a duplicate removes the phone copy and keeps the cloud copy', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  const content = createPatternSource('duplicate', 5_000);
  await phone.addAsset({ id: 'original', fileName: 'Beach.jpg', content });
  await phone.addAsset({ id: 'copy', albumIds: ['Messages'], content });
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Duplicates/ }).click();

  await confirmRemoval(page);

  await expect(page.getByText('5 KB freed')).toBeVisible();
  const assets = await phone.evaluate(({ adapters }) => adapters.mediaLibrary.listAllAssets());
  expect(assets).toMatchObject([{ id: 'original' }]);
  const { data } = await account.api.GET('/search', { params: { query: { q: 'Beach' } } });
  expect(data?.items).toMatchObject([{ name: 'Beach.jpg' }]);
});

test('acceptance 5: a large video that is not backed up cannot be deleted', async ({
  signedInPhone: phone,
  page,
}) => {
  await phone.addAsset({ mediaType: 'video', fileName: 'Concert.mp4', sizeBytes: 100_000_000 });
  await page.getByRole('button', { name: /Large videos/ }).click();

  await page.getByRole('checkbox', { name: /Concert/ }).click();

  await expect(page.getByRole('button', { name: 'Not backed up yet' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Back up now' })).toBeEnabled();
});

test('an old download can be deleted after Back up now', async ({ signedInPhone: phone, page }) => {
  await phone.evaluate(({ adapters }) => adapters.phoneStorage.addDownload('Manual.pdf'));
  await page.getByRole('button', { name: /Nothing to clean up/ }).click();
  await page.getByRole('radio', { name: 'Old downloads' }).click();
  await page.getByRole('button', { name: 'Choose folder' }).click();
  await page.getByRole('checkbox', { name: /Manual/ }).click();

  await page.getByRole('button', { name: 'Back up now' }).click();
  await confirmRemoval(page);

  await expect(page.getByText('2 KB freed')).toBeVisible();
});
