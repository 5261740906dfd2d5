import { startTaskScheduler } from './task-scheduler';
import { createBackgroundFixture } from '../../../test/background-fixture';
import { waitForState } from '../../../test/wait-for-state';

async function createScheduledPhone() {
  const fixture = await createBackgroundFixture();
  const { adapters, account } = fixture.phone;
  fixture.device.setAppState('active');
  const scheduler = startTaskScheduler({ adapters, backup: account.backup });
  return { ...fixture, backup: account.backup, scheduler };
}

it('schedules the task with the current conditions', async () => {
  const { backgroundTasks, backup, scheduler } = await createScheduledPhone();

  await backup.updateSettings({ wifiOnly: false, chargingOnly: true });
  await scheduler.stop();

  expect(backgroundTasks.scheduledConstraints).toEqual({ wifiOnly: false, chargingOnly: true });
});

it.each([{ isEnabled: false }, { isPaused: true }])('cancels the task on %j', async (changes) => {
  const { backgroundTasks, backup, scheduler } = await createScheduledPhone();

  await backup.updateSettings(changes);
  await scheduler.stop();

  expect(backgroundTasks.scheduledConstraints).toBeNull();
});

it('cancels the task at sign-out', async () => {
  const { backgroundTasks, phone, scheduler } = await createScheduledPhone();
  await scheduler.stop();

  await phone.services.session.signOut();

  expect(backgroundTasks.scheduledConstraints).toBeNull();
});

it('starts the task when the app is left with a queue', async () => {
  const fixture = await createScheduledPhone();
  fixture.networkMonitor.setConnectionType('cellular');
  fixture.mediaLibrary.addAsset();
  await fixture.runTask();

  fixture.device.setAppState('background');

  expect(fixture.backgroundTasks.startRequestCount).toBe(1);
});

it('starts the task when the app is left before a change was scanned', async () => {
  const fixture = await createScheduledPhone();
  await fixture.runTask();
  fixture.phone.account.library.recordUnscannedChange();
  await waitForState(fixture.backup.statusStore, ({ state }) => state !== 'complete');

  fixture.device.setAppState('background');

  expect(fixture.backgroundTasks.startRequestCount).toBe(1);
});

it('starts no task when the app is left with everything backed up', async () => {
  const fixture = await createScheduledPhone();
  fixture.mediaLibrary.addAsset();
  await fixture.runTask();

  fixture.device.setAppState('background');

  expect(fixture.backgroundTasks.startRequestCount).toBe(0);
});
