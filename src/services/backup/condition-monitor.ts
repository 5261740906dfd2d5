import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackupConditions } from './backup-conditions';
import type { BackupDependencies } from './backup-dependencies';
import type { BackupSettings } from '../../database/queries/backup-settings';

export interface ConditionMonitor {
  store: StoreApi<BackupConditions>;
  /** Reads the conditions again, because a suspended app receives no change events. */
  refreshConditions(): Promise<void>;
  dispose(): void;
}

export async function createConditionMonitor(
  { adapters: { networkMonitor, powerMonitor }, library }: BackupDependencies,
  settings: BackupSettings,
): Promise<ConditionMonitor> {
  const initialConditions: BackupConditions = {
    settings,
    permission: await library.refreshPermission(),
    connectionType: await networkMonitor.getConnectionType(),
    isPluggedIn: await powerMonitor.isPluggedIn(),
  };
  const store = createStore(() => initialConditions);
  const subscriptions = [
    networkMonitor.addChangeListener((connectionType) => store.setState({ connectionType })),
    powerMonitor.addChangeListener((isPluggedIn) => store.setState({ isPluggedIn })),
    library.store.subscribe(({ permission }) => {
      if (permission && permission !== store.getState().permission) store.setState({ permission });
    }),
  ];

  return {
    store,
    async refreshConditions() {
      // Each value is stored as it arrives, so that it cannot overwrite a later event.
      await library.refreshPermission();
      store.setState({ connectionType: await networkMonitor.getConnectionType() });
      store.setState({ isPluggedIn: await powerMonitor.isPluggedIn() });
    },
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
