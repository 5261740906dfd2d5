import type { PhoneDriver } from '../support/phone-driver';
import { test } from '../support/screenshot-fixtures';
import { openFile, pressButton, readSample } from '../support/viewer-steps';

/** A real conversion ends too soon to capture. `restoreRequests` ends this. */
function reportJobsAsRunning(phone: PhoneDriver) {
  return phone.evaluate(({ adapters }) => {
    adapters.httpClient.interceptRequests(/^GET \/convert$/, async (request, forward) => {
      const { items } = await (await forward(request)).json();
      return Response.json({ items: items.map((job) => ({ ...job, state: 'running' })) });
    });
  });
}

test('convert', async ({ signedInPhone: phone, page, account, stack, email, captureScreen }) => {
  await account.uploadFile('Fjord.jpg', readSample('Norway/Fjord.jpg'));
  await openFile(page, 'Fjord.jpg');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Convert');
  await page.getByText('Convert to PNG').waitFor();
  await captureScreen('formats');

  await reportJobsAsRunning(phone);
  await pressButton(page, 'Convert to PNG');
  await page.getByText('Converting', { exact: true }).waitFor();
  await captureScreen('running');

  await phone.restoreRequests();
  await page.getByRole('button', { name: 'Open Fjord.png' }).waitFor();
  await captureScreen('done');

  await stack.setUsedBytes(email, 1_999_999_990);
  await page.getByText('WebP', { exact: true }).click();
  await pressButton(page, 'Convert to WebP');
  await page.getByText('Not converted to WebP').waitFor();
  await phone.setConnectionType('offline');
  await captureScreen('failed-offline');
});
