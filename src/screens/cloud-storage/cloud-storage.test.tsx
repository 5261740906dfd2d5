import { screen, waitFor } from '@testing-library/react-native';

import { openFiles, setConnectionType } from '../../../test/file-steps';
import { pressControl } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

const USAGE = {
  categories: [{ category: 'audio', fileCount: 2, sizeBytes: 12_000_000 }],
  trashBytes: 3_000_000,
  trashItemCount: 1,
  versionBytes: 0,
  lockedBytes: 0,
  duplicateBytes: 6_000_000,
  duplicateFileCount: 1,
};

/** The account holds two identical files. The server reports the current content of `groups`. */
async function openCloudStorage() {
  const phone = await createSignedInPhone();
  const { httpClient } = phone.adapters;
  const content = { sha256: 'a'.repeat(64), sizeBytes: 6_000_000 };
  const original = phone.server.addFile(TEST_EMAIL, { name: 'Choir.mp3', ...content });
  const copy = phone.server.addFile(TEST_EMAIL, { name: 'Choir copy.mp3', ...content });
  const groups = [{ sha256: content.sha256, files: [original, copy] }];
  httpClient.interceptRequests(/^GET \/usage$/, async () => Response.json(USAGE));
  httpClient.interceptRequests(/^GET \/usage\/duplicates$/, async () =>
    Response.json({ items: groups }),
  );
  await openFiles(phone);
  await pressControl('Storage');
  return { phone, httpClient, original, copy, groups };
}

it('shows the file count and size of a category', async () => {
  await openCloudStorage();

  expect(await screen.findByRole('button', { name: 'Audio' })).toHaveTextContent(/2 files.*12 MB/);
});

it('lists the largest files of the chosen category', async () => {
  const { httpClient, original } = await openCloudStorage();
  httpClient.interceptRequests(/^GET \/usage\/largest$/, async ({ url }) =>
    Response.json({ items: url.includes('category=audio') ? [original] : [], nextCursor: null }),
  );

  await pressControl('Audio');

  expect(await screen.findByRole('button', { name: 'More for Choir.mp3' })).toBeOnTheScreen();
});

it('opens the trash from its share of the usage', async () => {
  await openCloudStorage();

  await pressControl('Trash');

  expect(await screen.findByRole('heading', { name: 'Trash' })).toBeOnTheScreen();
});

describe('identical copies', () => {
  it('links back to Cloud storage', async () => {
    await openCloudStorage();

    await pressControl('Identical copies');

    expect(await screen.findByRole('button', { name: 'Back to Cloud storage' })).toBeOnTheScreen();
  });

  it('shows the offline state without a connection', async () => {
    const { phone } = await openCloudStorage();
    await screen.findByText('Identical copies');
    await setConnectionType(phone, 'offline');

    await pressControl('Identical copies');

    expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });

  it('moves only the extra copy to the trash', async () => {
    const { original, copy } = await openCloudStorage();
    await pressControl('Identical copies');

    await pressControl('Select all extra copies');
    await pressControl('Move 6 MB to trash');

    await waitFor(() => expect(copy.trashedAt).not.toBeNull());
    expect(original.trashedAt).toBeNull();
  });

  it('refuses to select the last copy', async () => {
    await openCloudStorage();
    await pressControl('Identical copies');
    await pressControl('Choir copy.mp3', 'checkbox');

    await pressControl('Choir.mp3', 'checkbox');

    expect(await screen.findByText('Keep at least one copy of each file.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Choir.mp3' })).not.toBeChecked();
  });

  it('keeps a selected copy whose original was deleted on another device', async () => {
    const { copy, groups } = await openCloudStorage();
    await pressControl('Identical copies');
    await pressControl('Select all extra copies');
    groups.pop();

    await pressControl('Move 6 MB to trash');

    expect(await screen.findByText(/^Nothing was moved/)).toBeOnTheScreen();
    expect(copy.trashedAt).toBeNull();
  });
});
