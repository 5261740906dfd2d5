import { turnOnBackup } from './support/backup-steps';
import { expect, test } from './support/fixtures';

const PART_REQUESTS = /^PUT \/uploads\/.+\/parts\//;
const PART_REQUESTS_AFTER_TENTH = /^PUT \/uploads\/.+\/parts\/(1[1-9]|2\d)$/;

test('acceptance 2: a photo taken on mobile data is backed up once on Wi-Fi', async ({
  signedInPhone: phone,
  page,
}) => {
  await turnOnBackup(page);
  await phone.setConnectionType('cellular');

  await phone.takePhoto();

  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await expect(page.getByText(/^1 left/)).toBeVisible();
  expect(await phone.listRequests(/\/uploads/)).toEqual([]);

  await phone.setConnectionType('wifi');

  await expect(page.getByText('1 item verified in your cloud')).toBeVisible();
});

test('acceptance 3: a 200 MB video continues from its last part after a kill', async ({
  signedInPhone: phone,
  page,
}) => {
  await phone.stallRequests(PART_REQUESTS_AFTER_TENTH);
  await phone.addLargeVideo();
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Backing up/ }).click();
  await expect(page.getByText('83.9 MB of 200 MB')).toBeVisible();

  await phone.relaunch();

  await expect(page.getByText('1 item verified in your cloud')).toBeVisible({ timeout: 120_000 });
  expect(await phone.listRequests(PART_REQUESTS)).toHaveLength(14);
  await expect(page.getByText('200 MB of 2 GB')).toBeVisible();
});
