import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/render-app';
import { holdRequests } from '../../../test/request-spies';
import { TEST_EMAIL } from '../../../test/test-phone';
import { createTransferFixture } from '../../../test/transfer-fixture';

let fixture;

beforeEach(async () => {
  fixture = await createTransferFixture();
});

async function uploadFiles(files) {
  fixture.filePicker.selectFiles(files);
  await renderApp(fixture.phone);
  await pressControl('Files', 'tab');
  await pressControl('Add');
  await pressControl('Upload files');
}

it('lists a picked file once it is uploaded', async () => {
  await uploadFiles([{ name: 'Lease.pdf' }]);

  expect(await screen.findByText('1 item uploaded')).toBeOnTheScreen();
  expect(await screen.findAllByText('Lease.pdf')).not.toHaveLength(0);
});

it('keeps the screen on until the uploads end', async () => {
  const { releaseRequests } = holdRequests(fixture.httpClient, /^POST \/uploads/);
  await uploadFiles([{ name: 'Lease.pdf' }]);
  await waitFor(() => expect(fixture.wakeLock.isHeld).toBe(true));

  releaseRequests();

  await waitFor(() => expect(fixture.wakeLock.isHeld).toBe(false));
});

it('uploads a refused file on Try again, once there is space', async () => {
  fixture.server.setQuota(TEST_EMAIL, 10);
  await uploadFiles([{ name: 'Lease.pdf' }]);
  await pressControl(/Storage full/);
  fixture.server.setQuota(TEST_EMAIL, 1_000_000);

  await pressControl('Try again');

  await waitFor(() => expect(fixture.listCloudPaths()).toEqual(['Lease.pdf']));
});

it('cancels an upload that is waiting for a connection', async () => {
  fixture.networkMonitor.setConnectionType('offline');
  await uploadFiles([{ name: 'Lease.pdf' }]);
  await pressControl(/Waiting for a connection/);

  await pressControl('Cancel Lease.pdf');

  expect(await screen.findByText('No uploads')).toBeOnTheScreen();
});
