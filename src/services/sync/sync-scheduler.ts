import type { ChangeFeed } from './change-feed';
import type { LiveEvents } from './live-events';
import type { Adapters } from '../../interfaces/adapters';
import type { MutationQueue } from '../offline/mutation-queue';
import type { Scheduler } from '../scheduler';

/** A backup raises an event for every file, so the events of this period share one pull. */
export const PULL_DELAY_MS = 1_000;

interface SchedulerDependencies {
  adapters: Pick<Adapters, 'device' | 'networkMonitor'>;
  changeFeed: ChangeFeed;
  liveEvents: LiveEvents;
  mutationQueue: MutationQueue;
}

/** Decides when to replay mutations, pull changes and hold the WebSocket while the app is open. */
export function startSyncScheduler(dependencies: SchedulerDependencies): Scheduler {
  const { changeFeed, liveEvents, mutationQueue } = dependencies;
  const { device, networkMonitor } = dependencies.adapters;
  let pullTimer: ReturnType<typeof setTimeout> | undefined;

  function resumeSync() {
    mutationQueue.requestFlush();
    changeFeed.requestPull();
    if (device.getAppState() !== 'background') liveEvents.connect();
  }

  function schedulePull() {
    pullTimer ??= setTimeout(() => {
      pullTimer = undefined;
      changeFeed.requestPull();
    }, PULL_DELAY_MS);
  }

  const subscriptions = [
    liveEvents.addListener((type) => {
      // Pulling on `disconnected` polls where WebSockets are blocked, and detects a revoked session.
      if (type === 'files_changed' || type === 'ready' || type === 'disconnected') schedulePull();
    }),
    networkMonitor.addChangeListener((connectionType) => {
      if (connectionType === 'offline') liveEvents.disconnect();
      else resumeSync();
    }),
    device.addAppStateListener((appState) => {
      if (appState === 'active') resumeSync();
      if (appState === 'background') liveEvents.disconnect();
    }),
  ];
  resumeSync();

  return {
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(pullTimer);
      liveEvents.disconnect();
    },
  };
}
