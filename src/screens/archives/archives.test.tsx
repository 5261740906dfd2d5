import { screen, waitFor } from '@testing-library/react-native';

import { createZip } from '../../../test/factories/zip-archive';
import { pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';
import { addServedFile, openFile, pressRow } from '../../../test/viewer-fixture';

const TEMPORARY_DIRECTORY_URI = 'file:///cache/viewer/';

async function openArchive(entries) {
  const phone = await createSignedInPhone();
  addServedFile(phone, 'Trip.zip', createZip(entries));
  await openFile(phone, 'Trip.zip');
  return phone.adapters;
}

it('returns from a directory to its parent', async () => {
  await openArchive([{ name: 'Tickets/Ferry.pdf' }, { name: 'Route.txt' }]);
  await pressRow('Tickets');
  await screen.findByText('Ferry.pdf');

  await pressControl('Back to Trip.zip');

  expect(await screen.findByText('Route.txt')).toBeOnTheScreen();
});

it('lists a large archive without downloading it', async () => {
  const { fileSystem } = await openArchive([
    { name: 'Film.mov', content: Buffer.alloc(10_000_000), method: 0 },
  ]);

  await screen.findByText('Film.mov');

  expect(fileSystem.peakUsedBytes).toBeLessThan(100_000);
});

it('opens an archive inside an archive', async () => {
  await openArchive([{ name: 'Inner.zip', content: createZip([{ name: 'Route.txt' }]) }]);

  await pressRow('Inner.zip');

  expect(await screen.findByText('Route.txt')).toBeOnTheScreen();
});

it('extracts an entry named ../x.jpg into the temporary directory, uncached', async () => {
  await openArchive([{ name: '../x.jpg', content: 'pixels' }]);

  await pressRow('x.jpg');

  expect((await screen.findByTestId('image-view')).props.source).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/cache\/viewer\/[\w-]+\/x\.jpg$/),
  });
});

it('deletes an extracted entry when its viewer closes', async () => {
  const { fileSystem } = await openArchive([{ name: 'Fjord.jpg', content: 'pixels' }]);
  await pressRow('Fjord.jpg');
  await screen.findByTestId('image-view');

  await pressControl('Close');

  await waitFor(() => expect(fileSystem.listFileUris(TEMPORARY_DIRECTORY_URI)).toEqual([]));
});

it('deletes leftover temporary files at launch', async () => {
  const phone = await createSignedInPhone();
  const { fileSystem } = phone.adapters;
  await fileSystem.appendBytes(`${TEMPORARY_DIRECTORY_URI}1/Fjord.jpg`, Uint8Array.of(1));

  await renderApp(phone);

  await waitFor(() => expect(fileSystem.listFileUris(TEMPORARY_DIRECTORY_URI)).toEqual([]));
});

it('says that an encrypted entry is password-protected', async () => {
  await openArchive([{ name: 'Secret.txt', content: 'cipher', isEncrypted: true }]);

  await pressRow('Secret.txt');

  expect(await screen.findByText('This file is password-protected')).toBeOnTheScreen();
});
