import { test } from '../support/screenshot-fixtures';

test('steps', async ({ phone, page, account, captureScreen }) => {
  await phone.loadCameraRoll();
  await phone.signIn(account);
  await page.getByText('Never lose a photo').waitFor();
  await captureScreen('photo-access');

  await page.getByRole('button', { name: 'Allow photo access' }).click();
  await page.getByRole('switch', { name: 'Recents' }).waitFor();
  await captureScreen('albums');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('When to back up').waitFor();
  await captureScreen('conditions');

  await page.getByRole('button', { name: 'Turn on backup' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).waitFor();
  await captureScreen('notifications');
});

test('restricted access', async ({ phone, page, account, captureScreen }) => {
  await phone.takePhoto();
  await phone.setPhotoAccess('denied');
  await phone.signIn(account);
  await page.getByText('Photo access is off').waitFor();
  await captureScreen('denied');

  await phone.setPhotoAccess('limited');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByText('1 item').waitFor();
  await captureScreen('limited');
});

test('over quota', async ({ phone, page, account, stack, email, captureScreen }) => {
  await stack.setUsedBytes(email, 1_990_000_000);
  await phone.loadCameraRoll();
  await phone.signIn(account);
  await page.getByRole('button', { name: 'Allow photo access' }).click();
  await page.getByText(/^More than the 10 MB free/).waitFor();
  await captureScreen('over-quota');
});

test('unreadable albums', async ({ phone, page, account, captureScreen }) => {
  await phone.evaluate(({ adapters }) => {
    adapters.mediaLibrary.listAlbums = () => Promise.reject(new Error('Injected library error'));
  });
  await phone.signIn(account);
  await page.getByRole('button', { name: 'Allow photo access' }).click();
  await page.getByText('Your albums couldn’t be read.').waitFor();
  await captureScreen('albums-error');

  await phone.evaluate(({ adapters }) => {
    adapters.mediaLibrary.listAlbums = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen('albums-loading');
});
