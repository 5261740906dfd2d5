import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import {
  BackgroundSession,
  type BackgroundSessionModule,
} from '../../modules/background-session/background-session';
import {
  BackgroundWorker,
  type BackgroundWorkerModule,
} from '../../modules/background-worker/background-worker';
import type { BackgroundTask, BackgroundTasks } from '../interfaces/background-tasks';

const PERIODIC_TASK_NAME = 'periodic-backup';
const WORKER_TASK_NAME = 'triggered-backup';
/** In minutes; the shortest that either system accepts. */
const PERIODIC_TASK_OPTIONS = { minimumInterval: 15 };

/** WorkManager stops a worker after 10 minutes. */
const ANDROID_TIME_BUDGET_MS = 9 * 60_000;
/** iOS states no limit, and expo-background-task 57 never delivers its expiration event. */
const IOS_PERIODIC_TIME_BUDGET_MS = 3 * 60_000;
/** `beginBackgroundTask` grants about 30 seconds. */
const IOS_WAKE_TIME_BUDGET_MS = 24_000;

export function createBackgroundTasks(): BackgroundTasks {
  if (BackgroundSession) return createIosTasks(BackgroundSession);
  if (BackgroundWorker) return createAndroidTasks(BackgroundWorker);
  throw new Error('Neither BackgroundSession nor BackgroundWorker is linked');
}

function createIosTasks(session: BackgroundSessionModule): BackgroundTasks {
  return {
    defineTask(task) {
      definePeriodicTask(task, IOS_PERIODIC_TIME_BUDGET_MS);
      session.addListener('onTaskStarted', ({ taskId }) =>
        task(IOS_WAKE_TIME_BUDGET_MS).finally(() => session.finishTask(taskId)),
      );
    },
    scheduleTask: () => registerTaskAsync(PERIODIC_TASK_NAME, PERIODIC_TASK_OPTIONS),
    startTask: () => session.startTask(),
    cancelTask: () => unregisterTaskAsync(PERIODIC_TASK_NAME),
    listRestrictions: () => session.listRestrictions(),
  };
}

function createAndroidTasks(worker: BackgroundWorkerModule): BackgroundTasks {
  return {
    defineTask(task) {
      definePeriodicTask(task, ANDROID_TIME_BUDGET_MS);
      defineTask(WORKER_TASK_NAME, () => task(ANDROID_TIME_BUDGET_MS));
    },
    async scheduleTask(constraints) {
      await worker.observeMedia(WORKER_TASK_NAME, constraints);
      await registerTaskAsync(PERIODIC_TASK_NAME, PERIODIC_TASK_OPTIONS);
    },
    startTask: (constraints) => worker.enqueueTask(WORKER_TASK_NAME, constraints),
    async cancelTask() {
      await worker.cancelWork();
      await unregisterTaskAsync(PERIODIC_TASK_NAME);
    },
    listRestrictions: () => worker.listRestrictions(),
  };
}

function definePeriodicTask(task: BackgroundTask, timeBudgetMs: number): void {
  defineTask(PERIODIC_TASK_NAME, async () => {
    await task(timeBudgetMs);
    return BackgroundTaskResult.Success;
  });
}
