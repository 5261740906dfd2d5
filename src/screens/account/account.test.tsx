import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { dropRequest, respondWithError, stallRequest } from '../../../test/fakes/request-handlers';
import { openFiles, renameItem, setConnectionType } from '../../../test/file-steps';
import { createPlanFixture } from '../../../test/plan-fixture';
import { fillField, pressControl, renderApp } from '../../../test/render-app';
import { TEST_EMAIL } from '../../../test/test-phone';

let fixture;
let phone;

beforeEach(async () => {
  fixture = await createPlanFixture();
  ({ phone } = fixture);
});

function stubResponse(pattern, body) {
  fixture.httpClient.interceptRequests(pattern, async () => Response.json(body));
}

async function navigateToAccount() {
  await pressControl('Settings', 'tab');
  await pressControl(`Account, ${TEST_EMAIL}`);
}

async function openAccountScreen() {
  await renderApp(phone);
  await navigateToAccount();
}

it('names the tab that a pushed screen returns to', async () => {
  await openAccountScreen();

  expect(await screen.findByRole('button', { name: 'Back to Settings' })).toBeOnTheScreen();
});

it.each([
  { situation: 'signing it out', respond: () => new Response(null, { status: 204 }) },
  { situation: 'it signed itself out', respond: respondWithError(404, 'not_found') },
])('removes another device from the list after $situation', async ({ respond }) => {
  const items = [
    {
      id: 'tablet',
      deviceName: 'iPad',
      platform: 'ios',
      lastUsedAt: '2026-01-05',
      isCurrent: false,
    },
  ];
  stubResponse(/^GET \/auth\/sessions$/, { items });
  fixture.httpClient.interceptRequests(
    /^DELETE \/auth\/sessions\/tablet$/,
    async (request, forward) => {
      items.pop();
      return respond(request, forward);
    },
  );
  await openAccountScreen();

  await pressControl('Sign out iPad');
  await fireEventAsync.press(await screen.findByLabelText('Sign out'));
  await screen.findByText('iPad is signed out');

  expect(screen.queryByText('iPad')).toBeNull();
});

describe('Sign out', () => {
  it('returns to sign-in after a confirmation', async () => {
    await openAccountScreen();

    await pressControl('Sign out');
    await screen.findByText('Sign out of Tuckaway?');
    await fireEventAsync.press(screen.getByLabelText('Sign out'));

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });

  it('warns of items that are not backed up', async () => {
    fixture.mediaLibrary.addAssets(3);
    await phone.account.backup.updateSettings({
      isEnabled: true,
      isPaused: true,
      albumIds: [CAMERA_ROLL_ALBUM_ID],
    });
    await openAccountScreen();

    await pressControl('Sign out');

    expect(await screen.findByText('3 items aren’t backed up yet.')).toBeOnTheScreen();
  });

  it.each([
    { state: 'waiting', handleUpload: stallRequest },
    { state: 'refused', handleUpload: respondWithError(413, 'quota_exceeded') },
  ])('warns of a $state upload', async ({ handleUpload }) => {
    fixture.httpClient.interceptRequests(/^POST \/uploads/, handleUpload);
    const files = fixture.filePicker.selectFiles([{ name: 'a.pdf' }]);
    await phone.account.uploadQueue.enqueueFiles(files, null);
    await openAccountScreen();

    await pressControl('Sign out');

    expect(await screen.findByText('1 upload hasn’t finished.')).toBeOnTheScreen();
  });

  it('warns of a change that was made offline', async () => {
    phone.server.addFile(TEST_EMAIL, { name: 'a.txt' });
    await openFiles(phone);
    await screen.findByText('a.txt');
    await setConnectionType(phone, 'offline');
    await renameItem('a.txt', 'b.txt');
    await navigateToAccount();

    await pressControl('Sign out');

    expect(await screen.findByText('1 change hasn’t reached your cloud.')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  beforeEach(() => {
    stubResponse(/^GET \/account\/summary$/, {
      fileCount: 12,
      photoCount: 9,
      lockedFileCount: 2,
      sharedItemCount: 0,
      usedBytes: 5_000,
    });
    fixture.httpClient.interceptRequests(/^GET \/photos$/, stallRequest);
  });

  async function openDeletion() {
    await openAccountScreen();
    await pressControl('Delete account');
    await screen.findByText('2 locked files');
  }

  it('gives an upper bound while the cloud-only photos are being counted', async () => {
    await openDeletion();

    expect(screen.getByText('Up to 9 photos')).toBeOnTheScreen();
  });

  it('is disabled until the whole word is typed', async () => {
    await openDeletion();

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it.each(['DELETE', 'delete '])('deletes the account after “%s”', async (confirmation) => {
    await openDeletion();

    await fillField('Type DELETE to confirm', confirmation);
    await pressControl('Delete my account');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(phone.server.state.accountsByEmail.has(TEST_EMAIL)).toBe(false);
  });

  it('shows why a deletion failed', async () => {
    fixture.httpClient.interceptRequests(/^DELETE \/account$/, dropRequest);
    await openDeletion();

    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete my account');

    expect(await screen.findByText(/^We can’t reach your cloud/)).toBeOnTheScreen();
  });

  it('leads a subscriber to the store’s page', async () => {
    fixture.setSubscription();
    await openDeletion();

    await pressControl('Manage');

    await waitFor(() => expect(fixture.billing.manageCount).toBe(1));
  });
});
