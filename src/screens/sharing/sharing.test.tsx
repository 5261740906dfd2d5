import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { insertShare } from '../../../dev/in-memory-server/routes/shares';
import { createZip } from '../../../test/factories/zip-archive';
import { respondWithError, stallRequest } from '../../../test/fakes/request-handlers';
import { chooseItemAction, openFiles, setConnectionType } from '../../../test/file-steps';
import { fillField, pressControl } from '../../../test/render-app';
import { createOwnerFixture, OTHER_EMAIL } from '../../../test/sharing-fixture';
import { TEST_EMAIL } from '../../../test/test-phone';
import { addServedFile, openFile } from '../../../test/viewer-fixture';

async function openShareSheet() {
  const fixture = await createOwnerFixture();
  await openFiles(fixture.phone);
  await chooseItemAction('Trip', 'Share');
  await screen.findByText('Who has access');
  return fixture;
}

async function sendInvitation(email: string) {
  await fillField('Share with', email);
  await pressControl('Send invitation');
}

async function makeMemberEditor() {
  await pressControl(OTHER_EMAIL);
  await fireEventAsync.press(await screen.findByLabelText('Can edit'));
}

async function removeMember() {
  await pressControl(OTHER_EMAIL);
  await pressControl('Remove access');
  await pressControl('Remove');
}

describe('inviting', () => {
  it('shares with the normalized address in the chosen role', async () => {
    await openShareSheet();

    await pressControl('Can edit', 'radio');
    await sendInvitation(' Name@Example.com ');

    expect(await screen.findByRole('button', { name: 'name@example.com' })).toHaveTextContent(
      /Can edit · Not opened yet/,
    );
  });

  it.each([
    ['sam', 'Enter an email address like you@example.com.'],
    [OTHER_EMAIL, 'This is already shared with that address.'],
    [TEST_EMAIL, 'That’s your own address.'],
  ])('explains why %s is refused', async (email, message) => {
    await openShareSheet();

    await sendInvitation(email);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('shares the open folder from its header', async () => {
    const { phone } = await createOwnerFixture();
    phone.server.addFolder(TEST_EMAIL, { name: 'Recipes' });
    await openFiles(phone);
    await pressControl('Recipes');

    await pressControl('Share this folder');
    await sendInvitation('name@example.com');

    expect(await screen.findByRole('button', { name: 'name@example.com' })).toBeOnTheScreen();
  });

  it('names the daily limit', async () => {
    const { phone } = await openShareSheet();
    const handler = respondWithError(429, 'rate_limited');
    phone.adapters.httpClient.interceptRequests(/^POST \/shares$/, handler);

    await sendInvitation('name@example.com');

    expect(await screen.findByText(/100 invitations a day/)).toBeOnTheScreen();
  });

  it('keeps a typed address when the sheet is closed', async () => {
    await openShareSheet();
    await fillField('Share with', 'name@exa');

    await pressControl('Close');
    await chooseItemAction('Trip', 'Share');

    expect(await screen.findByLabelText('Share with')).toHaveDisplayValue('name@exa');
  });

  it('is disabled with a notice when offline', async () => {
    const { phone } = await openShareSheet();

    await setConnectionType(phone, 'offline');

    expect(await screen.findByText('Sharing needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
  });
});

describe('members', () => {
  it('changes a role', async () => {
    await openShareSheet();

    await makeMemberEditor();

    expect(await screen.findByText('Can edit · Not opened yet')).toBeOnTheScreen();
  });

  it('marks a role change as pending until the server responds', async () => {
    const { phone } = await openShareSheet();
    phone.adapters.httpClient.interceptRequests(/^PATCH \/shares/, stallRequest);

    await makeMemberEditor();

    expect(await screen.findByText('Can edit · Saving…')).toBeOnTheScreen();
  });

  it('shows a confirmed role before the refetch ends', async () => {
    const { phone } = await openShareSheet();
    phone.adapters.httpClient.interceptRequests(/^GET \/shares/, stallRequest);

    await makeMemberEditor();

    expect(await screen.findByText('Can edit · Not opened yet')).toBeOnTheScreen();
  });

  it('returns to the previous role after a refused change', async () => {
    const { phone } = await openShareSheet();
    phone.adapters.httpClient.interceptRequests(/^PATCH/, respondWithError(403, 'forbidden'));

    await makeMemberEditor();

    await screen.findAllByText('You don’t have permission to do that.');
    expect(await screen.findByText('Can view · Not opened yet')).toBeOnTheScreen();
  });

  it('removes a member after confirmation', async () => {
    const { account } = await openShareSheet();

    await removeMember();

    await waitFor(() => expect(screen.queryByText(OTHER_EMAIL)).not.toBeOnTheScreen());
    expect(account.shares.size).toBe(0);
  });

  it('confirms the removal of a member who has already left', async () => {
    const { account } = await openShareSheet();
    account.shares.clear();

    await removeMember();

    expect(await screen.findAllByText(`Removed ${OTHER_EMAIL}`)).not.toHaveLength(0);
  });

  it('keeps the sheet of the open folder after its last member is removed', async () => {
    await openFiles((await createOwnerFixture()).phone);
    await pressControl('Trip');
    await fireEventAsync.press(await screen.findByText(`With ${OTHER_EMAIL}`));

    await removeMember();

    await waitFor(() => expect(screen.queryByText(OTHER_EMAIL)).not.toBeOnTheScreen());
    expect(screen.getByText('Who has access')).toBeOnTheScreen();
  });

  it('says that access through an ancestor remains before a removal', async () => {
    const { phone, account, folder } = await createOwnerFixture();
    const { id } = phone.server.addFolder(TEST_EMAIL, { name: 'Tickets', parentId: folder.id });
    insertShare(account, { itemId: id, email: OTHER_EMAIL, role: 'editor' });
    await openFiles(phone);
    await pressControl('Trip');
    await chooseItemAction('Tickets', 'Share');

    await fireEventAsync.press(await screen.findByText('Can edit · Not opened yet'));
    await pressControl('Remove access');

    expect(await screen.findByText(/still view this through the folder “Trip”/)).toBeOnTheScreen();
  });

  it.each(['shares_changed', 'ready'])('shows a new view after the %s event', async (type) => {
    const { phone, share } = await openShareSheet();

    share.lastViewedAt = new Date().toISOString();
    phone.adapters.webSocketClient.emitEvent(type);

    expect(await screen.findByText('Can view · Last viewed: Just now')).toBeOnTheScreen();
  });

  it('names the folder that access is inherited from', async () => {
    const { phone, folder } = await createOwnerFixture();
    phone.server.addFolder(TEST_EMAIL, { name: 'Tickets', parentId: folder.id });
    await openFiles(phone);
    await pressControl('Trip');

    await chooseItemAction('Tickets', 'Share');

    expect(await screen.findByText('Through the folder “Trip”')).toBeOnTheScreen();
  });
});

describe('presence', () => {
  const listViewers = async () => Response.json({ items: [{ email: OTHER_EMAIL }] });

  it('shows who is viewing a shared folder', async () => {
    const { phone } = await createOwnerFixture();
    phone.adapters.httpClient.interceptRequests(/^GET .*\/presence$/, listViewers);
    await openFiles(phone);

    await pressControl('Trip');

    expect(await screen.findByText(`${OTHER_EMAIL} is viewing`)).toBeOnTheScreen();
  });

  it('shows who is viewing a shared archive', async () => {
    const { phone, account } = await createOwnerFixture();
    const { id } = addServedFile(phone, 'Tickets.zip', createZip([{ name: 'Ferry.pdf' }]));
    insertShare(account, { itemId: id, email: OTHER_EMAIL });
    phone.adapters.httpClient.interceptRequests(/^GET .*\/presence$/, listViewers);

    await openFile(phone, 'Tickets.zip');

    expect(await screen.findByLabelText(`${OTHER_EMAIL} is viewing`)).toBeOnTheScreen();
  });

  it('ends when the app goes to the background', async () => {
    const { phone } = await createOwnerFixture();
    const { device, httpClient } = phone.adapters;
    await openFiles(phone);
    await pressControl('Trip');
    await waitFor(() => expect(httpClient.countRequests(/^PUT .*\/presence$/)).toBe(1));

    device.setAppState('background');

    await waitFor(() => expect(httpClient.countRequests(/^DELETE .*\/presence$/)).toBe(1));
  });
});
