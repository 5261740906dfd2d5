import { shallow } from 'zustand/vanilla/shallow';

import type { BackupSettings } from '../../database/queries/backup-settings';
import type { Adapters } from '../../interfaces/adapters';
import type { TaskConstraints } from '../../interfaces/background-tasks';
import { CoalescingTask } from '../../lib/coalescing-task';
import type { BackupService } from '../backup/backup-service';
import type { Scheduler } from '../scheduler';

interface SchedulerDependencies {
  adapters: Pick<Adapters, 'backgroundTasks' | 'device'>;
  backup: BackupService;
}

/** Tells the system when to run the background task. The schedule outlives `stop` and the process. */
export function startTaskScheduler({
  adapters: { backgroundTasks, device },
  backup: { settingsStore, statusStore },
}: SchedulerDependencies): Scheduler {
  const scheduleUpdate = new CoalescingTask(() => {
    const constraints = getSchedule(settingsStore.getState());
    return constraints ? backgroundTasks.scheduleTask(constraints) : backgroundTasks.cancelTask();
  });
  const updateSchedule = (): void => void scheduleUpdate.requestRun().catch(logSchedulingError);

  const subscriptions = [
    settingsStore.subscribe((settings, previousSettings) => {
      if (!shallow(getSchedule(settings), getSchedule(previousSettings))) updateSchedule();
    }),
    device.addAppStateListener((appState) => {
      const settings = settingsStore.getState();
      const { state, queuedCount } = statusStore.getState();
      const hasWork = !settings.isPaused && (queuedCount > 0 || state === 'scanning');
      if (appState === 'background' && hasWork) {
        backgroundTasks.startTask(toConstraints(settings)).catch(logSchedulingError);
      }
    }),
  ];
  updateSchedule();

  return {
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await scheduleUpdate.waitUntilIdle();
    },
  };
}

/** Returns null if the task should not run at all. */
function getSchedule(settings: BackupSettings): TaskConstraints | null {
  return settings.isEnabled && !settings.isPaused ? toConstraints(settings) : null;
}

function toConstraints({ wifiOnly, chargingOnly }: BackupSettings): TaskConstraints {
  return { wifiOnly, chargingOnly };
}

function logSchedulingError(error: unknown): void {
  console.error('Background task scheduling failed', error);
}
