import { chooseItemAction, getButton, openFiles } from './support/file-steps';
import { expect, test } from './support/fixtures';
import { setPassphrase } from './support/private-area-steps';
import { createPatternSource, readSource } from '../test/fakes/byte-source';

const EDIT_WARNING = /changed just before it was removed/;

test.describe('a purge that fails after an edited photo was removed', () => {
  test.beforeEach(async ({ signedInPhone: phone, page, account }) => {
    const { id } = await phone.addAsset({ fileName: 'Passport.jpg', sizeBytes: 2_000 });
    await phone.evaluate(({ services }) => services.session.getAccount().library.scan());
    await account.uploadFile('Passport.jpg', await readSource(createPatternSource(id, 2_000)));
    await phone.evaluate(({ adapters }, assetId) => {
      adapters.phoneDeleter.onDialogOpen = async () => {
        adapters.mediaLibrary.editAsset(assetId);
        // The user's answer is a later event than the edit.
        await new Promise(requestAnimationFrame);
      };
    }, id);
    await phone.failRequests(/plaintext\/purge$/);

    await openFiles(page);
    await chooseItemAction(page, 'Passport.jpg', 'Lock');
    await setPassphrase(page);
    await getButton(page, 'Lock').click();
    await getButton(page, 'Remove from this phone').click();
    await getButton(page, 'Try again').waitFor();
  });

  test('shows the warning in place of the reassurance', async ({ page }) => {
    await expect(page.getByText(EDIT_WARNING)).toBeVisible();
    await expect(page.getByText('Nothing was lost')).toBeHidden();
  });

  test('keeps the warning after a retry', async ({ signedInPhone: phone, page }) => {
    await phone.restoreRequests();

    await getButton(page, 'Try again').click();

    await getButton(page, 'Open private area').waitFor();
    await expect(page.getByText(EDIT_WARNING)).toBeVisible();
  });
});
