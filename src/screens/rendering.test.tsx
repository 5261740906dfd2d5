import { act, screen, waitFor } from '@testing-library/react-native';

import { CAMERA_ROLL_ALBUM_ID } from '../../test/fakes/fake-asset';
import { stallRequest } from '../../test/fakes/request-handlers';
import { pressControl, relaunchApp, renderApp } from '../../test/render-app';
import { createSignedInPhone } from '../../test/test-phone';
import { QUERY_CACHE_KEY } from '../services/account-storage';

const BACKUP_ON = { isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] };

/** An element gets a new props object whenever it is rendered. */
function listTextsRenderedBy(action: () => void) {
  const previousProps = new Set(screen.getAllByText(/./).map(({ props }) => props));
  act(action);
  const currentProps = screen.getAllByText(/./).map(({ props }) => props);
  return currentProps.filter((props) => !previousProps.has(props)).map(({ children }) => children);
}

async function openHomeWithQueuedPhotos() {
  const phone = await createSignedInPhone();
  const { mediaLibrary, networkMonitor } = phone.adapters;
  const { backup } = phone.account;
  const asset = mediaLibrary.addAsset({ fileName: 'beach.jpg', sizeBytes: 4_000 });
  mediaLibrary.addAsset({ fileName: 'forest.jpg' });
  networkMonitor.setConnectionType('offline');
  await backup.updateSettings(BACKUP_ON);
  await renderApp(phone);
  await screen.findByText(/2 left/);
  return { reportProgress: () => backup.progressStore.setState({ [asset.id]: 1_000 }) };
}

it('paints Home from local data before any request returns', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.mediaLibrary.addAsset({ sizeBytes: 5_000 });
  await phone.account.backup.updateSettings(BACKUP_ON);
  await renderApp(phone);
  await waitFor(async () =>
    expect(await phone.account.storage.getItem(QUERY_CACHE_KEY)).toContain('"usedBytes":5000'),
  );
  phone.adapters.httpClient.interceptRequests(/./, stallRequest);

  await relaunchApp(phone);

  expect(await screen.findByText('5 KB of 2 GB')).toBeOnTheScreen();
  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
});

it('re-renders nothing on Home for the progress of an upload', async () => {
  const { reportProgress } = await openHomeWithQueuedPhotos();

  expect(listTextsRenderedBy(reportProgress)).toEqual([]);
});

it('re-renders only its row in Backup for the progress of an upload', async () => {
  const { reportProgress } = await openHomeWithQueuedPhotos();
  await pressControl(/2 left/);
  await screen.findByText('beach.jpg');

  expect(listTextsRenderedBy(reportProgress)).toEqual(['beach.jpg', '1 KB of 4 KB']);
});
