import { turnOnBackup } from '../support/backup-steps';
import { confirmRemoval } from '../support/cleanup-steps';
import { test } from '../support/screenshot-fixtures';

const VERIFY_REQUEST = /^POST \/hashes\/verify$/;

test('suggestions and a run', async ({ signedInPhone: phone, page, captureScreen }) => {
  test.slow();
  const assets = await phone.loadCameraRoll();
  await turnOnBackup(page);
  await phone.takePhoto({
    mediaType: 'video',
    albumIds: ['Movies'],
    content: undefined,
    sizeBytes: 120_000_000,
  });
  await phone.evaluate(async ({ adapters, addStorageSamples, services }) => {
    addStorageSamples();
    adapters.phoneStorage.setAccess('downloads', 'granted');
    await services.session.getAccount()?.library.scan();
    await services.session.getAccount()?.backup.runBackup();
  });
  await page.getByText('Old downloads', { exact: true }).waitFor();
  await page.getByText('Duplicates', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('home');

  await page.getByRole('button', { name: /Duplicates/ }).click();
  await page.getByText('Keep').first().waitFor();
  await captureScreen('duplicates');

  await page.getByRole('radio', { name: 'Large videos' }).click();
  await page.getByRole('checkbox', { name: /MP4/ }).click();
  await captureScreen('large-videos');

  await page.getByRole('radio', { name: 'Old downloads' }).click();
  await page.getByRole('checkbox', { name: /Lease/ }).click();
  await page.getByRole('button', { name: 'Back up now' }).click();
  await page.getByRole('button', { name: 'Free up 2 MB' }).waitFor();
  await captureScreen('old-downloads');

  await page.getByRole('radio', { name: 'Backed up' }).click();
  await page.getByText('October 2026').waitFor();
  await captureScreen('backed-up');

  await page.getByRole('radio', { name: 'Similar' }).click();
  await page.getByText('Keep').first().waitFor();
  await captureScreen('similar');

  await page
    .getByRole('button', { name: /^Open IMG/ })
    .first()
    .click();
  await page.getByText('Best shot').waitFor();
  await captureScreen('comparison');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Free up \d/ }).click();
  await captureScreen('confirmation');
  const editedId = assets.find(({ burstId }) => burstId)?.id ?? '';
  await phone.evaluate(({ adapters }, id) => adapters.mediaLibrary.editAsset(id), editedId);
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByText(/ freed$/).waitFor();
  await captureScreen('summary');
});

test('a run that does not finish', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.takePhoto({ capturedAt: Date.UTC(2025, 5, 1) });
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Already in your cloud/ }).click();
  await phone.stallRequests(VERIFY_REQUEST);
  await confirmRemoval(page);
  await page.getByText('Checking this phone').waitFor();
  await captureScreen('progress');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await phone.restoreRequests();
  await phone.failRequests(VERIFY_REQUEST);
  await confirmRemoval(page);
  await page.getByText('Nothing was removed').waitFor();
  await captureScreen('error');

  await page.getByRole('button', { name: 'Close' }).click();
  await phone.setConnectionType('offline');
  await captureScreen('offline');
});

test('an edit during the dialog', async ({ signedInPhone: phone, page, captureScreen }) => {
  const { id } = await phone.takePhoto({ capturedAt: Date.UTC(2025, 5, 1) });
  await turnOnBackup(page);
  await phone.evaluate(({ adapters, services }, assetId) => {
    adapters.phoneDeleter.onDialogOpen = () => {
      adapters.mediaLibrary.editAsset(assetId);
      return services.session.getAccount()?.library.scan();
    };
  }, id);
  await page.getByRole('button', { name: /Already in your cloud/ }).click();
  await confirmRemoval(page);
  await page.getByText(/changed just before/).waitFor();
  await captureScreen('edited-during-dialog');
});

test('nothing to show', async ({ signedInPhone: phone, page, captureScreen }) => {
  await page.getByRole('button', { name: /Nothing to clean up/ }).click();
  await page.getByText('No duplicates').waitFor();
  await captureScreen('empty');

  await phone.setPhotoAccess('denied');
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await captureScreen('denied');

  await page.getByRole('radio', { name: 'Old downloads' }).click();
  await captureScreen('downloads-access');
});

test('a scan that does not finish', async ({ signedInPhone: phone, page, captureScreen }) => {
  await page.getByRole('button', { name: /Nothing to clean up/ }).click();
  await page.getByRole('radio', { name: 'Similar' }).click();
  await phone.evaluate(({ adapters }) => {
    adapters.mediaLibrary.readGrayscaleThumbnails = () => new Promise(() => undefined);
  });
  await phone.loadCameraRoll();
  await page.getByText('Comparing shots').waitFor();
  await captureScreen('scanning');
});

test('checking backups', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.stallRequests(/\/hashes\//);
  await phone.takePhoto();
  await page.getByText('Nothing to clean up').waitFor();
  await page.getByRole('button', { name: /^This phone/ }).click();
  await page.getByRole('button', { name: 'Free up space' }).click();
  await page.getByRole('radio', { name: 'Backed up' }).click();
  await page.getByText('Nothing found yet').waitFor();
  await captureScreen('checking-backups');
});
