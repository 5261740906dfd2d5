import { MIN_ANNOUNCED_ITEM_COUNT, OVERDUE_DELAY_MS } from './report-run';
import { createBackgroundFixture } from '../../../test/background-fixture';
import { DAY_MS } from '../../lib/time-units';

const CAUSES = [
  {
    id: 'backup_finished',
    arrange: (fixture) => fixture.mediaLibrary.addAssets(MIN_ANNOUNCED_ITEM_COUNT),
  },
  {
    id: 'backup_failed',
    arrange: (fixture) => fixture.mediaLibrary.addAsset({ readBehavior: 'unreadable' }),
  },
  { id: 'storage_full', arrange: (fixture) => fixture.setQuota(0) },
  { id: 'signed_out', arrange: (fixture) => fixture.revokeSession() },
];

async function createPhoneWithNewPhoto() {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset({ sizeBytes: 1_000 });
  return fixture;
}

function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

function listDeliveredIds({ notifications }) {
  return notifications.listDeliveredNotifications().map(({ id }) => id);
}

describe.each(CAUSES)('$id', ({ id, arrange }) => {
  it('is shown before the background task ends', async () => {
    const fixture = await createPhoneWithNewPhoto();
    arrange(fixture);

    await fixture.runTask();

    expect(listDeliveredIds(fixture)).toEqual([id]);
  });

  it('is not repeated by a later run', async () => {
    const fixture = await createPhoneWithNewPhoto();
    arrange(fixture);
    await fixture.runTask();

    skipTime(DAY_MS);
    await fixture.runTaskInNewProcess();

    expect(fixture.notifications.shownIds).toEqual([id]);
  });

  it('is not shown while the app is open', async () => {
    const fixture = await createPhoneWithNewPhoto();
    arrange(fixture);
    fixture.device.setAppState('active');

    await fixture.runTask();

    expect(fixture.notifications.shownIds).toEqual([]);
  });
});

it('backs up a few photos silently', async () => {
  const fixture = await createPhoneWithNewPhoto();

  await fixture.runTask();

  expect(fixture.notifications.shownIds).toEqual([]);
});

it('does not call a large backup finished if one item failed', async () => {
  const fixture = await createPhoneWithNewPhoto();
  fixture.mediaLibrary.addAssets(MIN_ANNOUNCED_ITEM_COUNT);
  fixture.mediaLibrary.addAsset({ readBehavior: 'unreadable' });

  await fixture.runTask();

  expect(fixture.notifications.shownIds).toEqual(['backup_failed']);
});

it('does not call a large backup finished under limited access', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAssets(MIN_ANNOUNCED_ITEM_COUNT, { isInLimitedSelection: true });
  fixture.mediaLibrary.setAccess('limited');

  await fixture.runTask();

  expect(fixture.listCloudNames()).toHaveLength(MIN_ANNOUNCED_ITEM_COUNT);
  expect(fixture.notifications.shownIds).toEqual([]);
});

it('reports storage that is full again after room was made', async () => {
  const fixture = await createPhoneWithNewPhoto();
  fixture.setQuota(0);
  await fixture.runTask();
  fixture.setQuota(1_000);
  await fixture.runTask();

  fixture.mediaLibrary.addAsset({ sizeBytes: 1_000 });
  await fixture.runTask();

  expect(fixture.notifications.shownIds).toEqual(['storage_full', 'storage_full']);
});

it('shows nothing while notifications are denied', async () => {
  const fixture = await createPhoneWithNewPhoto();
  fixture.setQuota(0);
  fixture.notifications.setPermission('denied');

  await fixture.runTask();

  expect(listDeliveredIds(fixture)).toEqual([]);
});

it('reports a lasting problem once notifications are allowed', async () => {
  const fixture = await createPhoneWithNewPhoto();
  fixture.setQuota(0);
  fixture.notifications.setPermission('denied');
  await fixture.runTask();

  fixture.notifications.setPermission('granted');
  await fixture.runTask();

  expect(listDeliveredIds(fixture)).toEqual(['storage_full']);
});

it('withdraws signed_out after sign-in, even while backup waits for Wi-Fi', async () => {
  const fixture = await createPhoneWithNewPhoto();
  fixture.revokeSession();
  await fixture.runTask();
  fixture.networkMonitor.setConnectionType('cellular');

  await fixture.phone.signIn();
  await fixture.runTask();

  expect(fixture.notifications.shownIds).toEqual(['signed_out']);
  expect(listDeliveredIds(fixture)).toEqual([]);
});

describe('backup_overdue', () => {
  async function createBackedUpPhone() {
    const fixture = await createPhoneWithNewPhoto();
    await fixture.runTask();
    return fixture;
  }

  async function runWithoutWifi(fixture) {
    fixture.networkMonitor.setConnectionType('cellular');
    fixture.mediaLibrary.addAsset();
    await fixture.runTask();
  }

  it('arrives after 7 days in which the app never ran', async () => {
    const fixture = await createBackedUpPhone();

    skipTime(OVERDUE_DELAY_MS);

    expect(listDeliveredIds(fixture)).toEqual(['backup_overdue']);
  });

  it('is postponed by a run that finds everything backed up', async () => {
    const fixture = await createBackedUpPhone();
    skipTime(OVERDUE_DELAY_MS - DAY_MS);

    await fixture.runTask();
    skipTime(DAY_MS);

    expect(listDeliveredIds(fixture)).toEqual([]);
  });

  it('is not postponed by a run that waits for Wi-Fi', async () => {
    const fixture = await createBackedUpPhone();
    skipTime(OVERDUE_DELAY_MS - DAY_MS);

    await runWithoutWifi(fixture);
    skipTime(DAY_MS);

    expect(listDeliveredIds(fixture)).toEqual(['backup_overdue']);
  });

  it('is not repeated while backup stays blocked', async () => {
    const fixture = await createBackedUpPhone();
    skipTime(OVERDUE_DELAY_MS);
    fixture.notifications.tapNotification('backup_overdue');

    await runWithoutWifi(fixture);
    skipTime(OVERDUE_DELAY_MS);

    expect(listDeliveredIds(fixture)).toEqual([]);
  });

  it('does not arrive after backup is turned off', async () => {
    const fixture = await createBackedUpPhone();

    await fixture.phone.account.backup.updateSettings({ isEnabled: false });
    await fixture.runTask();
    skipTime(OVERDUE_DELAY_MS);

    expect(listDeliveredIds(fixture)).toEqual([]);
  });

  it('does not arrive after sign-out', async () => {
    const fixture = await createBackedUpPhone();

    await fixture.phone.services.session.signOut();
    skipTime(OVERDUE_DELAY_MS);

    expect(listDeliveredIds(fixture)).toEqual([]);
  });
});
