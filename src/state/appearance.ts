import { useStore } from 'zustand';

import { useServices } from './services-context';
import type { ColorSchemePreference } from '../interfaces/system-appearance';

export function useColorSchemePreference(): ColorSchemePreference {
  return useStore(useServices().appearance.store, (state) => state.preference);
}
