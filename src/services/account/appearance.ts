import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../interfaces/adapters';
import type { ColorSchemePreference } from '../../interfaces/system-appearance';

const PREFERENCE_KEY = 'color-scheme';

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** The choice belongs to the phone, so it also applies while no account is signed in. */
export interface Appearance {
  store: StoreApi<{ preference: ColorSchemePreference }>;
  restorePreference(): Promise<void>;
  savePreference(preference: ColorSchemePreference): Promise<void>;
}

export function createAppearance({
  keyValueStore,
  systemAppearance,
}: Pick<Adapters, 'keyValueStore' | 'systemAppearance'>): Appearance {
  const store: Appearance['store'] = createStore(() => ({ preference: 'system' }));

  function applyPreference(preference: ColorSchemePreference) {
    systemAppearance.setColorScheme(preference);
    store.setState({ preference });
  }

  return {
    store,
    async restorePreference() {
      const storedValue = await keyValueStore.getItem(PREFERENCE_KEY);
      const preference = COLOR_SCHEME_PREFERENCES.find((value) => value === storedValue);
      if (preference) applyPreference(preference);
    },
    async savePreference(preference) {
      await keyValueStore.setItem(PREFERENCE_KEY, preference);
      applyPreference(preference);
    },
  };
}
