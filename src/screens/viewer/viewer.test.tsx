import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { stallRequest } from '../../../test/fakes/request-handlers';
import { pressControl } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';
import { addServedFile, openFile, openNewFile } from '../../../test/viewer-fixture';

const listImageUris = () =>
  screen.queryAllByTestId('image-view').map((view) => view.props.source.uri);

it('shows the thumbnail while the full photo downloads', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.httpClient.interceptRequests(/content$/, stallRequest);
  addServedFile(phone, 'Fjord.jpg', 'pixels', { thumbnailState: 'ready' });

  await openFile(phone, 'Fjord.jpg');

  await waitFor(() => expect(listImageUris()).toEqual([expect.stringContaining('/thumbnail')]));
});

it("shows the server's preview of a picture that the phone cannot decode", async () => {
  const { phone } = await openNewFile('Scan.tiff');
  phone.adapters.httpClient.interceptRequests(/preview$/, async () =>
    Response.json({ state: 'ready', failure: null, targetFormat: 'jpg' }),
  );

  await fireEventAsync(await screen.findByTestId('image-view'), 'error');

  await waitFor(() => expect(listImageUris()).toEqual([expect.stringMatching(/preview\.jpg$/)]));
});

it('says that a JPEG that does not decode is damaged or mislabeled', async () => {
  await openNewFile('Fjord.jpg');

  await fireEventAsync(await screen.findByTestId('image-view'), 'error');

  expect(await screen.findByText(/^It is damaged, or isn’t the kind/)).toBeOnTheScreen();
});

it.each([
  ['increment', 'Summit.jpg'],
  ['decrement', 'Fjord.jpg'],
])("turns the page on a screen reader's %s", async (actionName, expectedName) => {
  const phone = await createSignedInPhone();
  for (const name of ['Fjord.jpg', 'Harbor.jpg', 'Route.txt', 'Summit.jpg']) {
    addServedFile(phone, name, name);
  }
  await openFile(phone, 'Harbor.jpg');

  const title = await screen.findByRole('adjustable', { name: 'Current photo or video' });
  await fireEventAsync(title, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await screen.findByRole('heading', { name: expectedName })).toBeOnTheScreen();
});

it("closes on a screen reader's escape gesture", async () => {
  await openNewFile('Fjord.jpg');

  await fireEventAsync(await screen.findByTestId('image-view'), 'accessibilityEscape');

  expect(await screen.findByRole('heading', { name: 'Files' })).toBeOnTheScreen();
});

it('streams a video with the token in a header', async () => {
  const { phone, file } = await openNewFile('Ferry.mp4');

  expect((await screen.findByTestId('video-player')).props.source).toEqual({
    uri: `${phone.server.baseUrl}/files/${file.id}/content`,
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
  });
});

it('plays a downloaded video from the phone', async () => {
  const phone = await createSignedInPhone();
  const uri = await phone.account.downloads.fetchFile(addServedFile(phone, 'Ferry.mp4', 'frames'));

  await openFile(phone, 'Ferry.mp4');

  expect((await screen.findByTestId('video-player')).props.source).toEqual({ uri });
});

it('starts picture-in-picture', async () => {
  await openNewFile('Ferry.mp4');

  await pressControl('Picture in picture');

  expect(screen.getByTestId('video-player')).toHaveProp('presentation', 'picture-in-picture');
});

it('names the format when a reachable video does not play', async () => {
  await openNewFile('Ferry.mkv');

  await fireEventAsync(await screen.findByTestId('video-player'), 'error');

  expect(await screen.findByText('This file can’t be played')).toBeOnTheScreen();
});

it('names the connection when a video fails offline', async () => {
  const { phone } = await openNewFile('Ferry.mp4');
  phone.adapters.networkMonitor.setConnectionType('offline');

  await fireEventAsync(await screen.findByTestId('video-player'), 'error');

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

it('skips forward in an audio file', async () => {
  await openNewFile('Memo.m4a');

  await pressControl('Forward 15 seconds');

  expect(await screen.findByText('0:15')).toBeOnTheScreen();
});

it('says that an empty file is empty', async () => {
  await openNewFile('Scan.pdf', '');

  expect(await screen.findByText('This file is empty')).toBeOnTheScreen();
});

it('hands a file without a preview to another app', async () => {
  const { phone } = await openNewFile('Plan.dwg');
  const { sharedFiles } = phone.adapters.shareSheet;

  await pressControl('Open in another app');

  await waitFor(() => expect(sharedFiles).toMatchObject([{ name: 'Plan.dwg' }]));
});
