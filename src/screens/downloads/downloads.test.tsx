import { act, screen, waitFor } from '@testing-library/react-native';

import { stallRequest } from '../../../test/fakes/request-handlers';
import { openFiles, setConnectionType } from '../../../test/file-steps';
import { pressControl, renderApp } from '../../../test/render-app';
import { createTransferFixture } from '../../../test/transfer-fixture';

let fixture;
let file;

beforeEach(async () => {
  fixture = await createTransferFixture();
  file = await fixture.addCloudFile({ name: 'a:b.pdf', content: 'Hello' });
});

async function chooseAction({ name }, label) {
  await openFiles(fixture.phone);
  await pressControl(`More for ${name}`);
  await pressControl(label);
}

it('sends a copy under the real file name', async () => {
  await chooseAction(file, 'Send a copy');

  await waitFor(() => expect(fixture.shareSheet.sharedFiles).toMatchObject([{ name: 'a:b.pdf' }]));
});

it('aborts the download when sending is canceled', async () => {
  fixture.beforeContentResponse = jest.fn(stallRequest);
  await chooseAction(file, 'Send a copy');
  await waitFor(() => expect(fixture.beforeContentResponse).toHaveBeenCalled());

  await pressControl('Cancel');

  const [request] = fixture.beforeContentResponse.mock.lastCall;
  expect(request.signal.aborted).toBe(true);
});

it('explains a damaged download instead of sending it', async () => {
  fixture.corruptCloudContent(file);

  await chooseAction(file, 'Send a copy');

  expect(await screen.findByText(/didn’t match your cloud copy/)).toBeOnTheScreen();
  expect(fixture.shareSheet.sharedFiles).toEqual([]);
});

it('marks a file once it is available offline', async () => {
  await chooseAction(file, 'Make available offline');

  expect(await screen.findByLabelText('Available offline')).toBeOnTheScreen();
});

it('clears the download cache from Settings', async () => {
  await fixture.phone.account.downloads.fetchFile(file);
  await renderApp(fixture.phone);
  await pressControl('Settings', 'tab');
  await pressControl(/Offline files/);

  await pressControl('Clear recently opened');

  expect(await screen.findByText('5 B freed on this phone')).toBeOnTheScreen();
  expect(fixture.listLocalCopies()).toEqual([]);
});

it('opens a pinned folder offline that was never opened before', async () => {
  const { offlineFiles } = fixture.phone.account;
  const folder = fixture.addCloudFolder('Trip');
  fixture.addCloudFolder('Day 1', folder.id);
  await offlineFiles.pinItems([folder]);
  await offlineFiles.runSync();
  await openFiles(fixture.phone);
  await screen.findByText('Trip');
  fixture.networkMonitor.setConnectionType('offline');

  await pressControl(/^Trip/);

  expect(await screen.findByText('Day 1')).toBeOnTheScreen();
});

it.each(['file', 'folder'])(
  'sends the new version offline when a pinned %s was updated while its listing was closed',
  async (pinnedKind) => {
    const { offlineFiles } = fixture.phone.account;
    const folder = fixture.addCloudFolder('Trip');
    const tickets = await fixture.addCloudFile({ name: 'Tickets.pdf', parentId: folder.id });
    await openFiles(fixture.phone);
    await pressControl(/^Trip/);
    await screen.findByText('Tickets.pdf');
    await pressControl('Files', 'link');
    await fixture.setCloudContent(tickets, 'New');
    await act(() => offlineFiles.pinItems([pinnedKind === 'file' ? tickets : folder]));
    await act(() => offlineFiles.runSync());
    await setConnectionType(fixture.phone, 'offline');

    await pressControl(/^Trip/);
    await screen.findByText(/^3 B/);
    await pressControl('More for Tickets.pdf');
    await pressControl('Send a copy');

    await waitFor(() => expect(fixture.shareSheet.sharedFiles).toHaveLength(1));
  },
);
