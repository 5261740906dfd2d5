import { turnOnBackup } from './support/backup-steps';
import { expect, test } from './support/fixtures';

test('a photo taken while the app is in the background is backed up by the task', async ({
  signedInPhone: phone,
  page,
}) => {
  await turnOnBackup(page);
  await phone.setAppState('background');
  await phone.takePhoto();

  await phone.evaluate(({ adapters }) => adapters.backgroundTasks.runTask());

  await expect(page.getByText('1 item verified in your cloud')).toBeVisible();
});
