import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';
import { addServedFile, openFile } from '../../../test/viewer-fixture';

const RUNNING_JOB = {
  id: 'job',
  targetFormat: 'jpg',
  state: 'running',
  failure: null,
  resultId: null,
};

/** The server reports the current content of `jobs` at each poll. */
async function openConvertScreen(jobs, name = 'Logo.png') {
  const phone = await createSignedInPhone();
  const { httpClient } = phone.adapters;
  httpClient.interceptRequests(/^GET \/convert\/targets$/, async () =>
    Response.json({ targetsByMimeType: { 'image/png': ['jpg'] } }),
  );
  httpClient.interceptRequests(/^GET \/convert$/, async () => Response.json({ items: jobs }));
  addServedFile(phone, name, 'pixels', { mimeType: 'image/png' });
  await openFile(phone, name);
  await pressControl('More actions');
  await pressControl('Convert');
  await screen.findByText('Convert to');
  return phone;
}

it('disables conversion with a notice when offline', async () => {
  const phone = await openConvertScreen([]);

  phone.adapters.networkMonitor.setConnectionType('offline');

  expect(await screen.findByText(/Connect to start/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Convert to JPG' })).toBeDisabled();
});

it('does not start a conversion that is already running', async () => {
  await openConvertScreen([RUNNING_JOB]);

  await screen.findByText('Converting');

  expect(screen.getByRole('button', { name: 'Convert to JPG' })).toBeDisabled();
});

it('offers the result when a running conversion finishes', async () => {
  const jobs = [RUNNING_JOB];
  const phone = await openConvertScreen(jobs);
  await screen.findByText('Converting');

  jobs[0] = {
    ...RUNNING_JOB,
    state: 'done',
    resultId: addServedFile(phone, 'Logo.jpg', 'pixels').id,
  };

  expect(await screen.findByRole('button', { name: 'Open Logo.jpg' })).toBeOnTheScreen();
});

it('names the cause of a failed conversion', async () => {
  await openConvertScreen([{ ...RUNNING_JOB, state: 'failed', failure: 'damaged_file' }]);

  expect(await screen.findByText('This file is damaged')).toBeOnTheScreen();
});

it.each(['Ferry.mp4', 'Memo.m4a'])('pauses %s in the viewer that it covers', async (name) => {
  await openConvertScreen([], name);

  await pressControl('Back to Preview');

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
