import { CAMERA_ROLL_ALBUM_ID } from './fakes/fake-asset';
import { stallRequests } from './request-spies';
import { createSignedInPhone, TEST_EMAIL } from './test-phone';
import { HAND_OFF_DURATION_MS } from '../src/services/background/background-runner';
import { defineBackgroundTask } from '../src/services/background/define-background-task';

export const FILE_REQUESTS = /^(PUT \/uploads\/|POST \/uploads\/direct)/;

/** Shorter than a request's timeout, so that only the deadline passes. */
const RUN_DURATION_MS = 25_000;

afterEach(() => jest.useRealTimers());

/** Time passes as usual, and a test can also skip ahead. */
export function installSkippableClock() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Starts `runTask`, and skips to its deadline once `checkpoint` resolves. */
export async function runPastDeadline(runTask, checkpoint: Promise<unknown>) {
  const result = runTask(RUN_DURATION_MS + HAND_OFF_DURATION_MS);
  await checkpoint;
  jest.advanceTimersByTime(RUN_DURATION_MS);
  return result;
}

/** A signed-in phone with backup and notifications on, whose app is in the background. */
export async function createBackgroundFixture({ platform = 'ios', settings = {} } = {}) {
  installSkippableClock();
  const phone = await createSignedInPhone({ platform });
  const { backgroundTasks, device, httpClient, notifications } = phone.adapters;
  await phone.account.backup.updateSettings({
    isEnabled: true,
    albumIds: [CAMERA_ROLL_ALBUM_ID],
    ...settings,
  });
  notifications.setPermission('granted');
  device.setAppState('background');
  defineBackgroundTask(phone.services);
  const runTask = (timeBudgetMs?: number) => backgroundTasks.runTask(timeBudgetMs);

  return {
    ...phone.adapters,
    phone,
    runTask,

    async runTaskInNewProcess() {
      await phone.restartServices();
      defineBackgroundTask(phone.services);
      return runTask();
    },

    /** The deadline passes before the task has sent any file. */
    async runTaskOutOfTime(onFirstRequest = () => undefined) {
      const { firstRequest, stopStalling } = stallRequests(httpClient, FILE_REQUESTS);
      const result = await runPastDeadline(runTask, firstRequest.then(onFirstRequest));
      stopStalling();
      return result;
    },

    listCloudNames: () =>
      phone.server
        .listFiles(TEST_EMAIL)
        .map((file) => file.name)
        .sort(),
    setQuota: (quotaBytes: number) => phone.server.setQuota(TEST_EMAIL, quotaBytes),
    revokeSession: () => phone.server.revokeSessions(),
  };
}
