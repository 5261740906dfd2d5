import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';
import { addServedFile, openFile, openNewFile } from '../../../test/viewer-fixture';

/** Too long to be downloaded or shown whole. */
const LONG_TEXT = 'x'.repeat(5_000_001);

async function sendPageMessage(message) {
  await fireEventAsync(await screen.findByTestId('web-view'), 'message', JSON.stringify(message));
}

it('gives the page the bytes of a cloud file but never the token', async () => {
  const { phone } = await openNewFile('Server.log', LONG_TEXT);
  const token = phone.account.api.getRemoteSource('/').headers.Authorization.replace('Bearer ', '');
  const readPageInput = () => {
    const { html, receivedMessages } = screen.getByTestId('web-view').props;
    return html + receivedMessages.join();
  };

  await sendPageMessage({ type: 'ready' });
  await sendPageMessage({ type: 'read', requestId: 0, range: { offset: 0, length: 3 } });

  await waitFor(() => expect(readPageInput().includes(`"base64":"${btoa('xxx')}"`)).toBe(true));
  expect(readPageInput().includes(token)).toBe(false);
});

it('says when it shows only the start of a long text', async () => {
  await openNewFile('Server.log', LONG_TEXT);

  expect(await screen.findByText(/^Showing the first 5.MB$/)).toBeOnTheScreen();
});

it('opens a document again after the system has ended its page', async () => {
  await openNewFile('Scan.pdf');
  await fireEventAsync(await screen.findByTestId('web-view'), 'crash');

  await pressControl('Try again');

  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});

it('hands a downloaded spreadsheet to another app when the server is unreachable', async () => {
  const phone = await createSignedInPhone();
  const { httpClient, shareSheet } = phone.adapters;
  await phone.account.downloads.fetchFile(addServedFile(phone, 'Budget.xlsx', 'cells'));
  httpClient.interceptRequests(/(preview|content)$/, async () => new Response('', { status: 502 }));
  await openFile(phone, 'Budget.xlsx');

  await pressControl('Open in another app');

  await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ name: 'Budget.xlsx' }]));
});
