import { turnOnBackup } from './support/backup-steps';
import { getButton } from './support/file-steps';
import { expect, test } from './support/fixtures';
import { dragScrubber, openPhotos, spreadFingers } from './support/photo-steps';
import { setPassphrase } from './support/private-area-steps';

test('a photo that left the phone is saved back and not uploaded again', async ({
  signedInPhone: phone,
  page,
}) => {
  const capturedAt = Date.parse('2025-12-31T22:30:00-05:00');
  const details = { capturedAt, isFavorite: true, albumIds: ['camera-roll', 'Party'] };
  const asset = await phone.takePhoto({ ...details, captureOffsetMinutes: -300 });
  await turnOnBackup(page);
  await page.getByText('All backed up').waitFor();
  await phone.evaluate(
    ({ adapters }, assetId) => adapters.mediaLibrary.removeAsset(assetId),
    asset.id,
  );
  await openPhotos(page);

  await page.getByRole('button', { name: 'Select photos' }).click();
  await page.getByRole('checkbox', { name: /Only in your cloud$/ }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^Photo, / })).toHaveAccessibleName(/, Backed up$/);
  expect(
    await phone.evaluate(({ adapters }) => adapters.mediaLibrary.listAllAssets(), null),
  ).toMatchObject([details]);
  expect(await phone.listRequests(/^POST \/uploads/)).toHaveLength(1);
});

test('locked photos leave the timeline', async ({ signedInPhone: { page }, account }) => {
  await account.uploadFile('beach.jpg', 'beach bytes');
  await account.uploadFile('pool.jpg', 'pool bytes');
  await openPhotos(page);
  await getButton(page, 'Select photos').click();
  await page.getByRole('checkbox', { name: /beach.jpg/ }).click();
  await page.getByRole('checkbox', { name: /pool.jpg/ }).click();

  await getButton(page, 'Lock').click();
  await setPassphrase(page);
  await getButton(page, 'Lock').click();
  await getButton(page, 'Done').click();

  await expect(page.getByText('No photos yet')).toBeVisible();
});

test('a photo from another device can be deleted and restored', async ({
  signedInPhone: { page },
  account,
}) => {
  await openPhotos(page);
  await page.getByText('No photos yet').waitFor();
  await account.uploadFile('beach.jpg', 'photo bytes');

  await page.getByRole('button', { name: 'Select photos' }).click();
  await page.getByRole('checkbox', { name: /beach.jpg/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Move to trash' }).click();
  await page.getByText('No photos yet').waitFor();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /beach.jpg/ })).toBeVisible();
});

test('a pinch makes the tiles larger', async ({ signedInPhone: phone, page }) => {
  await phone.loadCameraRoll();
  await openPhotos(page);
  const tile = page.getByRole('button', { name: /^Photo, / }).first();
  await tile.waitFor();

  await spreadFingers(page);

  await expect.poll(() => tile.evaluate((element) => element.clientWidth)).toBeGreaterThan(120);
});

test('the date scrubber reaches the oldest month', async ({ signedInPhone: phone, page }) => {
  await phone.loadCameraRoll();
  await phone.takePhoto({ capturedAt: Date.UTC(2009, 5, 15) });
  await openPhotos(page);

  const releaseScrubber = await dragScrubber(page, 0.95);
  await releaseScrubber();

  await expect(page.getByRole('heading', { name: 'June 2009' })).toBeInViewport();
});
