import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../interfaces/key-value-store';

const COMPLETED_KEY = 'onboarding-completed';

export interface Onboarding {
  store: StoreApi<{ isCompleted: boolean }>;
  markCompleted(): Promise<void>;
}

export async function loadOnboarding(accountStorage: KeyValueStore): Promise<Onboarding> {
  const isCompleted = (await accountStorage.getItem(COMPLETED_KEY)) !== null;
  const store = createStore(() => ({ isCompleted }));

  return {
    store,
    async markCompleted() {
      await accountStorage.setItem(COMPLETED_KEY, 'true');
      store.setState({ isCompleted: true });
    },
  };
}
