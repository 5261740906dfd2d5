import { openPrivateArea, setPassphrase } from '../support/private-area-steps';
import { test } from '../support/screenshot-fixtures';

test('startup error', async ({ phone, page, captureScreen }) => {
  await phone.evaluate(({ adapters, services }) => {
    adapters.secureStore.getItem = () => Promise.reject(new Error('The keychain is unavailable'));
    return services.session.restoreSession();
  });
  await page.getByText('Tuckaway couldn’t start').waitFor();
  await captureScreen('startup-error');
});

test('error boundary', async ({ signedInPhone: phone, page, captureScreen }) => {
  // A development build shows its own error overlay over the app.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await phone.evaluate(({ adapters }) => {
    adapters.mediaLibrary.getDisplayUri = () => {
      throw new Error('Injected render error');
    };
  });
  await phone.takePhoto();
  await page.getByRole('tab', { name: 'Photos' }).click();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await captureScreen('crash');
});

test('app switcher', async ({ signedInPhone: phone, page, captureScreen }) => {
  await openPrivateArea(page);
  await setPassphrase(page);
  await page
    .getByRole('button', { name: /the private area$/ })
    .first()
    .waitFor();
  await phone.setAppState('inactive');
  await page.getByTestId('app-switcher-cover').waitFor();
  await captureScreen('switcher-cover');
});
