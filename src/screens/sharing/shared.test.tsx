import { screen, waitFor } from '@testing-library/react-native';

import { insertEditRequest, insertShare } from '../../../dev/in-memory-server/routes/shares';
import { chooseItemAction, setConnectionType } from '../../../test/file-steps';
import { pressControl, renderApp } from '../../../test/render-app';
import {
  createMemberFixture,
  createOwnerFixture,
  OTHER_EMAIL,
} from '../../../test/sharing-fixture';
import { TEST_EMAIL, type TestPhone } from '../../../test/test-phone';
import { QUERY_CACHE_KEY } from '../../services/account-storage';

async function openShared(phone: TestPhone) {
  await renderApp(phone);
  await pressControl(/^Shared/, 'tab');
}

describe('as the owner', () => {
  it('lists the shared items with their members', async () => {
    const { phone } = await createOwnerFixture();
    await openShared(phone);

    await pressControl('Shared by me', 'radio');

    expect(await screen.findByText(`With ${OTHER_EMAIL}`)).toBeOnTheScreen();
  });

  it('counts a new edit request on the tab', async () => {
    const { phone, share } = await createOwnerFixture();
    await openShared(phone);

    insertEditRequest(share);
    phone.adapters.webSocketClient.emitEvent('shares_changed');

    expect(await screen.findByRole('tab', { name: 'Shared, 1 waiting' })).toBeOnTheScreen();
  });

  it.each([
    ['Approve', 'approved'],
    ['Decline', 'declined'],
  ])('resolves a request with %s', async (label, state) => {
    const { phone, share } = await createOwnerFixture();
    const request = insertEditRequest(share);
    await openShared(phone);

    await pressControl(`${label} ${OTHER_EMAIL}`);

    await waitFor(() => expect(screen.queryByText('Wants to edit “Trip”')).not.toBeOnTheScreen());
    expect(request.state).toBe(state);
  });
});

describe('as a member', () => {
  const RESTRICTED_LABELS = [
    'Share',
    'Request edit',
    'Replace content',
    'Rename',
    'Move',
    'Delete',
    'Leave',
  ];

  function listOfferedLabels() {
    return RESTRICTED_LABELS.filter((label) => screen.queryAllByLabelText(label).length > 0);
  }

  it.each([
    ['viewer', ['Request edit', 'Leave']],
    ['editor', ['Rename', 'Leave']],
  ] as const)('limits the actions of a %s on the shared root', async (role, expectedLabels) => {
    await openShared((await createMemberFixture(role)).phone);

    await pressControl('More for Trip');

    await waitFor(() => expect(listOfferedLabels()).toEqual(expectedLabels));
  });

  it.each([
    ['viewer', ['Request edit']],
    ['editor', ['Replace content', 'Rename', 'Move', 'Delete']],
  ] as const)('limits the actions of a %s inside the share', async (role, expectedLabels) => {
    await openShared((await createMemberFixture(role)).phone);
    await pressControl('Trip');

    await pressControl('More for Plan.txt');

    await waitFor(() => expect(listOfferedLabels()).toEqual(expectedLabels));
  });

  it('shows an edit request as pending', async () => {
    await openShared((await createMemberFixture('viewer')).phone);

    await chooseItemAction('Trip', 'Request edit');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });

  it('says so when a request is already pending', async () => {
    const { phone, share } = await createMemberFixture('viewer');
    insertEditRequest(share);
    await openShared(phone);

    await chooseItemAction('Trip', 'Request edit');

    expect(await screen.findByText(/still waiting for an answer/)).toBeOnTheScreen();
  });

  it('lets a declined viewer ask again', async () => {
    const { phone, share } = await createMemberFixture('viewer');
    insertEditRequest(share).state = 'declined';
    await openShared(phone);
    await chooseItemAction('Trip', 'People and activity');
    await screen.findByText(/The owner declined/);

    await pressControl('Request edit');

    expect(await screen.findByText(/You asked to edit/)).toBeOnTheScreen();
  });

  it('cannot request edit access offline', async () => {
    const { phone } = await createMemberFixture('viewer');
    await openShared(phone);
    await pressControl('More for Trip');

    await setConnectionType(phone, 'offline');

    expect(await screen.findByRole('button', { name: 'Request edit' })).toBeDisabled();
  });

  it('returns to the list after leaving the open folder', async () => {
    await openShared((await createMemberFixture('viewer')).phone);
    await pressControl('Trip');
    await chooseItemAction('this folder', 'Leave');
    await screen.findByText('Leave “Trip”?');

    await pressControl('Leave');

    expect(await screen.findByText('Nothing shared with you')).toBeOnTheScreen();
  });

  it('says that leaving a nested share keeps the access', async () => {
    const { phone, account, file } = await createMemberFixture('viewer');
    insertShare(account, { itemId: file.id, email: TEST_EMAIL, ownerEmail: OTHER_EMAIL });
    await openShared(phone);

    await chooseItemAction('Plan.txt', 'Leave');

    expect(await screen.findByText(/You can still open it/)).toBeOnTheScreen();
  });

  it('keeps thumbnails out of the disk cache', async () => {
    const { phone, file } = await createMemberFixture('viewer');
    file.thumbnailState = 'ready';
    await openShared(phone);

    await pressControl('Trip');

    expect(await screen.findByTestId('thumbnail-image')).toHaveProp('cachePolicy', 'memory');
  });

  it('drops the persisted listings of an open folder when access ends', async () => {
    const { phone, account } = await createMemberFixture('viewer');
    const readCache = () => phone.account.storage.getItem(QUERY_CACHE_KEY);
    await openShared(phone);
    await pressControl('Trip');
    await waitFor(async () => expect(await readCache()).toContain('Plan.txt'));

    account.items.clear();
    phone.adapters.webSocketClient.emitEvent('shares_changed');

    await waitFor(async () => expect(await readCache()).not.toMatch(/Plan\.txt|Trip/));
  });
});
